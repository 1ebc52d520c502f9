import { buildEntry, buildHabit, buildReminder, TODAY } from '../../../test/support/builders';
import { deriveId, resolveHabitId } from '../derivedIds';
import { compareHabits, entrySchema, getRecordKey, habitSchema, reminderSchema } from '../records';
import { truncateText } from '../text';

const habit = buildHabit({ goalType: 'count', target: 8 });

it('limits a name by code points after trimming', () => {
  const name = '🙂'.repeat(40);
  expect(habitSchema.parse({ ...habit, name: ` ${name} ` }).name).toBe(name);
});

it('replaces half of a split emoji, and keeps a whole one', () => {
  expect(habitSchema.parse({ ...habit, name: '🙂\uD83D' }).name).toBe('🙂\uFFFD');
});

it.each([
  ['name', { name: '  ' }],
  ['name', { name: 'a'.repeat(41) }],
  ['unit', { unit: 'a'.repeat(21) }],
  ['colour', { colour: 'red' }],
  ['target', { goalType: 'once', target: 2 }],
  ['target', { target: 1000 }],
  ['target', { goalType: 'minutes', target: 1441 }],
  ['weekdays', { scheduleType: 'weekdays', weekdays: [] }],
  ['perWeek', { perWeek: 7 }],
  ['rescueTarget', { rescueTarget: 9 }],
  ['startDate', { startDate: '2027-02-29' }],
  ['startDate', { startDate: '1899-12-31' }],
  ['pauses', { pauses: [{ startDate: TODAY, endDate: '2027-01-13' }] }],
  ['updatedAt', { updatedAt: '2027-01-14T12:00:00Z' }],
])('rejects the %s of a habit with %j', (field, overrides) => {
  expect(habitSchema.safeParse({ ...habit, ...overrides }).error?.issues[0]?.path[0]).toBe(field);
});

it.each([-1, 0.5, 100_000])('rejects the entry value %p', (value) => {
  expect(entrySchema.safeParse(buildEntry(habit, TODAY, { value })).success).toBe(false);
});

it.each(['24:00', '7:05', '07:05:00'])('rejects the reminder time %s', (time) => {
  expect(reminderSchema.safeParse(buildReminder(habit, time)).success).toBe(false);
});

it('keys an entry by habit and date, and a habit by id', () => {
  expect(getRecordKey(buildEntry(habit, TODAY))).toBe(`${habit.id}_${TODAY}`);
  expect(getRecordKey(habit)).toBe(habit.id);
});

it('orders habits by sortOrder, then by id', () => {
  const habits = [{ id: 'c' }, { id: 'a', sortOrder: 1 }, { id: 'b' }].map(buildHabit);
  expect(habits.sort(compareHabits).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});

it('truncates text without splitting a code point', () => {
  expect(truncateText(' 🙂🙂🙂', 2)).toBe('🙂🙂');
});

it('resolves a habit id through repeated purges', () => {
  const purgedIds = new Set([habit.id, deriveId(habit.id)]);
  expect(resolveHabitId(habit.id, purgedIds)).toBe(deriveId(deriveId(habit.id)));
});
