import { ImportError } from '../importError';
import type { ImportSource } from '../importedFile';
import { type Column, findColumn } from './columns';
import { type CsvRow, DELIMITERS, peekCsvRows } from './csvRows';

/** How many title and empty rows may stand above the header. */
const MAX_HEADER_INDEX = 50;

/** The header names of each column, as `toKeyword` spells them. Earlier names win. */
const KEYWORDS = {
  date: ['calendardate', 'entrydate', 'date', 'fecha', 'day', 'dia'],
  habit: ['habitname', 'habit', 'habito', 'title', 'name', 'nombre', 'task', 'activity'],
  value: [
    'value',
    'valor',
    'quantity',
    'amount',
    'cantidad',
    'count',
    'done',
    'completed',
    'status',
  ],
  note: ['commenttext', 'note', 'notes', 'nota', 'notas', 'comment', 'comments'],
  taskId: ['taskid'],
  entryType: ['entrytype'],
  description: ['habitdescription'],
} as const;

/** Header names that only Loop's Habits.csv has. */
const LOOP_KEYWORDS = ['frequencynumerator', 'numrepetitions'];

/** Where a table keeps what, and which app wrote it. */
export interface TableLayout {
  source: Extract<ImportSource, 'habitBull' | 'streaks' | 'table'>;
  delimiter: string;
  header: CsvRow;
  columns: Record<'date' | 'habit', Column> & Record<keyof typeof KEYWORDS, Column | undefined>;
}

function getSource(header: CsvRow): TableLayout['source'] {
  if (findColumn(header, KEYWORDS.entryType)) return 'streaks';
  return findColumn(header, ['calendardate']) ? 'habitBull' : 'table';
}

function readLayout(header: CsvRow, delimiter: string): TableLayout | undefined {
  const date = findColumn(header, KEYWORDS.date);
  const habit = findColumn(header, KEYWORDS.habit);
  if (date === undefined || habit === undefined) return undefined;
  const columns = {
    date,
    habit,
    value: findColumn(header, KEYWORDS.value),
    note: findColumn(header, KEYWORDS.note),
    taskId: findColumn(header, KEYWORDS.taskId),
    entryType: findColumn(header, KEYWORDS.entryType),
    description: findColumn(header, KEYWORDS.description),
  };
  return { source: getSource(header), delimiter, header, columns };
}

/** Finds the first row that names a date and a habit column, under any delimiter. */
export function findTableLayout(text: string): TableLayout {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    peekCsvRows(text, delimiter)
      .slice(0, MAX_HEADER_INDEX + 1)
      .map((row) => ({ row, delimiter })),
  ).sort((first, second) => first.row.line - second.row.line);

  for (const { row, delimiter } of candidates) {
    const layout = readLayout(row, delimiter);
    if (layout !== undefined) return layout;
  }
  if (candidates.some(({ row }) => findColumn(row, LOOP_KEYWORDS))) {
    throw new ImportError({ type: 'unzippedLoopFile' });
  }
  for (const { row } of candidates) {
    const hasDate = findColumn(row, KEYWORDS.date) !== undefined;
    if (row.cells.length > 1 && (hasDate || findColumn(row, KEYWORDS.habit))) {
      const field = hasDate ? 'habit' : 'date';
      throw new ImportError({ type: 'missingColumn', field, location: { line: row.line } });
    }
  }
  throw new ImportError({ type: 'unknownTable' });
}
