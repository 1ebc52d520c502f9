import * as z from 'zod/mini';

import {
  type AnyRecord,
  type CollectionName,
  getRecordKey,
  idSchema,
  RECORD_SCHEMAS,
} from '../../domain/records';
import type { ReportError } from '../core/platform';
import { applyCloudPurge } from '../records/purgeCommands';
import type { Command } from '../records/recordsService';
import type { CloudDocument } from './cloudBackend';

const tombstoneSchema = z.object({ id: idSchema, isPurged: z.literal(true) });

function parseDocuments(
  collection: CollectionName,
  documents: readonly CloudDocument[],
  reportError: ReportError,
) {
  const records: AnyRecord[] = [];
  const purgedHabitIds: string[] = [];
  for (const { id, fields } of documents) {
    if (collection === 'habits' && tombstoneSchema.safeParse(fields).data?.id === id) {
      purgedHabitIds.push(id);
      continue;
    }
    const { data: record, error } = RECORD_SCHEMAS[collection].safeParse(fields);
    if (record !== undefined && getRecordKey(record) === id) {
      records.push(record);
    } else {
      const fieldNames = error?.issues.map((issue) => issue.path.join('.')) ?? ['document id'];
      reportError(new Error(`Skipped ${collection}/${id}: invalid ${fieldNames.join(', ')}`));
    }
  }
  return { records, purgedHabitIds };
}

/** Merges the server's documents. An invalid one is reported and skipped. */
export function mergeDocuments(
  collection: CollectionName,
  documents: readonly CloudDocument[],
  reportError: ReportError,
): Command {
  const { records, purgedHabitIds } = parseDocuments(collection, documents, reportError);
  return async (transaction) => {
    // The server deletes a purged habit's content after its tombstone, so some can still arrive.
    const knownPurgedIds = await transaction.repositories.deletions.listCloudPurgedIds();
    await transaction.mergePulled(
      collection,
      records.filter(
        (record) => !knownPurgedIds.has('habitId' in record ? record.habitId : record.id),
      ),
    );
    for (const habitId of purgedHabitIds) await applyCloudPurge(habitId)(transaction);
  };
}
