import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { IdentityToken, PurchaseProof } from '../../src/domain/cloudContract';
import type { VerifiedPurchase } from './entitlements/purchase';

/** A proof that a store can confirm. */
export type StoreProof = Exclude<PurchaseProof, { kind: 'playInstall' }>;

/** Each verifier rejects with a `CallableError`. */
export interface Verifiers {
  /** Resolves to the provider's permanent identifier of the user. */
  verifyIdentityToken(identityToken: IdentityToken): Promise<string>;
  verifyStoreProof(proof: StoreProof): Promise<VerifiedPurchase>;
}

export interface ServerDependencies extends Verifiers {
  firestore: Firestore;
  auth: Auth;
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Epoch milliseconds. An account linked earlier is grandfathered by a `playInstall` proof. */
  proRequiredAt: number;
}
