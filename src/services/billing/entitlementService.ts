import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import { MILLISECONDS_PER_MINUTE } from '../../domain/calendar';
import type { PurchaseProof, ServerEntitlement } from '../../domain/cloudContract';
import { type Entitlement, getAccessEnd, hasAccess, isRefreshDue } from '../../domain/entitlement';
import { combineUnsubscribes, type Observable } from '../core/observable';
import {
  type AppLifecycle,
  type Clock,
  type PlatformName,
  type ReportError,
  subscribeToForeground,
} from '../core/platform';
import type { Service } from '../core/service';
import {
  type Billing,
  type Offering,
  type PurchaseResult,
  type RestoreResult,
  STORE_TIMEOUT_MILLISECONDS,
  type StoreEntitlement,
} from './billing';
import {
  createStoredEntitlementCache,
  type EntitlementCache,
  grandfatherAccount,
  mergeStoreEntitlement,
} from './entitlementCache';

export interface EntitlementState {
  entitlement: Entitlement;
  /** Whether the app is unlocked now. */
  isEntitled: boolean;
  /** When access ends if the store is never reached again, in epoch milliseconds; null for never. */
  accessEndsAt: number | null;
  hasRenewingSubscription: boolean;
  /** False from launch until the first `refresh` has succeeded, failed or timed out. */
  hasRefreshedEntitlement: boolean;
}

export interface Catalog {
  offerings: Offering[];
  isTrialEligible: boolean;
}

export interface EntitlementService extends Service {
  state: Observable<EntitlementState>;
  /** Asks the store, with a timeout. An outage keeps the cache and does not reject. */
  refresh(): Promise<void>;
  /** Returns what `verifyPurchase` checks, or null when the store holds nothing to prove. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Honours the server's grandfathering of an Android account on a new device. */
  applyServerEntitlement(entitlement: ServerEntitlement): Promise<void>;
  getCatalog(): Promise<Catalog>;
  /** Resolves after `state` reflects the purchase. Rejects when the store fails. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves after `state` reflects the restored purchases. Rejects when the store fails. */
  restore(): Promise<RestoreResult>;
  manageSubscription(): Promise<void>;
}

interface EntitlementDependencies {
  billing: Billing;
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  reportError: ReportError;
  platform: PlatformName;
}

export function createEntitlementService(
  dependencies: EntitlementDependencies,
): EntitlementService {
  const { billing, database, clock, lifecycle, reportError, platform } = dependencies;
  const storedCache = createStoredEntitlementCache(database);
  let cache = storedCache.state.getState();
  let hasRefreshedEntitlement = false;
  let lastRequestId = 0;
  let lastAppliedRequestId = 0;

  function computeState(): EntitlementState {
    const { entitlement, hasRenewingSubscription } = cache;
    return {
      entitlement,
      isEntitled: hasAccess(entitlement, clock.getNow()),
      accessEndsAt: getAccessEnd(entitlement),
      hasRenewingSubscription,
      hasRefreshedEntitlement,
    };
  }

  const state = createStore(computeState);

  function publishState() {
    const nextState = computeState();
    if (!isEqual(nextState, state.getState())) state.setState(nextState);
  }

  // Publishes before the write, so that a full disk cannot withhold a purchase.
  async function saveCache(nextCache: EntitlementCache) {
    cache = nextCache;
    publishState();
    await storedCache.update(() => nextCache).catch(reportError);
  }

  async function applyStoreEntitlement(entitlement: StoreEntitlement, requestId: number) {
    if (requestId < lastAppliedRequestId) return;
    lastAppliedRequestId = requestId;
    await saveCache(mergeStoreEntitlement(cache, entitlement, clock.getNow()));
  }

  /** Resolves at the store's response, failure or timeout. A late response is still applied. */
  function requestEntitlement(): Promise<void> {
    const requestId = ++lastRequestId;
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, STORE_TIMEOUT_MILLISECONDS);
      const settleRequest = () => {
        clearTimeout(timer);
        resolve();
      };
      billing
        .getEntitlement()
        .then((entitlement) => applyStoreEntitlement(entitlement, requestId).catch(reportError))
        .then(settleRequest, settleRequest);
    });
  }

  async function refresh() {
    await requestEntitlement();
    hasRefreshedEntitlement = true;
    publishState();
  }

  function watch() {
    const startRefresh = () => void refresh().catch(reportError);
    const timer = setInterval(() => {
      if (isRefreshDue(cache.entitlement, clock.getNow())) startRefresh();
    }, MILLISECONDS_PER_MINUTE);

    startRefresh();
    return combineUnsubscribes(
      subscribeToForeground(lifecycle, startRefresh),
      billing.subscribeToTransactions(startRefresh),
      () => clearInterval(timer),
    );
  }

  return {
    state,
    refresh,
    watch,
    async load() {
      await storedCache.load();
      cache = storedCache.state.getState();
      publishState();
    },
    async getPurchaseProof() {
      const isAccountGrant =
        cache.isAccountGrandfathered && cache.entitlement.status === 'grandfathered';
      return isAccountGrant ? { kind: 'playInstall' } : billing.getPurchaseProof();
    },
    async applyServerEntitlement({ status }) {
      if (platform !== 'android' || status !== 'grandfathered') return;
      if (!cache.isAccountGrandfathered) await saveCache(grandfatherAccount(cache));
    },
    async getCatalog() {
      const [offerings, isTrialEligible] = await Promise.all([
        billing.getOfferings(),
        billing.trialEligible(),
      ]);
      return { offerings, isTrialEligible };
    },
    async purchase(productId) {
      const result = await billing.purchase(productId);
      if (result.outcome === 'purchased') {
        await applyStoreEntitlement(result.entitlement, ++lastRequestId);
      }
      return result;
    },
    async restore() {
      const result = await billing.restore();
      if (result.outcome === 'completed') {
        await applyStoreEntitlement(result.entitlement, ++lastRequestId);
      }
      return result;
    },
    async manageSubscription() {
      await billing.manageSubscription();
      await refresh();
    },
  };
}
