import { clamp, countBy, median } from 'es-toolkit';

import { DAYS_PER_WEEK, getWeekStartDay, MONDAY, toDayIndex } from '../../../domain/calendar';
import { UNUSED_PER_WEEK } from '../../../domain/exportFile';
import { type Goal, type GoalType, LIMITS, MAX_TARGETS } from '../../../domain/records';
import type { Adjustment } from '../importedFile';
import type { SourceGoal, SourceHabit } from './sourceHabit';

const MINUTES_UNIT_PATTERN =
  /^(min|mins|minutes?|minutos?|minuten|minuti|мин|минуты?|分钟|分)\.?$/i;

/** Significant digits that survive binary floating-point arithmetic. */
const AMOUNT_PRECISION = 12;

/** How a habit's amounts are measured. All its goals share it. */
export interface Measure {
  /** Amounts are divided by this power of ten. */
  factor: number;
  isMinutes: boolean;
  /** Whether the habit counts amounts, rather than being done or not. */
  isCounted: boolean;
}

export interface ConvertedGoal {
  goal: Goal;
  adjustments: Adjustment[];
}

export function scaleAmount(amount: number, factor: number): number {
  return factor === 1 ? amount : Number((amount / factor).toPrecision(AMOUNT_PRECISION));
}

/** Returns the amount that one day is judged by, or null when the goal has none. */
function getDailyAmount(goal: SourceGoal): number | null {
  if (goal.type === 'frequency') return goal.dailyTarget;
  return goal.type === 'atMost' || goal.dayCount === 1 ? goal.amount : null;
}

function getTarget(goal: SourceGoal, factor: number): number {
  const amount = Math.floor(scaleAmount(getDailyAmount(goal) ?? 0, factor));
  return goal.type === 'atMost' ? amount + 1 : Math.max(amount, 1);
}

/** Returns the power of ten that brings the target of `goal` between 1 and `maxTarget`. */
function getFactor(goal: SourceGoal, maxTarget: number): number {
  const amount = getDailyAmount(goal) ?? 0;
  if (amount > 0 && amount < 1) return 10 ** Math.floor(Math.log10(amount));
  let factor = 1;
  while (getTarget(goal, factor) > maxTarget) factor *= 10;
  return factor;
}

export function getMeasure({ goal, pastGoals, unit, days }: SourceHabit): Measure {
  const hasMinutesUnit = unit !== null && MINUTES_UNIT_PATTERN.test(unit);
  const goals = [goal, ...pastGoals.map((pastGoal) => pastGoal.goal)];
  const isMinutes =
    hasMinutesUnit && goals.every((item) => getFactor(item, MAX_TARGETS.minutes) === 1);
  const factors = goals.map((item) => getFactor(item, MAX_TARGETS.count));
  return {
    factor: isMinutes ? 1 : factors.reduce((first, second) => Math.max(first, second)),
    isMinutes,
    isCounted: unit !== null || [...days.values()].some(({ amount }) => (amount ?? 0) > 1),
  };
}

function getGoalType(goal: SourceGoal, target: number, measure: Measure): GoalType {
  if (measure.isMinutes) return 'minutes';
  if (target > 1) return 'count';
  return measure.isCounted && goal.type !== 'atMost' ? 'count' : 'once';
}

/** Returns the median number of active days in the weeks that have any. */
function getMedianActiveDays({ days }: SourceHabit): number {
  const activeDates = [...days].filter(([, day]) => day.amount).map(([date]) => date);
  const dayCounts = countBy(activeDates, (date) => getWeekStartDay(toDayIndex(date), MONDAY));
  return activeDates.length === 0 ? 1 : median(Object.values(dayCounts));
}

function toPerWeek(dayCount: number): number {
  return clamp(Math.round(dayCount), 1, LIMITS.perWeek);
}

/** Returns the weekly count of `goal`, or null when it applies every day. */
function getPerWeek(goal: SourceGoal, habit: SourceHabit): number | null {
  if (goal.type === 'frequency') {
    const { times, dayCount } = goal;
    return times >= dayCount ? null : toPerWeek((DAYS_PER_WEEK * times) / dayCount);
  }
  const spansSeveralDays = goal.type === 'atLeast' && goal.dayCount > 1;
  return spansSeveralDays ? toPerWeek(getMedianActiveDays(habit)) : null;
}

function listAdjustments(source: SourceGoal, goal: Goal, factor: number): Adjustment[] {
  const { target, perWeek } = goal;
  const { dayCount } = source;
  if (source.type === 'frequency') {
    const { times, dailyTarget } = source;
    const adjustments: Adjustment[] = [];
    if (goal.scheduleType === 'perWeek' && dayCount !== DAYS_PER_WEEK) {
      adjustments.push({ type: 'frequencyConverted', times, dayCount, perWeek });
    }
    if (dailyTarget === null) {
      adjustments.push({ type: goal.goalType === 'once' ? 'assumedOnceADay' : 'assumedCount' });
    }
    return adjustments;
  }
  const { amount } = source;
  if (source.type === 'atMost') {
    if (amount === 0) return [];
    return dayCount > 1
      ? [{ type: 'periodLimitConverted', amount, dayCount, target }]
      : [{ type: 'limitConverted', amount, target }];
  }
  if (dayCount > 1) return [{ type: 'periodTargetConverted', amount, dayCount, perWeek }];
  return scaleAmount(amount, factor) === target ? [] : [{ type: 'targetRounded', amount, target }];
}

/** Returns the Yeartile goal that is closest to `source`, one of the goals of `habit`. */
export function convertGoal(
  source: SourceGoal,
  habit: SourceHabit,
  measure: Measure,
): ConvertedGoal {
  const target = getTarget(source, measure.factor);
  const perWeek = getPerWeek(source, habit);
  const goal: Goal = {
    goalType: getGoalType(source, target, measure),
    target,
    scheduleType: perWeek === null ? 'daily' : 'perWeek',
    weekdays: [],
    perWeek: perWeek ?? UNUSED_PER_WEEK,
  };
  return { goal, adjustments: listAdjustments(source, goal, measure.factor) };
}
