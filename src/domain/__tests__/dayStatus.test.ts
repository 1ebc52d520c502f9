import { buildEntries, buildEntry, buildHabit, buildSummary } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { getDayStatus } from '../dayStatus';

const read = buildHabit({ goalType: 'minutes', target: 30, startDate: '2027-01-04' });
const habit = { ...read, pauses: [{ startDate: '2027-01-05', endDate: '2027-01-05' }] };
const { timeline } = buildSummary(habit, [
  buildEntry(read, '2027-01-06'),
  buildEntry(read, '2027-01-07', { value: 10 }),
  buildEntry(read, '2027-01-08', { value: 15, rescued: true }),
  buildEntry(read, '2027-01-09', { value: 0, skipped: true }),
  buildEntry(read, '2027-01-15'),
]);

test.each([
  ['2027-01-03', 'beforeStart'],
  ['2027-01-04', 'missed'],
  ['2027-01-05', 'paused'],
  ['2027-01-06', 'met'],
  ['2027-01-07', 'partial'],
  ['2027-01-08', 'rescued'],
  ['2027-01-09', 'skipped'],
  ['2027-01-14', 'pending'],
  ['2027-01-15', 'future'],
])('%s is %s', (date, expected) => {
  expect(getDayStatus(timeline, toDayIndex(date))).toBe(expected);
});

test('an empty day of a met week is not due', () => {
  const weekly = { ...read, scheduleType: 'perWeek' as const };
  const summary = buildSummary(weekly, buildEntries(read, '2027-01-04', '2027-01-06'));
  expect(getDayStatus(summary.timeline, toDayIndex('2027-01-10'))).toBe('notDue');
});
