import type { SqlConnection } from '../sqlConnection';

/** JSON values that stay on the device, such as settings, the entitlement and sync cursors. */
export interface KeyValueRepository {
  /** Returns undefined for a key that was never saved. */
  find(key: string): Promise<unknown>;
  save(key: string, value: unknown): Promise<void>;
}

export function createKeyValueRepository(connection: SqlConnection): KeyValueRepository {
  return {
    async find(key) {
      const [row] = await connection.query<{ json: string }>(
        'SELECT json FROM key_values WHERE key = ?',
        [key],
      );
      return row === undefined ? undefined : (JSON.parse(row.json) as unknown);
    },
    save: (key, value) =>
      connection.run('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]),
  };
}
