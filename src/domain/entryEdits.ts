import { clamp } from 'es-toolkit';

import type { DayValue } from './entryHistory';
import { getTapIncrement } from './goals';
import { type Goal, type Habit, LIMITS } from './records';
import { getRescueTarget } from './rescue';

export interface EntryChange {
  before: DayValue;
  after: DayValue;
}

export type EntryEdit =
  /** The check-in button: adds one step, or unchecks a checked once-a-day build habit. */
  | { type: 'tap' }
  /** Adds `amount`, which may be negative. A once-a-day build habit stops at 1. */
  | { type: 'add'; amount: number }
  | { type: 'setValue'; value: number }
  | { type: 'setSkipped'; isSkipped: boolean }
  /** Takes back `change`, keeping whatever was added since. */
  | { type: 'undo'; change: EntryChange };

export interface EntryContext {
  habit: Habit;
  /** The goal in force on the entry's date. */
  goal: Goal;
  isRescueAccepted: boolean;
}

function getEditedValue(value: number, edit: EntryEdit, { habit, goal }: EntryContext): number {
  const isCheckbox = habit.mode === 'build' && goal.goalType === 'once';
  switch (edit.type) {
    case 'tap':
      return isCheckbox && value > 0 ? 0 : value + getTapIncrement(goal.goalType);
    case 'add':
      return isCheckbox ? Math.min(value + edit.amount, Math.max(value, 1)) : value + edit.amount;
    case 'setValue':
      return edit.value;
    case 'setSkipped':
      return value;
    case 'undo':
      return value - (edit.change.after.value - edit.change.before.value);
  }
}

function getEditedSkip(edit: EntryEdit): boolean {
  if (edit.type === 'setSkipped') return edit.isSkipped;
  return edit.type === 'undo' && edit.change.before.skipped;
}

/** Returns `dayValue` with its `rescued` mark set or cleared to match its value. */
export function updateRescuedMark(dayValue: DayValue, context: EntryContext): DayValue {
  const { habit, goal, isRescueAccepted } = context;
  const rescueTarget = getRescueTarget(habit, goal);
  const rescued =
    (isRescueAccepted || dayValue.rescued) &&
    rescueTarget !== null &&
    dayValue.value >= rescueTarget &&
    (dayValue.value < goal.target || rescueTarget === goal.target);
  return { ...dayValue, rescued };
}

export function applyEntryEdit(before: DayValue, edit: EntryEdit, context: EntryContext): DayValue {
  const value = clamp(getEditedValue(before.value, edit, context), 0, LIMITS.entryValue);
  const rescued = edit.type === 'undo' ? edit.change.before.rescued : before.rescued;
  const edited = { value, rescued, skipped: getEditedSkip(edit) };
  // `rescueTarget` has no history. Raising it must not cost an earlier rescued day that gains value.
  const keepsMark = rescued && value > before.value && value < context.goal.target;
  return keepsMark || value === before.value ? edited : updateRescuedMark(edited, context);
}
