import { act, screen } from '@testing-library/react-native';

import { buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { MILLISECONDS_PER_MINUTE } from '../../../domain/calendar';
import { deleteHabit } from '../../../services/records/habitCommands';

const read = buildHabit({ name: 'Read', goalType: 'minutes', target: 30 });

/** Starts the timer of a habit with 10 minutes recorded today, and leaves the app for `elapsedMinutes`. */
async function runTimer(elapsedMinutes: number, localTime?: string) {
  const entries = [buildEntry(read, TODAY, { value: 10 })];
  const app = await renderApp({ habits: [read], entries, localTime });
  const pressButton = (name: string | RegExp) =>
    app.user.press(screen.getByRole('button', { name }));
  const loadEntries = () =>
    app.services.records.read((stored) => stored.entries.listByHabit(read.id));

  await app.navigate('Timer', { habitId: read.id });
  await pressButton('Start');
  await act(async () => {
    app.device.lifecycle.setStatus('background');
    app.device.clock.advance(elapsedMinutes * MILLISECONDS_PER_MINUTE);
    app.device.lifecycle.setStatus('active');
  });
  await advanceTime(200);
  return { ...app, pressButton, loadEntries };
}

test('shows the elapsed time', async () => {
  await runTimer(12);

  expect(screen.getByText('12:00')).toBeOnTheScreen();
});

test("shows the sum of the day's recorded and timed minutes", async () => {
  await runTimer(12);

  expect(screen.getByText('22 of 30 min')).toBeOnTheScreen();
});

test('a paused timer does not advance', async () => {
  const { pressButton } = await runTimer(12);

  await pressButton('Pause');
  await advanceTime(5000);

  expect(screen.getByText('12:00')).toBeOnTheScreen();
});

test('the corrected minutes are added to the day', async () => {
  const { user, pressButton, loadEntries } = await runTimer(12);
  await pressButton('Finish');

  await user.paste(screen.getByDisplayValue('12'), '15');
  await pressButton('Add 15 minutes');

  expect(await loadEntries()).toMatchObject([{ date: TODAY, value: 25 }]);
  expect(screen.getByText('Read: 15 minutes added')).toBeOnTheScreen();
});

test("the review shows the day's total with the corrected minutes", async () => {
  const { pressButton } = await runTimer(12);
  await pressButton('Finish');

  await pressButton('Increase');

  expect(screen.getByText('New total: 23 of 30 min')).toBeOnTheScreen();
});

test('Decrease takes minutes above the maximum to the maximum', async () => {
  const { user, pressButton } = await runTimer(12);
  await pressButton('Finish');
  await user.paste(screen.getByLabelText('Minutes to add'), '2000');

  await pressButton('Decrease');

  expect(screen.getByLabelText('Minutes to add')).toHaveDisplayValue('1440');
});

test('a timer that passed midnight names the day that receives its minutes', async () => {
  const { pressButton } = await runTimer(40, '2027-01-14T23:40');

  await pressButton('Finish');

  expect(screen.getByText('Counts for 14 January')).toBeOnTheScreen();
});

test('invalid minutes show an error and add nothing', async () => {
  const { user, pressButton, loadEntries } = await runTimer(12);
  await pressButton('Finish');

  await user.paste(screen.getByLabelText('Minutes to add'), '2000');
  await pressButton('Add minutes');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 1,440.');
  expect(await loadEntries()).toMatchObject([{ value: 10 }]);
});

test('a timer left running for days suggests no minutes', async () => {
  const { pressButton } = await runTimer(3000);

  await pressButton('Finish');

  expect(screen.getByText('The timer ran for a day or more')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes to add')).toHaveDisplayValue('');
});

test('a failed save keeps the minutes on screen', async () => {
  const { device, pressButton } = await runTimer(12);
  await pressButton('Finish');
  device.database.run('PRAGMA query_only = ON');

  await pressButton('Add 12 minutes');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
});

test.each([
  ['Keep', 1],
  ['Discard', 0],
])('answering %s to the discard question leaves %d timers', async (answer, expectedCount) => {
  const { store, pressButton } = await runTimer(12);

  await pressButton('Discard timer');
  await pressButton(answer);

  expect(store.getState().timers).toHaveLength(expectedCount);
});

test('shows a message when the habit is deleted while the timer runs', async () => {
  const { services } = await runTimer(12);

  await act(() => services.records.execute(deleteHabit(read.id)));

  expect(screen.getByText('This habit is no longer here')).toBeOnTheScreen();
});

test('a habit that does not count minutes has no timer', async () => {
  const meditate = buildHabit();
  const { navigate } = await renderApp({ habits: [meditate] });

  await navigate('Timer', { habitId: meditate.id });

  expect(screen.getByText("This habit doesn't count minutes")).toBeOnTheScreen();
});

describe('the banner on Today', () => {
  test('shows the running timer after a restart', async () => {
    const { restart } = await runTimer(75);

    await restart();

    expect(screen.getByText('1:15:00')).toBeOnTheScreen();
  });

  test('counts the seconds without a store update', async () => {
    const { store, pressButton } = await runTimer(12);
    await pressButton('Close');
    // The debounced reactions to returning from the background update the store first.
    await advanceTime(10_000);
    const stateBefore = store.getState();

    await advanceTime(3000);

    expect(screen.getByText('12:13')).toBeOnTheScreen();
    expect(store.getState()).toBe(stateBefore);
  });

  test('pauses the timer', async () => {
    const { pressButton } = await runTimer(12);
    await pressButton('Close');

    await pressButton('Pause the timer for Read');

    expect(screen.getByText('Timer paused')).toBeOnTheScreen();
  });
});
