import type { DayIndex } from './calendar';
import { getDayProgress } from './dayProgress';
import { computeSquares, Square, type SquareState } from './squares';
import type { Timeline } from './timeline';

export type DayStatus =
  | 'future'
  | 'skipped'
  | 'rescued'
  | 'met'
  | 'partial'
  | 'pending'
  | 'missed'
  | 'clean'
  | 'slipped'
  | 'paused'
  | 'notDue'
  | 'beforeStart';

export function getDaySquare(timeline: Timeline, day: DayIndex): SquareState {
  return computeSquares(timeline, { firstDay: day, lastDay: day }).states[0] as SquareState;
}

/** Classifies `day` in agreement with its square. */
export function getDayStatus(timeline: Timeline, day: DayIndex): DayStatus {
  if (day > timeline.today) return 'future';
  const { value, isDue, isMet, isPaused, isRescued, isSkipped } = getDayProgress(timeline, day);
  const isBuild = timeline.habit.mode === 'build';

  if (isSkipped) return 'skipped';
  if (isRescued) return 'rescued';
  if (isBuild && value > 0) return isMet ? 'met' : 'partial';
  if (day < timeline.startDay) return 'beforeStart';
  if (isPaused) return 'paused';
  if (!isDue) return 'notDue';
  if (!isBuild) return isMet ? 'clean' : 'slipped';
  if (day === timeline.today) return 'pending';
  return getDaySquare(timeline, day) === Square.Missed ? 'missed' : 'notDue';
}
