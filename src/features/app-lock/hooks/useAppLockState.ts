import { useSyncExternalStore } from 'react';

import type { AppLockState } from '../../../services/app-lock/lockService';
import { useServices } from '../../../store/AppContext';

export function useAppLockState(): AppLockState {
  const { state } = useServices().appLock;
  return useSyncExternalStore(state.subscribe, state.getState);
}
