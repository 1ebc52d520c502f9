import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import type { EntitlementStatus } from '../../src/domain/entitlement';
import type { Grant, ProofVersion } from './entitlements/purchase';

// The documents that only the server writes. Times are epoch milliseconds unless typed otherwise.

/** `users/{uid}`, the parent of the user's records. */
export interface AccountDocument {
  /** Random, and a claim of every session. It changes when a deleted uid is linked again. */
  generation: string;
  createdAt: number;
  deletionStartedAt: number | null;
}

/** `entitlements/{uid}`, which firestore.rules checks on every write. */
export interface EntitlementDocument {
  status: EntitlementStatus;
  productId: string | null;
  expiresAt: Timestamp | null;
  accountGeneration: string;
}

/** `purchases/{id}`: the latest known state of a purchase, and the one uid that it unlocks. */
export interface PurchaseDocument {
  uid: string;
  grant: Grant;
  version: ProofVersion;
}

export function getAccounts(firestore: Firestore): CollectionReference<AccountDocument> {
  return firestore.collection('users') as CollectionReference<AccountDocument>;
}

export function getPurchases(firestore: Firestore): CollectionReference<PurchaseDocument> {
  return firestore.collection('purchases') as CollectionReference<PurchaseDocument>;
}

export function getEntitlementReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<EntitlementDocument> {
  return firestore.collection('entitlements').doc(uid) as DocumentReference<EntitlementDocument>;
}
