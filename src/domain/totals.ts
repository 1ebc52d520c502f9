import { sum, sumBy } from 'es-toolkit';

import type { DayRange } from './calendar';
import type { OverviewCounts } from './overview';
import { getRate, tallyPeriods } from './statistics';
import { computeStreaks } from './streaks';
import { DayFlag, isMetDay, type Timeline } from './timeline';

export interface HabitTotals {
  /** Met days that are not excluded. For a quit habit they must also be due. */
  metDayCount: number;
  /** The sum of the values recorded under the current goal type, so that units never mix. */
  valueTotal: number;
  rescuedDayCount: number;
}

/** Totals the days of `range`, or else the whole history. */
export function computeTotals(timeline: Timeline, range?: DayRange): HabitTotals {
  const { habit, firstDay, values, dayFlags, goalSpans } = timeline;
  const isBuild = habit.mode === 'build';
  const totals = { metDayCount: 0, valueTotal: 0, rescuedDayCount: 0 };
  for (const span of goalSpans) {
    const lastDay = Math.min(span.lastDay, range?.lastDay ?? Infinity);
    for (let day = Math.max(span.firstDay, range?.firstDay ?? 0); day <= lastDay; day++) {
      const flags = dayFlags[day - firstDay] ?? 0;
      if (isMetDay(flags) && (isBuild || flags & DayFlag.Scheduled)) totals.metDayCount++;
      if (isBuild && flags & DayFlag.Rescued) totals.rescuedDayCount++;
      if (span.goal.goalType === habit.goalType) totals.valueTotal += values[day - firstDay] ?? 0;
    }
  }
  return totals;
}

/** Returns the longest run of met periods that end inside `range`. */
export function getBestStreakIn(timeline: Timeline, range: DayRange): number {
  const start = Math.max(range.firstDay - timeline.firstDay, 0);
  const end = Math.max(range.lastDay + 1 - timeline.firstDay, 0);
  return computeStreaks({ dayFlags: timeline.dayFlags.subarray(start, end) }).best;
}

export interface OverviewTotals {
  /** Met due days of all habits as a share, or null when nothing was due. */
  rate: number | null;
  /** Days on which every due habit was met. */
  completeDayCount: number;
  metSquareCount: number;
}

export function computeOverviewTotals(
  timelines: readonly Timeline[],
  { dueCounts, metCounts }: OverviewCounts,
  range: DayRange,
): OverviewTotals {
  const tallies = timelines.map((timeline) => tallyPeriods(timeline, range));
  const isComplete = (dueCount: number, index: number) =>
    dueCount > 0 && metCounts[index] === dueCount;
  return {
    rate: getRate({
      metDayCount: sumBy(tallies, (tally) => tally.metDayCount),
      dueDayCount: sumBy(tallies, (tally) => tally.dueDayCount),
    }),
    completeDayCount: dueCounts.filter(isComplete).length,
    metSquareCount: sum([...metCounts]),
  };
}
