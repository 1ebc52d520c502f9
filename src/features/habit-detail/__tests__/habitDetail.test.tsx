import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildEntry, buildHabit, buildNote } from '../../../../test/support/builders';
import { countDrawnSquares, pressSquare } from '../../../../test/support/gridQueries';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { toDayIndex } from '../../../domain/calendar';
import type { RecordSet } from '../../../domain/records';
import { Square } from '../../../domain/squares';
import { deleteHabit } from '../../../services/records/habitCommands';

const read = buildHabit({ name: 'Read', goalType: 'minutes', target: 30, startDate: '2027-01-10' });
const notes = [
  buildNote(read, '2027-01-13', 'Read at the CAFÉ'),
  buildNote(read, '2027-01-11', 'On the train'),
];

async function openDetail(records: Partial<RecordSet> = {}) {
  const app = await renderApp({ habits: [read], ...records });
  await app.navigate('HabitDetail', { habitId: read.id });
  await advanceTime();
  return {
    ...app,
    async pressButton(name: string | RegExp) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTime();
    },
  };
}

describe('the grid', () => {
  test('opens the day of a pressed square', async () => {
    await openDetail();

    await pressSquare(51, 6);

    expect(screen.getByRole('heading', { name: 'Sunday, 10 January' })).toBeOnTheScreen();
  });

  test('is one element with a spoken summary', async () => {
    const entries = [buildEntry(read, '2027-01-12'), buildEntry(read, '2027-01-13', { value: 5 })];
    await openDetail({ entries });

    const name = 'Read, Past year. Full squares: 1. Partly filled: 1. Missed: 2.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('explains the shades when a square is partly filled', async () => {
    await openDetail({ entries: [buildEntry(read, '2027-01-13', { value: 5 })] });

    expect(screen.getByText('Less')).toBeOnTheScreen();
  });

  test('explains no shades when no square is partly filled', async () => {
    await openDetail({ entries: [buildEntry(read, '2027-01-13')] });

    expect(screen.queryByText('Less')).not.toBeOnTheScreen();
  });

  test('has no year switcher without data for an earlier year', async () => {
    await openDetail();

    expect(screen.queryByRole('button', { name: 'Previous year' })).not.toBeOnTheScreen();
  });

  test('switches back to the first year with data', async () => {
    const { pressButton } = await openDetail({ entries: [buildEntry(read, '2026-01-02')] });
    expect(countDrawnSquares(Square.Level4)).toBe(0);

    await pressButton('Previous year');
    await pressButton('Previous year');

    expect(screen.getByRole('heading', { name: '2026' })).toBeOnTheScreen();
    expect(countDrawnSquares(Square.Level4)).toBe(1);
    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });

  test('reaches the last day of a year that touches 54 weeks', async () => {
    const { pressButton } = await openDetail({ entries: [buildEntry(read, '2012-12-31')] });
    for (let year = 2027; year >= 2012; year--) await pressButton('Previous year');

    await pressSquare(53, 0, 54);

    expect(screen.getByRole('heading', { name: 'Mon, 31 Dec 2012' })).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('lists every day since the start with its record and note', async () => {
    const entries = [
      buildEntry(read, '2027-01-13'),
      buildEntry(read, '2027-01-12', { value: 15, rescued: true }),
      buildEntry(read, '2027-01-11', { value: 0, skipped: true }),
    ];
    await openDetail({ entries, notes });

    const rows = screen.getAllByRole('button', { name: /^(Today|\w{3}, \d+ Jan), / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Today, 0/30 min',
      'Wed, 13 Jan, 30/30 min, Read at the CAFÉ',
      'Tue, 12 Jan, 15/30 min · Rescued',
      'Mon, 11 Jan, Skipped, On the train',
      'Sun, 10 Jan, Not done',
    ]);
  });

  test('grows to the first day as the user scrolls', async () => {
    await openDetail({ habits: [{ ...read, startDate: '2026-07-01' }] });
    const getList = () => screen.UNSAFE_getAllByProps({ testID: 'history-list' })[0];
    expect(getList()?.props.data).not.toContain(toDayIndex('2026-07-01'));

    await act(async () => getList()?.props.onEndReached());

    expect(getList()?.props.data.at(-1)).toBe(toDayIndex('2026-07-01'));
  });
});

describe('searching notes', () => {
  async function searchFor(query: string) {
    const { pressButton } = await openDetail({ notes });
    await pressButton('Search notes');
    fireEvent.changeText(screen.getByPlaceholderText('Type a word'), query);
    await advanceTime();
  }

  test('ignores case and accents', async () => {
    await searchFor('cafe');

    expect(screen.getByText('Read at the CAFÉ')).toBeOnTheScreen();
    expect(screen.queryByText('On the train')).not.toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchFor('poetry');

    expect(screen.getByText('No notes found')).toBeOnTheScreen();
  });
});

describe('sharing a year', () => {
  async function openShareScreen() {
    const app = await openDetail({ notes, entries: [buildEntry(read, '2027-01-13')] });
    await app.pressButton('Share your year');
    return app;
  }

  test('shows the totals and no notes', async () => {
    await openShareScreen();

    const card = within(screen.getByTestId('share-card'));
    expect(card.getByLabelText('Days met: 1')).toBeOnTheScreen();
    expect(card.queryByText(/CAFÉ|train/)).not.toBeOnTheScreen();
  });

  test('hands the captured image to the share sheet', async () => {
    const { device, pressButton } = await openShareScreen();

    await pressButton('Share image');

    expect(device.files.sharedImageUris).toEqual(['file:///cache/capture.png']);
  });

  test('shows a failure', async () => {
    const { device, pressButton } = await openShareScreen();
    jest.spyOn(device.files, 'shareImage').mockRejectedValue(new Error('Sharing is unavailable'));

    await pressButton('Share image');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be shared/);
  });
});

describe('an inactive habit', () => {
  const pauses = [{ startDate: '2027-01-12', endDate: null }];

  test('can be resumed when paused', async () => {
    const { pressButton } = await openDetail({ habits: [{ ...read, pauses }] });

    await pressButton('Resume');

    expect(screen.queryByText('Paused until you resume')).not.toBeOnTheScreen();
  });

  test('has no check-in button until it is unarchived', async () => {
    const { pressButton } = await openDetail({ habits: [{ ...read, pauses, archived: true }] });
    expect(screen.queryByRole('button', { name: 'Add 5 minutes to Read' })).not.toBeOnTheScreen();

    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'Add 5 minutes to Read' })).toBeOnTheScreen();
  });

  test('is reported as gone when it is deleted while open', async () => {
    const { services } = await openDetail();

    await act(() => services.records.execute(deleteHabit(read.id)));

    expect(screen.getByText('This habit is no longer here')).toBeOnTheScreen();
  });
});
