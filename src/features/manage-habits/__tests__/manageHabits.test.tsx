import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildEntries, buildHabit, TODAY } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { MILLISECONDS_PER_DAY } from '../../../domain/calendar';
import { compareHabits, type Habit } from '../../../domain/records';
import { deleteHabit } from '../../../services/records/habitCommands';

// Metro loads the package's `react-native` entry. Jest would load `main`, which was compiled with
// a JSX transform that React warns about.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

const startDate = '2027-01-01';
const water = buildHabit({ name: 'Water', sortOrder: 0, startDate });
const read = buildHabit({ name: 'Read', sortOrder: 1, startDate });
const run = buildHabit({ name: 'Run', sortOrder: 2, startDate });
const openPause = { startDate: '2027-01-10', endDate: null };

async function renderHabits(habits: Habit[], entries = buildEntries(water, startDate, TODAY)) {
  const app = await renderApp({ habits, entries });
  return {
    ...app,
    pressButton: (name: string | RegExp) => app.user.press(screen.getByRole('button', { name })),
    chooseOption: (name: RegExp) => app.user.press(screen.getByRole('radio', { name })),
    loadHabits: async () =>
      (await app.services.records.read((stored) => stored.habits.listAll())).sort(compareHabits),
  };
}

async function openManageHabits(habits = [water, read, run]) {
  const app = await renderHabits(habits);
  await app.navigate('ManageHabits');
  return app;
}

const getRow = (name: string) => screen.getByRole('button', { name: `${name}, Every day` });

