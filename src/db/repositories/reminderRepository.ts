import type { Reminder } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';
import { createRecordRepository, type RecordRepository } from './recordRepository';

export type ReminderRepository = RecordRepository<Reminder, Pick<Reminder, 'id'>>;

export function createReminderRepository(connection: SqlConnection): ReminderRepository {
  return createRecordRepository(connection, {
    tableName: 'reminders',
    keyPrefixColumns: [],
    keyColumn: 'id',
    habitIdColumn: 'habit_id',
    columns: ['id', 'habit_id', 'time', 'updated_at', 'deleted_at'],
    toKeyPrefix: () => [],
    toKeyValue: ({ id }: Pick<Reminder, 'id'>) => id,
    toRow: (reminder: Reminder) => ({
      id: reminder.id,
      habit_id: reminder.habitId,
      time: reminder.time,
      updated_at: reminder.updatedAt,
      deleted_at: reminder.deletedAt,
    }),
    fromRow: (row) => ({
      id: row.id,
      habitId: row.habit_id,
      time: row.time,
      updatedAt: row.updated_at,
      deletedAt: row.deleted_at,
    }),
  });
}
