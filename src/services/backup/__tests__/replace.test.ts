import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildNote,
  buildReminder,
  TODAY,
} from '../../../../test/support/builders';
import { FILE_LIMITS } from '../fileLimits';
import { createBackupDevice } from './backupDevice';
import { buildExportFile } from './importFixtures';

const NOW = `${TODAY}T12:00:00.000Z`;
const habit = buildHabit();
const file = buildExportFile({ habits: [habit] });

test('a habit that the file lacks is deleted, with its history kept for restoring', async () => {
  const other = buildHabit({ sortOrder: 1 });
  const content = {
    entries: [buildEntry(other, TODAY)],
    reminders: [buildReminder(other, '08:00')],
  };
  const device = await createBackupDevice({ habits: [other], ...content });
  await device.importFile(file, 'replace');
  expect(await device.readRecords()).toMatchObject({
    habits: [{ id: habit.id }, { id: other.id, deletedAt: NOW }],
    ...content,
  });
});

test("a restored habit's records that the file lacks are cleared", async () => {
  const device = await createBackupDevice({
    habits: [habit],
    entries: [buildEntry(habit, TODAY, { skipped: true })],
    notes: [buildNote(habit, TODAY, 'Later')],
    reminders: [buildReminder(habit, '08:00')],
  });
  await device.importFile(file, 'replace');
  expect(await device.readRecords()).toMatchObject({
    entries: [{ value: 0, skipped: false }],
    notes: [{ text: '' }],
    reminders: [{ deletedAt: NOW }],
  });
});

test('a restored record is pending and newer than the stored one, so it wins in sync', async () => {
  const updatedAt = '2030-01-01T00:00:00.000Z';
  const device = await createBackupDevice({ habits: [{ ...habit, name: 'Renamed', updatedAt }] });
  await device.importFile(file, 'replace');
  expect(await device.records.read(({ habits }) => habits.listPending(10))).toEqual([
    { ...habit, updatedAt: '2030-01-01T00:00:00.001Z' },
  ]);
});

test('a habit that another device just added is in the safety backup', async () => {
  const device = await createBackupDevice();
  device.pullLatest.mockImplementation(() => device.pullRecords({ habits: [buildHabit()] }));
  await device.importFile(file, 'replace');
  expect(await device.backup.listSafetyBackups()).toMatchObject([
    { kind: 'import', habitCount: 1 },
  ]);
});

test('the preview counts the habits that would be deleted', async () => {
  const device = await createBackupDevice({ habits: [habit, buildHabit(), buildHabit()] });
  expect((await device.previewFile(file)).removedHabitCount).toBe(2);
});

test('a failure part way through changes nothing', async () => {
  const device = await createBackupDevice({ habits: [buildHabit()] });
  const recordsBefore = await device.readRecords();
  await device.connection.execute(
    "CREATE TRIGGER full_disk BEFORE INSERT ON notes BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  const content = { entries: [buildEntry(habit, TODAY)], notes: [buildNote(habit, TODAY, 'Text')] };
  await expect(device.importFile({ ...file, ...content }, 'replace')).rejects.toThrow('disk full');
  expect(await device.readRecords()).toEqual(recordsBefore);
});

test('nothing is imported when the safety backup cannot be written', async () => {
  const habits = [buildHabit()];
  const device = await createBackupDevice({ habits });
  jest.spyOn(device.files.backupDirectory, 'write').mockRejectedValue(new Error('disk full'));
  await expect(device.importFile(file, 'replace')).rejects.toThrow('disk full');
  expect((await device.readRecords()).habits).toEqual(habits);
});

test('progress is reported chunk by chunk', async () => {
  const device = await createBackupDevice();
  const entries = buildEntries(habit, '2020-01-01', TODAY).slice(0, 2000);
  const onProgress = jest.fn();
  await device.backup.applyImport(
    await device.previewFile({ ...file, entries }),
    'replace',
    onProgress,
  );
  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'safetyBackup' },
    { stage: 'saving', share: 0.5 },
    { stage: 'saving', share: 1 },
  ]);
});

test('a picked file over the size limit is refused without being read', async () => {
  const device = await createBackupDevice();
  const pickedFile = {
    byteCount: FILE_LIMITS.byteCount + 1,
    readBytes: jest.fn(),
    release: jest.fn(),
  };
  jest.spyOn(device.files, 'pickFile').mockResolvedValue(pickedFile);
  await expect(device.backup.pickImportInput()).rejects.toMatchObject({
    problem: { type: 'fileTooLarge' },
  });
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});
