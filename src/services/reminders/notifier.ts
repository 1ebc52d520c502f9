import * as z from 'zod/mini';

import type { GoalType } from '../../domain/records';
import type { Unsubscribe } from '../core/platform';

/** `undetermined` means not granted, while the system still lets the app ask. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** `notRequired` on iOS and before Android 12, where notifications are always on time. */
export type ExactAlarmStatus = 'granted' | 'denied' | 'notRequired';

/** The system stores it with each notification, so a later release must still read this shape. */
export const localNotificationSchema = z.object({
  id: z.string(),
  /** Epoch milliseconds. */
  instant: z.number(),
  wallTime: z.object({ day: z.int(), minuteOfDay: z.int() }),
  title: z.string(),
  body: z.string(),
  /** The habit that a tap opens; null opens Today. */
  habitId: z.nullable(z.string()),
  /** The check-in action, which records one step of `goalType` on `day`. */
  checkIn: z.nullable(z.object({ day: z.int(), goalType: z.enum(['once', 'count', 'minutes']) })),
});

export type LocalNotification = z.infer<typeof localNotificationSchema>;

export interface NotificationResponse {
  action: 'open' | 'checkIn';
  notification: LocalNotification;
}

export interface NotifierLabels {
  channelName: string;
  checkInTitles: Record<GoalType, string>;
}

/** The device's local notifications. */
export interface Notifier {
  /** Registers the Android channel and the check-in actions. Call it before the other methods. */
  configure(labels: NotifierLabels): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt, if it may still be shown. */
  requestPermission(): Promise<void>;
  getExactAlarmStatus(): ExactAlarmStatus;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Returns the pending notifications by id. One that this release cannot read is null. */
  listScheduled(): Promise<Map<string, LocalNotification | null>>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes a delivered notification from the notification list. */
  dismiss(notificationId: string): Promise<void>;
  /** Delivers responses, beginning with the one that launched the app. One may arrive twice. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
