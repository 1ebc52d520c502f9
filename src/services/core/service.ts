import type { Unsubscribe } from './platform';

/** The start-up steps that `createServices` runs: every `load` in order, then every `watch`. */
export interface Service {
  /** Reads stored state. It never waits for a network, and runs again if start-up is retried. */
  load?(): Promise<void>;
  /** Starts listeners, timers and background work, and returns the function that stops them. */
  watch?(): Unsubscribe;
}
