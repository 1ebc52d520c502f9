import { MILLISECONDS_PER_DAY as DAY } from '../../../domain/calendar';
import { PRODUCT_IDS } from '../../../domain/entitlement';
import { buildProduct, buildPurchase, LIFETIME, NOW, setUpStoreBilling } from './storeBillingSetup';

describe('offerings', () => {
  it('lists the plans in paywall order, whatever order the store uses', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.getProducts.mockResolvedValue([buildProduct('lifetime'), buildProduct('monthly')]);

    expect(await billing.getOfferings()).toMatchObject([
      { plan: 'monthly', displayPrice: '2,99 €' },
      { plan: 'lifetime' },
    ]);
  });

  it('rejects when the store returns no product', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.getProducts.mockResolvedValue([]);

    await expect(billing.getOfferings()).rejects.toThrow('no product');
  });

  it.each([
    ['P1W', true],
    ['P7D', true],
    ['P3D', false],
    [null, false],
  ])('reports trial eligibility for freeTrialPeriod %s as %s', async (period, expected) => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.getProducts.mockResolvedValue([buildProduct('monthly', period)]);

    expect(await billing.trialEligible()).toBe(expected);
  });
});

describe('purchase', () => {
  it.each(['cancelled', 'refused', 'pending'])('returns the outcome %s', async (outcome) => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.purchase.mockResolvedValue({ outcome, purchase: null });

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual({ outcome });
  });

  it('grants a purchase even when the following queries fail', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.purchase.mockResolvedValue({ outcome: 'purchased', purchase: buildPurchase() });
    nativeStore.getPurchases.mockRejectedValue(new Error('Disconnected'));
    nativeStore.getInstall.mockRejectedValue(new Error('Disconnected'));

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toMatchObject({
      entitlement: { status: 'pro' },
    });
  });

  it('grants a product that was already owned', async () => {
    const { billing, nativeStore } = setUpStoreBilling({ purchases: [LIFETIME] });
    nativeStore.purchase.mockResolvedValue({ outcome: 'purchased', purchase: null });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({
      entitlement: { status: 'lifetime' },
    });
  });

  it('rejects when an owned product is not active', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.purchase.mockResolvedValue({ outcome: 'purchased', purchase: null });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('not as active');
  });
});

describe('restore', () => {
  it('returns the entitlement after the store has synced', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.syncPurchases.mockImplementation(async () => {
      nativeStore.getPurchases.mockResolvedValue([LIFETIME]);
      return true;
    });

    expect(await billing.restore()).toMatchObject({ entitlement: { status: 'lifetime' } });
  });

  it('is cancelled when the user dismisses the sign-in prompt', async () => {
    const { billing, nativeStore } = setUpStoreBilling();
    nativeStore.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
  });
});

describe('purchase proof', () => {
  it('is the signed transaction and renewal info on iOS', async () => {
    const { billing } = setUpStoreBilling({ purchases: [buildPurchase()] });

    expect(await billing.getPurchaseProof()).toEqual({
      kind: 'appStoreTransaction',
      signedTransaction: 'token',
      signedRenewalInfo: 'renewal-token',
    });
  });

  it('is the purchase token on Android', async () => {
    const { billing } = setUpStoreBilling({ platform: 'android', purchases: [LIFETIME] });

    expect(await billing.getPurchaseProof()).toEqual({
      kind: 'playPurchase',
      productId: PRODUCT_IDS.lifetime,
      purchaseToken: 'token',
    });
  });

  it('is the newest ended purchase when nothing is active', async () => {
    const purchases = [
      buildPurchase({ isActive: false, token: 'older', purchasedAt: NOW - 90 * DAY }),
      buildPurchase({ isActive: false, token: 'newer' }),
    ];
    const { billing } = setUpStoreBilling({ purchases });

    expect(await billing.getPurchaseProof()).toMatchObject({ signedTransaction: 'newer' });
  });

  it.each([
    ['ios', { kind: 'appStoreInstall', signedAppTransaction: 'install-token' }],
    ['android', { kind: 'playInstall' }],
  ])('is the install for a grandfathered user on %s', async (platform, expected) => {
    const { billing } = setUpStoreBilling({ platform, firstProBuildNumber: 2 });

    expect(await billing.getPurchaseProof()).toEqual(expected);
  });

  it('is null when nothing was bought', async () => {
    expect(await setUpStoreBilling().billing.getPurchaseProof()).toBeNull();
  });
});

it('manages the subscription that is still active beside Lifetime', async () => {
  const { billing, nativeStore } = setUpStoreBilling({ purchases: [LIFETIME, buildPurchase()] });

  await billing.manageSubscription();

  expect(nativeStore.manageSubscription).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
});
