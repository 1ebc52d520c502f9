import { xor } from 'es-toolkit';

import { type DayIndex, toLocalDate } from './calendar';
import type { EntryHistory } from './entryHistory';
import { alignSchedule, getGoalOn, isPerWeek, pickGoal } from './goals';
import type { Goal, Habit, HabitDraft, PastGoal } from './records';
import { getEffectiveStartDay } from './timeline';

export interface HabitEditOptions {
  today: DayIndex;
  history: EntryHistory;
  /** Judge every past day by the new goal too. */
  applyToPastDays: boolean;
}

/** Compares two goals, ignoring the schedule fields that their schedule type does not use. */
export function isSameGoal(first: Goal, second: Goal): boolean {
  return (
    first.goalType === second.goalType &&
    first.target === second.target &&
    first.scheduleType === second.scheduleType &&
    (first.scheduleType !== 'weekdays' || xor(first.weekdays, second.weekdays).length === 0) &&
    (first.scheduleType !== 'perWeek' || first.perWeek === second.perWeek)
  );
}

/** Returns whether saving `draft` re-judges the whole history, which needs a confirmation. */
export function isRejudgingEdit(habit: Habit, draft: HabitDraft): boolean {
  return habit.mode !== draft.mode || isPerWeek(habit) !== isPerWeek(draft);
}

/** Returns the goal history that keeps the days up to yesterday as they are judged now. */
function extendGoalHistory(habit: Habit, newGoal: Goal, today: DayIndex): PastGoal[] {
  const endDate = toLocalDate(today - 1);
  const earlierGoals = habit.goalHistory
    .filter((pastGoal) => pastGoal.endDate < endDate)
    .map((pastGoal) => alignSchedule(pastGoal, newGoal));
  const yesterdayGoal = alignSchedule(pickGoal(getGoalOn(habit, today - 1)), newGoal);
  return isSameGoal(yesterdayGoal, newGoal)
    ? earlierGoals
    : [...earlierGoals, { endDate, ...yesterdayGoal }];
}

/** Returns `habit` as saving `draft` leaves it: a changed goal applies from today on. */
export function applyHabitEdit(habit: Habit, draft: HabitDraft, options: HabitEditOptions): Habit {
  const { today, history, applyToPastDays } = options;
  const edited = { ...habit, ...draft };
  if (applyToPastDays) return { ...edited, goalHistory: [] };
  if (isSameGoal(habit, draft)) return edited;
  const hasPastDays = getEffectiveStartDay(habit, history) < today;
  return { ...edited, goalHistory: hasPastDays ? extendGoalHistory(habit, draft, today) : [] };
}
