import { groupBy, range } from 'es-toolkit';

import type { SqlConnection, SqlValue } from '../sqlConnection';

/** Maps one collection to its table. `Key` is the part of a record that identifies it. */
export interface TableMapping<Item extends Key, Key, Row> {
  tableName: string;
  /** The columns of the primary key before `keyColumn`. Many rows share their values. */
  keyPrefixColumns: readonly (keyof Row & string)[];
  keyColumn: keyof Row & string;
  habitIdColumn: keyof Row & string;
  /** Every column but `is_pending`. */
  columns: readonly (keyof Row & string)[];
  toKeyPrefix(key: Key): string[];
  toKeyValue(key: Key): string | number;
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
  // OFFSET stops SQLite from flattening the subquery, which would call jsonb for every column.
  return `SELECT ${columns.join(', ')}
          FROM (SELECT jsonb(value) AS item FROM json_each(?) LIMIT -1 OFFSET 0)`;
}

function getBounds<Value extends string | number>(values: Value[]): Value[] {
  return [
    values.reduce((lowest, value) => (value < lowest ? value : lowest)),
    values.reduce((highest, value) => (value > highest ? value : highest)),
  ];
}

// Rows cross the native boundary as JSON text in both directions. That is several times
// faster than value by value, and makes each operation one fixed statement.
export function createRecordRepository<
  Item extends Key & { updatedAt: string },
  Key,
  Row extends Record<string, SqlValue>,
>(connection: SqlConnection, mapping: TableMapping<Item, Key, Row>): RecordRepository<Item, Key> {
  type StoredRow = Row & { is_pending: number };
  const { tableName, keyPrefixColumns, keyColumn, habitIdColumn, columns } = mapping;
  const keyColumns = [...keyPrefixColumns, keyColumn];
  const keyList = keyColumns.join(', ');
  const otherColumns = columns.filter((column) => !keyPrefixColumns.includes(column));
  const jsonFields = [...columns, 'is_pending'].map((name) => `'${name}', ${name}`).join(', ');
  // The + makes SQLite scan the range, which is empty for new records, instead of seeking each key.
  const findCondition = [
    ...keyPrefixColumns.map((column) => `${column} = ?`),
    `${keyColumn} BETWEEN ? AND ?`,
    `+${keyColumn} IN (SELECT value FROM json_each(?))`,
  ].join(' AND ');

  const toKeyValues = (key: Key) => [...mapping.toKeyPrefix(key), mapping.toKeyValue(key)];

  /** A statement for each group binds the prefix once, instead of reading it from every row. */
  function groupByKeyPrefix<Member extends Key>(members: readonly Member[]) {
    const groups = groupBy(members, (member) => mapping.toKeyPrefix(member).join());
    return Object.values(groups) as [Member, ...Member[]][];
  }

  async function queryRows(clauses: string, parameters: SqlValue[]) {
    const rows = await connection.query<{ json: string }>(
      `SELECT json_object(${jsonFields}) AS json FROM ${tableName} WHERE ${clauses}`,
      parameters,
    );
    return rows.map(({ json }) => JSON.parse(json) as StoredRow);
  }

  async function listWhere(condition: string, parameters: SqlValue[], limit = -1) {
    const clauses = `${condition} ORDER BY ${keyList} LIMIT ?`;
    return (await queryRows(clauses, [...parameters, limit])).map(mapping.fromRow);
  }

  async function findMany(keys: readonly Key[]) {
    const storedRecords = new Map<Key, StoredRecord<Item>>();
    for (const group of groupByKeyPrefix(keys)) {
      const keyValues = group.map(mapping.toKeyValue);
      const rows = await queryRows(findCondition, [
        ...mapping.toKeyPrefix(group[0]),
        ...getBounds(keyValues),
        JSON.stringify(keyValues),
      ]);
      const rowsByKeyValue = new Map<unknown, StoredRow>(rows.map((row) => [row[keyColumn], row]));
      group.forEach((key, index) => {
        const row = rowsByKeyValue.get(keyValues[index]);
        if (row === undefined) return;
        storedRecords.set(key, { record: mapping.fromRow(row), isPending: row.is_pending === 1 });
      });
    }
    return keys.map((key) => storedRecords.get(key));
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
      return listWhere(condition, toKeyValues(afterKey), limit);
    },
    async countPending() {
      const [row] = await connection.query<{ row_count: number }>(
        `SELECT count(*) AS row_count FROM ${tableName} WHERE is_pending = 1`,
      );
      return row?.row_count ?? 0;
    },
    async save(records, isPending) {
      const boundColumns = [...keyPrefixColumns, 'is_pending'];
      for (const group of groupByKeyPrefix(records)) {
        const rows = group.map(mapping.toRow).map((row) => otherColumns.map((name) => row[name]));
        await connection.run(
          `INSERT OR REPLACE INTO ${tableName} (${[...boundColumns, ...otherColumns].join(', ')})
           SELECT ${boundColumns.map(() => '?').join()}, *
           FROM (${selectJsonRows(otherColumns.length)})`,
          [...mapping.toKeyPrefix(group[0]), Number(isPending), JSON.stringify(rows)],
        );
      }
    },
    acknowledge(records) {
      const versions = records.map((record) => [...toKeyValues(record), record.updatedAt]);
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
