import { memoize } from 'es-toolkit';

import { visitInChunks } from '../chunkedLoop';
import type { ImportContext } from '../importedFile';
import { type Column, createCellError, getCell } from './columns';
import type { CsvRow } from './csvRows';

type DecimalMark = 'point' | 'comma';

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i,
  comma: /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,\d*)?|,\d+)(?:e[+-]?\d+)?$/i,
};

function parseNumber(text: string, mark: DecimalMark): number | null {
  if (!NUMBER_PATTERNS[mark].test(text)) return null;
  const number = Number(
    mark === 'point' ? text.replace(/[, ']/g, '') : text.replace(/[. ']/g, '').replace(',', '.'),
  );
  return Number.isFinite(number) ? number : null;
}

/** Returns each number that `cell` can mean, by its decimal mark. */
function parseNumberCell(cell: string): Record<DecimalMark, number | null> {
  const text = cell.normalize('NFKC').replace('−', '-').replaceAll('’', "'");
  return { point: parseNumber(text, 'point'), comma: parseNumber(text, 'comma') };
}

interface NumberColumnOptions {
  column: Column;
  /** The mark that the source is known to write, used when no row reveals it. */
  defaultMark?: DecimalMark;
}

/**
 * Returns a function that reads the number of a row. A number such as 1.234 takes its decimal mark
 * from the other `rows`, and is an error when they reveal none, or both.
 */
export async function createNumberReader(
  rows: readonly CsvRow[],
  { column, defaultMark }: NumberColumnOptions,
  context: ImportContext,
): Promise<(row: CsvRow) => number> {
  const parseCell = memoize(parseNumberCell);
  const revealedMarks = new Set<DecimalMark>();
  await visitInChunks(rows, context.yieldToUi, (row) => {
    const { point, comma } = parseCell(getCell(row, column));
    if (point !== null && comma === null) revealedMarks.add('point');
    if (comma !== null && point === null) revealedMarks.add('comma');
  });
  const [firstMark = defaultMark] = revealedMarks;
  const mark = revealedMarks.size > 1 ? undefined : firstMark;

  return (row) => {
    const numbers = parseCell(getCell(row, column));
    const number = (mark && numbers[mark]) ?? numbers.point ?? numbers.comma;
    if (number === null) throw createCellError('invalidNumber', row, column);
    if (mark === undefined && number !== (numbers.comma ?? number)) {
      throw createCellError('ambiguousNumber', row, column);
    }
    return number;
  };
}
