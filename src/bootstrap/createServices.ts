import { createDatabase } from '../db/database';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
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
  const core = { settings, localization, calendar, records, habits, entitlement };

  const context = { ...dependencies, ...core, database };
  const purge = createPurgeService(context);
  const sync = createSyncService(context);
  const reminders = createRemindersService(context);

  return {
    platform,
    clock,
    lifecycle,
    reportError,
    files,
    ...core,
    sync,
    reminders,
    ...createServiceRunner([
      settings,
      localization,
      calendar,
      habits,
      entitlement,
      purge,
      sync,
      reminders,
    ]),
    async flushSideEffects() {
      await Promise.all([reminders.reconcile(), sync.synchronize()]);
    },
  };
}
