import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../../domain/calendar';
import { isSubscriptionStatus } from '../../domain/entitlement';
import { getTapIncrement } from '../../domain/goals';
import { planNotifications } from '../../domain/notificationPlan';
import type { Settings } from '../../domain/settings';
import type { Localization } from '../../i18n/localization';
import type { EntitlementService, EntitlementState } from '../billing/entitlementService';
import type { CalendarService } from '../calendar/calendarService';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, Clock, PlatformName, ReportError } from '../core/platform';
import { createSerialTask } from '../core/serialTask';
import type { Service } from '../core/service';
import type { HabitsState } from '../habits/habitsService';
import { applyExternalCheckIn } from '../records/dayCommands';
import type { RecordsService } from '../records/recordsService';
import { CHECK_IN_PULL_TIMEOUT_MILLISECONDS } from '../sync/syncError';
import { createLocalNotifications, createNotifierLabels } from './notificationContent';
import type {
  ExactAlarmStatus,
  LocalNotification,
  NotificationResponse,
  Notifier,
  PermissionStatus,
} from './notifier';
import { reconcileNotifications } from './reconcileNotifications';

export interface RemindersState {
  permissionStatus: PermissionStatus;
  exactAlarmStatus: ExactAlarmStatus;
  /** Where a tapped notification leads, until it is cleared. A null `habitId` means Today. */
  destination: { habitId: string | null } | null;
}

export interface RemindersService extends Service {
  state: Observable<RemindersState>;
  /** Reads the permission again and brings the pending notifications up to date. */
  reconcile(): Promise<void>;
  /** Shows the system's prompt if it may still be shown, and publishes the answer. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Sets `destination` for a tap, or records a check-in action exactly once. */
  handleResponse(response: NotificationResponse): Promise<void>;
  clearDestination(): void;
}

interface RemindersDependencies {
  notifier: Notifier;
  platform: PlatformName;
  clock: Clock;
  lifecycle: AppLifecycle;
  reportError: ReportError;
  calendar: Pick<CalendarService, 'state'>;
  records: Pick<RecordsService, 'execute'>;
  habits: { state: Observable<HabitsState> };
  settings: { state: Observable<Settings> };
  localization: { state: Observable<Localization> };
  entitlement: Pick<EntitlementService, 'state' | 'refresh'>;
  /** Fetches other devices' changes, giving up after the timeout. It never rejects. */
  pullLatest(timeoutMilliseconds: number): Promise<void>;
}

const DEBOUNCE_MILLISECONDS = 500;

const PLATFORM_LIMITS = {
  ios: { maxCount: 64, maxDelayMilliseconds: 0 },
  // Android throws beyond 500 alarms, and delivers an inexact alarm up to an hour late.
  android: { maxCount: 200, maxDelayMilliseconds: MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE },
};

/** Returns when a cancelled subscription expires. Any other entitlement has no certain end. */
function getCertainAccessEnd(state: EntitlementState): number | null {
  const { status, expiresAt } = state.entitlement;
  const isCancelled = isSubscriptionStatus(status) && !state.hasRenewingSubscription;
  return isCancelled && expiresAt !== null ? Date.parse(expiresAt) : null;
}

