import * as z from 'zod/mini';

import type { EntitlementStatus } from './entitlement';

// What the app and the Cloud Functions exchange. Both sides import this file.

export const FUNCTIONS_REGION = 'us-central1';

const MAX_TOKEN_LENGTH = 32_768;
const tokenSchema = z.string().check(z.minLength(1), z.maxLength(MAX_TOKEN_LENGTH));

/** The request of the callable `verifyPurchase`. */
export const purchaseProofSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('appStoreTransaction'),
    signedTransaction: tokenSchema,
    /** Carries a subscription's grace period. */
    signedRenewalInfo: z.nullable(tokenSchema),
  }),
  z.object({ kind: z.literal('appStoreInstall'), signedAppTransaction: tokenSchema }),
  z.object({ kind: z.literal('playPurchase'), productId: tokenSchema, purchaseToken: tokenSchema }),
  // Play signs no install, so the server judges this claim by the age of the linked account.
  z.object({ kind: z.literal('playInstall') }),
]);

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** The response of `verifyPurchase`: `entitlements/{uid}` with `expiresAt` as an ISO timestamp. */
export interface ServerEntitlement {
  status: EntitlementStatus;
  productId: string | null;
  expiresAt: string | null;
}

/** The request of the callable `linkCloudIdentity`. */
export const identityTokenSchema = z.object({
  provider: z.enum(['icloud', 'google']),
  /** A CloudKit web auth token or a Google ID token. */
  token: tokenSchema,
});

export type IdentityToken = z.infer<typeof identityTokenSchema>;

export interface LinkResponse {
  uid: string;
  customToken: string;
}

/** `details.reason` of a callable's error. */
export type CallableErrorReason =
  /** The caller is signed out, or anonymous where a linked account is required. */
  | 'notLinked'
  /** The caller's session belongs to an account that `deleteAccount` has removed. */
  | 'accountDeleted'
  /** `deleteAccount` is still removing this account. Linking succeeds once it has finished. */
  | 'deletionInProgress'
  | 'invalidRequest'
  | 'invalidProof'
  | 'invalidToken'
  /** Apple or Google could not be reached. Nothing was changed. */
  | 'providerUnavailable';

/** What remains of a habit's document after the purge, beside `serverUpdatedAt`. */
export interface PurgeTombstone {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string;
  isPurged: true;
}
