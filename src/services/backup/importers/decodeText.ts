import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ImportError } from '../importError';

/** Decodes UTF-8, or UTF-16 with a byte order mark. Other bytes are refused, never replaced. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError({ type: 'unknownEncoding' }, String(error));
  }
}