export function createRemindersService(dependencies: RemindersDependencies): RemindersService {
  const { notifier, platform, clock, lifecycle, reportError, calendar, records } = dependencies;
  const { habits, settings, localization, entitlement, pullLatest } = dependencies;
  const state = createStore<RemindersState>(() => ({
    permissionStatus: 'undetermined',
    exactAlarmStatus: 'notRequired',
    destination: null,
  }));
  let configuredLocalization: Localization | null = null;
  let lastScheduledAlarmStatus: ExactAlarmStatus | null = null;

  async function configureNotifier() {
    const currentLocalization = localization.state.getState();
    if (configuredLocalization === currentLocalization) return;
    await notifier.configure(createNotifierLabels(currentLocalization));
    configuredLocalization = currentLocalization;
  }

  async function refreshPermissions() {
    await configureNotifier();
    state.setState({
      permissionStatus: await notifier.permissionStatus(),
      exactAlarmStatus: notifier.getExactAlarmStatus(),
    });
  }

  function createPlan(now: number): LocalNotification[] {
    const entitlementState = entitlement.state.getState();
    if (!entitlementState.isEntitled || state.getState().permissionStatus !== 'granted') return [];
    const { maxCount, maxDelayMilliseconds } = PLATFORM_LIMITS[platform];
    const { dayStartHour, isAppLockEnabled } = settings.state.getState();
    const { summaries, reminderTimesByHabitId } = habits.state.getState();
    const plan = planNotifications({
      summaries,
      reminderTimesByHabitId,
      startsAt: now - maxDelayMilliseconds,
      endsAt: getCertainAccessEnd(entitlementState),
      timeZone: clock.getTimeZone(),
      dayStartHour,
      maxCount,
    });
    return createLocalNotifications(localization.state.getState(), plan, isAppLockEnabled);
  }

  /** A cache that has run out denies access until the store responds, which must cancel nothing. */
  async function refreshOutdatedEntitlement() {
    const {
      isEntitled,
      hasRefreshedEntitlement,
      entitlement: cached,
    } = entitlement.state.getState();
    const isOutdated = !isEntitled && isSubscriptionStatus(cached.status);
    if (isOutdated && !hasRefreshedEntitlement) await entitlement.refresh();
  }

  const reconcile = createSerialTask(async () => {
    await refreshPermissions();
    await refreshOutdatedEntitlement();
    const { exactAlarmStatus } = state.getState();
    const now = clock.getNow();
    // Android still lists the notifications whose alarms a force stop has cleared, and an alarm
    // stays inexact after the permission is granted. Both need scheduling again.
    const reschedulesAll = platform === 'android' && exactAlarmStatus !== lastScheduledAlarmStatus;
    await reconcileNotifications(notifier, createPlan(now), { now, reschedulesAll });
    lastScheduledAlarmStatus = exactAlarmStatus;
  });

  function startReconcile() {
    reconcile().catch(reportError);
  }

  async function requestPermission() {
    await configureNotifier();
    await notifier.requestPermission();
    await refreshPermissions();
    startReconcile();
  }

  async function handleResponse({ action, notification }: NotificationResponse) {
    const { id, instant, habitId, checkIn } = notification;
    // Only Android can run the check-in action without opening the app.
    if (action === 'open' || platform === 'ios') state.setState({ destination: { habitId } });
    if (action === 'open' || habitId === null || checkIn === null) return;
    // An increment must add to another device's newer value instead of replacing it.
    if (checkIn.goalType !== 'once') await pullLatest(CHECK_IN_PULL_TIMEOUT_MILLISECONDS);
    await records.execute(
      applyExternalCheckIn({
        id: `notification_${habitId}_${instant}`,
        habitId,
        day: checkIn.day,
        increment: getTapIncrement(checkIn.goalType),
      }),
    );
    await notifier.dismiss(id);
  }

  function watch() {
    const scheduleReconcile = debounce(startReconcile, DEBOUNCE_MILLISECONDS);
    // Timers stop in the background, so there a change is applied at once.
    const handleChange = () =>
      lifecycle.getStatus() === 'background' ? startReconcile() : scheduleReconcile();
    startReconcile();
    return combineUnsubscribes(
      ...[habits, settings, localization, entitlement, calendar].map((source) =>
        source.state.subscribe(handleChange),
      ),
      lifecycle.subscribe((status) => {
        if (status === 'active') startReconcile();
        else scheduleReconcile.flush();
      }),
      notifier.subscribeToResponses((response) => {
        handleResponse(response).catch(reportError);
      }),
      scheduleReconcile.cancel,
    );
  }

  return {
    state,
    watch,
    reconcile,
    requestPermission,
    handleResponse,
    openSystemSettings: () => notifier.openSystemSettings(),
    openExactAlarmSettings: () => notifier.openExactAlarmSettings(),
    clearDestination: () => state.setState({ destination: null }),
  };
}
