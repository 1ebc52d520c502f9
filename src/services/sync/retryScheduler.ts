import { random } from 'es-toolkit';

import { MILLISECONDS_PER_MINUTE } from '../../domain/calendar';
import type { Observable } from '../core/observable';
import type { AppLifecycle, Unsubscribe } from '../core/platform';
import { isPermanentError, type SyncState } from './syncState';

const FIRST_RETRY_MILLISECONDS = 5000;
const MAX_RETRY_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

/** The jitter keeps devices from retrying in step after an outage. */
function getRetryDelay(retryCount: number): number {
  const delay = Math.min(FIRST_RETRY_MILLISECONDS * 2 ** retryCount, MAX_RETRY_MILLISECONDS);
  return random(delay / 2, delay);
}

interface RetryOptions {
  state: Observable<SyncState>;
  lifecycle: AppLifecycle;
  synchronize(): Promise<void>;
}

/** Calls `synchronize` with exponential backoff while the open app is offline or in error. */
export function watchForRetries({ state, lifecycle, synchronize }: RetryOptions): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  function cancelRetry() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runRetry() {
    retryCount += 1;
    // In the background only the timer continues; the next foreground starts a run.
    if (lifecycle.getStatus() !== 'background') await synchronize();
    cancelRetry();
    updateTimer();
  }

  function updateTimer() {
    const { status } = state.getState();
    if (status.kind === 'idle' || status.kind === 'off' || isPermanentError(status)) {
      cancelRetry();
      retryCount = 0;
    } else if (status.kind !== 'syncing' && !isStopped) {
      timer ??= setTimeout(() => void runRetry(), getRetryDelay(retryCount));
    }
  }

  const unsubscribe = state.subscribe(updateTimer);
  return () => {
    isStopped = true;
    unsubscribe();
    cancelRetry();
  };
}
