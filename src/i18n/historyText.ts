import { type DayIndex, toDateParts } from '../domain/calendar';
import { getDayProgress } from '../domain/dayProgress';
import { getDayStatus } from '../domain/dayStatus';
import type { GridYear } from '../domain/historyRange';
import type { Trend } from '../domain/statistics';
import type { Timeline } from '../domain/timeline';
import { describeDayProgress } from './habitText';
import type { Localization } from './localization';

export const TREND_ARROWS: Record<Trend['direction'], string> = { up: '▲', down: '▼', flat: '=' };

/** "Past year" or "2026". */
export function describeGridYear({ t }: Localization, year: GridYear): string {
  return year === undefined ? t('habitDetail.grid.pastYear') : String(year);
}

/** "78%", or a dash when nothing was due. */
export function describeRate({ formatPercent }: Localization, rate: number | null): string {
  return rate === null ? '–' : formatPercent(rate);
}

/** "Today", "Wed, 13 Jan" or, in another year, "Wed, 30 Dec 2026". */
export function describeListDay(
  { t, formatDay }: Localization,
  day: DayIndex,
  today: DayIndex,
): string {
  if (day === today) return t('common.today');
  const isCurrentYear = toDateParts(day).year === toDateParts(today).year;
  return formatDay(day, isCurrentYear ? 'short' : 'shortWithYear');
}

/** What was recorded on `day`, or else why nothing was: "15/30 min · Rescued" or "Rest day". */
export function describeDayRecord(
  localization: Localization,
  timeline: Timeline,
  day: DayIndex,
): string {
  const { t } = localization;
  const status = getDayStatus(timeline, day);
  const progress = getDayProgress(timeline, day);
  const isOpenToday = day === timeline.today && (status === 'pending' || status === 'clean');
  if (progress.value === 0 && !isOpenToday) return t(`daySheet.status.${status}`);
  const text = describeDayProgress(localization, timeline.habit, progress, day === timeline.today);
  return status === 'rescued' ? `${text} · ${t('daySheet.status.rescued')}` : text;
}
