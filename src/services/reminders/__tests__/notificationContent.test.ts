import { range } from 'es-toolkit';

import { buildEntry, buildHabit, buildSummary, TODAY } from '../../../../test/support/builders';
import { createPlan } from '../../../domain/__tests__/planFixtures';
import { toDayIndex } from '../../../domain/calendar';
import { createLocalization } from '../../../i18n/localization';
import { createLocalNotifications, createNotifierLabels } from '../notificationContent';

const english = createTestLocalization('en-GB');
const water = buildHabit({ name: 'Water', goalType: 'count', target: 8, unit: 'glasses' });

function createTestLocalization(languageTag) {
  return createLocalization({
    languageTags: [languageTag],
    uses24HourClock: true,
    firstWeekday: 1,
  });
}

function createFirstNotification(summaries, { localization = english, hidesNames = false } = {}) {
  return createLocalNotifications(localization, createPlan(summaries, ['09:00']), hidesNames)[0];
}

test('a single build habit has its name, its goal and a check-in for that day', () => {
  expect(createFirstNotification([buildSummary(water)])).toMatchObject({
    title: 'Water',
    body: "Today's goal: 8 glasses.",
    habitId: water.id,
    checkIn: { day: toDayIndex(TODAY), goalType: 'count' },
  });
});

test('a started habit shows its progress, today only', () => {
  const summary = buildSummary(water, [buildEntry(water, TODAY, { value: 3 })]);
  const [today, tomorrow] = createLocalNotifications(
    english,
    createPlan([summary], ['09:00']),
    false,
  );
  expect([today.body, tomorrow.body]).toEqual([
    '3/8 glasses so far today.',
    "Today's goal: 8 glasses.",
  ]);
});

test('a quit habit has no check-in action', () => {
  expect(createFirstNotification([buildSummary(buildHabit({ mode: 'quit' }))]).checkIn).toBeNull();
});

test("a slip does not change a quit habit's text", () => {
  const habit = buildHabit({ mode: 'quit' });
  const afterSlip = createFirstNotification([buildSummary(habit, [buildEntry(habit, TODAY)])]);
  expect(afterSlip).toEqual(createFirstNotification([buildSummary(habit)]));
});

test('a shared notification lists five names and has no action', () => {
  const summaries = range(1, 8).map((number) => buildSummary(buildHabit({ name: `H${number}` })));
  expect(createFirstNotification(summaries)).toMatchObject({
    title: '7 habits for today',
    body: 'H1, H2, H3, H4, H5 and 2 more',
    habitId: null,
    checkIn: null,
  });
});

test('a rescue names the smaller step and leads to Today', () => {
  const [planned] = createPlan([buildSummary(water)], ['18:00']);
  const habits = [{ ...planned.habits[0], rescueTarget: 4 }];
  expect(
    createLocalNotifications(english, [{ ...planned, kind: 'rescue', habits }], false)[0],
  ).toMatchObject({
    body: 'Busy day? Just 4 glasses will keep your streak going.',
    habitId: null,
  });
});

test('the last notification asks to open the app', () => {
  const planned = createPlan([buildSummary(water)], ['09:00']).at(-1);
  expect(createLocalNotifications(english, [planned], false)[0].title).toBe(
    'Keep your reminders coming',
  );
});

test.each([1, 2])('hidden names reveal nothing about %i habits', (habitCount) => {
  const summaries = [water, buildHabit()].slice(0, habitCount).map((habit) => buildSummary(habit));
  const notification = createFirstNotification(summaries, { hidesNames: true });
  expect(JSON.stringify(notification)).not.toMatch(/Water|glasses|Meditate/);
  expect(notification.checkIn).toBeNull();
});

test('the text follows the language', () => {
  const notification = createFirstNotification([buildSummary(water)], {
    localization: createTestLocalization('es-ES'),
  });
  expect(notification.body).toBe('Meta de hoy: 8 glasses.');
});

test('the actions read Done, +1 and +5 min', () => {
  const { checkInTitles } = createNotifierLabels(english);
  expect(checkInTitles).toEqual({ once: 'Done', count: '+1', minutes: '+5 min' });
});
