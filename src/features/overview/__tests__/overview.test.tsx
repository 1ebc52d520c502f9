import { screen } from '@testing-library/react-native';

import { buildEntries, buildHabit } from '../../../../test/support/builders';
import { countDrawnSquares, pressSquare } from '../../../../test/support/gridQueries';
import { renderApp } from '../../../../test/support/renderApp';
import type { RecordSet } from '../../../domain/records';
import { Square } from '../../../domain/squares';

const meditate = buildHabit({ startDate: '2027-01-11' });
const stretch = buildHabit({ name: 'Stretch', startDate: '2027-01-12', sortOrder: 1 });
const records = {
  habits: [meditate, stretch],
  entries: [
    ...buildEntries(meditate, '2027-01-11', '2027-01-13'),
    ...buildEntries(stretch, '2027-01-12', '2027-01-12'),
  ],
};

async function openOverview(storedRecords: Partial<RecordSet> = records) {
  const app = await renderApp(storedRecords);
  await app.navigate('Tabs', { screen: 'Overview' });
  return app;
}

test('shades each day by the share of due habits that were met', async () => {
  await openOverview();

  expect(countDrawnSquares(Square.Level4)).toBe(2);
  expect(countDrawnSquares(Square.Level2)).toBe(1);
});

test('shows the combined rate', async () => {
  await openOverview();

  expect(screen.getByLabelText('Goals met: 80%')).toBeOnTheScreen();
});

test('shows the rate of each habit', async () => {
  await openOverview();

  expect(screen.getByRole('button', { name: 'Stretch, 50%' })).toBeOnTheScreen();
});

test('lists an archived habit that was due in the selected year', async () => {
  const pauses = [{ startDate: '2027-01-13', endDate: null }];
  await openOverview({ ...records, habits: [meditate, { ...stretch, archived: true, pauses }] });

  expect(screen.getByRole('button', { name: 'Stretch, Archived, 100%' })).toBeOnTheScreen();
});

test('a pressed day lists only the habits that had started', async () => {
  await openOverview();

  await pressSquare(52, 0);

  expect(screen.getByRole('button', { name: 'Meditate, Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Stretch/ })).not.toBeOnTheScreen();
});

test("a listed habit leads to that day's sheet", async () => {
  const { user } = await openOverview();
  await pressSquare(52, 2);

  await user.press(screen.getByRole('button', { name: 'Stretch, Not done' }));

  expect(screen.getByRole('heading', { name: 'Wednesday, 13 January' })).toBeOnTheScreen();
  expect(screen.getByText('Stretch · Not done')).toBeOnTheScreen();
});

test('without habits, offers to create one', async () => {
  await openOverview({});

  expect(screen.getByRole('button', { name: 'Create a habit' })).toBeOnTheScreen();
});
