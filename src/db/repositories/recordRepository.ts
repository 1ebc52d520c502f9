import { groupBy, mapValues, range } from 'es-toolkit';

import type { SqlConnection, SqlValue } from '../sqlConnection';

/** Maps one collection to its table. `Key` is the part of a record that identifies it. */
export interface TableMapping<Item extends Key, Key, Row> {
  tableName: string;
  /** One or two columns, of which the first holds text. */
  keyColumns: readonly (keyof Row & string)[];
  habitIdColumn: keyof Row & string;
  /** Every column but `is_pending`. */
  columns: readonly (keyof Row & string)[];
  toKeyValues(key: Key): SqlValue[];
  toRow(record: Item): Row;
  fromRow(row: Row): Item;
}

interface StoredRecord<Item> {
  record: Item;
  isPending: boolean;
}

/** The operations that habits, entries, notes and reminders share. */
export interface RecordRepository<Item, Key = Item> {
  find(key: Key): Promise<Item | undefined>;
  /** Returns the stored record for each of `keys`, in the same order. */
  findMany(keys: readonly Key[]): Promise<(StoredRecord<Item> | undefined)[]>;
  listAll(): Promise<Item[]>;
  listByHabit(habitId: string): Promise<Item[]>;
  /** Returns the id of every habit that has a record here, whether or not the habit is stored. */
  listHabitIds(): Promise<string[]>;
  /** Returns up to `limit` pending records in key order, beginning after `afterKey`. */
  listPending(limit: number, afterKey?: Key): Promise<Item[]>;
  countPending(): Promise<number>;
  save(records: readonly Item[], isPending: boolean): Promise<void>;
  /** Clears `isPending` of each record whose stored `updatedAt` is still the given one. */
  acknowledge(records: readonly Item[]): Promise<void>;
  markAllPending(): Promise<void>;
  removeByHabit(habitId: string): Promise<void>;
}

/** Returns a query that turns one parameter, a JSON array of arrays, into rows. */
function selectJsonRows(columnCount: number): string {
  const columns = range(columnCount).map((index) => `json_extract(item, '$[${index}]')`);
  // Without MATERIALIZED, SQLite converts each array again for every column.
  return `WITH items AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(?))
          SELECT ${columns.join(', ')} FROM items`;
}

// Rows cross the native boundary as JSON text in both directions. That is several times
// faster than value by value, and makes each operation one fixed statement.
export function createRecordRepository<
  Item extends Key & { updatedAt: string },
  Key,
  Row extends Record<string, SqlValue>,
>(connection: SqlConnection, mapping: TableMapping<Item, Key, Row>): RecordRepository<Item, Key> {
  const { tableName, keyColumns, habitIdColumn, columns } = mapping;
  const keyList = keyColumns.join(', ');
  const storedKeyList = keyColumns.map((column) => `${tableName}.${column}`).join(', ');

  const jsonFields = [...columns, 'is_pending']
    .map((column) => `'${column}', ${tableName}.${column}`)
    .join(', ');

  async function queryRows(clauses: string, parameters: SqlValue[]) {
    const rows = await connection.query<{ json: string }>(
      `SELECT json_object(${jsonFields}) AS json FROM ${clauses}`,
      parameters,
    );
    return rows.map(({ json }) => JSON.parse(json) as Row & { is_pending: number });
  }

  async function listWhere(condition: string, parameters: SqlValue[], limit = -1) {
    const clauses = `${tableName} WHERE ${condition} ORDER BY ${keyList} LIMIT ?`;
    return (await queryRows(clauses, [...parameters, limit])).map(mapping.fromRow);
  }

  async function findMany(keys: readonly Key[]) {
    const keyValues = keys.map(mapping.toKeyValues);
    const secondValuesByFirst = mapValues(
      groupBy(keyValues, ([first]) => String(first)),
      (group) => group.map(([, second]) => second),
    );
    const rows = await queryRows(
      `json_each(?) AS first CROSS JOIN json_each(first.value) AS second
       CROSS JOIN ${tableName}
       ON (${storedKeyList}) = (${['first.key', 'second.value'].slice(0, keyColumns.length).join()})`,
      [JSON.stringify(secondValuesByFirst)],
    );
    if (rows.length === 0) return keys.map(() => undefined);
    const rowsByKey = new Map(
      rows.map((row) => [keyColumns.map((column) => row[column]).join(), row]),
    );
    return keyValues.map((values) => {
      const row = rowsByKey.get(values.join());
      return row && { record: mapping.fromRow(row), isPending: row.is_pending === 1 };
    });
  }

  return {
    find: async (key) => (await findMany([key]))[0]?.record,
    findMany,
    listAll: () => listWhere('true', []),
    listByHabit: (habitId) => listWhere(`${habitIdColumn} = ?`, [habitId]),
    async listHabitIds() {
      const rows = await connection.query<{ habit_id: string }>(
        `SELECT DISTINCT ${habitIdColumn} AS habit_id FROM ${tableName}`,
      );
      return rows.map((row) => row.habit_id);
    },
    listPending(limit, afterKey) {
      if (afterKey === undefined) return listWhere('is_pending = 1', [], limit);
      const condition = `is_pending = 1 AND (${keyList}) > (${keyColumns.map(() => '?').join()})`;
      return listWhere(condition, mapping.toKeyValues(afterKey), limit);
    },
    async countPending() {
      const [row] = await connection.query<{ row_count: number }>(
        `SELECT count(*) AS row_count FROM ${tableName} WHERE is_pending = 1`,
      );
      return row?.row_count ?? 0;
    },
    async save(records, isPending) {
      if (records.length === 0) return;
      const rows = records.map(mapping.toRow).map((row) => columns.map((column) => row[column]));
      await connection.run(
        `INSERT OR REPLACE INTO ${tableName} (${columns.join(', ')}, is_pending)
         SELECT *, ? FROM (${selectJsonRows(columns.length)})`,
        [Number(isPending), JSON.stringify(rows)],
      );
    },
    acknowledge(records) {
      const versions = records.map((record) => [...mapping.toKeyValues(record), record.updatedAt]);
      return connection.run(
        `UPDATE ${tableName} SET is_pending = 0 WHERE (${keyList}, updated_at) IN
         (${selectJsonRows(keyColumns.length + 1)})`,
        [JSON.stringify(versions)],
      );
    },
    markAllPending: () => connection.run(`UPDATE ${tableName} SET is_pending = 1`),
    removeByHabit: (habitId) =>
      connection.run(`DELETE FROM ${tableName} WHERE ${habitIdColumn} = ?`, [habitId]),
  };
}
