import { buildEntries, buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { toDayIndex } from '../../../domain/calendar';
import { deriveId } from '../../../domain/derivedIds';
import { editEntry } from '../../records/dayCommands';
import { changeHabits } from '../../records/habitCommands';
import { createBackupDevice } from './backupDevice';
import formatVersion1 from './formatVersion1.json';
import { buildExportFile, buildLoopZip } from './importFixtures';

const LATER = '2027-01-10T00:00:00.000Z';
const PAGES = 'Read,NUMERICAL,,,1,1,#1976D2,pages,AT_LEAST,2.0,false';
const loopZip = buildLoopZip(PAGES, ['2027-01-13,3000,Good']);

test('the newer of two versions wins, whichever side has it', async () => {
  const habit = buildHabit({ goalType: 'count', target: 9 });
  const device = await createBackupDevice({
    habits: [habit],
    entries: [
      buildEntry(habit, '2027-01-01', { value: 1, updatedAt: LATER }),
      buildEntry(habit, '2027-01-02', { value: 1 }),
    ],
  });
  const entries = [
    buildEntry(habit, '2027-01-01', { value: 2 }),
    buildEntry(habit, '2027-01-02', { value: 2, updatedAt: LATER }),
  ];
  await device.importFile(buildExportFile({ habits: [habit], entries }), 'merge');
  expect((await device.readRecords()).entries.map((entry) => entry.value)).toEqual([1, 2]);
});

test.each([
  ['a backup', formatVersion1],
  ['a Loop zip', loopZip],
  ['a table', 'date,habit,value,note\n2027-01-13,Read,3,Good'],
  ['a HabitKit file', { habits: [{ id: 'a', name: 'Read' }], completions: [] }],
])('importing %s twice adds nothing', async (_, file) => {
  const device = await createBackupDevice();
  await device.importFile(file, 'merge');
  const recordsBefore = await device.readRecords();
  device.advanceDays(1);
  expect(await device.importFile(file, 'merge')).toEqual({
    habitCount: 0,
    entryCount: 0,
    noteCount: 0,
  });
  expect(await device.readRecords()).toEqual(recordsBefore);
});

test('each correction of a spreadsheet updates the day that it changes', async () => {
  const device = await createBackupDevice();
  for (const value of [3, 4, 2]) {
    await device.importFile(
      `date,habit,value\n2027-01-12,Read,${value}\n2027-01-13,Read,5`,
      'merge',
    );
  }
  expect((await device.readRecords()).entries.map((entry) => entry.value)).toEqual([2, 5]);
});

describe("a later export of another tracker's habit", () => {
  const laterZip = buildLoopZip(PAGES, ['2027-01-14,1000,', '2027-01-13,5000,Good']);

  test('updates the days of the earlier one', async () => {
    const device = await createBackupDevice();
    await device.importFile(loopZip, 'merge');
    await device.importFile(laterZip, 'merge');
    expect((await device.readRecords()).entries.map((entry) => entry.value)).toEqual([5, 1]);
  });

  test('leaves the edits made in the app since', async () => {
    const device = await createBackupDevice();
    await device.importFile(loopZip, 'merge');
    const [{ id }] = (await device.readRecords()).habits;
    await device.records.execute(changeHabits([id], (habit) => ({ ...habit, name: 'Books' })));
    await device.records.execute(
      editEntry(id, { type: 'setValue', value: 0 }, toDayIndex('2027-01-13')),
    );
    await device.importFile(laterZip, 'merge');
    expect(await device.readRecords()).toMatchObject({
      habits: [{ name: 'Books' }],
      entries: [{ value: 0 }, { value: 1 }],
    });
  });
});

test("another tracker's habits go to the end of the list", async () => {
  const device = await createBackupDevice({ habits: [buildHabit({ name: 'Own', sortOrder: 4 })] });
  await device.importFile(loopZip, 'merge');
  expect((await device.readRecords()).habits.map((habit) => habit.name)).toEqual(['Own', 'Read']);
});

test('a habit that the cloud purged comes back under a derived id', async () => {
  const habit = buildHabit();
  const device = await createBackupDevice();
  await device.records.execute(({ repositories }) =>
    repositories.deletions.addCloudPurgedId(habit.id),
  );
  await device.importFile(
    buildExportFile({ habits: [habit], entries: [buildEntry(habit, TODAY)] }),
    'merge',
  );
  expect(await device.readRecords()).toMatchObject({
    habits: [{ id: deriveId(habit.id) }],
    entries: [{ habitId: deriveId(habit.id) }],
  });
});

describe('a habit that was deleted after the export', () => {
  const habit = buildHabit();
  const file = buildExportFile({ habits: [habit] });
  const habits = [{ ...habit, updatedAt: LATER, deletedAt: LATER }];

  test('stays deleted, as the preview says', async () => {
    const device = await createBackupDevice({ habits });
    const preview = await device.previewFile(file);
    await device.importFile(file, 'merge');
    expect(preview.habits[0].summaries.merge.habit).toEqual(habits[0]);
    expect((await device.readRecords()).habits).toEqual(habits);
  });

  test('comes back once it can no longer be restored', async () => {
    const device = await createBackupDevice({ habits });
    await device.records.execute(({ repositories }) => repositories.deletions.markPurged(habit.id));
    await device.importFile(file, 'merge');
    expect((await device.readRecords()).habits).toMatchObject([{ id: habit.id, deletedAt: null }]);
  });
});

test('the preview gives the streak that each mode results in', async () => {
  const habit = buildHabit({ startDate: '2027-01-10' });
  const device = await createBackupDevice({
    habits: [habit],
    entries: buildEntries(habit, '2027-01-10', '2027-01-12'),
  });
  const entries = buildEntries(habit, '2027-01-13', TODAY);
  const { habits } = await device.previewFile(buildExportFile({ habits: [habit], entries }));
  expect(habits[0].summaries).toMatchObject({
    merge: { streaks: { current: 5 } },
    replace: { streaks: { current: 2 } },
  });
});
