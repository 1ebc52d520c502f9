import { visitInChunks } from '../chunkedLoop';
import type { ImportContext } from '../importedFile';
import { type Column, createCellError, findColumn, getCell } from './columns';
import { type CsvRow, skipTitleRows } from './csvRows';
import { createDateReader } from './dateColumn';
import { addSourceDay, type SourceDay, type SourceHabit } from './sourceHabit';

/** Loop stores a numeric habit's amounts as whole thousandths. */
const UNITS_PER_AMOUNT = 1000;
const UNIT_COUNT_PATTERN = /^\d{1,15}(\.0)?$|^\d(\.\d+)?e\+?\d\d?$/i;

type DayState = Omit<SourceDay, 'note'>;

const DAY_STATES: [name: string, code: string, state: DayState][] = [
  ['UNKNOWN', '-1', { amount: null, isSkipped: false }],
  ['NO', '0', { amount: 0, isSkipped: false }],
  // Filled in by the schedule, not checked in by the user.
  ['YES_AUTO', '1', { amount: null, isSkipped: false }],
  ['YES_MANUAL', '2', { amount: 1, isSkipped: false }],
  ['SKIP', '3', { amount: 0, isSkipped: true }],
];

const DAY_STATES_BY_CELL = new Map(
  DAY_STATES.flatMap(([name, code, state]) => [name, code].map((cell) => [cell, state] as const)),
);

interface CheckmarkTable {
  rows: CsvRow[];
  dateColumn: Column;
  valueColumn: Column;
  readNote(row: CsvRow): string;
}

function readTable(allRows: CsvRow[]): CheckmarkTable {
  const [header, ...rows] = skipTitleRows(allRows);
  const dateColumn = header && findColumn(header, ['date']);
  const valueColumn = header && findColumn(header, ['value']);
  if (!header || !dateColumn || !valueColumn) {
    // Versions before 2.3.1 write no header and no notes.
    return {
      rows: allRows,
      dateColumn: { name: 'Date', index: 0 },
      valueColumn: { name: 'Value', index: 1 },
      readNote: () => '',
    };
  }
  const noteColumn = findColumn(header, ['notes']);
  // Cells beyond the header are the rest of a note whose commas were not quoted.
  const readNote = (row: CsvRow) =>
    [getCell(row, noteColumn), ...row.cells.slice(header.cells.length)].filter(Boolean).join(', ');
  return { rows, dateColumn, valueColumn, readNote };
}

function readDayState(row: CsvRow, column: Column): DayState {
  const cell = getCell(row, column);
  const state = DAY_STATES_BY_CELL.get(cell.toUpperCase());
  if (state !== undefined) return state;
  if (!UNIT_COUNT_PATTERN.test(cell)) throw createCellError('invalidNumber', row, column);
  return { amount: Number(cell) / UNITS_PER_AMOUNT, isSkipped: false };
}

/** Adds the rows of a habit's own Checkmarks.csv to its days. */
export async function addCheckmarks(
  habit: SourceHabit,
  allRows: CsvRow[],
  context: ImportContext,
): Promise<void> {
  const { rows, dateColumn, valueColumn, readNote } = readTable(allRows);
  const readDate = await createDateReader(rows, { column: dateColumn }, context);
  await visitInChunks(rows, context.yieldToUi, (row) => {
    addSourceDay(habit, readDate(row), { ...readDayState(row, valueColumn), note: readNote(row) });
  });
}
