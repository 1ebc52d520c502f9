import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createExpoNotifier } from '../expoNotifier';
import { serializeNotification } from '../expoPayload';
import { registerNotificationResponseTask } from '../registerNotificationResponseTask';
import { LABELS, NOTIFICATION } from './expoFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('./expoFixtures').createNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.yeartile' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

const notifier = createExpoNotifier();

beforeEach(() => jest.clearAllMocks());

test('a notification fires at its instant on the channel that is configured', async () => {
  await notifier.configure(LABELS);
  await notifier.schedule(NOTIFICATION);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ type: 'date', date: NOTIFICATION.instant, channelId });
});

test.each([
  ['before the first prompt', 'undetermined', { granted: false, canAskAgain: true }],
  ['after a final refusal', 'denied', { granted: false, canAskAgain: false }],
  ['with notifications switched off', 'denied', { granted: true, canAskAgain: true }],
])('%s the permission is %s', async (_, expectedStatus, fields) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', ...fields });
  expect(await notifier.permissionStatus()).toBe(expectedStatus);
});

test('a blocked channel counts as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  const importance = Notifications.AndroidImportance.NONE;
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
  expect(await notifier.permissionStatus()).toBe('denied');
});

test("the exact-alarm settings open at the app's own page", async () => {
  await notifier.openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.yeartile',
  });
});

test('the headless task starts the services, handles the action and flushes', async () => {
  const steps = [];
  await registerNotificationResponseTask({
    reminders: { handleResponse: async (response) => steps.push(response) },
    start: async () => steps.push('start'),
    flushSideEffects: async () => steps.push('flush'),
  });
  const [, runTask] = defineTask.mock.calls[0];
  const content = { dataString: JSON.stringify(serializeNotification(NOTIFICATION)) };

  await runTask({ data: { actionIdentifier: 'checkIn', notification: { request: { content } } } });

  expect(steps).toEqual(['start', { action: 'checkIn', notification: NOTIFICATION }, 'flush']);
});
