import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ImportError } from '../importError';
import type { ImportContext } from '../importedFile';

const CHUNK_BYTE_COUNT = 256 * 1024;

/** Decodes UTF-8, or UTF-16 with a byte order mark. Other bytes are refused, never replaced. */
export async function decodeText(bytes: Uint8Array, context: ImportContext): Promise<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
  const texts: string[] = [];
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = start + CHUNK_BYTE_COUNT;
      texts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      await context.yieldToUi();
    }
  } catch (error) {
    throw new ImportError({ type: 'unknownEncoding' }, String(error));
  }
  return texts.join('');
}
