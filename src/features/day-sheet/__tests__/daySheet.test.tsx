import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildNote,
  TODAY,
} from '../../../../test/support/builders';
import { advanceTime } from '../../../../test/support/renderApp';
import { getNoteField, getValueField, openDaySheet, read, YESTERDAY } from './daySheetFixture';

describe('the value', () => {
  test('a stepper adds five minutes to a typed value', async () => {
    const { pressButton, readEntry } = await openDaySheet();
    fireEvent.changeText(getValueField(), '12');

    await pressButton('Increase');

    expect(getValueField()).toHaveDisplayValue('17');
    expect(await readEntry()).toMatchObject({ value: 17 });
  });

  test('a screen reader is given the stepped value with its goal', async () => {
    const { pressButton } = await openDaySheet();

    await pressButton('Increase');

    expect(screen.getByLabelText('5 of 30 minutes')).toHaveProp('aria-live', 'polite');
  });

  test.each(['100000', '-1', '1.5', '1e3', 'ten'])('%s is refused with an error', async (text) => {
    const { pressButton, readEntry } = await openDaySheet();
    fireEvent.changeText(getValueField(), text);

    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 99,999.');
    expect(await readEntry()).toBeUndefined();
  });

  test('Mark done records the target that was in force on that day', async () => {
    const pastGoal = { ...read, target: 20, endDate: YESTERDAY };
    const { pressButton } = await openDaySheet({ habits: [{ ...read, goalHistory: [pastGoal] }] });

    await pressButton('Mark done');

    expect(getValueField()).toHaveDisplayValue('20');
    expect(screen.getByText('of 20 minutes')).toBeOnTheScreen();
  });

  test('Clear resets the value and keeps the note', async () => {
    const { pressButton } = await openDaySheet({
      entries: [buildEntry(read, YESTERDAY)],
      notes: [buildNote(read, YESTERDAY, 'Chapter two')],
    });

    await pressButton('Clear');

    expect(getValueField()).toHaveDisplayValue('0');
    expect(getNoteField()).toHaveDisplayValue('Chapter two');
  });

  test('skipping a missed day restores the streak', async () => {
    const entries = buildEntries(read, '2027-01-10', '2027-01-12');
    const { pressButton } = await openDaySheet({ entries });

    await pressButton('Skip day');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Read, .*Streak: 3 days/ })).toBeOnTheScreen();
  });

  test('a once-a-day habit is checked with one tap', async () => {
    const habit = buildHabit({ startDate: '2027-01-10' });
    const { user, readEntry } = await openDaySheet({ habits: [habit] });

    await user.press(screen.getByRole('checkbox', { name: 'Mark done' }));

    expect(await readEntry()).toMatchObject({ value: 1 });
  });

  test('a quit habit counts slips', async () => {
    const habit = buildHabit({ name: 'No smoking', mode: 'quit', startDate: '2027-01-10' });
    const { pressButton } = await openDaySheet({ habits: [habit] });

    await pressButton('Increase');

    expect(screen.getByText('No smoking · Slipped')).toBeOnTheScreen();
  });

  test('a long press on the check-in button focuses the number keypad', async () => {
    const { user, pressButton } = await openDaySheet();
    await pressButton('Done');
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await user.longPress(screen.getByRole('button', { name: 'Add 5 minutes to Read' }));
    act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

    expect(focusInput.mock.contexts.map((input) => (input as TextInput).props)).toMatchObject([
      { 'aria-label': 'Value', inputMode: 'numeric' },
    ]);
  });

  test('a future day has nothing to edit', async () => {
    const { pressButton } = await openDaySheet({ date: TODAY });

    await pressButton('Next day');

    expect(screen.getByText("This day hasn't come yet")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Value|Note|Increase)$/)).not.toBeOnTheScreen();
  });
});

describe('the timer button', () => {
  test('opens a running timer with one tap', async () => {
    const { pressButton } = await openDaySheet({ date: TODAY });

    await pressButton('Start timer');

    expect(screen.getByRole('timer')).toHaveTextContent(/Timer running/);
  });

  test('leaves a paused timer paused', async () => {
    const { services, pressButton } = await openDaySheet({ date: TODAY });
    await act(() => services.timer.start(read.id));
    await act(() => services.timer.pause(read.id));

    await pressButton('Open timer');

    expect(screen.getByRole('timer')).toHaveTextContent(/Timer paused/);
  });

  test('saves the typed value', async () => {
    const { pressButton, readEntry } = await openDaySheet({ date: TODAY });
    fireEvent.changeText(getValueField(), '12');

    await pressButton('Start timer');

    expect(await readEntry()).toMatchObject({ value: 12 });
  });

  test('starts no timer while the typed value is invalid', async () => {
    const { store, pressButton } = await openDaySheet({ date: TODAY });
    fireEvent.changeText(getValueField(), '100000');

    await pressButton('Start timer');

    expect(store.getState().timers).toEqual([]);
  });
});

describe('typed text', () => {
  type App = Awaited<ReturnType<typeof openDaySheet>>;

  test.each<[string, (app: App) => Promise<unknown>]>([
    ['pressing Done', (app) => app.pressButton('Done')],
    ['swiping the sheet away', (app) => app.swipeSheetAway()],
    ['the system back action', (app) => act(async () => app.navigationRef.goBack())],
    ['moving to another day', (app) => app.pressButton('Previous day')],
    [
      'backgrounding the app',
      (app) => act(async () => app.device.lifecycle.setStatus('background')),
    ],
  ])('survives %s', async (_name, leaveSheet) => {
    const app = await openDaySheet();
    fireEvent.changeText(getValueField(), '45');
    fireEvent.changeText(getNoteField(), 'On the train');

    await leaveSheet(app);
    await advanceTime();

    expect(await app.readEntry()).toMatchObject({ value: 45 });
    expect(await app.readNotes()).toEqual({ [YESTERDAY]: 'On the train' });
  });

  test('keeps its trailing space when backgrounding saves it', async () => {
    const { device } = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'On the ');

    await act(async () => device.lifecycle.setStatus('background'));
    await advanceTime();

    expect(getNoteField().props.value).toBe('On the ');
  });

  test('stays in the open sheet, with an error, when saving fails', async () => {
    const { pressButton, setReadOnly } = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'On the train');
    setReadOnly(true);

    await pressButton('Done');

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('On the train');
  });

  test('is reported when saving fails as the sheet closes', async () => {
    const { setReadOnly, swipeSheetAway } = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'On the train');
    setReadOnly(true);

    await swipeSheetAway();

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });

  test('can be saved later when saving fails as the sheet closes', async () => {
    const app = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'On the train');
    app.setReadOnly(true);
    await app.swipeSheetAway();
    app.setReadOnly(false);

    await app.showSheet();
    await app.pressButton('Done');

    expect(await app.readNotes()).toEqual({ [YESTERDAY]: 'On the train' });
  });
});
