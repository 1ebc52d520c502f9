import { MILLISECONDS_PER_DAY, toDayIndex } from '../../src/domain/calendar';
import { deriveId } from '../../src/domain/derivedIds';
import { createEmptyRecordSet } from '../../src/domain/records';
import { saveNote } from '../../src/services/records/dayCommands';
import { deleteHabit, restoreHabit } from '../../src/services/records/habitCommands';
import { purgeExpiredHabits } from '../../src/services/records/purgeCommands';
import { listDeletedHabits } from '../../src/services/records/queries';
import { TODAY } from '../support/builders';
import { createSyncedPair } from './memoryEnvironment';
import { synchronizeInOrder } from './syncDevice';

/** Both devices hold an entry and a note, and their cursors are past both. */
async function createPairWithHistory() {
  const pair = await createSyncedPair();
  const { phone, tablet, habitId, advanceTime } = pair;
  await phone.setValue(habitId, 8);
  await phone.records.execute(saveNote(habitId, toDayIndex(TODAY), 'Felt good'));
  await phone.sync.synchronize();
  advanceTime(MILLISECONDS_PER_DAY);
  await synchronizeInOrder(phone, tablet);
  return pair;
}

async function createPairAfterCloudPurge() {
  const pair = await createPairWithHistory();
  await pair.phone.records.execute(deleteHabit(pair.habitId));
  await pair.phone.sync.synchronize();
  pair.advanceTime(45 * MILLISECONDS_PER_DAY);
  pair.cloud.purgeDeletedRecords();
  return pair;
}

it('lists a pulled deletion as restorable only until the cloud can purge it', async () => {
  const { phone, tablet, habitId, advanceTime } = await createPairWithHistory();
  await phone.records.execute(deleteHabit(habitId));
  await phone.sync.synchronize();
  advanceTime(29 * MILLISECONDS_PER_DAY);

  await tablet.sync.synchronize();

  expect(await tablet.records.read(listDeletedHabits)).toMatchObject([
    { purgeAt: tablet.clock.getNow() + MILLISECONDS_PER_DAY },
  ]);
});

describe('after the cloud has purged a habit', () => {
  it('removes it from a device that has no changes to it', async () => {
    const { tablet } = await createPairAfterCloudPurge();

    await tablet.sync.synchronize();

    expect(await tablet.readRecords()).toEqual(createEmptyRecordSet());
  });

  it('keeps the check-ins and history of a device that returns after 45 days', async () => {
    const { phone, tablet, habitId } = await createPairAfterCloudPurge();
    await tablet.setValue(habitId, 5, '2027-02-20');

    await synchronizeInOrder(tablet, phone);

    expect(await phone.readRecords()).toMatchObject({
      habits: [{ id: deriveId(habitId), name: 'Water', deletedAt: null }],
      entries: [{ value: 8 }, { value: 5 }],
      notes: [{ text: 'Felt good' }],
      reminders: [{ time: '09:00' }],
    });
    expect(await tablet.readRecords()).toEqual(await phone.readRecords());
  });

  it('joins the copies of two returning devices into one habit', async () => {
    const { phone, tablet, habitId } = await createPairAfterCloudPurge();
    await phone.records.execute(restoreHabit(habitId));
    await tablet.setValue(habitId, 5, '2027-02-20');

    await synchronizeInOrder(tablet, phone, tablet);

    const records = await tablet.readRecords();
    expect([records.habits, records.entries, records.reminders].map((list) => list.length)).toEqual(
      [1, 2, 1],
    );
    expect(await phone.readRecords()).toEqual(records);
  });

  it('does not bring it back for a device that had deleted it too', async () => {
    const { tablet, habitId } = await createPairAfterCloudPurge();
    await tablet.setValue(habitId, 5, '2027-02-20');
    await tablet.records.execute(deleteHabit(habitId));

    await tablet.sync.synchronize();

    expect(await tablet.readRecords()).toEqual(createEmptyRecordSet());
    expect(tablet.getStatus()).toEqual({ kind: 'idle' });
  });
});

describe('after a device has purged a habit', () => {
  async function createPairAfterLocalPurge() {
    const pair = await createPairWithHistory();
    await pair.phone.records.execute(deleteHabit(pair.habitId));
    await synchronizeInOrder(pair.phone, pair.tablet);
    await pair.tablet.records.execute(restoreHabit(pair.habitId));
    pair.advanceTime(30 * MILLISECONDS_PER_DAY);
    await pair.phone.records.execute(purgeExpiredHabits);
    return pair;
  }

  it('gets it back whole when another device restores it', async () => {
    const { phone, tablet } = await createPairAfterLocalPurge();

    await synchronizeInOrder(tablet, phone);

    expect((await phone.readRecords()).entries).toHaveLength(1);
    expect(await phone.readRecords()).toEqual(await tablet.readRecords());
  });

  it('can restore it whole when another device has restored and deleted it again', async () => {
    const { phone, tablet, habitId } = await createPairAfterLocalPurge();
    await tablet.records.execute(deleteHabit(habitId));

    await synchronizeInOrder(tablet, phone);
    await phone.records.execute(restoreHabit(habitId));

    expect(await phone.getValue(habitId)).toBe(8);
  });

  it('still uploads a deletion that was pending at the purge', async () => {
    const { phone, tablet, habitId, advanceTime } = await createPairWithHistory();
    await phone.records.execute(deleteHabit(habitId));
    advanceTime(31 * MILLISECONDS_PER_DAY);
    await phone.records.execute(purgeExpiredHabits);

    await synchronizeInOrder(phone, tablet);

    expect(tablet.listHabitNames()).toEqual([]);
  });
});