async function performAction(name: string, actionName: string) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('Manage habits', () => {
  test('a drop stores the new order', async () => {
    const { loadHabits } = await openManageHabits();

    fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 0, to: 2 });
    await advanceTime();

    expect((await loadHabits()).map(({ name }) => name)).toEqual(['Read', 'Run', 'Water']);
  });

  test.each([
    ['moveUp', ['Read', 'Water', 'Run']],
    ['moveDown', ['Water', 'Run', 'Read']],
  ])('the screen reader action %s stores the new order', async (actionName, expectedNames) => {
    const { loadHabits } = await openManageHabits();

    await performAction('Read', actionName);

    expect((await loadHabits()).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('the first habit can only move down', async () => {
    await openManageHabits();

    expect(getRow('Water')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });

  test('an order that cannot be saved is shown as it was', async () => {
    const { device } = await openManageHabits();
    device.database.run('PRAGMA query_only = ON');

    await performAction('Read', 'moveUp');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Water|Read|Run)$/)[0]).toHaveTextContent('Water');
  });

  test('archiving stores the flag and opens a pause', async () => {
    const { pressButton, loadHabits } = await openManageHabits([water]);

    await pressButton('Archive Water');

    expect(await loadHabits()).toMatchObject([
      { archived: true, pauses: [{ startDate: TODAY, endDate: null }] },
    ]);
  });

  test('undoing an archive restores the pauses that the habit had', async () => {
    const pauses = [{ startDate: '2027-01-10', endDate: '2027-01-20' }];
    const { pressButton, loadHabits } = await openManageHabits([{ ...water, pauses }]);

    await pressButton('Archive Water');
    await pressButton('Undo');

    expect(await loadHabits()).toMatchObject([{ archived: false, pauses }]);
  });

  test('unarchiving clears the flag and closes the pause', async () => {
    const { pressButton, loadHabits } = await openManageHabits([
      { ...water, archived: true, pauses: [openPause] },
    ]);

    await pressButton('Unarchive Water');

    expect(await loadHabits()).toMatchObject([
      { archived: false, pauses: [{ ...openPause, endDate: '2027-01-13' }] },
    ]);
  });

  test('without habits it offers to create one', async () => {
    await openManageHabits([]);

    expect(screen.getByRole('button', { name: 'New habit' })).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  async function openAfterDeletion(elapsedDayCount = 0) {
    const app = await renderHabits([water]);
    await act(() => app.services.records.execute(deleteHabit(water.id)));
    act(() => app.device.clock.advance(elapsedDayCount * MILLISECONDS_PER_DAY));
    await app.navigate('RecentlyDeleted');
    await advanceTime();
    return app;
  }

  test('shows the days left', async () => {
    await openAfterDeletion(4);

    expect(screen.getByText('26 days left')).toBeOnTheScreen();
  });

  test('Restore brings the habit back with its streak', async () => {
    const { pressButton, store } = await openAfterDeletion();

    await pressButton('Restore Water');

    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
    expect(store.getState().summariesById.get(water.id)?.streaks.current).toBe(14);
  });

  test('a failed read can be retried', async () => {
    const { navigate, pressButton, services } = await renderHabits([water]);
    const readSpy = jest.spyOn(services.records, 'read').mockRejectedValue(new Error('I/O error'));
    await navigate('RecentlyDeleted');
    await screen.findByText("This list couldn't be opened");

    readSpy.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
  });
});

describe('Pause', () => {
  async function openPauseScreen(habit: Habit) {
    const app = await renderHabits([habit, read]);
    await app.navigate('Pause', { habitId: habit.id });
    return app;
  }

  test.each([
    [/Until I resume/, { startDate: TODAY, endDate: null }],
    [/Until a date/, { startDate: TODAY, endDate: '2027-01-20' }],
    [/Past dates/, { startDate: '2027-01-13', endDate: '2027-01-13' }],
  ])('%s stores its pause on that habit only', async (option, expectedPause) => {
    const { chooseOption, pressButton, loadHabits } = await openPauseScreen(water);

    await chooseOption(option);
    await pressButton('Pause habit');

    expect(await loadHabits()).toMatchObject([{ pauses: [expectedPause] }, { pauses: [] }]);
  });

  test('pausing past dates repairs the streak', async () => {
    const app = await renderHabits([water], buildEntries(water, startDate, '2027-01-09'));
    await app.navigate('Pause', { habitId: water.id });

    await app.chooseOption(/Past dates/);
    await app.pressButton(/First day/);
    await app.pressButton('Sunday, 10 January 2027');
    await app.pressButton('Pause habit');

    expect(app.store.getState().summariesById.get(water.id)?.streaks.current).toBe(9);
  });

  test('Pause all leaves archived habits alone and shortens no pause', async () => {
    const app = await renderHabits([
      water,
      { ...read, pauses: [openPause] },
      { ...run, archived: true, pauses: [openPause] },
    ]);
    await app.navigate('Pause', {});

    await app.chooseOption(/Until a date/);
    await app.pressButton('Pause 2 habits');

    expect((await app.loadHabits()).map(({ pauses }) => pauses)).toEqual([
      [{ startDate: TODAY, endDate: '2027-01-20' }],
      [openPause],
      [openPause],
    ]);
  });

  test('Resume ends the running pause with yesterday', async () => {
    const { pressButton, loadHabits } = await openPauseScreen({ ...water, pauses: [openPause] });

    await pressButton('Resume');

    expect((await loadHabits())[0]?.pauses).toEqual([{ ...openPause, endDate: '2027-01-13' }]);
  });

  test('a removed pause comes back with Undo', async () => {
    const { pressButton, loadHabits } = await openPauseScreen({ ...water, pauses: [openPause] });

    await pressButton('Remove pause: From 10 January');
    expect((await loadHabits())[0]?.pauses).toEqual([]);
    await pressButton('Undo');

    expect((await loadHabits())[0]?.pauses).toEqual([openPause]);
  });

  test('an archived habit offers Unarchive instead of its pauses', async () => {
    await openPauseScreen({ ...water, archived: true, pauses: [openPause] });

    expect(screen.getByRole('button', { name: 'Unarchive Water' })).toBeOnTheScreen();
    expect(screen.queryByText('Pauses')).toBeNull();
  });

  test('Pause all without habits says so', async () => {
    const { navigate } = await renderApp();

    await navigate('Pause', {});

    expect(screen.getByText('No habits to pause')).toBeOnTheScreen();
  });
});
