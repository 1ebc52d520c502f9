import { randomUUID } from 'node:crypto';

import { toDayIndex } from '../../src/domain/calendar';
import type { Entry, Habit } from '../../src/domain/records';
import type { RescueDecision } from '../../src/domain/rescue';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import { createLocalization, type DeviceLocale } from '../../src/i18n/localization';
import type { EntitlementState } from '../../src/services/billing/entitlementService';
import { buildWidgetSnapshot } from '../../src/services/widgets/buildWidgetSnapshot';
import { resolveWidgetContent } from '../../src/services/widgets/widgetContent';
import type { WidgetCheckIn, WidgetSnapshot } from '../../src/services/widgets/widgetContract';
import { buildSummary, TODAY } from '../support/builders';

export const ENGLISH_LOCALE: DeviceLocale = {
  languageTags: ['en-GB'],
  uses24HourClock: true,
  firstWeekday: 1,
};

export const WATER = { name: 'Water', goalType: 'count', target: 8, unit: 'glasses' } as const;

export const LIFETIME_STATE: EntitlementState = {
  entitlement: {
    status: 'lifetime',
    productId: 'yeartile.pro.lifetime',
    expiresAt: null,
    firstInstallVersion: '1',
    checkedAt: `${TODAY}T12:00:00.000Z`,
  },
  isEntitled: true,
  accessEndsAt: null,
  hasRenewingSubscription: false,
};

interface SnapshotOptions {
  entries?: Entry[];
  settings?: Partial<Settings>;
  languageTag?: string;
  entitlement?: EntitlementState;
  rescueDecisions?: [string, RescueDecision][];
  appliedCheckInIds?: string[];
}

export function buildSnapshot(habits: Habit[], options: SnapshotOptions = {}) {
  const { entries = [], languageTag = 'en-GB', entitlement = LIFETIME_STATE } = options;
  const summaries = habits.map((habit) =>
    buildSummary(
      habit,
      entries.filter(({ habitId }) => habitId === habit.id),
    ),
  );
  return buildWidgetSnapshot({
    habits: {
      today: toDayIndex(TODAY),
      summaries,
      rescueDecisions: new Map(options.rescueDecisions),
    },
    settings: { ...DEFAULT_SETTINGS, ...options.settings },
    localization: createLocalization({ ...ENGLISH_LOCALE, languageTags: [languageTag] }),
    entitlement,
    appliedCheckInIds: options.appliedCheckInIds ?? [],
  });
}

export function buildCheckIn(habitId: string, overrides: Partial<WidgetCheckIn> = {}) {
  return { id: randomUUID(), habitId, date: TODAY, increment: 1, createdAt: 0, ...overrides };
}

export function getContent(snapshot: WidgetSnapshot, checkIns: WidgetCheckIn[] = [], date = TODAY) {
  const content = resolveWidgetContent(snapshot, checkIns, toDayIndex(date));
  if (content === null) throw new Error(`The snapshot does not cover ${date}`);
  return content;
}

export function getFirstHabitDay(...parameters: Parameters<typeof getContent>) {
  const [habitDay] = getContent(...parameters).habitDays;
  if (habitDay === undefined) throw new Error('The snapshot has no habit');
  return habitDay;
}
