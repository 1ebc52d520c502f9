import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '../../src/domain/calendar';
import { getRecordKey } from '../../src/domain/records';
import { SyncError } from '../../src/services/sync/syncError';
import { buildEntries, buildEntry, buildHabit, TODAY } from '../support/builders';
import { createMemoryEnvironment, createSyncedPair } from './memoryEnvironment';
import { synchronizeInOrder } from './syncDevice';

it('keeps one entry, the later one, when both devices check in on the same day offline', async () => {
  const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  advanceTime(1000);
  await tablet.setValue(habitId, 5);

  await synchronizeInOrder(phone, tablet, phone);

  expect((await phone.readRecords()).entries).toMatchObject([{ date: TODAY, value: 5 }]);
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

it("lets the server's copy win when two edits have the same updatedAt", async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  await tablet.setValue(habitId, 5);

  await synchronizeInOrder(phone, tablet);

  expect(await tablet.getValue(habitId)).toBe(2);
  expect(tablet.getStatus()).toEqual({ kind: 'idle' });
});

it('lets an edit from a slow clock replace the version that it saw', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  await synchronizeInOrder(phone, tablet);
  tablet.clock.setNow('2027-01-04T12:00:00.000Z');

  await tablet.setValue(habitId, 5);
  await synchronizeInOrder(tablet, phone);

  expect(await phone.getValue(habitId)).toBe(5);
});

it('keeps an edit made during the upload pending, and uploads it next', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  phone.backend.setTransport(async (name, send) => {
    if (name === 'write') await phone.setValue(habitId, 3);
    return send();
  });

  await phone.sync.synchronize();
  expect(phone.sync.state.getState()).toMatchObject({
    status: { kind: 'syncing' },
    pendingCount: 1,
  });
  phone.backend.setTransport(null);
  await synchronizeInOrder(phone, tablet);

  expect(await tablet.getValue(habitId)).toBe(3);
});

it('writes nothing twice after a lost acknowledgement', async () => {
  const { phone, habitId, cloud } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  cloud.usage.writeCount = 0;
  phone.backend.setTransport(async (name, send) => {
    const response = send();
    if (name === 'write') throw new SyncError('timeout', 'the response was dropped');
    return response;
  });
  await phone.sync.synchronize();

  phone.backend.setTransport(null);
  await phone.sync.synchronize();

  expect(phone.getStatus()).toEqual({ kind: 'idle' });
  expect(cloud.usage.writeCount).toBe(1);
});

it('merges a newer copy that was written between the pull and the push', async () => {
  const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  await phone.setValue(habitId, 4, '2027-01-13');
  advanceTime(1000);
  await tablet.setValue(habitId, 5);
  phone.backend.setTransport(async (name, send) => {
    if (name === 'write') await tablet.sync.synchronize();
    return send();
  });

  await synchronizeInOrder(phone, tablet);

  expect(phone.getStatus()).toEqual({ kind: 'idle' });
  expect(await phone.getValue(habitId)).toBe(5);
  expect(await tablet.getValue(habitId, '2027-01-13')).toBe(4);
});

it('pulls a document that commits behind one that was already read', async () => {
  const { phone, tablet, habitId, account, cloud, advanceTime } = await createSyncedPair();
  const requestTime = cloud.getServerTime();
  advanceTime(MILLISECONDS_PER_MINUTE);
  await phone.setValue(habitId, 2);
  await synchronizeInOrder(phone, tablet);

  const lateEntry = buildEntry(buildHabit({ id: habitId }), '2027-01-13', { value: 7 });
  account.collections.entries.save([[getRecordKey(lateEntry), lateEntry]], requestTime);
  advanceTime(MILLISECONDS_PER_DAY);
  await tablet.sync.synchronize();

  expect(await tablet.getValue(habitId, '2027-01-13')).toBe(7);
});

it('deletes nothing when the remote has been wiped', async () => {
  const { phone, habitId, account } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  await phone.sync.synchronize();
  const expectedRecords = await phone.readRecords();

  Object.values(account.collections).forEach((collection) => collection.removeWhere(() => true));
  await phone.sync.synchronize();

  expect(await phone.readRecords()).toEqual(expectedRecords);
});

it('uploads an existing history to an empty remote, and keeps it', async () => {
  const { addDevice, listCloudFields } = createMemoryEnvironment();
  const phone = await addDevice();
  const habit = buildHabit();
  const entries = buildEntries(habit, '2025-09-01', TODAY);
  await phone.records.execute(async (transaction) => {
    await transaction.mergePulled('habits', [habit]);
    await transaction.mergePulled('entries', entries);
  });

  await phone.sync.synchronize();

  expect(listCloudFields('entries')).toEqual(entries);
  expect((await phone.readRecords()).entries).toEqual(entries);
});

it('skips and reports an invalid remote record, and merges the others', async () => {
  const { tablet, habitId, account, cloud } = await createSyncedPair();
  const [invalid, valid] = buildEntries(buildHabit({ id: habitId }), '2027-01-13', TODAY);
  account.collections.entries.save(
    [
      [getRecordKey(invalid), { ...invalid, value: 'many' }],
      [getRecordKey(valid), valid],
    ],
    cloud.getServerTime(),
  );

  await tablet.sync.synchronize();

  expect((await tablet.readRecords()).entries).toEqual([valid]);
  expect(tablet.getStatus()).toEqual({ kind: 'idle' });
  expect(String(tablet.reportedErrors)).toContain(`${getRecordKey(invalid)}: invalid value`);
});

it('skips a remote record that is stored under the id of another', async () => {
  const { tablet, habitId, account, cloud } = await createSyncedPair();
  const entry = buildEntry(buildHabit({ id: habitId }), TODAY);
  account.collections.entries.save([[`${habitId}_2020-01-01`, entry]], cloud.getServerTime());

  await tablet.sync.synchronize();

  expect((await tablet.readRecords()).entries).toEqual([]);
});

it('uploads every other record when the server refuses one', async () => {
  const { phone, habitId, listCloudFields } = await createSyncedPair();
  const entries = buildEntries(buildHabit({ id: habitId }), '2026-01-01', TODAY);
  entries[3].value = -1;
  await phone.records.execute((transaction) => transaction.mergeImported('entries', entries));

  await phone.sync.synchronize();

  expect(listCloudFields('entries')).toHaveLength(entries.length - 1);
  expect(phone.sync.state.getState()).toMatchObject({
    status: { kind: 'error', cause: 'refused' },
    pendingCount: 1,
  });
});
