import fc from 'fast-check';

import {
  buildEntry,
  buildHabit,
  buildSummary,
  listDates,
  TODAY,
} from '../../../../test/support/builders';
import {
  buildCheckIn,
  buildSnapshot,
  getContent,
  getFirstHabitDay,
  WATER,
} from '../../../../test/widgets/snapshotBuilders';
import { MONDAY, toDayIndex } from '../../../domain/calendar';
import { getRecentWeeksRange } from '../../../domain/gridRange';
import { getDayShare } from '../../../domain/overview';
import type { Habit } from '../../../domain/records';
import { computeSquares, Square } from '../../../domain/squares';
import { selectHabitDays } from '../widgetContent';

const TOMORROW = '2027-01-15';

describe('with the app closed past midnight', () => {
  const habit = buildHabit();
  const snapshot = buildSnapshot([habit], { entries: [buildEntry(habit, TODAY)] });

  it("yesterday's check-in no longer meets the day", () => {
    expect(getFirstHabitDay(snapshot, [], TOMORROW)).toMatchObject({ value: 0, isMet: false });
  });

  it('the ring resets', () => {
    expect(getContent(snapshot).share).toEqual({ metCount: 1, dueCount: 1 });
    expect(getContent(snapshot, [], TOMORROW).share).toEqual({ metCount: 0, dueCount: 1 });
  });

  it('a due day without a check-in turns missed only once it is over', () => {
    const { squares } = getFirstHabitDay(snapshot, [], '2027-01-16');
    expect(squares.slice(-3)).toEqual([Square.Level4, Square.Missed, Square.Empty]);
  });
});

describe('pending check-ins', () => {
  it("add to the snapshot's value", () => {
    const habit = buildHabit(WATER);
    const snapshot = buildSnapshot([habit], { entries: [buildEntry(habit, TODAY, { value: 3 })] });
    expect(getFirstHabitDay(snapshot, [buildCheckIn(habit.id)]).value).toBe(4);
  });

  it('are ignored once the snapshot lists them as applied', () => {
    const habit = buildHabit(WATER);
    const checkIn = buildCheckIn(habit.id);
    const snapshot = buildSnapshot([habit], { appliedCheckInIds: [checkIn.id] });
    expect(getFirstHabitDay(snapshot, [checkIn]).value).toBe(0);
  });

  it('apply in the order in which they were made', () => {
    const habit = buildHabit();
    const uncheck = buildCheckIn(habit.id, { increment: -1, createdAt: 2 });
    const check = buildCheckIn(habit.id, { createdAt: 1 });
    expect(getFirstHabitDay(buildSnapshot([habit]), [uncheck, check]).value).toBe(0);
  });

  it("give the squares and share that the app's rules give after the import", () => {
    const dates = listDates('2027-01-04', '2027-01-24');
    const habitArbitrary = fc
      .record({
        mode: fc.constantFrom('build' as const, 'quit' as const),
        target: fc.integer({ min: 1, max: 5 }),
        scheduleType: fc.constantFrom('daily' as const, 'weekdays' as const, 'perWeek' as const),
        startDate: fc.constantFrom('2026-11-01', '2027-01-12', TODAY),
      })
      .map((fields) => buildHabit({ ...fields, goalType: 'count', weekdays: [1, 4, 5] }));
    const valuesArbitrary = fc.array(fc.nat(5), { minLength: 21, maxLength: 21 });

    function checkAgreement(habit: Habit, values: number[], date: string) {
      const entries = dates.map((entryDate, index) =>
        buildEntry(habit, entryDate, { value: values[index] }),
      );
      const checkIns = entries
        .filter((entry) => entry.date >= TODAY)
        .map((entry) => buildCheckIn(habit.id, { date: entry.date, increment: entry.value }));
      const recordedEntries = entries.filter((entry) => entry.date < TODAY);
      const content = getContent(
        buildSnapshot([habit], { entries: recordedEntries }),
        checkIns,
        date,
      );

      const day = toDayIndex(date);
      const { timeline } = buildSummary(habit, entries, date);
      const { states } = computeSquares(timeline, getRecentWeeksRange(day, MONDAY, 5));
      expect(content.share).toEqual(getDayShare([timeline], day));
      // A week that ends while the app is closed gets its missed squares only from the app.
      const hasClosedWeek = habit.scheduleType === 'perWeek' && date > '2027-01-17';
      if (!hasClosedWeek) expect(content.habitDays[0]?.squares).toEqual([...states]);
    }

    const dateArbitrary = fc.constantFrom(...listDates(TODAY, '2027-01-24'));
    fc.assert(fc.property(habitArbitrary, valuesArbitrary, dateArbitrary, checkAgreement), {
      seed: 1,
      numRuns: 300,
    });
  });
});

describe('selectHabitDays', () => {
  const restingHabit = buildHabit({ name: 'Rest', scheduleType: 'weekdays', weekdays: [0] });
  const dueHabits = ['A', 'B', 'C', 'D', 'E'].map((name) => buildHabit({ name }));

  function selectNames(habits: Habit[], habitIds: string[]) {
    const selection = selectHabitDays(getContent(buildSnapshot(habits)), habitIds, 4);
    return typeof selection === 'string' ? selection : selection.map(({ habit }) => habit.name);
  }

  it('takes the first habits that are due when none is chosen', () => {
    expect(selectNames([restingHabit, ...dueHabits], [])).toEqual(['A', 'B', 'C', 'D']);
  });

  it('shows a chosen habit on its rest day', () => {
    expect(selectNames([restingHabit, ...dueHabits], [restingHabit.id])).toEqual(['Rest']);
  });

  it('keeps the remaining choices when one habit is deleted', () => {
    expect(selectNames([restingHabit], [buildHabit().id, restingHabit.id])).toEqual(['Rest']);
  });

  it('never replaces a deleted habit with another', () => {
    expect(selectNames(dueHabits, [buildHabit().id])).toBe('habitUnavailable');
  });

  it('returns nothingDue when no habit is due', () => {
    expect(selectNames([restingHabit], [])).toBe('nothingDue');
  });

  it('returns noHabits when no habit exists', () => {
    expect(selectNames([], [])).toBe('noHabits');
  });
});
