import type { Habit } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';

interface HabitDeletion {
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
  /** Records that this device has removed the habit's content. */
  markPurged(habitId: string): Promise<void>;
  /** Returns whether a habit was restored since `markPurged`, and forgets each that was. */
  takeRestoredAfterPurge(): Promise<boolean>;
  /** Returns whether the habit or any of its content waits for upload. */
  hasPendingRecords(habitId: string): Promise<boolean>;
  /** Returns the ids for which the cloud holds a permanent tombstone. */
  listCloudPurgedIds(): Promise<Set<string>>;
  /** Returns false if `habitId` was already recorded. */
  addCloudPurgedId(habitId: string): Promise<boolean>;
  clearCloudPurgedIds(): Promise<void>;
}

interface DeletionRow {
  habit_id: string;
  detected_at: string;
  is_purged: number;
}

// Restoring a habit removes its row of habit_deletions; deleting it again adds an unpurged one.
const RESTORED_AFTER_PURGE = `
  locally_purged_habits
  WHERE habit_id IN (SELECT id FROM habits)
  AND habit_id NOT IN (SELECT habit_id FROM habit_deletions WHERE is_purged = 1)`;

const PENDING_RECORD_QUERY = `
  SELECT 1 FROM habits WHERE id = ?1 AND is_pending = 1
  UNION ALL SELECT 1 FROM entries WHERE habit_id = ?1 AND is_pending = 1
  UNION ALL SELECT 1 FROM notes WHERE habit_id = ?1 AND is_pending = 1
  UNION ALL SELECT 1 FROM reminders WHERE habit_id = ?1 AND is_pending = 1
  LIMIT 1`;

export function createDeletionRepository(connection: SqlConnection): DeletionRepository {
  async function hasRows(sql: string, parameters: string[] = []) {
    return (await connection.query(sql, parameters)).length > 0;
  }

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
    async markPurged(habitId) {
      await connection.run('UPDATE habit_deletions SET is_purged = 1 WHERE habit_id = ?', [
        habitId,
      ]);
      await connection.run('INSERT OR IGNORE INTO locally_purged_habits VALUES (?)', [habitId]);
    },
    async takeRestoredAfterPurge() {
      if (!(await hasRows(`SELECT 1 FROM ${RESTORED_AFTER_PURGE}`))) return false;
      await connection.run(`DELETE FROM ${RESTORED_AFTER_PURGE}`);
      return true;
    },
    hasPendingRecords: (habitId) => hasRows(PENDING_RECORD_QUERY, [habitId]),
    async listCloudPurgedIds() {
      const rows = await connection.query<{ habit_id: string }>(
        'SELECT habit_id FROM cloud_purged_habits',
      );
      return new Set(rows.map((row) => row.habit_id));
    },
    async addCloudPurgedId(habitId) {
      if (await hasRows('SELECT 1 FROM cloud_purged_habits WHERE habit_id = ?', [habitId])) {
        return false;
      }
      await connection.run('INSERT INTO cloud_purged_habits VALUES (?)', [habitId]);
      return true;
    },
    clearCloudPurgedIds: () => connection.run('DELETE FROM cloud_purged_habits'),
  };
}
