import { toDayIndex } from '../../domain/calendar';
import type { Entry } from '../../domain/records';
import type { SqlValue } from '../sqlConnection';

/** Identifies an entry or a note. */
export type DayKey = Pick<Entry, 'habitId' | 'date'>;

/** The part of a table mapping that entries and notes share. */
export const DAY_KEY_MAPPING = {
  keyColumns: ['habit_id', 'day_index'],
  habitIdColumn: 'habit_id',
  toKeyValues: ({ habitId, date }: DayKey): SqlValue[] => [habitId, toDayIndex(date)],
} as const;
