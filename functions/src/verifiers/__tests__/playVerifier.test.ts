import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { PRODUCT_IDS } from '../../../../src/domain/entitlement';
import { NO_GRANT } from '../../entitlements/purchase';
import { createPlayVerifier } from '../playVerifier';
import { inspectRejection, setUpStubServer } from './stubServer';

const NOW = Date.parse('2027-01-14T12:00:00Z');
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.yeartile/purchases';
const PURCHASE_TOKEN = 'purchase-token.AO-J1';
const LINE_ITEM = { productId: PRODUCT_IDS.monthly, expiryTime: '2027-02-01T00:00:00.000Z' };
const INVALID_PROOF = { reason: 'invalidProof' };

const play = setUpStubServer();

function verifyToken(productId: string, purchaseToken = PURCHASE_TOKEN) {
  const client = new auth.OAuth2();
  client.setCredentials({ access_token: 'access-token' });
  const publisher = androidpublisher({
    version: 'v3',
    auth: client,
    rootUrl: play.origin,
    retry: false,
    fetchImplementation: fetch,
  });
  const packageName = 'com.example.yeartile';
  const verifyProof = createPlayVerifier({ publisher, packageName, getNow: () => NOW });
  return verifyProof({ kind: 'playPurchase', productId, purchaseToken });
}

function verifySubscription(state: string, overrides: object = {}, purchaseToken?: string) {
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  play.response = {
    status: 200,
    body: { subscriptionState, lineItems: [LINE_ITEM], ...overrides },
  };
  return verifyToken(PRODUCT_IDS.monthly, purchaseToken);
}

function verifyLifetime(purchaseState: string, productId: string = PRODUCT_IDS.lifetime) {
  const body = { purchaseStateContext: { purchaseState }, productLineItem: [{ productId }] };
  play.response = { status: 200, body };
  return verifyToken(PRODUCT_IDS.lifetime);
}

describe('a subscription', () => {
  it('is requested under the configured package, with the token escaped', async () => {
    await verifySubscription('ACTIVE', {}, 'a/b?c');
    expect(play.requestUrls[0]?.pathname).toBe(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`,
    );
  });

  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('in state %s grants pro', async (state) => {
    expect((await verifySubscription(state)).grant).toEqual({
      status: 'pro',
      productId: PRODUCT_IDS.monthly,
      expiresAt: Date.parse(LINE_ITEM.expiryTime),
    });
  });

  it.each(['ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING'])(
    'in state %s grants nothing',
    async (state) => {
      expect((await verifySubscription(state)).grant).toEqual(NO_GRANT);
    },
  );

  it('in its free trial grants trial', async () => {
    const lineItems = [{ ...LINE_ITEM, offerPhase: { freeTrial: {} } }];
    expect((await verifySubscription('ACTIVE', { lineItems })).grant.status).toBe('trial');
  });

  it('that was cancelled and has expired grants nothing', async () => {
    const lineItems = [{ ...LINE_ITEM, expiryTime: '2027-01-01T00:00:00Z' }];
    expect((await verifySubscription('CANCELED', { lineItems })).grant).toEqual(NO_GRANT);
  });

  it('with a deferred change of plan grants the running plan', async () => {
    const lineItems = [{ productId: PRODUCT_IDS.yearly }, LINE_ITEM];
    const { grant } = await verifySubscription('ACTIVE', { lineItems });
    expect(grant.productId).toBe(PRODUCT_IDS.monthly);
  });

  it('replaces the purchase of its linked token', async () => {
    const previous = await verifySubscription('ACTIVE', {}, 'previous-token');
    const current = await verifySubscription('ACTIVE', { linkedPurchaseToken: 'previous-token' });
    expect(current.replacedId).toBe(previous.id);
  });

  it('replaces nothing while its payment is pending', async () => {
    const current = await verifySubscription('PENDING', { linkedPurchaseToken: 'previous-token' });
    expect(current.replacedId).toBeNull();
  });

  it('of another product is refused, whatever the client claims', async () => {
    const lineItems = [{ ...LINE_ITEM, productId: 'yeartile.tip' }];
    await expect(verifySubscription('ACTIVE', { lineItems })).rejects.toMatchObject(INVALID_PROOF);
  });

  it('that Play no longer keeps grants nothing', async () => {
    play.response = { status: 410, body: {} };
    expect((await verifyToken(PRODUCT_IDS.monthly)).grant).toEqual(NO_GRANT);
  });
});

describe('a lifetime purchase', () => {
  it('is requested as a one-time product', async () => {
    await verifyLifetime('PURCHASED');
    expect(play.requestUrls[0]?.pathname).toBe(
      `${PURCHASES_PATH}/productsv2/tokens/${PURCHASE_TOKEN}`,
    );
  });

  it('grants lifetime with no expiry', async () => {
    const { grant } = await verifyLifetime('PURCHASED');
    expect(grant).toEqual({ status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null });
  });

  it.each(['CANCELLED', 'PENDING'])('in state %s grants nothing', async (state) => {
    expect((await verifyLifetime(state)).grant).toEqual(NO_GRANT);
  });

  it('of another product is refused, whatever the client claims', async () => {
    await expect(verifyLifetime('PURCHASED', 'yeartile.tip')).rejects.toMatchObject(INVALID_PROOF);
  });
});

it('refuses an unknown productId without a request to Play', async () => {
  await expect(verifyToken('yeartile.tip')).rejects.toMatchObject(INVALID_PROOF);
  expect(play.requestUrls).toEqual([]);
});

it.each([
  [400, 'invalidProof'],
  [404, 'invalidProof'],
  [403, 'providerUnavailable'],
  [429, 'providerUnavailable'],
  [503, 'providerUnavailable'],
])('reports HTTP %i as %s', async (status, reason) => {
  play.response = { status, body: { error: { code: status, message: 'Failed' } } };
  await expect(verifyToken(PRODUCT_IDS.monthly)).rejects.toMatchObject({ reason });
});

it('reports a lost connection as providerUnavailable', async () => {
  play.response = 'connectionReset';
  await expect(verifyToken(PRODUCT_IDS.monthly)).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
});

it('keeps the purchase token out of its error', async () => {
  play.response = 'connectionReset';
  expect(await inspectRejection(verifyToken(PRODUCT_IDS.monthly))).not.toContain(PURCHASE_TOKEN);
});
