import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createSqlJsDatabase, openSqlJsConnection } from '../../../../dev/node/openSqlJsConnection';
import { createFakeNotifier } from '../../../../test/fakes/fakeNotifier';
import { buildDraft } from '../../../../test/support/builders';
import { createDatabase } from '../../../db/database';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { createCalendarService } from '../../calendar/calendarService';
import { createEventChannel } from '../../core/observable';
import { createHabitsService } from '../../habits/habitsService';
import { createLocalizationService } from '../../localization/localizationService';
import { createHabit } from '../../records/habitCommands';
import { createRecordsService } from '../../records/recordsService';
import { createRemindersService } from '../remindersService';

/** A device on Thursday 2027-01-14 at 08:00 in London, with one count habit reminded at 15:00. */
export async function createRemindersFixture({ platform = 'ios', ...permissions } = {}) {
  const time = { now: Date.parse('2027-01-14T08:00Z'), timeZone: 'Europe/London' };
  const clock = { getNow: () => time.now, getTimeZone: () => time.timeZone };
  const lifecycle = { ...createEventChannel(), getStatus: () => 'active' };
  const settings = { state: createStore(() => DEFAULT_SETTINGS) };
  const entitlement = {
    state: createStore(() => ({
      isEntitled: true,
      hasRenewingSubscription: true,
      entitlement: { status: 'pro', expiresAt: '2027-01-16T00:00:00.000Z' },
    })),
  };
  const localization = createLocalizationService({
    lifecycle,
    getDeviceLocale: () => ({ languageTags: ['en-GB'], uses24HourClock: true, firstWeekday: 1 }),
  });
  const database = createDatabase(async () => openSqlJsConnection(await createSqlJsDatabase()));
  const calendar = createCalendarService({ clock, lifecycle, settings });
  const records = createRecordsService({ database, clock, calendar, createId: randomUUID });
  const habits = createHabitsService({ records, calendar });
  const notifier = createFakeNotifier({ permissionStatus: 'granted', ...permissions });
  const reportError = jest.fn();
  const dependencies = {
    ...{ notifier, platform, clock, lifecycle, reportError, calendar },
    ...{ records, habits, settings, localization, entitlement },
  };
  const draft = buildDraft({ name: 'Water', goalType: 'count', target: 8 });
  const habitId = await records.execute(createHabit(draft, ['15:00']));
  return { ...dependencies, time, habitId, reminders: createRemindersService(dependencies) };
}
