import type { DayIndex } from '../../domain/calendar';
import { getDayProgress } from '../../domain/dayProgress';
import { describeDayProgress } from '../../i18n/habitText';
import type { HabitsState } from '../../services/habits/habitsService';
import { type DayChange, editEntry } from '../../services/records/dayCommands';
import type { Command } from '../../services/records/recordsService';
import { createTapPredictions } from '../tapPredictions';
import type { SliceCreator } from '../types';

export interface HabitsSlice extends HabitsState {
  isRescueTime: boolean;
  /** Runs `command`, shows a message if it fails, and returns whether it succeeded. */
  runCommand(command: Command<unknown>): Promise<boolean>;
  /** Records one tap of the check-in button on `day`, or else today, and offers Undo. */
  checkIn(habitId: string, day?: DayIndex): Promise<boolean>;
}

export const createHabitsSlice: SliceCreator<HabitsSlice> = (services, set, get) => {
  const { habits, calendar, records } = services;
  const predictions = createTapPredictions();
  const publishHabits = () => set(predictions.applyTo(habits.state.getState()));
  habits.state.subscribe(publishHabits);
  calendar.state.subscribe(({ isRescueTime }) => set({ isRescueTime }));

  function offerUndo(habitId: string, change: DayChange) {
    const { summariesById, localization, today, showMessage, runCommand } = get();
    const summary = summariesById.get(habitId);
    if (summary === undefined) return;
    const { habit, timeline } = summary;
    const dayProgress = getDayProgress(timeline, change.day);
    const progress = describeDayProgress(localization, habit, dayProgress, change.day === today);
    showMessage({
      text: localization.t('habit.checkIn.recorded', { name: habit.name, progress }),
      action: {
        label: localization.t('common.undo'),
        onPress: () => void runCommand(editEntry(habitId, { type: 'undo', change }, change.day)),
      },
    });
  }

  async function recordTap(habitId: string, day: DayIndex) {
    predictions.add(get(), habitId, day);
    publishHabits();
    try {
      return await records.execute(editEntry(habitId, { type: 'tap' }, day));
    } finally {
      predictions.settle(habits.state.getState(), habitId);
      publishHabits();
    }
  }

  return {
    ...habits.state.getState(),
    isRescueTime: calendar.state.getState().isRescueTime,
    runCommand: (command) => get().reportSaveFailure(records.execute(command)),
    checkIn: (habitId, day = calendar.readToday()) =>
      get().reportSaveFailure(recordTap(habitId, day).then((change) => offerUndo(habitId, change))),
  };
};
