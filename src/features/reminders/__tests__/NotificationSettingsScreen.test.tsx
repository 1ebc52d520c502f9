import { screen } from '@testing-library/react-native';

import { buildHabit, buildReminder } from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';

async function openSettings(permissions, records = {}) {
  const app = await renderApp({
    ...records,
    prepare: ({ notifier }) => notifier.state.setState(permissions),
  });
  await app.navigate('NotificationSettings');
  return app;
}

function getPermissionRow() {
  return screen.getByRole('button', { name: /Allow notifications/ });
}

test('an undecided permission is asked for, and then reads On', async () => {
  const { user } = await openSettings({ promptAnswer: 'granted' });
  await user.press(getPermissionRow());
  expect(getPermissionRow()).toHaveTextContent(/On/);
});

test('a denied permission leads to system settings', async () => {
  const { user, device } = await openSettings({ permissionStatus: 'denied' });
  await user.press(getPermissionRow());
  expect(device.notifier.calls).toContainEqual({ method: 'openSystemSettings' });
});

test('system settings that fail to open are reported to the user', async () => {
  const { user, device } = await openSettings({ permissionStatus: 'denied' });
  jest.spyOn(device.notifier, 'openSystemSettings').mockRejectedValue(new Error('No activity'));
  await user.press(getPermissionRow());
  expect(screen.getByText(/That didn't open/)).toBeOnTheScreen();
});

test('the exact-alarm row opens its system page', async () => {
  const { user, device } = await openSettings({ exactAlarmStatus: 'denied' });
  await user.press(screen.getByRole('button', { name: /On-time delivery/ }));
  expect(device.notifier.calls).toContainEqual({ method: 'openExactAlarmSettings' });
});

test('the exact-alarm row is absent where the permission does not exist', async () => {
  await openSettings({ exactAlarmStatus: 'notRequired' });
  expect(screen.queryByText('On-time delivery')).toBeNull();
});

test("a habit's row lists its times and opens its editor", async () => {
  const habit = buildHabit();
  const reminders = [buildReminder(habit, '14:30'), buildReminder(habit, '09:00')];
  const { user, navigationRef } = await openSettings({}, { habits: [habit], reminders });
  await user.press(screen.getByRole('button', { name: /09:00 · 14:30/ }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'HabitEditor',
    params: { habitId: habit.id },
  });
});

test("an archived habit's reminders are not listed", async () => {
  const habit = buildHabit({ archived: true });
  await openSettings({}, { habits: [habit], reminders: [buildReminder(habit, '09:00')] });
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});
