import { debounce } from 'es-toolkit';

import { createTaskQueue } from '../../db/taskQueue';
import { toLocalDate } from '../../domain/calendar';
import { toWallTime } from '../../domain/localTime';
import { toTimestamp } from '../../domain/records';
import type { CalendarService } from '../calendar/calendarService';
import { combineUnsubscribes } from '../core/observable';
import {
  type AppLifecycle,
  type Clock,
  type ReportError,
  subscribeToForeground,
} from '../core/platform';
import type { Service } from '../core/service';
import type { RecordsService } from '../records/recordsService';
import { serializeSpreadsheets } from './exportCsv';
import { serializeExportFiles } from './exportJson';
import type { FileAccess, FileChunks } from './fileAccess';
import { checkByteCount, FILE_LIMITS, type FileLimits, NO_FILE_LIMITS } from './fileLimits';
import { importRecords } from './importCommand';
import type { DateOrder } from './importedFile';
import { parseImportFile } from './importers/parseImportFile';
import type { ImportMode } from './importPlan';
import { type ImportPreview, previewImport, type RecordCounts } from './importPreview';
import { readAllRecords } from './readAllRecords';
import {
  listSafetyBackups,
  rotateSafetyBackups,
  type SafetyBackup,
  type SafetyBackupKind,
  saveSafetyBackup,
} from './safetyBackups';

/** Keeps the daily backup away from launch and from the check-ins that follow it. */
export const DAILY_BACKUP_DELAY_MILLISECONDS = 10_000;

/** A file that was read and not yet parsed. */
export interface ImportInput {
  name: string;
  bytes: Uint8Array;
  limits: FileLimits;
}

export type ImportProgress = { stage: 'safetyBackup' } | { stage: 'saving'; share: number };

export interface BackupService extends Service {
  /** Shares the export file. It needs only the database, so it also works after a crash. */
  exportBackup(): Promise<void>;
  exportSpreadsheet(): Promise<void>;
  /** Returns null when the user cancels. Throws `ImportError` for a file over the limit. */
  pickImportInput(): Promise<ImportInput | null>;
  readSafetyBackup(name: string): Promise<ImportInput>;
  /** Throws `ImportError` for a file that cannot be read. */
  previewImport(input: ImportInput, dateOrder?: DateOrder): Promise<ImportPreview>;
  /** Takes a safety backup, then imports in one transaction. Returns what was written. */
  applyImport(
    preview: ImportPreview,
    mode: ImportMode,
    onProgress: (progress: ImportProgress) => void,
  ): Promise<RecordCounts>;
  listSafetyBackups(): Promise<SafetyBackup[]>;
  /** Does nothing when today's daily backup exists, or during the first pull. */
  takeDailyBackup(): Promise<void>;
}

interface BackupDependencies {
  records: RecordsService;
  clock: Clock;
  calendar: Pick<CalendarService, 'readToday'>;
  lifecycle: AppLifecycle;
  files: FileAccess;
  reportError: ReportError;
  /** Brings in the changes of other devices. It never rejects, and returns at once when offline. */
  pullLatest(): Promise<void>;
  isAwaitingFirstPull(): boolean;
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { records, clock, calendar, lifecycle, files, reportError, pullLatest } = dependencies;
  const { backupDirectory } = files;

  /** A backup reads in several steps, so it must not overlap an import or another backup. */
  const runExclusive = createTaskQueue();

  /** Identifies the split export whose part was the last change. Its parts share a safety backup. */
  let lastPartExportedAt: string | null = null;
  records.subscribe(() => {
    lastPartExportedAt = null;
  });

  function shareParts(baseName: string, type: 'json' | 'csv', parts: FileChunks[]) {
    const date = toLocalDate(calendar.readToday());
    return files.shareFiles(
      parts.map((chunks, index) => {
        const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
        return { name: `${baseName}-${date}${suffix}.${type}`, type, chunks };
      }),
    );
  }

  async function takeSafetyBackup(kind: SafetyBackupKind) {
    const createdAt = clock.getNow();
    return saveSafetyBackup(backupDirectory, await readAllRecords(records), { kind, createdAt });
  }

  function takeDailyBackup() {
    return runExclusive(async () => {
      // Habits arrive before their history, so restoring such a backup with Replace would clear it.
      if (dependencies.isAwaitingFirstPull()) return;
      const getDay = (instant: number) => toWallTime(instant, clock.getTimeZone()).day;
      const today = getDay(clock.getNow());
      const backups = await listSafetyBackups(backupDirectory);
      if (backups.some(({ kind, createdAt }) => kind === 'daily' && getDay(createdAt) === today)) {
        return;
      }
      const name = await takeSafetyBackup('daily');
      if (name !== null) await rotateSafetyBackups(backupDirectory, name);
    });
  }

  return {
    async exportBackup() {
      const allRecords = await runExclusive(() => readAllRecords(records));
      const parts = await serializeExportFiles(
        allRecords,
        toTimestamp(clock.getNow()),
        FILE_LIMITS,
      );
      await shareParts('yeartile-backup', 'json', parts);
    },
    async exportSpreadsheet() {
      const allRecords = await runExclusive(() => readAllRecords(records));
      await shareParts('yeartile', 'csv', await serializeSpreadsheets(allRecords, FILE_LIMITS));
    },
    async pickImportInput() {
      const file = await files.pickFile();
      if (file === null) return null;
      try {
        checkByteCount(file.byteCount, FILE_LIMITS);
        return { name: file.name, bytes: await file.readBytes(), limits: FILE_LIMITS };
      } finally {
        file.release();
      }
    },
    async readSafetyBackup(name) {
      return { name, bytes: await backupDirectory.read(name), limits: NO_FILE_LIMITS };
    },
    async previewImport({ bytes, limits }, dateOrder) {
      const today = calendar.readToday();
      const options = { today, timeZone: clock.getTimeZone(), limits, dateOrder };
      return previewImport(records, await parseImportFile(bytes, options), today);
    },
    async applyImport({ file, canReplace }, mode, onProgress) {
      if (mode === 'replace' && !canReplace) {
        throw new Error('mode replace needs a preview whose canReplace is true');
      }
      onProgress({ stage: 'safetyBackup' });
      // What other devices added must be in the safety backup, and must be replaced too.
      if (mode === 'replace') await pullLatest();
      return runExclusive(async () => {
        const isNextPart = file.part !== null && file.exportedAt === lastPartExportedAt;
        const name = isNextPart ? null : await takeSafetyBackup('import');
        const reportShare = (share: number) => onProgress({ stage: 'saving', share });
        const counts = await records.execute(importRecords(file, mode, reportShare));
        lastPartExportedAt = file.part === null ? null : file.exportedAt;
        // Only after the commit: the oldest backup may be the one that is being restored.
        if (name !== null) await rotateSafetyBackups(backupDirectory, name).catch(reportError);
        return counts;
      });
    },
    listSafetyBackups: () => listSafetyBackups(backupDirectory),
    takeDailyBackup,
    watch() {
      const scheduleDailyBackup = debounce(
        () => void takeDailyBackup().catch(reportError),
        DAILY_BACKUP_DELAY_MILLISECONDS,
      );
      scheduleDailyBackup();
      return combineUnsubscribes(
        subscribeToForeground(lifecycle, scheduleDailyBackup),
        scheduleDailyBackup.cancel,
      );
    },
  };
}
