import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventChannel } from '../src/services/core/observable';
import type { AppLifecycle, LifecycleStatus, NetworkStatus } from '../src/services/core/platform';

export interface FakeNetwork extends NetworkStatus {
  state: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createStore(() => ({ isOnline: true }));
  return {
    state,
    setOnline: (isOnline) => state.setState({ isOnline }),
    isOnline: async () => state.getState().isOnline,
    subscribe: (listener) => state.subscribe(({ isOnline }) => listener(isOnline)),
  };
}

export interface FakeLifecycle extends AppLifecycle {
  /** Notifies subscribers even if `status` is unchanged, so `active` alone simulates a return. */
  setStatus(status: LifecycleStatus): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const statusEvents = createEventChannel<LifecycleStatus>();
  let status: LifecycleStatus = 'active';
  return {
    getStatus: () => status,
    subscribe: statusEvents.subscribe,
    setStatus(nextStatus) {
      status = nextStatus;
      statusEvents.emit(status);
    },
  };
}
