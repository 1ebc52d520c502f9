import { toWallTime } from '../../domain/localTime';
import type { Localization } from '../../i18n/localization';

/** "Thu, 14 Jan 2027 · 09:41". `instant` is in epoch milliseconds. */
export function describeInstant(
  { formatDay, formatTime }: Localization,
  instant: number,
  timeZone: string,
): string {
  const { day, minuteOfDay } = toWallTime(instant, timeZone);
  return `${formatDay(day, 'shortWithYear')} · ${formatTime(minuteOfDay)}`;
}
