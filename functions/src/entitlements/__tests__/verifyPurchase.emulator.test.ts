import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { PRODUCT_IDS } from '../../../../src/domain/entitlement';
import { ANONYMOUS_AUTH, DAY, NOW, setUpTestServer } from '../../__tests__/testServer';
import type { HandlerRequest } from '../../accounts/session';
import { CallableError } from '../../callableError';
import { createLiveVersion, NO_GRANT, type Grant, type VerifiedPurchase } from '../purchase';
import { verifyPurchase } from '../verifyPurchase';

const PROOF = { kind: 'playPurchase', productId: PRODUCT_IDS.monthly, purchaseToken: 'token' };
const MONTHLY: Grant = { status: 'pro', productId: PRODUCT_IDS.monthly, expiresAt: NOW + DAY };
const EXPIRED: Grant = { ...MONTHLY, expiresAt: NOW - DAY };
const LIFETIME: Grant = { status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null };

const { dependencies, linkAccount, readDocument } = setUpTestServer();

function buildPurchase(grant: Grant): VerifiedPurchase {
  return { id: randomUUID(), replacedId: null, grant, version: createLiveVersion(NOW) };
}

function buildLaterState(purchase: VerifiedPurchase, grant: Grant): VerifiedPurchase {
  return { ...purchase, grant, version: createLiveVersion(NOW + 1) };
}

function submitPurchase(
  auth: HandlerRequest['auth'],
  purchase: VerifiedPurchase,
  data: unknown = PROOF,
) {
  return verifyPurchase(
    { ...dependencies, verifyStoreProof: async () => purchase },
    { auth, data },
  );
}

async function createAccountWithPurchases(...purchases: VerifiedPurchase[]) {
  const auth = await linkAccount();
  for (const purchase of purchases) await submitPurchase(auth, purchase);
  return auth;
}

async function readStatus({ uid }: { uid: string }) {
  return (await readDocument(`entitlements/${uid}`))?.status;
}

it('returns the entitlement with an ISO expiry', async () => {
  const entitlement = await submitPurchase(await linkAccount(), buildPurchase(MONTHLY));
  expect(entitlement).toEqual({ ...MONTHLY, expiresAt: '2027-01-15T12:00:00.000Z' });
});

it('stores the entitlement as the rules read it', async () => {
  const auth = await createAccountWithPurchases(buildPurchase(MONTHLY));
  expect(await readDocument(`entitlements/${auth.uid}`)).toEqual({
    ...MONTHLY,
    expiresAt: Timestamp.fromMillis(NOW + DAY),
    accountGeneration: auth.token.accountGeneration,
  });
});

it.each([
  ['signed-out', undefined],
  ['anonymous', ANONYMOUS_AUTH],
])('refuses a %s caller', async (_description, auth) => {
  await expect(submitPurchase(auth, buildPurchase(LIFETIME))).rejects.toMatchObject({
    reason: 'notLinked',
  });
});

it.each([
  ['no proof', null],
  ['a claimed status', LIFETIME],
  ['an oversized token', { ...PROOF, purchaseToken: 't'.repeat(40_000) }],
])('refuses a request with %s and stores nothing', async (_description, data) => {
  const auth = await linkAccount();
  await expect(submitPurchase(auth, buildPurchase(LIFETIME), data)).rejects.toMatchObject({
    reason: 'invalidRequest',
  });
  expect(await readStatus(auth)).toBeUndefined();
});

it.each(['invalidProof', 'providerUnavailable'] as const)(
  'keeps the stored entitlement if the verifier reports %s',
  async (reason) => {
    const auth = await createAccountWithPurchases(buildPurchase(MONTHLY));
    jest
      .spyOn(dependencies, 'verifyStoreProof')
      .mockRejectedValue(new CallableError(reason, 'Failed.'));

    await expect(verifyPurchase(dependencies, { auth, data: PROOF })).rejects.toMatchObject({
      reason,
    });

    expect(await readStatus(auth)).toBe('pro');
  },
);

