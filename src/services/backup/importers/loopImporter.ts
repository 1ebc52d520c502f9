import { checkRecordCount } from '../fileLimits';
import { ImportError } from '../importError';
import type { ImportContext, ImportedFile } from '../importedFile';
import { createUniqueNamer, toNameKey } from '../spreadsheetText';
import {
  type Column,
  createCellError,
  findColumn,
  getCell,
  getRequiredCell,
  toKeyword,
} from './columns';
import { convertHabits } from './convertHabits';
import { type CsvRow, DELIMITERS, readCsvRows, skipTitleRows } from './csvRows';
import { decodeText } from './decodeText';
import { addCheckmarks } from './loopCheckmarks';
import { createSourceHabit, type SourceGoal, type SourceHabit } from './sourceHabit';
import { readZipMembers } from './zipArchive';

// The root Checkmarks.csv is left out: several versions of Loop write it wrongly.
const MEMBER_PATTERN = /(?:^|\/)(?:Habits\.csv|(\d{3,})(?: [^/]*)?\/Checkmarks\.csv)$/;

const FIRST_CELL_LENGTH = 40;

/** Loop writes commas, and a spreadsheet may change them. No first cell contains a delimiter. */
function findDelimiter(text: string): string {
  const characters = [...text.slice(0, FIRST_CELL_LENGTH)];
  return characters.find((character) => DELIMITERS.includes(character)) ?? ',';
}

function findHabitColumns(header: CsvRow) {
  function getColumn(field: string, ...otherNames: string[]): Column {
    const column = findColumn(header, [field, ...otherNames].map(toKeyword));
    if (column !== undefined) return column;
    const location = { line: header.line, member: header.member };
    throw new ImportError({ type: 'missingColumn', field, location });
  }
  return {
    position: getColumn('Position'),
    name: getColumn('Name'),
    times: getColumn('FrequencyNumerator', 'NumRepetitions'),
    dayCount: getColumn('FrequencyDenominator', 'Interval'),
    type: findColumn(header, ['type']),
    question: findColumn(header, ['question']),
    description: findColumn(header, ['description']),
    colour: findColumn(header, ['color']),
    unit: findColumn(header, ['unit']),
    targetType: findColumn(header, ['targettype']),
    targetValue: findColumn(header, ['targetvalue']),
    archived: findColumn(header, ['archived']),
  };
}

type HabitColumns = ReturnType<typeof findHabitColumns>;

function readNumber(row: CsvRow, column: Column, minimum: number): number {
  // Loop groups no digits, so a comma can only be the decimal mark of the phone's language.
  const number = Number(getRequiredCell(row, column).replace(',', '.'));
  if (Number.isFinite(number) && number >= minimum) return number;
  throw createCellError('invalidNumber', row, column);
}

function readGoal(row: CsvRow, columns: HabitColumns): SourceGoal {
  const times = readNumber(row, columns.times, 1);
  const dayCount = readNumber(row, columns.dayCount, 1);
  const habitType = toKeyword(getCell(row, columns.type));
  if (habitType !== 'numerical' || columns.targetValue === undefined) {
    return { type: 'frequency', dailyTarget: habitType === 'yesno' ? 1 : null, times, dayCount };
  }
  return {
    type: toKeyword(getCell(row, columns.targetType)) === 'atmost' ? 'atMost' : 'atLeast',
    amount: readNumber(row, columns.targetValue, 0),
    dayCount: times >= dayCount ? 1 : dayCount,
  };
}

function readHabit(row: CsvRow, columns: HabitColumns, key: string): SourceHabit {
  return createSourceHabit({
    key,
    name: getCell(row, columns.name),
    colour: getCell(row, columns.colour),
    unit: getCell(row, columns.unit) || null,
    isArchived: toKeyword(getCell(row, columns.archived)) === 'true',
    goal: readGoal(row, columns),
    hasDescription: getCell(row, columns.question) + getCell(row, columns.description) !== '',
  });
}

/** Reads the CSV zip of Loop Habit Tracker. */
export async function importLoop(bytes: Uint8Array, context: ImportContext): Promise<ImportedFile> {
  const members = await readZipMembers(bytes, MEMBER_PATTERN, context);
  let rowCount = 0;
  async function readMember([member, content]: [string, Uint8Array]) {
    const text = decodeText(content);
    const rows = await readCsvRows(text, { delimiter: findDelimiter(text), member }, context);
    rowCount += rows.length;
    checkRecordCount(rowCount, context.limits);
    return rows;
  }

  const habitsMember = [...members].find(([path]) => path.endsWith('Habits.csv'));
  if (habitsMember === undefined) throw new ImportError({ type: 'unknownZip' });
  const [header, ...habitRows] = skipTitleRows(await readMember(habitsMember));
  if (header === undefined) {
    throw new ImportError({ type: 'emptyFile', location: { line: 1, member: habitsMember[0] } });
  }
  const columns = findHabitColumns(header);
  const checkmarksByPosition = new Map(
    [...members].map((member) => [Number(MEMBER_PATTERN.exec(member[0])?.[1]), member]),
  );

  const getUniqueName = createUniqueNamer();
  const habits: SourceHabit[] = [];
  for (const row of habitRows) {
    const key = toNameKey(getUniqueName(getRequiredCell(row, columns.name)));
    const habit = readHabit(row, columns, key);
    const checkmarks = checkmarksByPosition.get(readNumber(row, columns.position, 0));
    if (checkmarks === undefined) habit.adjustments.push({ type: 'historyMissing' });
    else await addCheckmarks(habit, await readMember(checkmarks), context);
    habits.push(habit);
    await context.yieldToUi();
  }
  return convertHabits('loop', habits, context);
}
