import { isEqual, pick } from 'es-toolkit';

import type { PurchaseProof, ServerEntitlement } from '../../src/domain/cloudContract';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getRecordKey,
  RECORD_SCHEMAS,
} from '../../src/domain/records';
import type { CloudSession, PageObserver, PageQuery } from '../../src/services/sync/cloudBackend';
import { SyncError } from '../../src/services/sync/syncError';
import type { TestPurchase } from '../functions/testTokens';
import type { MemoryAccount, MemoryCloud } from './memoryCloud';
import type { MemoryDocument } from './memoryCollection';

export type RequestName = Exclude<keyof CloudSession, 'accountKey' | 'listen'> | 'linkAccount';

/** Carries a request to the server. `send` performs it and returns the response. */
export type Transport = <Response>(name: RequestName, send: () => Response) => Promise<Response>;

function evaluateProof(account: MemoryAccount, proof: PurchaseProof): ServerEntitlement {
  if (proof.kind === 'playInstall') {
    const status = account.isGrandfathered ? 'grandfathered' : 'none';
    return { status, productId: null, expiresAt: null };
  }
  if (proof.kind !== 'appStoreTransaction') {
    throw new SyncError('purchase', 'expected a proof from createTestPurchaseProof');
  }
  const purchase = JSON.parse(proof.signedTransaction) as TestPurchase;
  return pick(purchase, ['status', 'productId', 'expiresAt']);
}

/** Behaves as the Firestore session does under firestore.rules and the Cloud Functions. */
export function createMemorySession(
  cloud: MemoryCloud,
  account: MemoryAccount,
  transport: Transport,
): CloudSession {
  const { generation, collections } = account;
  const getEntitlement = () => (account.generation === generation ? account.entitlement : null);

  function countReads(documents: MemoryDocument[]) {
    cloud.usage.readCount += Math.max(documents.length, 1);
    return documents;
  }

  function isEntitled(serverTime: number) {
    const { status = 'none', expiresAt = null } = getEntitlement() ?? {};
    return status !== 'none' && (expiresAt === null || Date.parse(expiresAt) > serverTime);
  }

  function isWritable(collection: CollectionName, record: AnyRecord) {
    if (!RECORD_SCHEMAS[collection].safeParse(record).success) return false;
    const stored = collections[collection].find(getRecordKey(record))?.fields;
    return (
      stored === undefined || (!stored.isPurged && record.updatedAt > String(stored.updatedAt))
    );
  }

  function write(collection: CollectionName, records: readonly AnyRecord[]) {
    const serverTime = cloud.getServerTime();
    if (!isEntitled(serverTime) || !records.every((record) => isWritable(collection, record))) {
      throw new SyncError('refused', 'the rules deny this write');
    }
    cloud.usage.writeCount += records.length;
    collections[collection].save(
      records.map((record) => [getRecordKey(record), record]),
      serverTime,
    );
  }

  function requireAccount() {
    if (account.generation !== generation) {
      throw new SyncError('sessionEnded', 'the account was deleted');
    }
  }

  function verifyPurchase(proof: PurchaseProof) {
    requireAccount();
    account.entitlement = evaluateProof(account, proof);
    return account.entitlement;
  }

  function deleteAccount() {
    requireAccount();
    Object.assign(account, { generation: generation + 1, entitlement: null });
    for (const name of COLLECTION_NAMES) collections[name].removeWhere(() => true);
  }

  function listen({ collection, after, limit }: PageQuery, { onPage }: PageObserver) {
    let deliveredPage: MemoryDocument[] | null = null;
    let isListening = true;

    function deliverPage() {
      const page = collections[collection].getPage(after, limit);
      if (!isListening || isEqual(page, deliveredPage)) return;
      countReads(page.filter((document) => !deliveredPage?.includes(document)));
      deliveredPage = page;
      onPage(page);
    }

    const scheduleDelivery = () => void Promise.resolve().then(deliverPage);
    const unsubscribe = collections[collection].subscribe(scheduleDelivery);
    scheduleDelivery();
    return () => {
      isListening = false;
      unsubscribe();
    };
  }

  return {
    accountKey: `${account.name}/${generation}`,
    getServerTime: () => transport('getServerTime', cloud.getServerTime),
    getEntitlement: () =>
      transport('getEntitlement', () => {
        cloud.usage.readCount += 1;
        return getEntitlement();
      }),
    verifyPurchase: (proof) => transport('verifyPurchase', () => verifyPurchase(proof)),
    deleteAccount: () => transport('deleteAccount', deleteAccount),
    getPage: ({ collection, after, limit }) =>
      transport('getPage', () => countReads(collections[collection].getPage(after, limit))),
    getDocuments: (collection, documentIds) =>
      transport('getDocuments', () =>
        countReads(documentIds.flatMap((id) => collections[collection].find(id) ?? [])),
      ),
    write: (collection, records) => transport('write', () => write(collection, records)),
    listen,
  };
}
