import { chunk } from 'es-toolkit';
import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import * as z from 'zod/mini';

import { entitlementStatusSchema } from '../../../domain/entitlement';
import { type CollectionName, getRecordKey } from '../../../domain/records';
import type { CloudSession } from '../cloudBackend';
import {
  getCollectionPath,
  SERVER_TIME_FIELD,
  toCloudDocument,
  toCursorValues,
} from './documentFormat';
import { convertErrors } from './firebaseErrors';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

const entitlementDocumentSchema = z.object({
  status: entitlementStatusSchema,
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.custom<Timestamp>((value) => value instanceof Timestamp)),
  accountGeneration: z.string(),
});

type FirestoreRequests = Pick<
  CloudSession,
  'getEntitlement' | 'getPage' | 'getDocuments' | 'write'
>;

/**
 * Reads and writes through Firestore Lite. The full SDK would answer from its cache, queue a write
 * that cannot be cancelled, and retry an exhausted quota without telling the caller.
 */
export function createFirestoreRequests(
  firestore: Firestore,
  { uid, accountGeneration }: { uid: string; accountGeneration: string },
): FirestoreRequests {
  const getCollection = (name: CollectionName) =>
    collection(firestore, getCollectionPath(uid, name));

  async function runQuery(name: CollectionName, ...constraints: QueryConstraint[]) {
    const snapshot = await getDocs(query(getCollection(name), ...constraints));
    return snapshot.docs.map(toCloudDocument);
  }

  return {
    getEntitlement: convertErrors(async () => {
      const snapshot = await getDoc(doc(firestore, 'entitlements', uid));
      const entitlement = entitlementDocumentSchema.safeParse(snapshot.data()).data;
      if (entitlement?.accountGeneration !== accountGeneration) return null;
      const { status, productId, expiresAt } = entitlement;
      return { status, productId, expiresAt: expiresAt?.toDate().toISOString() ?? null };
    }),
    getPage: convertErrors(async (page) =>
      runQuery(
        page.collection,
        orderBy(SERVER_TIME_FIELD),
        orderBy(documentId()),
        startAfter(...toCursorValues(page.after, Timestamp)),
        limit(page.limit),
      ),
    ),
    getDocuments: convertErrors(async (name, documentIds) => {
      const requests = chunk(documentIds, MAX_IN_VALUE_COUNT).map((ids) =>
        runQuery(name, where(documentId(), 'in', ids)),
      );
      return (await Promise.all(requests)).flat();
    }),
    write: convertErrors(async (name, records) => {
      const batch = writeBatch(firestore);
      for (const record of records) {
        const reference = doc(getCollection(name), getRecordKey(record));
        batch.set(reference, { ...record, [SERVER_TIME_FIELD]: serverTimestamp() });
      }
      await batch.commit();
    }),
  };
}
