import { sumBy } from 'es-toolkit';

import {
  createFileRecordSchemas,
  EXPORT_FORMAT_VERSION,
  exportFileSchema,
} from '../../../domain/exportFile';
import {
  COLLECTION_NAMES,
  type CollectionName,
  getRecordKey,
  type RecordByCollection,
} from '../../../domain/records';
import { visitInChunks } from '../chunkedLoop';
import { checkRecordCount } from '../fileLimits';
import { ImportError } from '../importError';
import { type ImportContext, type ImportedFile, listCountedAdjustments } from '../importedFile';
import { countOrphans } from './countOrphans';
import { parseFields, parseList } from './jsonRecords';

/** Reads Yeartile's own backup file. */
export async function importExportFile(
  json: { formatVersion: unknown },
  context: ImportContext,
): Promise<ImportedFile> {
  if (json.formatVersion !== EXPORT_FORMAT_VERSION) {
    const value = JSON.stringify(json.formatVersion);
    throw new ImportError({ type: 'unknownFormatVersion', value });
  }
  const file = parseFields(exportFileSchema, json);
  const recordCount = sumBy(COLLECTION_NAMES, (name) => file[name].length);
  checkRecordCount(recordCount, context.limits);
  const { exportedAt } = file;
  const schemas = createFileRecordSchemas({ exportedAt, timeZone: context.timeZone });

  async function readNewestRecords<Name extends CollectionName>(list: Name) {
    const records = await parseList(schemas[list], { list, items: file[list] }, context);
    const recordsByKey = new Map<string, RecordByCollection[Name]>();
    await visitInChunks(records, context.yieldToUi, (record) => {
      const key = getRecordKey(record);
      const previousUpdatedAt = recordsByKey.get(key)?.updatedAt ?? '';
      if (record.updatedAt >= previousUpdatedAt) recordsByKey.set(key, record);
    });
    return [...recordsByKey.values()];
  }

  const records = {
    habits: await readNewestRecords('habits'),
    entries: await readNewestRecords('entries'),
    notes: await readNewestRecords('notes'),
    reminders: await readNewestRecords('reminders'),
  };
  const detailsByHabitId: ImportedFile['detailsByHabitId'] = new Map(
    records.habits.map((habit) => [habit.id, { sourceName: habit.name, adjustments: [] }]),
  );

  return {
    source: 'yeartile',
    exportedAt,
    part: file.part ?? null,
    records,
    detailsByHabitId,
    adjustments: listCountedAdjustments({
      duplicatesReplaced: recordCount - sumBy(COLLECTION_NAMES, (name) => records[name].length),
      orphansKept: countOrphans(
        [records.entries, records.notes, records.reminders],
        detailsByHabitId,
      ),
    }),
  };
}
