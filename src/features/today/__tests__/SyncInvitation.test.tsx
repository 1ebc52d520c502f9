import { screen } from '@testing-library/react-native';

import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';

const SYNC_MILLISECONDS = 1000;

async function renderAndroidApp({ isAuthorized = false, habits = [buildHabit()] } = {}) {
  const app = await renderApp({
    habits,
    hasCloud: true,
    dependencies: { platform: 'android' },
    prepare: ({ cloudIdentity }) => cloudIdentity.state.setState({ isAuthorized }),
  });
  await advanceTime(SYNC_MILLISECONDS);
  return app;
}

test('leads a new device from an empty Today to the Sync screen', async () => {
  const { user } = await renderAndroidApp({ habits: [] });

  await user.press(screen.getByRole('button', { name: 'Set up sync' }));

  expect(screen.getByRole('button', { name: 'Turn on sync' })).toBeOnTheScreen();
});

test('stays declined after a restart', async () => {
  const { user, restart } = await renderAndroidApp();
  await user.press(screen.getByRole('button', { name: 'No thanks' }));

  await restart();
  await advanceTime(SYNC_MILLISECONDS);

  expect(screen.queryByText('Set up sync')).not.toBeOnTheScreen();
});

test('is not shown when sync starts by itself', async () => {
  await renderAndroidApp({ isAuthorized: true });

  expect(screen.queryByText('Set up sync')).not.toBeOnTheScreen();
});
