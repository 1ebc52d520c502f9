import type { DayIndex } from './calendar';
import { getGoalOn, isPerWeek } from './goals';
import type { Goal } from './records';
import {
  DayFlag,
  getDayFlags,
  getWeekProgress,
  isDueDay,
  type Timeline,
  type WeekProgress,
} from './timeline';

/** One day of a timeline, decoded for screens, reminders and widgets. */
export interface DayProgress {
  day: DayIndex;
  /** The goal in force on that day. */
  goal: Goal;
  value: number;
  /** Scheduled and not excluded. Every day of a per-week habit is scheduled. */
  isDue: boolean;
  /** Build: the target is reached or the day is rescued. Quit: the value is under the limit. */
  isMet: boolean;
  isRescued: boolean;
  isSkipped: boolean;
  isPaused: boolean;
  /** The week up to and including `day`, for a per-week habit; otherwise null. */
  week: WeekProgress | null;
}

export function getDayProgress(timeline: Timeline, day: DayIndex): DayProgress {
  const { habit } = timeline;
  const flags = getDayFlags(timeline, day);
  const goal = getGoalOn(habit, day);
  const value = timeline.values[day - timeline.firstDay] ?? 0;
  return {
    day,
    goal,
    value,
    isDue: isDueDay(flags),
    // A day outside the timeline has no Met flag, but a quit habit did not slip on it.
    isMet: (flags & DayFlag.Met) !== 0 || (habit.mode === 'quit' && value === 0),
    isRescued: habit.mode === 'build' && (flags & DayFlag.Rescued) !== 0,
    isSkipped: (flags & DayFlag.Skipped) !== 0,
    isPaused: (flags & DayFlag.Paused) !== 0,
    week: isPerWeek(habit) ? getWeekProgress(timeline, day) : null,
  };
}

/** Returns whether a per-week habit has reached its weekly count by that day. */
export function isWeekMet({ week }: DayProgress): boolean {
  return week !== null && week.metCount >= week.requiredCount;
}
