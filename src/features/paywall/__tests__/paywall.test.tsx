import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import type { StoreBehaviour } from '../../../../dev/billing/fakeBilling';
import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../../../domain/calendar';

const TRIAL_LABEL = 'Try 7 days, then $2.99 a month';
const LIFETIME_LABEL = 'Buy Lifetime for $49.99';
const HABITS = [buildHabit({ name: 'Read' })];

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderPaywall(behaviour: StoreBehaviour = 'normal') {
  return renderApp({
    ownership: 'none',
    prepare: ({ billing }) => billing.setBehaviour(behaviour),
  });
}

/** Loads the plans, then presses the trial button under `behaviour`. */
async function startTrial(behaviour: StoreBehaviour) {
  const app = await renderPaywall();
  const button = await findButton(TRIAL_LABEL);
  app.device.billing.setBehaviour(behaviour);
  await app.user.press(button);
  return app;
}

describe('offerings', () => {
  it.each([
    ['the trial badge', '7-day trial'],
    ['the renewal terms', /renews every month until you cancel in the App Store/],
    ['the devices that sync', 'Sync across your Apple devices'],
  ])('shows %s', async (_description, text) => {
    await renderPaywall();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('offers no trial to a former subscriber', async () => {
    await renderApp({ ownership: 'expired' });

    expect(await findButton('Subscribe for $2.99 a month')).toBeOnTheScreen();
    expect(screen.queryByText('7-day trial')).not.toBeOnTheScreen();
  });

  it('shows offerings that arrive after the timeout', async () => {
    const { device } = await renderPaywall('stall');
    await advanceTime(15_000);

    device.billing.setBehaviour('normal');

    expect(await screen.findByText('$19.99')).toBeOnTheScreen();
  });

  it('loads offerings on Retry after a failure', async () => {
    const { device, user } = await renderPaywall('fail');
    const retryButton = await findButton('Retry');
    device.billing.setBehaviour('normal');

    await user.press(retryButton);

    expect(await screen.findByText('$19.99')).toBeOnTheScreen();
  });

  it('restarts the timeout on Retry', async () => {
    const { user } = await renderPaywall('stall');
    await advanceTime(10_000);

    await user.press(await findButton('Retry'));
    expect(screen.getByText('Connecting to the store…')).toBeOnTheScreen();

    await advanceTime(10_000);
    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  });

  it('restarts the timeout when a changed entitlement reloads the offerings', async () => {
    const { device } = await renderPaywall();
    await advanceTime(10_000);
    jest.spyOn(device.billing, 'getOfferings').mockReturnValue(new Promise(noop));

    act(() => device.billing.setOwnership('expired'));
    await advanceTime();

    expect(screen.getByText('Connecting to the store…')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { user, store } = await renderPaywall();

    await user.press(await screen.findByRole('radio', { name: /Yearly/ }));
    await user.press(await findButton('Subscribe for $19.99 a year'));

    expect(await screen.findByText('Welcome to Yeartile Pro.')).toBeOnTheScreen();
    expect(store.getState().entitlement.productId).toBe('yeartile.pro.yearly');
  });

  it('starts no second purchase while one is running', async () => {
    const { user, device } = await startTrial('stall');
    const purchase = jest.spyOn(device.billing, 'purchase');

    await user.press(await findButton('Waiting for the store…'));

    expect(purchase).not.toHaveBeenCalled();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['refuse', /The store declined the purchase/],
    ['fail', /The purchase didn't finish/],
    ['pending', /Waiting for approval/],
  ] as const)('stays locked and explains the behaviour %s', async (behaviour, message) => {
    await startTrial(behaviour);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findButton(TRIAL_LABEL)).toBeEnabled();
  });

  it('confirms a pending purchase when it is approved', async () => {
    const { device } = await startTrial('pending');

    act(() => device.billing.approvePendingPurchase());

    expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
    expect(screen.getByText('Your 7-day trial has started.')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('opens Today when it finds a purchase', async () => {
    const { user, device } = await renderPaywall();
    device.billing.state.setState({ restorableOwnership: 'lifetime' });

    await user.press(await findButton('Restore'));

    expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
  });

  it.each([
    ['normal', /No active purchase was found/],
    ['fail', /Purchases couldn't be restored/],
  ] as const)('explains an empty result under the behaviour %s', async (behaviour, message) => {
    const { user } = await renderPaywall(behaviour);

    await user.press(await findButton('Restore'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('losing access', () => {
  async function relaunchDuringOutage(dayCount: number) {
    const { device, restart } = await renderApp({ habits: HABITS });
    device.billing.setBehaviour('fail');
    device.clock.advance(dayCount * MILLISECONDS_PER_DAY);
    return restart();
  }

  it('opens Today on day 6 of an outage', async () => {
    await relaunchDuringOutage(6);

    expect(screen.getByText('Read')).toBeOnTheScreen();
  });

  it('shows the paywall on day 8 of an outage, until Retry reaches the store', async () => {
    const { device, user } = await relaunchDuringOutage(8);
    expect(screen.getByText('Your plan needs a check')).toBeOnTheScreen();
    const retryButton = await findButton('Retry');

    device.billing.setBehaviour('normal');
    await user.press(retryButton);

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('shows the paywall when the subscription expires while the app is open', async () => {
    const { device } = await renderApp({ ownership: 'trial' });
    act(() => device.billing.cancelSubscription());
    await advanceTime();

    act(() => device.clock.advance(7 * MILLISECONDS_PER_DAY));
    await advanceTime(MILLISECONDS_PER_MINUTE);

    expect(screen.getByText('Your plan has ended')).toBeOnTheScreen();
  });

  it('keeps the habits through a refund and a new purchase', async () => {
    const { device, user } = await renderApp({ habits: HABITS });

    act(() => device.billing.setOwnership('refunded'));
    await user.press(await findButton('Subscribe for $2.99 a month'));

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it.each([
    [/^Export/, 'Export'],
    [/^Delete cloud data/, 'Sync'],
  ])('leads from %s to the route %s without a plan', async (name, routeName) => {
    const { user, navigationRef } = await renderApp({ ownership: 'expired' });

    await user.press(await findButton(name));

    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
  });
});

describe('Plan', () => {
  it.each([
    ['trial', 'Becomes Monthly on 21 January 2027'],
    ['yearly', 'Renews on 14 January 2028'],
    ['lifetime', 'Yours for good'],
    ['grandfathered', 'Every feature, free for good'],
  ] as const)('describes the ownership %s', async (ownership, detail) => {
    const { navigate } = await renderApp({ ownership });

    await navigate('Plan');

    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('shows the end date after a cancellation in the store', async () => {
    const { navigate, user } = await renderApp();
    await navigate('Plan');

    await user.press(await findButton(/^Manage subscription/));

    expect(await screen.findByText('Ends on 14 January 2028')).toBeOnTheScreen();
  });

  it('tells a subscriber who buys Lifetime to cancel, until they have', async () => {
    const { navigate, user } = await renderApp();
    await navigate('Plan');

    await user.press(await findButton(LIFETIME_LABEL));
    expect(await screen.findByText('Your subscription still renews')).toBeOnTheScreen();

    await user.press(await findButton(/^Manage subscription/));
    expect(screen.queryByText('Your subscription still renews')).not.toBeOnTheScreen();
  });
});

it.each([
  ['Terms', /Refunds are handled by the App Store/],
  ['Privacy', /your iCloud account is available/],
])(
  'opens %s from the paywall, with the store and account names of the platform',
  async (name, text) => {
    const { user } = await renderPaywall();

    await user.press(screen.getByRole('link', { name }));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);
