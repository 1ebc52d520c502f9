import * as z from 'zod/mini';

import type { Database } from '../../db/database';
import type { Repositories } from '../../db/repositories';
import type { CollectionName } from '../../domain/records';
import { createStoredValue, type StoredValue } from '../core/storedValue';
import type { DocumentPosition } from './cloudBackend';

const syncSettingsSchema = z.object({
  isEnabled: z.boolean(),
  link: z.discriminatedUnion('status', [
    z.object({ status: z.literal('neverLinked') }),
    z.object({
      status: z.literal('linked'),
      accountKey: z.string(),
      platformAccountId: z.nullable(z.string()),
    }),
    z.object({
      status: z.literal('unlinked'),
      reason: z.enum(['notAuthorized', 'cloudDataDeleted', 'sessionEnded', 'switchedOff']),
    }),
  ]),
  hasPulled: z.boolean(),
  lastSyncAt: z.nullable(z.number()),
});

export type SyncSettings = z.infer<typeof syncSettingsSchema>;

export function createSyncSettings(database: Database): StoredValue<SyncSettings> {
  return createStoredValue<SyncSettings>(database, {
    key: 'sync.settings',
    schema: syncSettingsSchema,
    defaultValue: {
      isEnabled: true,
      link: { status: 'neverLinked' },
      hasPulled: false,
      lastSyncAt: null,
    },
  });
}

const cursorSchema = z.object({ microseconds: z.number(), documentId: z.nullable(z.string()) });

/** Returns the position up to which every document has been merged, or null for none. */
export async function loadCursor(
  { keyValues }: Repositories,
  collection: CollectionName,
): Promise<DocumentPosition | null> {
  return cursorSchema.safeParse(await keyValues.find(`sync.cursor.${collection}`)).data ?? null;
}

export function saveCursor(
  { keyValues }: Repositories,
  collection: CollectionName,
  cursor: DocumentPosition | null,
): Promise<void> {
  return keyValues.save(`sync.cursor.${collection}`, cursor);
}
