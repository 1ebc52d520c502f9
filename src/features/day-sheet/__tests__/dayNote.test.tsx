import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildNote } from '../../../../test/support/builders';
import { advanceTime } from '../../../../test/support/renderApp';
import { toDayIndex } from '../../../domain/calendar';
import { saveNote } from '../../../services/records/dayCommands';
import { getNoteField, getValueField, openDaySheet, read, YESTERDAY } from './daySheetFixture';

describe('the note', () => {
  async function openSheetThenSyncNote(text: string) {
    const app = await openDaySheet({ notes: [buildNote(read, YESTERDAY, 'Old')] });
    await act(() => app.services.records.execute(saveNote(read.id, toDayIndex(YESTERDAY), text)));
    await advanceTime();
    return app;
  }

  test('when unedited, shows a note that syncs while the sheet is open', async () => {
    await openSheetThenSyncNote('Synced');

    expect(getNoteField()).toHaveDisplayValue('Synced');
  });

  test('when unedited, does not overwrite a note that syncs while the sheet is open', async () => {
    const { pressButton, readNotes } = await openSheetThenSyncNote('Synced');

    await pressButton('Done');

    expect(await readNotes()).toEqual({ [YESTERDAY]: 'Synced' });
  });

  test('counts an emoji as one character', async () => {
    await openDaySheet();

    fireEvent.changeText(getNoteField(), '📚');

    expect(screen.getByText('1/1,000')).toBeOnTheScreen();
  });

  test('holds 1,000 code points', async () => {
    const { pressButton, readNotes } = await openDaySheet();
    fireEvent.changeText(getNoteField(), '📚'.repeat(1000));

    await pressButton('Done');

    expect(await readNotes()).toEqual({ [YESTERDAY]: '📚'.repeat(1000) });
  });

  test('when too long, is reported on closing', async () => {
    const { swipeSheetAway } = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'a'.repeat(1001));

    await swipeSheetAway();

    expect(screen.getByText(/^Not saved\. A note can have up to 1,000/)).toBeOnTheScreen();
  });

  test('when too long, is restored untruncated on reopening', async () => {
    const { swipeSheetAway, showSheet } = await openDaySheet();
    fireEvent.changeText(getNoteField(), 'a'.repeat(1001));

    await swipeSheetAway();
    await showSheet();

    expect(getNoteField()).toHaveDisplayValue('a'.repeat(1001));
  });
});

describe('with the keyboard open on the note', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => {
    act(() => Dimensions.set({ window: defaultWindow }));
    jest.mocked(useKeyboardState).mockReturnValue(false);
  });

  async function focusNote(height: number, fontScale: number) {
    Dimensions.set({ window: { ...defaultWindow, height, fontScale } });
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await openDaySheet();
    fireEvent(getNoteField(), 'focus');
  }

  test('a tall window keeps the value controls', async () => {
    await focusNote(844, 1);

    expect(getValueField()).toBeOnTheScreen();
  });

  test.each([
    ['a short window', 568, 1],
    ['large text', 844, 2],
  ])('%s hides the value controls', async (_name, height, fontScale) => {
    await focusNote(height, fontScale);

    expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen();
  });
});
