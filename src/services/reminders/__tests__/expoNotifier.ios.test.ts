import * as Notifications from 'expo-notifications';

import { createExpoNotifier } from '../expoNotifier';
import { serializeNotification } from '../expoPayload';
import { LABELS, NOTIFICATION } from './expoFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('./expoFixtures').createNotificationsMock(),
);

const notifier = createExpoNotifier();

beforeEach(() => jest.clearAllMocks());

test('a notification has a calendar trigger without a zone', async () => {
  await notifier.schedule(NOTIFICATION);
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({
    type: 'calendar',
    year: 2027,
    month: 1,
    day: 14,
    hour: 15,
    minute: 30,
  });
});

test('a scheduled notification reads back unchanged', async () => {
  await notifier.schedule(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.listScheduled()).toEqual(new Map([[NOTIFICATION.id, NOTIFICATION]]));
});

test('a pending notification with unknown data is listed as null', async () => {
  const request = { identifier: 'other', content: { data: { version: 2 } } };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.listScheduled()).toEqual(new Map([['other', null]]));
});

test('the check-in action opens the app', async () => {
  await notifier.configure(LABELS);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('checkIn_count', [
    { identifier: 'checkIn', buttonTitle: '+1', options: { opensAppToForeground: true } },
  ]);
});

test('the response that launched the app is delivered and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request: { content: { data: serializeNotification(NOTIFICATION) } } },
  });
  const listener = jest.fn();
  notifier.subscribeToResponses(listener);
  expect(listener.mock.calls).toEqual([[{ action: 'open', notification: NOTIFICATION }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
