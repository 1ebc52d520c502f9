import { randomUUID } from 'node:crypto';

import { createFakeCloudIdentity } from '../../dev/cloud/fakeCloudIdentity';
import type { Observable } from '../../src/services/core/observable';
import type { Unsubscribe } from '../../src/services/core/platform';
import { deleteHabit } from '../../src/services/records/habitCommands';
import { setUpRulesEnvironment, toDocument } from '../rules/rulesEnvironment';
import { TODAY } from '../support/builders';
import { setUpEmulatorBackends } from '../sync/emulatorBackends';
import { createSyncDevice, type SyncDevice, synchronizeInOrder } from '../sync/syncDevice';

// Two real Firebase clients, against the Auth, Firestore and Functions emulators.

const createBackend = setUpEmulatorBackends();
const { writeAsServer } = setUpRulesEnvironment();
const stopFunctions: (Unsubscribe | undefined)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop?.()));

function waitUntil<State>(state: Observable<State>, isExpected: (state: State) => boolean) {
  return new Promise<void>((resolve) => {
    if (isExpected(state.getState())) resolve();
    state.subscribe((nextState) => isExpected(nextState) && resolve());
  });
}

function waitForStatus(device: SyncDevice, kind: string) {
  return waitUntil(device.sync.state, ({ status }) => status.kind === kind);
}

async function createSyncedPair(ownership: 'yearly' | 'grandfathered' = 'yearly') {
  const accountName = randomUUID();
  async function addDevice() {
    const backend = createBackend();
    const cloudIdentity = createFakeCloudIdentity({ accountName });
    const device = await createSyncDevice({ backend, cloudIdentity, ownership, now: Date.now() });
    return { ...device, backend };
  }
  const [phone, tablet] = [await addDevice(), await addDevice()];
  const habitId = await phone.addHabit({}, ['09:00']);
  await synchronizeInOrder(phone, tablet);
  return { phone, tablet, habitId };
}

it('an offline check-in moves from Offline to idle and reaches the second device', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  stopFunctions.push(phone.sync.watch?.(), tablet.sync.watch?.());
  await synchronizeInOrder(phone, tablet);

  phone.network.setOnline(false);
  await waitForStatus(phone, 'offline');
  await phone.setValue(habitId, 3);
  expect(phone.sync.state.getState()).toMatchObject({
    status: { kind: 'offline' },
    pendingCount: 1,
  });
  const previousSummary = tablet.getSummary(habitId);

  phone.network.setOnline(true);
  await waitForStatus(phone, 'idle');
  await waitUntil(tablet.habits.state, () => tablet.getSummary(habitId) !== previousSummary);

  expect(await tablet.getValue(habitId)).toBe(3);
  expect([...phone.reportedErrors, ...tablet.reportedErrors]).toEqual([]);
});

it('syncs for a grandfathered user', async () => {
  const { phone, tablet } = await createSyncedPair('grandfathered');

  expect(tablet.listHabitNames()).toEqual(['Water']);
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

it('does not let a second device undo "Delete cloud data"', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.sync.deleteCloudData();

  await tablet.setValue(habitId, 3);
  await tablet.sync.synchronize();

  expect(tablet.getStatus()).toEqual({ kind: 'off', reason: 'sessionEnded' });
  expect(await tablet.getValue(habitId)).toBe(3);
});

it('syncs again after the second device agrees to a new link', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.sync.deleteCloudData();
  await tablet.setValue(habitId, 3);
  await tablet.sync.synchronize();

  await tablet.sync.enable();
  await phone.sync.enable();
  await synchronizeInOrder(tablet, phone);

  expect(await phone.getValue(habitId)).toBe(3);
  expect(phone.getStatus()).toEqual({ kind: 'idle' });
});

it('keeps check-ins for a habit that the server has replaced with a tombstone', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.records.execute(deleteHabit(habitId));
  await phone.sync.synchronize();
  await tablet.setValue(habitId, 3);
  const uid = (await phone.backend.restoreSession())?.accountKey.split('/')[0];
  const { id, createdAt, updatedAt, deletedAt } = (await phone.readRecords()).habits[0];
  const tombstone = { id, createdAt, updatedAt, deletedAt, isPurged: true };
  await writeAsServer(`users/${uid}/habits/${habitId}`, toDocument(tombstone));

  await synchronizeInOrder(tablet, phone);

  expect(phone.listHabitNames()).toEqual(['Water']);
  expect((await phone.readRecords()).entries).toMatchObject([{ date: TODAY, value: 3 }]);
});
