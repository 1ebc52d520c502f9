import { uniq } from 'es-toolkit';

import { compareHabits, type RecordSet } from '../../domain/records';
import { createUiYielder } from '../core/yieldToUi';
import type { RecordsService } from '../records/recordsService';

/**
 * Returns everything that a backup holds, including deleted habits that can still be restored and
 * records whose habit sync has yet to deliver. It reads habit by habit, so that a tap never queues
 * behind the whole history.
 */
export async function readAllRecords(records: Pick<RecordsService, 'read'>): Promise<RecordSet> {
  const { habits, reminders, habitIds } = await records.read(async (repositories) => {
    const deletions = await repositories.deletions.listAll();
    const purgedIds = new Set(
      deletions.filter((item) => item.isPurged).map((item) => item.habitId),
    );
    const storedHabits = await repositories.habits.listAll();
    const entryHabitIds = await repositories.entries.listHabitIds();
    const noteHabitIds = await repositories.notes.listHabitIds();
    return {
      habits: storedHabits.filter((habit) => !purgedIds.has(habit.id)).sort(compareHabits),
      reminders: await repositories.reminders.listAll(),
      habitIds: uniq([...entryHabitIds, ...noteHabitIds]),
    };
  });

  const allRecords: RecordSet = { habits, entries: [], notes: [], reminders };
  const yieldToUi = createUiYielder();
  for (const habitId of habitIds) {
    const entries = await records.read((repositories) => repositories.entries.listByHabit(habitId));
    const notes = await records.read((repositories) => repositories.notes.listByHabit(habitId));
    for (const entry of entries) allRecords.entries.push(entry);
    for (const note of notes) allRecords.notes.push(note);
    await yieldToUi();
  }
  return allRecords;
}
