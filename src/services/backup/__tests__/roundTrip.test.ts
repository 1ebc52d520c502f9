import { mapValues, omit, range, uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildNote,
  buildReminder,
  listDates,
  TODAY,
} from '../../../../test/support/builders';
import { createEmptyRecordSet } from '../../../domain/records';
import { serializeExportFiles } from '../exportJson';
import { createBackupDevice } from './backupDevice';
import formatVersion1 from './formatVersion1.json';
import { parseFile, parseHabits } from './importFixtures';

function omitUpdatedAt(recordSet) {
  return mapValues(recordSet, (list) => list.map((record) => omit(record, ['updatedAt'])));
}

const textArbitrary = (maxLength) =>
  fc
    .string({ unit: 'grapheme-composite', minLength: 1, maxLength })
    .map((text) => text.trim())
    .filter((text) => text !== '');

const dayArbitrary = fc.record({
  date: fc.constantFrom(...listDates('2026-12-01', '2027-01-20')),
  note: textArbitrary(200),
  entry: fc.record({ value: fc.nat(99_999), rescued: fc.boolean(), skipped: fc.boolean() }),
});

const habitArbitrary = fc.record({
  name: textArbitrary(40),
  mode: fc.constantFrom('build', 'quit'),
  goalType: fc.constantFrom('count', 'minutes'),
  target: fc.integer({ min: 1, max: 999 }),
  scheduleType: fc.constantFrom('daily', 'weekdays', 'perWeek'),
  weekdays: fc.subarray(range(7), { minLength: 1 }),
  perWeek: fc.integer({ min: 1, max: 6 }),
  deletedAt: fc.constantFrom(null, '2027-01-01T00:00:00.000Z'),
});

const recordSetArbitrary = fc
  .array(fc.tuple(habitArbitrary, fc.array(dayArbitrary)), { minLength: 1, maxLength: 4 })
  .map((items) => {
    const records = createEmptyRecordSet();
    for (const [fields, days] of items) {
      const habit = buildHabit(fields);
      records.habits.push(habit);
      records.reminders.push(buildReminder(habit, '08:00'));
      for (const { date, note, entry } of uniqBy(days, (day) => day.date)) {
        records.entries.push(buildEntry(habit, date, entry));
        records.notes.push(buildNote(habit, date, note));
      }
    }
    return records;
  });

test('merging an export into an empty device restores every record exactly', async () => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, async (records) => {
      const source = await createBackupDevice(records);
      const destination = await createBackupDevice();
      await destination.importFile(await source.exportBackup(), 'merge');
      expect(await destination.readRecords()).toEqual(await source.readRecords());
    }),
    { seed: 20270114, numRuns: 25 },
  );
});

test('Replace restores every field but updatedAt', async () => {
  const source = await createBackupDevice();
  await source.importFile(formatVersion1, 'merge');
  const destination = await createBackupDevice();
  await destination.importFile(await source.exportBackup(), 'replace');
  expect(omitUpdatedAt(await destination.readRecords())).toEqual(
    omitUpdatedAt(await source.readRecords()),
  );
});

// The fixture is frozen: files like it are in users' hands, and every release must open it.
test('a formatVersion 1 file is exported again as it was', async () => {
  const device = await createBackupDevice();
  await device.importFile(formatVersion1, 'merge');
  const exportedFile = JSON.parse(Buffer.from(await device.exportBackup()).toString());
  expect(exportedFile).toMatchObject(omit(formatVersion1, ['exportedAt']));
});

test('a formatVersion 1 file keeps its streaks', async () => {
  const habits = await parseHabits(formatVersion1);
  expect(habits.map((habit) => habit.currentStreak)).toEqual([4, 9, 1]);
});

test.each(['UTC', 'Pacific/Pago_Pago', 'Asia/Tokyo'])(
  'a 100-day quit habit without entries keeps its streak when restored in %s',
  async (timeZone) => {
    const createdAt = '2026-10-07T23:30:00.000Z';
    const habit = buildHabit({ mode: 'quit', startDate: '2026-10-07', createdAt });
    const source = await createBackupDevice({ habits: [habit] });
    const destination = await createBackupDevice({}, { timeZone });
    const { habits } = await destination.previewFile(await source.exportBackup());
    expect(habits[0].summaries.replace.streaks.current).toBe(100);
  },
);

test('more than five reminders of one habit survive', async () => {
  const habit = buildHabit();
  const reminders = range(8).map((hour) => buildReminder(habit, `0${hour}:00`));
  const source = await createBackupDevice({ habits: [habit], reminders });
  const { records } = await parseFile(await source.exportBackup());
  expect(records.reminders).toHaveLength(8);
});

test('an entry whose habit has not synced yet survives', async () => {
  const entries = [buildEntry(buildHabit(), TODAY)];
  const source = await createBackupDevice({ entries });
  const destination = await createBackupDevice();
  await destination.importFile(await source.exportBackup(), 'merge');
  expect((await destination.readRecords()).entries).toEqual(entries);
});

test('a purged habit is not exported', async () => {
  const habit = buildHabit({ deletedAt: '2026-11-01T00:00:00.000Z' });
  const device = await createBackupDevice({ habits: [habit] });
  await device.records.execute(({ repositories }) => repositories.deletions.markPurged(habit.id));
  expect((await parseFile(await device.exportBackup())).records.habits).toEqual([]);
});

describe.each([
  ['size', { byteCount: 400_000, recordCount: Infinity }],
  ['record', { byteCount: Infinity, recordCount: 2001 }],
])('an export over the %s limit', (_, limits) => {
  const habit = buildHabit();
  const entries = buildEntries(habit, '2017-01-01', TODAY);
  const records = { ...createEmptyRecordSet(), habits: [habit], entries };

  async function exportParts() {
    const parts = await serializeExportFiles(records, '2027-01-14T12:00:00.000Z', limits);
    return parts.map((chunks) => Buffer.concat(chunks));
  }

  test('is split into importable parts that hold every entry', async () => {
    const files = await Promise.all(
      (await exportParts()).map((part) => parseFile(part, { limits })),
    );
    expect(files.flatMap((file) => file.records.entries)).toEqual(entries);
  });

  test('has parts that cannot replace, since each lacks entries', async () => {
    const [firstPart] = await exportParts();
    const device = await createBackupDevice();
    await expect(device.importFile(firstPart, 'replace')).rejects.toThrow('canReplace');
  });
});
