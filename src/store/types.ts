import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import type { EntitlementSlice } from './slices/entitlementSlice';
import type { HabitsSlice } from './slices/habitsSlice';
import type { MessageSlice } from './slices/messageSlice';
import type { RemindersSlice } from './slices/remindersSlice';
import type { PreferencesSlice } from './slices/preferencesSlice';
import type { StartupSlice } from './slices/startupSlice';
import type { SyncSlice } from './slices/syncSlice';
import type { TimerSlice } from './slices/timerSlice';
import type { UnsavedTextsSlice } from './slices/unsavedTextsSlice';

export type AppState = EntitlementSlice &
  HabitsSlice &
  MessageSlice &
  RemindersSlice &
  PreferencesSlice &
  StartupSlice &
  SyncSlice &
  TimerSlice &
  UnsavedTextsSlice;

export type AppStore = StoreApi<AppState>;

/** A slice mirrors its service's state into the store, and adds the actions that screens call. */
export type SliceCreator<Slice> = (
  services: Services,
  set: (changes: Partial<AppState>) => void,
  get: () => AppState,
) => Slice;
