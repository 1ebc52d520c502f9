import fc from 'fast-check';

import {
  buildEntries,
  buildEntry,
  buildHabit,
  buildSummary,
  listDates,
  TODAY,
} from '../../../test/support/builders';
import { toLocalDate } from '../calendar';
import { getOfferedRescueTarget } from '../rescue';
import { createPlan, listWallTimes } from './planFixtures';

const START_DATE = '2026-11-01';
const EARLIER_THURSDAYS = ['2026-12-31', '2027-01-07'];

/** A habit whose rescue applies on Thursday 2027-01-14, unless an option changes that. */
function buildRescueSummary({
  habitFields = {},
  missedDates = EARLIER_THURSDAYS,
  lastMetDate = '2027-01-13',
  today = TODAY,
} = {}) {
  const habit = buildHabit({ goalType: 'count', target: 8, startDate: START_DATE, ...habitFields });
  const entries = buildEntries(habit, START_DATE, lastMetDate).filter(
    ({ date }) => !missedDates.includes(date),
  );
  return buildSummary(habit, entries, today);
}

function listRescues(summaries, times = ['09:00'], overrides = {}) {
  return createPlan(summaries, times, overrides).filter(({ kind }) => kind === 'rescue');
}

test('a habit with a reminder gets one rescue notification at 18:00', () => {
  const rescues = listRescues([buildRescueSummary()]);
  expect(listWallTimes(rescues)).toEqual(['2027-01-14 18:00']);
  expect(rescues[0].habits[0].rescueTarget).toBe(4);
});

test("tomorrow's rescue is planned once today is met", () => {
  const summary = buildRescueSummary({ today: '2027-01-13' });
  const rescues = listRescues([summary], ['09:00'], { startsAt: Date.parse('2027-01-13T20:00Z') });
  expect(listWallTimes(rescues)).toEqual(['2027-01-14 18:00']);
});

test('several rescues share one notification', () => {
  const rescues = listRescues([buildRescueSummary(), buildRescueSummary()]);
  expect(rescues.map(({ habits }) => habits.length)).toEqual([2]);
});

test("the rescue replaces the habit's own 18:00 reminder", () => {
  const plan = createPlan([buildRescueSummary()], ['18:00']);
  expect(plan.slice(0, 2).map(({ kind, day }) => [kind, toLocalDate(day)])).toEqual([
    ['rescue', '2027-01-14'],
    ['reminder', '2027-01-15'],
  ]);
});

test('a once-a-day habit with a rescue step has a rescue notification', () => {
  const habitFields = { goalType: 'once', target: 1, rescueTarget: 1 };
  expect(listRescues([buildRescueSummary({ habitFields })])).toHaveLength(1);
});

describe('there is no rescue notification', () => {
  test('for a habit without a reminder', () => {
    expect(listRescues([buildRescueSummary()], [])).toEqual([]);
  });

  test('after 18:00', () => {
    const startsAt = Date.parse('2027-01-14T18:00Z');
    expect(listRescues([buildRescueSummary()], ['09:00'], { startsAt })).toEqual([]);
  });

  test.each([
    ['on another weekday than the weakest', { missedDates: ['2026-12-29', '2027-01-05'] }],
    ['with a streak of 2', { missedDates: [...EARLIER_THURSDAYS, '2027-01-11'] }],
    ['when the day is met', { lastMetDate: TODAY }],
    ['for a quit habit', { habitFields: { mode: 'quit' } }],
    ['for a once-a-day habit without a step', { habitFields: { goalType: 'once', target: 1 } }],
    ['on a paused day', { habitFields: { pauses: [{ startDate: TODAY, endDate: TODAY }] } }],
  ])('%s', (_, options) => {
    expect(listRescues([buildRescueSummary(options)])).toEqual([]);
  });
});

test('the notification agrees with the banner for any history', () => {
  const dates = listDates('2026-08-01', '2027-01-13');
  const habit = buildHabit({ goalType: 'count', target: 8, startDate: dates[0] });
  const missedDatesArbitrary = fc.uniqueArray(fc.constantFrom(...dates), { maxLength: 12 });
  fc.assert(
    fc.property(missedDatesArbitrary, (missedDates) => {
      const metDates = dates.filter((date) => !missedDates.includes(date));
      const summary = buildSummary(
        habit,
        metDates.map((date) => buildEntry(habit, date)),
      );
      const [rescue] = listRescues([summary]);
      expect(rescue?.habits[0].rescueTarget ?? null).toBe(getOfferedRescueTarget(summary));
    }),
    { seed: 1, numRuns: 200 },
  );
});
