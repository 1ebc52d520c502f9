import { minBy, range } from 'es-toolkit';

import {
  type DayIndex,
  type DayRange,
  DAYS_PER_WEEK,
  getWeekday,
  listWeekdays,
  MONDAY,
  type Weekday,
} from './calendar';
import { isPerWeek } from './goals';
import { DayFlag, getDayFlags, getWeekProgress, isMetDay, type Timeline } from './timeline';

export const RATE_WINDOW_DAYS = 90;
const TREND_WINDOW_DAYS = 30;
export const MIN_DUE_DAY_COUNT = 14;
const MIN_WEEKDAY_DUE_COUNT = 4;
const TREND_THRESHOLD_POINTS = 5;

export interface Tally {
  metDayCount: number;
  dueDayCount: number;
}

interface WeekdayTally extends Tally {
  weekday: Weekday;
}

export interface Trend {
  direction: 'up' | 'down' | 'flat';
  /** The last 30-day rate minus the one before, in percentage points; null if either is empty. */
  points: number | null;
}

/** The tally is that of the last 90 days. */
export interface Statistics extends Tally {
  hasEnoughData: boolean;
  /** Due days since `startDate`, counted up to `MIN_DUE_DAY_COUNT`. */
  totalDueDayCount: number;
  trend: Trend;
  /** From Monday to Sunday. For a per-week habit `metDayCount` counts check-ins, none being due. */
  weekdayTallies: WeekdayTally[];
  weakestWeekday: Weekday | null;
}

/** Returns the met share from 0 to 1, or null when nothing was due. */
export function getRate({ metDayCount, dueDayCount }: Tally): number | null {
  return dueDayCount === 0 ? null : metDayCount / dueDayCount;
}

function getWindow(lastDay: DayIndex, dayCount: number): DayRange {
  return { firstDay: lastDay - dayCount + 1, lastDay };
}

/** Sums the periods that end in `window` from `startDate` on, visiting every `step`th day. */
export function tallyPeriods(timeline: Timeline, window: DayRange, step = 1): Tally {
  const { PeriodMet, PeriodMissed } = DayFlag;
  const { firstDay, dayFlags } = timeline;
  const isWeekly = isPerWeek(timeline.habit);
  const firstIndex = Math.max(window.firstDay, timeline.startDay, firstDay) - firstDay;
  let metDayCount = 0;
  let dueDayCount = 0;
  for (let index = window.lastDay - firstDay; index >= firstIndex; index -= step) {
    const flags = dayFlags[index] ?? 0;
    if (!(flags & (PeriodMet | PeriodMissed))) continue;
    if (isWeekly) {
      const { requiredCount, metCount } = getWeekProgress(timeline, firstDay + index);
      dueDayCount += requiredCount;
      metDayCount += Math.min(metCount, requiredCount);
    } else {
      dueDayCount++;
      if (flags & PeriodMet) metDayCount++;
    }
  }
  return { metDayCount, dueDayCount };
}

function computeTrend(timeline: Timeline): Trend {
  const { today } = timeline;
  const recent = tallyPeriods(timeline, getWindow(today, TREND_WINDOW_DAYS));
  const earlier = tallyPeriods(timeline, getWindow(today - TREND_WINDOW_DAYS, TREND_WINDOW_DAYS));
  if (recent.dueDayCount === 0 || earlier.dueDayCount === 0) {
    return { direction: 'flat', points: null };
  }
  // One division of integers, so that a difference of exactly 5 points has no rounding error.
  const numerator =
    recent.metDayCount * earlier.dueDayCount - earlier.metDayCount * recent.dueDayCount;
  const points = (100 * numerator) / (recent.dueDayCount * earlier.dueDayCount);
  if (Math.abs(points) <= TREND_THRESHOLD_POINTS) return { direction: 'flat', points };
  return { direction: points > 0 ? 'up' : 'down', points };
}

function tallyWeekday(timeline: Timeline, window: DayRange, weekday: Weekday): WeekdayTally {
  const lastDay =
    window.lastDay - ((getWeekday(window.lastDay) - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  if (!isPerWeek(timeline.habit)) {
    return { weekday, ...tallyPeriods(timeline, { ...window, lastDay }, DAYS_PER_WEEK) };
  }
  const days = range(lastDay, window.firstDay - 1, -DAYS_PER_WEEK);
  const metDayCount = days.filter((day) => isMetDay(getDayFlags(timeline, day))).length;
  return { weekday, metDayCount, dueDayCount: 0 };
}

function findWeakestWeekday(weekdayTallies: WeekdayTally[]): Weekday | null {
  const candidates = weekdayTallies.filter(
    (tally) => tally.dueDayCount >= MIN_WEEKDAY_DUE_COUNT && tally.metDayCount < tally.dueDayCount,
  );
  return minBy(candidates, (tally) => tally.metDayCount / tally.dueDayCount)?.weekday ?? null;
}

export function computeStatistics(timeline: Timeline): Statistics {
  const { today, startDay } = timeline;
  const window = getWindow(today, RATE_WINDOW_DAYS);
  const tally = tallyPeriods(timeline, window);
  const total =
    tally.dueDayCount >= MIN_DUE_DAY_COUNT
      ? tally
      : tallyPeriods(timeline, { firstDay: startDay, lastDay: today });
  const weekdayTallies = listWeekdays(MONDAY).map((weekday) =>
    tallyWeekday(timeline, window, weekday),
  );
  return {
    ...tally,
    hasEnoughData: total.dueDayCount >= MIN_DUE_DAY_COUNT && tally.dueDayCount > 0,
    totalDueDayCount: Math.min(total.dueDayCount, MIN_DUE_DAY_COUNT),
    trend: computeTrend(timeline),
    weekdayTallies,
    weakestWeekday: findWeakestWeekday(weekdayTallies),
  };
}

export interface TrendPoint {
  day: DayIndex;
  rate: number | null;
}

/** Returns the 30-day rate that ends on each of the last 90 days, oldest first. */
export function computeTrendLine(timeline: Timeline): TrendPoint[] {
  const { firstDay, lastDay } = getWindow(timeline.today, RATE_WINDOW_DAYS);
  return range(firstDay, lastDay + 1).map((day) => ({
    day,
    rate: getRate(tallyPeriods(timeline, getWindow(day, TREND_WINDOW_DAYS))),
  }));
}
