import type { ReactElement } from 'react';

import { type DayIndex, toDayIndex } from '../../../domain/calendar';
import { findPauseOn, resumeHabit, unarchiveHabit } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/AppContext';

/** Says that the habit is archived or paused, and offers to end that. */
export function InactiveNotice({
  habit,
  today,
}: {
  habit: Habit;
  today: DayIndex;
}): ReactElement | null {
  const { t, formatDay } = useLocalization();
  const runCommand = useAppStore((state) => state.runCommand);

  if (habit.archived) {
    return (
      <Notice
        icon="archive-outline"
        title={t('habitDetail.archived.title')}
        message={t('habitDetail.archived.message')}
        action={{
          label: t('habitDetail.archived.action'),
          onPress: () => void runCommand(changeHabits([habit.id], unarchiveHabit)),
        }}
      />
    );
  }

  const pause = findPauseOn(habit, today);
  if (pause === undefined) return null;
  return (
    <Notice
      icon="pause-circle-outline"
      title={
        pause.endDate === null
          ? t('today.pausedIndefinitely')
          : t('today.pausedUntil', { date: formatDay(toDayIndex(pause.endDate), 'dayMonth') })
      }
      action={{
        label: t('today.resume'),
        onPress: () => void runCommand(changeHabits([habit.id], resumeHabit)),
      }}
    />
  );
}
