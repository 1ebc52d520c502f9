import { clamp, range, sortBy } from 'es-toolkit';

import { type DayIndex, type LocalDate, toDayIndex, toLocalDate } from '../../domain/calendar';
import { getRecentWeeksRange } from '../../domain/gridRange';
import type { DayShare } from '../../domain/overview';
import { LIMITS } from '../../domain/records';
import { getLevel, Square } from '../../domain/squares';
import {
  DayStatus,
  type DayStatusCode,
  GRID_WEEK_COUNT,
  type SnapshotHabit,
  type WidgetCheckIn,
  type WidgetSnapshot,
} from './widgetContract';

// Mirrored by `targets/widget/Model/WidgetContent.swift`.

/** One habit on one day, with the pending check-ins added. */
export interface HabitDay {
  habit: SnapshotHabit;
  date: LocalDate;
  value: number;
  target: number;
  threshold: number;
  status: DayStatusCode;
  isMet: boolean;
  /** A `SquareState` for each day of the 5-week grid, ending with this day. */
  squares: number[];
}

/** What every widget shows on one day. */
export interface WidgetContent {
  habitDays: HabitDay[];
  share: DayShare;
}

export type WidgetMessage = 'openApp' | 'noHabits' | 'nothingDue' | 'habitUnavailable';

function addCheckIns(
  habit: SnapshotHabit,
  checkIns: readonly WidgetCheckIn[],
  firstDay: DayIndex,
): number[] {
  const values = [...habit.values];
  for (const { habitId, date, increment } of checkIns) {
    const index = toDayIndex(date) - firstDay;
    const value = values[index];
    if (habitId !== habit.id || value === undefined) continue;
    const maxValue = habit.isOnce && !habit.isQuit ? Math.max(value, 1) : LIMITS.entryValue;
    values[index] = clamp(value + increment, 0, maxValue);
  }
  return values;
}

function isOpenForCheckIn(status: DayStatusCode): boolean {
  return status === DayStatus.Due || status === DayStatus.Flexible;
}

function getSquare(habit: SnapshotHabit, index: number, value: number, isToday: boolean): number {
  const status = habit.statuses[index] ?? DayStatus.Rest;
  const target = habit.targets[index] ?? 1;
  const square = habit.squares[index] ?? Square.Empty;
  if (habit.isQuit) {
    if (!isOpenForCheckIn(status)) return square;
    return value < target ? Square.Level4 : Square.Missed;
  }
  if (value > 0) return getLevel(value, target);
  const isUnchecked = value !== habit.values[index];
  const isMissed = isUnchecked ? status === DayStatus.Due : square === Square.Missed;
  if (isMissed) return isToday ? Square.Empty : Square.Missed;
  return isUnchecked ? Square.Empty : square;
}

function countShare(habitDays: readonly HabitDay[]): DayShare {
  const countedDays = habitDays.filter(
    ({ status, isMet }) => status === DayStatus.Due || (status === DayStatus.Flexible && isMet),
  );
  return {
    dueCount: countedDays.length,
    metCount: countedDays.filter(({ isMet }) => isMet).length,
  };
}

/** Returns what the widgets show on `day`, or null when `snapshot` does not cover that day. */
export function resolveWidgetContent(
  snapshot: WidgetSnapshot,
  checkIns: readonly WidgetCheckIn[],
  day: DayIndex,
): WidgetContent | null {
  const firstDay = toDayIndex(snapshot.firstDate);
  const dayIndex = day - firstDay;
  if (dayIndex < 0 || dayIndex >= snapshot.dayCount) return null;

  const date = toLocalDate(day);
  const gridStartDay = getRecentWeeksRange(day, snapshot.firstWeekday, GRID_WEEK_COUNT).firstDay;
  const gridIndexes = range(gridStartDay - firstDay, dayIndex + 1);
  const pendingCheckIns = sortBy(
    checkIns.filter(({ id }) => !snapshot.appliedCheckInIds.includes(id)),
    ['createdAt'],
  );

  const habitDays = snapshot.habits.map((habit): HabitDay => {
    const values = addCheckIns(habit, pendingCheckIns, firstDay);
    const value = values[dayIndex] ?? 0;
    const threshold = habit.thresholds[dayIndex] ?? 1;
    return {
      habit,
      date,
      value,
      target: habit.targets[dayIndex] ?? 1,
      threshold,
      status: habit.statuses[dayIndex] ?? DayStatus.Rest,
      isMet: habit.isQuit ? value < threshold : value >= threshold,
      squares: gridIndexes.map((index) =>
        getSquare(habit, index, values[index] ?? 0, index === dayIndex),
      ),
    };
  });
  return { habitDays, share: countShare(habitDays) };
}

/**
 * Returns up to `limit` habits: those of `habitIds`, or without a choice the first that are due.
 * When there is none, it returns the message to show instead.
 */
export function selectHabitDays(
  { habitDays }: WidgetContent,
  habitIds: readonly string[],
  limit: number,
): [HabitDay, ...HabitDay[]] | WidgetMessage {
  const hasChoice = habitIds.length > 0;
  const [first, ...others] = hasChoice
    ? habitIds.flatMap((habitId) => habitDays.filter(({ habit }) => habit.id === habitId))
    : habitDays.filter(({ status }) => isOpenForCheckIn(status));
  if (first !== undefined) return [first, ...others.slice(0, limit - 1)];
  if (habitDays.length === 0) return 'noHabits';
  return hasChoice ? 'habitUnavailable' : 'nothingDue';
}
