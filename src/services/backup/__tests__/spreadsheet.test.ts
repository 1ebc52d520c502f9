import {
  buildEntry,
  buildHabit,
  buildNote,
  buildReminder,
  TODAY,
} from '../../../../test/support/builders';
import { changeHabits } from '../../records/habitCommands';
import { createBackupDevice } from './backupDevice';
import { parseHabit } from './importFixtures';

async function exportNote(name, text) {
  const habit = buildHabit({ name });
  const device = await createBackupDevice({
    habits: [habit],
    notes: [buildNote(habit, TODAY, text)],
  });
  return device.exportSpreadsheet();
}

test('the spreadsheet has a row for each recorded day of each habit that is not deleted', async () => {
  const water = buildHabit({ name: 'Water', goalType: 'count', target: 8 });
  const deleted = buildHabit({ deletedAt: '2027-01-01T00:00:00.000Z' });
  const device = await createBackupDevice({
    habits: [water, deleted],
    entries: [
      buildEntry(water, '2027-01-11', { value: 0 }),
      buildEntry(water, '2027-01-12', { value: 0, skipped: true }),
      buildEntry(water, '2027-01-13'),
      buildEntry(deleted, '2027-01-13'),
    ],
    notes: [buildNote(water, '2027-01-10', 'Ill'), buildNote(water, '2027-01-13', 'Hot, dry')],
  });
  expect(
    Buffer.from(await device.exportSpreadsheet())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\uFEFFdate,habit,value,note',
    '2027-01-10,Water,0,Ill',
    '2027-01-12,Water,skipped,',
    '2027-01-13,Water,8,"Hot, dry"',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1 day', '@home'])(
  '%s is exported as text, not a formula',
  async (text) => {
    expect(Buffer.from(await exportNote(text, text)).toString()).toContain(
      `"'${text}",0,"'${text}"`,
    );
  },
);

test.each(['=1+1', '-1', "'=quoted", "'plain", 'Читать 📚', 'a, "b"; c'])(
  'the name and note %s come back unchanged',
  async (text) => {
    const habit = await parseHabit(await exportNote(text, text));
    expect(habit).toMatchObject({ name: text, notes: { [TODAY]: text } });
  },
);

test('a note of several lines comes back unchanged', async () => {
  const text = '- one\n\n- two, "three"';
  expect((await parseHabit(await exportNote('Read', text))).notes).toEqual({ [TODAY]: text });
});

describe('importing the spreadsheet on the device that exported it', () => {
  const first = buildHabit({ name: 'Coffee', mode: 'quit', goalType: 'count', target: 3 });
  const second = buildHabit({ name: 'coffee', goalType: 'minutes', target: 20, sortOrder: 1 });
  const storedRecords = {
    habits: [first, second],
    entries: [buildEntry(first, TODAY), buildEntry(second, TODAY)],
    reminders: [buildReminder(first, '09:00')],
  };

  test('Merge changes nothing, even for two habits of one name', async () => {
    const device = await createBackupDevice(storedRecords);
    const recordsBefore = await device.readRecords();
    await device.importFile(await device.exportSpreadsheet(), 'merge');
    expect(await device.readRecords()).toEqual(recordsBefore);
  });

  test('Replace keeps goals and reminders, which a spreadsheet does not hold', async () => {
    const device = await createBackupDevice(storedRecords);
    await device.importFile(await device.exportSpreadsheet(), 'replace');
    expect(await device.readRecords()).toMatchObject({
      habits: [first, second].map((habit) => ({ ...habit, updatedAt: expect.any(String) })),
      reminders: storedRecords.reminders,
    });
  });
});

test('a new row joins the stored habit of its name', async () => {
  const habit = buildHabit({ name: 'Run' });
  const device = await createBackupDevice({ habits: [habit] });
  await device.importFile('date,habit\n2027-01-02,run', 'merge');
  expect(await device.readRecords()).toMatchObject({
    habits: [habit],
    entries: [{ habitId: habit.id, date: '2027-01-02' }],
  });
});

test('a habit does not take the rows of its former name when the file has its new name', async () => {
  const device = await createBackupDevice();
  await device.importFile('date,habit\n2027-01-02,Run', 'merge');
  const [{ id }] = (await device.readRecords()).habits;
  await device.records.execute(changeHabits([id], (habit) => ({ ...habit, name: 'Jog' })));
  await device.importFile('date,habit\n2027-01-02,Jog\n2027-01-03,Run', 'merge');
  expect((await device.readRecords()).habits.map((habit) => habit.name)).toEqual(['Jog', 'Run']);
});
