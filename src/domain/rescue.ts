import { type DayIndex, getWeekday, MINUTES_PER_HOUR } from './calendar';
import { getDayProgress } from './dayProgress';
import { isBeforeDayStart } from './localTime';
import type { Goal, Habit } from './records';
import type { HabitSummary } from './summary';

export type RescueDecision = 'accepted' | 'dismissed';

export interface DayRescueDecision {
  habitId: string;
  day: DayIndex;
  decision: RescueDecision;
}

export const RESCUE_MINUTE_OF_DAY = 18 * MINUTES_PER_HOUR;
const MIN_RESCUE_STREAK = 3;

/** Returns the smaller step of `habit` under `goal`, or null when it has none. */
export function getRescueTarget(
  habit: Pick<Habit, 'mode' | 'rescueTarget'>,
  goal: Pick<Goal, 'goalType' | 'target'>,
): number | null {
  if (habit.mode === 'quit') return null;
  if (habit.rescueTarget !== null) return Math.min(habit.rescueTarget, goal.target);
  return goal.goalType === 'once' ? null : Math.ceil(goal.target / 2);
}

/** Returns whether `minuteOfDay` lies between 18:00 and the end of the tracked day. */
export function isRescueTime(minuteOfDay: number, dayStartHour: number): boolean {
  return minuteOfDay >= RESCUE_MINUTE_OF_DAY || isBeforeDayStart(minuteOfDay, dayStartHour);
}

/** Returns the step to offer on the summary's day once `isRescueTime` holds, or null. */
export function getOfferedRescueTarget(summary: HabitSummary): number | null {
  const { habit, timeline, streaks, statistics } = summary;
  if (statistics.weakestWeekday !== getWeekday(timeline.today)) return null;
  if (streaks.current < MIN_RESCUE_STREAK) return null;
  const { isDue, isMet, goal } = getDayProgress(timeline, timeline.today);
  return isDue && !isMet ? getRescueTarget(habit, goal) : null;
}
