import { type DayIndex, type DayRange, getWeekStartDay, MONDAY } from '../../domain/calendar';
import { getGoalOn, isPerWeek } from '../../domain/goals';
import { getRescueTarget } from '../../domain/rescue';
import { computeSquares, Square } from '../../domain/squares';
import type { HabitSummary } from '../../domain/summary';
import {
  DayFlag,
  evaluateHabit,
  getDayFlags,
  isDueDay,
  type Timeline,
} from '../../domain/timeline';
import { DayStatus, type DayStatusCode, type SnapshotHabit } from './widgetContract';

type SnapshotDays = Pick<
  SnapshotHabit,
  'values' | 'targets' | 'thresholds' | 'statuses' | 'squares'
>;

interface SnapshotDaysOptions {
  range: DayRange;
  today: DayIndex;
  isRescueAccepted: boolean;
}

function getDayStatusCode(flags: number, dueStatus: DayStatusCode): DayStatusCode {
  if (isDueDay(flags)) return dueStatus;
  if (flags & DayFlag.Skipped) return DayStatus.Skipped;
  return flags & DayFlag.Paused ? DayStatus.Paused : DayStatus.Rest;
}

/** Returns the squares of `range`. An open week of a per-week build habit has no missed one yet. */
function listSquares(timeline: Timeline, { range, today }: SnapshotDaysOptions): number[] {
  const { habit } = timeline;
  const squares = Array.from(computeSquares(timeline, range).states);
  if (habit.mode === 'quit' || !isPerWeek(habit)) return squares;
  const openIndex = getWeekStartDay(today, MONDAY) - range.firstDay;
  return squares.map((square, index) =>
    index >= openIndex && square === Square.Missed ? Square.Empty : square,
  );
}

/** Returns the value that meets today through smart rescue, or null when only the target does. */
function findRescueThreshold(timeline: Timeline, options: SnapshotDaysOptions): number | null {
  const { habit, values, firstDay } = timeline;
  const { today, isRescueAccepted } = options;
  const rescueTarget = getRescueTarget(habit, getGoalOn(habit, today));
  const isRescued = habit.mode === 'build' && getDayFlags(timeline, today) & DayFlag.Rescued;
  if (isRescued) return Math.min(values[today - firstDay] ?? 0, rescueTarget ?? Infinity);
  return isRescueAccepted ? rescueTarget : null;
}

/** Judges each day of `range`, future ones included, as if nothing more were recorded. */
export function buildSnapshotDays(
  { habit, history }: HabitSummary,
  options: SnapshotDaysOptions,
): SnapshotDays {
  const { range, today } = options;
  const timeline = evaluateHabit(habit, history, range.lastDay + 1, range.firstDay);
  const dueStatus = isPerWeek(habit) ? DayStatus.Flexible : DayStatus.Due;
  const values: number[] = [];
  const targets: number[] = [];
  const statuses: DayStatusCode[] = [];
  for (const span of timeline.goalSpans) {
    const lastDay = Math.min(span.lastDay, range.lastDay);
    for (let day = Math.max(span.firstDay, range.firstDay); day <= lastDay; day++) {
      const index = day - timeline.firstDay;
      const flags = timeline.dayFlags[index] ?? 0;
      values.push(timeline.values[index] ?? 0);
      targets.push(span.goal.target);
      statuses.push(getDayStatusCode(flags, day < timeline.startDay ? DayStatus.Rest : dueStatus));
    }
  }

  const thresholds = [...targets];
  const rescueThreshold = findRescueThreshold(timeline, options);
  if (rescueThreshold !== null) thresholds[today - range.firstDay] = rescueThreshold;
  return { values, targets, thresholds, statuses, squares: listSquares(timeline, options) };
}
