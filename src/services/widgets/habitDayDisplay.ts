import * as z from 'zod/mini';

import { idSchema, localDateSchema } from '../../domain/records';
import { DayStatus, type WidgetText } from './widgetContract';
import type { HabitDay } from './widgetContent';
import { fillTemplate } from './widgetText';

// Mirrored by `targets/widget/Model/HabitDayDisplay.swift`.

export const widgetTapSchema = z.object({
  habitId: idSchema,
  action: z.enum(['add', 'undo']),
  /** The day that the widget showed, which lags the real one until the widget is redrawn. */
  displayedDate: localDateSchema,
  /** Added by `modules/widget-providers`. A retried task repeats it. */
  tapId: z.optional(idSchema),
});

export type WidgetTap = z.infer<typeof widgetTapSchema>;

export interface WidgetButton {
  tap: WidgetTap;
  content: { title: string } | { symbol: 'check' | 'undo' };
  accessibilityLabel: string;
  /** How much of the button is filled, from 0 to 1; null for a quit habit's neutral button. */
  progress: number | null;
}

/** Returns "3/8 glasses", "Done" or "Slipped today". A compact row leaves out what its button shows. */
export function describeHabitDay(habitDay: HabitDay, text: WidgetText, isCompact: boolean): string {
  const { habit, value, target, threshold, status, isMet } = habitDay;
  const addUnit = (amount: string) =>
    `${amount} ${isCompact ? habit.compactUnit : habit.unit}`.trim();

  if (value === 0 && status === DayStatus.Skipped) return text.skipped;
  if (value === 0 && status === DayStatus.Paused) return text.paused;
  if (value === 0 && status === DayStatus.Rest) return text.restDay;
  if (habit.isQuit) {
    if (!isMet) return text.slippedToday;
    if (value === 0) return text.onTrack;
    return fillTemplate(text.onTrackWith, { value: addUnit(`${value}`), target });
  }
  if (!habit.isOnce) return addUnit(`${value}/${isMet ? target : threshold}`);
  if (isCompact) return '';
  return isMet ? text.done : text.onceToday;
}

export function listButtons(habitDay: HabitDay, text: WidgetText): WidgetButton[] {
  const { habit, date, value, threshold, isMet } = habitDay;
  const addButton: WidgetButton = {
    tap: { habitId: habit.id, action: 'add', displayedDate: date },
    content: { title: `+${habit.increment}` },
    accessibilityLabel: habit.addLabel,
    progress: null,
  };
  const createUndoButton = (content: WidgetButton['content'], label: string): WidgetButton => ({
    tap: { ...addButton.tap, action: 'undo' },
    content,
    accessibilityLabel: fillTemplate(label, { name: habit.name }),
    progress: null,
  });

  if (habit.isQuit) {
    if (value === 0) return [{ ...addButton, content: { title: text.slipped } }];
    if (habit.isOnce) return [createUndoButton({ title: text.undo }, text.undoLabel)];
    return [createUndoButton({ symbol: 'undo' }, text.undoLabel), addButton];
  }
  const check = { symbol: 'check' } as const;
  const progress = isMet ? 1 : value / threshold;
  if (habit.isOnce && value > 0)
    return [{ ...createUndoButton(check, text.uncheckLabel), progress }];
  return [{ ...addButton, content: habit.isOnce || isMet ? check : addButton.content, progress }];
}

/** Returns what `tap` adds to `today`. A tap on a widget of an earlier day takes nothing away. */
export function getTapAmount({ habit, date, value }: HabitDay, tap: WidgetTap): number {
  if (tap.action === 'add') return habit.increment;
  if (tap.displayedDate !== date) return habit.isQuit ? 0 : habit.increment;
  return habit.isQuit ? -Math.min(value, habit.increment) : -value;
}
