import { chunk, once, sum } from 'es-toolkit';

import { getRecordRepository, type Repositories } from '../../db/repositories';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getRecordKey,
} from '../../domain/records';
import type { ReportError } from '../core/platform';
import type { RecordsService } from '../records/recordsService';
import type { CloudSession } from './cloudBackend';
import { mergeDocuments } from './mergeDocuments';
import { hasErrorCode, SyncError } from './syncError';

const PUSH_BATCH_SIZE = 200;

interface PushOptions {
  session: CloudSession;
  records: RecordsService;
  /** Rejects if the server holds no active entitlement, which would refuse every write. */
  requireEntitlement(): Promise<void>;
  onProgress(completedCount: number): void;
  reportError: ReportError;
}

export async function countPendingRecords(repositories: Repositories): Promise<number> {
  const counts: number[] = [];
  for (const name of COLLECTION_NAMES) counts.push(await repositories[name].countPending());
  return sum(counts);
}

/** Uploads every pending record. If some stay refused, it rejects after sending all the others. */
export async function pushChanges(options: PushOptions): Promise<void> {
  const { session, records, onProgress, reportError } = options;
  const requireEntitlement = once(options.requireEntitlement);
  const refusedPaths: string[] = [];
  let completedCount = 0;

  /** Returns false if the server refuses `batch`. */
  async function writeBatch(collection: CollectionName, batch: AnyRecord[]) {
    try {
      await session.write(collection, batch);
    } catch (error) {
      if (hasErrorCode(error, 'refused')) return false;
      throw error;
    }
    await records.execute(({ repositories }) =>
      getRecordRepository(repositories, collection).acknowledge(batch),
    );
    return true;
  }

  /** Halves a refused batch until each record is written or is refused alone. */
  async function writeByBisection(collection: CollectionName, batch: AnyRecord[]) {
    const [firstRecord] = batch;
    if (firstRecord === undefined || (await writeBatch(collection, batch))) return;
    if (batch.length === 1) {
      refusedPaths.push(`${collection}/${getRecordKey(firstRecord)}`);
      return;
    }
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      await writeByBisection(collection, half);
    }
  }

  /** Merges the server's copies of `batch`, and returns the records that are still pending. */
  async function mergeServerCopies(collection: CollectionName, batch: AnyRecord[]) {
    const documents = await session.getDocuments(collection, batch.map(getRecordKey));
    return records.execute(async (transaction) => {
      await mergeDocuments(collection, documents, reportError)(transaction);
      const repository = getRecordRepository(transaction.repositories, collection);
      const storedRecords = await repository.findMany(batch);
      return storedRecords.flatMap((stored) => (stored?.isPending ? [stored.record] : []));
    });
  }

  async function pushCollection(collection: CollectionName) {
    let lastRecord: AnyRecord | undefined;
    for (;;) {
      const batch = await records.read((repositories) =>
        getRecordRepository(repositories, collection).listPending(PUSH_BATCH_SIZE, lastRecord),
      );
      if (batch.length === 0) return;
      if (!(await writeBatch(collection, batch))) {
        await requireEntitlement();
        await writeByBisection(collection, await mergeServerCopies(collection, batch));
      }
      lastRecord = batch.at(-1);
      completedCount += batch.length;
      onProgress(completedCount);
    }
  }

  for (const collection of COLLECTION_NAMES) await pushCollection(collection);
  if (refusedPaths.length > 0) {
    throw new SyncError(
      'refused',
      `the server refused ${refusedPaths.length} records; the first is ${refusedPaths[0]}`,
    );
  }
}
