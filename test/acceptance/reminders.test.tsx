import { act, screen } from '@testing-library/react-native';

import { buildHabit, buildReminder } from '../support/builders';
import { advanceTime, launchApp, renderApp } from '../support/renderApp';

const RECONCILE_MILLISECONDS = 1000;

async function addReminderToNewHabit(permissions) {
  const app = await renderApp({ prepare: ({ notifier }) => notifier.state.setState(permissions) });
  await app.navigate('HabitEditor', { draft: { name: 'Water' } });
  await app.user.press(screen.getByRole('button', { name: 'Add time' }));
  await app.user.press(screen.getByRole('button', { name: 'Done' }));
  return app;
}

async function saveHabit({ user }) {
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(RECONCILE_MILLISECONDS);
}

async function renderRemindedHabit() {
  const habit = buildHabit({ name: 'Water', goalType: 'count', target: 8 });
  const app = await renderApp({
    habits: [habit],
    reminders: [buildReminder(habit, '15:00')],
    prepare: ({ notifier }) => notifier.state.setState({ permissionStatus: 'granted' }),
  });
  await advanceTime(RECONCILE_MILLISECONDS);
  return { ...app, habit, notification: app.device.notifier.getScheduled()[0] };
}

async function relaunchWithResponse(device, response) {
  screen.unmount();
  device.restart();
  device.notifier.respond(response);
  return launchApp(device);
}

test('with notifications denied, the editor says so and nothing is scheduled', async () => {
  const app = await addReminderToNewHabit({ permissionStatus: 'denied' });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await saveHabit(app);

  expect([...app.store.getState().reminderTimesByHabitId.values()]).toEqual([['09:00']]);
  expect(app.device.notifier.getScheduled()).toEqual([]);
});

test('"Notifications are off" links to system settings', async () => {
  const { user, device } = await addReminderToNewHabit({ promptAnswer: 'denied' });
  await user.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(device.notifier.calls).toContainEqual({ method: 'openSystemSettings' });
});

test('the first reminder asks for permission, and is scheduled on saving', async () => {
  const app = await addReminderToNewHabit({ promptAnswer: 'granted' });
  await saveHabit(app);
  expect(app.device.notifier.getScheduled()[0]).toMatchObject({
    id: '2027-01-15T09:00_reminder',
    title: 'Water',
  });
});

test('reminders are scheduled on return from system settings', async () => {
  const app = await addReminderToNewHabit({ permissionStatus: 'denied' });
  await saveHabit(app);
  const { notifier, lifecycle } = app.device;

  act(() => lifecycle.setStatus('background'));
  notifier.state.setState({ permissionStatus: 'granted' });
  act(() => lifecycle.setStatus('active'));
  await advanceTime();

  expect(notifier.getScheduled()[0].title).toBe('Water');
});

test('the editor leads to the exact-alarm permission while it is missing', async () => {
  const { user, device } = await addReminderToNewHabit({ exactAlarmStatus: 'denied' });
  await user.press(screen.getByRole('button', { name: 'Allow' }));
  expect(device.notifier.calls).toContainEqual({ method: 'openExactAlarmSettings' });
});

test('a tapped notification opens its habit', async () => {
  const { device, navigationRef, habit, notification } = await renderRemindedHabit();
  act(() => device.notifier.respond({ action: 'open', notification }));
  await advanceTime();
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'HabitDetail',
    params: { habitId: habit.id },
  });
});

test('a notification that launches the app opens its habit', async () => {
  const { device, notification } = await renderRemindedHabit();
  const { navigationRef } = await relaunchWithResponse(device, { action: 'open', notification });
  expect(navigationRef.getCurrentRoute().name).toBe('HabitDetail');
});

test('a check-in action that is delivered again after a restart counts once', async () => {
  const { device, habit, notification } = await renderRemindedHabit();
  const response = { action: 'checkIn', notification };
  await relaunchWithResponse(device, response);
  await relaunchWithResponse(device, response);
  const entries = await device.services.records.read(({ entries }) =>
    entries.listByHabit(habit.id),
  );
  expect(entries).toMatchObject([{ date: '2027-01-14', value: 1 }]);
});
