import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { PRODUCT_IDS } from '../../src/domain/entitlement';
import type { SyncState } from '../../src/services/sync/syncState';
import { buildEntries, buildHabit, TODAY } from '../support/builders';
import {
  createFailingTransport,
  createMemoryEnvironment,
  createSyncedPair,
  type MemoryDevice,
} from './memoryEnvironment';

function recordStates(device: MemoryDevice) {
  const states: SyncState[] = [];
  device.sync.state.subscribe((state) => states.push(state));
  return states;
}

describe('status', () => {
  it('is idle with the time of the run when nothing is pending', async () => {
    const { phone } = await createSyncedPair();
    expect(phone.sync.state.getState()).toEqual({
      status: { kind: 'idle' },
      lastSyncAt: phone.clock.getNow(),
      pendingCount: 0,
      isAwaitingFirstPull: false,
    });
  });

  it('leaves idle as soon as an edit is saved', async () => {
    const { phone, habitId } = await createSyncedPair();
    await phone.setValue(habitId, 2);
    expect(phone.getStatus().kind).toBe('syncing');
  });

  it('is offline with the changes counted while the network is down', async () => {
    const { phone, habitId } = await createSyncedPair();
    phone.network.setOnline(false);
    await phone.setValue(habitId, 2);
    await phone.setValue(habitId, 2, '2027-01-13');

    await phone.sync.synchronize();

    expect(phone.sync.state.getState()).toMatchObject({
      status: { kind: 'offline' },
      pendingCount: 2,
    });
  });

  it('is offline when a connected network reaches no server', async () => {
    const { phone } = await createSyncedPair();
    phone.backend.setTransport(createFailingTransport('getServerTime', 'offline'));
    await phone.sync.synchronize();
    expect(phone.getStatus()).toEqual({ kind: 'offline' });
  });

  it.each(['refused', 'quota', 'unavailable'] as const)(
    'never reads idle while writes fail with %s',
    async (cause) => {
      const { phone, habitId } = await createSyncedPair();
      phone.backend.setTransport(createFailingTransport('write', cause));
      const states = recordStates(phone);
      await phone.setValue(habitId, 2);

      await phone.sync.synchronize();
      await phone.sync.synchronize();

      expect(states.map(({ status }) => status.kind)).not.toContain('idle');
      expect(phone.getStatus()).toEqual({ kind: 'error', cause });
    },
  );

  it('names the identity as the cause when the platform account cannot be read', async () => {
    const { phone } = await createSyncedPair();
    jest.spyOn(phone.cloudIdentity, 'getAccount').mockRejectedValue(new Error('Unavailable'));
    await phone.sync.synchronize();
    expect(phone.getStatus()).toEqual({ kind: 'error', cause: 'identity' });
  });

  it('reads error, and does not reject, when the database fails', async () => {
    const { phone } = await createSyncedPair();
    phone.sqlite.close();
    await phone.sync.synchronize();
    expect(phone.getStatus()).toEqual({ kind: 'error', cause: 'unexpected' });
  });

  it('reports the progress of an upload', async () => {
    const { phone } = await createSyncedPair();
    const entries = buildEntries(buildHabit(), '2026-01-15', TODAY);
    await phone.records.execute((transaction) => transaction.mergeImported('entries', entries));
    const states = recordStates(phone);

    await phone.sync.synchronize();

    expect(states.map(({ status }) => status)).toContainEqual({
      kind: 'syncing',
      progress: { phase: 'upload', completedCount: 200, totalCount: 365 },
    });
  });
});

describe('first pull', () => {
  it('is awaited from the launch of a new device until it ends', async () => {
    const device = await (await createSyncedPair()).addDevice();
    expect(device.sync.state.getState().isAwaitingFirstPull).toBe(true);
    await device.sync.synchronize();
    expect(device.sync.state.getState().isAwaitingFirstPull).toBe(false);
  });

  it('is not awaited at a later launch', async () => {
    const { tablet, restartDevice } = await createSyncedPair();
    expect((await restartDevice(tablet)).sync.state.getState().isAwaitingFirstPull).toBe(false);
  });

  it('is not awaited again during the retry of a failure', async () => {
    const device = await createMemoryEnvironment().addDevice();
    device.backend.setTransport(createFailingTransport('linkAccount', 'unavailable'));
    await device.sync.synchronize();
    const states = recordStates(device);

    await device.sync.synchronize();

    expect(states.map((state) => state.isAwaitingFirstPull)).toEqual([false, false]);
  });
});

describe('purchase verification', () => {
  it('is not repeated while the server agrees with the store', async () => {
    const { phone } = await createSyncedPair();
    const getPurchaseProof = jest.spyOn(phone.billing, 'getPurchaseProof');
    await phone.sync.synchronize();
    expect(getPurchaseProof).not.toHaveBeenCalled();
  });

  it('follows a renewal', async () => {
    const { addDevice, advanceTime } = createMemoryEnvironment();
    const device = await addDevice({ ownership: 'monthly' });
    await device.sync.synchronize();
    advanceTime(31 * MILLISECONDS_PER_DAY);
    await device.entitlement.refresh();
    await device.addHabit();

    await device.sync.synchronize();

    expect(device.getStatus()).toEqual({ kind: 'idle' });
  });

  it('follows a change of plan', async () => {
    const { addDevice, account } = createMemoryEnvironment();
    const device = await addDevice({ ownership: 'monthly' });
    await device.sync.synchronize();
    await device.entitlement.purchase(PRODUCT_IDS.lifetime);

    await device.sync.synchronize();

    expect(account.entitlement?.status).toBe('lifetime');
  });

  it('names the purchase as the cause while the store is down', async () => {
    const device = await createMemoryEnvironment().addDevice();
    device.billing.setBehaviour('fail');
    await device.addHabit();

    await device.sync.synchronize();

    expect(device.getStatus()).toEqual({ kind: 'error', cause: 'purchase' });
  });

  it('names the account as the cause when the server does not grandfather it', async () => {
    const device = await createMemoryEnvironment().addDevice({ platform: 'android' });
    jest.spyOn(device.billing, 'getPurchaseProof').mockResolvedValue({ kind: 'playInstall' });
    await device.addHabit();

    await device.sync.synchronize();

    expect(device.getStatus()).toEqual({ kind: 'error', cause: 'notGrandfathered' });
  });

  it('still downloads when it fails, and names the purchase as the cause', async () => {
    const { phone, tablet, habitId, account } = await createSyncedPair();
    await tablet.setValue(habitId, 5, '2027-01-13');
    await tablet.sync.synchronize();
    account.entitlement = null;
    phone.backend.setTransport(createFailingTransport('verifyPurchase', 'purchase'));
    await phone.setValue(habitId, 2);

    await phone.sync.synchronize();

    expect(await phone.getValue(habitId, '2027-01-13')).toBe(5);
    expect(phone.getStatus()).toEqual({ kind: 'error', cause: 'purchase' });
  });
});
