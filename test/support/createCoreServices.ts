import { randomUUID } from 'node:crypto';

import type { Database as SqlJsDatabase } from 'sql.js';

import { createFakeLifecycle } from '../../dev/fakePlatform';
import { createSqlJsDatabase, openSqlJsConnection } from '../../dev/node/openSqlJsConnection';
import { createDatabase } from '../../src/db/database';
import { DEFAULT_SETTINGS, settingsSchema } from '../../src/domain/settings';
import { createCalendarService } from '../../src/services/calendar/calendarService';
import type { ReportError } from '../../src/services/core/platform';
import { createStoredValue } from '../../src/services/core/storedValue';
import { createHabitsService } from '../../src/services/habits/habitsService';
import { createRecordsService } from '../../src/services/records/recordsService';
import { TODAY } from './builders';

interface CoreServicesOptions {
  /** The database of an earlier instance, to simulate a restart. */
  sqlite?: SqlJsDatabase;
  /** Rethrows by default, so that a failing subscriber fails the test. */
  reportError?: ReportError;
  now?: string;
  timeZone?: string;
}

/** Returns a clock that advances only through `setNow`. */
function createManualClock(now: string, initialTimeZone: string) {
  let instant = Date.parse(now);
  let timeZone = initialTimeZone;
  return {
    getNow: () => instant,
    getTimeZone: () => timeZone,
    setNow: (timestamp: string) => void (instant = Date.parse(timestamp)),
    setTimeZone: (nextTimeZone: string) => void (timeZone = nextTimeZone),
  };
}

function rethrowError(error: unknown): never {
  throw error;
}

/** Builds and loads the calendar, records and habits services on real SQLite. No timer runs. */
export async function createCoreServices(options: CoreServicesOptions = {}) {
  const { now = `${TODAY}T12:00:00.000Z`, timeZone = 'UTC', reportError = rethrowError } = options;
  const sqlite = options.sqlite ?? (await createSqlJsDatabase());
  const database = createDatabase(async () => openSqlJsConnection(sqlite));
  const clock = createManualClock(now, timeZone);
  const lifecycle = createFakeLifecycle();
  const settings = createStoredValue(database, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
  const calendar = createCalendarService({ clock, lifecycle, settings });
  const records = createRecordsService({
    database,
    clock,
    calendar,
    createId: randomUUID,
    reportError,
  });
  const habits = createHabitsService({ records, calendar });
  await settings.load();
  await habits.load?.();

  function getSummary(habitId: string) {
    const summary = habits.state.getState().summariesById.get(habitId);
    if (summary === undefined) throw new Error(`No summary has habitId ${habitId}`);
    return summary;
  }

  return { sqlite, database, clock, lifecycle, settings, calendar, records, habits, getSummary };
}
