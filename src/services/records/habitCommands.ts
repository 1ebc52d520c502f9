import { isEqual, uniq } from 'es-toolkit';

import type { DayIndex } from '../../domain/calendar';
import { applyHabitEdit } from '../../domain/habitEdits';
import {
  getNextSortOrder,
  type Habit,
  type HabitDraft,
  habitSchema,
  LIMITS,
  reminderSchema,
} from '../../domain/records';
import type { Command } from './recordsService';
import type { RecordsTransaction } from './recordsTransaction';

export async function getStoredHabit(
  { repositories }: RecordsTransaction,
  habitId: string,
): Promise<Habit> {
  const habit = await repositories.habits.find({ id: habitId });
  if (habit === undefined) throw new Error(`No habit is stored with habitId ${habitId}`);
  return habit;
}

async function saveReminderTimes(
  transaction: RecordsTransaction,
  habitId: string,
  reminderTimes: readonly string[],
): Promise<void> {
  const { repositories, timestamp } = transaction;
  const times = uniq(reminderTimes);
  if (times.length > LIMITS.reminderCount) {
    throw new RangeError(
      `reminderTimes has ${times.length} items; the limit is ${LIMITS.reminderCount}`,
    );
  }
  const storedReminders = await repositories.reminders.listByHabit(habitId);
  const liveReminders = storedReminders.filter((reminder) => reminder.deletedAt === null);
  const removed = liveReminders
    .filter((reminder) => !times.includes(reminder.time))
    .map((reminder) => ({ ...reminder, deletedAt: timestamp }));
  const added = times
    .filter((time) => !liveReminders.some((reminder) => reminder.time === time))
    .map((time) =>
      reminderSchema.parse({
        id: transaction.createId(),
        habitId,
        time,
        updatedAt: timestamp,
        deletedAt: null,
      }),
    );
  await transaction.saveEdits('reminders', [...removed, ...added]);
}

/** Adds a habit at the end of the list, and returns its id. */
export function createHabit(draft: HabitDraft, reminderTimes: readonly string[]): Command<string> {
  return async (transaction) => {
    const { repositories, timestamp } = transaction;
    const habits = await repositories.habits.listAll();
    const habit = habitSchema.parse({
      ...draft,
      id: transaction.createId(),
      sortOrder: getNextSortOrder(habits),
      archived: false,
      pauses: [],
      goalHistory: [],
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: null,
    });
    await transaction.saveEdits('habits', [habit]);
    await saveReminderTimes(transaction, habit.id, reminderTimes);
    return habit.id;
  };
}

/** Applies `change` to each stored habit, and saves those that it alters. */
export function changeHabits(
  habitIds: readonly string[],
  change: (habit: Habit, today: DayIndex) => Habit,
): Command {
  return async (transaction) => {
    const changedHabits: Habit[] = [];
    for (const habitId of habitIds) {
      const habit = await getStoredHabit(transaction, habitId);
      const changedHabit = habitSchema.parse(change(habit, transaction.today));
      if (!isEqual(changedHabit, habit)) changedHabits.push(changedHabit);
    }
    await transaction.saveEdits('habits', changedHabits);
  };
}

export interface HabitEdit {
  draft: HabitDraft;
  reminderTimes: readonly string[];
  applyToPastDays: boolean;
}

export function editHabit(habitId: string, edit: HabitEdit): Command {
  return async (transaction) => {
    const { draft, reminderTimes, applyToPastDays } = edit;
    const history = await transaction.repositories.entries.loadHistory(habitId);
    await changeHabits([habitId], (habit, today) =>
      applyHabitEdit(habit, draft, { today, history, applyToPastDays }),
    )(transaction);
    await saveReminderTimes(transaction, habitId, reminderTimes);
  };
}

export function deleteHabit(habitId: string): Command {
  return (transaction) =>
    changeHabits([habitId], (habit) => ({
      ...habit,
      deletedAt: habit.deletedAt ?? transaction.timestamp,
    }))(transaction);
}

export function restoreHabit(habitId: string): Command {
  return changeHabits([habitId], (habit) => ({ ...habit, deletedAt: null }));
}

export function reorderHabits(orderedHabitIds: readonly string[]): Command {
  return changeHabits(orderedHabitIds, (habit) => ({
    ...habit,
    sortOrder: orderedHabitIds.indexOf(habit.id),
  }));
}
