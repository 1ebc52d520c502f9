export type SqlValue = string | number | null;

/** An open SQLite connection. Callers run one statement at a time. */
export interface SqlConnection {
  /** Runs any number of statements without parameters. */
  execute(script: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Runs `work` in a transaction, and rolls back if it throws. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide `error`.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
