import { buildDraft } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { toDayIndex, toLocalDate } from '../../../domain/calendar';
import { getDayProgress } from '../../../domain/dayProgress';
import type { HabitDraft } from '../../../domain/records';
import { computeSquares, Square } from '../../../domain/squares';
import { editEntry } from '../../records/dayCommands';
import { createHabit } from '../../records/habitCommands';

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function startDevice(now: string, timeZone = 'UTC', overrides: Partial<HabitDraft> = {}) {
  const services = await createCoreServices({ now, timeZone });
  const { calendar, clock, records } = services;
  const draft = buildDraft({ startDate: '2026-01-01', ...overrides });
  const habitId = await records.execute(createHabit(draft, []));
  jest.useFakeTimers();
  return {
    ...services,
    stopWatching: calendar.watch?.(),
    getHabitSummary: () => services.getSummary(habitId),
    getToday: () => toLocalDate(services.habits.state.getState().today),
    /** Returns the date on which the tap was recorded. */
    tapHabit: async () =>
      toLocalDate((await records.execute(editEntry(habitId, { type: 'tap' }))).day),
    advanceTo(timestamp: string) {
      const elapsedMilliseconds = Date.parse(timestamp) - clock.getNow();
      clock.setNow(timestamp);
      jest.advanceTimersByTime(elapsedMilliseconds);
    },
  };
}

it('changes the day at midnight while the app is open', async () => {
  const device = await startDevice('2027-01-14T23:59:20Z');
  device.advanceTo('2027-01-14T23:59:59.999Z');
  expect(device.getToday()).toBe('2027-01-14');
  device.advanceTo('2027-01-15T00:00Z');
  expect(device.getToday()).toBe('2027-01-15');
});

it('begins the rescue time at 18:00 while the app is open', async () => {
  const device = await startDevice('2027-01-14T17:59Z');
  expect(device.calendar.state.getState().isRescueTime).toBe(false);
  device.advanceTo('2027-01-14T18:00Z');
  expect(device.calendar.state.getState().isRescueTime).toBe(true);
});

it('shows the new day on return from the background', async () => {
  const device = await startDevice('2027-01-14T23:59Z');
  device.lifecycle.setStatus('background');
  device.advanceTo('2027-01-15T07:00Z');
  device.lifecycle.setStatus('active');
  expect(device.getToday()).toBe('2027-01-15');
});

it('records a tap on the new day before any timer or event has fired', async () => {
  const device = await startDevice('2027-01-14T23:59Z');
  device.clock.setNow('2027-01-15T07:00Z');
  expect(await device.tapHabit()).toBe('2027-01-15');
});

it('runs no timer in the background', async () => {
  const device = await startDevice('2027-01-14T12:00Z');
  device.lifecycle.setStatus('background');
  expect(jest.getTimerCount()).toBe(0);
});

it('runs no timer once stopped', async () => {
  const device = await startDevice('2027-01-14T12:00Z');
  device.stopWatching?.();
  device.lifecycle.setStatus('active');
  expect(jest.getTimerCount()).toBe(0);
});

it('delays the change of day until dayStartHour', async () => {
  const device = await startDevice('2027-01-15T03:59Z');
  await device.settings.update((settings) => ({ ...settings, dayStartHour: 4 }));
  expect(device.getToday()).toBe('2027-01-14');
  device.advanceTo('2027-01-15T04:00Z');
  expect(device.getToday()).toBe('2027-01-15');
});

it.each([
  ['2027-11-06T23:59-04:00', false],
  ['2027-11-07T00:00-04:00', true],
  ['2027-11-07T01:30-05:00', true],
  ['2027-11-07T23:59-05:00', true],
  ['2027-11-08T00:00-05:00', false],
])('at %s, as DST ends in New York, a Sunday habit has isDue %p', async (now, expected) => {
  const device = await startDevice('2027-11-06T23:00-04:00', 'America/New_York', {
    scheduleType: 'weekdays',
    weekdays: [0],
  });
  device.advanceTo(now);
  const { timeline } = device.getHabitSummary();
  expect(getDayProgress(timeline, timeline.today).isDue).toBe(expected);
});

it('keeps dates and the streak on a trip from London to Los Angeles', async () => {
  const device = await startDevice('2027-01-14T20:00Z', 'Europe/London');
  await device.tapHabit();
  device.advanceTo('2027-01-15T06:00Z');
  await device.tapHabit();

  device.clock.setTimeZone('America/Los_Angeles');
  device.advanceTo('2027-01-15T06:01Z');
  expect(device.getToday()).toBe('2027-01-14');
  expect(device.getHabitSummary().streaks.current).toBe(1);

  device.advanceTo('2027-01-15T08:00Z');
  expect(device.getHabitSummary().streaks.current).toBe(2);
});

it('keeps, but does not draw, a check-in made while the clock was ahead', async () => {
  const device = await startDevice('2027-01-20T12:00Z');
  const day = toDayIndex(await device.tapHabit());
  const getSquare = () =>
    computeSquares(device.getHabitSummary().timeline, { firstDay: day, lastDay: day }).states[0];

  device.clock.setNow('2027-01-14T12:00Z');
  device.lifecycle.setStatus('active');
  expect(getSquare()).toBe(Square.Empty);

  device.advanceTo('2027-01-20T00:00Z');
  expect(getSquare()).toBe(Square.Level4);
});
