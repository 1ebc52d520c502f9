import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { deleteHabit } from '../../src/services/records/habitCommands';
import { importFile } from './importFile';
import { createSyncedPair } from './memoryEnvironment';
import { synchronizeInOrder } from './syncDevice';

it('lets Replace on one device win on the other, whose clock is days ahead', async () => {
  const { phone, tablet, habitId } = await createSyncedPair();
  await phone.setValue(habitId, 2);
  const backup = await phone.readRecords();
  tablet.clock.setNow('2027-01-20T12:00:00.000Z');
  await tablet.setValue(habitId, 7);
  await tablet.setValue(habitId, 7, '2027-01-13');
  await tablet.addHabit({ name: 'Read' });
  await tablet.sync.synchronize();

  await phone.sync.pullLatest();
  await phone.records.execute(importFile(backup, 'replace'));
  await synchronizeInOrder(phone, tablet);

  expect(tablet.listHabitNames()).toEqual(['Water']);
  expect(await tablet.getValue(habitId)).toBe(2);
  expect(await tablet.getValue(habitId, '2027-01-13')).toBe(0);
});

it.each([
  ['before', false],
  ['after', true],
])(
  'syncs a purged habit that is imported %s the device learns of the purge',
  async (_, hasPulled) => {
    const { phone, tablet, habitId, advanceTime, cloud, addDevice } = await createSyncedPair();
    await phone.setValue(habitId, 2);
    const backup = await phone.readRecords();
    await phone.records.execute(deleteHabit(habitId));
    await phone.sync.synchronize();
    advanceTime(31 * MILLISECONDS_PER_DAY);
    cloud.purgeDeletedRecords();
    const newPhone = await addDevice();
    if (hasPulled) await newPhone.sync.synchronize();

    await newPhone.records.execute(importFile(backup, 'merge'));
    await synchronizeInOrder(newPhone, tablet);

    expect(tablet.listHabitNames()).toEqual(['Water']);
    expect((await tablet.readRecords()).entries).toMatchObject([{ value: 2 }]);
  },
);
