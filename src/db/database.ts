import { migrateDatabase } from './migrations';
import { createRepositories, type Repositories } from './repositories';
import { runInTransaction, type SqlConnection } from './sqlConnection';
import { createTaskQueue } from './taskQueue';

type Work<Result> = (repositories: Repositories) => Promise<Result>;

/**
 * Queues all access, so that no statement runs inside another caller's transaction. `work` must
 * not call `read` or `transact`: it would wait for itself.
 */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  transact<Result>(work: Work<Result>): Promise<Result>;
}

interface OpenDatabase {
  connection: SqlConnection;
  repositories: Repositories;
}

/** The first call opens and migrates the database. If that fails, the next call tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueue = createTaskQueue();
  let openDatabase: OpenDatabase | undefined;

  async function openAndMigrate(): Promise<OpenDatabase> {
    const connection = await openConnection();
    // Large pages make whole histories faster to read and write. Only a new file takes the size.
    await connection.execute('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL');
    await migrateDatabase(connection);
    return { connection, repositories: createRepositories(connection) };
  }

  function runExclusive<Result>(work: (database: OpenDatabase) => Promise<Result>) {
    return enqueue(async () => work((openDatabase ??= await openAndMigrate())));
  }

  return {
    read: (work) => runExclusive(({ repositories }) => work(repositories)),
    transact: (work) =>
      runExclusive(({ connection, repositories }) =>
        runInTransaction(connection, () => work(repositories)),
      ),
  };
}
