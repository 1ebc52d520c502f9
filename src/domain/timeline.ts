import {
  type DayIndex,
  type DayRange,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStartDay,
  MONDAY,
  toDayIndex,
} from './calendar';
import { copyHistory, EntryFlag, type EntryHistory, findFirstActiveDay } from './entryHistory';
import { type GoalSpan, isPerWeek, isScheduledOn, listGoalSpans } from './goals';
import type { Habit, HabitMode } from './records';

export const DayFlag = {
  ...EntryFlag,
  Paused: 4,
  Scheduled: 8,
  Met: 16,
  Excluded: 32,
  /** The period that ends on this day is met. The current period ends on today. */
  PeriodMet: 64,
  PeriodMissed: 128,
} as const;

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
}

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

function markDays({ firstDay, today, dayFlags }: Timeline, range: DayRange, flag: number): void {
  const lastIndex = Math.min(range.lastDay, today) - firstDay;
  for (let index = Math.max(range.firstDay - firstDay, 0); index <= lastIndex; index++) {
    dayFlags[index] = (dayFlags[index] ?? 0) | flag;
  }
}

/**
 * Judges one day that has ended. In `facts`, `Met` means that the value reached the target and
 * `Excluded` that the day precedes the habit's effective start.
 */
function judgeDay(facts: number, mode: HabitMode, isOwnPeriod: boolean): number {
  const { Rescued, Skipped, Paused, Met, Excluded, PeriodMet, PeriodMissed } = DayFlag;
  const hasFact = (flag: number) => (facts & flag) !== 0;
  const isMet = mode === 'build' ? hasFact(Met) || hasFact(Rescued) : !hasFact(Met);
  const isExcluded = hasFact(Skipped) || (hasFact(Paused) && !(mode === 'build' && isMet));
  const flags = (facts & ~Met) | (isMet ? Met : 0) | (isExcluded ? Excluded : 0);
  if (!isOwnPeriod || !isDueDay(flags)) return flags;
  return flags | (isMet ? PeriodMet : PeriodMissed);
}

/** Tabulates `judgeDay` for every combination of facts, which makes a day one lookup. */
function tabulateJudgements(mode: HabitMode) {
  const tabulate = (isOwnPeriod: boolean) =>
    Array.from({ length: DayFlag.PeriodMet }, (_, facts) => judgeDay(facts, mode, isOwnPeriod));
  return { byDay: tabulate(true), byWeek: tabulate(false) };
}

const JUDGEMENTS = { build: tabulateJudgements('build'), quit: tabulateJudgements('quit') };

function judgeDays({ habit, firstDay, values, dayFlags }: Timeline, span: GoalSpan): void {
  const { Scheduled, Met } = DayFlag;
  const { target } = span.goal;
  const judgements = JUDGEMENTS[habit.mode][isPerWeek(habit) ? 'byWeek' : 'byDay'];
  const firstIndex = span.firstDay - firstDay;
  const lastIndex = span.lastDay - firstDay;

  for (let offset = 0; offset < DAYS_PER_WEEK; offset++) {
    const scheduleFact = isScheduledOn(span.goal, getWeekday(span.firstDay + offset))
      ? Scheduled
      : 0;
    for (let index = firstIndex + offset; index <= lastIndex; index += 7) {
      const facts =
        (dayFlags[index] ?? 0) | scheduleFact | ((values[index] ?? 0) >= target ? Met : 0);
      dayFlags[index] = judgements[facts] ?? 0;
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
  const { Met, Excluded } = DayFlag;
  const { firstDay, dayFlags } = timeline;
  for (let day = monday; day <= lastDay; day++) {
    const flags = dayFlags[day - firstDay] ?? Excluded;
    if (flags & Excluded) excludedCount++;
    else if (flags & Met) metCount++;
  }
  return {
    requiredCount: requiredCount === Infinity ? timeline.habit.perWeek : requiredCount,
    metCount,
    excludedCount,
  };
}

function judgeWeeks(timeline: Timeline): void {
  const { firstDay, today, dayFlags } = timeline;
  for (let monday = firstDay; monday <= today; monday += DAYS_PER_WEEK) {
    const lastDay = Math.min(monday + DAYS_PER_WEEK - 1, today);
    const { requiredCount, metCount, excludedCount } = getWeekProgress(timeline, lastDay);
    const flags = getDayFlags(timeline, lastDay);
    if (metCount >= requiredCount) {
      dayFlags[lastDay - firstDay] = flags | DayFlag.PeriodMet;
    } else if (metCount + excludedCount < requiredCount) {
      dayFlags[lastDay - firstDay] = flags | DayFlag.PeriodMissed;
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
  };

  for (const { startDate, endDate } of habit.pauses) {
    const lastDay = endDate === null ? today : toDayIndex(endDate);
    markDays(timeline, { firstDay: toDayIndex(startDate), lastDay }, DayFlag.Paused);
  }
  const lastDayBeforeStart = getEffectiveStartDay(habit, history) - 1;
  markDays(timeline, { firstDay, lastDay: lastDayBeforeStart }, DayFlag.Excluded);
  for (const span of timeline.goalSpans) judgeDays(timeline, span);
  if (isPerWeek(habit)) judgeWeeks(timeline);
  // The period that contains today can still be met.
  flags[today - firstDay] = getDayFlags(timeline, today) & ~DayFlag.PeriodMissed;
  return timeline;
}
