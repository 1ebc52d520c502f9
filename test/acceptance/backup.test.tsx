import { screen, waitFor } from '@testing-library/react-native';
import { mapValues, omit } from 'es-toolkit';

import { readAllRecords } from '../../src/services/backup/readAllRecords';
import { buildEntries, buildHabit, buildNote, buildReminder } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

/** Replace gives every record a new `updatedAt`, so that it wins on synced devices. */
async function readRecordsWithoutUpdatedAt({ device }) {
  const reading = readAllRecords(device.services.records);
  await advanceTime(100);
  return mapValues(await reading, (list) => list.map((record) => omit(record, ['updatedAt'])));
}

test('an export imported with Replace after a reinstall matches the original', async () => {
  const read = buildHabit({ name: 'Читать 📚', goalType: 'minutes', target: 30 });
  const sugar = buildHabit({
    name: 'No sugar',
    mode: 'quit',
    startDate: '2026-10-07',
    sortOrder: 1,
  });
  const storedRecords = {
    habits: [read, sugar],
    entries: buildEntries(read, '2026-12-01', '2027-01-13'),
    notes: [buildNote(read, '2027-01-13', 'Chapter 1\nChapter 2')],
    reminders: [buildReminder(read, '21:00')],
  };
  const original = await renderApp(storedRecords);
  await original.navigate('Export');
  await original.user.press(screen.getByRole('button', { name: 'Export backup' }));
  await waitFor(() => expect(original.device.files.sharedFiles).toHaveLength(1));
  const originalRecords = await readRecordsWithoutUpdatedAt(original);
  screen.unmount();

  const reinstalled = await renderApp({ timeZone: 'Asia/Tokyo' });
  const { user } = reinstalled;
  reinstalled.device.files.setNextPickedFile(original.device.files.sharedFiles[0]);
  await reinstalled.navigate('Import');
  await user.press(screen.getByRole('button', { name: 'Choose a file' }));
  await user.press(await screen.findByRole('radio', { name: /^Replace/ }));
  await user.press(screen.getByRole('button', { name: 'Replace my habits' }));
  await user.press(await screen.findByRole('button', { name: 'Replace' }));
  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await readRecordsWithoutUpdatedAt(reinstalled)).toEqual(originalRecords);
  expect(await screen.findByRole('button', { name: /^No sugar.*100 days/ })).toBeOnTheScreen();
});
