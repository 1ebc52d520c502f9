import { differenceBy } from 'es-toolkit';

import { type LocalDate, toDayIndex, toLocalDate } from '../../domain/calendar';
import { EMPTY_DAY_VALUE, type EntryHistory } from '../../domain/entryHistory';
import type { Entry } from '../../domain/records';
import type { RecordsTransaction } from '../records/recordsTransaction';
import type { HabitContent, PlannedHabit } from './importPlan';

/** Returns the dates on which `history` records something and `entries` has nothing. */
function listMissingDates(
  { firstDay, values, flags }: EntryHistory,
  entries: Entry[],
): LocalDate[] {
  if (values.length === 0) return [];
  const fileDays = new Set(entries.map((entry) => toDayIndex(entry.date)));
  const dates: LocalDate[] = [];
  values.forEach((value, index) => {
    const isRecorded = value > 0 || flags[index] !== 0;
    if (isRecorded && !fileDays.has(firstDay + index)) dates.push(toLocalDate(firstDay + index));
  });
  return dates;
}

/**
 * Returns the habit's stored records that the file lacks, cleared or marked deleted. They are saved
 * rather than removed, because sync never deletes by absence.
 */
export async function listClearedContent(
  { repositories, timestamp }: RecordsTransaction,
  planned: PlannedHabit,
): Promise<HabitContent> {
  const habitId = planned.habit.id;
  const dates = listMissingDates(await repositories.entries.loadHistory(habitId), planned.entries);
  const entries = await repositories.entries.findMany(dates.map((date) => ({ habitId, date })));
  const notes = await repositories.notes.listByHabit(habitId);
  const reminders = planned.keepsSettings ? [] : await repositories.reminders.listByHabit(habitId);
  return {
    entries: entries.flatMap((stored) =>
      stored ? [{ ...stored.record, ...EMPTY_DAY_VALUE }] : [],
    ),
    notes: differenceBy(notes, planned.notes, (note) => note.date)
      .filter((note) => note.text !== '')
      .map((note) => ({ ...note, text: '' })),
    reminders: differenceBy(reminders, planned.reminders, (reminder) => reminder.id)
      .filter((reminder) => reminder.deletedAt === null)
      .map((reminder) => ({ ...reminder, deletedAt: timestamp })),
  };
}
