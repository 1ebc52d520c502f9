import Papa from 'papaparse';

import type { LocalDate } from '../../domain/calendar';
import type { RecordSet } from '../../domain/records';
import { createUiYielder } from '../core/yieldToUi';
import { visitInChunks } from './chunkedLoop';
import type { FileChunks } from './fileAccess';
import type { FileLimits } from './fileLimits';
import { encodeSegments, encodeText, splitIntoParts } from './fileSegments';
import { FORMULA_PATTERN, getHabitLabels, SKIPPED_CELL } from './spreadsheetText';

/** Without the byte order mark, Excel reads the file in the system's legacy encoding. */
const HEADER_LINE = `${Papa.BYTE_ORDER_MARK}date,habit,value,note\r\n`;

interface Row {
  date: LocalDate;
  habit: string;
  value: number | typeof SKIPPED_CELL;
  note: string;
}

function serializeRows(rows: Row[]): string {
  return `${Papa.unparse(rows, { header: false, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns a row for each habit and day with a value, a skip or a note, by habit and then date. */
async function listRows(records: RecordSet, yieldToUi: () => Promise<void>): Promise<Row[]> {
  const labels = getHabitLabels(records.habits);
  const rowsByHabitId = new Map(records.habits.map(({ id }) => [id, new Map<LocalDate, Row>()]));

  function updateRow({ habitId, date }: { habitId: string; date: LocalDate }, cells: Partial<Row>) {
    const habit = labels.get(habitId);
    const rows = rowsByHabitId.get(habitId);
    if (habit === undefined || rows === undefined) return;
    rows.set(date, { date, habit, value: 0, note: '', ...rows.get(date), ...cells });
  }

  await visitInChunks(records.entries, yieldToUi, (entry) => {
    if (entry.skipped) updateRow(entry, { value: SKIPPED_CELL });
    else if (entry.value > 0) updateRow(entry, { value: entry.value });
  });
  await visitInChunks(records.notes, yieldToUi, (note) => {
    if (note.text !== '') updateRow(note, { note: note.text });
  });

  const sortedRows: Row[][] = [];
  for (const rows of rowsByHabitId.values()) {
    sortedRows.push(
      [...rows.values()].sort((first, second) => (first.date < second.date ? -1 : 1)),
    );
    await yieldToUi();
  }
  return sortedRows.flat();
}

/** Returns the spreadsheet of the habits that are not deleted: several files beyond `limits`. */
export async function serializeSpreadsheets(
  records: RecordSet,
  limits: FileLimits,
): Promise<FileChunks[]> {
  const yieldToUi = createUiYielder();
  const segments = await encodeSegments(
    await listRows(records, yieldToUi),
    serializeRows,
    yieldToUi,
  );
  return splitIntoParts(segments, limits).map((part) => [
    encodeText(HEADER_LINE),
    ...part.map((segment) => segment.bytes),
  ]);
}
