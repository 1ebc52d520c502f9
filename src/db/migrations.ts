import { runInTransaction, type SqlConnection } from './sqlConnection';

const VERSION_1 = `
  CREATE TABLE habits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    colour TEXT NOT NULL,
    icon TEXT,
    unit TEXT,
    goal_type TEXT NOT NULL,
    target INTEGER NOT NULL,
    schedule_type TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    per_week INTEGER NOT NULL,
    rescue_target INTEGER,
    start_date TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    pauses TEXT NOT NULL,
    goal_history TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    is_pending INTEGER NOT NULL
  ) STRICT;

  -- No foreign keys: sync can deliver a record before its habit.
  CREATE TABLE entries (
    habit_id TEXT NOT NULL,
    day_index INTEGER NOT NULL,
    value INTEGER NOT NULL,
    flags INTEGER NOT NULL, -- 1 is rescued and 2 is skipped.
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    PRIMARY KEY (habit_id, day_index)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX pending_entries ON entries (is_pending) WHERE is_pending = 1;

  CREATE TABLE notes (
    habit_id TEXT NOT NULL,
    day_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    PRIMARY KEY (habit_id, day_index)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX pending_notes ON notes (is_pending) WHERE is_pending = 1;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    habit_id TEXT NOT NULL,
    time TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    is_pending INTEGER NOT NULL
  ) STRICT;

  -- The tables below stay on the device.
  CREATE TABLE habit_deletions (
    habit_id TEXT PRIMARY KEY,
    deleted_at TEXT NOT NULL,
    detected_at TEXT NOT NULL,
    is_purged INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE cloud_purged_habits (habit_id TEXT PRIMARY KEY) STRICT;

  CREATE TABLE locally_purged_habits (habit_id TEXT PRIMARY KEY) STRICT;

  CREATE TABLE rescue_decisions (
    habit_id TEXT NOT NULL,
    day_index INTEGER NOT NULL,
    decision TEXT NOT NULL,
    PRIMARY KEY (habit_id, day_index)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE applied_check_ins (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
`;

/** Item N upgrades schema version N to N + 1. A released item never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1];

/** Brings the schema up to date, one transaction a version. A failure leaves the data as it was. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [version, script] of migrations.entries()) {
    if (version < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${script}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
