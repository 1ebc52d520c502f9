import { randomUUID } from 'node:crypto';

import { createFakeWidgetBridge } from '../../../../dev/widgets/fakeWidgetBridge';
import { TODAY } from '../../../../test/support/builders';
import { buildCheckIn, getFirstHabitDay, WATER } from '../../../../test/widgets/snapshotBuilders';
import { createWidgetDevice } from '../../../../test/widgets/widgetDevice';
import { editEntry } from '../../records/dayCommands';
import { writeCheckInFile } from '../checkInFiles';
import type { WidgetCheckIn } from '../widgetContract';

async function createDeviceWithWater() {
  const widgetBridge = createFakeWidgetBridge();
  const device = await createWidgetDevice({ widgetBridge });
  const habitId = await device.addHabit(WATER);
  await device.widgets.refresh();

  const addCheckInFile = (overrides?: Partial<WidgetCheckIn>) =>
    writeCheckInFile(widgetBridge.inbox, buildCheckIn(habitId, overrides));

  /** Returns what the iOS extension would show from the published snapshot and the files. */
  function getDisplayedValue() {
    const update = widgetBridge.state.getState();
    if (update === null) throw new Error('No snapshot is published');
    const checkIns = [...widgetBridge.files.values()].map((text) => JSON.parse(text));
    return getFirstHabitDay(update.snapshot, checkIns).value;
  }

  const restart = () => createWidgetDevice({ widgetBridge, sqlite: device.sqlite });
  return { ...device, widgetBridge, habitId, addCheckInFile, getDisplayedValue, restart };
}

describe('importCheckIns', () => {
  it('records a check-in on the date of its tap and deletes its file', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    device.clock.setNow('2027-01-17T09:00:00Z');
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId, TODAY)).toBe(1);
    expect(device.widgetBridge.files.size).toBe(0);
  });

  it('adds a widget tap to an app tap of the same day', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    await device.records.execute(editEntry(device.habitId, { type: 'tap' }));
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(2);
  });

  it("adds to another device's value that the pull delivers", async () => {
    const device = await createDeviceWithWater();
    device.pullLatest.mockImplementation(async () => {
      await device.records.execute(editEntry(device.habitId, { type: 'setValue', value: 5 }));
    });
    await device.addCheckInFile();
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(6);
  });

  it('does not pull when nothing is pending', async () => {
    const device = await createDeviceWithWater();
    await device.widgets.importCheckIns();
    expect(device.pullLatest).not.toHaveBeenCalled();
  });

  it('applies an undo after the tap that it takes back', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile({ increment: -1, createdAt: 2 });
    await device.addCheckInFile({ createdAt: 1 });
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(0);
  });

  it('records a check-in once when two imports overlap', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    await Promise.all([device.widgets.importCheckIns(), device.widgets.importCheckIns()]);
    expect(await device.readValue(device.habitId)).toBe(1);
  });

  it('shows the check-in exactly once after every step of the import', async () => {
    const device = await createDeviceWithWater();
    const { inbox, state } = device.widgetBridge;
    const displayedValues: number[] = [];
    const recordDisplayedValue = () => void displayedValues.push(device.getDisplayedValue());
    const { deleteFile } = inbox;
    jest
      .spyOn(inbox, 'deleteFile')
      .mockImplementation((fileName) => deleteFile(fileName).then(recordDisplayedValue));
    device.records.subscribe(recordDisplayedValue);
    state.subscribe(recordDisplayedValue);

    await device.addCheckInFile();
    await device.widgets.importCheckIns();
    expect(displayedValues).toEqual([1, 1, 1]);
  });

  it('keeps the file when the database write fails', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    jest.spyOn(device.records, 'execute').mockRejectedValueOnce(new Error('disk full'));
    await device.widgets.importCheckIns();
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(1);
  });
});

