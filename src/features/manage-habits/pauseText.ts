import { type DayIndex, toDateParts, toDayIndex } from '../../domain/calendar';
import type { Pause } from '../../domain/records';
import type { Localization } from '../../i18n/localization';

/** "From 14 January", "3 January" or "3 January – 9 January". Another year is named. */
export function describePause(
  { t, formatDay }: Localization,
  pause: Pause,
  today: DayIndex,
): string {
  const formatDate = (date: string) => {
    const day = toDayIndex(date);
    return formatDay(day, toDateParts(day).year === toDateParts(today).year ? 'dayMonth' : 'date');
  };
  const { startDate, endDate } = pause;
  if (endDate === null) return t('manageHabits.pause.fromDate', { date: formatDate(startDate) });
  if (endDate === startDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
