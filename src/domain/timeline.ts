import {
  type DayIndex,
  DAYS_PER_WEEK,
  getWeekStartDay,
  listWeekdays,
  MONDAY,
  toDayIndex,
} from './calendar';
import { copyHistory, EntryFlag, type EntryHistory, findFirstActiveDay } from './entryHistory';
import { type GoalSpan, isPerWeek, isScheduledOn, listGoalSpans } from './goals';
import type { Habit } from './records';

export const DayFlag = { ...EntryFlag, Paused: 4, Scheduled: 8, Met: 16, Excluded: 32 } as const;

/**
 * Every day and period of one habit, judged as of `today`. Streaks, statistics and squares are
 * all read from it. Each array has one element a day, from `firstDay` to `today`.
 */
export interface Timeline {
  habit: Habit;
  today: DayIndex;
  /** `habit.startDate`, where rates and missed squares begin. */
  startDay: DayIndex;
  /** Always a Monday. */
  firstDay: DayIndex;
  goalSpans: GoalSpan[];
  values: Int32Array;
  /** Bits of `DayFlag`. */
  dayFlags: Uint8Array;
  /** The required count of the met or missed period that ends on each day; otherwise 0. */
  requiredCounts: Uint8Array;
  /** That period's met days, up to its required count. The two are equal when it is met. */
  metCounts: Uint8Array;
}

const WEEKDAYS_FROM_MONDAY = listWeekdays(MONDAY);

/** Returns whether the day is scheduled and not excluded. */
export function isDueDay(flags: number): boolean {
  return (flags & (DayFlag.Scheduled | DayFlag.Excluded)) === DayFlag.Scheduled;
}

/** Returns whether the day is met and not excluded. */
export function isMetDay(flags: number): boolean {
  return (flags & (DayFlag.Met | DayFlag.Excluded)) === DayFlag.Met;
}

/** Returns the flags of `day`. A day outside the timeline is excluded. */
export function getDayFlags(timeline: Timeline, day: DayIndex): number {
  return timeline.dayFlags[day - timeline.firstDay] ?? DayFlag.Excluded;
}

/** Returns `startDate`, or for a build habit the day of an earlier entry above 0. */
export function getEffectiveStartDay(habit: Habit, history: EntryHistory): DayIndex {
  const firstActiveDay = habit.mode === 'build' ? findFirstActiveDay(history) : null;
  return Math.min(toDayIndex(habit.startDate), firstActiveDay ?? Infinity);
}

function markPauses({ habit, firstDay, today, dayFlags }: Timeline): void {
  for (const { startDate, endDate } of habit.pauses) {
    const start = Math.max(toDayIndex(startDate), firstDay) - firstDay;
    const end = (endDate === null ? today : Math.min(toDayIndex(endDate), today)) - firstDay;
    for (let index = start; index <= end; index++) {
      dayFlags[index] = (dayFlags[index] ?? 0) | DayFlag.Paused;
    }
  }
}

function judgeDays(timeline: Timeline, span: GoalSpan, effectiveStartDay: DayIndex): void {
  const { Rescued, Skipped, Paused, Scheduled, Met, Excluded } = DayFlag;
  const { firstDay, values, dayFlags } = timeline;
  const { target } = span.goal;
  const isBuild = timeline.habit.mode === 'build';
  const effectiveStartIndex = effectiveStartDay - firstDay;
  const lastIndex = span.lastDay - firstDay;
  const scheduleFlags = WEEKDAYS_FROM_MONDAY.map((weekday) =>
    isScheduledOn(span.goal, weekday) ? Scheduled : 0,
  );

  for (let index = span.firstDay - firstDay; index <= lastIndex; index++) {
    const flags = dayFlags[index] ?? 0;
    const value = values[index] ?? 0;
    const isMet = isBuild ? value >= target || (flags & Rescued) !== 0 : value < target;
    const excludingFlags = isBuild && isMet ? Skipped : Skipped | Paused;
    const isExcluded = index < effectiveStartIndex || (flags & excludingFlags) !== 0;
    dayFlags[index] =
      flags | (scheduleFlags[index % 7] ?? 0) | (isMet ? Met : 0) | (isExcluded ? Excluded : 0);
  }
}

