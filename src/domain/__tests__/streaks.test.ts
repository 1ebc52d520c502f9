import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { pickGoal } from '../goals';

describe('a daily build habit', () => {
  const habit = buildHabit({ startDate: '2027-01-10' });
  const entries = buildEntries(habit, '2027-01-10', '2027-01-13');

  it('keeps its streak while today is unmet', () => {
    expect(buildSummary(habit, entries).streaks.current).toBe(4);
  });

  it('loses its streak, but not its best, once the unmet day has ended', () => {
    expect(buildSummary(habit, entries, '2027-01-15').streaks).toEqual({ current: 0, best: 4 });
  });

  it('bridges a skipped day', () => {
    const skip = buildEntry(habit, '2027-01-12', { value: 0, skipped: true });
    expect(buildSummary(habit, [...entries, skip]).streaks.current).toBe(3);
  });

  it('bridges paused days, and counts one that was met anyway', () => {
    const pausedHabit = { ...habit, pauses: [{ startDate: '2027-01-11', endDate: '2027-01-13' }] };
    const metEntries = ['2027-01-10', '2027-01-12', TODAY].map((date) => buildEntry(habit, date));
    expect(buildSummary(pausedHabit, metEntries).streaks.current).toBe(3);
  });

  it('counts a rescued day as met and a partial day as missed', () => {
    const countHabit = buildHabit({ goalType: 'count', target: 8, startDate: '2027-01-12' });
    const summary = buildSummary(countHabit, [
      buildEntry(countHabit, '2027-01-12', { value: 7 }),
      buildEntry(countHabit, '2027-01-13', { value: 4, rescued: true }),
    ]);
    expect(summary.streaks).toEqual({ current: 1, best: 1 });
  });

  it('counts an entry after today only once its date arrives', () => {
    const laterEntries = buildEntries(habit, TODAY, '2027-01-15');
    expect(buildSummary(habit, laterEntries).streaks.best).toBe(1);
    expect(buildSummary(habit, laterEntries, '2027-01-15').streaks.best).toBe(2);
  });

  it('extends its streak, but not its due days, with days backfilled before the start', () => {
    const summary = buildSummary(buildHabit(), buildEntries(habit, '2027-01-09', '2027-01-13'));
    expect(summary.streaks.current).toBe(5);
    expect(summary.statistics.dueDayCount).toBe(0);
  });

  it('keeps one backfilled day 60 days before the start as its best streak', () => {
    const summary = buildSummary(buildHabit(), [buildEntry(habit, '2026-11-15')]);
    expect(summary.streaks).toEqual({ current: 0, best: 1 });
  });

  it('runs through a leap day', () => {
    const leapHabit = buildHabit({ startDate: '2028-02-28' });
    const leapEntries = buildEntries(leapHabit, '2028-02-28', '2028-03-01');
    expect(buildSummary(leapHabit, leapEntries, '2028-03-01').streaks.current).toBe(3);
  });
});

describe('a weekdays habit', () => {
  const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [1, 3], startDate: '2027-01-04' });

  it('counts due days only, whatever is recorded on the others', () => {
    const entries = buildEntries(habit, '2027-01-06', TODAY);
    expect(buildSummary(habit, entries).streaks.current).toBe(3);
  });
});

describe('a quit habit', () => {
  const habit = buildHabit({ mode: 'quit', startDate: '2027-01-10' });

  it('counts days without an entry, today included', () => {
    expect(buildSummary(habit).streaks.current).toBe(5);
  });

  it('keeps its streak on the day of a slip and restarts on the next', () => {
    const entries = [buildEntry(habit, TODAY)];
    expect(buildSummary(habit, entries).streaks.current).toBe(4);
    expect(buildSummary(habit, entries, '2027-01-15').streaks.current).toBe(1);
  });

  it.each([
    [2, 5],
    [3, 1],
  ])('with limit 3 and value %i yesterday has streak %i', (value, expected) => {
    const countHabit = { ...habit, goalType: 'count' as const, target: 3 };
    const entries = [buildEntry(countHabit, '2027-01-13', { value })];
    expect(buildSummary(countHabit, entries).streaks.current).toBe(expected);
  });

  it('does not count paused days', () => {
    const pauses = [{ startDate: '2027-01-13', endDate: null }];
    expect(buildSummary({ ...habit, pauses }).streaks.current).toBe(3);
  });

  it('ignores a slip before its start', () => {
    const { streaks } = buildSummary(habit, [buildEntry(habit, '2026-12-01')]);
    expect(streaks).toEqual({ current: 5, best: 5 });
  });
});

describe('a per-week habit', () => {
  const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 3, startDate: '2026-12-28' });
  const entries = [
    ...buildEntries(habit, '2026-12-28', '2026-12-30'),
    ...buildEntries(habit, '2027-01-08', '2027-01-12'),
  ];

  it.each([
    [TODAY, 2],
    ['2027-01-17', 2],
    ['2027-01-18', 0],
  ])('with two met weeks and a short third has on %s streak %i', (today, expected) => {
    expect(buildSummary(habit, entries, today).streaks.current).toBe(expected);
  });

  it('counts the current week as soon as it is met', () => {
    expect(buildSummary(habit, [...entries, buildEntry(habit, TODAY)]).streaks.current).toBe(3);
  });

  it('ignores a first week that was too short to meet', () => {
    const lateHabit = { ...habit, startDate: '2027-01-09' };
    const summary = buildSummary(lateHabit, [buildEntry(habit, '2027-01-09')]);
    expect(summary.statistics.dueDayCount).toBe(0);
  });

  it('ignores a week whose skipped days cover its shortfall', () => {
    const skip = buildEntry(habit, '2027-01-15', { value: 0, skipped: true });
    expect(buildSummary(habit, [...entries, skip], '2027-01-18').streaks.current).toBe(2);
  });

  it('judges a week by the lowest count in force on its days', () => {
    const goalHistory = [{ ...pickGoal(habit), endDate: '2027-01-04' }];
    const raisedHabit = { ...habit, perWeek: 5, goalHistory };
    expect(buildSummary(raisedHabit, entries).streaks.current).toBe(2);
  });
});
