import { type DayIndex, type DayRange, DAYS_PER_WEEK } from './calendar';
import { isPerWeek } from './goals';
import { DayFlag, getWeekProgress, isDueDay, isMetDay, type Timeline } from './timeline';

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
  const { firstDay, values, dayFlags } = timeline;
  const sundayIndex = index - (index % DAYS_PER_WEEK) + DAYS_PER_WEEK - 1;
  if (!((dayFlags[sundayIndex] ?? 0) & DayFlag.PeriodMissed)) return false;
  const { requiredCount, metCount } = getWeekProgress(timeline, firstDay + sundayIndex);
  let shortfall = requiredCount - metCount;
  for (let laterIndex = sundayIndex; laterIndex > index && shortfall > 0; laterIndex--) {
    const flags = dayFlags[laterIndex] ?? 0;
    if (values[laterIndex] === 0 && isDueDay(flags) && !isMetDay(flags)) shortfall--;
  }
  return shortfall > 0;
}

/** Returns the square of a quit habit's day, or of a build habit's day with value 0. */
function getUnshadedState(timeline: Timeline, day: DayIndex, flags: number): SquareState {
  const { habit } = timeline;
  const isBuild = habit.mode === 'build';

  // An imported entry can be rescued, and therefore met, with value 0.
  if (isBuild && flags & DayFlag.Rescued) return Square.Level1;
  if (flags & DayFlag.Skipped) return Square.Skipped;
  if (day < timeline.startDay) return Square.Empty;
  if (flags & DayFlag.Paused) return Square.Skipped;
  if (!isDueDay(flags)) return Square.Empty;
  if (!isBuild) return flags & DayFlag.Met ? Square.Level4 : Square.Missed;
  const isMissed = isPerWeek(habit)
    ? isWeekShortfall(timeline, day - timeline.firstDay)
    : day < timeline.today;
  return isMissed ? Square.Missed : Square.Empty;
}

/** Returns the squares of `range`. Days outside the timeline, such as future ones, are empty. */
export function computeSquares(timeline: Timeline, range: DayRange): Squares {
  const states = new Uint8Array(range.lastDay - range.firstDay + 1);
  const rescuedDays: DayIndex[] = [];
  const { firstDay, values, dayFlags } = timeline;
  const { Rescued } = DayFlag;
  const isBuild = timeline.habit.mode === 'build';
  for (const span of timeline.goalSpans) {
    const { target } = span.goal;
    const lastDay = Math.min(span.lastDay, range.lastDay);
    for (let day = Math.max(span.firstDay, range.firstDay); day <= lastDay; day++) {
      const value = values[day - firstDay] ?? 0;
      const flags = dayFlags[day - firstDay] ?? 0;
      states[day - range.firstDay] =
        isBuild && value > 0 ? getLevel(value, target) : getUnshadedState(timeline, day, flags);
      if (isBuild && flags & Rescued) rescuedDays.push(day);
    }
  }
  return { states, rescuedDays };
}
