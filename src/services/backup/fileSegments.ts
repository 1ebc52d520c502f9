import { chunk } from 'es-toolkit';

import { CHUNK_SIZE } from './chunkedLoop';
import type { FileLimits } from './fileLimits';

/** Consecutive records of an export, as UTF-8. */
export interface Segment {
  bytes: Uint8Array<ArrayBuffer>;
  recordCount: number;
}

/** More than the header of a file, and than the separator that follows a segment. */
const HEADER_BYTE_COUNT = 1000;
const SEPARATOR_BYTE_COUNT = 2;

export function encodeText(text: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(text);
}

export async function encodeSegments<Item>(
  items: readonly Item[],
  serialize: (items: Item[]) => string,
  yieldToUi: () => Promise<void>,
): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (const chunkItems of chunk(items, CHUNK_SIZE)) {
    segments.push({ bytes: encodeText(serialize(chunkItems)), recordCount: chunkItems.length });
    await yieldToUi();
  }
  return segments;
}

function subtractSegment(limits: FileLimits, { bytes, recordCount }: Segment): FileLimits {
  return {
    byteCount: limits.byteCount - bytes.length - SEPARATOR_BYTE_COUNT,
    recordCount: limits.recordCount - recordCount,
  };
}

/**
 * Groups `segments` into as many files as it takes for each to stay importable, with room in every
 * file for `repeatedSegments`. There is always one group at least.
 */
export function splitIntoParts(
  segments: readonly Segment[],
  limits: FileLimits,
  repeatedSegments: readonly Segment[] = [],
): Segment[][] {
  const bodyLimits = { ...limits, byteCount: limits.byteCount - HEADER_BYTE_COUNT };
  const capacity = repeatedSegments.reduce(subtractSegment, bodyLimits);
  let part: Segment[] = [];
  const parts = [part];
  let remainder = capacity;
  for (const segment of segments) {
    remainder = subtractSegment(remainder, segment);
    if (part.length > 0 && (remainder.byteCount < 0 || remainder.recordCount < 0)) {
      part = [];
      parts.push(part);
      remainder = subtractSegment(capacity, segment);
    }
    part.push(segment);
  }
  return parts;
}
