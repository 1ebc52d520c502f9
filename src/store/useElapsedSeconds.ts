import { useCallback, useSyncExternalStore } from 'react';

import { getElapsedMilliseconds, isTimerRunning, type Timer } from '../domain/timer';
import { useServices } from './AppContext';

const MILLISECONDS_PER_SECOND = 1000;
const POLL_INTERVAL_MILLISECONDS = 200;

/** Re-renders only the calling component, once a second while `timer` runs. */
export function useElapsedSeconds(timer: Timer | undefined): number {
  const { clock } = useServices();
  const isRunning = timer !== undefined && isTimerRunning(timer);
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isRunning ? setInterval(listener, POLL_INTERVAL_MILLISECONDS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    timer ? Math.floor(getElapsedMilliseconds(timer, clock.getNow()) / MILLISECONDS_PER_SECOND) : 0,
  );
}
