import { delay } from 'es-toolkit';

const MAX_BLOCKING_MILLISECONDS = 30;

/**
 * Returns a function for long loops to await between chunks of work. It lets pending taps and
 * frames run once the loop has held the JavaScript thread for 30 ms. It waits for a timer, and
 * Android pauses timers in the background unless a headless task is running.
 */
export function createUiYielder(): () => Promise<void> {
  let lastYieldAt = performance.now();
  return async () => {
    if (performance.now() - lastYieldAt < MAX_BLOCKING_MILLISECONDS) return;
    await delay(0);
    lastYieldAt = performance.now();
  };
}
