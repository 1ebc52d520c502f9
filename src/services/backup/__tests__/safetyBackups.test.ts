import { noop, range } from 'es-toolkit';

import { buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { toTimestamp } from '../../../domain/records';
import { deleteHabit } from '../../records/habitCommands';
import { DAILY_BACKUP_DELAY_MILLISECONDS } from '../backupService';
import { createBackupDevice } from './backupDevice';
import { buildExportFile } from './importFixtures';

const habit = buildHabit();

async function takeDailyBackups(device, dayCount) {
  for (let index = 0; index < dayCount; index++) {
    await device.backup.takeDailyBackup();
    device.advanceDays(1);
  }
}

async function listBackupDates({ backup }) {
  const backups = await backup.listSafetyBackups();
  return backups.map(({ createdAt }) => toTimestamp(createdAt).slice(0, 10));
}

afterEach(() => jest.useRealTimers());

test('one daily backup is taken a day', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  await device.backup.takeDailyBackup();
  device.advanceDays(0.25);
  await device.backup.takeDailyBackup();
  expect(await listBackupDates(device)).toEqual([TODAY]);
});

test('the last seven daily backups are kept', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  await takeDailyBackups(device, 9);
  expect(await listBackupDates(device)).toEqual(range(22, 15, -1).map((day) => `2027-01-${day}`));
});

test('a database without habits rotates no backup away', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  await takeDailyBackups(device, 1);
  await device.records.execute(deleteHabit(habit.id));
  await takeDailyBackups(device, 8);
  expect(await listBackupDates(device)).toEqual([TODAY]);
});

test('daily backups do not rotate away one from before an import', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  await device.importFile(buildExportFile({ habits: [habit] }), 'merge');
  await takeDailyBackups(device, 9);
  expect((await device.backup.listSafetyBackups()).at(-1).kind).toBe('import');
});

describe('with seven backups from before imports', () => {
  const file = buildExportFile({ habits: [habit] });

  async function createFullDevice() {
    const device = await createBackupDevice({ habits: [habit] });
    for (let index = 0; index < 7; index++) {
      await device.importFile(file, 'merge');
      device.advanceDays(1);
    }
    return device;
  }

  test('another import removes the oldest', async () => {
    const device = await createFullDevice();
    await device.importFile(file, 'merge');
    expect((await listBackupDates(device)).at(-1)).toBe('2027-01-15');
  });

  test('an import that fails removes none', async () => {
    const device = await createFullDevice();
    jest.spyOn(device.records, 'execute').mockRejectedValue(new Error('disk full'));
    await expect(device.importFile(file, 'merge')).rejects.toThrow('disk full');
    expect((await listBackupDates(device)).at(-1)).toBe(TODAY);
  });
});

describe('the parts of a split export', () => {
  const buildPart = (number, date) => ({
    ...buildExportFile({ habits: [habit], entries: [buildEntry(habit, date)] }),
    part: { number, count: 2 },
  });

  async function importFirstPart() {
    const device = await createBackupDevice({ habits: [habit] });
    await device.importFile(buildPart(1, '2027-01-01'), 'merge');
    device.advanceDays(1);
    return device;
  }

  test('share the backup from before the first', async () => {
    const device = await importFirstPart();
    await device.importFile(buildPart(2, '2027-01-02'), 'merge');
    expect(await listBackupDates(device)).toEqual([TODAY]);
  });

  test('each take a backup when a record changed between them', async () => {
    const device = await importFirstPart();
    await device.pullRecords({ entries: [buildEntry(habit, TODAY)] });
    await device.importFile(buildPart(2, '2027-01-02'), 'merge');
    expect(await listBackupDates(device)).toEqual(['2027-01-15', TODAY]);
  });
});

test('the new backup is kept after the clock was set back', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  await takeDailyBackups(device, 7);
  device.advanceDays(-10);
  await device.backup.takeDailyBackup();
  expect(await listBackupDates(device)).toContain('2027-01-11');
});

test('restoring the backup from before an import undoes the import', async () => {
  const device = await createBackupDevice({ habits: [habit], entries: [buildEntry(habit, TODAY)] });
  const { backup } = device;
  await device.importFile(buildExportFile({ habits: [{ ...habit, name: 'Other' }] }), 'replace');
  const [{ name }] = await backup.listSafetyBackups();
  await backup.applyImport(
    await backup.previewImport(await backup.readSafetyBackup(name)),
    'replace',
    noop,
  );
  expect(await device.readRecords()).toMatchObject({
    habits: [{ name: habit.name }],
    entries: [{ value: 1 }],
  });
});

test('the daily backup waits until launch is over', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  jest.useFakeTimers();
  device.backup.watch();
  await jest.advanceTimersByTimeAsync(DAILY_BACKUP_DELAY_MILLISECONDS - 1);
  expect(await listBackupDates(device)).toEqual([]);
  await jest.runAllTimersAsync();
  expect(await listBackupDates(device)).toEqual([TODAY]);
});

test('coming to the foreground on a new day takes its backup', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  jest.useFakeTimers();
  device.backup.watch();
  await jest.runAllTimersAsync();
  device.advanceDays(1);
  device.lifecycle.emit('active');
  await jest.runAllTimersAsync();
  expect(await listBackupDates(device)).toEqual(['2027-01-15', TODAY]);
});

test('a daily backup that fails is reported', async () => {
  const device = await createBackupDevice({ habits: [habit] });
  const error = new Error('disk full');
  jest.spyOn(device.files.backupDirectory, 'write').mockRejectedValue(error);
  jest.useFakeTimers();
  device.backup.watch();
  await jest.runAllTimersAsync();
  expect(device.reportError).toHaveBeenCalledWith(error);
});
