import { createStore, type StoreApi } from 'zustand/vanilla';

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
  setStatus(status: LifecycleStatus): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const state = createStore<LifecycleStatus>(() => 'active');
  return {
    setStatus: (status) => state.setState(status, true),
    getStatus: state.getState,
    subscribe: (listener) => state.subscribe((status) => listener(status)),
  };
}
