import type { ReactElement } from 'react';

import type { DayIndex } from '../../../domain/calendar';
import { findPauseOn, resumeHabit, unarchiveHabit } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { describePause } from '../../../i18n/habitText';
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
  const localization = useLocalization();
  const { t } = localization;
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
      title={describePause(localization, pause.endDate)}
      action={{
        label: t('today.resume'),
        onPress: () => void runCommand(changeHabits([habit.id], resumeHabit)),
      }}
    />
  );
}
