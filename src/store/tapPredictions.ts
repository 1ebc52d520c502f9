import { type DayIndex, toLocalDate } from '../domain/calendar';
import { getDayProgress } from '../domain/dayProgress';
import { applyEntryEdit } from '../domain/entryEdits';
import { applyEntries, isSameHistory } from '../domain/entryHistory';
import { type HabitSummary, summarizeHabit } from '../domain/summary';
import type { HabitsState } from '../services/habits/habitsService';

/**
 * Lets a card answer a tap in the same frame, while its transaction is still queued. The stored
 * summary returns once the habit's last tap has committed or failed.
 */
export interface TapPredictions {
  /** Returns `state` with the predicted summaries in place of the stored ones. */
  applyTo(state: HabitsState): HabitsState;
  /** `shownState` is what the screen shows, earlier predictions included. */
  add(shownState: HabitsState, habitId: string, day: DayIndex): void;
  /** `storedState` is what the database holds now that one tap of `habitId` has ended. */
  settle(storedState: HabitsState, habitId: string): void;
}

function predictTap(summary: HabitSummary, day: DayIndex, isRescueAccepted: boolean): HabitSummary {
  const { habit, history, timeline } = summary;
  const { goal, value, isRescued, isSkipped } = getDayProgress(timeline, day);
  const before = { value, rescued: isRescued, skipped: isSkipped };
  const after = applyEntryEdit(before, { type: 'tap' }, { habit, goal, isRescueAccepted });
  const entry = { ...after, date: toLocalDate(day) };
  return summarizeHabit(habit, applyEntries(history, [entry]), timeline.today);
}

export function createTapPredictions(): TapPredictions {
  const predictions = new Map<string, { summary: HabitSummary; pendingCount: number }>();
  // A correct prediction keeps standing in for the equal stored summary, so that the card renders once.
  const confirmedByStored = new WeakMap<HabitSummary, HabitSummary>();

  return {
    applyTo(state) {
      const summaries = state.summaries.map((stored) => {
        const predicted =
          predictions.get(stored.habit.id)?.summary ?? confirmedByStored.get(stored);
        return predicted?.timeline.today === state.today ? predicted : stored;
      });
      const summariesById = new Map(summaries.map((summary) => [summary.habit.id, summary]));
      return { ...state, summaries, summariesById };
    },
    add({ summariesById, rescueDecisions, today }, habitId, day) {
      const shown = summariesById.get(habitId);
      if (shown === undefined) return;
      const isRescueAccepted = day === today && rescueDecisions.get(habitId) === 'accepted';
      predictions.set(habitId, {
        summary: predictTap(shown, day, isRescueAccepted),
        pendingCount: (predictions.get(habitId)?.pendingCount ?? 0) + 1,
      });
    },
    settle({ summariesById }, habitId) {
      const prediction = predictions.get(habitId);
      if (prediction === undefined || --prediction.pendingCount > 0) return;
      predictions.delete(habitId);
      const { summary } = prediction;
      const stored = summariesById.get(habitId);
      if (stored?.habit === summary.habit && isSameHistory(stored.history, summary.history)) {
        confirmedByStored.set(stored, summary);
      }
    },
  };
}
