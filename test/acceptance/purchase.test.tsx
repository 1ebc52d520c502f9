import { screen } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';
import { Platform } from 'react-native';

import { createStoreBilling } from '../../src/services/billing/storeBilling';
import { buildHabit } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

describe('a fresh install while the store stalls', () => {
  const renderStalledApp = () =>
    renderApp({ ownership: 'none', prepare: ({ billing }) => billing.setBehaviour('stall') });

  it('shows the paywall connecting for 10 seconds', async () => {
    await renderStalledApp();

    await advanceTime(9_900);

    expect(screen.getByText('Yeartile Pro')).toBeOnTheScreen();
    expect(screen.getByText('Connecting to the store…')).toBeOnTheScreen();
  });

  it('offers Retry after 10 seconds', async () => {
    await renderStalledApp();

    await advanceTime(10_000);

    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('choosing Monthly confirms the trial and opens an empty Today', async () => {
  const { user, store } = await renderApp({ ownership: 'none' });

  await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await user.press(screen.getByRole('button', { name: 'Try 7 days, then $2.99 a month' }));

  expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
  expect(screen.getByText('Your 7-day trial has started.')).toBeOnTheScreen();
  expect(store.getState().entitlement.status).toBe('trial');
});

it('a new trial shows the empty state without waiting for the first sync', async () => {
  const loadCloudBackend = () => new Promise<never>(noop);
  const { user } = await renderApp({ ownership: 'none', dependencies: { loadCloudBackend } });

  await user.press(await screen.findByRole('button', { name: /^Try 7 days/ }));

  expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
});

describe('an install from before Pro was required', () => {
  /** Launches with no cached entitlement, on the production rules over a mock native module. */
  function renderUpdatedApp(storeDelayMilliseconds = 0) {
    const billing = createStoreBilling({
      nativeStore: {
        getInstall: async () => ({ buildNumber: '9', isProduction: true, token: null }),
        getPurchases: () => delay(storeDelayMilliseconds).then(() => []),
        getProducts: async () => [],
        purchase: jest.fn(),
        syncPurchases: jest.fn(),
        manageSubscription: jest.fn(),
        addListener: () => ({ remove: jest.fn() }),
      },
      platform: Platform.OS as 'ios' | 'android',
      clock: { getNow: Date.now },
      network: { isOnline: async () => true },
      firstProBuildNumber: 10,
    });
    return renderApp({ habits: [buildHabit({ name: 'Read' })], dependencies: { billing } });
  }

  it('shows no paywall while the store takes a second to respond', async () => {
    await renderUpdatedApp(1000);

    expect(screen.getByText('Connecting to the store…')).toBeOnTheScreen();
    expect(screen.queryByText('Yeartile Pro')).not.toBeOnTheScreen();
  });

  it('opens Today as grandfathered', async () => {
    const { store } = await renderUpdatedApp();

    expect(await screen.findByText('Read')).toBeOnTheScreen();
    expect(store.getState().entitlement.status).toBe('grandfathered');
  });

  it('records a check-in', async () => {
    const { user } = await renderUpdatedApp();

    await user.press(await screen.findByLabelText('Mark Read done'));

    expect(await screen.findByLabelText('Uncheck Read')).toBeOnTheScreen();
  });
});

describe('Restore when the store holds no purchase', () => {
  it('asks the server about grandfathering on Android only', async () => {
    const { user, services } = await renderApp({ ownership: 'none' });
    jest.spyOn(services.sync, 'restoreCloudEntitlement').mockImplementation(() =>
      services.entitlement.applyServerEntitlement({
        status: 'grandfathered',
        productId: null,
        expiresAt: null,
      }),
    );

    await user.press(screen.getByRole('button', { name: 'Restore' }));

    const expectedMessage =
      Platform.OS === 'android' ? 'Your purchase is restored.' : /No active purchase was found/;
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
