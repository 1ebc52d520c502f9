import type { IdentityToken, PurchaseProof, ServerEntitlement } from '../../domain/cloudContract';
import type { AnyRecord, CollectionName } from '../../domain/records';
import type { Unsubscribe } from '../core/platform';

/** A point in a collection's order, which is by `serverUpdatedAt` and then by document id. */
export interface DocumentPosition {
  /** `serverUpdatedAt` in epoch microseconds. */
  microseconds: number;
  /** Null stands after every document of that instant. */
  documentId: string | null;
}

export interface CloudDocument {
  id: string;
  /** Not validated, and without `serverUpdatedAt`. */
  fields: unknown;
  position: DocumentPosition;
}

export interface PageQuery {
  collection: CollectionName;
  /** Null begins at the first document. */
  after: DocumentPosition | null;
  limit: number;
}

export interface PageObserver {
  onPage(documents: CloudDocument[]): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

/** One linked account. Methods reject with a `SyncError`, and never answer from a cache. */
export interface CloudSession {
  /** Identifies the account. It changes when a deleted account is linked again. */
  accountKey: string;
  /** Returns epoch milliseconds that the server's clock has reached. Confirms the session too. */
  getServerTime(): Promise<number>;
  /** Returns null if there is none, or if it belongs to a later link of a deleted account. */
  getEntitlement(): Promise<ServerEntitlement | null>;
  verifyPurchase(proof: PurchaseProof): Promise<ServerEntitlement>;
  /** Removes every document and the account, and ends this session. */
  deleteAccount(): Promise<void>;
  getPage(query: PageQuery): Promise<CloudDocument[]>;
  /** Returns those of `documentIds` that exist. */
  getDocuments(collection: CollectionName, documentIds: string[]): Promise<CloudDocument[]>;
  /** Writes all of `records` or none. */
  write(collection: CollectionName, records: readonly AnyRecord[]): Promise<void>;
  /** Delivers the whole page of `query` once, and again whenever it changes. */
  listen(query: PageQuery, observer: PageObserver): Unsubscribe;
}

export interface CloudBackend {
  /** Returns the stored session of a linked account, or null. */
  restoreSession(): Promise<CloudSession | null>;
  /** Signs in to the account of `token`, and stores the session in place of any other. */
  linkAccount(token: IdentityToken): Promise<CloudSession>;
}

/** Called on first use, so that the launch does not evaluate the Firebase SDK. */
export type LoadCloudBackend = () => Promise<CloudBackend>;
