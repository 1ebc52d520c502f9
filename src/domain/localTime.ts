import { memoize } from 'es-toolkit';

import {
  type DayIndex,
  fromDateParts,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toUtcMilliseconds,
} from './calendar';

/** What a calendar and a clock on the wall show. */
export interface WallTime {
  day: DayIndex;
  minuteOfDay: number;
}

// Hermes caches the zone offset behind Date's local getters, so the zone is always explicit.
const getZoneFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Converts `instant` (epoch milliseconds) to wall time in the IANA zone `timeZone`. */
export function toWallTime(instant: number, timeZone: string): WallTime {
  const parts = getZoneFormat(timeZone).formatToParts(instant);
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  return {
    day: fromDateParts({
      year: getPart('year'),
      month: getPart('month'),
      dayOfMonth: getPart('day'),
    }),
    // With hour12 off, midnight is hour 24.
    minuteOfDay: (getPart('hour') % 24) * MINUTES_PER_HOUR + getPart('minute'),
  };
}

function toWallMilliseconds({ day, minuteOfDay }: WallTime): number {
  return toUtcMilliseconds(day) + minuteOfDay * MILLISECONDS_PER_MINUTE;
}

/**
 * Converts `wallTime` in `timeZone` to epoch milliseconds. A time that a DST change repeats
 * resolves to its first occurrence; one that it omits moves forward by the length of the gap.
 */
export function toInstant(wallTime: WallTime, timeZone: string): number {
  const wallMilliseconds = toWallMilliseconds(wallTime);
  const getOffset = (instant: number) =>
    toWallMilliseconds(toWallTime(instant, timeZone)) - instant;
  const isValidOffset = (offset: number) => getOffset(wallMilliseconds - offset) === offset;

  const offsetBefore = getOffset(wallMilliseconds - MILLISECONDS_PER_DAY);
  if (isValidOffset(offsetBefore)) return wallMilliseconds - offsetBefore;
  const offsetAfter = getOffset(wallMilliseconds + MILLISECONDS_PER_DAY);
  return wallMilliseconds - (isValidOffset(offsetAfter) ? offsetAfter : offsetBefore);
}

/** Returns whether `minuteOfDay` lies after midnight but still belongs to the previous day. */
export function isBeforeDayStart(minuteOfDay: number, dayStartHour: number): boolean {
  return minuteOfDay < dayStartHour * MINUTES_PER_HOUR;
}

/** Returns the day on which a check-in at `wallTime` is recorded. */
export function getTrackedDay(wallTime: WallTime, dayStartHour: number): DayIndex {
  return isBeforeDayStart(wallTime.minuteOfDay, dayStartHour) ? wallTime.day - 1 : wallTime.day;
}

/** Parses `HH:mm`. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Formats as `HH:mm`. */
export function toTimeText(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
