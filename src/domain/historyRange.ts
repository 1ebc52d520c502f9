import { range } from 'es-toolkit';

import { type DayIndex, toDateParts, type Weekday } from './calendar';
import { getCalendarYearRange, getPastYearRange, type GridRange } from './gridRange';
import { DayFlag, type Timeline } from './timeline';

/** A calendar year, or undefined for the past 53 weeks. */
export type GridYear = number | undefined;

/** Returns the earliest of the start date, a recorded day and `noteDays`, and at most today. */
export function getFirstHistoryDay(
  timeline: Timeline,
  noteDays: Iterable<DayIndex> = [],
): DayIndex {
  const { values, dayFlags, firstDay, startDay, today } = timeline;
  const firstIndex = values.findIndex(
    (value, index) =>
      value > 0 || ((dayFlags[index] ?? 0) & (DayFlag.Skipped | DayFlag.Rescued)) > 0,
  );
  const firstRecordedDay = firstIndex === -1 ? today : firstDay + firstIndex;
  return Math.min(startDay, firstRecordedDay, ...noteDays);
}

/** Returns the past 53 weeks and then, if the history began before this year, each year of it. */
export function listGridYears(firstHistoryDay: DayIndex, today: DayIndex): GridYear[] {
  const firstYear = toDateParts(firstHistoryDay).year;
  const currentYear = toDateParts(today).year;
  return [undefined, ...(firstYear < currentYear ? range(currentYear, firstYear - 1, -1) : [])];
}

export function getGridRangeOfYear(
  year: GridYear,
  today: DayIndex,
  firstWeekday: Weekday,
): GridRange {
  return year === undefined
    ? getPastYearRange(today, firstWeekday)
    : getCalendarYearRange(year, firstWeekday);
}
