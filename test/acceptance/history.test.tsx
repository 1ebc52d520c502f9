import { act, screen } from '@testing-library/react-native';

import { Square } from '../../src/domain/squares';
import { buildEntries, buildHabit } from '../support/builders';
import { countDrawnSquares } from '../support/gridQueries';
import { advanceTime, renderApp } from '../support/renderApp';

describe('a per-week habit with two of three days met', () => {
  const run = buildHabit({ name: 'Run', scheduleType: 'perWeek', startDate: '2027-01-04' });
  const entries = [
    ...buildEntries(run, '2027-01-04', '2027-01-06'),
    ...buildEntries(run, '2027-01-11', '2027-01-12'),
  ];

  async function openOnSundayNight() {
    const app = await renderApp({ habits: [run], entries, localTime: '2027-01-17T23:58' });
    await app.navigate('HabitDetail', { habitId: run.id });
  }

  test('does not count the week on Sunday night', async () => {
    await openOnSundayNight();

    expect(screen.getByRole('button', { name: /Current streak: 1 week\./ })).toBeOnTheScreen();
    expect(screen.getByText('3 times a week · 2/3 this week')).toBeOnTheScreen();
    expect(countDrawnSquares(Square.Level4)).toBe(5);
  });

  test('loses its streak when Monday begins', async () => {
    await openOnSundayNight();

    await advanceTime(3 * 60_000);

    expect(screen.getByRole('button', { name: /Current streak: 0 weeks/ })).toBeOnTheScreen();
    expect(countDrawnSquares(Square.Missed)).toBe(1);
  });
});

test('a quit habit with no entries for five days has a streak of 5 and 5 filled squares', async () => {
  const smoking = buildHabit({ name: 'No smoking', mode: 'quit', startDate: '2027-01-10' });
  const { user } = await renderApp({ habits: [smoking] });

  await user.press(screen.getByRole('button', { name: /^No smoking, / }));

  expect(screen.getByRole('button', { name: /Current streak: 5 days/ })).toBeOnTheScreen();
  expect(countDrawnSquares(Square.Level4)).toBe(5);
});

test('a check-in made with the clock ahead is not drawn once the clock is corrected', async () => {
  const habit = buildHabit({ startDate: '2027-01-10' });
  const { user, device, navigate } = await renderApp({
    habits: [habit],
    localTime: '2027-01-16T09:00',
  });
  await navigate('HabitDetail', { habitId: habit.id });
  await user.press(screen.getByRole('button', { name: 'Mark Meditate done' }));
  expect(countDrawnSquares(Square.Level4)).toBe(1);

  act(() => device.lifecycle.setStatus('background'));
  device.clock.setLocalTime('2027-01-14T09:00');
  act(() => device.lifecycle.setStatus('active'));
  await advanceTime();

  expect(countDrawnSquares(Square.Level4)).toBe(0);
  expect(screen.queryByText('Sat, 16 Jan')).not.toBeOnTheScreen();
});
