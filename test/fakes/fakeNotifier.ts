import { sortBy } from 'es-toolkit';

import { createEventChannel } from '../../src/services/core/observable';
import type {
  ExactAlarmStatus,
  LocalNotification,
  NotificationResponse,
  Notifier,
  NotifierLabels,
  PermissionStatus,
} from '../../src/services/reminders/notifier';

interface NotifierCall {
  method: keyof Notifier;
  notificationId?: string;
}

/** What the simulated system holds. Assign to a field to change it. */
interface FakeSystem {
  permissionStatus: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  exactAlarmStatus: ExactAlarmStatus;
  labels: NotifierLabels | null;
}

export interface FakeNotifier extends Notifier {
  system: FakeSystem;
  /** The calls that change something or show something, oldest first. */
  calls: NotifierCall[];
  /** Returns the pending notifications, nearest first. */
  getScheduled(): LocalNotification[];
  /** Simulates a tap or an action. Before anyone subscribes, it is the one that launches the app. */
  respond(response: NotificationResponse): void;
}

export function createFakeNotifier(overrides: Partial<FakeSystem> = {}): FakeNotifier {
  const system: FakeSystem = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    exactAlarmStatus: 'notRequired',
    labels: null,
    ...overrides,
  };
  const calls: NotifierCall[] = [];
  const scheduledById = new Map<string, LocalNotification>();
  const responses = createEventChannel<NotificationResponse>();
  let subscriberCount = 0;
  let launchResponse: NotificationResponse | null = null;

  return {
    system,
    calls,
    getScheduled: () => sortBy([...scheduledById.values()], ['instant']),
    respond(response) {
      if (subscriberCount === 0) launchResponse = response;
      else responses.emit(response);
    },

    permissionStatus: async () => system.permissionStatus,
    getExactAlarmStatus: () => system.exactAlarmStatus,
    listScheduled: async () => new Map(scheduledById),
    async configure(labels) {
      system.labels = labels;
    },
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (system.permissionStatus === 'undetermined') system.permissionStatus = system.promptAnswer;
    },
    async openSystemSettings() {
      calls.push({ method: 'openSystemSettings' });
    },
    async openExactAlarmSettings() {
      calls.push({ method: 'openExactAlarmSettings' });
    },
    async schedule(notification) {
      calls.push({ method: 'schedule', notificationId: notification.id });
      scheduledById.set(notification.id, notification);
    },
    async cancel(notificationId) {
      calls.push({ method: 'cancel', notificationId });
      scheduledById.delete(notificationId);
    },
    async dismiss(notificationId) {
      calls.push({ method: 'dismiss', notificationId });
    },
    subscribeToResponses(listener) {
      const unsubscribe = responses.subscribe(listener);
      subscriberCount++;
      if (launchResponse !== null) listener(launchResponse);
      launchResponse = null;
      return () => {
        subscriberCount--;
        unsubscribe();
      };
    },
  };
}
