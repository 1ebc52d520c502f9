import { memoize } from 'es-toolkit';

/** A local calendar date as `YYYY-MM-DD`: the form that records, files and routes hold. */
export type LocalDate = string;

/** A local calendar date as the number of days since Monday 1900-01-01: the form for arithmetic. */
export type DayIndex = number;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DateParts {
  year: number;
  /** 1 is January. */
  month: number;
  dayOfMonth: number;
}

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: DayIndex;
  lastDay: DayIndex;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const MONDAY: Weekday = 1;
export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2199-12-31';

const EPOCH_MILLISECONDS = Date.parse(MIN_DATE);

/** Returns the UTC instant at which `day` begins, in milliseconds. */
export function toUtcMilliseconds(day: DayIndex): number {
  return EPOCH_MILLISECONDS + day * MILLISECONDS_PER_DAY;
}

// An import or an export converts the same few thousand dates once for every habit.
export const toDayIndex: (date: LocalDate) => DayIndex = memoize(
  (date: LocalDate) => (Date.parse(date) - EPOCH_MILLISECONDS) / MILLISECONDS_PER_DAY,
);

export const toLocalDate: (day: DayIndex) => LocalDate = memoize((day: DayIndex) =>
  new Date(toUtcMilliseconds(day)).toISOString().slice(0, 10),
);

export function fromDateParts({ year, month, dayOfMonth }: DateParts): DayIndex {
  return (Date.UTC(year, month - 1, dayOfMonth) - EPOCH_MILLISECONDS) / MILLISECONDS_PER_DAY;
}

export function toDateParts(day: DayIndex): DateParts {
  const date = new Date(toUtcMilliseconds(day));
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** Returns noon of `day` in the JavaScript engine's own zone, as date-fns and pickers expect. */
export function toJsDate(day: DayIndex): Date {
  const { year, month, dayOfMonth } = toDateParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function fromJsDate(date: Date): DayIndex {
  return fromDateParts({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    dayOfMonth: date.getDate(),
  });
}

function wrapWeekday(offset: number): Weekday {
  return (((offset % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK) as Weekday;
}

export function getWeekday(day: DayIndex): Weekday {
  return wrapWeekday(day + MONDAY);
}

export function getWeekStartDay(day: DayIndex, firstWeekday: Weekday): DayIndex {
  return day - wrapWeekday(getWeekday(day) - firstWeekday);
}

/** Returns the seven weekdays in order, beginning with `firstWeekday`. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => wrapWeekday(firstWeekday + index));
}
