import * as z from 'zod/mini';

import type { Database } from '../../db/database';
import { entitlementSchema } from '../../domain/entitlement';
import { createStoredValue, type StoredValue } from '../core/storedValue';
import type { StoreEntitlement } from './billing';

const entitlementCacheSchema = z.object({
  entitlement: entitlementSchema,
  hasRenewingSubscription: z.boolean(),
  /** The server grandfathered the linked account, which the store knows nothing about. */
  isAccountGrandfathered: z.boolean(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export function createStoredEntitlementCache(database: Database): StoredValue<EntitlementCache> {
  return createStoredValue(database, {
    key: 'entitlement',
    schema: entitlementCacheSchema,
    defaultValue: {
      entitlement: {
        status: 'none',
        productId: null,
        expiresAt: null,
        firstInstallVersion: '',
        checkedAt: new Date(0).toISOString(),
      },
      hasRenewingSubscription: false,
      isAccountGrandfathered: false,
    },
  });
}

export function grandfatherAccount(cache: EntitlementCache): EntitlementCache {
  const entitlement: EntitlementCache['entitlement'] =
    cache.entitlement.status === 'lifetime'
      ? cache.entitlement
      : { ...cache.entitlement, status: 'grandfathered', productId: null, expiresAt: null };
  return { ...cache, entitlement, isAccountGrandfathered: true };
}

export function mergeStoreEntitlement(
  cache: EntitlementCache,
  { hasRenewingSubscription, ...entitlement }: StoreEntitlement,
  now: number,
): EntitlementCache {
  const mergedCache = {
    ...cache,
    hasRenewingSubscription,
    entitlement: {
      ...entitlement,
      // Play stops listing a purchase when it ends, so only the cache can name the ended product.
      productId:
        entitlement.status === 'none'
          ? (entitlement.productId ?? cache.entitlement.productId)
          : entitlement.productId,
      checkedAt: new Date(now).toISOString(),
    },
  };
  return cache.isAccountGrandfathered ? grandfatherAccount(mergedCache) : mergedCache;
}
