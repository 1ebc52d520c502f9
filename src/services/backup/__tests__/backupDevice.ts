import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import { createMemoryFileAccess } from '../../../../dev/files/memoryFileAccess';
import { createSqlJsDatabase, openSqlJsConnection } from '../../../../dev/node/openSqlJsConnection';
import { TODAY } from '../../../../test/support/builders';
import { createDatabase } from '../../../db/database';
import { MILLISECONDS_PER_DAY } from '../../../domain/calendar';
import { toWallTime } from '../../../domain/localTime';
import { createEventChannel } from '../../core/observable';
import { createRecordsService } from '../../records/recordsService';
import { createBackupService } from '../backupService';
import { readAllRecords } from '../readAllRecords';
import { toBytes } from './importFixtures';

/** The backup service on a real SQLite database that holds `storedRecords`. */
export async function createBackupDevice(storedRecords = {}, { timeZone = 'UTC' } = {}) {
  const connection = openSqlJsConnection(await createSqlJsDatabase());
  const database = createDatabase(async () => connection);
  let now = Date.parse(`${TODAY}T12:00:00Z`);
  const clock = { getNow: () => now, getTimeZone: () => timeZone };
  const calendar = { readToday: () => toWallTime(now, timeZone).day };
  const reportError = jest.fn();
  const records = createRecordsService({
    database,
    clock,
    calendar,
    createId: randomUUID,
    reportError,
  });
  const lifecycle = { ...createEventChannel(), getStatus: () => 'active' };
  const files = createMemoryFileAccess();
  const pullLatest = jest.fn(async () => undefined);
  const dependencies = { records, clock, calendar, lifecycle, files, pullLatest, reportError };
  const backup = createBackupService({ ...dependencies, isAwaitingFirstPull: () => false });

  function pullRecords(recordSet) {
    return records.execute(async (transaction) => {
      for (const [name, list] of Object.entries(recordSet)) {
        await transaction.mergePulled(name, list);
      }
    });
  }

  async function previewFile(content) {
    files.setNextPickedFile({ name: 'import', bytes: toBytes(content) });
    return backup.previewImport(await backup.pickImportInput());
  }

  await pullRecords(storedRecords);
  return {
    ...dependencies,
    backup,
    connection,
    pullRecords,
    previewFile,
    readRecords: () => readAllRecords(records),
    importFile: async (content, mode) => backup.applyImport(await previewFile(content), mode, noop),
    async exportBackup() {
      await backup.exportBackup();
      return files.sharedFiles.at(-1).bytes;
    },
    async exportSpreadsheet() {
      await backup.exportSpreadsheet();
      return files.sharedFiles.at(-1).bytes;
    },
    advanceDays(dayCount) {
      now += dayCount * MILLISECONDS_PER_DAY;
    },
  };
}
