import type { Habit } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';

export interface HabitDeletion {
  habitId: string;
  /** When this device learned of the deletion. The local purge counts from here. */
  detectedAt: string;
  /** The habit's entries, notes and reminders are gone from this device. */
  isPurged: boolean;
}

export interface DeletionRepository {
  listAll(): Promise<HabitDeletion[]>;
  /** Starts the purge countdown of a newly deleted habit, and cancels that of a live one. */
  track(habit: Pick<Habit, 'id' | 'deletedAt'>, detectedAt: string): Promise<void>;
  markPurged(habitId: string): Promise<void>;
  /** Returns the ids for which the cloud holds a permanent tombstone. */
  listCloudPurgedIds(): Promise<Set<string>>;
  addCloudPurgedId(habitId: string): Promise<void>;
}

interface DeletionRow {
  habit_id: string;
  detected_at: string;
  is_purged: number;
}

export function createDeletionRepository(connection: SqlConnection): DeletionRepository {
  return {
    async listAll() {
      const rows = await connection.query<DeletionRow>('SELECT * FROM habit_deletions');
      return rows.map((row) => ({
        habitId: row.habit_id,
        detectedAt: row.detected_at,
        isPurged: row.is_purged === 1,
      }));
    },
    async track({ id, deletedAt }, detectedAt) {
      await connection.run(
        'DELETE FROM habit_deletions WHERE habit_id = ? AND deleted_at IS NOT ?',
        [id, deletedAt],
      );
      if (deletedAt === null) return;
      await connection.run('INSERT OR IGNORE INTO habit_deletions VALUES (?, ?, ?, 0)', [
        id,
        deletedAt,
        detectedAt,
      ]);
    },
    markPurged: (habitId) =>
      connection.run('UPDATE habit_deletions SET is_purged = 1 WHERE habit_id = ?', [habitId]),
    async listCloudPurgedIds() {
      const rows = await connection.query<{ habit_id: string }>(
        'SELECT habit_id FROM cloud_purged_habits',
      );
      return new Set(rows.map((row) => row.habit_id));
    },
    addCloudPurgedId: (habitId) =>
      connection.run('INSERT OR IGNORE INTO cloud_purged_habits VALUES (?)', [habitId]),
  };
}
