import { chunk, sumBy } from 'es-toolkit';

import type { RecordByCollection } from '../../domain/records';
import { createUiYielder } from '../core/yieldToUi';
import type { Command } from '../records/recordsService';
import type { RecordsTransaction } from '../records/recordsTransaction';
import { CHUNK_SIZE } from './chunkedLoop';
import { listClearedContent } from './clearedContent';
import type { ImportedFile } from './importedFile';
import { type HabitContent, type ImportMode, planImport, type PlannedHabit } from './importPlan';
import { countContent, type RecordCounts } from './importPreview';

type SaveRecords = RecordsTransaction['saveEdits'];

/** Saves `content` in chunks, and returns the records that `save` did not turn down. */
async function saveContent(
  content: HabitContent,
  save: SaveRecords,
  onChunkSaved: (recordCount: number) => Promise<void>,
): Promise<HabitContent> {
  async function saveList<Name extends keyof HabitContent>(
    name: Name,
    records: RecordByCollection[Name][],
  ) {
    const savedRecords: RecordByCollection[Name][] = [];
    for (const chunkRecords of chunk(records, CHUNK_SIZE)) {
      savedRecords.push(...(await save(name, chunkRecords)));
      await onChunkSaved(chunkRecords.length);
    }
    return savedRecords;
  }
  return {
    entries: await saveList('entries', content.entries),
    notes: await saveList('notes', content.notes),
    reminders: await saveList('reminders', content.reminders),
  };
}

/** Returns whether the habit was saved. */
async function saveHabit(
  transaction: RecordsTransaction,
  { habit, storedHabit }: PlannedHabit,
  mode: ImportMode,
): Promise<boolean> {
  // A purged habit leaves a tombstone that is newer than any file, and must not hide the import.
  const replacesTombstone =
    storedHabit === undefined && (await transaction.repositories.habits.find(habit)) !== undefined;
  const save =
    mode === 'replace' || replacesTombstone ? transaction.saveEdits : transaction.mergeImported;
  return (await save('habits', [habit])).length > 0;
}

function countRecords({ entries, notes, reminders }: HabitContent): number {
  return entries.length + notes.length + reminders.length;
}

/**
 * Imports `file`, and returns how many of its records were written. Merge keeps the newer of each
 * pair. Replace saves the file's records as new edits, so that they win on other devices too.
 * `onProgress` receives a share from 0 to 1.
 */
export function importRecords(
  file: ImportedFile,
  mode: ImportMode,
  onProgress: (share: number) => void,
): Command<RecordCounts> {
  return async (transaction) => {
    const yieldToUi = createUiYielder();
    const plan = await planImport(transaction.repositories, file, yieldToUi);
    const save = mode === 'replace' ? transaction.saveEdits : transaction.mergeImported;
    const totalCount = sumBy([...plan.habits, plan.orphans], countRecords);
    let handledCount = 0;
    function reportChunk(recordCount: number) {
      handledCount += recordCount;
      onProgress(handledCount / totalCount);
      return yieldToUi();
    }

    const counts = { habitCount: 0, entryCount: 0, noteCount: 0 };
    for (const planned of plan.habits) {
      if (mode === 'replace') {
        await saveContent(await listClearedContent(transaction, planned), save, yieldToUi);
      }
      const isHabitSaved = await saveHabit(transaction, planned, mode);
      const { entryCount, noteCount } = countContent(await saveContent(planned, save, reportChunk));
      await yieldToUi();
      if (planned.habit.deletedAt !== null) continue;
      counts.habitCount += Number(isHabitSaved);
      counts.entryCount += entryCount;
      counts.noteCount += noteCount;
    }
    await saveContent(plan.orphans, transaction.mergeImported, reportChunk);

    // Their entries, notes and reminders stay hidden with them, so each can be restored whole.
    if (mode === 'replace') {
      const deletedAt = transaction.timestamp;
      await save(
        'habits',
        plan.missingHabits.map((habit) => ({ ...habit, deletedAt })),
      );
    }
    return counts;
  };
}
