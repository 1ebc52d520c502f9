import type { SqlConnection } from '../sqlConnection';

/** Remembers check-ins from widgets and notifications, which can be delivered more than once. */
export interface AppliedCheckInRepository {
  /** Returns false if `checkInId` was already recorded. */
  add(checkInId: string): Promise<boolean>;
}

export function createAppliedCheckInRepository(
  connection: SqlConnection,
): AppliedCheckInRepository {
  return {
    async add(checkInId) {
      const rows = await connection.query('SELECT 1 FROM applied_check_ins WHERE id = ?', [
        checkInId,
      ]);
      if (rows.length > 0) return false;
      await connection.run('INSERT INTO applied_check_ins VALUES (?)', [checkInId]);
      return true;
    },
  };
}
