import { sortBy } from 'es-toolkit';

import { type DayIndex, toDayIndex, toLocalDate } from './calendar';
import type { Habit, Pause } from './records';

function getLastDay(pause: Pause): DayIndex {
  return pause.endDate === null ? Infinity : toDayIndex(pause.endDate);
}

function containsDay(pause: Pause, day: DayIndex): boolean {
  return toDayIndex(pause.startDate) <= day && day <= getLastDay(pause);
}

export function findPauseOn(habit: Habit, day: DayIndex): Pause | undefined {
  return habit.pauses.find((pause) => containsDay(pause, day));
}

/** Adds `pause`, joining pauses that overlap. */
export function addPause(habit: Habit, pause: Pause): Habit {
  const pauses: Pause[] = [];
  for (const next of sortBy([...habit.pauses, pause], ['startDate'])) {
    const previous = pauses.at(-1);
    if (previous === undefined || !containsDay(previous, toDayIndex(next.startDate))) {
      pauses.push({ ...next });
    } else if (getLastDay(next) > getLastDay(previous)) {
      previous.endDate = next.endDate;
    }
  }
  return { ...habit, pauses };
}

/** Removes the pause that begins on `startDate`, so that its days count again. */
export function removePause(habit: Habit, { startDate }: Pause): Habit {
  return { ...habit, pauses: habit.pauses.filter((pause) => pause.startDate !== startDate) };
}

/** Ends the running pause with yesterday. */
export function resumeHabit(habit: Habit, today: DayIndex): Habit {
  const pauses = habit.pauses.flatMap((pause) => {
    if (!containsDay(pause, today)) return [pause];
    return toDayIndex(pause.startDate) < today
      ? [{ ...pause, endDate: toLocalDate(today - 1) }]
      : [];
  });
  return { ...habit, pauses };
}

export function archiveHabit(habit: Habit, today: DayIndex): Habit {
  return addPause({ ...habit, archived: true }, { startDate: toLocalDate(today), endDate: null });
}

export function unarchiveHabit(habit: Habit, today: DayIndex): Habit {
  // An imported habit's open pause starts the day after its last entry, which can be tomorrow.
  const pauses = habit.pauses.filter(
    (pause) => pause.endDate !== null || toDayIndex(pause.startDate) <= today,
  );
  return resumeHabit({ ...habit, archived: false, pauses }, today);
}
