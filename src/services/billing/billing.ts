import type { PurchaseProof } from '../../domain/cloudContract';
import type { Entitlement, Plan } from '../../domain/entitlement';
import type { Unsubscribe } from '../core/platform';

/** How long the app waits for the store before it treats the store as unavailable. */
export const STORE_TIMEOUT_MILLISECONDS = 10_000;

export interface Offering {
  plan: Plan;
  productId: string;
  /** The recurring or one-time price, localized by the store. */
  displayPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
}

/** An authoritative response from the store. */
export interface StoreEntitlement extends Omit<Entitlement, 'checkedAt'> {
  /** Also true beside a lifetime purchase, which does not cancel a subscription. */
  hasRenewingSubscription: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: StoreEntitlement }
  /** `refused`: payment declined or purchases restricted. `pending`: awaiting approval or payment. */
  | { outcome: 'cancelled' | 'refused' | 'pending' };

export type RestoreResult =
  | { outcome: 'completed'; entitlement: StoreEntitlement }
  /** The user dismissed the store's sign-in prompt. */
  | { outcome: 'cancelled' };

/** The platform's store. Every call rejects when the store fails or is unreachable. */
export interface Billing {
  /** Returns the plans on sale, in the order of `PLANS`. Never empty. */
  getOfferings(): Promise<Offering[]>;
  /** Returns whether buying the monthly plan starts with a free trial. */
  trialEligible(): Promise<boolean>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only on the user's request. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Returns the proof of the current entitlement, or else of a purchase that has ended. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
  /** Reports renewals, refunds, approvals and purchases made outside the app. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}
