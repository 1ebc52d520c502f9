import { toDayIndex, toLocalDate } from '../../domain/calendar';
import type { DayNote } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';
import { DAY_KEY_MAPPING, type DayKey } from './dayKey';
import { createRecordRepository, type RecordRepository } from './recordRepository';

export type NoteRepository = RecordRepository<DayNote, DayKey>;

export function createNoteRepository(connection: SqlConnection): NoteRepository {
  return createRecordRepository(connection, {
    tableName: 'notes',
    ...DAY_KEY_MAPPING,
    columns: ['habit_id', 'day_index', 'text', 'id', 'updated_at'],
    toRow: (note: DayNote) => ({
      habit_id: note.habitId,
      day_index: toDayIndex(note.date),
      text: note.text,
      id: note.id,
      updated_at: note.updatedAt,
    }),
    fromRow: (row) => ({
      id: row.id,
      habitId: row.habit_id,
      date: toLocalDate(row.day_index),
      text: row.text,
      updatedAt: row.updated_at,
    }),
  });
}
