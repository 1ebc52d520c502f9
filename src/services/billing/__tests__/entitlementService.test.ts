import { createFakeBilling, type Ownership } from '../../../../dev/billing/fakeBilling';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../../../domain/calendar';
import { PRODUCT_IDS } from '../../../domain/entitlement';
import type { PlatformName } from '../../core/platform';
import { STORE_TIMEOUT_MILLISECONDS, type StoreEntitlement } from '../billing';
import { createEntitlementService } from '../entitlementService';

const SERVER_GRANT = { status: 'grandfathered', productId: null, expiresAt: null } as const;

afterEach(() => jest.useRealTimers());

/** Starts the service and lets it cache `ownership`. */
async function setUpService(ownership: Ownership, platform: PlatformName = 'ios') {
  const { database, clock, lifecycle, sqlite } = await createCoreServices();
  jest.useFakeTimers();
  const billing = createFakeBilling({ clock });
  const reportError = jest.fn();
  billing.setOwnership(ownership);

  async function loadService() {
    const dependencies = { billing, database, clock, lifecycle, reportError, platform };
    const service = createEntitlementService(dependencies);
    await service.load?.();
    return service;
  }

  function advanceDays(dayCount: number) {
    clock.setNow(new Date(clock.getNow() + dayCount * MILLISECONDS_PER_DAY).toISOString());
  }

  const service = await loadService();
  const stopWatching = service.watch?.();
  await flushPromises();
  const { getState } = service.state;
  return {
    service,
    getState,
    billing,
    lifecycle,
    sqlite,
    reportError,
    loadService,
    advanceDays,
    stopWatching,
  };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const advanceOneMinute = () => jest.advanceTimersByTimeAsync(MILLISECONDS_PER_MINUTE);

describe('launch', () => {
  it('unlocks from the cache without a store request', async () => {
    const { billing, loadService } = await setUpService('yearly');
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');

    expect((await loadService()).state.getState().isEntitled).toBe(true);
    expect(getEntitlement).not.toHaveBeenCalled();
  });

  it.each([
    ['none', 'none', false],
    ['trial', 'trial', true],
    ['monthly', 'pro', true],
    ['lifetime', 'lifetime', true],
    ['grandfathered', 'grandfathered', true],
    ['expired', 'none', false],
  ] as const)('maps ownership %s to status %s', async (ownership, status, isEntitled) => {
    const { getState } = await setUpService(ownership);

    expect(getState()).toMatchObject({ entitlement: { status }, isEntitled });
  });
});

describe('outage', () => {
  it.each([
    ['monthly', 6, true],
    ['monthly', 8, false],
    ['trial', 6, true],
    ['trial', 8, false],
    ['lifetime', 1000, true],
    ['grandfathered', 1000, true],
  ] as const)('launching %s on day %i has isEntitled %s', async (ownership, dayCount, expected) => {
    const { billing, loadService, advanceDays } = await setUpService(ownership);
    billing.setBehaviour('fail');
    advanceDays(dayCount);

    const service = await loadService();
    await service.refresh();

    expect(service.state.getState().isEntitled).toBe(expected);
  });

  it('keeps access past expiresAt, since the subscription may have renewed', async () => {
    const { service, getState, billing, advanceDays } = await setUpService('monthly');
    advanceDays(29);
    await service.refresh();
    billing.setBehaviour('fail');

    advanceDays(6);
    await service.refresh();

    expect(getState().isEntitled).toBe(true);
  });

  it('ends access on day 8 while the app stays open', async () => {
    const { getState, billing, advanceDays } = await setUpService('yearly');
    billing.setBehaviour('fail');

    advanceDays(8);
    await advanceOneMinute();

    expect(getState().isEntitled).toBe(false);
  });

  it('resolves refresh at the timeout when the store stalls', async () => {
    const { service, billing } = await setUpService('yearly');
    billing.setBehaviour('stall');

    const refresh = service.refresh();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MILLISECONDS);

    await expect(refresh).resolves.toBeUndefined();
  });

  it('applies a response that arrives after the timeout', async () => {
    const { getState, billing } = await setUpService('none');
    billing.setBehaviour('stall');
    billing.setOwnership('yearly');
    await advanceOneMinute();

    billing.setBehaviour('normal');
    await flushPromises();

    expect(getState().isEntitled).toBe(true);
  });
});

describe('while the app is open', () => {
  it('ends access when a cancelled subscription expires', async () => {
    const { getState, billing, advanceDays } = await setUpService('monthly');
    billing.cancelSubscription();
    await flushPromises();

    advanceDays(30);
    await advanceOneMinute();

    expect(getState().isEntitled).toBe(false);
  });

  it('ends access at a refund', async () => {
    const { getState, billing } = await setUpService('lifetime');

    billing.setOwnership('refunded');
    await flushPromises();

    expect(getState().isEntitled).toBe(false);
  });

  it('never locks a subscriber who returns to the foreground after a month', async () => {
    const { service, lifecycle, advanceDays } = await setUpService('yearly');
    const observedValues: boolean[] = [];
    service.state.subscribe(({ isEntitled }) => observedValues.push(isEntitled));

    advanceDays(30);
    lifecycle.setStatus('active');
    await flushPromises();

    expect(observedValues).toEqual([true]);
  });

  it('keeps the ended productId when the store no longer lists the purchase', async () => {
    const { getState, billing } = await setUpService('yearly');

    billing.setOwnership('none');
    await flushPromises();

    expect(getState().entitlement).toMatchObject({ status: 'none', productId: PRODUCT_IDS.yearly });
  });

  it('leaves no timer after watching stops', async () => {
    const { stopWatching } = await setUpService('yearly');

    stopWatching?.();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('purchase', () => {
  it('is not overwritten by the response to an earlier request', async () => {
    const { service, getState, billing } = await setUpService('none');
    const staleEntitlement = await billing.getEntitlement();
    let resolveRequest!: (entitlement: StoreEntitlement) => void;
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
    const refresh = service.refresh();

    await service.purchase(PRODUCT_IDS.yearly);
    resolveRequest(staleEntitlement);
    await refresh;

    expect(getState().entitlement.status).toBe('pro');
  });

  it('unlocks and reports the error when the cache cannot be written', async () => {
    const { service, getState, sqlite, reportError } = await setUpService('none');
    sqlite.exec('PRAGMA query_only = ON');

    await service.purchase(PRODUCT_IDS.yearly);

    expect(getState().isEntitled).toBe(true);
    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

describe('server grandfathering', () => {
  it('survives a restart and an empty store on Android', async () => {
    const { service, loadService } = await setUpService('none', 'android');
    await service.applyServerEntitlement(SERVER_GRANT);

    const restartedService = await loadService();
    await restartedService.refresh();

    expect(restartedService.state.getState().entitlement.status).toBe('grandfathered');
    expect(await restartedService.getPurchaseProof()).toEqual({ kind: 'playInstall' });
  });

  it('is ignored on iOS, where the store reports the install', async () => {
    const { service, getState } = await setUpService('none', 'ios');

    await service.applyServerEntitlement(SERVER_GRANT);

    expect(getState().isEntitled).toBe(false);
  });

  it('is the only server status that unlocks the app', async () => {
    const { service, getState } = await setUpService('none', 'android');

    await service.applyServerEntitlement({ ...SERVER_GRANT, status: 'lifetime' });

    expect(getState().isEntitled).toBe(false);
  });
});
