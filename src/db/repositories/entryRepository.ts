import { toDayIndex, toLocalDate } from '../../domain/calendar';
import {
  applyEntryColumns,
  EMPTY_HISTORY,
  EntryFlag,
  type EntryHistory,
  toEntryFlags,
} from '../../domain/entryHistory';
import type { Entry } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';
import { DAY_KEY_MAPPING, type DayKey } from './dayKey';
import { createRecordRepository, type RecordRepository } from './recordRepository';

export interface EntryRepository extends RecordRepository<Entry, DayKey> {
  loadHistory(habitId: string): Promise<EntryHistory>;
  /** Returns every history by habit id, also those whose habit sync has yet to deliver. */
  loadHistories(): Promise<Map<string, EntryHistory>>;
}

function toRow(entry: Entry) {
  return {
    habit_id: entry.habitId,
    day_index: toDayIndex(entry.date),
    value: entry.value,
    flags: toEntryFlags(entry),
    id: entry.id,
    updated_at: entry.updatedAt,
  };
}

function fromRow(row: ReturnType<typeof toRow>): Entry {
  return {
    id: row.id,
    habitId: row.habit_id,
    date: toLocalDate(row.day_index),
    value: row.value,
    rescued: (row.flags & EntryFlag.Rescued) !== 0,
    skipped: (row.flags & EntryFlag.Skipped) !== 0,
    updatedAt: row.updated_at,
  };
}

// One aggregated row a habit crosses the native boundary far faster than an object for each entry.
const SELECT_HISTORY = `
  SELECT habit_id,
         json_group_array(day_index) AS days,
         json_group_array(value) AS "values",
         json_group_array(flags) AS flags
  FROM entries`;

type HistoryRow = Record<'habit_id' | 'days' | 'values' | 'flags', string>;

function toHistory(row: HistoryRow): EntryHistory {
  return applyEntryColumns(EMPTY_HISTORY, {
    days: JSON.parse(row.days) as number[],
    values: JSON.parse(row.values) as number[],
    flags: JSON.parse(row.flags) as number[],
  });
}

export function createEntryRepository(connection: SqlConnection): EntryRepository {
  return {
    ...createRecordRepository(connection, {
      tableName: 'entries',
      ...DAY_KEY_MAPPING,
      columns: ['habit_id', 'day_index', 'value', 'flags', 'id', 'updated_at'],
      toRow,
      fromRow,
    }),
    async loadHistory(habitId) {
      const sql = `${SELECT_HISTORY} WHERE habit_id = ? GROUP BY habit_id`;
      const [row] = await connection.query<HistoryRow>(sql, [habitId]);
      return row === undefined ? EMPTY_HISTORY : toHistory(row);
    },
    async loadHistories() {
      const rows = await connection.query<HistoryRow>(`${SELECT_HISTORY} GROUP BY habit_id`);
      return new Map(rows.map((row) => [row.habit_id, toHistory(row)]));
    },
  };
}
