import { deburr } from 'es-toolkit';

import { ImportError, type ImportProblem } from '../importError';
import type { CsvRow } from './csvRows';

export interface Column {
  /** As the header spells it. */
  name: string;
  index: number;
}

/** Returns the form in which header names and keywords are compared: "Entry Date" is "entrydate". */
export function toKeyword(text: string): string {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\s_.:?*"'-]/g, '');
}

/** Returns the column of the first of `keywords` that `header` has. */
export function findColumn(header: CsvRow, keywords: readonly string[]): Column | undefined {
  const headerKeywords = header.cells.map(toKeyword);
  const index = keywords
    .map((keyword) => headerKeywords.indexOf(keyword))
    .find((columnIndex) => columnIndex >= 0);
  return index === undefined ? undefined : { name: header.cells[index] ?? '', index };
}

/** Returns empty text for a column that the file lacks, or that `row` is too short for. */
export function getCell(row: CsvRow, column: Column | undefined): string {
  return (column && row.cells[column.index]) ?? '';
}

type CellProblemType = Extract<ImportProblem, { field: string; value: string }>['type'];

export function createCellError(type: CellProblemType, row: CsvRow, column: Column): ImportError {
  const location = { line: row.line, member: row.member };
  const field = column.name;
  const value = getCell(row, column);
  return new ImportError(
    value === '' ? { type: 'missingField', field, location } : { type, field, value, location },
  );
}

export function getRequiredCell(row: CsvRow, column: Column): string {
  const cell = getCell(row, column);
  if (cell === '') throw createCellError('invalidField', row, column);
  return cell;
}
