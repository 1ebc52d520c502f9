import { createMemoryBackend, type MemoryBackend } from '../../dev/cloud/memoryBackend';
import { createMemoryCloud } from '../../dev/cloud/memoryCloud';
import type { RequestName, Transport } from '../../dev/cloud/memorySession';
import { type CollectionName, toTimestamp } from '../../src/domain/records';
import { SyncError, type SyncErrorCode } from '../../src/services/sync/syncError';
import { TODAY } from '../support/builders';
import { createSyncDevice, type SyncDevice, type SyncDeviceOptions } from './syncDevice';

export type MemoryDevice = SyncDevice & { backend: MemoryBackend };

type DeviceOptions = Partial<SyncDeviceOptions> & { backend?: MemoryBackend };

/** An in-memory cloud, and devices on the test login `first` whose clocks advance with it. */
export function createMemoryEnvironment() {
  let now = Date.parse(`${TODAY}T12:00:00.000Z`);
  const cloud = createMemoryCloud(() => now);
  const account = cloud.getAccount('first');
  const devices: MemoryDevice[] = [];

  async function addDevice(options: DeviceOptions = {}): Promise<MemoryDevice> {
    const backend = options.backend ?? createMemoryBackend(cloud);
    const device = { ...(await createSyncDevice({ now, ...options, backend })), backend };
    devices.push(device);
    return device;
  }

  return {
    cloud,
    account,
    addDevice,
    /** Returns new services on the database, session and accounts of `device`. */
    restartDevice: ({ sqlite, backend, cloudIdentity, billing, clock }: MemoryDevice) =>
      addDevice({ sqlite, backend, cloudIdentity, billing, now: clock.getNow() }),
    advanceTime(milliseconds: number) {
      now += milliseconds;
      for (const { clock } of devices) clock.setNow(toTimestamp(clock.getNow() + milliseconds));
    },
    listCloudFields: (collection: CollectionName) =>
      account.collections[collection].listAll().map(({ fields }) => fields),
  };
}

/** Two devices that have both synced one habit, Water. */
export async function createSyncedPair() {
  const environment = createMemoryEnvironment();
  const phone = await environment.addDevice();
  const tablet = await environment.addDevice();
  const habitId = await phone.addHabit({}, ['09:00']);
  await phone.sync.synchronize();
  await tablet.sync.synchronize();
  return { ...environment, phone, tablet, habitId };
}

/** Returns a transport on which every request named `failingName` fails before it is sent. */
export function createFailingTransport(failingName: RequestName, code: SyncErrorCode): Transport {
  return async (name, send) => {
    if (name === failingName) throw new SyncError(code, `injected into ${name}`);
    return send();
  };
}
