import type { DayIndex } from '../../domain/calendar';
import { type Entitlement, findPlan, isSubscriptionStatus } from '../../domain/entitlement';
import { toWallTime } from '../../domain/localTime';
import type { PurchaseResult } from '../../services/billing/billing';
import type { EntitlementState } from '../../services/billing/entitlementService';
import type { AppState, SliceCreator } from '../types';

type PurchaseOutcome = PurchaseResult['outcome'] | 'failed';

export interface EntitlementSlice extends EntitlementState {
  /** The local day of `entitlement.expiresAt`. */
  planExpiryDay: DayIndex | null;
  /** The store request that the user is waiting for. */
  billingRequest: 'purchase' | 'restore' | null;
  /** The product of a purchase that awaits approval. */
  pendingProductId: string | null;
  /** This launch started the trial, which only a first-time subscriber gets. */
  hasJustStartedTrial: boolean;
  /** Confirms success in a message, since the gate closes the paywall. Null while a request runs. */
  purchaseProduct(productId: string): Promise<PurchaseOutcome | null>;
  /** Shows the result in a message. */
  restorePurchases(): Promise<void>;
  manageSubscription(): Promise<void>;
}

export interface PlanSummary {
  /** Such as "Pro Yearly". */
  name: string;
  /** Such as "Renews on 14 January 2028". */
  detail: string;
}

/** Builds a new object, so select it with `useDerivedState`. */
export function selectPlanSummary(state: AppState): PlanSummary {
  const { entitlement, hasRenewingSubscription, planExpiryDay } = state;
  const { t, formatDay } = state.localization;
  const { status, productId } = entitlement;
  const name = t(
    `paywall.plan.name.${status === 'pro' ? (findPlan(productId) ?? 'monthly') : status}`,
  );
  if (status !== 'trial' && status !== 'pro') {
    return { name, detail: t(`paywall.plan.detail.${status}`) };
  }

  const renewal = hasRenewingSubscription ? 'renews' : 'ends';
  if (planExpiryDay === null) return { name, detail: t(`paywall.plan.detail.${renewal}Undated`) };

  const date = formatDay(planExpiryDay, 'date');
  const isConverting = status === 'trial' && hasRenewingSubscription;
  return {
    name,
    detail: t(`paywall.plan.detail.${isConverting ? 'trialConverts' : renewal}`, { date }),
  };
}

/** Also true for a Lifetime or grandfathered user whose earlier subscription still renews. */
export function selectHasSubscription(state: AppState): boolean {
  return isSubscriptionStatus(state.entitlement.status) || state.hasRenewingSubscription;
}

export const createEntitlementSlice: SliceCreator<EntitlementSlice> = (services, set, get) => {
  const { entitlement, sync, platform, clock, reportError } = services;

  function readState() {
    const state = entitlement.state.getState();
    const { expiresAt } = state.entitlement;
    const planExpiryDay =
      expiresAt === null ? null : toWallTime(Date.parse(expiresAt), clock.getTimeZone()).day;
    return { ...state, planExpiryDay };
  }

  function confirmPurchase({ status }: Pick<Entitlement, 'status'>) {
    const key = status === 'trial' || status === 'lifetime' ? status : 'pro';
    set({ pendingProductId: null, hasJustStartedTrial: status === 'trial' });
    get().showMessage({ text: get().localization.t(`paywall.confirmation.${key}`) });
  }

  async function requestPurchase(productId: string): Promise<PurchaseOutcome> {
    try {
      const result = await entitlement.purchase(productId);
      if (result.outcome === 'purchased') confirmPurchase(result.entitlement);
      if (result.outcome === 'pending') set({ pendingProductId: productId });
      return result.outcome;
    } catch (error) {
      reportError(error);
      return 'failed';
    }
  }

  async function requestRestore() {
    try {
      if ((await entitlement.restore()).outcome === 'cancelled') return 'cancelled';
      // Play does not know who is grandfathered, but the server does.
      if (platform === 'android' && !get().isEntitled) await sync.restoreCloudEntitlement();
      return get().isEntitled ? 'restored' : 'notFound';
    } catch (error) {
      reportError(error);
      return 'failed';
    }
  }

  entitlement.state.subscribe((state) => {
    set(readState());
    const { productId } = state.entitlement;
    const isApproved =
      state.isEntitled && productId !== null && productId === get().pendingProductId;
    if (isApproved) confirmPurchase(state.entitlement);
  });

  return {
    ...readState(),
    billingRequest: null,
    pendingProductId: null,
    hasJustStartedTrial: false,
    async purchaseProduct(productId) {
      if (get().billingRequest !== null) return null;
      set({ billingRequest: 'purchase' });
      const outcome = await requestPurchase(productId);
      set({ billingRequest: null });
      return outcome;
    },
    async restorePurchases() {
      if (get().billingRequest !== null) return;
      set({ billingRequest: 'restore' });
      const outcome = await requestRestore();
      set({ billingRequest: null });
      if (outcome === 'cancelled') return;
      get().showMessage({ text: get().localization.t(`paywall.restoreOutcome.${outcome}`) });
    },
    async manageSubscription() {
      try {
        await entitlement.manageSubscription();
      } catch (error) {
        reportError(error);
        get().showMessage({ text: get().localization.t('paywall.plan.manageFailed') });
      }
    },
  };
};
