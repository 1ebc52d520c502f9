import { screen } from '@testing-library/react-native';

import { buildEntries, buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';
import type { Entry, Habit } from '../../../domain/records';

async function openStatistics(habit: Habit, entries: Entry[] = []) {
  const { navigate } = await renderApp({ habits: [habit], entries });
  await navigate('Statistics', { habitId: habit.id });
}

test('an unchanged rate is steady', async () => {
  const habit = buildHabit({ startDate: '2026-11-01' });

  await openStatistics(habit, buildEntries(habit, habit.startDate, TODAY));

  expect(screen.getByText('= Steady')).toBeOnTheScreen();
});

test('a habit younger than 30 days has no trend', async () => {
  await openStatistics(buildHabit({ startDate: '2026-12-25' }));

  expect(screen.getByText('= No trend yet')).toBeOnTheScreen();
});

test('a habit paused for the last 90 days explains the missing rate', async () => {
  const pauses = [{ startDate: '2026-09-01', endDate: null }];

  await openStatistics(buildHabit({ startDate: '2026-06-01', pauses }));

  expect(screen.getByText(/^Nothing was due in the last 90 days/)).toBeOnTheScreen();
});

test.each([
  [599, '599 min'],
  [600, '10 h'],
])('a total of %i minutes is shown as "%s"', async (value, expectedText) => {
  const habit = buildHabit({ goalType: 'minutes', target: 30 });

  await openStatistics(habit, [buildEntry(habit, TODAY, { value })]);

  expect(screen.getByLabelText(`Total time: ${expectedText}`)).toBeOnTheScreen();
});

test("a quit habit's total is its slip count", async () => {
  const habit = buildHabit({ mode: 'quit' });

  await openStatistics(habit, [buildEntry(habit, TODAY, { value: 2 })]);

  expect(screen.getByLabelText('Slips: 2')).toBeOnTheScreen();
});
