import { pick } from 'es-toolkit';

import { type DayRange, toLocalDate } from '../../domain/calendar';
import { PRODUCT_IDS } from '../../domain/entitlement';
import { getGoalOn, getTapIncrement } from '../../domain/goals';
import { getRecentWeeksRange } from '../../domain/gridRange';
import type { Habit } from '../../domain/records';
import { resolveFirstWeekday, type Settings } from '../../domain/settings';
import type { HabitSummary } from '../../domain/summary';
import { describeCheckInAction } from '../../i18n/habitText';
import type { Localization } from '../../i18n/localization';
import { getHabitPalette } from '../../theme/habitPalette';
import { COLOURS, type ColourScheme } from '../../theme/tokens';
import type { EntitlementState } from '../billing/entitlementService';
import type { HabitsState } from '../habits/habitsService';
import { buildSnapshotDays } from './snapshotDays';
import {
  GRID_WEEK_COUNT,
  HABIT_COLOUR_KEYS,
  type SnapshotHabit,
  type Themed,
  WIDGET_COLOUR_KEYS,
  WIDGET_SNAPSHOT_VERSION,
  type WidgetAccess,
  type WidgetSnapshot,
} from './widgetContract';
import { buildWidgetText } from './widgetText';

const FUTURE_DAY_COUNT = 60;

export interface SnapshotSources {
  habits: Pick<HabitsState, 'today' | 'summaries' | 'rescueDecisions'>;
  settings: Settings;
  localization: Localization;
  entitlement: EntitlementState;
  appliedCheckInIds: string[];
}

function buildThemed<Value>(getValue: (scheme: ColourScheme) => Value): Themed<Value> {
  return { light: getValue('light'), dark: getValue('dark') };
}

function buildAccess({ entitlement, isEntitled, accessEndsAt }: EntitlementState): WidgetAccess {
  const expiresAt = entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
  return {
    isEntitled,
    verifyAt: accessEndsAt === null ? null : Math.min(accessEndsAt, expiresAt),
    productIds: Object.values(PRODUCT_IDS),
  };
}

/** An icon or a unit such as "cigarettes" identifies a habit as well as its name does. */
function hideIdentity(habit: Habit, index: number, { t }: Localization): Habit {
  return {
    ...habit,
    name: t('widgets.hiddenName', { position: index + 1 }),
    icon: null,
    unit: null,
  };
}

function buildSnapshotHabit(
  summary: HabitSummary,
  index: number,
  range: DayRange,
  { habits, settings, localization }: SnapshotSources,
): SnapshotHabit {
  const { today, rescueDecisions } = habits;
  const habit = settings.isAppLockEnabled
    ? hideIdentity(summary.habit, index, localization)
    : summary.habit;
  const goal = getGoalOn(habit, today);
  const minutesUnit = goal.goalType === 'minutes' ? localization.t('habit.minutesUnit') : null;
  const isRescueAccepted = rescueDecisions.get(habit.id) === 'accepted';
  return {
    id: habit.id,
    name: habit.name,
    icon: habit.icon,
    unit: minutesUnit ?? habit.unit ?? '',
    compactUnit: minutesUnit ?? '',
    isQuit: habit.mode === 'quit',
    isOnce: goal.goalType === 'once',
    increment: getTapIncrement(goal.goalType),
    addLabel: describeCheckInAction(localization, habit, { goal, value: 0 }),
    colours: buildThemed((scheme) =>
      pick(getHabitPalette(habit.colour, scheme), HABIT_COLOUR_KEYS),
    ),
    ...buildSnapshotDays(summary, { range, today, isRescueAccepted }),
  };
}

/** Precomputes what the widgets show on each day of the last 5 weeks and the next 60 days. */
export function buildWidgetSnapshot(sources: SnapshotSources): WidgetSnapshot {
  const { habits, settings, localization } = sources;
  const { today, summaries } = habits;
  const firstWeekday = resolveFirstWeekday(
    settings.weekStart,
    localization.deviceLocale.firstWeekday,
  );
  // Travelling west can take the device back to yesterday, whose grid may start a week earlier.
  const { firstDay } = getRecentWeeksRange(today - 1, firstWeekday, GRID_WEEK_COUNT);
  const range = { firstDay, lastDay: today + FUTURE_DAY_COUNT };
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    firstDate: toLocalDate(firstDay),
    dayCount: range.lastDay - firstDay + 1,
    dayStartHour: settings.dayStartHour,
    firstWeekday,
    access: buildAccess(sources.entitlement),
    appliedCheckInIds: sources.appliedCheckInIds,
    text: buildWidgetText(localization),
    colours: buildThemed((scheme) => pick(COLOURS[scheme], WIDGET_COLOUR_KEYS)),
    habits: summaries
      .filter(({ habit }) => !habit.archived)
      .map((summary, index) => buildSnapshotHabit(summary, index, range, sources)),
  };
}
