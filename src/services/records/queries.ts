import type { Repositories } from '../../db/repositories';
import { type DayIndex, MILLISECONDS_PER_DAY, toDayIndex } from '../../domain/calendar';
import { DELETION_RETENTION_DAYS, type Habit } from '../../domain/records';

export interface DeletedHabit {
  habit: Habit;
  /** When this device will purge it, in epoch milliseconds. */
  purgeAt: number;
}

/** Returns the habit's non-empty notes by day. */
export async function loadNotes(
  repositories: Repositories,
  habitId: string,
): Promise<Map<DayIndex, string>> {
  const notes = await repositories.notes.listByHabit(habitId);
  return new Map(
    notes.filter((note) => note.text !== '').map((note) => [toDayIndex(note.date), note.text]),
  );
}

/** Returns the deleted habits that can still be restored whole, latest deletion first. */
export async function listDeletedHabits(repositories: Repositories): Promise<DeletedHabit[]> {
  const deletedHabits: DeletedHabit[] = [];
  for (const { habitId, detectedAt, isPurged } of await repositories.deletions.listAll()) {
    const habit = isPurged ? undefined : await repositories.habits.find({ id: habitId });
    const purgeAt = Date.parse(detectedAt) + DELETION_RETENTION_DAYS * MILLISECONDS_PER_DAY;
    if (habit !== undefined) deletedHabits.push({ habit, purgeAt });
  }
  return deletedHabits.sort((first, second) => second.purgeAt - first.purgeAt);
}
