import * as z from 'zod/mini';

import {
  type DayIndex,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  toLocalDate,
} from './calendar';
import { getGoalOn } from './goals';
import { type Habit, idSchema, localDateSchema, MAX_TARGETS } from './records';

export const SECONDS_PER_MINUTE = 60;
const MAX_ELAPSED_MILLISECONDS = MILLISECONDS_PER_DAY;

/** A stopwatch for one habit. It stays on its device until its minutes are added to an entry. */
export const timerSchema = z.object({
  habitId: idSchema,
  /** The day on which it started, which receives its minutes. */
  date: localDateSchema,
  /** The time measured before `runningSince`. */
  accumulatedMilliseconds: z.number().check(z.gte(0)),
  /** Epoch milliseconds, or null while paused. */
  runningSince: z.nullable(z.number()),
});

export type Timer = z.infer<typeof timerSchema>;

export const timerMinutesSchema = z.int().check(z.gte(1), z.lte(MAX_TARGETS.minutes));

export function canTimeHabit(habit: Habit, day: DayIndex): boolean {
  return getGoalOn(habit, day).goalType === 'minutes';
}

export function createTimer(habitId: string, today: DayIndex, now: number): Timer {
  return { habitId, date: toLocalDate(today), accumulatedMilliseconds: 0, runningSince: now };
}

export function isTimerRunning(timer: Timer): boolean {
  return timer.runningSince !== null;
}

/** Returns at most one day. A clock that is set back before `runningSince` adds nothing. */
export function getElapsedMilliseconds(timer: Timer, now: number): number {
  const runningMilliseconds = Math.max(0, now - (timer.runningSince ?? now));
  return Math.min(timer.accumulatedMilliseconds + runningMilliseconds, MAX_ELAPSED_MILLISECONDS);
}

export function pauseTimer(timer: Timer, now: number): Timer {
  const accumulatedMilliseconds = getElapsedMilliseconds(timer, now);
  return { ...timer, accumulatedMilliseconds, runningSince: null };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return { ...pauseTimer(timer, now), runningSince: now };
}

/** Accumulates the time up to `now`, so that a later clock change cannot take it away. */
export function checkpointTimer(timer: Timer, now: number): Timer {
  return isTimerRunning(timer) ? resumeTimer(timer, now) : timer;
}

/** Returns the minutes to offer, or null if the timer reached its limit and so measured nothing. */
export function getSuggestedMinutes(timer: Timer, now: number): number | null {
  const elapsedMilliseconds = getElapsedMilliseconds(timer, now);
  if (elapsedMilliseconds === MAX_ELAPSED_MILLISECONDS) return null;
  return Math.max(1, Math.round(elapsedMilliseconds / MILLISECONDS_PER_MINUTE));
}
