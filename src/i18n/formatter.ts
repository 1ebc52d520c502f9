import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { upperFirst } from 'es-toolkit';

import { type DayIndex, toJsDate, type Weekday } from '../domain/calendar';

export type Language = 'en' | 'es';

const DAY_FIRST_PATTERNS = {
  /** Thursday, 14 January */
  long: 'EEEE, d MMMM',
  /** Thursday, 14 January 2027 */
  longWithYear: 'EEEE, d MMMM yyyy',
  /** Thu, 14 Jan */
  short: 'EEE, d MMM',
  /** Thu, 14 Jan 2027 */
  shortWithYear: 'EEE, d MMM yyyy',
  /** 14 January */
  dayMonth: 'd MMMM',
  /** 14 January 2027 */
  date: 'd MMMM yyyy',
  /** Jan */
  month: 'MMM',
};

type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const MONTH_FIRST_PATTERNS: Record<DateStyle, string> = {
  long: 'EEEE, MMMM d',
  longWithYear: 'EEEE, MMMM d, yyyy',
  short: 'EEE, MMM d',
  shortWithYear: 'EEE, MMM d, yyyy',
  dayMonth: 'MMMM d',
  date: 'MMMM d, yyyy',
  month: 'MMM',
};

const SPANISH_PATTERNS: Record<DateStyle, string> = {
  ...DAY_FIRST_PATTERNS,
  long: "EEEE, d 'de' MMMM",
  longWithYear: "EEEE, d 'de' MMMM 'de' yyyy",
  dayMonth: "d 'de' MMMM",
  date: "d 'de' MMMM 'de' yyyy",
};

export interface Formatter {
  formatDay(day: DayIndex, style: DateStyle): string;
  /** Returns the name as it stands inside a sentence, which in Spanish is lower case. */
  formatWeekday(weekday: Weekday, width: 'narrow' | 'abbreviated' | 'wide'): string;
  /** Follows the device's 12-hour or 24-hour setting. */
  formatTime(minuteOfDay: number): string;
  formatNumber(value: number): string;
  /** Formats a share from 0 to 1 as a whole percentage. */
  formatPercent(share: number): string;
}

const SPANISH_WEEKDAY_INITIALS = 'DLMXJVS';

interface FormatterOptions {
  language: Language;
  /** The language with its region, if any: `en` or `es-MX`. */
  languageTag: string;
  uses24HourClock: boolean;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { language, languageTag, uses24HourClock } = options;
  const locale = language === 'es' ? es : enUS;
  const englishPatterns = ['en-US', 'en-CA'].includes(languageTag)
    ? MONTH_FIRST_PATTERNS
    : DAY_FIRST_PATTERNS;
  const patterns = language === 'es' ? SPANISH_PATTERNS : englishPatterns;
  const numberFormat = new Intl.NumberFormat(languageTag);

  return {
    formatDay: (day, style) => upperFirst(format(toJsDate(day), patterns[style], { locale })),
    formatWeekday(weekday, width) {
      // date-fns gives Tuesday and Wednesday the same Spanish initial; calendars write M and X.
      if (width === 'narrow' && language === 'es') return SPANISH_WEEKDAY_INITIALS.charAt(weekday);
      return locale.localize.day(weekday, { width });
    },
    formatTime(minuteOfDay) {
      // Only the time is shown, so any date without a DST change serves.
      const time = new Date(2001, 0, 1, 0, minuteOfDay);
      return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a', { locale });
    },
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (share) => `${Math.round(share * 100)}%`,
  };
}