describe('proofs of one purchase', () => {
  it.each([
    ['an expiry', EXPIRED],
    ['a refund', NO_GRANT],
  ])('%s ends the entitlement', async (_description, grant) => {
    const purchase = buildPurchase(MONTHLY);
    const auth = await createAccountWithPurchases(purchase, buildLaterState(purchase, grant));
    expect(await readStatus(auth)).toBe('none');
  });

  it('an old proof does not undo a renewal', async () => {
    const purchase = buildPurchase(EXPIRED);
    const auth = await createAccountWithPurchases(buildLaterState(purchase, MONTHLY), purchase);
    expect(await readStatus(auth)).toBe('pro');
  });

  it('an old proof does not undo a refund, also for another account', async () => {
    const purchase = buildPurchase(LIFETIME);
    await createAccountWithPurchases(buildLaterState(purchase, NO_GRANT));
    expect(await readStatus(await createAccountWithPurchases(purchase))).toBe('none');
  });
});

describe('several purchases', () => {
  it.each([
    ['a subscription', MONTHLY],
    ['an expired subscription', EXPIRED],
    ['a refund', NO_GRANT],
  ])('%s does not downgrade lifetime from another purchase', async (_description, grant) => {
    const auth = await createAccountWithPurchases(buildPurchase(LIFETIME), buildPurchase(grant));
    expect(await readStatus(auth)).toBe('lifetime');
  });

  it('a refund of lifetime falls back to the running subscription', async () => {
    const lifetime = buildPurchase(LIFETIME);
    const auth = await createAccountWithPurchases(
      buildPurchase(MONTHLY),
      lifetime,
      buildLaterState(lifetime, NO_GRANT),
    );
    expect(await readStatus(auth)).toBe('pro');
  });
});

describe('a purchase that another account verifies', () => {
  it('moves to that account', async () => {
    const purchase = buildPurchase(LIFETIME);
    const first = await createAccountWithPurchases(purchase);
    const second = await createAccountWithPurchases(purchase);
    expect([await readStatus(first), await readStatus(second)]).toEqual(['none', 'lifetime']);
  });

  it('leaves the previous account its other purchases', async () => {
    const lifetime = buildPurchase(LIFETIME);
    const first = await createAccountWithPurchases(buildPurchase(MONTHLY), lifetime);
    await createAccountWithPurchases(lifetime);
    expect(await readDocument(`entitlements/${first.uid}`)).toMatchObject({
      status: 'pro',
      accountGeneration: first.token.accountGeneration,
    });
  });

  it('revokes the purchase that it replaced', async () => {
    const replaced = buildPurchase(MONTHLY);
    const first = await createAccountWithPurchases(replaced);
    await createAccountWithPurchases({ ...buildPurchase(MONTHLY), replacedId: replaced.id });
    expect(await readStatus(first)).toBe('none');
  });

  it('unlocks only one of two accounts that verify it at once', async () => {
    const purchase = buildPurchase(LIFETIME);
    const accounts = [await linkAccount(), await linkAccount()];

    await Promise.all(accounts.map((auth) => submitPurchase(auth, purchase)));

    expect((await Promise.all(accounts.map(readStatus))).sort()).toEqual(['lifetime', 'none']);
  });
});

it.each([
  ['before', NOW - DAY - 1, 'grandfathered'],
  ['when', NOW - DAY, 'none'],
])(
  'answers playInstall for an account first linked %s Pro became required',
  async (_description, linkedAt, status) => {
    const accountName = randomUUID();
    await linkAccount(accountName, linkedAt);
    const request = { auth: await linkAccount(accountName), data: { kind: 'playInstall' } };

    const entitlement = await verifyPurchase(
      { ...dependencies, proRequiredAt: NOW - DAY },
      request,
    );

    expect(entitlement).toEqual({ status, productId: null, expiresAt: null });
  },
);
