import { combineUnsubscribes } from '../services/core/observable';
import type { Unsubscribe } from '../services/core/platform';
import type { Service } from '../services/core/service';
import type { Services } from '../services/services';

/** `services` lists each service after those that it depends on. */
export function createServiceRunner(services: Service[]): Pick<Services, 'start' | 'stop'> {
  let startup: Promise<void> | undefined;
  let stopWatching: Unsubscribe | undefined;

  async function startAll() {
    try {
      for (const service of services) await service.load?.();
    } catch (error) {
      startup = undefined;
      throw error;
    }
    stopWatching = combineUnsubscribes(...services.flatMap((service) => service.watch?.() ?? []));
  }

  return {
    start: () => (startup ??= startAll()),
    stop: () => stopWatching?.(),
  };
}
