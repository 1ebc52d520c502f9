import * as z from 'zod/mini';

import type { LocalDate, Weekday } from '../../domain/calendar';
import { idSchema, LIMITS, localDateSchema } from '../../domain/records';
import type { HabitPalette } from '../../theme/habitPalette';
import type { Colours, ColourScheme } from '../../theme/tokens';

// What the app and the iOS widget extension exchange. `targets/widget/Model` mirrors these types.

export const WIDGET_SNAPSHOT_VERSION = 1;
export const GRID_WEEK_COUNT = 5;

export type Themed<Value> = Record<ColourScheme, Value>;

export const DayStatus = {
  /** Not scheduled, or before the habit's start. */
  Rest: 0,
  Due: 1,
  /** A day of a per-week habit: open for a check-in, but part of the day's share only once it is met. */
  Flexible: 2,
  Skipped: 3,
  Paused: 4,
} as const;

export type DayStatusCode = (typeof DayStatus)[keyof typeof DayStatus];

export const WIDGET_COLOUR_KEYS = [
  'card',
  'text',
  'secondaryText',
  'subtleFill',
  'primary',
  'missedSquare',
  'emptySquare',
  'skippedOutline',
] as const;

export const HABIT_COLOUR_KEYS = [
  'base',
  'levels',
  'tint',
  'progress',
  'border',
  'solid',
  'text',
  'onFill',
] as const;

export type WidgetColours = Pick<Colours, (typeof WIDGET_COLOUR_KEYS)[number]>;
export type WidgetHabitColours = Pick<HabitPalette, (typeof HABIT_COLOUR_KEYS)[number]>;

/** The habit's arrays have one element a day, from the snapshot's `firstDate` on. */
export interface SnapshotHabit {
  id: string;
  name: string;
  /** A MaterialCommunityIcons name, or null for the default icon. */
  icon: string | null;
  /** Empty when the value has no unit. */
  unit: string;
  /** The unit where a row has little room. */
  compactUnit: string;
  isQuit: boolean;
  isOnce: boolean;
  /** What one tap adds. */
  increment: number;
  /** The button's accessibility label while a tap adds `increment`. */
  addLabel: string;
  colours: Themed<WidgetHabitColours>;
  values: number[];
  targets: number[];
  /** The value that meets a build habit or breaks a quit habit: the target, unless rescued. */
  thresholds: number[];
  statuses: DayStatusCode[];
  /** Each day's `SquareState` once the day is over, if its value does not change. */
  squares: number[];
}

/** Translated text. A `{placeholder}` is filled in when the widget is drawn. */
export interface WidgetText {
  openApp: string;
  noHabits: string;
  nothingDue: string;
  habitUnavailable: string;
  restDay: string;
  skipped: string;
  paused: string;
  onceToday: string;
  done: string;
  onTrack: string;
  /** `{value}`, `{target}` */
  onTrackWith: string;
  slippedToday: string;
  slipped: string;
  undo: string;
  /** `{name}` */
  uncheckLabel: string;
  /** `{name}` */
  undoLabel: string;
  /** `{metCount}`, `{dueCount}` */
  shareLabel: string;
  /** `{value}` */
  gridLabel: string;
}

export interface WidgetAccess {
  isEntitled: boolean;
  /** From this instant (epoch milliseconds) the store must confirm access; null for never. */
  verifyAt: number | null;
  /** The store products that grant access. */
  productIds: string[];
}

export interface WidgetSnapshot {
  version: typeof WIDGET_SNAPSHOT_VERSION;
  firstDate: LocalDate;
  dayCount: number;
  dayStartHour: number;
  firstWeekday: Weekday;
  access: WidgetAccess;
  /** Check-ins that `values` already include, whose files may not be deleted yet. */
  appliedCheckInIds: string[];
  text: WidgetText;
  colours: Themed<WidgetColours>;
  /** Habits that are neither archived nor deleted, in list order. */
  habits: SnapshotHabit[];
}

/** One tap on a widget, stored as `<id>.json` until the app has recorded it. */
export const widgetCheckInSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: localDateSchema,
  /** Negative to uncheck or undo. */
  increment: z.int().check(z.gte(-LIMITS.entryValue), z.lte(LIMITS.entryValue)),
  /** Epoch milliseconds. Check-ins apply in this order, since a value cannot fall below 0. */
  createdAt: z.number(),
});

export type WidgetCheckIn = z.infer<typeof widgetCheckInSchema>;
