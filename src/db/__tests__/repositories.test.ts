import { createSqlJsDatabase, openSqlJsConnection } from '../../../dev/node/openSqlJsConnection';
import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildNote,
  buildReminder,
  TODAY,
} from '../../../test/support/builders';
import { MAX_DATE, MIN_DATE } from '../../domain/calendar';
import { applyEntries, EMPTY_HISTORY } from '../../domain/entryHistory';
import { migrateDatabase } from '../migrations';
import { createRepositories, type Repositories } from '../repositories';

const habit = buildHabit();
let repositories: Repositories;

beforeEach(async () => {
  const connection = openSqlJsConnection(await createSqlJsDatabase());
  await migrateDatabase(connection);
  repositories = createRepositories(connection);
});

describe('round trips', () => {
  it('keeps every field of a habit', async () => {
    const goal = { goalType: 'count', target: 8, scheduleType: 'weekdays', perWeek: 2 } as const;
    const fullHabit = buildHabit({
      ...goal,
      weekdays: [0, 3],
      icon: 'water',
      unit: 'glasses',
      rescueTarget: 3,
      sortOrder: -2,
      archived: true,
      pauses: [{ startDate: '2027-01-02', endDate: null }],
      goalHistory: [{ ...goal, weekdays: [1], endDate: '2026-12-31' }],
      deletedAt: '2027-01-03T00:00:00.000Z',
    });
    await repositories.habits.save([fullHabit, habit], true);
    expect(await repositories.habits.find(fullHabit)).toEqual(fullHabit);
    expect(await repositories.habits.find(habit)).toEqual(habit);
  });

  it('keeps a reminder', async () => {
    const reminder = buildReminder(habit, '07:05');
    await repositories.reminders.save([reminder], true);
    expect(await repositories.reminders.listByHabit(habit.id)).toEqual([reminder]);
  });

  it.each([MIN_DATE, '2028-02-29', MAX_DATE])('keeps an entry dated %s', async (date) => {
    const entry = buildEntry(habit, date, { value: 99_999, rescued: true, skipped: true });
    await repositories.entries.save([entry], true);
    expect(await repositories.entries.find(entry)).toEqual(entry);
  });

  it.each([
    `it's "quoted"`,
    "'); DROP TABLE notes; --",
    '👩‍👩‍👧 ñ 日本語 שלום',
    '{"a": [1, 2]}',
    '[1,2]',
    'null',
    'true',
    '007',
    '1e3',
    'back\\slash \\u0041 %s ?',
    'line\r\nbreak\ttab\u2028\u0001',
  ])('keeps the text %j as a name and as a note', async (text) => {
    const note = buildNote(habit, TODAY, text);
    await repositories.habits.save([{ ...habit, name: text }], true);
    await repositories.notes.save([note], true);
    expect((await repositories.habits.find(habit))?.name).toBe(text);
    expect(await repositories.notes.find(note)).toEqual(note);
  });

  it.each([[null], [0], ['7'], [{ nested: ['"'] }]])('keeps the key value %j', async (value) => {
    await repositories.keyValues.save('key', value);
    expect(await repositories.keyValues.find('key')).toEqual(value);
  });
});

describe('entries', () => {
  const first = buildEntry(habit, '2027-01-01');
  const second = buildEntry(habit, '2027-01-02');

  it('holds one entry for a habit and date, whatever its id', async () => {
    const replacement = buildEntry(habit, first.date, { value: 5 });
    await repositories.entries.save([first], true);
    await repositories.entries.save([replacement], true);
    expect(await repositories.entries.listAll()).toEqual([replacement]);
  });

  it('returns findMany results in the order of the keys', async () => {
    await repositories.entries.save([first], true);
    await repositories.entries.save([second], false);
    expect(await repositories.entries.findMany([second, buildEntry(habit, TODAY), first])).toEqual([
      { record: second, isPending: false },
      undefined,
      { record: first, isPending: true },
    ]);
  });

  it('finds entries whose habits alternate', async () => {
    const entries = [second, buildEntry(buildHabit(), first.date, { value: 7 }), first];
    await repositories.entries.save(entries, true);
    const storedEntries = await repositories.entries.findMany(entries);
    expect(storedEntries.map((stored) => stored?.record)).toEqual(entries);
  });

  it('loads a history for each habit', async () => {
    const otherEntry = buildEntry(buildHabit(), TODAY, { value: 0, skipped: true });
    const entries = [first, buildEntry(habit, TODAY, { value: 4, rescued: true })];
    await repositories.entries.save([...entries, otherEntry], false);
    const histories = await repositories.entries.loadHistories();
    expect(histories.get(habit.id)).toEqual(applyEntries(EMPTY_HISTORY, entries));
    expect(histories.get(otherEntry.habitId)).toEqual(applyEntries(EMPTY_HISTORY, [otherEntry]));
  });

  it('loads the history of one habit alone', async () => {
    await repositories.entries.save([first, buildEntry(buildHabit(), TODAY)], false);
    const history = await repositories.entries.loadHistory(habit.id);
    expect(history).toEqual(applyEntries(EMPTY_HISTORY, [first]));
  });

  it('pages through pending entries across habits', async () => {
    const entries = ['a', 'b'].flatMap((id) =>
      buildEntries(buildHabit({ id }), '2027-01-01', '2027-01-03'),
    );
    await repositories.entries.save(entries, true);
    await repositories.entries.save([buildEntry(buildHabit({ id: 'a' }), TODAY)], false);
    expect(await repositories.entries.listPending(2)).toEqual(entries.slice(0, 2));
    expect(await repositories.entries.listPending(3, entries[1])).toEqual(entries.slice(2, 5));
  });

  it('leaves an entry pending when it changed after the acknowledged version', async () => {
    const edited = { ...second, updatedAt: '2027-01-02T00:00:00.000Z' };
    await repositories.entries.save([first, edited], true);
    await repositories.entries.acknowledge([first, second]);
    expect(await repositories.entries.listPending(10)).toEqual([edited]);
  });

  it('marks all entries pending', async () => {
    await repositories.entries.save([first, second], false);
    await repositories.entries.markAllPending();
    expect(await repositories.entries.countPending()).toBe(2);
  });

  it('removes the entries of one habit only', async () => {
    const otherEntry = buildEntry(buildHabit(), TODAY);
    await repositories.entries.save([first, otherEntry], false);
    await repositories.entries.removeByHabit(habit.id);
    expect(await repositories.entries.listAll()).toEqual([otherEntry]);
  });
});
