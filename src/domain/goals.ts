import { type DayIndex, type DayRange, toDayIndex, type Weekday } from './calendar';
import type { Goal, GoalType, Habit } from './records';

export interface GoalSpan extends DayRange {
  goal: Goal;
}

const MINUTES_PER_TAP = 5;

export function isPerWeek(goal: Pick<Goal, 'scheduleType'>): boolean {
  return goal.scheduleType === 'perWeek';
}

/** Returns whether `goal` schedules `weekday`. A per-week goal can be met on any day. */
export function isScheduledOn(goal: Goal, weekday: Weekday): boolean {
  return goal.scheduleType !== 'weekdays' || goal.weekdays.includes(weekday);
}

/** Returns what one tap adds to a day's value. */
export function getTapIncrement(goalType: GoalType): number {
  return goalType === 'minutes' ? MINUTES_PER_TAP : 1;
}

export function pickGoal({ goalType, target, scheduleType, weekdays, perWeek }: Goal): Goal {
  return { goalType, target, scheduleType, weekdays, perWeek };
}

/**
 * A history is judged either by day or by week throughout, so a past goal of the other kind
 * takes the schedule of `currentGoal`.
 */
export function alignSchedule<Past extends Goal>(pastGoal: Past, currentGoal: Goal): Past {
  if (isPerWeek(pastGoal) === isPerWeek(currentGoal)) return pastGoal;
  const { scheduleType, weekdays, perWeek } = currentGoal;
  return { ...pastGoal, scheduleType, weekdays, perWeek };
}

/** Splits `range` into consecutive spans, each with the goal in force on its days. */
export function listGoalSpans(habit: Habit, range: DayRange): GoalSpan[] {
  const spans: GoalSpan[] = [];
  let firstDay = range.firstDay;
  for (const pastGoal of habit.goalHistory) {
    const lastDay = Math.min(toDayIndex(pastGoal.endDate), range.lastDay);
    if (lastDay < firstDay) continue;
    spans.push({ firstDay, lastDay, goal: alignSchedule(pastGoal, habit) });
    firstDay = lastDay + 1;
  }
  if (firstDay <= range.lastDay) spans.push({ firstDay, lastDay: range.lastDay, goal: habit });
  return spans;
}

export function getGoalOn(habit: Habit, day: DayIndex): Goal {
  return listGoalSpans(habit, { firstDay: day, lastDay: day })[0]?.goal ?? habit;
}
