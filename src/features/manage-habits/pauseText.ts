import { type DayIndex, toDateParts, toDayIndex } from '../../domain/calendar';
import type { Pause } from '../../domain/records';
import type { Localization } from '../../i18n/localization';

/** "From 14 January", "3 January" or "3 August – 9 August 2026". The current year is omitted. */
export function describePause(
  { t, formatDay }: Localization,
  pause: Pause,
  today: DayIndex,
): string {
  function formatRelativeTo(day: DayIndex, referenceDay: DayIndex) {
    const isSameYear = toDateParts(day).year === toDateParts(referenceDay).year;
    return formatDay(day, isSameYear ? 'dayMonth' : 'date');
  }

  const firstDay = toDayIndex(pause.startDate);
  if (pause.endDate === null) {
    return t('manageHabits.pause.fromDate', { date: formatRelativeTo(firstDay, today) });
  }
  const lastDay = toDayIndex(pause.endDate);
  const lastDayText = formatRelativeTo(lastDay, today);
  if (firstDay === lastDay) return lastDayText;
  return `${formatRelativeTo(firstDay, lastDay)} – ${lastDayText}`;
}
