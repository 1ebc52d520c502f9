import type { SqlConnection } from '../db/sqlConnection';
import type { Settings } from '../domain/settings';
import type { DeviceLocale } from '../i18n/localization';
import type { LockService } from './app-lock/lockService';
import type { DeviceAuthenticator } from './app-lock/deviceAuthenticator';
import type { BackupService } from './backup/backupService';
import type { FileAccess } from './backup/fileAccess';
import type { Billing } from './billing/billing';
import type { EntitlementService } from './billing/entitlementService';
import type { CalendarService } from './calendar/calendarService';
import type {
  AppLifecycle,
  Clock,
  NetworkStatus,
  PlatformName,
  ReportError,
} from './core/platform';
import type { StoredValue } from './core/storedValue';
import type { HabitsService } from './habits/habitsService';
import type { LocalizationService } from './localization/localizationService';
import type { RecordsService } from './records/recordsService';
import type { Notifier } from './reminders/notifier';
import type { RemindersService } from './reminders/remindersService';
import type { LoadCloudBackend } from './sync/cloudBackend';
import type { CloudIdentity } from './sync/cloudIdentity';
import type { SyncService } from './sync/syncService';
import type { TimerService } from './timer/timerService';
import type { WidgetBridge } from './widgets/widgetBridge';
import type { WidgetsService } from './widgets/widgetsService';

/** Everything outside the app. Each entry point and each test supplies its own. */
export interface AppDependencies {
  platform: PlatformName;
  openConnection(): Promise<SqlConnection>;
  createId(): string;
  getDeviceLocale(): DeviceLocale;
  reportError: ReportError;
  clock: Clock;
  lifecycle: AppLifecycle;
  network: NetworkStatus;
  billing: Billing;
  notifier: Notifier;
  files: FileAccess;
  widgetBridge: WidgetBridge;
  authenticator: DeviceAuthenticator;
  cloudIdentity: CloudIdentity;
  /** Null without a Firebase project, which shows as "Sync off". */
  loadCloudBackend: LoadCloudBackend | null;
}

export interface Services extends Pick<
  AppDependencies,
  'platform' | 'clock' | 'lifecycle' | 'reportError' | 'files'
> {
  settings: StoredValue<Settings>;
  localization: LocalizationService;
  calendar: CalendarService;
  records: RecordsService;
  habits: HabitsService;
  entitlement: EntitlementService;
  sync: SyncService;
  reminders: RemindersService;
  widgets: WidgetsService;
  backup: BackupService;
  timer: TimerService;
  appLock: LockService;
  /** Opens the database and starts every service, once. After a failure it can be called again. */
  start(): Promise<void>;
  /** Stops every listener and timer. */
  stop(): void;
  /** Runs the debounced reactions to a change now. A headless task awaits it before it returns. */
  flushSideEffects(): Promise<void>;
}
