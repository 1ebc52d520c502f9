import { alignSchedule, pickGoal } from '../../domain/goals';
import { applyHabitEdit, isSameGoal } from '../../domain/habitEdits';
import type { HabitDraft } from '../../domain/records';
import { type HabitSummary, summarizeHabit } from '../../domain/summary';
import { getEffectiveStartDay } from '../../domain/timeline';
import { describeStreak } from '../../i18n/habitText';
import type { Localization } from '../../i18n/localization';
import type { EditorValues } from './editorForm';

/** Returns whether some past day would be judged by another goal than that of `draft`. */
export function canApplyToPastDays(summary: HabitSummary, draft: HabitDraft): boolean {
  const { habit, history, timeline } = summary;
  const pastGoal = alignSchedule(pickGoal(habit), draft);
  const hasOtherGoal = !isSameGoal(pastGoal, draft) || habit.goalHistory.length > 0;
  return hasOtherGoal && getEffectiveStartDay(habit, history) < timeline.today;
}

/** Describes the current streak as saving `values` would leave it. */
export function describeEditedStreak(
  localization: Localization,
  { habit, history, timeline: { today } }: HabitSummary,
  { draft, applyToPastDays }: Pick<EditorValues, 'draft' | 'applyToPastDays'>,
): string {
  const edited = applyHabitEdit(habit, draft, { today, history, applyToPastDays });
  const { streaks } = summarizeHabit(edited, history, today);
  return describeStreak(localization, edited, streaks.current);
}
