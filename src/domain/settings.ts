import * as z from 'zod/mini';

import type { Weekday } from './calendar';

export const MAX_DAY_START_HOUR = 6;
export const WEEK_STARTS = ['monday', 'sunday', 'saturday', 'device'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Preferences of one device. They are neither synced nor exported. */
export const settingsSchema = z.object({
  weekStart: z._default(z.enum(WEEK_STARTS), 'monday'),
  dayStartHour: z._default(z.int().check(z.gte(0), z.lte(MAX_DAY_START_HOUR)), 0),
  appearance: z._default(z.enum(APPEARANCES), 'system'),
  todayLayout: z._default(z.enum(['grid', 'compact']), 'grid'),
  isAppLockEnabled: z._default(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function resolveFirstWeekday(
  weekStart: Settings['weekStart'],
  deviceFirstWeekday: Weekday,
): Weekday {
  const weekdays = { monday: 1, sunday: 0, saturday: 6, device: deviceFirstWeekday } as const;
  return weekdays[weekStart];
}
