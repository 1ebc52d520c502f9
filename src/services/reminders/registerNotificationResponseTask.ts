import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { parseResponse } from './expoPayload';
import type { RemindersService } from './remindersService';

interface ResponseTaskDependencies {
  reminders: Pick<RemindersService, 'handleResponse'>;
  /** Loads the services, unless they are loaded already. */
  start(): Promise<void>;
  /** Resolves when reminders, widgets and sync have caught up with the last write. */
  flushSideEffects(): Promise<void>;
}

const TASK_NAME = 'notification-response';

/**
 * Lets Android record a check-in action while the app is not running. Call it while the entry
 * file is evaluated: a headless start runs nothing else. It does nothing on iOS.
 */
export async function registerNotificationResponseTask({
  reminders,
  start,
  flushSideEffects,
}: ResponseTaskDependencies): Promise<void> {
  if (Platform.OS !== 'android') return;

  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data: payload }) => {
    if (!('actionIdentifier' in payload)) return;
    // Unlike a listener, a task receives the request's data unparsed, as `dataString`.
    const { content } = payload.notification.request;
    if (!('dataString' in content) || typeof content.dataString !== 'string') return;
    const response = parseResponse(payload, JSON.parse(content.dataString));
    if (response === null) return;
    await start();
    await reminders.handleResponse(response);
    await flushSideEffects();
  });
  await Notifications.registerTaskAsync(TASK_NAME);
}
