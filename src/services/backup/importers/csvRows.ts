import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

import { checkRecordCount } from '../fileLimits';
import { ImportError, type LineLocation } from '../importError';
import type { ImportContext } from '../importedFile';

export const DELIMITERS = [',', ';', '\t', '|'];

const CHUNK_LENGTH = 64 * 1024;

export interface CsvRow extends LineLocation {
  /** Trimmed. */
  cells: string[];
}

interface CsvOptions {
  delimiter: string;
  /** The file's name inside a zip. */
  member?: string;
}

interface ParsedRow {
  cells: string[];
  /** The index after the row in the parsed text. */
  endIndex: number;
  hasQuoteError: boolean;
}

/** Gives every line the same ending, and lets a quoted cell follow "delimiter, space". */
function normalizeCsv(text: string, delimiter: string): string {
  const unixText = text.replace(/\r\n?/g, '\n');
  if (!unixText.includes(`${delimiter} "`)) return unixText;
  const quotedCell = new RegExp(`(^|${escapeRegExp(delimiter)}) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return unixText.replace(quotedCell, '$1$2');
}

function parseRows(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      rows.push({ cells: data, endIndex: meta.cursor, hasQuoteError: errors.length > 0 });
    },
  });
  return rows;
}

/** Returns the whole rows among about `length` characters from `startIndex`; at least one. */
function parseChunk(text: string, startIndex: number, delimiter: string): ParsedRow[] {
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const rows = parseRows(text.slice(startIndex, startIndex + length), delimiter);
    if (startIndex + length >= text.length) return rows;
    // The end of the chunk may have cut the last row.
    if (rows.length > 1) return rows.slice(0, -1);
  }
}

function countLines(cells: string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    1,
  );
}

/** Returns the cells of the first rows of `text`, without checking them. */
export function peekCsvRows(text: string, delimiter: string): CsvRow[] {
  const rows = parseRows(normalizeCsv(text.slice(0, CHUNK_LENGTH), delimiter), delimiter);
  let nextLine = 1;
  return rows.map(({ cells }) => {
    const line = nextLine;
    nextLine += countLines(cells);
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
}

/** Returns the rows of `text` that hold anything. */
export async function readCsvRows(
  text: string,
  { delimiter, member }: CsvOptions,
  context: ImportContext,
): Promise<CsvRow[]> {
  const csv = normalizeCsv(text, delimiter);
  const rows: CsvRow[] = [];
  let line = 1;
  for (let startIndex = 0; startIndex < csv.length;) {
    const parsedRows = parseChunk(csv, startIndex, delimiter);
    for (const row of parsedRows) {
      if (row.hasQuoteError) {
        throw new ImportError({ type: 'unclosedQuote', location: { line, member } });
      }
      const cells = row.cells.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ line, member, cells });
      line += countLines(row.cells);
    }
    // The header is not a record.
    checkRecordCount(rows.length - 1, context.limits);
    startIndex += parsedRows.at(-1)?.endIndex ?? csv.length;
    await context.yieldToUi();
  }
  return rows;
}

/** Returns `rows` from the first one with several filled cells, or whole if there is none. */
export function skipTitleRows(rows: CsvRow[]): CsvRow[] {
  const index = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  return rows.slice(Math.max(index, 0));
}
