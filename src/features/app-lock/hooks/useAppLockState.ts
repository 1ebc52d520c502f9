import { useSyncExternalStore } from 'react';

import type { AppLockState } from '../../../services/app-lock/appLockService';
import { useServices } from '../../../store/AppContext';

export function useAppLockState(): AppLockState {
  const { state } = useServices().appLock;
  return useSyncExternalStore(state.subscribe, state.getState);
}
