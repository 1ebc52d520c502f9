import { pick } from 'es-toolkit';

import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import type { ServerEntitlement } from '../../src/domain/cloudContract';
import {
  COLLECTION_NAMES,
  type CollectionName,
  DELETION_RETENTION_DAYS,
} from '../../src/domain/records';
import { createMemoryCollection, type MemoryCollection } from './memoryCollection';

export interface MemoryAccount {
  name: string;
  /** Increases when the account is deleted, which ends its sessions. */
  generation: number;
  entitlement: ServerEntitlement | null;
  /** Whether the account is old enough for a `playInstall` proof to grandfather it. */
  isGrandfathered: boolean;
  collections: Record<CollectionName, MemoryCollection>;
}

/** The server side of the in-memory backend. Any number of `createMemoryBackend` devices share it. */
export interface MemoryCloud {
  /** Returns the account of a test login, and creates it on first use. */
  getAccount(name: string): MemoryAccount;
  /** Returns epoch milliseconds, later than those of every earlier call. */
  getServerTime(): number;
  /** Does the work of the scheduled function `purgeDeletedRecords`. */
  purgeDeletedRecords(): void;
  /** Documents as Firestore bills them, without the lookup that the rules make. */
  usage: { readCount: number; writeCount: number };
}

function purgeAccount({ collections }: MemoryAccount, now: number) {
  const cutoff = now - DELETION_RETENTION_DAYS * MILLISECONDS_PER_DAY;
  for (const { id, fields, position } of collections.habits.listAll()) {
    if (fields.deletedAt === null || fields.isPurged || position.microseconds >= cutoff * 1000) {
      continue;
    }
    const keptFields = pick(fields, ['id', 'createdAt', 'updatedAt', 'deletedAt']);
    collections.habits.save([[id, { ...keptFields, isPurged: true }]], now);
    for (const name of COLLECTION_NAMES) {
      collections[name].removeWhere((document) => document.fields.habitId === id);
    }
  }
}

export function createMemoryCloud(getNow: () => number = Date.now): MemoryCloud {
  const accounts = new Map<string, MemoryAccount>();
  let lastServerTime = 0;

  function getServerTime() {
    lastServerTime = Math.max(getNow(), lastServerTime + 1);
    return lastServerTime;
  }

  function getAccount(name: string) {
    const account = accounts.get(name) ?? {
      name,
      generation: 1,
      entitlement: null,
      isGrandfathered: false,
      collections: {
        habits: createMemoryCollection(),
        entries: createMemoryCollection(),
        notes: createMemoryCollection(),
        reminders: createMemoryCollection(),
      },
    };
    accounts.set(name, account);
    return account;
  }

  return {
    getAccount,
    getServerTime,
    purgeDeletedRecords: () => accounts.forEach((item) => purgeAccount(item, getServerTime())),
    usage: { readCount: 0, writeCount: 0 },
  };
}
