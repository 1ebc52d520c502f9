import { compact } from 'es-toolkit';

import {
  FIRST_PRO_BUILD_NUMBER,
  isSubscriptionStatus,
  PLANS,
  PRODUCT_IDS,
} from '../../domain/entitlement';
import type { Clock, NetworkStatus, PlatformName } from '../core/platform';
import type { Billing, Offering, StoreEntitlement } from './billing';
import type { NativeStore } from './nativeStore';
import {
  listActiveSubscriptions,
  selectGrant,
  type StoreSnapshot,
  toPurchaseProof,
  toStoreEntitlement,
} from './storeSnapshot';

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

/** The paywall promises seven days, so it does not advertise a trial of another length. */
const SEVEN_DAY_PERIODS = ['P7D', 'P1W'];

interface StoreBillingDependencies {
  nativeStore: NativeStore;
  platform: PlatformName;
  clock: Pick<Clock, 'getNow'>;
  network: Pick<NetworkStatus, 'isOnline'>;
  firstProBuildNumber?: number;
}

export function createStoreBilling(dependencies: StoreBillingDependencies): Billing {
  const { nativeStore, platform, clock, network } = dependencies;
  const { firstProBuildNumber = FIRST_PRO_BUILD_NUMBER } = dependencies;

  const getGrant = (snapshot: StoreSnapshot) =>
    selectGrant(snapshot, firstProBuildNumber, clock.getNow());

  /** `failure` is set when one of the two queries rejected, and `snapshot` is then incomplete. */
  async function readSnapshot(): Promise<{
    snapshot: StoreSnapshot;
    failure?: PromiseRejectedResult;
  }> {
    const results = await Promise.allSettled([
      nativeStore.getPurchases(ALL_PRODUCT_IDS),
      nativeStore.getInstall(),
    ]);
    const [purchases, install] = results;
    return {
      snapshot: {
        purchases: purchases.status === 'fulfilled' ? purchases.value : [],
        install: install.status === 'fulfilled' ? install.value : null,
      },
      failure: results.find((result) => result.status === 'rejected'),
    };
  }

  /** An incomplete snapshot can prove access, but never its absence. */
  async function readGrant() {
    const { snapshot, failure } = await readSnapshot();
    const grant = getGrant(snapshot);
    if (failure && grant.status === 'none') throw failure.reason;
    return { snapshot, grant };
  }

  async function getOfferings(): Promise<Offering[]> {
    const products = await nativeStore.getProducts(ALL_PRODUCT_IDS);
    const offerings = PLANS.flatMap((plan) =>
      products
        .filter(({ productId }) => productId === PRODUCT_IDS[plan])
        .map(({ freeTrialPeriod, ...product }) => ({ plan, ...product })),
    );
    if (offerings.length === 0) {
      throw new Error(`The store returned no product for productIds ${ALL_PRODUCT_IDS.join(', ')}`);
    }
    return offerings;
  }

  /**
   * Both stores answer from an on-device cache. Without a connection, that cache misses a renewal
   * (App Store) or an expiry (Play), so such an answer is rejected as an outage.
   */
  async function assertAuthoritative({ status, expiresAt }: StoreEntitlement) {
    const hasUnknownExpiry = isSubscriptionStatus(status) && expiresAt === null;
    if (status !== 'none' && !hasUnknownExpiry) return;
    if (!(await network.isOnline())) throw new Error(`Cannot confirm status "${status}" offline`);
    if (status === 'none') await getOfferings();
  }

  async function getEntitlement() {
    const { snapshot, grant } = await readGrant();
    const entitlement = toStoreEntitlement(grant, snapshot);
    await assertAuthoritative(entitlement);
    return entitlement;
  }

  return {
    getOfferings,
    getEntitlement,
    async trialEligible() {
      const [monthly] = await nativeStore.getProducts([PRODUCT_IDS.monthly]);
      return SEVEN_DAY_PERIODS.some((period) => period === monthly?.freeTrialPeriod);
    },
    async purchase(productId) {
      const { outcome, purchase } = await nativeStore.purchase(productId);
      if (outcome !== 'purchased') return { outcome };

      // The store's list can lag behind the purchase, or fail.
      const { install, purchases } = (await readSnapshot()).snapshot;
      const snapshot = { install, purchases: compact([purchase, ...purchases]) };
      const grant = getGrant(snapshot);
      if (grant.status === 'none') {
        throw new Error(`The store reported productId "${productId}" as owned but not as active`);
      }
      return { outcome, entitlement: toStoreEntitlement(grant, snapshot) };
    },
    async restore() {
      if (!(await nativeStore.syncPurchases())) return { outcome: 'cancelled' };
      return { outcome: 'completed', entitlement: await getEntitlement() };
    },
    async getPurchaseProof() {
      const { snapshot, grant } = await readGrant();
      return toPurchaseProof(grant, snapshot, platform);
    },
    async manageSubscription() {
      const [subscription] = listActiveSubscriptions((await readSnapshot()).snapshot.purchases);
      await nativeStore.manageSubscription(subscription?.productId ?? null);
    },
    subscribeToTransactions(listener) {
      const subscription = nativeStore.addListener('onTransactionsChanged', listener);
      return () => subscription.remove();
    },
  };
}
