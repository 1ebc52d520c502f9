import { PRODUCT_IDS } from '../../../../src/domain/entitlement';
import { GRANDFATHERED_GRANT, isOlderVersion, NO_GRANT } from '../../entitlements/purchase';
import { createAppStoreVerifier } from '../appStoreVerifier';
import { createCertificateChain, type CertificateChain } from './certificateChain';
import { setUpStubServer } from './stubServer';

const DAY = 86_400_000;
const NOW = Date.parse('2027-01-14T12:00:00Z');
const APP = { bundleId: 'com.example.yeartile', appAppleId: 1234 };
const INVALID_PROOF = { reason: 'invalidProof' };

const RENEWAL_INFO = { originalTransactionId: '1000', environment: 'Production', signedDate: NOW };
const TRANSACTION = {
  ...RENEWAL_INFO,
  bundleId: APP.bundleId,
  transactionId: '1001',
  productId: PRODUCT_IDS.yearly,
  purchaseDate: NOW - DAY,
  expiresDate: NOW + DAY,
};
const LIFETIME = { productId: PRODUCT_IDS.lifetime, expiresDate: undefined };
const INSTALL = {
  ...APP,
  receiptType: 'Production',
  appTransactionId: '7000',
  originalApplicationVersion: '9',
  originalPurchaseDate: NOW - DAY,
  receiptCreationDate: NOW,
};

const ocspResponder = setUpStubServer();
let chain: CertificateChain;
let untrustedChain: CertificateChain;

beforeAll(async () => {
  chain = await createCertificateChain(ocspResponder.origin);
  untrustedChain = await createCertificateChain();
});

function createVerifier(enableOnlineChecks = false) {
  const rootCertificates = [chain.rootCertificate];
  return createAppStoreVerifier({
    ...APP,
    rootCertificates,
    firstProBuildNumber: 10,
    enableOnlineChecks,
  });
}

function toProof(signedTransaction: string, signedRenewalInfo: string | null = null) {
  return { kind: 'appStoreTransaction', signedTransaction, signedRenewalInfo } as const;
}

async function verifyTransaction(overrides: object = {}, renewalOverrides?: object) {
  const transaction = await chain.signPayload({ ...TRANSACTION, ...overrides });
  const renewalInfo =
    renewalOverrides && (await chain.signPayload({ ...RENEWAL_INFO, ...renewalOverrides }));
  return createVerifier()(toProof(transaction, renewalInfo));
}

async function verifyInstall(overrides: object = {}, signer = chain) {
  const signedAppTransaction = await signer.signPayload({ ...INSTALL, ...overrides });
  return createVerifier()({ kind: 'appStoreInstall', signedAppTransaction });
}

describe('a genuine transaction', () => {
  it('grants pro until the subscription expires', async () => {
    const { grant } = await verifyTransaction();
    expect(grant).toEqual({ status: 'pro', productId: PRODUCT_IDS.yearly, expiresAt: NOW + DAY });
  });

  it('grants trial during a free trial', async () => {
    const { grant } = await verifyTransaction({ offerType: 1, offerDiscountType: 'FREE_TRIAL' });
    expect(grant.status).toBe('trial');
  });

  it('grants lifetime with no expiry', async () => {
    const { grant } = await verifyTransaction(LIFETIME);
    expect(grant).toEqual({ status: 'lifetime', productId: PRODUCT_IDS.lifetime, expiresAt: null });
  });

  it('extends the expiry to the end of the grace period', async () => {
    const { grant } = await verifyTransaction({}, { gracePeriodExpiresDate: NOW + 16 * DAY });
    expect(grant.expiresAt).toBe(NOW + 16 * DAY);
  });

  it('ignores a grace period that ended before the expiry', async () => {
    const { grant } = await verifyTransaction({}, { gracePeriodExpiresDate: NOW - DAY });
    expect(grant.expiresAt).toBe(NOW + DAY);
  });

  it.each([
    ['a refunded lifetime purchase', { ...LIFETIME, revocationDate: NOW }],
    ['a refunded subscription', { revocationDate: NOW }],
    ['an upgraded subscription', { isUpgraded: true }],
  ])('grants nothing for %s', async (_description, overrides) => {
    expect((await verifyTransaction(overrides)).grant).toEqual(NO_GRANT);
  });

  it('grants nothing for a refund in a grace period', async () => {
    const renewalInfo = { gracePeriodExpiresDate: NOW + 16 * DAY };
    expect((await verifyTransaction({ revocationDate: NOW }, renewalInfo)).grant).toEqual(NO_GRANT);
  });

  it('keeps its purchase id across renewals', async () => {
    const renewal = await verifyTransaction({ transactionId: '1002', purchaseDate: NOW });
    expect(renewal.id).toBe((await verifyTransaction()).id);
  });

  it('stays older than its refund when sent with fresh renewal info', async () => {
    const refund = await verifyTransaction({ revocationDate: NOW + 1, signedDate: NOW + 1 });
    const replay = await verifyTransaction({}, { signedDate: NOW + 2 });
    expect(isOlderVersion(replay.version, refund.version)).toBe(true);
  });
});

