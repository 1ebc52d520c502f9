import { screen } from '@testing-library/react-native';

import { buildEntries, buildHabit } from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';
import { PastYearGrid } from '../../../shared/grid/PastYearGrid';

const startDate = '2027-01-01';
const openPause = { startDate: '2027-01-12', endDate: null };

test('a starter idea opens the editor with its fields', async () => {
  const { user, navigationRef } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Water' }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'HabitEditor',
    params: { draft: { name: 'Water', goalType: 'count', target: 8 } },
  });
});

test('a habit that is not due stays collapsed until its section is opened', async () => {
  const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [0], startDate });
  const { user } = await renderApp({ habits: [habit] });
  expect(screen.queryByText('Meditate')).toBeNull();
  await user.press(screen.getByText('Not due today · 1'));
  expect(screen.getByText('Meditate')).toBeOnTheScreen();
});

test('a habit that is not due asks for nothing today', async () => {
  const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [0], startDate });
  const { user } = await renderApp({ habits: [habit] });
  await user.press(screen.getByText('Not due today · 1'));
  expect(screen.getByText('Rest day')).toBeOnTheScreen();
});

test('a Sunday-only habit is due on the Sunday that DST ends in New York', async () => {
  const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [0], startDate });
  await renderApp({ habits: [habit], timeZone: 'America/New_York', localTime: '2027-11-07T23:30' });
  expect(screen.getByRole('button', { name: 'Mark Meditate done' })).toBeOnTheScreen();
});

test('a per-week habit is not due once earlier days have met its week', async () => {
  const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 3, startDate });
  await renderApp({ habits: [habit], entries: buildEntries(habit, '2027-01-11', '2027-01-13') });
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
});

test('the tap that meets the week leaves the card in place', async () => {
  const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 3, startDate });
  const { user } = await renderApp({
    habits: [habit],
    entries: buildEntries(habit, '2027-01-11', '2027-01-12'),
  });
  await user.press(screen.getByRole('button', { name: 'Mark Meditate done' }));
  expect(screen.getByText('3/3 this week')).toBeOnTheScreen();
});

test('an archived habit is not listed', async () => {
  await renderApp({ habits: [buildHabit({ startDate, archived: true, pauses: [openPause] })] });
  expect(screen.queryByText('Meditate')).toBeNull();
});

test('Today leads to the archived habits when there are no others', async () => {
  const { user, navigationRef } = await renderApp({
    habits: [buildHabit({ startDate, archived: true, pauses: [openPause] })],
  });
  await user.press(screen.getByRole('button', { name: 'See archived habits' }));
  expect(navigationRef.getCurrentRoute().name).toBe('ManageHabits');
});

test('a paused habit shows when its pause ends', async () => {
  await renderApp({
    habits: [buildHabit({ startDate, pauses: [{ ...openPause, endDate: '2027-01-20' }] })],
  });
  expect(screen.getByText('Paused until 20 January')).toBeOnTheScreen();
});

test('Resume keeps the streak from before the pause', async () => {
  const habit = buildHabit({ startDate, pauses: [openPause] });
  const { user } = await renderApp({
    habits: [habit],
    entries: buildEntries(habit, startDate, '2027-01-11'),
  });
  await user.press(screen.getByRole('button', { name: 'Resume Meditate' }));
  expect(
    screen.getByRole('button', { name: 'Meditate, Once today, Streak: 11 days' }),
  ).toBeOnTheScreen();
});

test('the compact layout draws no grid', async () => {
  await renderApp({ habits: [buildHabit()], settings: { todayLayout: 'compact' } });
  expect(screen.UNSAFE_queryByType(PastYearGrid)).toBeNull();
});

test('Today follows a Spanish device', async () => {
  await renderApp({ habits: [buildHabit()], languageTag: 'es-ES' });
  expect(screen.getByText('Jueves, 14 de enero')).toBeOnTheScreen();
  expect(screen.getByText('0 días')).toBeOnTheScreen();
});
