import { buildEntries, buildHabit, buildSummary, TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { getDayProgress, isWeekMet } from '../dayProgress';
import { pickGoal } from '../goals';

const today = toDayIndex(TODAY);

it('returns the goal that was in force on the day', () => {
  const habit = buildHabit({ goalType: 'count', target: 10 });
  const goalHistory = [{ ...pickGoal(habit), target: 8, endDate: '2027-01-13' }];
  const { timeline } = buildSummary({ ...habit, goalHistory });
  expect(getDayProgress(timeline, today - 1).goal.target).toBe(8);
  expect(getDayProgress(timeline, today).goal.target).toBe(10);
});

it.each([-30, -1, 1])('reports no slip for a quit habit %i days from its only day', (offset) => {
  const { timeline } = buildSummary(buildHabit({ mode: 'quit' }));
  expect(getDayProgress(timeline, today + offset)).toMatchObject({ isMet: true, isDue: false });
});

it('counts the week of a per-week habit up to the day', () => {
  const habit = buildHabit({ scheduleType: 'perWeek', perWeek: 3, startDate: '2027-01-04' });
  const { timeline } = buildSummary(habit, buildEntries(habit, '2027-01-10', '2027-01-13'));
  expect(isWeekMet(getDayProgress(timeline, toDayIndex('2027-01-12')))).toBe(false);
  expect(isWeekMet(getDayProgress(timeline, toDayIndex('2027-01-13')))).toBe(true);
});
