import type { Database as SqlJsDatabase } from 'sql.js';

import { createSqlJsDatabase, openSqlJsConnection } from '../../../dev/node/openSqlJsConnection';
import { createDatabase } from '../database';
import { migrateDatabase, MIGRATIONS } from '../migrations';
import type { SqlConnection } from '../sqlConnection';

let sqlite: SqlJsDatabase;
let connection: SqlConnection;

beforeEach(async () => {
  sqlite = await createSqlJsDatabase();
  connection = openSqlJsConnection(sqlite);
});

const selectValues = (sql: string) => sqlite.exec(sql)[0]?.values.flat() ?? [];

describe('migrateDatabase', () => {
  const CREATE_ITEMS = 'CREATE TABLE items (n); INSERT INTO items VALUES (1)';

  it('runs only the migrations after the stored version', async () => {
    await migrateDatabase(connection, [CREATE_ITEMS]);
    await migrateDatabase(connection, [CREATE_ITEMS, 'INSERT INTO items VALUES (2)']);
    expect(selectValues('SELECT n FROM items')).toEqual([1, 2]);
    expect(selectValues('PRAGMA user_version')).toEqual([2]);
  });

  it('changes nothing of a migration that fails', async () => {
    const migrations = [CREATE_ITEMS, 'DROP TABLE items; SELECT missing_column'];
    await expect(migrateDatabase(connection, migrations)).rejects.toThrow('missing_column');
    expect(selectValues('SELECT n FROM items')).toEqual([1]);
    expect(selectValues('PRAGMA user_version')).toEqual([1]);
  });

  it('refuses a newer schema version and keeps its data', async () => {
    sqlite.exec(`${CREATE_ITEMS}; PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expect(migrateDatabase(connection)).rejects.toThrow('is newer than supported');
    expect(selectValues('SELECT n FROM items')).toEqual([1]);
  });
});

describe('createDatabase', () => {
  it('opens again after a failure to open', async () => {
    const openConnection = jest.fn(async () => connection);
    openConnection.mockRejectedValueOnce(new Error('unable to open'));
    const database = createDatabase(openConnection);
    const listHabits = () => database.read(({ habits }) => habits.listAll());
    await expect(listHabits()).rejects.toThrow('unable to open');
    expect(await listHabits()).toEqual([]);
  });

  it('migrates again after a full disk', async () => {
    const database = createDatabase(async () => connection);
    const listHabits = () => database.read(({ habits }) => habits.listAll());
    sqlite.exec('PRAGMA max_page_count = 4');
    await expect(listHabits()).rejects.toThrow('disk is full');
    sqlite.exec('PRAGMA max_page_count = 1000');
    expect(await listHabits()).toEqual([]);
  });

  it('opens once for concurrent first calls', async () => {
    const openConnection = jest.fn(async () => connection);
    const database = createDatabase(openConnection);
    await Promise.all(
      ['a', 'b'].map((key) => database.read(({ keyValues }) => keyValues.find(key))),
    );
    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it('hides the writes of a failing transaction from a concurrent read', async () => {
    const database = createDatabase(async () => connection);
    const write = database.transact(async ({ keyValues }) => {
      await keyValues.save('key', 1);
      throw new Error('interrupted');
    });
    const read = database.read(({ keyValues }) => keyValues.find('key'));
    await expect(write).rejects.toThrow('interrupted');
    expect(await read).toBeUndefined();
  });
});
