import { isEqual, pick } from 'es-toolkit';

import { type DayIndex, toLocalDate } from '../../domain/calendar';
import { resolveHabitId } from '../../domain/derivedIds';
import {
  applyEntryEdit,
  type EntryChange,
  type EntryContext,
  type EntryEdit,
  updateRescuedMark,
} from '../../domain/entryEdits';
import { type DayValue, EMPTY_DAY_VALUE } from '../../domain/entryHistory';
import { getGoalOn } from '../../domain/goals';
import { entrySchema, noteSchema } from '../../domain/records';
import type { RescueDecision } from '../../domain/rescue';
import { getStoredHabit } from './habitCommands';
import type { Command } from './recordsService';
import type { RecordsTransaction } from './recordsTransaction';

export interface DayChange extends EntryChange {
  day: DayIndex;
}

async function changeEntry(
  transaction: RecordsTransaction,
  { habitId, day }: { habitId: string; day: DayIndex },
  change: (before: DayValue, context: EntryContext) => DayValue,
): Promise<DayChange> {
  const { repositories, timestamp } = transaction;
  const key = { habitId, date: toLocalDate(day) };
  const habit = await getStoredHabit(transaction, habitId);
  const stored = await repositories.entries.find(key);
  const decision = await repositories.rescueDecisions.find(habitId, day);

  const before = pick(stored ?? EMPTY_DAY_VALUE, ['value', 'rescued', 'skipped']);
  const goal = getGoalOn(habit, day);
  const after = change(before, { habit, goal, isRescueAccepted: decision === 'accepted' });
  if (!isEqual(before, after)) {
    const id = stored?.id ?? transaction.createId();
    const entry = entrySchema.parse({ id, ...key, ...after, updatedAt: timestamp });
    await transaction.saveEdits('entries', [entry]);
  }
  return { day, before, after };
}

/** Applies `edit` to the stored entry of `day`, which is today unless given. */
export function editEntry(habitId: string, edit: EntryEdit, day?: DayIndex): Command<DayChange> {
  return (transaction) =>
    changeEntry(transaction, { habitId, day: day ?? transaction.today }, (before, context) =>
      applyEntryEdit(before, edit, context),
    );
}

/** A check-in from a widget or a notification, which the platform may deliver more than once. */
export interface ExternalCheckIn {
  id: string;
  habitId: string;
  day: DayIndex;
  increment: number;
}

/** Records `checkIn` exactly once. One for a habit that is no longer stored is dropped. */
export function applyExternalCheckIn(checkIn: ExternalCheckIn): Command {
  return async (transaction) => {
    const { appliedCheckIns, deletions, habits } = transaction.repositories;
    if (!(await appliedCheckIns.add(checkIn.id))) return;
    const habitId = resolveHabitId(checkIn.habitId, await deletions.listCloudPurgedIds());
    if ((await habits.find({ id: habitId })) === undefined) return;
    await editEntry(habitId, { type: 'add', amount: checkIn.increment }, checkIn.day)(transaction);
  };
}

export function decideRescue(habitId: string, decision: RescueDecision): Command {
  return async (transaction) => {
    const day = transaction.today;
    await transaction.saveRescueDecision({ habitId, day, decision });
    if (decision === 'accepted')
      await changeEntry(transaction, { habitId, day }, updateRescuedMark);
  };
}

/** Saves the note of `day`. Empty text clears it. */
export function saveNote(habitId: string, day: DayIndex, text: string): Command {
  return async (transaction) => {
    const key = { habitId, date: toLocalDate(day) };
    const stored = await transaction.repositories.notes.find(key);
    if (text.trim() === (stored?.text ?? '')) return;
    const id = stored?.id ?? transaction.createId();
    const note = noteSchema.parse({ id, ...key, text, updatedAt: transaction.timestamp });
    await transaction.saveEdits('notes', [note]);
  };
}
