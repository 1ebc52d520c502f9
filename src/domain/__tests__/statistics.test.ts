import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { getWeekday, toDayIndex } from '../calendar';
import { computeTrendLine, getRate } from '../statistics';

const habit = buildHabit({ startDate: '2026-01-01' });
const allEntries = buildEntries(habit, habit.startDate, TODAY);

function summarizeWithMisses(missedDates: string[]) {
  return buildSummary(
    habit,
    allEntries.filter((entry) => !missedDates.includes(entry.date)),
  );
}

describe('the 90-day rate', () => {
  it('covers today and the 89 days before it', () => {
    const { statistics } = summarizeWithMisses(['2026-10-16', '2026-10-17']);
    expect(statistics).toMatchObject({ metDayCount: 89, dueDayCount: 90 });
  });

  it('leaves out an unmet today', () => {
    expect(summarizeWithMisses([TODAY]).statistics).toMatchObject({
      metDayCount: 89,
      dueDayCount: 89,
    });
  });

  it('caps each week of a per-week habit at its required count', () => {
    const weeklyHabit = buildHabit({ scheduleType: 'perWeek', startDate: '2026-12-28' });
    const entries = buildEntries(weeklyHabit, '2026-12-28', '2027-01-04');
    expect(getRate(buildSummary(weeklyHabit, entries).statistics)).toBe(4 / 6);
  });

  it('is null when nothing was due', () => {
    expect(getRate(buildSummary(buildHabit()).statistics)).toBeNull();
  });
});

describe('hasEnoughData', () => {
  it.each([
    ['2027-01-01', false],
    ['2026-12-31', true],
  ])('from %s, with today unmet, is %p', (startDate, expected) => {
    expect(buildSummary(buildHabit({ startDate })).statistics.hasEnoughData).toBe(expected);
  });

  it('counts due days before the 90-day window', () => {
    const { statistics } = buildSummary({ ...habit, scheduleType: 'weekdays', weekdays: [0] });
    expect(statistics).toMatchObject({ dueDayCount: 13, hasEnoughData: true });
  });

  it('is false when the whole window was paused', () => {
    const pauses = [{ startDate: '2026-06-01', endDate: null }];
    expect(buildSummary({ ...habit, pauses }).statistics.hasEnoughData).toBe(false);
  });
});

describe('the trend', () => {
  it.each([
    ['up', ['2026-11-16', '2026-12-15']],
    ['down', ['2026-12-16', '2027-01-13']],
    ['flat', ['2026-11-14', '2026-11-15', '2026-11-16']],
  ])('is %s with misses on %j', (expected, missedDates) => {
    expect(summarizeWithMisses(missedDates).statistics.trend.direction).toBe(expected);
  });

  it('is flat at exactly 5 points', () => {
    const pauses = [{ startDate: '2027-01-05', endDate: null }];
    const entries = allEntries.filter((entry) => entry.date < '2027-01-04');
    const { trend } = buildSummary({ ...habit, pauses }, entries).statistics;
    expect(trend).toEqual({ direction: 'flat', points: -5 });
  });

  it('is flat when a window has no due day', () => {
    const { trend } = buildSummary({ ...habit, startDate: '2027-01-01' }, allEntries).statistics;
    expect(trend).toEqual({ direction: 'flat', points: null });
  });

  it('plots the 30-day rate that ends on each of the last 90 days', () => {
    const line = computeTrendLine(summarizeWithMisses(['2026-12-15']).timeline);
    expect(line).toHaveLength(90);
    expect(line.slice(-2)).toEqual([
      { day: toDayIndex('2027-01-13'), rate: 29 / 30 },
      { day: toDayIndex(TODAY), rate: 1 },
    ]);
  });
});

describe('the weakest weekday', () => {
  it('has the lowest met share', () => {
    const { statistics } = summarizeWithMisses(['2027-01-04', '2027-01-06', '2027-01-13']);
    expect(statistics.weakestWeekday).toBe(3);
  });

  it('is the earliest from Monday in a tie', () => {
    expect(summarizeWithMisses(['2027-01-10', '2027-01-12']).statistics.weakestWeekday).toBe(2);
  });

  it('is null when every weekday is at 100%', () => {
    expect(summarizeWithMisses([]).statistics.weakestWeekday).toBeNull();
  });

  it.each([
    ['2026-12-22', null],
    ['2026-12-21', 1],
  ])('needs four due occurrences: from %s it is %p', (startDate, expected) => {
    const entries = allEntries.filter((entry) => getWeekday(toDayIndex(entry.date)) !== 1);
    expect(buildSummary({ ...habit, startDate }, entries).statistics.weakestWeekday).toBe(expected);
  });

  it('is null for a per-week habit, which counts check-ins by weekday instead', () => {
    const entries = ['2027-01-05', '2027-01-10', '2027-01-12'].map((date) =>
      buildEntry(habit, date),
    );
    const { statistics } = buildSummary({ ...habit, scheduleType: 'perWeek' }, entries);
    const checkInCounts = statistics.weekdayTallies.map((tally) => tally.metDayCount);
    expect(statistics.weakestWeekday).toBeNull();
    expect(checkInCounts).toEqual([0, 2, 0, 0, 0, 0, 1]);
  });
});
