import { omit } from 'es-toolkit';

import {
  buildEntry,
  buildHabit,
  buildNote,
  buildReminder,
  TODAY,
} from '../../../../../test/support/builders';
import { COLLECTION_NAMES, getNextUpdatedAt, timestampSchema } from '../../../../domain/records';
import { buildExportFile, getProblem, parseFile, parseHabit } from '../../__tests__/importFixtures';

const habit = buildHabit();
const OPTIONAL_HABIT_FIELDS = ['startDate', 'icon', 'unit', 'pauses', 'goalHistory'];

function buildHabitFile(fields) {
  return buildExportFile({ habits: [{ ...habit, ...fields }] });
}

test('optional fields take their defaults', async () => {
  const entry = buildEntry(habit, TODAY);
  const reminder = buildReminder(habit, '08:00');
  const file = buildExportFile({
    habits: [omit(habit, OPTIONAL_HABIT_FIELDS)],
    entries: [omit(entry, ['skipped'])],
    reminders: [{ ...omit(reminder, ['updatedAt', 'deletedAt']), notificationIds: ['a'] }],
  });
  expect((await parseFile(file)).records).toEqual({
    habits: [{ ...habit, startDate: '2027-01-01' }],
    entries: [entry],
    notes: [],
    reminders: [{ ...reminder, updatedAt: file.exportedAt }],
  });
});

test('startDate defaults to the local date of createdAt', async () => {
  const file = buildHabitFile({ startDate: undefined, createdAt: '2027-01-05T03:00:00Z' });
  expect((await parseHabit(file, { timeZone: 'America/Denver' })).startDate).toBe('2027-01-04');
});

test.each([
  '2027-01-05T10:00:00Z',
  '2027-01-05T10:00Z',
  '2027-01-05 10:00:00.000000+00:00',
  '2027-01-05T15:30:00+0530',
  '20270105T050000-05',
])('the datetime %s is normalised', async (updatedAt) => {
  expect((await parseHabit(buildHabitFile({ updatedAt }))).updatedAt).toBe(
    '2027-01-05T10:00:00.000Z',
  );
});

test.each([
  { perWeek: null, weekdays: null, target: null },
  { perWeek: 0, weekdays: undefined, target: 0 },
])('fields that a daily once-a-day habit does not use may be %j', async (fields) => {
  expect((await parseFile(buildHabitFile(fields))).records.habits).toEqual([habit]);
});

test('a short hex colour is expanded', async () => {
  expect((await parseHabit(buildHabitFile({ colour: '#0af' }))).colour).toBe('#00aaff');
});

test('of two records with one key, the newer is kept and the other reported', async () => {
  const newer = buildEntry(habit, TODAY, { updatedAt: '2027-01-02T00:00:00.000Z' });
  const file = buildExportFile({ habits: [habit], entries: [newer, buildEntry(habit, TODAY)] });
  expect(await parseFile(file)).toMatchObject({
    records: { entries: [newer] },
    adjustments: [{ type: 'duplicatesReplaced', count: 1 }],
  });
});

test('records without their habit are kept and reported', async () => {
  const notes = [buildNote(habit, TODAY, 'Text')];
  expect(await parseFile(buildExportFile({ notes }))).toMatchObject({
    records: { notes },
    adjustments: [{ type: 'orphansKept', count: 1 }],
  });
});

test('an archived habit without an open pause gets one after its last entry', async () => {
  const file = {
    ...buildHabitFile({ archived: true }),
    entries: [buildEntry(habit, '2027-01-05')],
  };
  expect(await parseHabit(file)).toMatchObject({
    pauses: [{ startDate: '2027-01-06', endDate: null }],
    adjustments: [{ type: 'pauseAdded' }],
  });
});

test.each([2, 0, '1', null])('formatVersion %j is refused', async (formatVersion) => {
  expect(await getProblem(buildExportFile({ formatVersion }))).toEqual({
    type: 'unknownFormatVersion',
    value: JSON.stringify(formatVersion),
  });
});

test('an invalid entry is named with its field and value', async () => {
  const entries = [buildEntry(habit, TODAY), buildEntry(habit, '2027-02-30')];
  expect(await getProblem(buildExportFile({ habits: [habit], entries }))).toEqual({
    type: 'invalidField',
    location: { list: 'entries', number: 2 },
    field: 'date',
    value: '2027-02-30',
  });
});

test.each([
  ['name', { name: 'a'.repeat(41) }],
  ['perWeek', { scheduleType: 'perWeek', perWeek: 7 }],
  ['weekdays', { scheduleType: 'weekdays', weekdays: [] }],
  ['target', { goalType: 'count', target: 1000 }],
  ['createdAt', { startDate: undefined, createdAt: 'yesterday' }],
  ['updatedAt', { updatedAt: '2027-01-05T10:00:00+five' }],
  ['pauses[0].startDate', { pauses: [{ startDate: 5 }] }],
])('an invalid %s is refused', async (field, fields) => {
  expect(await getProblem(buildHabitFile(fields))).toMatchObject({ type: 'invalidField', field });
});

test('a missing list is refused, because Replace would clear its records', async () => {
  expect(await getProblem(buildExportFile({ notes: undefined }))).toEqual({
    type: 'missingField',
    field: 'notes',
  });
});

test('a list item that is not a record is refused', async () => {
  expect(await getProblem(buildExportFile({ habits: [null] }))).toEqual({
    type: 'invalidRecord',
    location: { list: 'habits', number: 1 },
  });
});

test('a rescueTarget of 0 leaves rescue off', async () => {
  expect((await parseHabit(buildHabitFile({ rescueTarget: 0 }))).rescueTarget).toBeNull();
});

test.each(COLLECTION_NAMES)('%s stamped in the year 9999 can still be edited', async (name) => {
  const recordsByName = {
    habits: habit,
    entries: buildEntry(habit, TODAY),
    notes: buildNote(habit, TODAY, 'Text'),
    reminders: buildReminder(habit, '08:00'),
  };
  const record = { ...recordsByName[name], updatedAt: '9999-12-31T23:59:59.999Z' };
  const { records } = await parseFile(buildExportFile({ [name]: [record] }));
  const editedAt = getNextUpdatedAt(habit.updatedAt, records[name][0].updatedAt);
  expect(timestampSchema.safeParse(editedAt).success).toBe(true);
});
