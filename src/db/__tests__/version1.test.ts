import { readFileSync } from 'node:fs';

import { createSqlJsDatabase } from '../../../dev/node/openSqlJsConnection';
import { buildHabit } from '../../../test/support/builders';
import { createCoreServices } from '../../../test/support/createCoreServices';
import { toDayIndex } from '../../domain/calendar';
import { deriveId } from '../../domain/derivedIds';

const HABIT_ID = '11111111-1111-4111-8111-111111111111';
const DELETED_HABIT_ID = '22222222-2222-4222-8222-222222222222';
const PURGED_HABIT_ID = '66666666-6666-4666-8666-666666666666';
const UPDATED_AT = '2027-01-13T20:00:00.000Z';

describe('a database at schema version 1', () => {
  let services: Awaited<ReturnType<typeof createCoreServices>>;

  beforeAll(async () => {
    const sqlite = await createSqlJsDatabase();
    sqlite.exec(readFileSync(`${__dirname}/fixtures/version1.sql`, 'utf8'));
    services = await createCoreServices({ sqlite });
  });

  it('keeps every field of a habit', () => {
    const goal = { goalType: 'count', scheduleType: 'weekdays', perWeek: 3 } as const;
    expect(services.getSummary(HABIT_ID).habit).toEqual(
      buildHabit({
        ...goal,
        id: HABIT_ID,
        name: 'Water 💧',
        icon: 'water',
        unit: 'glasses',
        target: 10,
        weekdays: [1, 2, 3],
        rescueTarget: 4,
        startDate: '2027-01-04',
        pauses: [{ startDate: '2027-01-04', endDate: '2027-01-06' }],
        goalHistory: [{ ...goal, endDate: '2027-01-11', target: 8, weekdays: [1] }],
        createdAt: '2027-01-04T09:00:00.000Z',
        updatedAt: UPDATED_AT,
      }),
    );
  });

  it('keeps entries on their dates', async () => {
    expect(await services.database.read(({ entries }) => entries.listAll())).toMatchObject([
      { date: '2027-01-11', value: 8, rescued: false, skipped: false, updatedAt: UPDATED_AT },
      { date: '2027-01-12', value: 0, rescued: false, skipped: true },
      { date: '2027-01-13', value: 4, rescued: true, skipped: false },
    ]);
    expect(services.getSummary(HABIT_ID).streaks.current).toBe(2);
  });

  it('keeps notes and reminders', async () => {
    const notes = await services.database.read(({ notes }) => notes.listByHabit(HABIT_ID));
    expect(notes).toMatchObject([{ date: '2027-01-13', text: `It's a "start"` }]);
    expect(services.habits.state.getState().reminderTimesByHabitId.get(HABIT_ID)).toEqual([
      '08:30',
    ]);
  });

  it('keeps the upload queue', () =>
    services.database.read(async ({ habits, entries }) => {
      expect(await habits.listPending(10)).toMatchObject([{ id: DELETED_HABIT_ID }]);
      expect(await entries.listPending(10)).toMatchObject([{ date: '2027-01-13' }]);
    }));

  it('keeps the state of the device', () =>
    services.database.read(async ({ deletions, rescueDecisions, appliedCheckIns }) => {
      expect(await deletions.listAll()).toMatchObject([{ habitId: DELETED_HABIT_ID }]);
      expect(await deletions.listCloudPurgedIds()).toEqual(new Set([PURGED_HABIT_ID]));
      expect(await rescueDecisions.find(HABIT_ID, toDayIndex('2027-01-13'))).toBe('accepted');
      expect(await appliedCheckIns.add('check-in-1')).toBe(false);
    }));

  it('keeps the settings', () => {
    expect(services.settings.state.getState()).toMatchObject({
      weekStart: 'sunday',
      dayStartHour: 4,
    });
  });

  it('moves a purged habit to the same id as version 1 did', () => {
    expect(deriveId(PURGED_HABIT_ID)).toBe('1a046632-8b2a-531e-ae15-b1fbd89adac1');
  });
});
