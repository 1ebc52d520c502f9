import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { toLocalDate } from '../../../domain/calendar';
import { COLOURS } from '../../../theme/tokens';

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Settings' });
  return {
    ...app,
    pressRow: (title: string) => app.user.press(screen.getByText(title)),
    chooseOption: (name: string | RegExp) => app.user.press(screen.getByRole('radio', { name })),
  };
}

const getRowQueries = (name: string) => within(screen.getByRole('button', { name }));

test('each row opens its screen', async () => {
  const expectedRoutes = {
    Sync: 'Sync',
    Export: 'Export',
    Import: 'Import',
    'Safety backups': 'SafetyBackups',
    'Manage habits': 'ManageHabits',
    'Pause all': 'Pause',
    'Recently deleted': 'RecentlyDeleted',
    Notifications: 'NotificationSettings',
    'Week start': 'WeekStart',
    'Day starts at': 'DayStart',
    Appearance: 'Appearance',
    'App lock': 'AppLock',
    'Manage subscription': 'Plan',
    Terms: 'Terms',
    Privacy: 'Privacy',
  };
  const { pressRow, navigationRef } = await openSettings();

  for (const [title, expectedRoute] of Object.entries(expectedRoutes)) {
    await pressRow(title);
    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
    act(() => navigationRef.goBack());
    await advanceTime();
  }
});

test('shows the sync status', async () => {
  await openSettings();

  expect(screen.getByText('Sync off')).toBeOnTheScreen();
});

test.each([
  ['granted', 'On'],
  ['denied', 'Off'],
  ['undetermined', 'Not set up'],
] as const)('shows the notification permission %s as %s', async (status, expectedText) => {
  await openSettings({
    prepare: ({ notifier }) => notifier.state.setState({ permissionStatus: status }),
  });

  expect(getRowQueries('Notifications').getByText(expectedText)).toBeOnTheScreen();
});

test('shows the plan', async () => {
  await openSettings({ ownership: 'lifetime' });

  expect(screen.getByText('Pro Lifetime Yours for good')).toBeOnTheScreen();
});

test.each(['lifetime', 'grandfathered'] as const)(
  'offers a %s user no subscription to manage',
  async (ownership) => {
    await openSettings({ ownership });

    expect(screen.getByText('Your plan')).toBeOnTheScreen();
    expect(screen.queryByText('Manage subscription')).not.toBeOnTheScreen();
  },
);

test('Restore shows its result', async () => {
  const { pressRow } = await openSettings();

  await pressRow('Restore');

  expect(await screen.findByText('Your purchase is restored.')).toBeOnTheScreen();
});

test('the week start survives a restart', async () => {
  const { pressRow, chooseOption, restart } = await openSettings();
  await pressRow('Week start');
  await chooseOption('Sunday');

  const { navigate } = await restart();
  await navigate('Tabs', { screen: 'Settings' });

  expect(getRowQueries('Week start').getByText('Sunday')).toBeOnTheScreen();
});

test('Week start says that weekly goals do not follow it', async () => {
  const { pressRow } = await openSettings();

  await pressRow('Week start');

  expect(screen.getByText('Weekly goals always run Monday to Sunday')).toBeOnTheScreen();
});

test('a later day start moves a late night back to the previous day', async () => {
  const { pressRow, chooseOption, store } = await openSettings({ localTime: '2027-01-15T01:30' });

  await pressRow('Day starts at');
  await chooseOption('03:00');

  expect(toLocalDate(store.getState().today)).toBe('2027-01-14');
});

test('choosing Dark recolours the app', async () => {
  const { pressRow, chooseOption } = await openSettings();

  await pressRow('Appearance');
  await chooseOption('Dark');

  expect(screen.getByText('Light')).toHaveStyle({ color: COLOURS.dark.text });
});

test('the compact switch stores the layout', async () => {
  const { store } = await openSettings();

  fireEvent(screen.getByLabelText('Compact Today'), 'valueChange', true);
  await advanceTime();

  expect(store.getState().settings.todayLayout).toBe('compact');
});

test('a choice that cannot be saved is not shown as chosen', async () => {
  const { pressRow, chooseOption, device } = await openSettings();
  await pressRow('Appearance');
  device.database.run('PRAGMA query_only = ON');

  await chooseOption('Dark');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});
