import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../../src/domain/calendar';
import { deleteHabit, restoreHabit } from '../../src/services/records/habitCommands';
import { purgeExpiredHabits } from '../../src/services/records/purgeCommands';
import { REQUEST_TIMEOUT_MILLISECONDS, SyncError } from '../../src/services/sync/syncError';
import {
  LAUNCH_DELAY_MILLISECONDS,
  PUSH_DEBOUNCE_MILLISECONDS,
} from '../../src/services/sync/syncTriggers';
import { buildEntries, buildHabit, TODAY } from '../support/builders';
import {
  createFailingTransport,
  createMemoryEnvironment,
  createSyncedPair,
  type MemoryDevice,
} from './memoryEnvironment';
import { synchronizeInOrder } from './syncDevice';

const IDLE = { kind: 'idle' };
const neverRespond = () => new Promise<never>(() => undefined);

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function launchDevices(...devices: MemoryDevice[]) {
  jest.useFakeTimers();
  devices.forEach((device) => device.sync.watch?.());
  await jest.advanceTimersByTimeAsync(LAUNCH_DELAY_MILLISECONDS);
}

async function launchSyncedPair() {
  const pair = await createSyncedPair();
  await launchDevices(pair.phone, pair.tablet);
  return pair;
}

describe('while the app is open', () => {
  it('syncs at launch', async () => {
    const device = await (await createSyncedPair()).addDevice();
    await launchDevices(device);
    expect(device.listHabitNames()).toEqual(['Water']);
  });

  it('syncs when the user buys Pro', async () => {
    const device = await createMemoryEnvironment().addDevice({ ownership: 'none' });
    await launchDevices(device);
    device.billing.setOwnership('yearly');

    await device.entitlement.refresh();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getStatus()).toEqual(IDLE);
  });

  it("shows another device's check-in without a pull", async () => {
    const { phone, tablet, habitId } = await launchSyncedPair();
    tablet.backend.setTransport(neverRespond);

    await phone.setValue(habitId, 2);
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);

    expect(await tablet.getValue(habitId)).toBe(2);
  });

  it('is not idle until an edit made during an upload is uploaded too', async () => {
    const { phone, habitId, listCloudFields } = await launchSyncedPair();
    phone.backend.setTransport(async (_name, send) => {
      await phone.setValue(habitId, 3);
      return send();
    });
    await phone.setValue(habitId, 2);
    const cloudValuesWhenIdle: unknown[] = [];
    phone.sync.state.subscribe(({ status }) => {
      if (status.kind === 'idle') cloudValuesWhenIdle.push(listCloudFields('entries')[0].value);
    });

    await jest.advanceTimersByTimeAsync(3 * PUSH_DEBOUNCE_MILLISECONDS);

    expect(cloudValuesWhenIdle).toEqual([3]);
  });

  it('receives an upload that is longer than a live page', async () => {
    const { phone, tablet } = await launchSyncedPair();
    const entries = buildEntries(buildHabit(), '2026-01-15', TODAY);

    await phone.records.execute((transaction) => transaction.mergeImported('entries', entries));
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);

    expect((await tablet.readRecords()).entries).toEqual(entries);
  });

  it('downloads the content of a purged habit that a listener brings back', async () => {
    const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
    await phone.setValue(habitId, 8);
    await phone.records.execute(deleteHabit(habitId));
    await synchronizeInOrder(phone, tablet);
    advanceTime(30 * MILLISECONDS_PER_DAY);
    await launchDevices(phone, tablet);
    await phone.records.execute(purgeExpiredHabits);

    await tablet.records.execute(restoreHabit(habitId));
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);

    expect(await phone.getValue(habitId)).toBe(8);
  });

  it('moves from offline to idle on reconnect', async () => {
    const { phone, habitId } = await launchSyncedPair();
    phone.network.setOnline(false);
    await phone.setValue(habitId, 2);
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.getStatus()).toEqual({ kind: 'offline' });

    phone.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getStatus()).toEqual(IDLE);
  });

  it('notices a change of account at once', async () => {
    const { phone } = await launchSyncedPair();
    phone.cloudIdentity.state.setState({ accountName: 'second' });
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.getStatus()).toEqual({ kind: 'off', reason: 'accountChanged' });
  });

  it('turns off at the next edit after another device deleted the cloud data', async () => {
    const { phone, tablet, habitId } = await launchSyncedPair();
    await phone.sync.deleteCloudData();

    await tablet.setValue(habitId, 2);
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);

    expect(tablet.getStatus()).toEqual({ kind: 'off', reason: 'sessionEnded' });
  });
});

