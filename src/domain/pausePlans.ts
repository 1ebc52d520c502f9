import { orderBy } from 'es-toolkit';

import { DAYS_PER_WEEK, type DayIndex, type DayRange, toDayIndex, toLocalDate } from './calendar';
import { addPause, findPauseOn, removePause } from './pauses';
import type { Habit, Pause } from './records';

export const PAUSE_KINDS = ['untilResumed', 'untilDate', 'past'] as const;

export type PauseKind = (typeof PAUSE_KINDS)[number];

/** A pause that the user is setting up. An `untilResumed` plan ignores `lastDay`. */
export interface PausePlan extends DayRange {
  kind: PauseKind;
}

export function createPausePlan(kind: PauseKind, today: DayIndex): PausePlan {
  return kind === 'past'
    ? { kind, firstDay: today - 1, lastDay: today - 1 }
    : { kind, firstDay: today, lastDay: today + DAYS_PER_WEEK - 1 };
}

/** Sets one end of `plan`, and moves the other end if the range would otherwise be reversed. */
export function setPlanDay(plan: PausePlan, field: keyof DayRange, day: DayIndex): PausePlan {
  return field === 'firstDay'
    ? { ...plan, firstDay: day, lastDay: Math.max(day, plan.lastDay) }
    : { ...plan, firstDay: Math.min(day, plan.firstDay), lastDay: day };
}

export function toPause({ kind, firstDay, lastDay }: PausePlan, today: DayIndex): Pause {
  return kind === 'untilResumed'
    ? { startDate: toLocalDate(today), endDate: null }
    : { startDate: toLocalDate(firstDay), endDate: toLocalDate(lastDay) };
}

export function getPauseStatus(pause: Pause, today: DayIndex): 'upcoming' | 'running' | 'ended' {
  if (toDayIndex(pause.startDate) > today) return 'upcoming';
  return pause.endDate !== null && toDayIndex(pause.endDate) < today ? 'ended' : 'running';
}

/** Adds `pause`. If it includes today, it also decides when an already running pause ends. */
export function reschedulePause(habit: Habit, pause: Pause, today: DayIndex): Habit {
  const runningPause = findPauseOn(habit, today);
  if (runningPause === undefined || getPauseStatus(pause, today) !== 'running') {
    return addPause(habit, pause);
  }
  const adjustedPause = { ...runningPause, endDate: pause.endDate };
  return addPause(addPause(removePause(habit, runningPause), adjustedPause), pause);
}

export interface PauseGroup {
  pause: Pause;
  habits: Habit[];
}

/** Groups the pauses of `habits` that have the same dates, latest first. */
export function groupPauses(habits: readonly Habit[]): PauseGroup[] {
  const habitPauses = habits.flatMap((habit) => habit.pauses.map((pause) => ({ habit, pause })));
  const groups = new Map<string, PauseGroup>();
  for (const { habit, pause } of habitPauses) {
    const key = `${pause.startDate}/${pause.endDate}`;
    groups.set(key, { pause, habits: [...(groups.get(key)?.habits ?? []), habit] });
  }
  return orderBy([...groups.values()], [({ pause }) => pause.startDate], ['desc']);
}
