import { type App, createApp } from '../src/bootstrap/createApp';
import { createDeviceDependencies } from '../src/bootstrap/createDeviceDependencies';
import { createServices } from '../src/bootstrap/createServices';
import type { AppDependencies } from '../src/services/services';
import { DEV_BASE_PORT } from './cloud/emulatorAddresses';
import { createEmulatorBackendLoader } from './cloud/emulatorBackendLoader';
import { createMemoryBackend } from './cloud/memoryBackend';
import { persistStandIns } from './persistStandIns';
import { loadSeed, type SeedName } from './seed/seeds';
import { createStandIns, type StandIns } from './standIns';

/** What the dev menu, the screenshots and the browser tests control. */
export interface DevEnvironment extends App {
  standIns: StandIns;
  loadSeed(name: SeedName): Promise<void>;
}

interface DevOptions {
  /** The phone's own adapters, or the browser's stand-ins for them. */
  adapters: Pick<AppDependencies, 'files'> & Partial<AppDependencies>;
  /** Syncs with a cloud that lives in this page, instead of the emulators. */
  hasMemoryCloud: boolean;
}

function createBackendLoader({ hasMemoryCloud }: DevOptions, { memoryCloud }: StandIns) {
  if (hasMemoryCloud) return async () => createMemoryBackend(memoryCloud);
  // `npm run dev` sets the host once the emulators are running.
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  return host ? createEmulatorBackendLoader({ host, basePort: DEV_BASE_PORT }) : null;
}

export function createDevEnvironment(options: DevOptions): DevEnvironment {
  const device = createDeviceDependencies();
  const standIns = createStandIns(device.clock);
  const restoration = persistStandIns({
    clock: standIns.clock.state,
    network: standIns.network.state,
    billing: standIns.billing.state,
    notifier: standIns.notifier.state,
    cloudIdentity: standIns.cloudIdentity.state,
  });

  const services = createServices({
    ...device,
    ...standIns,
    ...options.adapters,
    loadCloudBackend: createBackendLoader(options, standIns),
    openConnection: () => restoration.then(device.openConnection),
  });
  standIns.clock.state.subscribe(services.calendar.readToday);

  return { ...createApp(services), standIns, loadSeed: (name) => loadSeed(services, name) };
}
