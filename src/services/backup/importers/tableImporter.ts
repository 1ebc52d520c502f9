import { memoize } from 'es-toolkit';

import { visitInChunks } from '../chunkedLoop';
import { ImportError } from '../importError';
import {
  type Adjustment,
  type DateOrder,
  type ImportContext,
  type ImportedFile,
  listCountedAdjustments,
} from '../importedFile';
import { toNameKey, unescapeFormula } from '../spreadsheetText';
import { getCell, getRequiredCell } from './columns';
import { convertHabits } from './convertHabits';
import { type CsvRow, readCsvRows } from './csvRows';
import { createDateReader } from './dateColumn';
import { addSourceDay, createSourceHabit, type SourceHabit } from './sourceHabit';
import { findTableLayout, type TableLayout } from './tableLayout';
import { createValueReader, type ValueReader } from './tableValues';

const HABIT_BULL_DATE_PATTERN = /^([1-9]\d?\/[1-9]\d?\/\d{4}|\d{4}-\d\d-\d\d)$/;

/** HabitBull writes M/D/YYYY. Any other spelling comes from a spreadsheet, in an unknown order. */
function getDefaultDateOrder(rows: CsvRow[], layout: TableLayout): DateOrder | undefined {
  const isHabitBullDate = (row: CsvRow) =>
    HABIT_BULL_DATE_PATTERN.test(getCell(row, layout.columns.date));
  return layout.source === 'habitBull' && rows.every(isHabitBullDate) ? 'monthFirst' : undefined;
}

/** A cell beyond the header comes from an unquoted delimiter, which shifts the cells after it. */
function checkCellCount({ cells, line }: CsvRow, header: CsvRow): void {
  if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
    throw new ImportError({ type: 'extraCells', location: { line } });
  }
}

/** A column of checkboxes or formulas also fills the unused rows of a sheet, with FALSE or 0. */
function isUnusedRow(row: CsvRow, { columns }: TableLayout, readValue: ValueReader): boolean {
  const hasOnlyValue = row.cells.every((cell, index) => !cell || index === columns.value?.index);
  return hasOnlyValue && readValue(row).amount === 0;
}

function listIgnoredColumns({ source, header, columns }: TableLayout): Adjustment[] {
  const usedIndexes = Object.values(columns).map((column) => column?.index);
  const names = header.cells.filter((name, index) => name !== '' && !usedIndexes.includes(index));
  // The apps' other columns are their own bookkeeping; a user's may hold what they track.
  return source === 'table' && names.length > 0
    ? [{ type: 'columnsIgnored', columns: names.join(', ') }]
    : [];
}

/** Reads a table with one row for each habit and day: a spreadsheet, HabitBull or Streaks. */
export async function importTable(text: string, context: ImportContext): Promise<ImportedFile> {
  const layout = findTableLayout(text);
  const { source, delimiter, header, columns } = layout;
  const allRows = await readCsvRows(text, { delimiter }, context);
  const bodyRows = allRows.filter((row) => row.line > header.line);
  const readValue = await createValueReader(bodyRows, layout, context);
  const rows = bodyRows.filter((row) => !isUnusedRow(row, layout, readValue));
  const dateOptions = { column: columns.date, defaultOrder: getDefaultDateOrder(rows, layout) };
  const readDate = await createDateReader(rows, dateOptions, context);
  const getNameKey = memoize(toNameKey);

  const habitsByKey = new Map<string, SourceHabit>();
  const remarkCounts = { emptyValues: 0, partialDays: 0 };
  await visitInChunks(rows, context.yieldToUi, (row) => {
    checkCellCount(row, header);
    const date = readDate(row);
    const name = unescapeFormula(getRequiredCell(row, columns.habit));
    const key = getCell(row, columns.taskId) || getNameKey(name);
    const habit = habitsByKey.get(key) ?? createSourceHabit({ key, name });
    habitsByKey.set(key, habit);
    habit.hasDescription ||= getCell(row, columns.description) !== '';

    const { amount, isSkipped, remark } = readValue(row);
    const note = unescapeFormula(getCell(row, columns.note));
    addSourceDay(habit, date, { amount, isSkipped, note });
    if (remark !== undefined) remarkCounts[remark]++;
  });

  const file = await convertHabits(source, [...habitsByKey.values()], context);
  const adjustments = [...listCountedAdjustments(remarkCounts), ...listIgnoredColumns(layout)];
  return { ...file, adjustments };
}
