import { act, screen } from '@testing-library/react-native';

import { getWeekday, MONDAY, toDayIndex } from '../../src/domain/calendar';
import { buildEntries, buildHabit, TODAY } from '../support/builders';
import { pressSquare } from '../support/gridQueries';
import { renderApp } from '../support/renderApp';

// The 90 days up to today hold 13 Mondays, of which only the two in January are met.
const habit = buildHabit({ startDate: '2026-10-17' });
const entries = buildEntries(habit, habit.startDate, TODAY).filter(
  ({ date }) => getWeekday(toDayIndex(date)) !== MONDAY || date >= '2027',
);

async function openDetail() {
  const app = await renderApp({ habits: [habit], entries });
  await app.navigate('HabitDetail', { habitId: habit.id });
  return app;
}

test('mostly missed Mondays are the weakest weekday, and the rate is 79 of 90', async () => {
  const { user } = await openDetail();

  await user.press(screen.getByRole('button', { name: /Statistics/ }));

  expect(screen.getByText('Monday is your hardest day.')).toBeOnTheScreen();
  expect(screen.getByText('88%')).toBeOnTheScreen();
  expect(screen.getByText('79 of 90 due days')).toBeOnTheScreen();
});

test('the arrow and the line say how the 30-day rate changed', async () => {
  const { navigate } = await openDetail();

  await navigate('Statistics', { habitId: habit.id });

  // 28 of the last 30 days, against 25 of the 30 before.
  expect(screen.getByText('▲ 10 points')).toBeOnTheScreen();
  expect(screen.getByLabelText(/30-day rate went from 100% to 93%/)).toBeOnTheScreen();
});

test('after changing the week start, the grid and the chart both begin on Sunday', async () => {
  const { navigate, store } = await openDetail();

  await act(() => store.getState().updateSettings({ weekStart: 'sunday' }));

  expect(screen.getByTestId('weekday-labels')).toHaveTextContent('SMTWTFS');
  await pressSquare(52, 0);
  expect(screen.getByRole('heading', { name: 'Sunday, 10 January' })).toBeOnTheScreen();
  await navigate('Statistics', { habitId: habit.id });
  expect(screen.getByRole('img', { name: /^Sunday 100%, Monday 15%, Tuesday/ })).toBeOnTheScreen();
});

test('thirteen due days are not enough data', async () => {
  const newHabit = buildHabit({ startDate: '2027-01-01' });
  const { navigate } = await renderApp({ habits: [newHabit] });

  await navigate('Statistics', { habitId: newHabit.id });

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  expect(screen.queryByText('90-day rate')).not.toBeOnTheScreen();
});

test('a per-week habit charts its check-ins and names no weakest weekday', async () => {
  const weeklyHabit = { ...habit, scheduleType: 'perWeek' as const };
  const { navigate } = await renderApp({ habits: [weeklyHabit], entries });

  await navigate('Statistics', { habitId: habit.id });

  expect(screen.getByRole('img', { name: /^Monday 2, Tuesday 13, / })).toBeOnTheScreen();
  expect(screen.queryByText(/hardest day/)).not.toBeOnTheScreen();
});
