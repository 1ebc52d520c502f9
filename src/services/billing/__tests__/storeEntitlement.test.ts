import { MILLISECONDS_PER_DAY as DAY } from '../../../domain/calendar';
import { PRODUCT_IDS } from '../../../domain/entitlement';
import { buildPurchase, LIFETIME, NOW, setUpStoreBilling } from './storeBillingSetup';

const getEntitlement = (options: Parameters<typeof setUpStoreBilling>[0]) =>
  setUpStoreBilling(options).billing.getEntitlement();

describe('purchases', () => {
  it('maps an active subscription to pro with its expiry', async () => {
    expect(await getEntitlement({ purchases: [buildPurchase()] })).toEqual({
      status: 'pro',
      productId: PRODUCT_IDS.monthly,
      expiresAt: '2027-02-13T12:00:00.000Z',
      firstInstallVersion: '1',
      hasRenewingSubscription: true,
    });
  });

  it('maps an App Store introductory offer to trial', async () => {
    const purchases = [buildPurchase({ hasTrialOffer: true, expiresAt: NOW + 6 * DAY })];

    expect(await getEntitlement({ purchases })).toMatchObject({ status: 'trial' });
  });

  it.each([
    [6, 'trial'],
    [7, 'pro'],
  ])('maps a Play trial offer bought %i days ago to %s', async (dayCount, status) => {
    const purchasedAt = NOW - dayCount * DAY;
    const purchases = [buildPurchase({ hasTrialOffer: true, expiresAt: null, purchasedAt })];

    expect(await getEntitlement({ platform: 'android', purchases })).toMatchObject({ status });
  });

  it('keeps access until the end of a billing grace period', async () => {
    const purchases = [buildPurchase({ expiresAt: NOW - DAY, gracePeriodExpiresAt: NOW + DAY })];

    expect(await getEntitlement({ purchases })).toMatchObject({
      status: 'pro',
      expiresAt: '2027-01-15T12:00:00.000Z',
    });
  });

  it('names the product of a purchase that has ended', async () => {
    expect(await getEntitlement({ purchases: [{ ...LIFETIME, isActive: false }] })).toMatchObject({
      status: 'none',
      productId: PRODUCT_IDS.lifetime,
    });
  });

  it('prefers lifetime and reports the subscription that still renews', async () => {
    expect(await getEntitlement({ purchases: [buildPurchase(), LIFETIME] })).toMatchObject({
      status: 'lifetime',
      hasRenewingSubscription: true,
    });
  });

  it('reports a cancelled subscription as active but not renewing', async () => {
    const purchases = [buildPurchase({ willAutoRenew: false })];

    expect(await getEntitlement({ purchases })).toMatchObject({
      status: 'pro',
      hasRenewingSubscription: false,
    });
  });
});

describe('grandfathering', () => {
  it.each([
    ['ios', '1'],
    ['ios', '1.0'],
    ['android', '1'],
  ])(
    'excludes a new %s install of build %s under the shipped constant',
    async (platform, buildNumber) => {
      expect(await getEntitlement({ platform, install: { buildNumber } })).toMatchObject({
        status: 'none',
      });
    },
  );

  it.each([
    ['9', 'grandfathered'],
    ['10', 'none'],
    ['100', 'none'],
    ['', 'none'],
  ])('maps first build "%s" to %s when build 10 requires Pro', async (buildNumber, status) => {
    expect(
      await getEntitlement({ install: { buildNumber }, firstProBuildNumber: 10 }),
    ).toMatchObject({ status });
  });

  it('excludes the sandbox, which always reports version 1.0', async () => {
    const install = { buildNumber: '1.0', isProduction: false };

    expect(await getEntitlement({ install, firstProBuildNumber: 10 })).toMatchObject({
      status: 'none',
    });
  });

  it('does not depend on a connection to Play', async () => {
    const { billing, nativeStore } = setUpStoreBilling({
      platform: 'android',
      isOnline: false,
      firstProBuildNumber: 10,
    });
    nativeStore.getPurchases.mockRejectedValue(new Error('Disconnected'));

    expect(await billing.getEntitlement()).toMatchObject({ status: 'grandfathered' });
  });
});

describe('outages', () => {
  it('rejects an expiry seen offline, since the subscription may have renewed', async () => {
    const purchases = [buildPurchase({ isActive: false })];

    await expect(getEntitlement({ purchases, isOnline: false })).rejects.toThrow('offline');
  });

  it('rejects a Play subscription seen offline, since it may have expired', async () => {
    const purchases = [buildPurchase({ expiresAt: null })];

    await expect(getEntitlement({ purchases, isOnline: false })).rejects.toThrow('offline');
  });

  it('accepts an App Store subscription offline while it has not expired', async () => {
    expect(await getEntitlement({ purchases: [buildPurchase()], isOnline: false })).toMatchObject({
      status: 'pro',
    });
  });

  it.each(['getProducts', 'getPurchases', 'getInstall'] as const)(
    'rejects instead of reporting none when %s fails',
    async (method) => {
      const { billing, nativeStore } = setUpStoreBilling();
      nativeStore[method].mockRejectedValue(new Error('Unreachable'));

      await expect(billing.getEntitlement()).rejects.toThrow('Unreachable');
    },
  );

  it('grants a subscription when only the install is unknown', async () => {
    const { billing, nativeStore } = setUpStoreBilling({ purchases: [buildPurchase()] });
    nativeStore.getInstall.mockRejectedValue(new Error('Unreachable'));

    expect(await billing.getEntitlement()).toMatchObject({ status: 'pro' });
  });
});
