import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventChannel } from '../../src/services/core/observable';
import type {
  ExactAlarmStatus,
  LocalNotification,
  NotificationResponse,
  Notifier,
  PermissionStatus,
} from '../../src/services/reminders/notifier';

interface NotifierCall {
  method: keyof Notifier;
  notificationId?: string;
}

interface FakePermissions {
  permissionStatus: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  exactAlarmStatus: ExactAlarmStatus;
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakePermissions>;
  /** The calls that change something or show something, oldest first. */
  calls: NotifierCall[];
  /** Returns the pending notifications, nearest first. */
  getScheduled(): LocalNotification[];
  /** Simulates a tap or an action. Before anyone subscribes, it is the one that launches the app. */
  respond(response: NotificationResponse): void;
}

export function createFakeNotifier(overrides: Partial<FakePermissions> = {}): FakeNotifier {
  const state = createStore<FakePermissions>(() => ({
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    exactAlarmStatus: 'notRequired',
    ...overrides,
  }));
  const calls: NotifierCall[] = [];
  const scheduledById = new Map<string, LocalNotification>();
  const responses = createEventChannel<NotificationResponse>();
  let subscriberCount = 0;
  let launchResponse: NotificationResponse | null = null;

  return {
    state,
    calls,
    getScheduled: () => sortBy([...scheduledById.values()], ['instant']),
    respond(response) {
      if (subscriberCount === 0) launchResponse = response;
      else responses.emit(response);
    },

    permissionStatus: async () => state.getState().permissionStatus,
    getExactAlarmStatus: () => state.getState().exactAlarmStatus,
    listScheduled: async () => new Map(scheduledById),
    async configure() {
      calls.push({ method: 'configure' });
    },
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      const { permissionStatus, promptAnswer } = state.getState();
      if (permissionStatus === 'undetermined') state.setState({ permissionStatus: promptAnswer });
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
