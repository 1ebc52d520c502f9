import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { MONDAY } from '../calendar';
import { getCalendarYearRange } from '../gridRange';
import { countOverview } from '../overview';
import { computeOverviewTotals, computeTotals, getBestStreakIn } from '../totals';

const read = buildHabit({ goalType: 'minutes', target: 30, startDate: '2027-01-04' });
const entries = buildEntries(read, '2026-12-29', '2027-01-02');
const year2027 = getCalendarYearRange(2027, MONDAY);

test('totals count a rescued day as met', () => {
  const { timeline } = buildSummary(read, [buildEntry(read, TODAY, { value: 15, rescued: true })]);
  expect(computeTotals(timeline)).toEqual({ metDayCount: 1, valueTotal: 15, rescuedDayCount: 1 });
});

test('totals leave out values that were recorded under another goal type', () => {
  const pastGoal = { ...read, goalType: 'count' as const, endDate: '2026-12-31' };
  const { timeline } = buildSummary({ ...read, goalHistory: [pastGoal] }, entries);
  expect(computeTotals(timeline).valueTotal).toBe(60);
});

test('totals of one year leave out the days of the year before', () => {
  const { timeline } = buildSummary(read, entries);
  expect(computeTotals(timeline, year2027).metDayCount).toBe(2);
});

test('the best streak of one year leaves out the days of the year before', () => {
  const { timeline } = buildSummary(read, entries);
  expect(getBestStreakIn(timeline, year2027)).toBe(2);
});

test('totals of all habits count a day as complete only when every due habit was met', () => {
  const timelines = [
    buildSummary(read, buildEntries(read, '2027-01-04', '2027-01-06')).timeline,
    buildSummary(read, buildEntries(read, '2027-01-06', '2027-01-07')).timeline,
  ];
  const totals = computeOverviewTotals(timelines, countOverview(timelines, year2027), year2027);
  expect(totals).toEqual({ rate: 5 / 20, completeDayCount: 1, metSquareCount: 5 });
});
