import { createNodeDevice, type NodeDevice } from '../../../../dev/node/createNodeDevice';
import { saveRecords } from '../../../../dev/seed/seeds';
import { buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { MILLISECONDS_PER_MINUTE as MINUTE } from '../../../domain/calendar';
import { getSuggestedMinutes } from '../../../domain/timer';
import { changeHabits, deleteHabit, restoreHabit } from '../../records/habitCommands';

const read = buildHabit({ name: 'Read', goalType: 'minutes', target: 30 });
const walk = buildHabit({ name: 'Walk', goalType: 'minutes', target: 20 });
let device: NodeDevice;

beforeEach(async () => {
  device = await createNodeDevice();
  await device.services.start();
  const entries = [buildEntry(read, TODAY, { value: 10 })];
  await device.services.records.execute(saveRecords({ habits: [read, walk], entries }));
  await device.services.timer.start(read.id);
});

afterEach(() => device.services.stop());

async function restartDevice() {
  device.restart();
  await device.services.start();
}

/** Reads through the database queue, so that earlier background writes have finished. */
async function loadTimerMinutes() {
  await device.services.timer.load?.();
  return device.services.timer.state
    .getState()
    .map((timer) => getSuggestedMinutes(timer, device.clock.getNow()));
}

async function loadValuesByDate() {
  const entries = await device.services.records.read(({ entries }) => entries.listByHabit(read.id));
  return Object.fromEntries(entries.map(({ date, value }) => [date, value]));
}

test('a timer keeps running across a restart', async () => {
  device.clock.advance(25 * MINUTE);
  await restartDevice();

  expect(await loadTimerMinutes()).toEqual([25]);
});

test('a time zone change does not alter the elapsed time', async () => {
  device.clock.advance(25 * MINUTE);
  device.clock.setTimeZone('Pacific/Auckland');

  expect(await loadTimerMinutes()).toEqual([25]);
});

test('setting the clock back outside the app keeps the time and the timer running', async () => {
  device.clock.advance(20 * MINUTE);
  device.lifecycle.setStatus('background');
  device.clock.advance(-180 * MINUTE);
  device.lifecycle.setStatus('active');
  device.clock.advance(5 * MINUTE);

  expect(await loadTimerMinutes()).toEqual([25]);
});

test("starting another habit's timer leaves the first one running", async () => {
  device.clock.advance(10 * MINUTE);
  await device.services.timer.start(walk.id);
  device.clock.advance(5 * MINUTE);

  expect(await loadTimerMinutes()).toEqual([15, 5]);
});

test('the minutes are added to the day on which the timer started', async () => {
  device.clock.setLocalTime('2027-01-15T00:20');
  await device.services.timer.finish(read.id, 40);

  expect(await loadValuesByDate()).toEqual({ [TODAY]: 50 });
});

test('a timer started before the day start hour belongs to the previous day', async () => {
  await device.services.settings.update((settings) => ({ ...settings, dayStartHour: 3 }));
  device.clock.setLocalTime('2027-01-15T01:00');
  await device.services.timer.start(walk.id);

  expect(device.services.timer.state.getState()[1]?.date).toBe(TODAY);
});

test('finishing twice adds the minutes once', async () => {
  const { timer } = device.services;
  await Promise.all([timer.finish(read.id, 15), timer.finish(read.id, 15)]);

  expect(await loadValuesByDate()).toEqual({ [TODAY]: 25 });
});

test('the entry is rolled back if the timer cannot be removed', async () => {
  device.database.run(
    `CREATE TRIGGER refuse_write BEFORE INSERT ON key_values
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await expect(device.services.timer.finish(read.id, 15)).rejects.toThrow('disk full');

  expect(await loadValuesByDate()).toEqual({ [TODAY]: 10 });
  expect(await loadTimerMinutes()).toHaveLength(1);
});

test.each([0, -5, 1.5, 1441, NaN])('finishing with %p minutes is rejected', async (minutes) => {
  await expect(device.services.timer.finish(read.id, minutes)).rejects.toThrow();

  expect(await loadValuesByDate()).toEqual({ [TODAY]: 10 });
});

test('minutes are not added to a goal that became a count', async () => {
  await device.services.records.execute(
    changeHabits([read.id], (habit) => ({ ...habit, goalType: 'count' })),
  );

  await expect(device.services.timer.finish(read.id, 15)).rejects.toThrow('is not minutes');
});

test("a habit's timer is paused from its deletion on", async () => {
  device.clock.advance(12 * MINUTE);
  await device.services.records.execute(deleteHabit(read.id));
  device.clock.advance(600 * MINUTE);
  await device.services.records.execute(restoreHabit(read.id));

  expect(await loadTimerMinutes()).toEqual([12]);
});

test("a purged habit's timer is removed", async () => {
  await device.services.records.execute((transaction) => transaction.removeHabit(read.id));

  expect(await loadTimerMinutes()).toEqual([]);
});
