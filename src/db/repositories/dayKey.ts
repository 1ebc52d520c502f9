import { toDayIndex } from '../../domain/calendar';
import type { Entry } from '../../domain/records';

/** Identifies an entry or a note. */
export type DayKey = Pick<Entry, 'habitId' | 'date'>;

/** The part of a table mapping that entries and notes share. */
export const DAY_KEY_MAPPING = {
  keyPrefixColumns: ['habit_id'],
  keyColumn: 'day_index',
  habitIdColumn: 'habit_id',
  toKeyPrefix: ({ habitId }: DayKey): string[] => [habitId],
  toKeyValue: ({ date }: DayKey): number => toDayIndex(date),
} as const;
