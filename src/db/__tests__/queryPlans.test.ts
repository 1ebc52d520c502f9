import { createSqlJsDatabase, openSqlJsConnection } from '../../../dev/node/openSqlJsConnection';
import { buildEntry, buildHabit, TODAY } from '../../../test/support/builders';
import { migrateDatabase } from '../migrations';
import { createEntryRepository, type EntryRepository } from '../repositories/entryRepository';
import type { SqlConnection, SqlValue } from '../sqlConnection';

const INSERT_146_000_ENTRIES = `
  WITH RECURSIVE numbers(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers WHERE n < 145999)
  INSERT INTO entries
  SELECT 'habit-' || (n / 2920), 43000 + n % 2920, 1, 0, n, '2027-01-01T00:00:00.000Z', n % 2
  FROM numbers`;

const entry = buildEntry(buildHabit({ id: 'habit-7' }), TODAY);
let connection: SqlConnection;

beforeAll(async () => {
  connection = openSqlJsConnection(await createSqlJsDatabase());
  await migrateDatabase(connection);
  await connection.execute(INSERT_146_000_ENTRIES);
});

/** Returns the query plan of the statements that `operation` would run. */
async function explainOperation(operation: (entries: EntryRepository) => Promise<unknown>) {
  const steps: string[] = [];
  async function recordPlan(sql: string, parameters?: SqlValue[]) {
    const rows = await connection.query<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    steps.push(...rows.map((row) => row.detail));
  }
  await operation(
    createEntryRepository({
      execute: recordPlan,
      run: recordPlan,
      query: (sql, parameters) => recordPlan(sql, parameters).then(() => []),
    }),
  );
  return steps.join('\n');
}

it('finds entries in a range of the primary key', async () => {
  const plan = await explainOperation((entries) => entries.findMany([entry]));
  expect(plan).toContain('USING PRIMARY KEY (habit_id=? AND day_index>? AND day_index<?)');
});

it('acknowledges entries by their whole primary key', async () => {
  const plan = await explainOperation((entries) => entries.acknowledge([entry]));
  expect(plan).toContain('USING PRIMARY KEY (habit_id=? AND day_index=?)');
});

it('lists the entries of a habit without sorting', async () => {
  const plan = await explainOperation((entries) => entries.listByHabit(entry.habitId));
  expect(plan).toBe('SEARCH entries USING PRIMARY KEY (habit_id=?)');
});

it('reads the first pending page from the pending index without sorting', async () => {
  const plan = await explainOperation((entries) => entries.listPending(500));
  expect(plan).toBe('SEARCH entries USING INDEX pending_entries (is_pending=?)');
});

it('seeks to a later pending page in the pending index', async () => {
  const plan = await explainOperation((entries) => entries.listPending(500, entry));
  expect(plan).toBe(
    'SEARCH entries USING INDEX pending_entries (is_pending=? AND (habit_id,day_index)>(?,?))',
  );
});

it('counts pending entries from the pending index', async () => {
  const plan = await explainOperation((entries) => entries.countPending());
  expect(plan).toContain('COVERING INDEX pending_entries');
});

it('groups histories without sorting', async () => {
  expect(await explainOperation((entries) => entries.loadHistories())).toBe('SCAN entries');
});
