// The interface of modules/store-billing: data as StoreKit 2 and Play Billing report them.
// Times are epoch milliseconds.

interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
  /** The ISO 8601 duration of a free trial that this user is eligible for. */
  freeTrialPeriod: string | null;
}

export interface StorePurchase {
  productId: string;
  /** False once expired or refunded. Play omits such a purchase altogether. */
  isActive: boolean;
  purchasedAt: number;
  /** Null for lifetime, and always on Play. */
  expiresAt: number | null;
  gracePeriodExpiresAt: number | null;
  /** On Play this stays true after the trial has converted. */
  hasTrialOffer: boolean;
  willAutoRenew: boolean;
  /** The signed transaction, or Play's purchase token. */
  token: string;
  /** The App Store's signed renewal info. */
  renewalToken: string | null;
}

export interface StoreInstall {
  /** The build number that the user first installed. */
  buildNumber: string;
  /** False in Apple's sandbox (TestFlight, App Review), where `buildNumber` is always "1.0". */
  isProduction: boolean;
  /** The signed app transaction. Play signs no install. */
  token: string | null;
}

interface NativePurchaseResult {
  outcome: 'purchased' | 'cancelled' | 'refused' | 'pending';
  /** Null unless `purchased`, and when Play reports that the product was already owned. */
  purchase: StorePurchase | null;
}

export interface NativeStore {
  /** Omits ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Reads the store's on-device cache, so it also resolves offline. */
  getPurchases(productIds: string[]): Promise<StorePurchase[]>;
  getInstall(): Promise<StoreInstall>;
  /** Finishes or acknowledges the transaction. */
  purchase(productId: string): Promise<NativePurchaseResult>;
  /** Resolves with false when the user dismisses the sign-in prompt. */
  syncPurchases(): Promise<boolean>;
  manageSubscription(productId: string | null): Promise<void>;
  addListener(event: 'onTransactionsChanged', listener: () => void): { remove(): void };
}