function judgeDailyPeriods({ dayFlags, requiredCounts, metCounts }: Timeline): void {
  const { Met } = DayFlag;
  const todayIndex = dayFlags.length - 1;
  for (let index = 0; index <= todayIndex; index++) {
    const flags = dayFlags[index] ?? 0;
    if (!isDueDay(flags)) continue;
    if (flags & Met) {
      requiredCounts[index] = 1;
      metCounts[index] = 1;
    } else if (index < todayIndex) {
      requiredCounts[index] = 1;
    }
  }
}

export interface WeekProgress {
  requiredCount: number;
  metCount: number;
  excludedCount: number;
}

/** Counts a per-week habit's days from the Monday of `lastDay`'s week to `lastDay`. */
export function getWeekProgress(timeline: Timeline, lastDay: DayIndex): WeekProgress {
  const monday = getWeekStartDay(lastDay, MONDAY);
  let requiredCount = Infinity;
  for (const span of timeline.goalSpans) {
    if (span.lastDay >= monday && span.firstDay <= lastDay) {
      requiredCount = Math.min(requiredCount, span.goal.perWeek);
    }
  }
  let metCount = 0;
  let excludedCount = 0;
  for (let day = monday; day <= lastDay; day++) {
    const flags = getDayFlags(timeline, day);
    if (isMetDay(flags)) metCount++;
    else if (flags & DayFlag.Excluded) excludedCount++;
  }
  return {
    requiredCount: requiredCount === Infinity ? timeline.habit.perWeek : requiredCount,
    metCount,
    excludedCount,
  };
}

function judgeWeeklyPeriods(timeline: Timeline): void {
  const { firstDay, today, requiredCounts, metCounts } = timeline;
  for (let monday = firstDay; monday <= today; monday += DAYS_PER_WEEK) {
    const lastDay = Math.min(monday + DAYS_PER_WEEK - 1, today);
    const { requiredCount, metCount, excludedCount } = getWeekProgress(timeline, lastDay);
    const isMet = metCount >= requiredCount;
    const isMissed = lastDay < today && metCount + excludedCount < requiredCount;
    if (isMet || isMissed) {
      requiredCounts[lastDay - firstDay] = requiredCount;
      metCounts[lastDay - firstDay] = Math.min(metCount, requiredCount);
    }
  }
}

/**
 * Judges `habit` as of `today`; entries after `today` are left out. With `fromDay`, the timeline
 * begins in that day's week, which is enough for days and squares but not for streaks.
 */
export function evaluateHabit(
  habit: Habit,
  history: EntryHistory,
  today: DayIndex,
  fromDay?: DayIndex,
): Timeline {
  const startDay = toDayIndex(habit.startDate);
  const earliestDay = history.values.length > 0 ? Math.min(history.firstDay, startDay) : startDay;
  const firstDay = getWeekStartDay(Math.min(fromDay ?? earliestDay, today), MONDAY);
  const range = { firstDay, lastDay: today };
  const { values, flags } = copyHistory(history, range);
  const timeline: Timeline = {
    habit,
    today,
    startDay,
    firstDay,
    goalSpans: listGoalSpans(habit, range),
    values,
    dayFlags: flags,
    requiredCounts: new Uint8Array(values.length),
    metCounts: new Uint8Array(values.length),
  };

  markPauses(timeline);
  const effectiveStartDay = getEffectiveStartDay(habit, history);
  for (const span of timeline.goalSpans) judgeDays(timeline, span, effectiveStartDay);
  if (isPerWeek(habit)) judgeWeeklyPeriods(timeline);
  else judgeDailyPeriods(timeline);
  return timeline;
}
