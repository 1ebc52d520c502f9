import { deriveId } from '../../../domain/derivedIds';
import { LIMITS, type RecordSet } from '../../../domain/records';
import { countCharacters, truncateText } from '../../../domain/text';
import { visitInChunks } from '../chunkedLoop';
import { type Adjustment, type ImportContext, listCountedAdjustments } from '../importedFile';
import { scaleAmount } from './convertGoal';
import type { SourceHabit } from './sourceHabit';

interface DayOptions {
  habitId: string;
  /** Amounts are divided by it. */
  factor: number;
  updatedAt: string;
  /** Receives the entries and notes. */
  output: RecordSet;
}

/** Returns a function from a date to a stable UUID. It hashes once, not for each of many days. */
function createDayIdFactory(name: string): (date: string) => string {
  const prefix = deriveId(name).slice(0, -'YYYYMMDD'.length);
  return (date) => prefix + date.replaceAll('-', '');
}

/** Turns the days of `habit` into entries and notes, and returns the adjustments made. */
export async function convertDays(
  habit: SourceHabit,
  { habitId, factor, updatedAt, output }: DayOptions,
  context: ImportContext,
): Promise<Adjustment[]> {
  const createEntryId = createDayIdFactory(`${habitId}:entry`);
  const createNoteId = createDayIdFactory(`${habitId}:note`);
  const unitSuffix = habit.unit === null ? '' : ` ${truncateText(habit.unit, LIMITS.nameLength)}`;
  const counts = { amountsRounded: 0, amountsCapped: 0, notesShortened: 0 };

  function addNote(date: string, note: string, amountLine: string) {
    const maxLength = LIMITS.noteLength - countCharacters(amountLine) - (amountLine ? 1 : 0);
    if (countCharacters(note) > maxLength) counts.notesShortened++;
    const text = `${truncateText(note, maxLength)}\n${amountLine}`.trim();
    output.notes.push({ id: createNoteId(date), habitId, date, text, updatedAt });
  }

  await visitInChunks([...habit.days], context.yieldToUi, ([date, day]) => {
    const amount = day.amount ?? 0;
    const scaledAmount = scaleAmount(amount, factor);
    const value = Math.min(Math.floor(scaledAmount), LIMITS.entryValue);
    if (value > 0 || day.isSkipped) {
      const id = createEntryId(date);
      const skipped = day.isSkipped;
      output.entries.push({ id, habitId, date, value, rescued: false, skipped, updatedAt });
    }

    if (scaledAmount > LIMITS.entryValue) counts.amountsCapped++;
    else if (value !== scaledAmount) counts.amountsRounded++;
    const amountLine = value === amount ? '' : `${amount}${unitSuffix}`;
    if (day.note !== '' || amountLine !== '') addNote(date, day.note, amountLine);
  });
  return listCountedAdjustments({ ...counts, duplicatesJoined: habit.duplicateCount });
}
