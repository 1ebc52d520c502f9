import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { computeOverviewSquares, countOverview, getDayShare } from '../overview';
import type { Entry, Habit } from '../records';
import { computeSquares, type Squares } from '../squares';

/** Monday 4 January to Friday 15 January, the day after today. */
const RANGE = { firstDay: toDayIndex('2027-01-04'), lastDay: toDayIndex('2027-01-15') };

/** One character a day: `.` empty, `1` to `4` a level, `x` missed, `o` skipped. */
const formatSquares = ({ states }: Squares) =>
  Array.from(states, (state) => '.1234xo'[state]).join('');

function formatHabitSquares(habit: Habit, entries: Entry[] = []) {
  return formatSquares(computeSquares(buildSummary(habit, entries).timeline, RANGE));
}

describe('a build habit', () => {
  const habit = buildHabit({ goalType: 'count', target: 9, startDate: '2027-01-10' });

  it.each([
    [1, '1'],
    [3, '1'],
    [4, '2'],
    [7, '3'],
    [8, '3'],
    [9, '4'],
    [20, '4'],
  ])('shades %i of 9 as level %s', (value, expected) => {
    expect(formatHabitSquares(habit, [buildEntry(habit, TODAY, { value })]).at(-2)).toBe(expected);
  });

  it('marks past due days as missed, but not today', () => {
    expect(formatHabitSquares(habit)).toBe('......xxxx..');
  });

  it('marks no day as missed between a backfilled entry and the start', () => {
    expect(formatHabitSquares(buildHabit(), [buildEntry(habit, '2027-01-04')])).toBe(
      '4...........',
    );
  });

  it('fills a day that was not due', () => {
    const mondayHabit: Habit = { ...habit, scheduleType: 'weekdays', weekdays: [1] };
    expect(formatHabitSquares(mondayHabit, [buildEntry(habit, '2027-01-13')])).toBe('.......x.4..');
  });

  it('outlines skipped and paused days that have no progress', () => {
    const pauses = [{ startDate: '2027-01-12', endDate: null }];
    const entries = [
      buildEntry(habit, '2027-01-10', { value: 0, skipped: true }),
      buildEntry(habit, '2027-01-13', { value: 1 }),
    ];
    expect(formatHabitSquares({ ...habit, pauses }, entries)).toBe('......oxo1o.');
  });

  it('leaves paused days before the start empty', () => {
    const pauses = [{ startDate: '2027-01-01', endDate: '2027-01-11' }];
    expect(formatHabitSquares({ ...habit, pauses })).toBe('......ooxx..');
  });

  it('does not draw an entry after today', () => {
    expect(formatHabitSquares(buildHabit(), [buildEntry(habit, '2027-01-15')])).toBe(
      '............',
    );
  });

  it('lists rescued days for their dot', () => {
    const entries = [buildEntry(habit, TODAY, { value: 5, rescued: true })];
    const { rescuedDays } = computeSquares(buildSummary(habit, entries).timeline, RANGE);
    expect(rescuedDays).toEqual([toDayIndex(TODAY)]);
  });

  it('does not mark a rescued day with value 0 as missed', () => {
    const entries = [buildEntry(habit, '2027-01-10', { value: 0, rescued: true })];
    expect(formatHabitSquares(habit, entries)).toBe('......1xxx..');
  });

  it('marks only the shortfall of a missed week, on its last empty days', () => {
    const weeklyHabit: Habit = { ...habit, scheduleType: 'perWeek', startDate: '2027-01-04' };
    expect(formatHabitSquares(weeklyHabit, [buildEntry(habit, '2027-01-09')])).toBe('....x4x.....');
  });
});

describe('a quit habit', () => {
  const habit = buildHabit({ mode: 'quit', startDate: '2027-01-10' });

  it('fills every day without a slip', () => {
    expect(formatHabitSquares(habit)).toBe('......44444.');
  });

  it('marks a slip as missed, today too', () => {
    expect(formatHabitSquares(habit, [buildEntry(habit, TODAY)])).toBe('......4444x.');
  });

  it('leaves days that are not due empty', () => {
    expect(formatHabitSquares({ ...habit, scheduleType: 'weekdays', weekdays: [1] })).toBe(
      '.......4....',
    );
  });
});

describe('the overview', () => {
  const habit = buildHabit({ startDate: '2027-01-09' });
  const getTimeline = (...parameters: Parameters<typeof buildSummary>) =>
    buildSummary(...parameters).timeline;

  it('shades each day by its met share, and leaves an unmet today empty', () => {
    const timelines = ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'].map((firstDate) =>
      getTimeline(habit, buildEntries(habit, firstDate, '2027-01-13')),
    );
    const counts = countOverview(timelines, RANGE);
    expect(formatSquares(computeOverviewSquares(counts, RANGE, toDayIndex(TODAY)))).toBe(
      '.....x1234..',
    );
  });

  it('counts a per-week habit only on the days it was met', () => {
    const timeline = getTimeline({ ...habit, scheduleType: 'perWeek' }, [buildEntry(habit, TODAY)]);
    expect(getDayShare([timeline], toDayIndex(TODAY))).toEqual({ dueCount: 1, metCount: 1 });
    expect(getDayShare([timeline], toDayIndex(TODAY) - 1)).toEqual({ dueCount: 0, metCount: 0 });
  });

  it('leaves out days backfilled before the start', () => {
    const timeline = getTimeline(habit, [buildEntry(habit, '2027-01-05')]);
    expect(getDayShare([timeline], toDayIndex('2027-01-05')).dueCount).toBe(0);
  });

  it('leaves out a skipped habit', () => {
    const timeline = getTimeline(habit, [buildEntry(habit, TODAY, { value: 0, skipped: true })]);
    expect(getDayShare([timeline], toDayIndex(TODAY)).dueCount).toBe(0);
  });
});
