import { chunk, isEqual } from 'es-toolkit';

import type { RecordRepository } from '../../db/repositories/recordRepository';
import { type LocalDate, toDayIndex } from '../../domain/calendar';
import { type DayNote, type Entry, getNextUpdatedAt, toTimestamp } from '../../domain/records';
import { CHUNK_SIZE } from './chunkedLoop';

const MILLISECONDS_PER_SECOND = 1000;

/**
 * Other trackers do not say when a record changed. Their records get a time in January 1970,
 * which loses to every edit made in the app. It grows by a second with each day of `lastDate`, so
 * a later export of the same tracker updates an earlier one, and the same file changes nothing.
 */
export function getSourceTimestamp(lastDate: LocalDate): string {
  return toTimestamp(toDayIndex(lastDate) * MILLISECONDS_PER_SECOND);
}

function getSecond(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MILLISECONDS_PER_SECOND);
}

/** Lets a record win over a different one that a file with the same last date left behind. */
export async function stampCorrections<Item extends Entry | DayNote>(
  repository: Pick<RecordRepository<NoInfer<Item>>, 'findMany'>,
  records: Item[],
  yieldToUi: () => Promise<void>,
): Promise<Item[]> {
  const stampedRecords: Item[] = [];
  for (const page of chunk(records, CHUNK_SIZE)) {
    const storedRecords = await repository.findMany(page);
    page.forEach((record, index) => {
      const stored = storedRecords[index]?.record;
      const isCorrection =
        stored !== undefined &&
        getSecond(stored.updatedAt) === getSecond(record.updatedAt) &&
        !isEqual(stored, { ...record, id: stored.id, updatedAt: stored.updatedAt });
      const updatedAt = getNextUpdatedAt(record.updatedAt, isCorrection ? stored.updatedAt : '');
      stampedRecords.push({ ...record, updatedAt });
    });
    await yieldToUi();
  }
  return stampedRecords;
}
