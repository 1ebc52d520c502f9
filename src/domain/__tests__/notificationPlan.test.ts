import { range } from 'es-toolkit';

import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { getWeekday, toLocalDate } from '../calendar';
import { toTimeText } from '../localTime';
import { createPlan, listWallTimes } from './planFixtures';

function getFirstWallTime(summary, times = ['09:00'], overrides = {}) {
  return listWallTimes(createPlan([summary], times, overrides))[0];
}

describe('due days', () => {
  test('a Mon/Wed/Fri habit has nothing on other weekdays', () => {
    const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [1, 3, 5] });
    const plan = createPlan([buildSummary(habit)], ['09:00']);
    expect(new Set(plan.map(({ day }) => getWeekday(day)))).toEqual(new Set([1, 3, 5]));
  });

  test('a time that has passed today first fires tomorrow', () => {
    expect(getFirstWallTime(buildSummary(buildHabit()), ['07:00'])).toBe('2027-01-15 07:00');
  });

  test('a met build habit has nothing more today', () => {
    const habit = buildHabit();
    const summary = buildSummary(habit, [buildEntry(habit, TODAY)]);
    expect(getFirstWallTime(summary)).toBe('2027-01-15 09:00');
  });

  test('a partly met habit is still reminded today', () => {
    const habit = buildHabit({ goalType: 'count', target: 8 });
    const summary = buildSummary(habit, [buildEntry(habit, TODAY, { value: 7 })]);
    expect(getFirstWallTime(summary)).toBe('2027-01-14 09:00');
  });

  test('a met week has nothing until Monday', () => {
    const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 2, startDate: '2027-01-11' });
    const summary = buildSummary(habit, buildEntries(habit, '2027-01-11', '2027-01-12'));
    expect(getFirstWallTime(summary)).toBe('2027-01-18 09:00');
  });

  test('a quit habit is reminded although its day is met', () => {
    expect(getFirstWallTime(buildSummary(buildHabit({ mode: 'quit' })))).toBe('2027-01-14 09:00');
  });

  test('a skipped day has nothing', () => {
    const habit = buildHabit();
    const summary = buildSummary(habit, [buildEntry(habit, TODAY, { value: 0, skipped: true })]);
    expect(getFirstWallTime(summary)).toBe('2027-01-15 09:00');
  });

  test('reminders return the day after a pause', () => {
    const habit = buildHabit({ pauses: [{ startDate: TODAY, endDate: '2027-01-20' }] });
    expect(getFirstWallTime(buildSummary(habit))).toBe('2027-01-21 09:00');
  });

  test('an open pause has no notification at all', () => {
    const habit = buildHabit({ pauses: [{ startDate: TODAY, endDate: null }] });
    expect(createPlan([buildSummary(habit)], ['09:00'])).toEqual([]);
  });

  test('an archived habit has no notification', () => {
    expect(createPlan([buildSummary(buildHabit({ archived: true }))], ['09:00'])).toEqual([]);
  });
});

describe('times', () => {
  test('habits that share a minute share a notification', () => {
    const summaries = ['Read', 'Run'].map((name) => buildSummary(buildHabit({ name })));
    const [first] = createPlan(summaries, ['09:00']);
    expect(first.habits.map(({ habit }) => habit.name)).toEqual(['Read', 'Run']);
  });

  test('a time before the day start belongs to the previous day', () => {
    const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [4] });
    const [first] = createPlan([buildSummary(habit)], ['01:00'], { dayStartHour: 3 });
    expect(listWallTimes([first])).toEqual(['2027-01-15 01:00']);
    expect(toLocalDate(first.day)).toBe('2027-01-14');
  });

  test('15:00 stays 15:00 across the start of DST', () => {
    const overrides = { timeZone: 'America/New_York', startsAt: Date.parse('2027-03-13T12:00Z') };
    const plan = createPlan([buildSummary(buildHabit())], ['15:00'], overrides).slice(0, 3);
    expect(plan.map(({ instant }) => new Date(instant).toISOString())).toEqual([
      '2027-03-13T20:00:00.000Z',
      '2027-03-14T19:00:00.000Z',
      '2027-03-15T19:00:00.000Z',
    ]);
  });

  describe('on the day DST starts', () => {
    const overrides = { timeZone: 'America/New_York', startsAt: Date.parse('2027-03-14T05:00Z') };

    test('02:30 fires once, at 03:30', () => {
      const plan = createPlan([buildSummary(buildHabit())], ['02:30'], overrides);
      expect(listWallTimes(plan).slice(0, 2)).toEqual(['2027-03-14 03:30', '2027-03-15 02:30']);
    });

    test('02:30 and 03:30 of one habit become one notification', () => {
      const [first, second] = createPlan(
        [buildSummary(buildHabit())],
        ['02:30', '03:30'],
        overrides,
      );
      expect(first.habits).toHaveLength(1);
      expect(listWallTimes([first, second])).toEqual(['2027-03-14 03:30', '2027-03-15 02:30']);
    });
  });

  test('01:30 fires once on the day DST ends', () => {
    const overrides = { timeZone: 'America/New_York', startsAt: Date.parse('2027-11-07T04:00Z') };
    const plan = createPlan([buildSummary(buildHabit())], ['01:30'], overrides);
    expect(listWallTimes(plan).slice(0, 2)).toEqual(['2027-11-07 01:30', '2027-11-08 01:30']);
  });
});

describe('the end of the plan', () => {
  test('30 days of reminders are followed by the request to open the app', () => {
    const plan = createPlan([buildSummary(buildHabit())], ['09:00']);
    expect(plan.map(({ kind }) => kind)).toEqual([...Array(30).fill('reminder'), 'planEnd']);
  });

  test('40 habits with 5 reminders each keep the nearest within the limit of 64', () => {
    const summaries = range(40).map(() => buildSummary(buildHabit()));
    const reminderTimesByHabitId = new Map(
      summaries.map(({ habit }, habitIndex) => [
        habit.id,
        range(5).map((timeIndex) => toTimeText(9 * 60 + timeIndex * 40 + habitIndex)),
      ]),
    );
    const plan = createPlan(summaries, [], { reminderTimesByHabitId });
    expect(listWallTimes(plan)).toEqual(
      range(64).map((index) => `${TODAY} ${toTimeText(540 + index)}`),
    );
    expect(plan.at(-1).kind).toBe('planEnd');
  });

  test('a pause that outlasts the plan asks to open the app when it is over', () => {
    const habit = buildHabit({ pauses: [{ startDate: TODAY, endDate: '2027-04-30' }] });
    const plan = createPlan([buildSummary(habit)], ['09:00']);
    expect(plan).toMatchObject([{ kind: 'planEnd', instant: Date.parse('2027-05-01T09:00Z') }]);
  });

  test('nothing fires once access has ended', () => {
    const endsAt = Date.parse('2027-01-16T00:00Z');
    const plan = createPlan([buildSummary(buildHabit())], ['09:00'], { endsAt });
    expect(listWallTimes(plan)).toEqual(['2027-01-14 09:00', '2027-01-15 09:00']);
  });
});
