import type { SqlConnection } from '../sqlConnection';

/** Remembers check-ins from widgets and notifications, which can be delivered more than once. */
export interface AppliedCheckInRepository {
  has(checkInId: string): Promise<boolean>;
  /** Returns false if `checkInId` was already recorded. */
  add(checkInId: string): Promise<boolean>;
}

export function createAppliedCheckInRepository(
  connection: SqlConnection,
): AppliedCheckInRepository {
  async function has(checkInId: string): Promise<boolean> {
    const rows = await connection.query('SELECT 1 FROM applied_check_ins WHERE id = ?', [
      checkInId,
    ]);
    return rows.length > 0;
  }

  return {
    has,
    async add(checkInId) {
      if (await has(checkInId)) return false;
      await connection.run('INSERT INTO applied_check_ins VALUES (?)', [checkInId]);
      return true;
    },
  };
}
