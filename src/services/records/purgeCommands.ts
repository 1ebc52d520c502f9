import { MILLISECONDS_PER_DAY } from '../../domain/calendar';
import { deriveId } from '../../domain/derivedIds';
import { DELETION_RETENTION_DAYS, type Habit } from '../../domain/records';
import type { Command } from './recordsService';
import type { RecordsTransaction } from './recordsTransaction';

/** Purges the habits whose deletion this device learned of at least 30 days ago. */
export const purgeExpiredHabits: Command = async (transaction) => {
  const { deletions, habits } = transaction.repositories;
  const cutoff = Date.parse(transaction.timestamp) - DELETION_RETENTION_DAYS * MILLISECONDS_PER_DAY;
  for (const { habitId, detectedAt, isPurged } of await deletions.listAll()) {
    if (isPurged || Date.parse(detectedAt) > cutoff) continue;
    const [stored] = await habits.findMany([{ id: habitId }]);
    // A deletion that has not been uploaded keeps its record, so that it still reaches the cloud.
    await (stored?.isPending
      ? transaction.removeHabitContent(habitId)
      : transaction.removeHabit(habitId));
    await deletions.markPurged(habitId);
  }
};

/** Copies a habit and its content, as pending records, to the first id that is not purged. */
async function copyToDerivedId(transaction: RecordsTransaction, habit: Habit) {
  const { deletions, entries, notes, reminders } = transaction.repositories;
  const purgedIds = await deletions.listCloudPurgedIds();
  // Ids and timestamps depend on the records alone, so devices that each make a copy converge.
  let habitId = habit.id;
  let copiedReminders = await reminders.listByHabit(habit.id);
  while (purgedIds.has(habitId)) {
    habitId = deriveId(habitId);
    copiedReminders = copiedReminders.map((item) => ({ ...item, id: deriveId(item.id) }));
  }
  const assignHabitId = <Item>(items: Item[]) => items.map((item) => ({ ...item, habitId }));

  await transaction.mergeImported('habits', [{ ...habit, id: habitId }]);
  await transaction.mergeImported('entries', assignHabitId(await entries.listByHabit(habit.id)));
  await transaction.mergeImported('notes', assignHabitId(await notes.listByHabit(habit.id)));
  await transaction.mergeImported('reminders', assignHabitId(copiedReminders));
}

/** Applies the cloud's permanent tombstone. A live copy with unsent changes moves to a new id. */
export function applyCloudPurge(habitId: string): Command {
  return async (transaction) => {
    const { deletions, habits } = transaction.repositories;
    if (!(await deletions.addCloudPurgedId(habitId))) return;
    const habit = await habits.find({ id: habitId });
    if (habit?.deletedAt === null && (await deletions.hasPendingRecords(habitId))) {
      await copyToDerivedId(transaction, habit);
    }
    await transaction.removeHabit(habitId);
  };
}
