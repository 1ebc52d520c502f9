import type { DayIndex } from './calendar';
import type { EntryHistory } from './entryHistory';
import type { Habit } from './records';
import { computeStatistics, type Statistics } from './statistics';
import { computeStreaks, type Streaks } from './streaks';
import { evaluateHabit, type Timeline } from './timeline';

/** A habit with everything derived from its entries. It is never stored, synced or exported. */
export interface HabitSummary {
  habit: Habit;
  history: EntryHistory;
  timeline: Timeline;
  streaks: Streaks;
  statistics: Statistics;
}

export function summarizeHabit(habit: Habit, history: EntryHistory, today: DayIndex): HabitSummary {
  const timeline = evaluateHabit(habit, history, today);
  return {
    habit,
    history,
    timeline,
    streaks: computeStreaks(timeline),
    statistics: computeStatistics(timeline),
  };
}
