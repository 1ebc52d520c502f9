import { groupBy, sortBy } from 'es-toolkit';

import type { Weekday } from '../../src/domain/calendar';
import { applyEntries, EMPTY_HISTORY } from '../../src/domain/entryHistory';
import type { WallTime } from '../../src/domain/localTime';
import { compareHabits, type Habit, type RecordSet } from '../../src/domain/records';
import { getOfferedRescueTarget, isRescueTime } from '../../src/domain/rescue';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Tally, Trend } from '../../src/domain/statistics';
import { summarizeHabit } from '../../src/domain/summary';

type HabitFields = 'name' | 'mode' | 'goalType' | 'target' | 'scheduleType' | 'startDate';

export interface HabitReport extends Pick<Habit, HabitFields>, Tally {
  entries: Record<string, number>;
  notes: Record<string, string>;
  currentStreak: number;
  bestStreak: number;
  trend: Trend['direction'];
  weakestWeekday: Weekday | null;
  offeredRescueTarget: number | null;
}

/** Returns what the app would show at `now` for each habit of `records` that is not deleted. */
export function inspectRecords(records: RecordSet, now: WallTime): HabitReport[] {
  const entriesByHabitId = groupBy(records.entries, (entry) => entry.habitId);
  const notesByHabitId = groupBy(records.notes, (note) => note.habitId);
  const offersRescue = isRescueTime(now.minuteOfDay, DEFAULT_SETTINGS.dayStartHour);

  function inspectHabit(habit: Habit): HabitReport {
    const { name, mode, goalType, target, scheduleType, startDate } = habit;
    const entries = sortBy(entriesByHabitId[habit.id] ?? [], ['date']);
    const notes = sortBy(notesByHabitId[habit.id] ?? [], ['date']);
    const summary = summarizeHabit(habit, applyEntries(EMPTY_HISTORY, entries), now.day);
    const { streaks, statistics } = summary;
    return {
      name,
      mode,
      goalType,
      target,
      scheduleType,
      startDate,
      entries: Object.fromEntries(
        entries.filter(({ value }) => value > 0).map(({ date, value }) => [date, value]),
      ),
      notes: Object.fromEntries(
        notes.filter(({ text }) => text !== '').map(({ date, text }) => [date, text]),
      ),
      currentStreak: streaks.current,
      bestStreak: streaks.best,
      metDayCount: statistics.metDayCount,
      dueDayCount: statistics.dueDayCount,
      trend: statistics.trend.direction,
      weakestWeekday: statistics.weakestWeekday,
      offeredRescueTarget: offersRescue ? getOfferedRescueTarget(summary) : null,
    };
  }

  const liveHabits = records.habits.filter((habit) => habit.deletedAt === null);
  return liveHabits.sort(compareHabits).map(inspectHabit);
}
