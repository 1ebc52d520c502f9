import { createDatabase } from '../db/database';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { createLockService } from '../services/app-lock/lockService';
import { createBackupService } from '../services/backup/backupService';
import { createEntitlementService } from '../services/billing/entitlementService';
import { createCalendarService } from '../services/calendar/calendarService';
import { createStoredValue } from '../services/core/storedValue';
import { createHabitsService } from '../services/habits/habitsService';
import { createLocalizationService } from '../services/localization/localizationService';
import { createPurgeService } from '../services/records/purgeService';
import { createRecordsService } from '../services/records/recordsService';
import { createRemindersService } from '../services/reminders/remindersService';
import type { AppDependencies, Services } from '../services/services';
import { createSyncService } from '../services/sync/syncService';
import { createTimerService } from '../services/timer/timerService';
import { createWidgetsService } from '../services/widgets/widgetsService';
import { createServiceRunner } from './serviceRunner';

export function createServices(dependencies: AppDependencies): Services {
  const { platform, clock, lifecycle, reportError, files } = dependencies;
  const database = createDatabase(dependencies.openConnection);
  const settings = createStoredValue(database, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
  const localization = createLocalizationService(dependencies);
  const calendar = createCalendarService({ ...dependencies, settings });
  const records = createRecordsService({ ...dependencies, database, calendar });
  const habits = createHabitsService({ records, calendar });
  const entitlement = createEntitlementService({ ...dependencies, database });

  const core = { settings, localization, calendar, habits, entitlement };
  const context = { ...dependencies, ...core, database, records };
  const sync = createSyncService(context);
  const features = {
    purge: createPurgeService(context),
    sync,
    reminders: createRemindersService({ ...context, pullLatest: sync.pullLatest }),
    widgets: createWidgetsService({ ...context, pullLatest: sync.pullLatest }),
    backup: createBackupService({
      ...context,
      pullLatest: sync.pullLatest,
      isAwaitingFirstPull: () => sync.state.getState().isAwaitingFirstPull,
    }),
    timer: createTimerService(context),
    appLock: createLockService(context),
  };

  function refreshRemindersAndWidgets() {
    return Promise.all([features.reminders.reconcile(), features.widgets.refresh()]);
  }

  return {
    platform,
    clock,
    lifecycle,
    reportError,
    files,
    records,
    ...core,
    ...features,
    ...createServiceRunner([...Object.values(core), ...Object.values(features)]),
    async flushSideEffects() {
      await Promise.all([refreshRemindersAndWidgets(), sync.synchronize()]);
      // Sync may have pulled changes, and a headless task ends before their debounce does.
      await refreshRemindersAndWidgets();
    },
  };
}
