import * as z from 'zod/mini';

import { visitInChunks } from '../chunkedLoop';
import { ImportError, type RecordLocation } from '../importError';
import type { ImportContext } from '../importedFile';

/** Returns `value` as `schema` reads it, or throws an error that names the first invalid field. */
export function parseFields<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  location?: RecordLocation,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const { path = [], message } = result.error.issues[0] ?? {};
  if (path.length === 0 && location) throw new ImportError({ type: 'invalidRecord', location });
  const field = z.core.toDotPath(path);
  const fieldValue = path.reduce((parent, key) => Object(parent)[key], value);
  if (fieldValue === undefined) {
    throw new ImportError({ type: 'missingField', field, location }, message);
  }
  const text = typeof fieldValue === 'string' ? fieldValue : JSON.stringify(fieldValue);
  throw new ImportError({ type: 'invalidField', field, value: text, location }, message);
}

/** Checks every item of the top-level list named `list`. */
export async function parseList<Output>(
  schema: z.ZodMiniType<Output>,
  { list, items }: { list: RecordLocation['list']; items: readonly unknown[] },
  context: ImportContext,
): Promise<Output[]> {
  const records: Output[] = [];
  await visitInChunks(items, context.yieldToUi, (item, index) => {
    records.push(parseFields(schema, item, { list, number: index + 1 }));
  });
  return records;
}
