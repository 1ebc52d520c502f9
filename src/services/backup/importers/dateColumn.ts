import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { deburr, memoize, range } from 'es-toolkit';

import { type LocalDate, toDayIndex, toLocalDate } from '../../../domain/calendar';
import { localDateSchema } from '../../../domain/records';
import { visitInChunks } from '../chunkedLoop';
import type { DateOrder, ImportContext } from '../importedFile';
import { type Column, createCellError, getCell } from './columns';
import type { CsvRow } from './csvRows';

const MAX_DATE_LENGTH = 100;
const MONTHS_PER_YEAR = 12;
const LAST_TWO_DIGIT_YEAR_OF_2000S = 69;

/** Spreadsheets count days from here. Five digits from 2 to 7 span 1954 to 2119. */
const SERIAL_EPOCH_DAY = toDayIndex('1899-12-30');
const SERIAL_PATTERN = /^([2-7]\d{4})(?:[.,]\d+)?$/;

const TIME_PATTERN = /(?:T|,? (?:at )?)\d{1,2}:\d\d.*$/;
const YEAR_FIRST_PATTERN =
  /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;
const SHORT_DATE_PATTERN = /^(\d\d)[-/.] ?\d{1,2}[-/.] ?(\d{1,2})\.?$/;

const MONTHS_BY_NAME = new Map(
  [enUS, es].flatMap(({ localize }) =>
    range(MONTHS_PER_YEAR).flatMap((index) => {
      const name = deburr(localize.month(index as 0, { width: 'wide' })).toLowerCase();
      return [name, name.slice(0, 3), name.slice(0, 4)].map((key) => [key, index + 1] as const);
    }),
  ),
);

/** Returns `cell` without its time of day, which never moves the date; empty if it is too long. */
function getDatePart(cell: string): string {
  return cell.length > MAX_DATE_LENGTH ? '' : cell.normalize('NFKC').replace(TIME_PATTERN, '');
}

function toDate(yearText = '', month: string | number = '', day = ''): LocalDate | null {
  const century = Number(yearText) <= LAST_TWO_DIGIT_YEAR_OF_2000S ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return localDateSchema.safeParse(date).data ?? null;
}

/** Reads "31 Jan 2024", "Wednesday, January 31st, 2024", "31-ene-24" and "2024-Jan-31". */
function parseNamedMonthDate(text: string): LocalDate | null {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  // The last name, because the Spanish weekday "mar" comes before the month.
  const month = words.flatMap((word) => MONTHS_BY_NAME.get(word) ?? []).at(-1);
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (month === undefined || second === undefined || otherNumbers.length > 0) return null;
  return first?.length === 4 ? toDate(first, month, second) : toDate(second, month, first);
}

/** Returns each date that `cell` can mean, by the order of its day and month. */
function parseDateCell(cell: string): Record<DateOrder, LocalDate | null> {
  const text = getDatePart(cell);
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year !== undefined) {
    return { dayFirst: toDate(year, second, first), monthFirst: toDate(year, first, second) };
  }
  const yearFirstParts = YEAR_FIRST_PATTERN.exec(text)?.slice(1).filter(Boolean);
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  let date: LocalDate | null;
  if (yearFirstParts) date = toDate(...yearFirstParts);
  else if (serial) date = toLocalDate(SERIAL_EPOCH_DAY + Number(serial));
  else date = parseNamedMonthDate(text);
  return { dayFirst: date, monthFirst: date };
}

/**
 * Returns whether `cells` may be written YY-MM-DD, which would also read as DD-MM-YY. The sign is a
 * last number that takes more values than the first: a history has fewer years than days.
 */
function mayStartWithYear(cells: Iterable<string>): boolean {
  const firstNumbers = new Set<string>();
  const lastNumbers = new Set<string>();
  for (const cell of cells) {
    const [, first, last] = SHORT_DATE_PATTERN.exec(getDatePart(cell)) ?? [];
    if (first === undefined || last === undefined) return false;
    firstNumbers.add(first);
    lastNumbers.add(last);
  }
  return lastNumbers.size > firstNumbers.size;
}

interface DateColumnOptions {
  column: Column;
  /** The order in which the source is known to write dates, used when no row reveals it. */
  defaultOrder?: DateOrder;
}

/**
 * Returns a function that reads the date of a row. The order of day and month comes from the first
 * date in `rows` that allows only one; without such a date, one that allows both is an error.
 */
export async function createDateReader(
  rows: readonly CsvRow[],
  { column, defaultOrder }: DateColumnOptions,
  context: ImportContext,
): Promise<(row: CsvRow) => LocalDate> {
  const datesByCell = new Map<string, ReturnType<typeof parseDateCell>>();
  const parseCell = memoize(parseDateCell, { cache: datesByCell });
  let revealedOrder: DateOrder | undefined;
  await visitInChunks(rows, context.yieldToUi, (row) => {
    const { dayFirst, monthFirst } = parseCell(getCell(row, column));
    if (dayFirst && !monthFirst) revealedOrder ??= 'dayFirst';
    if (monthFirst && !dayFirst) revealedOrder ??= 'monthFirst';
  });
  const [firstRow] = rows;
  if (firstRow && mayStartWithYear(datesByCell.keys())) {
    throw createCellError('ambiguousYear', firstRow, column);
  }
  const order = revealedOrder ?? context.dateOrder ?? defaultOrder;

  return (row) => {
    const dates = parseCell(getCell(row, column));
    if (order === undefined && dates.dayFirst !== dates.monthFirst) {
      throw createCellError('ambiguousDate', row, column);
    }
    const date = dates[order ?? 'dayFirst'];
    if (date === null) throw createCellError('invalidDate', row, column);
    return date;
  };
}
