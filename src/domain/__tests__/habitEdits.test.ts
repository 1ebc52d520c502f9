import {
  buildDraft,
  buildEntries,
  buildHabit,
  buildSummary,
  TODAY,
} from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { applyEntries, EMPTY_HISTORY } from '../entryHistory';
import { applyHabitEdit, isRejudgingEdit } from '../habitEdits';
import type { Habit, HabitDraft } from '../records';

const draft = buildDraft({ goalType: 'count', target: 8, startDate: '2027-01-10' });
const habit = buildHabit(draft);
const entries = buildEntries(habit, '2027-01-10', '2027-01-13');
const history = applyEntries(EMPTY_HISTORY, entries);

function saveDraft(current: Habit, changes: Partial<HabitDraft>, options = {}) {
  const defaults = { today: toDayIndex(TODAY), history, applyToPastDays: false };
  return applyHabitEdit(current, { ...draft, ...changes }, { ...defaults, ...options });
}

const getStreak = (edited: Habit) => buildSummary(edited, entries).streaks.current;

it('keeps the streak when the target is raised', () => {
  expect(getStreak(saveDraft(habit, { target: 10 }))).toBe(4);
});

it('judges past days by the new target when asked to', () => {
  const edited = saveDraft(
    saveDraft(habit, { target: 9 }),
    { target: 10 },
    { applyToPastDays: true },
  );
  expect(edited.goalHistory).toEqual([]);
  expect(getStreak(edited)).toBe(0);
});

it('keeps the streak when the weekdays change', () => {
  expect(getStreak(saveDraft(habit, { scheduleType: 'weekdays', weekdays: [5] }))).toBe(4);
});

it('records one past goal for several edits on one day', () => {
  const edited = saveDraft(saveDraft(habit, { target: 10 }), { target: 12 });
  expect(edited.goalHistory).toMatchObject([{ endDate: '2027-01-13', target: 8 }]);
});

it('records no past goal for an edit that is reverted on the same day', () => {
  expect(saveDraft(saveDraft(habit, { target: 10 }), { target: 8 }).goalHistory).toEqual([]);
});

it('appends past goals oldest first', () => {
  const raised = saveDraft(habit, { target: 10 });
  const edited = saveDraft(raised, { target: 12 }, { today: toDayIndex('2027-01-20') });
  expect(edited.goalHistory).toMatchObject([
    { endDate: '2027-01-13', target: 8 },
    { endDate: '2027-01-19', target: 10 },
  ]);
});

it('records no past goal when only the name or an unused schedule field changes', () => {
  expect(saveDraft(habit, { name: 'Water', perWeek: 5, weekdays: [1] }).goalHistory).toEqual([]);
});

it('records no past goal for a habit without past days', () => {
  const newHabit = { ...habit, startDate: TODAY };
  const edited = saveDraft(newHabit, { target: 10, startDate: TODAY }, { history: EMPTY_HISTORY });
  expect(edited.goalHistory).toEqual([]);
});

it('keeps the goal of days backfilled before a start of today', () => {
  const edited = saveDraft({ ...habit, startDate: TODAY }, { target: 10, startDate: TODAY });
  expect(getStreak(edited)).toBe(4);
});

it('rewrites past schedules, but not past targets, on a switch to per week', () => {
  const edited = saveDraft(habit, { target: 10, scheduleType: 'perWeek', perWeek: 2 });
  expect(edited.goalHistory).toMatchObject([{ target: 8, scheduleType: 'perWeek', perWeek: 2 }]);
});

it('judges the whole history again when the mode changes', () => {
  expect(getStreak(saveDraft(habit, { mode: 'quit' }))).toBe(1);
});

it.each<[Partial<HabitDraft>, boolean]>([
  [{ mode: 'quit' }, true],
  [{ scheduleType: 'perWeek' }, true],
  [{ scheduleType: 'weekdays', weekdays: [1] }, false],
  [{ target: 10 }, false],
])('isRejudgingEdit for %j is %p', (changes, expected) => {
  expect(isRejudgingEdit(habit, { ...draft, ...changes })).toBe(expected);
});
