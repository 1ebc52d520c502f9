import { act, screen } from '@testing-library/react-native';

import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { buildLoopZip, toBytes } from '../../../services/backup/__tests__/importFixtures';
import { deleteHabit } from '../../../services/records/habitCommands';

const TABLE = 'date,habit\n2027-01-12,Run\n2027-01-13,Run';

async function pressButton({ user }, name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

async function openFile(content, options = {}) {
  const app = await renderApp(options);
  app.device.files.setNextPickedFile({ name: 'history', bytes: toBytes(content) });
  await app.navigate('Import');
  await pressButton(app, 'Choose a file');
  return app;
}

async function openReplaceDialog() {
  const app = await openFile(TABLE, { habits: [buildHabit()] });
  await app.user.press(await screen.findByRole('radio', { name: /^Replace/ }));
  await pressButton(app, 'Replace my habits');
  return app;
}

function listHabitNames({ store }) {
  return store.getState().summaries.map(({ habit }) => habit.name);
}

describe('Export', () => {
  test('works without a plan', async () => {
    const app = await renderApp({ habits: [buildHabit()], ownership: 'none' });
    await app.navigate('Export');
    await pressButton(app, 'Export spreadsheet');
    expect(app.device.files.sharedFiles).toMatchObject([{ name: 'yeartile-2027-01-14.csv' }]);
  });

  test('shows a failure', async () => {
    const app = await renderApp();
    jest.spyOn(app.device.files, 'shareFiles').mockRejectedValue(new Error('disk full'));
    await app.navigate('Export');
    await pressButton(app, 'Export backup');
    expect(await screen.findByText("The file couldn't be exported")).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('stays on the chooser when the user cancels', async () => {
    const app = await renderApp();
    await app.navigate('Import');
    await pressButton(app, 'Choose a file');
    expect(screen.getByText('Bring your history')).toBeOnTheScreen();
  });

  test('previews counts, streaks and adjustments without changing anything', async () => {
    const zip = buildLoopZip('Read,NUMERICAL,,,1,1,#1976D2,pages,AT_LEAST,2,false', [
      '2027-01-13,3500,',
    ]);
    const app = await openFile(zip);
    expect(await screen.findByLabelText('Entry: 1')).toBeOnTheScreen();
    expect(screen.getByText('Streak: 1 day · Best: 1 day')).toBeOnTheScreen();
    expect(screen.getByText(/^1 amount is rounded down/)).toBeOnTheScreen();
    expect(listHabitNames(app)).toEqual([]);
  });

  test('Merge adds the habits, and Done shows them on Today', async () => {
    const app = await openFile(TABLE, { habits: [buildHabit()] });
    await pressButton(app, 'Merge into my habits');
    await pressButton(app, 'Done');
    expect(await screen.findByRole('button', { name: 'Mark Run done' })).toBeOnTheScreen();
    expect(listHabitNames(app)).toEqual(['Meditate', 'Run']);
  });

  test('Replace says what it will remove', async () => {
    await openReplaceDialog();
    expect(screen.getByText('1 habit will move to Recently deleted.')).toBeOnTheScreen();
  });

  test('Replace changes nothing when cancelled', async () => {
    const app = await openReplaceDialog();
    await pressButton(app, 'Cancel');
    expect(listHabitNames(app)).toEqual(['Meditate']);
  });

  test('names the cause of an unreadable file', async () => {
    await openFile('date,habit,value\n2027-01-13,Run,many');
    expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
    expect(screen.getByText('Line 2: “many” in “value” is not a valid amount.')).toBeOnTheScreen();
  });

  test('asks about ambiguous dates without calling the file unreadable', async () => {
    await openFile('date,habit\n12/01/2027,Run');
    expect(await screen.findByText('How are the dates written?')).toBeOnTheScreen();
    expect(screen.queryByText("This file can't be read")).not.toBeOnTheScreen();
  });

  test('reads ambiguous dates in the chosen order', async () => {
    const app = await openFile('date,habit\n12/01/2027,Run');
    await pressButton(app, 'The day comes first');
    await pressButton(app, 'Merge into my habits');
    await screen.findByText('Import complete');
    expect(app.store.getState().summaries[0].habit.startDate).toBe('2027-01-12');
  });

  test('says so when the file has no habits', async () => {
    await openFile('date,habit');
    expect(await screen.findByText('No habits in this file')).toBeOnTheScreen();
  });

  test('a failed import can be retried', async () => {
    const app = await openFile(TABLE, { habits: [buildHabit()] });
    const { backupDirectory } = app.device.files;
    jest.spyOn(backupDirectory, 'write').mockRejectedValueOnce(new Error('disk full'));
    await pressButton(app, 'Merge into my habits');
    await pressButton(app, 'Retry');
    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });
});

describe('Safety backups', () => {
  test('explains an empty list', async () => {
    const app = await renderApp();
    await app.navigate('SafetyBackups');
    expect(await screen.findByText('No safety backups yet')).toBeOnTheScreen();
  });

  test('restores a daily backup', async () => {
    const habit = buildHabit();
    const app = await renderApp({ habits: [habit] });
    const { backup, records } = app.device.services;
    await act(() => Promise.all([backup.takeDailyBackup(), jest.advanceTimersByTimeAsync(100)]));
    await act(() => records.execute(deleteHabit(habit.id)));
    await app.navigate('SafetyBackups');
    await pressButton(app, /14 Jan 2027/);
    await pressButton(app, 'Replace my habits');
    await pressButton(app, 'Replace');
    await screen.findByText('Import complete');
    expect(listHabitNames(app)).toEqual(['Meditate']);
  });
});
