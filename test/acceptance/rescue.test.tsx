import { screen } from '@testing-library/react-native';

import { getWeekday, MONDAY, toDayIndex } from '../../src/domain/calendar';
import { buildEntries, buildHabit } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

const MONDAY_DATE = '2027-01-18';

/** Every earlier Monday is missed, and so is last Wednesday, which leaves a 4-day streak. */
function buildWeakMondays(name) {
  const habit = buildHabit({ name, goalType: 'minutes', target: 30, startDate: '2026-11-01' });
  const entries = buildEntries(habit, habit.startDate, '2027-01-17').filter(
    ({ date }) => getWeekday(toDayIndex(date)) !== MONDAY && date !== '2027-01-13',
  );
  return { habits: [habit], entries };
}

const renderMonday = (time) =>
  renderApp({ ...buildWeakMondays('Read'), localTime: `${MONDAY_DATE}T${time}` });

async function acceptAndMeetRescue(user) {
  await user.press(screen.getByText('Do 15 minutes'));
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await user.press(screen.getByRole('button', { name: 'Add 5 minutes to Read' }));
  }
}

test('the rescue banner offers half the target on the weakest weekday at 19:00', async () => {
  await renderMonday('19:00');
  expect(screen.getByText('15 minutes of Read keeps your 4-day streak.')).toBeOnTheScreen();
});

test('the rescue banner appears at 18:00 while the app is open', async () => {
  await renderMonday('17:59');
  expect(screen.queryByText('Mondays can be busy')).toBeNull();
  await advanceTime(60_000);
  expect(screen.getByText('Mondays can be busy')).toBeOnTheScreen();
});

test('an accepted rescue shows progress toward the smaller step', async () => {
  const { user } = await renderMonday('19:00');
  await user.press(screen.getByText('Do 15 minutes'));
  expect(screen.getByText('0/15 min · Rescue')).toBeOnTheScreen();
});

test('meeting an accepted rescue marks the entry rescued', async () => {
  const { user, services } = await renderMonday('19:00');
  await acceptAndMeetRescue(user);
  const entries = await services.records.read((stored) => stored.entries.listAll());
  expect(entries.at(-1)).toMatchObject({ date: MONDAY_DATE, value: 15, rescued: true });
});

test('meeting an accepted rescue keeps the streak on the next day', async () => {
  const { user, device } = await renderMonday('19:00');
  await acceptAndMeetRescue(user);
  device.clock.setLocalTime('2027-01-19T08:00');
  await advanceTime(60_000);
  expect(screen.getByText('5 days')).toBeOnTheScreen();
});

test('a dismissed rescue stays dismissed after a restart', async () => {
  const { user, restart } = await renderMonday('19:00');
  await user.press(screen.getByText('Not today'));
  await restart();
  expect(screen.getByText('0/30 min')).toBeOnTheScreen();
  expect(screen.queryByText('Mondays can be busy')).toBeNull();
});

test('each of several habits gets its own offer', async () => {
  const [read, stretch] = [buildWeakMondays('Read'), buildWeakMondays('Stretch')];
  await renderApp({
    habits: [...read.habits, ...stretch.habits],
    entries: [...read.entries, ...stretch.entries],
    localTime: `${MONDAY_DATE}T19:00`,
  });
  expect(screen.getAllByText('Do 15 minutes')).toHaveLength(2);
});
