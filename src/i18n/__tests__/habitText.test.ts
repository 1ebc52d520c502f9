import { buildEntry, buildHabit, buildSummary, TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../../domain/calendar';
import { getDayProgress } from '../../domain/dayProgress';
import type { Entry, Habit } from '../../domain/records';
import {
  describeCheckInAction,
  describeDayProgress,
  describeGoal,
  describeSchedule,
  describeStreak,
} from '../habitText';
import { createLocalization } from '../localization';

const DEVICE_LOCALE = { uses24HourClock: true, firstWeekday: 1 } as const;
const english = createLocalization({ ...DEVICE_LOCALE, languageTags: ['en'] });
const spanish = createLocalization({ ...DEVICE_LOCALE, languageTags: ['es'] });

const WATER = { goalType: 'count', target: 8, unit: 'glasses' } as const;
const READING = { goalType: 'minutes', target: 30 } as const;
const COFFEE = { mode: 'quit', goalType: 'count', target: 3, unit: 'cups' } as const;

it.each<[string, Partial<Habit>]>([
  ['Once a day', {}],
  ['8 glasses', WATER],
  ['1 time', { goalType: 'count' }],
  ['30 minutes', READING],
  ['Not at all', { mode: 'quit' }],
  ['Stay under 3 cups', COFFEE],
])('describes the goal "%s"', (expected, overrides) => {
  const habit = buildHabit(overrides);
  expect(describeGoal(english, habit, habit)).toBe(expected);
});

it.each<[string, Partial<Habit>]>([
  ['Every day', {}],
  ['Every day', { scheduleType: 'weekdays', weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  ['Wed, Sun', { scheduleType: 'weekdays', weekdays: [0, 3] }],
  ['Once a week', { scheduleType: 'perWeek', perWeek: 1 }],
  ['At least 5 clean days a week', { mode: 'quit', scheduleType: 'perWeek', perWeek: 5 }],
])('describes the schedule "%s"', (expected, overrides) => {
  expect(describeSchedule(english, buildHabit(overrides), 1)).toBe(expected);
});

it('lists scheduled weekdays from the first day of the week', () => {
  const habit = buildHabit({ scheduleType: 'weekdays', weekdays: [3, 0] });
  expect(describeSchedule(spanish, habit, 0)).toBe('Dom, Mié');
});

it('counts a streak in days, or in weeks for a per-week habit', () => {
  expect(describeStreak(english, { scheduleType: 'daily' }, 1200)).toBe('1,200 days');
  expect(describeStreak(spanish, { scheduleType: 'perWeek' }, 1)).toBe('1 semana');
});

it.each<[string, Partial<Habit>, Partial<Entry>]>([
  ['Once today', {}, { value: 0 }],
  ['Done', {}, { value: 1 }],
  ['3/8 glasses', WATER, { value: 3 }],
  ['12/30 min', READING, { value: 12 }],
  ['On track', COFFEE, { value: 0 }],
  ['2 cups, under 3', COFFEE, { value: 2 }],
  ['Slipped today', COFFEE, { value: 3 }],
  ['Skipped', WATER, { value: 0, skipped: true }],
  ['Paused', { pauses: [{ startDate: TODAY, endDate: null }] }, { value: 0 }],
])("describes today's progress as %j", (expected, overrides, entryFields) => {
  const habit = buildHabit(overrides);
  const { timeline } = buildSummary(habit, [buildEntry(habit, TODAY, entryFields)]);
  const progress = getDayProgress(timeline, toDayIndex(TODAY));
  expect(describeDayProgress(english, habit, progress, true)).toBe(expected);
});

it.each<[string, Partial<Habit>, number]>([
  ['Mark Meditate done', {}, 0],
  ['Uncheck Meditate', {}, 1],
  ['Add 5 minutes to Meditate', READING, 0],
  ['Record a slip for Meditate', COFFEE, 0],
])('labels the check-in button "%s"', (expected, overrides, value) => {
  const habit = buildHabit(overrides);
  expect(describeCheckInAction(english, habit, { goal: habit, value })).toBe(expected);
});

it.each(['<b> & "x"', '{{amount}}', '$t(common.undo)', "$& $' $$"])(
  'inserts the name %s as it is',
  (name) => {
    const habit = buildHabit({ ...WATER, name });
    expect(describeCheckInAction(english, habit, { goal: habit, value: 0 })).toBe(
      `Add 1 to ${name}`,
    );
  },
);
