import { MILLISECONDS_PER_DAY } from '../../../domain/calendar';
import { type Plan, PLANS, PRODUCT_IDS } from '../../../domain/entitlement';
import type { PlatformName } from '../../core/platform';
import type { StoreInstall, StorePurchase } from '../nativeStore';
import { createStoreBilling } from '../storeBilling';

export const NOW = Date.parse('2027-01-14T12:00:00.000Z');

export function buildProduct(plan: Plan, freeTrialPeriod: string | null = null) {
  const productId = PRODUCT_IDS[plan];
  return { productId, displayPrice: '2,99 €', price: 2.99, freeTrialPeriod };
}

/** An active monthly subscription from the App Store, bought yesterday. */
export function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: PRODUCT_IDS.monthly,
    isActive: true,
    purchasedAt: NOW - MILLISECONDS_PER_DAY,
    expiresAt: Date.parse('2027-02-13T12:00:00.000Z'),
    gracePeriodExpiresAt: null,
    hasTrialOffer: false,
    willAutoRenew: true,
    token: 'token',
    renewalToken: 'renewal-token',
    ...overrides,
  };
}

export const LIFETIME = buildPurchase({ productId: PRODUCT_IDS.lifetime, expiresAt: null });

interface SetupOptions {
  platform?: PlatformName;
  purchases?: StorePurchase[];
  install?: Partial<StoreInstall>;
  isOnline?: boolean;
  firstProBuildNumber?: number;
}

export function setUpStoreBilling(options: SetupOptions = {}) {
  const { platform = 'ios', purchases = [], install, isOnline = true } = options;
  const token = platform === 'ios' ? 'install-token' : null;
  const nativeStore = {
    getProducts: jest.fn().mockResolvedValue(PLANS.map((plan) => buildProduct(plan))),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    getInstall: jest
      .fn()
      .mockResolvedValue({ buildNumber: '1', isProduction: true, token, ...install }),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
    manageSubscription: jest.fn(),
    addListener: jest.fn(),
  };
  const billing = createStoreBilling({
    nativeStore,
    platform,
    clock: { getNow: () => NOW },
    network: { isOnline: async () => isOnline },
    firstProBuildNumber: options.firstProBuildNumber,
  });
  return { billing, nativeStore };
}
