import { memoize } from 'es-toolkit';

import type { ImportContext } from '../importedFile';
import { SKIPPED_CELL } from '../spreadsheetText';
import { type Column, createCellError, getCell, toKeyword } from './columns';
import type { CsvRow } from './csvRows';
import { createNumberReader } from './numberColumn';
import type { TableLayout } from './tableLayout';

/** What one row says about its day. `remark` marks a row that the preview must count. */
interface RowValue {
  amount: number;
  isSkipped: boolean;
  remark?: 'emptyValues' | 'partialDays';
}

const DONE: RowValue = { amount: 1, isSkipped: false };
const NOT_DONE: RowValue = { amount: 0, isSkipped: false };
const SKIPPED: RowValue = { amount: 0, isSkipped: true };

function mapKeywords(keywords: string[], value: RowValue): [string, RowValue][] {
  return keywords.map((keyword) => [keyword, value]);
}

const CHECK_MARKS = ['✓', '✔', '✔️', '✅'];

const VALUES_BY_WORD = new Map([
  // A spreadsheet saves a checkbox in its own language.
  ...mapKeywords(['true', 'verdadero', 'wahr', 'vrai', 'vero', 'verdadeiro', 'waar'], DONE),
  ...mapKeywords(['false', 'falso', 'falsch', 'faux', 'onwaar'], NOT_DONE),
  ...mapKeywords(['yes', 'y', 'done', 'completed', 'si', 'hecho'], DONE),
  ...mapKeywords(CHECK_MARKS, DONE),
  ...mapKeywords(['no', 'n', 'missed', '✗', '❌'], NOT_DONE),
  ...mapKeywords([SKIPPED_CELL, 'skip'], SKIPPED),
]);

const VALUES_BY_ENTRY_TYPE = new Map([
  ...mapKeywords(['completedmanually', 'completedauto'], DONE),
  ...mapKeywords(['completedmanuallypartial'], { ...NOT_DONE, remark: 'partialDays' }),
  ...mapKeywords(['missedauto', 'missedmanually'], NOT_DONE),
  ...mapKeywords(['skippedmanually', 'skippedauto'], SKIPPED),
]);

export type ValueReader = (row: CsvRow) => RowValue;

async function createValueColumnReader(
  rows: readonly CsvRow[],
  { source, delimiter, columns: { value: column } }: TableLayout,
  context: ImportContext,
): Promise<ValueReader> {
  if (column === undefined) return () => DONE;
  // The apps write commas between cells and points in numbers; a spreadsheet may change both.
  const defaultMark = source !== 'table' && delimiter === ',' ? 'point' : undefined;
  const readNumber = await createNumberReader(rows, { column, defaultMark }, context);
  // Alone, "x" marks a day as done. Beside check marks, it is their opposite.
  const hasCheckMarks = rows.some((row) => CHECK_MARKS.includes(getCell(row, column)));
  const valuesByWord = new Map(VALUES_BY_WORD).set('x', hasCheckMarks ? NOT_DONE : DONE);
  const findWordValue = memoize((cell: string) => valuesByWord.get(toKeyword(cell)));

  return (row) => {
    const cell = getCell(row, column);
    if (cell === '') return { ...NOT_DONE, remark: 'emptyValues' };
    const wordValue = findWordValue(cell);
    if (wordValue !== undefined) return wordValue;
    const amount = readNumber(row);
    if (amount >= 0) return { amount, isSkipped: false };
    if (source === 'habitBull') return NOT_DONE;
    throw createCellError('invalidNumber', row, column);
  };
}

function createEntryTypeReader(column: Column, readQuantity: ValueReader): ValueReader {
  const findTypeValue = memoize((cell: string) => VALUES_BY_ENTRY_TYPE.get(toKeyword(cell)));
  return (row) => {
    const value = findTypeValue(getCell(row, column));
    if (value === undefined) throw createCellError('invalidField', row, column);
    // A completed task counts even when its quantity is absent or below 1.
    return value === DONE ? { ...DONE, amount: Math.max(readQuantity(row).amount, 1) } : value;
  };
}

export async function createValueReader(
  rows: readonly CsvRow[],
  layout: TableLayout,
  context: ImportContext,
): Promise<ValueReader> {
  const readValue = await createValueColumnReader(rows, layout, context);
  const { entryType } = layout.columns;
  return entryType === undefined ? readValue : createEntryTypeReader(entryType, readValue);
}
