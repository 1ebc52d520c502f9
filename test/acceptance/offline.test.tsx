import { act, screen } from '@testing-library/react-native';

import { createMemoryBackend } from '../../dev/cloud/memoryBackend';
import { buildHabit } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

const SYNC_MILLISECONDS = 5000;

async function checkInOffline() {
  const app = await renderApp({ hasCloud: true, habits: [buildHabit({ name: 'Read' })] });
  await advanceTime(SYNC_MILLISECONDS);
  act(() => app.device.network.setOnline(false));
  await app.user.press(screen.getByRole('button', { name: 'Mark Read done' }));
  await app.navigate('Tabs', { screen: 'Settings' });
  await advanceTime(SYNC_MILLISECONDS);
  return app;
}

async function reconnect({ network }) {
  act(() => network.setOnline(true));
  await advanceTime(SYNC_MILLISECONDS);
}

test('the status moves from Offline to up to date when an offline check-in uploads', async () => {
  const { device } = await checkInOffline();
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();

  await reconnect(device);

  expect(screen.getByText(/^Up to date/)).toBeOnTheScreen();
});

test('a second device shows an offline check-in after the first reconnects', async () => {
  const { device } = await checkInOffline();
  await reconnect(device);
  screen.unmount();

  const loadCloudBackend = async () => createMemoryBackend(device.memoryCloud);
  await renderApp({ dependencies: { loadCloudBackend } });
  await advanceTime(SYNC_MILLISECONDS);

  expect(screen.getByRole('button', { name: 'Uncheck Read' })).toBeOnTheScreen();
});
