import { memoize, range } from 'es-toolkit';

import {
  type DayIndex,
  type DayRange,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
} from './calendar';
import { type DayProgress, getDayProgress, isWeekMet } from './dayProgress';
import { isPerWeek } from './goals';
import { isBeforeDayStart, toInstant, toWallTime, type WallTime } from './localTime';
import type { Habit } from './records';
import { getOfferedRescueTarget, getRescueTarget } from './rescue';
import { computeStatistics, RATE_WINDOW_DAYS } from './statistics';
import { computeStreaks } from './streaks';
import type { HabitSummary } from './summary';
import { evaluateHabit, type Timeline } from './timeline';

/** When a notification fires. */
export interface FireTime {
  /** Epoch milliseconds. */
  instant: number;
  /** The same moment on the wall. It always exists, also on the day DST starts. */
  wallTime: WallTime;
}

export interface RescueForecast {
  day: DayIndex;
  rescueTarget: number;
}

/** Returns a function that converts a time on a tracked day to the moment at which it fires. */
export function createFireTimeResolver(
  timeZone: string,
  dayStartHour: number,
): (day: DayIndex, minuteOfDay: number) => FireTime {
  // Zone lookups are slow on Hermes, so a day without a DST change needs only its midnights.
  const getMidnight = memoize((day: DayIndex) => toInstant({ day, minuteOfDay: 0 }, timeZone));

  return (trackedDay, minuteOfDay) => {
    const day = isBeforeDayStart(minuteOfDay, dayStartHour) ? trackedDay + 1 : trackedDay;
    const wallTime = { day, minuteOfDay };
    if (getMidnight(day + 1) - getMidnight(day) === MILLISECONDS_PER_DAY) {
      return { instant: getMidnight(day) + minuteOfDay * MILLISECONDS_PER_MINUTE, wallTime };
    }
    const instant = toInstant(wallTime, timeZone);
    return { instant, wallTime: toWallTime(instant, timeZone) };
  };
}

/** Returns whether the day is due and, for a build habit, neither it nor its week is met. */
export function needsReminder(habit: Habit, progress: DayProgress): boolean {
  if (!progress.isDue) return false;
  return habit.mode === 'quit' || !(progress.isMet || isWeekMet(progress));
}

/**
 * Returns the rescue that will be offered in `days` if nothing more is recorded. Only the first
 * unmet due day can have one, since missing that day ends the streak.
 */
export function forecastRescue(
  { habit, history }: HabitSummary,
  upcomingTimeline: Timeline,
  days: DayRange,
): RescueForecast | null {
  if (isPerWeek(habit) || getRescueTarget(habit, habit) === null) return null;
  const day = range(days.firstDay, days.lastDay + 1).find((candidateDay) =>
    needsReminder(habit, getDayProgress(upcomingTimeline, candidateDay)),
  );
  if (day === undefined) return null;

  // A weakest weekday implies a miss inside the rate window, so the streak began inside it too.
  const timeline = evaluateHabit(habit, history, day, day - RATE_WINDOW_DAYS);
  const rescueTarget = getOfferedRescueTarget({
    habit,
    history,
    timeline,
    streaks: computeStreaks(timeline),
    statistics: computeStatistics(timeline),
  });
  return rescueTarget === null ? null : { day, rescueTarget };
}
