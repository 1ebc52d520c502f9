import { intersection } from 'es-toolkit';

import { EXPORT_FORMAT_VERSION } from '../../domain/exportFile';
import { COLLECTION_NAMES, type CollectionName, type RecordSet } from '../../domain/records';
import { createUiYielder } from '../core/yieldToUi';
import type { FileChunks } from './fileAccess';
import type { FileLimits } from './fileLimits';
import { encodeSegments, encodeText, type Segment, splitIntoParts } from './fileSegments';

/** Returns the items of a JSON list, without its brackets. */
function serializeItems(items: object[]): string {
  return JSON.stringify(items).slice(1, -1);
}

function assembleFile(header: object, lists: Record<CollectionName, Segment[]>): FileChunks {
  const chunks = [encodeText(JSON.stringify(header).slice(0, -1))];
  for (const name of COLLECTION_NAMES) {
    chunks.push(encodeText(`,\n"${name}":[`));
    for (const [index, segment] of lists[name].entries()) {
      if (index > 0) chunks.push(encodeText(',\n'));
      chunks.push(segment.bytes);
    }
    chunks.push(encodeText(']'));
  }
  return [...chunks, encodeText('}\n')];
}

/**
 * Returns the export file of `records`. Beyond `limits` it returns several, each with every habit
 * and reminder and a share of the entries and notes.
 */
export async function serializeExportFiles(
  records: RecordSet,
  exportedAt: string,
  limits: FileLimits,
): Promise<FileChunks[]> {
  const yieldToUi = createUiYielder();
  const encodeList = (items: object[]) => encodeSegments(items, serializeItems, yieldToUi);
  const habits = await encodeList(records.habits);
  const entries = await encodeList(records.entries);
  const notes = await encodeList(records.notes);
  // Notification ids mean nothing on another device.
  const reminders = await encodeList(
    records.reminders.map((reminder) => ({ ...reminder, notificationIds: [] })),
  );

  const parts = splitIntoParts([...entries, ...notes], limits, [...habits, ...reminders]);
  return parts.map((segments, index) => {
    const part = parts.length > 1 ? { number: index + 1, count: parts.length } : undefined;
    return assembleFile(
      { formatVersion: EXPORT_FORMAT_VERSION, exportedAt, part },
      {
        habits,
        entries: intersection(segments, entries),
        notes: intersection(segments, notes),
        reminders,
      },
    );
  });
}
