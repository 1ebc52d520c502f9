import type { Repositories } from '../../db/repositories';
import { type DayIndex, MILLISECONDS_PER_DAY, toDayIndex } from '../../domain/calendar';
import { DELETION_RETENTION_DAYS, type Habit } from '../../domain/records';

export interface DeletedHabit {
  habit: Habit;
  /** When this device or the cloud can first purge it, in epoch milliseconds. */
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
    const [stored] = isPurged ? [] : await repositories.habits.findMany([{ id: habitId }]);
    if (stored === undefined) continue;
    const { record: habit, isPending } = stored;
    // The cloud counts from the upload, which can be long before this device pulled the deletion.
    const startedAt = !isPending && habit.updatedAt < detectedAt ? habit.updatedAt : detectedAt;
    const purgeAt = Date.parse(startedAt) + DELETION_RETENTION_DAYS * MILLISECONDS_PER_DAY;
    deletedHabits.push({ habit, purgeAt });
  }
  return deletedHabits.sort((first, second) => second.purgeAt - first.purgeAt);
}
