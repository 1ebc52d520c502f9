import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { PULL_PAGE_SIZE } from '../../src/services/sync/pullChanges';
import { SyncError } from '../../src/services/sync/syncError';
import { PUSH_DEBOUNCE_MILLISECONDS } from '../../src/services/sync/syncTriggers';
import { buildEntries, buildHabit, TODAY } from '../support/builders';
import { createSyncedPair } from './memoryEnvironment';

afterEach(() => jest.useRealTimers());

async function createPairWithHistory() {
  const pair = await createSyncedPair();
  const entries = buildEntries(buildHabit({ id: pair.habitId }), '2025-01-01', TODAY);
  await pair.phone.records.execute((transaction) => transaction.mergeImported('entries', entries));
  await pair.phone.sync.synchronize();
  pair.advanceTime(MILLISECONDS_PER_DAY);
  return { ...pair, entries };
}

it('writes one document for a burst of taps', async () => {
  const { phone, habitId, cloud } = await createSyncedPair();
  jest.useFakeTimers();
  phone.sync.watch?.();
  await jest.advanceTimersByTimeAsync(1000);
  cloud.usage.writeCount = 0;

  for (let value = 1; value <= 8; value += 1) {
    await phone.setValue(habitId, value);
    await jest.advanceTimersByTimeAsync(700);
  }
  await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);

  expect(cloud.usage.writeCount).toBe(1);
});

it('reads one document for each query at a launch with nothing new', async () => {
  const { tablet, cloud, restartDevice } = await createPairWithHistory();
  await tablet.sync.synchronize();
  const restartedTablet = await restartDevice(tablet);
  jest.useFakeTimers();
  cloud.usage.readCount = 0;

  restartedTablet.sync.watch?.();
  await jest.advanceTimersByTimeAsync(10_000);

  // The entitlement, four pulls and four listeners.
  expect(cloud.usage.readCount).toBe(9);
});

it('resumes an interrupted first sync after its last page', async () => {
  const { addDevice, restartDevice, cloud, entries } = await createPairWithHistory();
  const device = await addDevice();
  cloud.usage.readCount = 0;
  device.backend.setTransport(async (_name, send) => {
    if (cloud.usage.readCount > 2 * PULL_PAGE_SIZE) throw new SyncError('offline', 'injected');
    return send();
  });
  await device.sync.synchronize();
  device.backend.setTransport(null);
  cloud.usage.readCount = 0;

  const restartedDevice = await restartDevice(device);
  await restartedDevice.sync.synchronize();

  expect((await restartedDevice.readRecords()).entries).toEqual(entries);
  // The remaining entries, the entitlement and three empty pulls.
  expect(cloud.usage.readCount).toBe(entries.length - 2 * PULL_PAGE_SIZE + 4);
});
