import {
  type DayIndex,
  type DayRange,
  DAYS_PER_WEEK,
  fromDateParts,
  getWeekStartDay,
  type Weekday,
} from './calendar';

/** The days that a grid draws, laid out in columns of one week. */
export interface GridRange extends DayRange {
  /** The day of the top-left cell, which precedes `firstDay` when a year starts in mid-week. */
  originDay: DayIndex;
  columnCount: number;
}

const PAST_YEAR_WEEK_COUNT = 53;

/** Returns the `weekCount` weeks that end with the week of `today`, up to `today`. */
export function getRecentWeeksRange(
  today: DayIndex,
  firstWeekday: Weekday,
  weekCount: number,
): GridRange {
  const originDay = getWeekStartDay(today, firstWeekday) - (weekCount - 1) * DAYS_PER_WEEK;
  return { originDay, firstDay: originDay, lastDay: today, columnCount: weekCount };
}

export function getPastYearRange(today: DayIndex, firstWeekday: Weekday): GridRange {
  return getRecentWeeksRange(today, firstWeekday, PAST_YEAR_WEEK_COUNT);
}

export function getCalendarYearRange(year: number, firstWeekday: Weekday): GridRange {
  const firstDay = fromDateParts({ year, month: 1, dayOfMonth: 1 });
  const lastDay = fromDateParts({ year, month: 12, dayOfMonth: 31 });
  const originDay = getWeekStartDay(firstDay, firstWeekday);
  const columnCount = Math.ceil((lastDay - originDay + 1) / DAYS_PER_WEEK);
  return { originDay, firstDay, lastDay, columnCount };
}
