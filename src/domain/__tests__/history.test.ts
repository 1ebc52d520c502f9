import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { MONDAY, toDayIndex } from '../calendar';
import { getDayStatus } from '../dayStatus';
import { getCalendarYearRange } from '../gridRange';
import { getFirstHistoryDay, listGridYears } from '../historyRange';
import { buildNoteIndex, searchNotes } from '../noteSearch';
import { countOverview } from '../overview';
import { computeOverviewTotals, computeTotals, getBestStreakIn } from '../totals';

const today = toDayIndex(TODAY);
const read = buildHabit({ goalType: 'minutes', target: 30, startDate: '2027-01-04' });

describe('getDayStatus', () => {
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
  ])('%s is %s', (date, expectedStatus) => {
    expect(getDayStatus(timeline, toDayIndex(date))).toBe(expectedStatus);
  });

  test('an empty day of a met week is not due', () => {
    const weekly = { ...read, scheduleType: 'perWeek' as const };
    const summary = buildSummary(weekly, buildEntries(read, '2027-01-04', '2027-01-06'));
    expect(getDayStatus(summary.timeline, toDayIndex('2027-01-10'))).toBe('notDue');
  });
});

describe('getFirstHistoryDay', () => {
  test('reaches back to a backfilled day but not to a cleared one', () => {
    const entries = [buildEntry(read, '2026-05-01', { value: 0 }), buildEntry(read, '2026-06-01')];
    expect(getFirstHistoryDay(buildSummary(read, entries).timeline)).toBe(toDayIndex('2026-06-01'));
  });

  test('reaches back to a note', () => {
    expect(getFirstHistoryDay(buildSummary(read).timeline, [today - 99])).toBe(today - 99);
  });

  test('is today when the start date lies ahead', () => {
    const { timeline } = buildSummary({ ...read, startDate: '2027-02-01' });
    expect(getFirstHistoryDay(timeline)).toBe(today);
  });
});

test('listGridYears lists the past year and then each calendar year, latest first', () => {
  expect(listGridYears(toDayIndex('2025-12-31'), today)).toEqual([undefined, 2027, 2026, 2025]);
});

describe('totals', () => {
  const entries = buildEntries(read, '2026-12-29', '2027-01-02');
  const year2027 = getCalendarYearRange(2027, MONDAY);

  test('count a rescued day as met', () => {
    const { timeline } = buildSummary(read, [
      buildEntry(read, TODAY, { value: 15, rescued: true }),
    ]);
    expect(computeTotals(timeline)).toEqual({ metDayCount: 1, valueTotal: 15, rescuedDayCount: 1 });
  });

  test('leave out values that were recorded under another goal type', () => {
    const pastGoal = { ...read, goalType: 'count' as const, endDate: '2026-12-31' };
    const { timeline } = buildSummary({ ...read, goalHistory: [pastGoal] }, entries);
    expect(computeTotals(timeline).valueTotal).toBe(60);
  });

  test('of one year leave out the days of the year before', () => {
    const { timeline } = buildSummary(read, entries);
    expect(computeTotals(timeline, year2027).metDayCount).toBe(2);
    expect(getBestStreakIn(timeline, year2027)).toBe(2);
  });

  test('of all habits count a day as complete only when every due habit was met', () => {
    const timelines = [
      buildSummary(read, buildEntries(read, '2027-01-04', '2027-01-06')).timeline,
      buildSummary(read, buildEntries(read, '2027-01-06', '2027-01-07')).timeline,
    ];
    const totals = computeOverviewTotals(timelines, countOverview(timelines, year2027), year2027);
    expect(totals).toEqual({ rate: 5 / 20, completeDayCount: 1, metSquareCount: 5 });
  });
});

describe('searchNotes', () => {
  const notes = new Map([
    [today - 2, 'Mañana en el café (50%)'],
    [today, 'Cafe again'],
    [today + 1, 'Café tomorrow'],
  ]);
  const index = buildNoteIndex(notes, today);

  test('returns matching days up to today, latest first', () => {
    expect(searchNotes(index, 'CAFÉ')).toEqual([today, today - 2]);
  });

  test('needs every word, in any order', () => {
    expect(searchNotes(index, ' cafe  manana ')).toEqual([today - 2]);
  });

  test('treats punctuation as plain text', () => {
    expect(searchNotes(index, '(50%')).toEqual([today - 2]);
  });
});
