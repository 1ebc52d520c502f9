import { type RecordSet, toTimestamp } from '../../domain/records';
import { serializeExportFiles } from './exportJson';
import type { BackupDirectory, FileInfo } from './fileAccess';
import { NO_FILE_LIMITS } from './fileLimits';

/** Of each kind. */
export const KEPT_BACKUP_COUNT = 7;

export type SafetyBackupKind = 'daily' | 'import';

export interface SafetyBackup extends FileInfo {
  kind: SafetyBackupKind;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Habits that were not deleted. */
  habitCount: number;
}

/** The name holds all that the list shows, so listing reads no file. */
const FILE_NAME_PATTERN = /^(daily|import)-(\d+)-(\d+)\.json$/;

function parseFileInfo(file: FileInfo): SafetyBackup[] {
  const [, kind, createdAt, habitCount] = FILE_NAME_PATTERN.exec(file.name) ?? [];
  if (kind !== 'daily' && kind !== 'import') return [];
  return [{ ...file, kind, createdAt: Number(createdAt), habitCount: Number(habitCount) }];
}

/** Newest first. */
export async function listSafetyBackups(directory: BackupDirectory): Promise<SafetyBackup[]> {
  const backups = (await directory.list()).flatMap(parseFileInfo);
  return backups.sort((first, second) => second.createdAt - first.createdAt);
}

/**
 * Writes `records` as a backup and returns its name. Without a habit it writes none and returns
 * null, so that an empty database cannot rotate good backups away.
 */
export async function saveSafetyBackup(
  directory: BackupDirectory,
  records: RecordSet,
  { kind, createdAt }: Pick<SafetyBackup, 'kind' | 'createdAt'>,
): Promise<string | null> {
  const habitCount = records.habits.filter((habit) => habit.deletedAt === null).length;
  if (habitCount === 0) return null;

  const name = `${kind}-${createdAt}-${habitCount}.json`;
  const files = await serializeExportFiles(records, toTimestamp(createdAt), NO_FILE_LIMITS);
  await directory.write(name, files.flat());
  return name;
}

/**
 * Removes the oldest backups beyond the limit that are of the kind of `newName`. That one stays
 * even when a clock that was set back makes it look the oldest.
 */
export async function rotateSafetyBackups(
  directory: BackupDirectory,
  newName: string,
): Promise<void> {
  const backups = await listSafetyBackups(directory);
  const kind = backups.find((backup) => backup.name === newName)?.kind;
  const otherBackups = backups.filter((backup) => backup.kind === kind && backup.name !== newName);
  for (const backup of otherBackups.slice(KEPT_BACKUP_COUNT - 1)) {
    await directory.remove(backup.name);
  }
}
