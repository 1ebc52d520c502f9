import type * as Notifications from 'expo-notifications';
import * as z from 'zod/mini';

import {
  type LocalNotification,
  localNotificationSchema,
  type NotificationResponse,
} from './notifier';

export const CHECK_IN_ACTION_ID = 'checkIn';

const dataSchema = z.object({ json: z.string() });

/** Returns a request's `data`. It is one string, since iOS stores it as a property list: no null. */
export function serializeNotification(notification: LocalNotification): z.infer<typeof dataSchema> {
  return { json: JSON.stringify(notification) };
}

/** Reverses `serializeNotification`, and returns null for `data` of any other shape. */
export function parseNotificationData(data: unknown): LocalNotification | null {
  const json = dataSchema.safeParse(data).data?.json;
  if (json === undefined) return null;
  return localNotificationSchema.safeParse(JSON.parse(json)).data ?? null;
}

export function parseResponse(
  { actionIdentifier }: Pick<Notifications.NotificationResponse, 'actionIdentifier'>,
  data: unknown,
): NotificationResponse | null {
  const notification = parseNotificationData(data);
  if (notification === null) return null;
  return { action: actionIdentifier === CHECK_IN_ACTION_ID ? 'checkIn' : 'open', notification };
}
