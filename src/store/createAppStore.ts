import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { createEntitlementSlice } from './slices/entitlementSlice';
import { createHabitsSlice } from './slices/habitsSlice';
import { createMessageSlice } from './slices/messageSlice';
import { createRemindersSlice } from './slices/remindersSlice';
import { createPreferencesSlice } from './slices/preferencesSlice';
import { createStartupSlice } from './slices/startupSlice';
import { createSyncSlice } from './slices/syncSlice';
import { createTimerSlice } from './slices/timerSlice';
import { createUnsavedTextsSlice } from './slices/unsavedTextsSlice';
import type { AppState, AppStore } from './types';

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((set, get) => ({
    ...createEntitlementSlice(services, set, get),
    ...createHabitsSlice(services, set, get),
    ...createMessageSlice(services, set, get),
    ...createRemindersSlice(services, set, get),
    ...createPreferencesSlice(services, set, get),
    ...createStartupSlice(services, set, get),
    ...createSyncSlice(services, set, get),
    ...createTimerSlice(services, set, get),
    ...createUnsavedTextsSlice(services, set, get),
  }));
}
