import { maxBy } from 'es-toolkit';

import { MILLISECONDS_PER_DAY } from '../../domain/calendar';
import type { PurchaseProof } from '../../domain/cloudContract';
import {
  type EntitlementStatus,
  isGrandfatheredBuild,
  PRODUCT_IDS,
  TRIAL_DAY_COUNT,
} from '../../domain/entitlement';
import type { PlatformName } from '../core/platform';
import type { StoreEntitlement } from './billing';
import type { StoreInstall, StorePurchase } from './nativeStore';

export interface StoreSnapshot {
  purchases: StorePurchase[];
  /** Null when the store could not report it. */
  install: StoreInstall | null;
}

/** A status and the purchase that it rests on; for `none`, the purchase that ended last. */
export interface Grant {
  status: EntitlementStatus;
  purchase: StorePurchase | undefined;
}

export function listActiveSubscriptions(purchases: StorePurchase[]): StorePurchase[] {
  const subscriptionIds: string[] = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];
  return purchases.filter(
    ({ isActive, productId }) => isActive && subscriptionIds.includes(productId),
  );
}

function findNewestPurchase(purchases: StorePurchase[]): StorePurchase | undefined {
  return maxBy(purchases, ({ purchasedAt }) => purchasedAt);
}

function isInTrial({ hasTrialOffer, purchasedAt, expiresAt }: StorePurchase, now: number): boolean {
  return hasTrialOffer && now < (expiresAt ?? purchasedAt + TRIAL_DAY_COUNT * MILLISECONDS_PER_DAY);
}

/** Picks the longest-lasting access: lifetime, then grandfathered, then a subscription. */
export function selectGrant(
  { purchases, install }: StoreSnapshot,
  firstProBuildNumber: number,
  now: number,
): Grant {
  const lifetime = purchases.find(
    ({ isActive, productId }) => isActive && productId === PRODUCT_IDS.lifetime,
  );
  if (lifetime) return { status: 'lifetime', purchase: lifetime };

  if (install?.isProduction && isGrandfatheredBuild(install.buildNumber, firstProBuildNumber)) {
    return { status: 'grandfathered', purchase: undefined };
  }

  const subscription = findNewestPurchase(listActiveSubscriptions(purchases));
  if (subscription) {
    return { status: isInTrial(subscription, now) ? 'trial' : 'pro', purchase: subscription };
  }
  return { status: 'none', purchase: findNewestPurchase(purchases) };
}

function getExpiry(purchase: StorePurchase | undefined): string | null {
  if (!purchase?.expiresAt) return null;
  return new Date(Math.max(purchase.expiresAt, purchase.gracePeriodExpiresAt ?? 0)).toISOString();
}

export function toStoreEntitlement(
  { status, purchase }: Grant,
  { purchases, install }: StoreSnapshot,
): StoreEntitlement {
  return {
    status,
    productId: purchase?.productId ?? null,
    expiresAt: getExpiry(purchase),
    firstInstallVersion: install?.buildNumber ?? '',
    hasRenewingSubscription: listActiveSubscriptions(purchases).some(
      ({ willAutoRenew }) => willAutoRenew,
    ),
  };
}

export function toPurchaseProof(
  { status, purchase }: Grant,
  { install }: StoreSnapshot,
  platform: PlatformName,
): PurchaseProof | null {
  if (status === 'grandfathered') {
    return install?.token
      ? { kind: 'appStoreInstall', signedAppTransaction: install.token }
      : { kind: 'playInstall' };
  }
  if (!purchase) return null;
  return platform === 'ios'
    ? {
        kind: 'appStoreTransaction',
        signedTransaction: purchase.token,
        signedRenewalInfo: purchase.renewalToken,
      }
    : { kind: 'playPurchase', productId: purchase.productId, purchaseToken: purchase.token };
}
