import { MINUTES_PER_HOUR } from '../../domain/calendar';
import { toMinuteOfDay, toTimeText } from '../../domain/localTime';

/** The unvalidated contents of the time picker. */
export interface TimeInput {
  hourText: string;
  minuteText: string;
  /** `null` on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

export type StepDirection = 1 | -1;

const HOURS_PER_PERIOD = 12;
const HOURS_PER_DAY = 24;
const MINUTE_STEP = 5;

function parseInteger(text: string, minimum: number, maximum: number): number | null {
  const value = Number(text);
  return /^\d+$/.test(text) && value >= minimum && value <= maximum ? value : null;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatHour(hour: number, is24Hour: boolean): Omit<TimeInput, 'minuteText'> {
  if (is24Hour) return { hourText: padNumber(hour), period: null };
  return {
    hourText: String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD),
    period: hour < HOURS_PER_PERIOD ? 'am' : 'pm',
  };
}

/** `time` is `HH:mm`. */
export function createTimeInput(time: string, is24Hour: boolean): TimeInput {
  const minuteOfDay = toMinuteOfDay(time);
  return {
    ...formatHour(Math.floor(minuteOfDay / MINUTES_PER_HOUR), is24Hour),
    minuteText: padNumber(minuteOfDay % MINUTES_PER_HOUR),
  };
}

/** Returns 0 to 23, or `null` if `hourText` is invalid. On a 24-hour clock, 24 parses as 0. */
export function parseHour({ hourText, period }: TimeInput): number | null {
  const hourCount = period === null ? HOURS_PER_DAY : HOURS_PER_PERIOD;
  const hour = parseInteger(hourText, period === null ? 0 : 1, hourCount);
  if (hour === null) return null;
  return (hour % hourCount) + (period === 'pm' ? HOURS_PER_PERIOD : 0);
}

/** Returns 0 to 59, or `null` if `minuteText` is invalid. */
export function parseMinute({ minuteText }: TimeInput): number | null {
  return parseInteger(minuteText, 0, MINUTES_PER_HOUR - 1);
}

/** Returns `HH:mm`, or `null` if either field is invalid. */
export function parseTime(input: TimeInput): string | null {
  const hour = parseHour(input);
  const minute = parseMinute(input);
  return hour === null || minute === null ? null : toTimeText(hour * MINUTES_PER_HOUR + minute);
}

/** Wraps at midnight and updates `period`. An invalid hour steps from the start of `period`. */
export function stepHour(input: TimeInput, direction: StepDirection): TimeInput {
  const hour = parseHour(input) ?? (input.period === 'pm' ? HOURS_PER_PERIOD : 0);
  const nextHour = (hour + direction + HOURS_PER_DAY) % HOURS_PER_DAY;
  return { ...input, ...formatHour(nextHour, input.period === null) };
}

/** Steps to the adjacent multiple of `MINUTE_STEP`, and wraps without changing the hour. */
export function stepMinute(input: TimeInput, direction: StepDirection): TimeInput {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepIndex = round((parseMinute(input) ?? 0) / MINUTE_STEP) + direction;
  const nextMinute = (stepIndex * MINUTE_STEP + MINUTES_PER_HOUR) % MINUTES_PER_HOUR;
  return { ...input, minuteText: padNumber(nextMinute) };
}
