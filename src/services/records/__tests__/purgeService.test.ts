import { buildDraft } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { editEntry } from '../dayCommands';
import { createHabit, deleteHabit, restoreHabit } from '../habitCommands';
import { createPurgeService } from '../purgeService';
import { listDeletedHabits } from '../queries';

const DAY_29 = '2027-02-12T12:00:00.000Z';
const DAY_30 = '2027-02-13T12:00:00.000Z';

async function setUpDeletedHabit() {
  const services = await createCoreServices({ now: '2027-01-14T12:00:00.000Z' });
  const { records, clock, lifecycle } = services;
  const habitId = await records.execute(createHabit(buildDraft(), ['09:00']));
  await records.execute(editEntry(habitId, { type: 'tap' }));
  await records.execute(deleteHabit(habitId));
  const purge = createPurgeService({ records, lifecycle, reportError: jest.fn() });

  function launchAt(now: string) {
    clock.setNow(now);
    purge.watch?.();
  }

  const countContent = () =>
    records.read(
      async ({ entries, reminders }) =>
        (await entries.listAll()).length + (await reminders.listAll()).length,
    );
  return { ...services, habitId, launchAt, countContent };
}

it('keeps a deleted habit whole for 29 days', async () => {
  const { launchAt, countContent } = await setUpDeletedHabit();
  launchAt(DAY_29);
  expect(await countContent()).toBe(2);
});

it('purges it at a launch after 30 days', async () => {
  const { launchAt, countContent, records } = await setUpDeletedHabit();
  launchAt(DAY_30);
  expect(await countContent()).toBe(0);
  expect(await records.read(listDeletedHabits)).toEqual([]);
});

it('purges it on foreground', async () => {
  const { launchAt, countContent, clock, lifecycle } = await setUpDeletedHabit();
  launchAt(DAY_29);
  await countContent();
  clock.setNow(DAY_30);
  lifecycle.setStatus('active');
  expect(await countContent()).toBe(0);
});

it('never purges a restored habit', async () => {
  const { launchAt, countContent, records, habitId } = await setUpDeletedHabit();
  await records.execute(restoreHabit(habitId));
  launchAt(DAY_30);
  expect(await countContent()).toBe(2);
});

it('keeps the record of a deletion that is not uploaded yet', async () => {
  const { launchAt, records, habitId } = await setUpDeletedHabit();
  launchAt(DAY_30);
  expect(await records.read(({ habits }) => habits.listPending(1))).toMatchObject([
    { id: habitId },
  ]);
});

it('removes the record of an uploaded deletion', async () => {
  const { launchAt, records } = await setUpDeletedHabit();
  await records.execute(async ({ repositories: { habits } }) =>
    habits.acknowledge(await habits.listAll()),
  );
  launchAt(DAY_30);
  expect(await records.read(({ habits }) => habits.listAll())).toEqual([]);
});

it('counts from when this device learned of the deletion, not from deletedAt', async () => {
  const { launchAt, countContent, records, clock } = await setUpDeletedHabit();
  const [habit] = await records.read(({ habits }) => habits.listAll());
  const pulledHabit = { ...habit, deletedAt: '2020-01-01T00:00:00.000Z', updatedAt: DAY_29 };
  clock.setNow(DAY_29);
  await records.execute((transaction) => transaction.mergePulled('habits', [pulledHabit]));
  launchAt(DAY_30);
  expect(await countContent()).toBe(2);
});