describe('a sandbox transaction', () => {
  it('grants access, so that App Review can sync', async () => {
    const { grant } = await verifyTransaction({ environment: 'Sandbox' });
    expect(grant).toMatchObject({ status: 'pro', expiresAt: NOW + DAY });
  });

  it('grants lifetime for 30 days only', async () => {
    const { grant } = await verifyTransaction({ ...LIFETIME, environment: 'Sandbox' });
    expect(grant.expiresAt).toBe(NOW + 30 * DAY);
  });

  it('does not share the purchase id of a production transaction', async () => {
    const { id } = await verifyTransaction({ environment: 'Sandbox' });
    expect(id).not.toBe((await verifyTransaction()).id);
  });
});

describe('a transaction is refused', () => {
  it.each([
    ['of another app', { bundleId: 'com.example.other' }],
    ['of another product', { productId: 'yeartile.tip' }],
    ['of a subscription with no expiry', { expiresDate: undefined }],
  ])('%s', async (_description, overrides) => {
    await expect(verifyTransaction(overrides)).rejects.toMatchObject(INVALID_PROOF);
  });

  it.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'under an untrusted root, with environment %s',
    async (environment) => {
      const proof = toProof(await untrustedChain.signPayload({ ...TRANSACTION, environment }));
      await expect(createVerifier()(proof)).rejects.toMatchObject(INVALID_PROOF);
    },
  );

  it('with an edited payload', async () => {
    const [header, , signature] = (await chain.signPayload(TRANSACTION)).split('.');
    const [, payload] = (await chain.signPayload({ ...TRANSACTION, ...LIFETIME })).split('.');
    const proof = toProof(`${header}.${payload}.${signature}`);
    await expect(createVerifier()(proof)).rejects.toMatchObject(INVALID_PROOF);
  });

  it.each(['receipt', 'a.b.c', 'e30.e30.'])('with the malformed text %s', async (text) => {
    await expect(createVerifier()(toProof(text))).rejects.toMatchObject(INVALID_PROOF);
  });

  it.each([
    ['another subscription', { originalTransactionId: '2000' }],
    ['the sandbox', { environment: 'Sandbox' }],
  ])('with renewal info from %s', async (_description, renewalInfo) => {
    await expect(verifyTransaction({}, renewalInfo)).rejects.toMatchObject(INVALID_PROOF);
  });

  it('with forged renewal info', async () => {
    const renewalInfo = await untrustedChain.signPayload(RENEWAL_INFO);
    const proof = toProof(await chain.signPayload(TRANSACTION), renewalInfo);
    await expect(createVerifier()(proof)).rejects.toMatchObject(INVALID_PROOF);
  });
});

it('reports an outage of the OCSP responder as providerUnavailable', async () => {
  ocspResponder.response = { status: 503, body: null };
  const proof = toProof(await chain.signPayload(TRANSACTION));
  await expect(createVerifier(true)(proof)).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
});

describe('an install', () => {
  it('of a build before the first Pro build is grandfathered', async () => {
    expect((await verifyInstall()).grant).toEqual(GRANDFATHERED_GRANT);
  });

  it.each(['10', '100'])('of build %s grants nothing', async (originalApplicationVersion) => {
    expect((await verifyInstall({ originalApplicationVersion })).grant).toEqual(NO_GRANT);
  });

  it('in the sandbox grants nothing', async () => {
    const install = {
      receiptType: 'Sandbox',
      appAppleId: undefined,
      originalApplicationVersion: '1.0',
    };
    expect((await verifyInstall(install)).grant).toEqual(NO_GRANT);
  });

  it('of another app is refused', async () => {
    await expect(verifyInstall({ appAppleId: 5678 })).rejects.toMatchObject(INVALID_PROOF);
  });

  it('under an untrusted root is refused', async () => {
    await expect(verifyInstall({}, untrustedChain)).rejects.toMatchObject(INVALID_PROOF);
  });
});
