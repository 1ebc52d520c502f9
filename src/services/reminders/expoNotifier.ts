import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getExactAlarmStatus } from '../../../modules/exact-alarms';
import { MINUTES_PER_HOUR, toDateParts } from '../../domain/calendar';
import {
  CHECK_IN_ACTION_ID,
  parseNotificationData,
  parseResponse,
  serializeNotification,
} from './expoPayload';
import type { LocalNotification, Notifier, NotifierLabels, PermissionStatus } from './notifier';

const CHANNEL_ID = 'reminders';

function getCategoryId(goalType: string): string {
  return `checkIn_${goalType}`;
}

function createTrigger(notification: LocalNotification): Notifications.NotificationTriggerInput {
  const { instant, wallTime } = notification;
  if (Platform.OS === 'android') {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: instant,
      channelId: CHANNEL_ID,
    };
  }
  // Without `timezone` the trigger follows the device into another zone.
  const { year, month, dayOfMonth } = toDateParts(wallTime.day);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year,
    month,
    day: dayOfMonth,
    hour: Math.floor(wallTime.minuteOfDay / MINUTES_PER_HOUR),
    minute: wallTime.minuteOfDay % MINUTES_PER_HOUR,
  };
}

async function configure({ channelName, checkInTitles }: NotifierLabels): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const [goalType, buttonTitle] of Object.entries(checkInTitles)) {
    await Notifications.setNotificationCategoryAsync(getCategoryId(goalType), [
      {
        identifier: CHECK_IN_ACTION_ID,
        buttonTitle,
        // iOS delivers no response to a terminated app unless the action opens it.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      },
    ]);
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13 reports `denied` before the first prompt too, so `canAskAgain` decides.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createExpoNotifier(): Notifier {
  return {
    configure,
    permissionStatus: getPermissionStatus,
    getExactAlarmStatus,
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismiss: Notifications.dismissNotificationAsync,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openSystemSettings: () => Linking.openSettings(),

    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return new Map(
        requests.map(({ identifier, content }) => [
          identifier,
          parseNotificationData(content.data),
        ]),
      );
    },

    async schedule(notification) {
      const { id, title, body, checkIn } = notification;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: serializeNotification(notification),
          ...(checkIn !== null && { categoryIdentifier: getCategoryId(checkIn.goalType) }),
        },
        trigger: createTrigger(notification),
      });
    },

    subscribeToResponses(listener) {
      function deliverResponse(expoResponse: Notifications.NotificationResponse) {
        // Otherwise the next subscription would open the same habit again.
        Notifications.clearLastNotificationResponse();
        const { data } = expoResponse.notification.request.content;
        const response = parseResponse(expoResponse, data);
        if (response !== null) listener(response);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
