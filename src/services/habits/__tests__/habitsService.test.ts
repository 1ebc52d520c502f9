import { buildDraft, buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { toDayIndex } from '../../../domain/calendar';
import { decideRescue, editEntry } from '../../records/dayCommands';
import { createHabit } from '../../records/habitCommands';

let services: Awaited<ReturnType<typeof createCoreServices>>;
let habitId: string;

beforeEach(async () => {
  services = await createCoreServices();
  habitId = await services.records.execute(createHabit(buildDraft(), ['08:00']));
});

const getState = () => services.habits.state.getState();
const tapHabit = (date = TODAY) =>
  services.records.execute(editEntry(habitId, { type: 'tap' }, toDayIndex(date)));

function advanceToTomorrow() {
  services.clock.setNow('2027-01-15T00:00Z');
  services.calendar.readToday();
}

it('recomputes only the summary of the habit that changed', async () => {
  const otherId = await services.records.execute(createHabit(buildDraft(), []));
  const otherSummary = services.getSummary(otherId);
  await tapHabit();
  expect(services.getSummary(habitId).streaks.current).toBe(1);
  expect(services.getSummary(otherId)).toBe(otherSummary);
});

it('loads the same state after a restart as it built from events', async () => {
  for (const date of [TODAY, '2026-06-01', '2027-01-13']) await tapHabit(date);
  await services.records.execute(decideRescue(habitId, 'dismissed'));
  const restarted = await createCoreServices({ sqlite: services.sqlite });
  expect(restarted.habits.state.getState()).toEqual(getState());
});

it('keeps entries that arrive before their habit', async () => {
  const habit = buildHabit();
  const entries = [buildEntry(habit, TODAY)];
  await services.records.execute((transaction) => transaction.mergePulled('entries', entries));
  await services.records.execute((transaction) => transaction.mergePulled('habits', [habit]));
  expect(services.getSummary(habit.id).streaks.current).toBe(1);
});

it('judges every habit again when the day changes', () => {
  advanceToTomorrow();
  expect(services.getSummary(habitId).statistics.dueDayCount).toBe(1);
});

it('publishes a rescue decision for its own day only', async () => {
  await services.records.execute(decideRescue(habitId, 'accepted'));
  expect(getState().rescueDecisions.get(habitId)).toBe('accepted');
  advanceToTomorrow();
  expect(getState().rescueDecisions.size).toBe(0);
});

it.each(['removeHabit', 'removeHabitContent'] as const)(
  'matches the database after %s',
  async (method) => {
    await tapHabit();
    await services.records.execute(decideRescue(habitId, 'dismissed'));
    await services.records.execute((transaction) => transaction[method](habitId));
    const restarted = await createCoreServices({ sqlite: services.sqlite });
    expect(getState()).toEqual(restarted.habits.state.getState());
    expect(getState().summaries).toHaveLength(method === 'removeHabit' ? 0 : 1);
  },
);
