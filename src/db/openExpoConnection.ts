import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sqlConnection';

export async function openExpoConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  // The repositories use a fixed set of statements. Preparing each once saves two native calls.
  const statements = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]) {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    return statement.executeAsync<Row>(parameters);
  }

  return {
    execute: (script) => database.execAsync(script),
    async run(sql, parameters = []) {
      await executeStatement(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const result = await executeStatement<Row>(sql, parameters);
      return result.getAllAsync();
    },
  };
}
