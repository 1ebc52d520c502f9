import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { createMemoryBackend } from '../../../../dev/cloud/memoryBackend';
import { createMemoryCloud } from '../../../../dev/cloud/memoryCloud';
import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { editEntry } from '../../../services/records/dayCommands';

const water = buildHabit({ name: 'Water' });

async function openSyncScreen(options = {}) {
  const app = await renderApp({ hasCloud: true, habits: [water], ...options });
  await advanceTime(1000);
  await app.navigate('Sync');

  async function pressButton(name) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime();
  }

  async function checkIn() {
    void app.device.services.records.execute(editEntry(water.id, { type: 'tap' }));
    await advanceTime(2000);
  }

  async function changeDevice(change) {
    void Promise.resolve(app.device).then(change);
    await advanceTime();
  }

  const countCloudHabits = (accountName = 'first') =>
    app.device.memoryCloud.getAccount(accountName).collections.habits.listAll().length;
  return { ...app, pressButton, checkIn, changeDevice, countCloudHabits };
}

function expectStatus(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

it('shows the time of the last sync when up to date', async () => {
  await openSyncScreen();

  expectStatus('Up to date');
  expect(screen.getByLabelText('Last sync: 09:00')).toBeOnTheScreen();
});

it('summarizes an idle status with the time of the last sync', async () => {
  const { store } = await openSyncScreen();
  expect(store.getState().describeSyncStatus()).toBe('Up to date · 09:00');
});

it('adds the date to a last sync before today', async () => {
  const { device, store } = await openSyncScreen();
  device.clock.setLocalTime('2027-01-16T08:00');
  expect(store.getState().describeLastSync()).toBe('14 January, 09:00');
});

describe('after an offline check-in', () => {
  async function checkInOffline() {
    const app = await openSyncScreen();
    await app.changeDevice(({ network }) => network.setOnline(false));
    await app.checkIn();
    return app;
  }

  it('counts the waiting changes', async () => {
    await checkInOffline();

    expectStatus('Offline');
    expect(screen.getByLabelText('Changes waiting: 1')).toBeOnTheScreen();
  });

  it('summarizes the status with the count', async () => {
    const { store } = await checkInOffline();
    expect(store.getState().describeSyncStatus()).toBe('Offline · 1 change waiting');
  });

  it('is up to date after reconnecting', async () => {
    const { changeDevice } = await checkInOffline();

    await changeDevice(({ network }) => network.setOnline(true));

    expectStatus('Up to date');
  });
});

describe('after a failed purchase verification', () => {
  async function failVerification() {
    const app = await openSyncScreen();
    app.device.memoryCloud.getAccount('first').entitlement = null;
    app.device.billing.setBehaviour('fail');
    await app.checkIn();
    return app;
  }

  it('names the cause', async () => {
    await failVerification();

    expectStatus('Error');
    expect(screen.getByText(/Your plan couldn't be confirmed/)).toBeOnTheScreen();
  });

  it('recovers on Retry', async () => {
    const { device, pressButton } = await failVerification();

    device.billing.setBehaviour('normal');
    await pressButton('Retry');

    expectStatus('Up to date');
  });
});

it('offers Export in place of Retry when the server does not grandfather the account', async () => {
  const { pressButton, navigationRef } = await openSyncScreen({
    ownership: 'grandfathered',
    dependencies: { platform: 'android' },
    prepare: ({ billing }) => {
      jest.spyOn(billing, 'getPurchaseProof').mockResolvedValue({ kind: 'playInstall' });
    },
  });
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();

  await pressButton('Export a copy');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Export');
});

it('switches sync off and on', async () => {
  const { pressButton } = await openSyncScreen();
  fireEvent(screen.getByLabelText('Sync this device'), 'valueChange', false);
  await advanceTime();
  expectStatus('Sync off');

  await pressButton('Turn on sync');

  expectStatus('Up to date');
});

it('tells a signed-out user how to turn sync on', async () => {
  await openSyncScreen({
    prepare: ({ cloudIdentity }) => cloudIdentity.state.setState({ accountName: null }),
  });

  expectStatus('Sync off');
  expect(screen.getByText(/sign in to your iCloud account/)).toBeOnTheScreen();
});

it('uploads to a changed account only after the user confirms', async () => {
  const { changeDevice, pressButton, countCloudHabits } = await openSyncScreen();
  await changeDevice(({ cloudIdentity }) =>
    cloudIdentity.state.setState({ accountName: 'second' }),
  );
  await pressButton('Turn on sync');
  expect(countCloudHabits('second')).toBe(0);

  await pressButton('Sync');

  expect(countCloudHabits('second')).toBe(1);
});

it('lets an Android user opt in', async () => {
  const { pressButton, countCloudHabits } = await openSyncScreen({
    dependencies: { platform: 'android' },
    prepare: ({ cloudIdentity }) => cloudIdentity.state.setState({ isAuthorized: false }),
  });
  expect(screen.getByText(/Choose your Google account/)).toBeOnTheScreen();

  await pressButton('Turn on sync');

  expect(countCloudHabits()).toBe(1);
});

it('shows that a change of Google account is under way', async () => {
  const { device, pressButton } = await openSyncScreen({ dependencies: { platform: 'android' } });
  jest.spyOn(device.cloudIdentity, 'requestToken').mockReturnValue(delay(1000).then(() => null));

  await pressButton(/Use another Google account/);
  await pressButton('Sync');

  expect(screen.getByRole('button', { name: /Use another Google account/ })).toBeBusy();
});

it('warns that deleting cloud data does not cancel a subscription', async () => {
  const { pressButton } = await openSyncScreen();

  await pressButton('Delete cloud data');

  expect(screen.getByText(/^Billing continues until you cancel in /)).toBeOnTheScreen();
});

it('deletes cloud data after the plan has expired', async () => {
  const { changeDevice, navigate, pressButton, countCloudHabits } = await openSyncScreen();
  await changeDevice(({ billing }) => billing.setOwnership('expired'));
  await navigate('Sync');
  await pressButton('Delete cloud data');
  expect(countCloudHabits()).toBe(1);

  await pressButton('Delete');

  expect(countCloudHabits()).toBe(0);
  expect(screen.getByText(/Your cloud data was deleted/)).toBeOnTheScreen();
});

it('says why cloud data cannot be deleted while offline', async () => {
  const { changeDevice, pressButton } = await openSyncScreen();
  await changeDevice(({ network }) => network.setOnline(false));

  await pressButton('Delete cloud data');
  await pressButton('Delete');

  expect(screen.getByText('Connect to the internet, then try again.')).toBeOnTheScreen();
});

it('warns a grandfathered Android user that a deletion ends sync', async () => {
  const dependencies = { platform: 'android' };
  const { pressButton } = await openSyncScreen({ ownership: 'grandfathered', dependencies });

  await pressButton('Delete cloud data');

  expect(screen.getByText("You won't be able to sync again")).toBeOnTheScreen();
});

it('offers no switch or deletion in a build without Firebase', async () => {
  await openSyncScreen({ hasCloud: false });

  expectStatus('Sync off');
  expect(screen.queryByLabelText('Sync this device')).not.toBeOnTheScreen();
  expect(screen.queryByText('Delete cloud data')).not.toBeOnTheScreen();
});

it('tells a new device on Today that habits are on their way, until they arrive', async () => {
  const cloud = createMemoryCloud();
  cloud.getAccount('first').collections.habits.save([[water.id, water]], cloud.getServerTime());
  const loadCloudBackend = () => delay(1000).then(() => createMemoryBackend(cloud));
  await renderApp({ dependencies: { loadCloudBackend } });
  expect(screen.getByText(/your habits are on their way/)).toBeOnTheScreen();
  expect(screen.queryByText('No habits yet')).not.toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByText('Water')).toBeOnTheScreen();
});
