import { delay } from 'es-toolkit';

import { createNodeDevice, type NodeDevice } from '../../dev/node/createNodeDevice';
import { runPeriodicWork } from '../../src/bootstrap/runPeriodicWork';
import { MILLISECONDS_PER_DAY } from '../../src/domain/calendar';
import { createEmptyRecordSet, getRecordKey } from '../../src/domain/records';
import { buildEntry, buildHabit, buildReminder, TODAY } from '../support/builders';
import { importFile } from './importFile';

const habit = buildHabit({ goalType: 'count', target: 8 });
let device: NodeDevice;

function saveCloudRecord(collection, record) {
  const { memoryCloud } = device;
  const { collections } = memoryCloud.getAccount('first');
  collections[collection].save([[getRecordKey(record), record]], memoryCloud.getServerTime());
}

beforeEach(async () => {
  device = await createNodeDevice({ hasCloud: true, timeZone: 'UTC' });
  device.billing.setOwnership('yearly');
  device.notifier.state.setState({ permissionStatus: 'granted' });
  saveCloudRecord('habits', habit);
  saveCloudRecord('reminders', buildReminder(habit, '20:00'));
});

afterEach(() => device.services.stop());

describe('in a headless task', () => {
  beforeEach(async () => {
    await runPeriodicWork(device.services);
    device.lifecycle.setStatus('background');
    device.restart();
  });

  it("a notification's check-in adds to another device's value", async () => {
    const { services, notifier } = device;
    saveCloudRecord('entries', buildEntry(habit, TODAY, { value: 5 }));
    const [notification] = notifier.getScheduled();

    await services.start();
    await services.reminders.handleResponse({ action: 'checkIn', notification });
    await services.flushSideEffects();

    const entries = await services.records.read((repositories) => repositories.entries.listAll());
    expect(entries).toMatchObject([{ value: 6 }]);
  });

  it("a widget's check-in during an import adds to the imported value", async () => {
    const { records, widgets, start } = device.services;
    const entries = [buildEntry(habit, TODAY, { value: 5 })];
    await start();

    await Promise.all([
      records.execute(
        importFile({ ...createEmptyRecordSet(), habits: [habit], entries }, 'replace'),
      ),
      widgets.checkIn({ habitId: habit.id, action: 'add', displayedDate: TODAY }),
    ]);

    const storedEntries = await records.read((repositories) => repositories.entries.listAll());
    expect(storedEntries).toMatchObject([{ value: 6 }]);
  });

  it('an outdated entitlement cache cancels no reminder before the store responds', async () => {
    const { services, notifier, billing, clock } = device;
    clock.advance(8 * MILLISECONDS_PER_DAY);
    billing.setBehaviour('stall');

    await services.start();
    await delay(0);
    const scheduledCount = notifier.getScheduled().length;
    billing.setBehaviour('normal');

    expect(scheduledCount).toBe(31);
  });
});

it('takes no daily backup of a first pull that is still running', async () => {
  const { services } = device;
  let dailyBackup: Promise<void> | undefined;
  services.records.subscribe(() => void (dailyBackup ??= services.backup.takeDailyBackup()));

  await services.start();
  await services.entitlement.refresh();
  await services.sync.synchronize();
  await dailyBackup;

  expect(await services.backup.listSafetyBackups()).toEqual([]);
});
