import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { addPause, archiveHabit } from '../../src/domain/pauses';
import { editEntry } from '../../src/services/records/dayCommands';
import {
  changeHabits,
  deleteHabit,
  editHabit,
  reorderHabits,
  restoreHabit,
} from '../../src/services/records/habitCommands';
import { buildDraft, TODAY } from '../support/builders';
import { importFile } from './importFile';
import { createMemoryEnvironment, createSyncedPair } from './memoryEnvironment';
import { synchronizeInOrder } from './syncDevice';

describe('another device receives', () => {
  it('a skipped day', async () => {
    const { phone, tablet, habitId } = await createSyncedPair();
    await phone.records.execute(editEntry(habitId, { type: 'setSkipped', isSkipped: true }));
    await synchronizeInOrder(phone, tablet);
    expect((await tablet.readRecords()).entries).toMatchObject([{ date: TODAY, skipped: true }]);
  });

  it('a pause', async () => {
    const { phone, tablet, habitId } = await createSyncedPair();
    const pause = { startDate: '2027-02-01', endDate: '2027-02-07' };
    await phone.records.execute(changeHabits([habitId], (habit) => addPause(habit, pause)));
    await synchronizeInOrder(phone, tablet);
    expect(tablet.getSummary(habitId).habit.pauses).toEqual([pause]);
  });

  it('an archived habit', async () => {
    const { phone, tablet, habitId } = await createSyncedPair();
    await phone.records.execute(changeHabits([habitId], archiveHabit));
    await synchronizeInOrder(phone, tablet);
    expect(tablet.getSummary(habitId).habit.archived).toBe(true);
  });

  it('the order of the habits', async () => {
    const { phone, tablet, habitId } = await createSyncedPair();
    const readHabitId = await phone.addHabit({ name: 'Read' });
    await phone.records.execute(reorderHabits([readHabitId, habitId]));
    await synchronizeInOrder(phone, tablet);
    expect(tablet.listHabitNames()).toEqual(['Read', 'Water']);
  });

  it('the goal history', async () => {
    const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
    await phone.setValue(habitId, 8);
    advanceTime(MILLISECONDS_PER_DAY);
    const draft = buildDraft({ name: 'Water', goalType: 'count', target: 10 });
    await phone.records.execute(
      editHabit(habitId, { draft, reminderTimes: [], applyToPastDays: false }),
    );
    await synchronizeInOrder(phone, tablet);
    expect(tablet.getSummary(habitId).habit).toMatchObject({
      target: 10,
      goalHistory: [{ endDate: TODAY, target: 8 }],
    });
  });
});

describe('a habit that one device deletes', () => {
  it('returns with its history when an offline device edits it later', async () => {
    const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
    await phone.setValue(habitId, 2);
    await phone.records.execute(deleteHabit(habitId));
    advanceTime(1000);
    await tablet.records.execute(changeHabits([habitId], (habit) => ({ ...habit, name: 'Tea' })));

    await synchronizeInOrder(phone, tablet, phone);

    expect(phone.listHabitNames()).toEqual(['Tea']);
    expect(await tablet.getValue(habitId)).toBe(2);
  });

  it("can be restored with an offline device's later check-in", async () => {
    const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
    await phone.records.execute(deleteHabit(habitId));
    advanceTime(1000);
    await tablet.setValue(habitId, 5);
    await synchronizeInOrder(phone, tablet, phone);

    await phone.records.execute(restoreHabit(habitId));

    expect(await phone.getValue(habitId)).toBe(5);
  });
});

it('keeps what an offline device added when another device imports with Replace', async () => {
  const { phone, tablet, habitId, advanceTime } = await createSyncedPair();
  await tablet.setValue(habitId, 5);
  await tablet.addHabit({ name: 'Read' });
  advanceTime(1000);
  await phone.records.execute(importFile(await phone.readRecords(), 'replace'));

  await synchronizeInOrder(phone, tablet, phone);

  expect(phone.listHabitNames()).toEqual(['Water', 'Read']);
  expect(await phone.getValue(habitId)).toBe(5);
});

it('uploads the changes that were pending at a lapse once the plan is bought again', async () => {
  const { addDevice, advanceTime, listCloudFields } = createMemoryEnvironment();
  const device = await addDevice({ ownership: 'monthly' });
  await device.sync.synchronize();
  await device.addHabit();
  device.billing.cancelSubscription();
  advanceTime(60 * MILLISECONDS_PER_DAY);
  await device.entitlement.refresh();
  await device.sync.synchronize();
  expect(device.getStatus()).toEqual({ kind: 'off', reason: 'notEntitled' });

  device.billing.setOwnership('yearly');
  await device.entitlement.refresh();
  await device.sync.synchronize();

  expect(listCloudFields('habits')).toMatchObject([{ name: 'Water' }]);
});

describe('a new phone with the database of a device backup', () => {
  async function createBackedUpPair() {
    const pair = await createSyncedPair();
    const { phone, habitId, advanceTime } = pair;
    await phone.setValue(habitId, 2);
    advanceTime(MILLISECONDS_PER_DAY);
    await pair.tablet.setValue(habitId, 5);
    await pair.tablet.sync.synchronize();
    return { ...pair, sqlite: phone.sqlite };
  }

  it('takes later changes over its own outdated pending ones', async () => {
    const { addDevice, sqlite, phone, habitId } = await createBackedUpPair();
    const newPhone = await addDevice({ sqlite, backend: phone.backend });
    await newPhone.sync.synchronize();
    expect(await newPhone.getValue(habitId)).toBe(5);
  });

  it('keeps its records and waits for consent when the backup holds no session', async () => {
    const { addDevice, sqlite, habitId } = await createBackedUpPair();
    const newPhone = await addDevice({ sqlite });
    await newPhone.sync.synchronize();
    expect(newPhone.getStatus()).toEqual({ kind: 'off', reason: 'sessionEnded' });
    expect(await newPhone.getValue(habitId)).toBe(2);
  });
});