describe('in the background', () => {
  it('uploads an edit without waiting for the debounce', async () => {
    const { phone, habitId, listCloudFields } = await launchSyncedPair();
    await phone.setValue(habitId, 2);

    phone.lifecycle.setStatus('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(listCloudFields('entries')).toMatchObject([{ value: 2 }]);
  });

  it('finishes a slow upload while timers are paused, as on Android', async () => {
    const { phone, listCloudFields } = await createSyncedPair();
    await phone.setValue(await phone.addHabit({ name: 'Tea' }), 2);
    jest.useFakeTimers();
    let elapsedMilliseconds = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMilliseconds += 100));

    await phone.sync.synchronize();

    expect(listCloudFields('entries')).toMatchObject([{ value: 2 }]);
  });

  it('stops listening, and catches up on foreground', async () => {
    const { phone, tablet, habitId } = await launchSyncedPair();
    tablet.lifecycle.setStatus('background');
    await phone.setValue(habitId, 2);
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);
    expect(await tablet.getValue(habitId)).toBeUndefined();

    tablet.lifecycle.setStatus('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(await tablet.getValue(habitId)).toBe(2);
  });
});

describe('after a failure', () => {
  it('ends a request that gets no response as a timeout', async () => {
    const { phone } = await createSyncedPair();
    jest.useFakeTimers();
    phone.backend.setTransport(neverRespond);

    void phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS);

    expect(phone.getStatus()).toEqual({ kind: 'error', cause: 'timeout' });
  });

  it('retries with delays that grow to between 2.5 and 5 minutes', async () => {
    const { phone } = await createSyncedPair();
    const attemptTimes: number[] = [];
    phone.backend.setTransport(async () => {
      attemptTimes.push(Date.now());
      throw new SyncError('unavailable', 'injected');
    });

    await launchDevices(phone);
    await jest.advanceTimersByTimeAsync(60 * MILLISECONDS_PER_MINUTE);

    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays[0]).toBeLessThanOrEqual(5000);
    expect(Math.min(...delays.slice(6))).toBeGreaterThanOrEqual(2.5 * MILLISECONDS_PER_MINUTE);
    expect(Math.max(...delays)).toBeLessThanOrEqual(5 * MILLISECONDS_PER_MINUTE);
  });

  it('does not retry for an account that the server will never grandfather', async () => {
    const { phone, habitId, account } = await createSyncedPair();
    account.entitlement = null;
    const getPurchaseProof = jest.spyOn(phone.billing, 'getPurchaseProof');
    getPurchaseProof.mockResolvedValue({ kind: 'playInstall' });
    await phone.setValue(habitId, 2);
    await launchDevices(phone);
    getPurchaseProof.mockClear();

    await jest.advanceTimersByTimeAsync(60 * MILLISECONDS_PER_MINUTE);

    expect(getPurchaseProof).not.toHaveBeenCalled();
  });

  it('recovers without the user', async () => {
    const { phone, habitId } = await launchSyncedPair();
    phone.backend.setTransport(createFailingTransport('write', 'quota'));
    await phone.setValue(habitId, 2);
    await jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MILLISECONDS);
    expect(phone.getStatus().kind).toBe('error');

    phone.backend.setTransport(null);
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.getStatus()).toEqual(IDLE);
  });
});

describe('pullLatest', () => {
  it("merges another device's value", async () => {
    const { phone, tablet, habitId } = await createSyncedPair();
    await tablet.setValue(habitId, 5);
    await tablet.sync.synchronize();

    await phone.sync.pullLatest();

    expect(await phone.getValue(habitId)).toBe(5);
  });

  it('resolves at its timeout when the server does not respond', async () => {
    const { phone } = await createSyncedPair();
    jest.useFakeTimers();
    phone.backend.setTransport(neverRespond);

    const request = phone.sync.pullLatest(2000);
    await jest.advanceTimersByTimeAsync(2000);

    await expect(request).resolves.toBeUndefined();
  });

  it('resolves at once while offline, also behind a stalled run', async () => {
    const { phone } = await createSyncedPair();
    jest.useFakeTimers();
    phone.backend.setTransport(neverRespond);
    void phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(0);
    phone.network.setOnline(false);

    await expect(phone.sync.pullLatest()).resolves.toBeUndefined();
  });
});
