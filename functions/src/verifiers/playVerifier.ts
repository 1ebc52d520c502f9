import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod/mini';

import { findPlan } from '../../../src/domain/entitlement';
import { CallableError } from '../callableError';
import {
  createLiveVersion,
  NO_GRANT,
  selectBestGrant,
  type Grant,
  type VerifiedPurchase,
} from '../entitlements/purchase';
import { hashId } from '../hashId';
import type { StoreProof } from '../serverDependencies';

/** A cancelled subscription runs until its expiry. In a grace period, Play extends the expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNKNOWN_TOKEN_STATUSES = [400, 404];
/** Play's answer for a subscription that expired over 60 days ago. */
const GONE_STATUS = 410;

const httpErrorSchema = z.object({ status: z.number() });

export interface PlaySettings {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  getNow(): number;
}

type PlayProof = Extract<StoreProof, { kind: 'playPurchase' }>;
type PurchaseState = Pick<VerifiedPurchase, 'grant' | 'replacedId'>;

const INACTIVE_STATE: PurchaseState = { grant: NO_GRANT, replacedId: null };

export function createPlayVerifier({
  publisher,
  packageName,
  getNow,
}: PlaySettings): (proof: PlayProof) => Promise<VerifiedPurchase> {
  async function readLifetimePurchase(token: string, productId: string): Promise<PurchaseState> {
    const purchase = await requestPlay(() =>
      publisher.purchases.productsv2.getproductpurchasev2({ packageName, token }),
    );
    if (purchase === null) return INACTIVE_STATE;
    if (!purchase.productLineItem?.some((item) => item.productId === productId)) {
      throw createUnknownProductError();
    }
    if (purchase.purchaseStateContext?.purchaseState !== 'PURCHASED') return INACTIVE_STATE;
    return { grant: { status: 'lifetime', productId, expiresAt: null }, replacedId: null };
  }

  async function readSubscription(token: string): Promise<PurchaseState> {
    const subscription = await requestPlay(() =>
      publisher.purchases.subscriptionsv2.get({ packageName, token }),
    );
    if (subscription === null) return INACTIVE_STATE;
    const items = subscription.lineItems?.filter(
      (item) => findPlan(item.productId ?? null) !== null,
    );
    if (!items?.length) throw createUnknownProductError();
    if (!ENTITLED_STATES.includes(subscription.subscriptionState ?? '')) return INACTIVE_STATE;

    const { linkedPurchaseToken } = subscription;
    return {
      grant: selectBestGrant(items.map(toSubscriptionGrant), getNow()),
      replacedId: linkedPurchaseToken ? getPurchaseId(linkedPurchaseToken) : null,
    };
  }

  return async ({ productId, purchaseToken }) => {
    // The client's productId only selects the endpoint. The grant comes from Play's answer.
    const plan = findPlan(productId);
    if (plan === null) throw createUnknownProductError();
    const version = createLiveVersion(getNow());
    const state =
      plan === 'lifetime'
        ? await readLifetimePurchase(purchaseToken, productId)
        : await readSubscription(purchaseToken);
    return { id: getPurchaseId(purchaseToken), version, ...state };
  };
}

function getPurchaseId(purchaseToken: string): string {
  return hashId('play', purchaseToken);
}

function createUnknownProductError(): CallableError {
  return new CallableError('invalidProof', 'productId is not a Pro product of this purchase.');
}

function toSubscriptionGrant(item: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem): Grant {
  // The next plan of a deferred change has no expiry until it starts.
  if (!item.expiryTime) return NO_GRANT;
  return {
    status: item.offerPhase?.freeTrial ? 'trial' : 'pro',
    productId: item.productId ?? null,
    expiresAt: Date.parse(item.expiryTime),
  };
}

/** Resolves to null if Play no longer keeps the purchase. */
async function requestPlay<Data>(sendRequest: () => Promise<{ data: Data }>): Promise<Data | null> {
  try {
    return (await sendRequest()).data;
  } catch (error) {
    // The error holds the request URL, and so the purchase token. Only its status is passed on.
    const status = httpErrorSchema.safeParse(error).data?.status;
    if (status === GONE_STATUS) return null;
    if (status !== undefined && UNKNOWN_TOKEN_STATUSES.includes(status)) {
      throw new CallableError('invalidProof', `Play refused purchaseToken with HTTP ${status}.`);
    }
    throw new CallableError(
      'providerUnavailable',
      `The request to Play failed (HTTP status: ${status ?? 'none'}).`,
    );
  }
}
