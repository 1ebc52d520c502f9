import { type DayIndex, MINUTES_PER_HOUR, toDayIndex } from '../domain/calendar';
import { SECONDS_PER_MINUTE, type Timer } from '../domain/timer';
import type { Localization } from './localization';

/** "04:09", or "1:04:09" from one hour on. */
export function formatElapsedTime(elapsedSeconds: number): string {
  const totalMinutes = Math.floor(elapsedSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutesAndSeconds = [totalMinutes % MINUTES_PER_HOUR, elapsedSeconds % SECONDS_PER_MINUTE]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "Counts for today" or "Counts for 13 January". */
export function describeTimerDay(
  { t, formatDay }: Localization,
  timer: Timer,
  today: DayIndex,
): string {
  const day = toDayIndex(timer.date);
  return day === today
    ? t('timer.countsForToday')
    : t('timer.countsForDate', { date: formatDay(day, 'dayMonth') });
}