describe('after a kill between the commit and the deletion of the file', () => {
  async function createKilledDevice() {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    jest.spyOn(device.widgetBridge, 'publish').mockRejectedValueOnce(new Error('killed'));
    await expect(device.widgets.importCheckIns()).rejects.toThrow('killed');
    return device;
  }

  it('the next launch does not record the check-in again', async () => {
    const device = await createKilledDevice();
    const restarted = await device.restart();
    await restarted.widgets.importCheckIns();
    expect(await restarted.readValue(device.habitId)).toBe(1);
    expect(device.widgetBridge.files.size).toBe(0);
  });

  it('a refresh before the next import does not show the check-in twice', async () => {
    const device = await createKilledDevice();
    await (await device.restart()).widgets.refresh();
    expect(device.getDisplayedValue()).toBe(1);
  });
});

describe('a check-in file', () => {
  it.each([
    ['truncated JSON', '{"id":'],
    ['JSON null', 'null'],
    ['an invalid date', JSON.stringify(buildCheckIn(randomUUID(), { date: '2027-02-30' }))],
  ])('with %s is reported and deleted, and blocks no other', async (_, text) => {
    const device = await createDeviceWithWater();
    device.widgetBridge.files.set('corrupt.json', text);
    await device.addCheckInFile();
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(1);
    expect(device.widgetBridge.files.size).toBe(0);
    expect(device.reportError).toHaveBeenCalledTimes(1);
  });

  it('that cannot be read is kept for the next import', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    jest.spyOn(device.widgetBridge.inbox, 'readFile').mockRejectedValueOnce(new Error('locked'));
    await device.widgets.importCheckIns();
    await device.widgets.importCheckIns();
    expect(await device.readValue(device.habitId)).toBe(1);
  });

  it('that the extension is still writing is not deleted', async () => {
    const device = await createDeviceWithWater();
    device.widgetBridge.files.set('.dat.nosync1A2B.x', '{"id":');
    await device.widgets.importCheckIns();
    expect(device.widgetBridge.files.size).toBe(1);
  });
});

describe('watch', () => {
  let stopWatching: (() => void) | undefined;
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => {
    stopWatching?.();
    jest.useRealTimers();
  });

  async function createWatchingDevice() {
    const device = await createDeviceWithWater();
    stopWatching = device.widgets.watch?.();
    await jest.advanceTimersByTimeAsync(0);
    return device;
  }

  it('imports at launch', async () => {
    const device = await createDeviceWithWater();
    await device.addCheckInFile();
    stopWatching = device.widgets.watch?.();
    await jest.advanceTimersByTimeAsync(0);
    expect(await device.readValue(device.habitId)).toBe(1);
  });

  it('imports on foreground', async () => {
    const device = await createWatchingDevice();
    await device.addCheckInFile();
    device.lifecycle.setStatus('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(await device.readValue(device.habitId)).toBe(1);
  });

  it('publishes once after a burst of taps in the app', async () => {
    const device = await createWatchingDevice();
    const publish = jest.spyOn(device.widgetBridge, 'publish');
    await device.records.execute(editEntry(device.habitId, { type: 'tap' }));
    await device.records.execute(editEntry(device.habitId, { type: 'tap' }));
    await jest.advanceTimersByTimeAsync(500);
    expect(publish).toHaveBeenCalledTimes(1);
    expect(device.getDisplayedValue()).toBe(2);
  });

  it('publishes a change that is saved in the background without a timer', async () => {
    const device = await createWatchingDevice();
    device.lifecycle.setStatus('background');
    await device.records.execute(editEntry(device.habitId, { type: 'tap' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(device.getDisplayedValue()).toBe(1);
  });

  it('publishes without delay when the app goes to the background', async () => {
    const device = await createWatchingDevice();
    await device.settings.update((settings) => ({ ...settings, isAppLockEnabled: true }));
    device.lifecycle.setStatus('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(device.widgetBridge.state.getState()?.snapshot.habits[0]?.name).toBe('Habit 1');
  });
});
