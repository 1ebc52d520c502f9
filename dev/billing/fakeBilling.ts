import { createStore, type StoreApi } from 'zustand/vanilla';

import { findPlan, type Plan, PLANS, PRODUCT_IDS } from '../../src/domain/entitlement';
import type { Billing, Offering } from '../../src/services/billing/billing';
import { createEventChannel } from '../../src/services/core/observable';
import type { Clock } from '../../src/services/core/platform';
import { createTestPurchaseProof } from '../functions/testTokens';
import {
  createFakeStoreAccount,
  type FakeStoreAccount,
  getFakeEntitlement,
  type Ownership,
} from './fakeStoreAccount';

export type { Ownership };

/** `stall` and `fail` affect every call; `refuse`, `cancel` and `pending` only a purchase. */
export const STORE_BEHAVIOURS = ['normal', 'stall', 'fail', 'refuse', 'cancel', 'pending'] as const;

export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

interface FakeBillingState extends FakeStoreAccount {
  behaviour: StoreBehaviour;
  /** Identifies the person's purchase to the server. */
  purchaseId: string;
  pendingPlan: Plan | null;
  /** A purchase that this device only finds through `restore`. */
  restorableOwnership: Ownership | null;
}

export interface FakeBilling extends Billing {
  /** Plain JSON, so that it can be saved and restored with `setState`. */
  state: StoreApi<FakeBillingState>;
  /** Emits a store event. */
  setOwnership(ownership: Ownership): void;
  /** Calls that `stall` is holding continue under the new behaviour. */
  setBehaviour(behaviour: StoreBehaviour): void;
  approvePendingPurchase(): void;
  /** Turns auto-renewal off, so the subscription ends with its current period. */
  cancelSubscription(): void;
}

interface FakeBillingOptions {
  clock: Pick<Clock, 'getNow'>;
  /** Pass the same value to two devices of one person. Random by default. */
  purchaseId?: string;
}

const PRICES = { monthly: 2.99, yearly: 19.99, lifetime: 49.99 };
const PURCHASE_OUTCOMES = { refuse: 'refused', cancel: 'cancelled', pending: 'pending' } as const;

function createOffering(plan: Plan): Offering {
  const price = PRICES[plan];
  return {
    plan,
    productId: PRODUCT_IDS[plan],
    displayPrice: `$${price}`,
    price,
  };
}

export function createFakeBilling({ clock, purchaseId }: FakeBillingOptions): FakeBilling {
  const transactions = createEventChannel<undefined>();
  const state = createStore<FakeBillingState>(() => ({
    ...createFakeStoreAccount('none', clock.getNow()),
    behaviour: 'normal',
    purchaseId: purchaseId ?? `purchase-${Math.random().toString(36).slice(2)}`,
    pendingPlan: null,
    restorableOwnership: null,
  }));

  const getCurrentEntitlement = () => getFakeEntitlement(state.getState(), clock.getNow());
  const isTrialEligible = () => state.getState().ownership === 'none';

  function waitForStateChange() {
    return new Promise<void>((resolve) => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore() {
    while (state.getState().behaviour === 'stall') await waitForStateChange();
    if (state.getState().behaviour === 'fail') throw new Error('The fake store is set to fail');
  }

  function grantPlan(plan: Plan) {
    const ownership = plan === 'monthly' && isTrialEligible() ? 'trial' : plan;
    state.setState({
      ...createFakeStoreAccount(ownership, clock.getNow()),
      hasSubscriptionBesideLifetime:
        plan === 'lifetime' && getCurrentEntitlement().hasRenewingSubscription,
      pendingPlan: null,
    });
  }

  function cancelSubscription() {
    state.setState(({ cancelledAt }) => ({ cancelledAt: cancelledAt ?? clock.getNow() }));
    transactions.emit(undefined);
  }

  return {
    state,
    cancelSubscription,
    subscribeToTransactions: transactions.subscribe,
    setBehaviour: (behaviour) => state.setState({ behaviour }),
    setOwnership(ownership) {
      state.setState(createFakeStoreAccount(ownership, clock.getNow()));
      transactions.emit(undefined);
    },
    approvePendingPurchase() {
      const { pendingPlan } = state.getState();
      if (pendingPlan === null) return;
      grantPlan(pendingPlan);
      transactions.emit(undefined);
    },
    async getOfferings() {
      await connectToStore();
      return PLANS.map(createOffering);
    },
    async trialEligible() {
      await connectToStore();
      return isTrialEligible();
    },
    async purchase(productId) {
      await connectToStore();
      const plan = findPlan(productId);
      if (plan === null) throw new Error(`Unknown productId "${productId}"`);

      const { behaviour } = state.getState();
      if (behaviour === 'pending') state.setState({ pendingPlan: plan });
      if (behaviour === 'pending' || behaviour === 'refuse' || behaviour === 'cancel') {
        return { outcome: PURCHASE_OUTCOMES[behaviour] };
      }
      grantPlan(plan);
      return { outcome: 'purchased', entitlement: getCurrentEntitlement() };
    },
    async restore() {
      await connectToStore();
      const { restorableOwnership } = state.getState();
      if (restorableOwnership !== null) {
        const account = createFakeStoreAccount(restorableOwnership, clock.getNow());
        state.setState({ ...account, restorableOwnership: null });
      }
      return { outcome: 'completed', entitlement: getCurrentEntitlement() };
    },
    async getEntitlement() {
      await connectToStore();
      return getCurrentEntitlement();
    },
    async getPurchaseProof() {
      await connectToStore();
      const { ownership, purchaseId } = state.getState();
      if (ownership === 'none') return null;
      const { status, productId, expiresAt } = getCurrentEntitlement();
      return createTestPurchaseProof({ purchaseId, status, productId, expiresAt });
    },
    // The fake store has no subscription page, so it acts as if the user cancelled there.
    async manageSubscription() {
      await connectToStore();
      cancelSubscription();
    },
  };
}
