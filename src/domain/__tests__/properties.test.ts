import fc from 'fast-check';

import {
  buildEntry,
  buildHabit,
  buildSummary,
  listDates,
  TODAY,
} from '../../../test/support/builders';
import { addDays, evaluateReference } from '../../../test/support/referenceRules';
import { toDayIndex, type Weekday } from '../calendar';
import { getDayProgress } from '../dayProgress';
import { isPerWeek } from '../goals';
import { applyHabitEdit } from '../habitEdits';
import { getDayShare } from '../overview';
import { computeSquares } from '../squares';
import { evaluateHabit } from '../timeline';

const SETTINGS = { seed: 20270114, numRuns: 400 };
const HISTORY_DAY_COUNT = 130;

const offsets = fc.integer({ min: -HISTORY_DAY_COUNT, max: 10 });
const dates = offsets.map((offset) => addDays(TODAY, offset));
const rareFlags = fc.nat(9).map((number) => number === 9);

function createGoalArbitrary(isWeekly: boolean) {
  return fc.record({
    goalType: fc.constant('count' as const),
    target: fc.integer({ min: 1, max: 5 }),
    scheduleType: isWeekly ? fc.constant('perWeek' as const) : fc.constantFrom('daily', 'weekdays'),
    weekdays: fc.subarray<Weekday>([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    perWeek: fc.integer({ min: 1, max: 6 }),
  });
}

const pauses = fc.tuple(dates, fc.option(fc.nat(12))).map(([startDate, dayCount]) => ({
  startDate,
  endDate: dayCount === null ? null : addDays(startDate, dayCount),
}));

const habits = fc.boolean().chain((isWeekly) =>
  fc
    .record({
      goal: createGoalArbitrary(isWeekly),
      pastGoals: fc.array(fc.tuple(dates, createGoalArbitrary(isWeekly)), { maxLength: 3 }),
      mode: fc.constantFrom('build', 'quit'),
      startDate: dates,
      pauses: fc.array(pauses, { maxLength: 2 }),
    })
    .map(({ goal, pastGoals, ...fields }) => {
      const goalHistory = pastGoals
        .map(([endDate, pastGoal]) => ({ ...pastGoal, endDate }))
        .sort((first, second) => first.endDate.localeCompare(second.endDate));
      return buildHabit({ ...goal, ...fields, goalHistory });
    }),
);

const dayValues = fc.uniqueArray(
  fc.record({ date: dates, value: fc.nat(7), rescued: rareFlags, skipped: rareFlags }),
  { selector: ({ date }) => date, maxLength: HISTORY_DAY_COUNT, size: 'max' },
);

const scenarios = fc.tuple(habits, dayValues, fc.nat(6)).map(([habit, values, todayOffset]) => {
  const entries = values.map((fields) => buildEntry(habit, fields.date, fields));
  const today = addDays(TODAY, todayOffset);
  const firstDate = addDays(TODAY, -HISTORY_DAY_COUNT - 7);
  const range = { firstDay: toDayIndex(firstDate), lastDay: toDayIndex(today) };
  return { habit, entries, today, firstDate, range };
});

it('agrees with the day-by-day reference on streaks, statistics and squares', () => {
  const property = fc.property(scenarios, ({ habit, entries, today, firstDate, range }) => {
    const { streaks, statistics, timeline } = buildSummary(habit, entries, today);
    const squares = [...computeSquares(timeline, range).states];
    expect({ streaks, statistics, squares }).toMatchObject(
      evaluateReference(habit, entries, listDates(firstDate, today), today),
    );
  });
  fc.assert(property, SETTINGS);
});

it('judges the days of a windowed timeline as the full one does', () => {
  const property = fc.property(scenarios, fc.nat(140), ({ habit, entries, today }, dayCount) => {
    const { history, timeline } = buildSummary(habit, entries, today);
    const fromDay = timeline.today - dayCount;
    const range = { firstDay: fromDay, lastDay: timeline.today };
    const windowed = evaluateHabit(habit, history, timeline.today, fromDay);
    expect(computeSquares(windowed, range)).toEqual(computeSquares(timeline, range));
    expect(getDayShare([windowed], fromDay)).toEqual(getDayShare([timeline], fromDay));
    const day = Math.max(fromDay, timeline.firstDay);
    expect(getDayProgress(windowed, day)).toEqual(getDayProgress(timeline, day));
  });
  fc.assert(property, SETTINGS);
});

it('is unaffected by entries after today', () => {
  const property = fc.property(scenarios, ({ habit, entries, today }) => {
    const pastEntries = entries.filter((entry) => entry.date <= today);
    const { streaks, statistics } = buildSummary(habit, pastEntries, today);
    expect(buildSummary(habit, entries, today)).toMatchObject({ streaks, statistics });
  });
  fc.assert(property, SETTINGS);
});

it('keeps the squares of past days when the goal is edited', () => {
  const edits = scenarios.chain((scenario) =>
    fc.tuple(fc.constant(scenario), createGoalArbitrary(isPerWeek(scenario.habit))),
  );
  const property = fc.property(edits, ([{ habit, entries, today, range }, goal]) => {
    const { history, timeline } = buildSummary(habit, entries, today);
    const options = { today: timeline.today, history, applyToPastDays: false };
    const edited = applyHabitEdit(habit, { ...habit, ...goal }, options);
    const pastRange = { ...range, lastDay: timeline.today - 1 };
    expect(computeSquares(buildSummary(edited, entries, today).timeline, pastRange)).toEqual(
      computeSquares(timeline, pastRange),
    );
  });
  fc.assert(property, SETTINGS);
});
