import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/db/sqlConnection';

/** Creates a real in-memory SQLite database for Node, empty or from the bytes of a file. */
export async function createSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

export function openSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(script) {
      database.exec(script);
    },
    async run(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
