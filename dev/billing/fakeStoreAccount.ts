import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { PRODUCT_IDS, TRIAL_DAY_COUNT } from '../../src/domain/entitlement';
import type { StoreEntitlement } from '../../src/services/billing/billing';

export const OWNERSHIPS = [
  'none',
  'trial',
  'monthly',
  'yearly',
  'lifetime',
  'grandfathered',
  'expired',
  'refunded',
] as const;

export type Ownership = (typeof OWNERSHIPS)[number];

/** What one person owns in the fake store. Times are epoch milliseconds. */
export interface FakeStoreAccount {
  ownership: Ownership;
  acquiredAt: number;
  /** When auto-renewal was turned off, or null while it is on. */
  cancelledAt: number | null;
  /** Whether Lifetime was bought during a subscription. */
  hasSubscriptionBesideLifetime: boolean;
}

const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };

type Access = Pick<StoreEntitlement, 'status' | 'productId' | 'expiresAt'>;

export function createFakeStoreAccount(ownership: Ownership, now: number): FakeStoreAccount {
  return { ownership, acquiredAt: now, cancelledAt: null, hasSubscriptionBesideLifetime: false };
}

/** Renews period after period until `cancelledAt`. A trial converts to the monthly plan. */
function getSubscriptionAccess(account: FakeStoreAccount, now: number): Access {
  const plan = account.ownership === 'yearly' ? 'yearly' : 'monthly';
  const periodMilliseconds = PERIOD_DAY_COUNTS[plan] * MILLISECONDS_PER_DAY;
  const trialDayCount = account.ownership === 'trial' ? TRIAL_DAY_COUNT : 0;
  const trialEndsAt = account.acquiredAt + trialDayCount * MILLISECONDS_PER_DAY;

  let expiresAt = trialDayCount > 0 ? trialEndsAt : account.acquiredAt + periodMilliseconds;
  while (expiresAt <= (account.cancelledAt ?? now)) expiresAt += periodMilliseconds;

  const activeStatus = expiresAt === trialEndsAt ? 'trial' : 'pro';
  return {
    status: now < expiresAt ? activeStatus : 'none',
    productId: PRODUCT_IDS[plan],
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

function getAccess(account: FakeStoreAccount, now: number): Access {
  switch (account.ownership) {
    case 'none':
    case 'grandfathered':
      return { status: account.ownership, productId: null, expiresAt: null };
    case 'lifetime':
      return { status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null };
    case 'expired':
    case 'refunded':
      return {
        status: 'none',
        productId: PRODUCT_IDS.monthly,
        expiresAt: new Date(account.acquiredAt).toISOString(),
      };
    default:
      return getSubscriptionAccess(account, now);
  }
}

export function getFakeEntitlement(account: FakeStoreAccount, now: number): StoreEntitlement {
  const access = getAccess(account, now);
  const hasSubscription =
    access.status === 'trial' || access.status === 'pro' || account.hasSubscriptionBesideLifetime;
  return {
    ...access,
    firstInstallVersion: account.ownership === 'grandfathered' ? '0' : '1',
    hasRenewingSubscription: hasSubscription && account.cancelledAt === null,
  };
}
