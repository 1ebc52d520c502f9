import { type DayIndex, type DayRange, DAYS_PER_WEEK } from './calendar';
import { isPerWeek } from './goals';
import { DayFlag, isDueDay, isMetDay, type Timeline } from './timeline';

export const Square = {
  Empty: 0,
  Level1: 1,
  Level2: 2,
  Level3: 3,
  Level4: 4,
  Missed: 5,
  Skipped: 6,
} as const;

export type SquareState = (typeof Square)[keyof typeof Square];

export interface Squares {
  /** One `SquareState` a day, from the first day of the range. */
  states: Uint8Array;
  rescuedDays: DayIndex[];
}

/** Returns the shade of `amount` out of `total`, for an `amount` above 0. */
export function getLevel(amount: number, total: number): SquareState {
  return amount >= total ? Square.Level4 : (Math.ceil((3 * amount) / total) as SquareState);
}

/** Returns whether the empty day at `index` is one of the last that a missed week fell short by. */
function isWeekShortfall(timeline: Timeline, index: number): boolean {
  const { values, dayFlags, requiredCounts, metCounts } = timeline;
  const sundayIndex = index - (index % DAYS_PER_WEEK) + DAYS_PER_WEEK - 1;
  let shortfall = (requiredCounts[sundayIndex] ?? 0) - (metCounts[sundayIndex] ?? 0);
  for (let laterIndex = sundayIndex; laterIndex > index && shortfall > 0; laterIndex--) {
    const flags = dayFlags[laterIndex] ?? 0;
    if (values[laterIndex] === 0 && isDueDay(flags) && !isMetDay(flags)) shortfall--;
  }
  return shortfall > 0;
}

function getSquareState(timeline: Timeline, day: DayIndex, target: number): SquareState {
  const { habit } = timeline;
  const index = day - timeline.firstDay;
  const value = timeline.values[index] ?? 0;
  const flags = timeline.dayFlags[index] ?? 0;
  const isBuild = habit.mode === 'build';

  if (isBuild && value > 0) return getLevel(value, target);
  // An imported entry can be rescued, and therefore met, with value 0.
  if (isBuild && flags & DayFlag.Rescued) return Square.Level1;
  if (flags & DayFlag.Skipped) return Square.Skipped;
  if (day < timeline.startDay) return Square.Empty;
  if (flags & DayFlag.Paused) return Square.Skipped;
  if (!isDueDay(flags)) return Square.Empty;
  if (!isBuild) return flags & DayFlag.Met ? Square.Level4 : Square.Missed;
  const isMissed = isPerWeek(habit) ? isWeekShortfall(timeline, index) : day < timeline.today;
  return isMissed ? Square.Missed : Square.Empty;
}

/** Returns the squares of `range`. Days outside the timeline, such as future ones, are empty. */
export function computeSquares(timeline: Timeline, range: DayRange): Squares {
  const states = new Uint8Array(range.lastDay - range.firstDay + 1);
  const rescuedDays: DayIndex[] = [];
  const rescuedFlag = timeline.habit.mode === 'build' ? DayFlag.Rescued : 0;
  for (const span of timeline.goalSpans) {
    const lastDay = Math.min(span.lastDay, range.lastDay);
    for (let day = Math.max(span.firstDay, range.firstDay); day <= lastDay; day++) {
      states[day - range.firstDay] = getSquareState(timeline, day, span.goal.target);
      if ((timeline.dayFlags[day - timeline.firstDay] ?? 0) & rescuedFlag) rescuedDays.push(day);
    }
  }
  return { states, rescuedDays };
}
