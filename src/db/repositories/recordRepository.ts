import type { SqlConnection, SqlValue } from '../sqlConnection';

/** Maps one collection to its table. `Key` is the part of a record that identifies it. */
export interface TableMapping<Item extends Key, Key, Row> {
  tableName: string;
  keyColumns: readonly (keyof Row & string)[];
  habitIdColumn: keyof Row & string;
  toKeyValues(key: Key): SqlValue[];
  /** Returns every column but `is_pending`, always in the same order. */
  toRow(record: Item): Row;
  fromRow(row: Row): Item;
}

export interface StoredRecord<Item> {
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

/** Returns the SQL for items 0 to `count` − 1 of each array in `json_each(?) AS item`. */
function selectJsonItems(count: number): string {
  return Array.from({ length: count }, (_, index) => `item.value ->> ${index}`).join(', ');
}

// A list of any length is bound as one JSON parameter, so each operation is one fixed statement.
export function createRecordRepository<
  Item extends Key & { updatedAt: string },
  Key,
  Row extends Record<string, SqlValue>,
>(connection: SqlConnection, mapping: TableMapping<Item, Key, Row>): RecordRepository<Item, Key> {
  const { tableName, keyColumns, habitIdColumn } = mapping;
  const keyList = keyColumns.join(', ');
  const storedKeyList = keyColumns.map((column) => `stored.${column}`).join(', ');

  async function listWhere(condition: string, parameters: SqlValue[], limit = -1) {
    const rows = await connection.query<Row>(
      `SELECT * FROM ${tableName} WHERE ${condition} ORDER BY ${keyList} LIMIT ?`,
      [...parameters, limit],
    );
    return rows.map(mapping.fromRow);
  }

  async function findMany(keys: readonly Key[]) {
    const rows = await connection.query<Row & { is_pending: number; key_index: number }>(
      `SELECT stored.*, item.key AS key_index
       FROM json_each(?) AS item CROSS JOIN ${tableName} AS stored
       ON (${storedKeyList}) = (${selectJsonItems(keyColumns.length)})`,
      [JSON.stringify(keys.map(mapping.toKeyValues))],
    );
    const storedRecords = keys.map((): StoredRecord<Item> | undefined => undefined);
    for (const row of rows) {
      storedRecords[row.key_index] = {
        record: mapping.fromRow(row),
        isPending: row.is_pending === 1,
      };
    }
    return storedRecords;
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
      const rows = records.map(mapping.toRow);
      if (rows[0] === undefined) return;
      const columns = Object.keys(rows[0]);
      await connection.run(
        `INSERT OR REPLACE INTO ${tableName} (${columns.join(', ')}, is_pending)
         SELECT ${selectJsonItems(columns.length)}, ? FROM json_each(?) AS item`,
        [Number(isPending), JSON.stringify(rows.map(Object.values))],
      );
    },
    acknowledge(records) {
      const versions = records.map((record) => [...mapping.toKeyValues(record), record.updatedAt]);
      return connection.run(
        `UPDATE ${tableName} SET is_pending = 0 WHERE (${keyList}, updated_at) IN
         (SELECT ${selectJsonItems(keyColumns.length + 1)} FROM json_each(?) AS item)`,
        [JSON.stringify(versions)],
      );
    },
    markAllPending: () => connection.run(`UPDATE ${tableName} SET is_pending = 1`),
    removeByHabit: (habitId) =>
      connection.run(`DELETE FROM ${tableName} WHERE ${habitIdColumn} = ?`, [habitId]),
  };
}
