import { upperFirst } from 'es-toolkit';

import { MINUTES_PER_HOUR, type Weekday } from '../../domain/calendar';
import type { Localization } from '../../i18n/localization';

export function describeWeekday({ formatWeekday }: Localization, weekday: Weekday): string {
  return upperFirst(formatWeekday(weekday, 'wide'));
}

/** "Midnight" or "03:00". */
export function describeDayStart({ t, formatTime }: Localization, dayStartHour: number): string {
  return dayStartHour === 0
    ? t('settings.dayStart.midnight')
    : formatTime(dayStartHour * MINUTES_PER_HOUR);
}
