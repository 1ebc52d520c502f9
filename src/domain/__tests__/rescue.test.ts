import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { toMinuteOfDay } from '../localTime';
import type { Entry, Habit } from '../records';
import { getOfferedRescueTarget, isRescueTime } from '../rescue';

const habit = buildHabit({ goalType: 'minutes', target: 31, startDate: '2026-12-01' });
const buildMiss = (date: string) => buildEntry(habit, date, { value: 0 });

/** Every past day is met but the last two Thursdays. Today is a Thursday. */
function getOffer(overrides: Partial<Habit> = {}, replacedEntries: Entry[] = [], today = TODAY) {
  const entries = [
    ...buildEntries(habit, habit.startDate, '2027-01-13'),
    ...['2026-12-31', '2027-01-07'].map(buildMiss),
    ...replacedEntries,
  ];
  return getOfferedRescueTarget(buildSummary({ ...habit, ...overrides }, entries, today));
}

describe('the offered step', () => {
  it('is half the target, rounded up', () => {
    expect(getOffer()).toBe(16);
  });

  it('is the rescueTarget when the habit has one', () => {
    expect(getOffer({ rescueTarget: 5 })).toBe(5);
  });

  it('is 1 for a count of 1', () => {
    expect(getOffer({ goalType: 'count', target: 1 })).toBe(1);
  });

  it('is offered for a once-a-day habit only when it has a rescueTarget', () => {
    expect(getOffer({ goalType: 'once', target: 1 })).toBeNull();
    expect(getOffer({ goalType: 'once', target: 1, rescueTarget: 1 })).toBe(1);
  });

  it('is offered with partial progress', () => {
    expect(getOffer({}, [buildEntry(habit, TODAY, { value: 30 })])).toBe(16);
  });

  it('needs a streak of 3', () => {
    expect(getOffer({}, [buildMiss('2027-01-10')])).toBe(16);
    expect(getOffer({}, [buildMiss('2027-01-11')])).toBeNull();
  });
});

describe('no step is offered', () => {
  it('on another weekday than the weakest', () => {
    expect(getOffer({}, [buildEntry(habit, TODAY)], '2027-01-15')).toBeNull();
  });

  it('when today is met', () => {
    expect(getOffer({}, [buildEntry(habit, TODAY)])).toBeNull();
  });

  it('when today is skipped', () => {
    expect(getOffer({}, [buildEntry(habit, TODAY, { value: 0, skipped: true })])).toBeNull();
  });

  it('when today is paused', () => {
    expect(getOffer({ pauses: [{ startDate: TODAY, endDate: null }] })).toBeNull();
  });

  it('when today is no longer scheduled', () => {
    const goalHistory = [{ ...habit, endDate: '2027-01-13' }];
    expect(getOffer({ scheduleType: 'weekdays', weekdays: [1], goalHistory })).toBeNull();
  });

  it('for a per-week habit', () => {
    expect(getOffer({ scheduleType: 'perWeek' })).toBeNull();
  });

  it('for a quit habit', () => {
    const slips = ['2027-01-07', TODAY].map((date) => buildEntry(habit, date));
    const summary = buildSummary({ ...habit, mode: 'quit' }, slips);
    expect(summary.statistics.weakestWeekday).toBe(4);
    expect(getOfferedRescueTarget(summary)).toBeNull();
  });
});

it.each([
  ['17:59', 0, false],
  ['18:00', 0, true],
  ['00:00', 0, false],
  ['02:59', 3, true],
  ['03:00', 3, false],
])('isRescueTime at %s with dayStartHour %i is %p', (time, dayStartHour, expected) => {
  expect(isRescueTime(toMinuteOfDay(time), dayStartHour)).toBe(expected);
});
