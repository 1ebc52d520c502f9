import { sumBy } from 'es-toolkit';

import type { EntryRepository } from '../../db/repositories/entryRepository';
import type { DayIndex } from '../../domain/calendar';
import { applyEntries, EMPTY_HISTORY, type EntryHistory } from '../../domain/entryHistory';
import { compareHabits } from '../../domain/records';
import { type HabitSummary, summarizeHabit } from '../../domain/summary';
import { createUiYielder } from '../core/yieldToUi';
import type { RecordsService } from '../records/recordsService';
import type { Adjustment, ImportedFile } from './importedFile';
import { type HabitContent, type ImportMode, planImport, type PlannedHabit } from './importPlan';

export interface HabitPreview {
  /** The habit as each mode leaves it. It can be deleted, when the deletion is the newer edit. */
  summaries: Record<ImportMode, HabitSummary>;
  isStored: boolean;
  adjustments: Adjustment[];
}

/** Cleared entries and notes are not counted. */
export interface RecordCounts {
  habitCount: number;
  entryCount: number;
  noteCount: number;
}

export interface ImportPreview extends RecordCounts {
  file: ImportedFile;
  /** The file's habits that are not deleted, in list order. */
  habits: HabitPreview[];
  /** Stored habits that Replace would delete. */
  removedHabitCount: number;
  /** False for one part of a split export, and for a file without habits. */
  canReplace: boolean;
}

export function countContent({ entries, notes }: HabitContent): Omit<RecordCounts, 'habitCount'> {
  return {
    entryCount: entries.filter((entry) => entry.value > 0 || entry.skipped).length,
    noteCount: notes.filter((note) => note.text !== '').length,
  };
}

/** A stored habit that keeps its goal needs no word on the goal assumed for a new one. */
function listApplicableAdjustments({ adjustments, keepsSettings }: PlannedHabit): Adjustment[] {
  const settingTypes = ['assumedOnceADay', 'assumedCount', 'nameShortened'];
  return adjustments.filter(({ type }) => !keepsSettings || !settingTypes.includes(type));
}

async function loadMergedHistory(
  repository: EntryRepository,
  { habit, entries }: PlannedHabit,
): Promise<EntryHistory> {
  // One part of a split export has no entries for most of its habits.
  const storedEntries = entries.length > 0 ? await repository.listByHabit(habit.id) : [];
  const storedUpdatedAts = new Map(storedEntries.map((entry) => [entry.date, entry.updatedAt]));
  const newerEntries = entries.filter(
    (entry) => entry.updatedAt > (storedUpdatedAts.get(entry.date) ?? ''),
  );
  return applyEntries(await repository.loadHistory(habit.id), newerEntries);
}

function previewHabit(
  planned: PlannedHabit,
  mergedHistory: EntryHistory,
  today: DayIndex,
): HabitPreview {
  const { habit, storedHabit, entries } = planned;
  const newerHabit = storedHabit && storedHabit.updatedAt >= habit.updatedAt ? storedHabit : habit;
  return {
    summaries: {
      merge: summarizeHabit(newerHabit, mergedHistory, today),
      replace: summarizeHabit(habit, applyEntries(EMPTY_HISTORY, entries), today),
    },
    isStored: storedHabit !== undefined,
    adjustments: listApplicableAdjustments(planned),
  };
}

/** Works out what Merge and Replace would each do with `file`. It changes nothing. */
export async function previewImport(
  records: Pick<RecordsService, 'read'>,
  file: ImportedFile,
  today: DayIndex,
): Promise<ImportPreview> {
  const yieldToUi = createUiYielder();
  const plan = await records.read((repositories) => planImport(repositories, file, yieldToUi));
  const liveHabits = plan.habits
    .filter(({ habit }) => habit.deletedAt === null)
    .sort((first, second) => compareHabits(first.habit, second.habit));

  const habits: HabitPreview[] = [];
  for (const planned of liveHabits) {
    const mergedHistory = await records.read(({ entries }) => loadMergedHistory(entries, planned));
    habits.push(previewHabit(planned, mergedHistory, today));
    await yieldToUi();
  }
  const counts = liveHabits.map(countContent);
  const newlyDeletedHabits = plan.habits.filter(
    ({ habit, storedHabit }) => habit.deletedAt !== null && storedHabit?.deletedAt === null,
  );
  return {
    file,
    habits,
    habitCount: habits.length,
    entryCount: sumBy(counts, (count) => count.entryCount),
    noteCount: sumBy(counts, (count) => count.noteCount),
    removedHabitCount: plan.missingHabits.length + newlyDeletedHabits.length,
    canReplace: file.part === null && habits.length > 0,
  };
}
