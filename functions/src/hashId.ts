import { createHash } from 'node:crypto';

/** Returns a uid or document id that does not reveal `value`. Stored ids depend on this format. */
export function hashId(namespace: string, value: string): string {
  return createHash('sha256').update(`${namespace}:${value}`).digest('hex');
}
