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

  async function press(name) {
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
  return { ...app, press, checkIn, changeDevice, countCloudHabits };
}

function expectStatus(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

it('shows the time of the last sync when up to date', async () => {
  const { store } = await openSyncScreen();

  expectStatus('Up to date');
  expect(screen.getByLabelText('Last sync: 09:00')).toBeOnTheScreen();
  expect(store.getState().describeSyncStatus()).toBe('Up to date · 09:00');
});

it('adds the date to a last sync before today', async () => {
  const { device, store } = await openSyncScreen();
  device.clock.setLocalTime('2027-01-16T08:00');
  expect(store.getState().describeLastSync()).toBe('14 January, 09:00');
});

it('counts the waiting changes while offline, and is up to date after reconnecting', async () => {
  const { checkIn, changeDevice, store } = await openSyncScreen();
  await changeDevice(({ network }) => network.setOnline(false));
  await checkIn();
  expectStatus('Offline');
  expect(screen.getByLabelText('Changes waiting: 1')).toBeOnTheScreen();
  expect(store.getState().describeSyncStatus()).toBe('Offline · 1 change waiting');

  await changeDevice(({ network }) => network.setOnline(true));

  expectStatus('Up to date');
});

it('names the cause of an error, and recovers on Retry', async () => {
  const { device, checkIn, press } = await openSyncScreen();
  device.memoryCloud.getAccount('first').entitlement = null;
  device.billing.setBehaviour('fail');
  await checkIn();
  expectStatus('Error');
  expect(screen.getByText(/Your plan couldn't be confirmed/)).toBeOnTheScreen();

  device.billing.setBehaviour('normal');
  await press('Retry');

  expectStatus('Up to date');
});

it('switches sync off and on', async () => {
  const { press } = await openSyncScreen();
  fireEvent(screen.getByLabelText('Sync this device'), 'valueChange', false);
  await advanceTime();
  expectStatus('Sync off');

  await press('Turn on sync');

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
  const { changeDevice, press, countCloudHabits } = await openSyncScreen();
  await changeDevice(({ cloudIdentity }) =>
    cloudIdentity.state.setState({ accountName: 'second' }),
  );
  await press('Turn on sync');
  expect(countCloudHabits('second')).toBe(0);

  await press('Sync');

  expect(countCloudHabits('second')).toBe(1);
});

it('lets an Android user opt in', async () => {
  const { press, countCloudHabits } = await openSyncScreen({
    dependencies: { platform: 'android' },
    prepare: ({ cloudIdentity }) => cloudIdentity.state.setState({ isAuthorized: false }),
  });
  expect(screen.getByText(/Choose your Google account/)).toBeOnTheScreen();

  await press('Turn on sync');

  expect(countCloudHabits()).toBe(1);
});

it('deletes cloud data after the plan has expired, with a warning about billing', async () => {
  const { changeDevice, navigate, press, countCloudHabits } = await openSyncScreen();
  await changeDevice(({ billing }) => billing.setOwnership('expired'));
  await navigate('Sync');
  await press('Delete cloud data');
  expect(screen.getByText(/Billing continues until you cancel/)).toBeOnTheScreen();
  expect(countCloudHabits()).toBe(1);

  await press('Delete');

  expect(countCloudHabits()).toBe(0);
  expect(screen.getByText(/Your cloud data was deleted/)).toBeOnTheScreen();
});

it('says why cloud data cannot be deleted while offline', async () => {
  const { changeDevice, press } = await openSyncScreen();
  await changeDevice(({ network }) => network.setOnline(false));

  await press('Delete cloud data');
  await press('Delete');

  expect(screen.getByText('Connect to the internet, then try again.')).toBeOnTheScreen();
});

it('warns a grandfathered Android user that a deletion ends sync', async () => {
  const dependencies = { platform: 'android' };
  const { press } = await openSyncScreen({ ownership: 'grandfathered', dependencies });

  await press('Delete cloud data');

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
