import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { toMinuteOfDay } from '../../../domain/localTime';
import { findPauseOn } from '../../../domain/pauses';
import { type Habit, LIMITS } from '../../../domain/records';
import { RESCUE_MINUTE_OF_DAY } from '../../../domain/rescue';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';

function HabitRow({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const { t, formatTime } = useLocalization();
  const times = useAppStore((state) => state.reminderTimesByHabitId.get(habit.id));
  const isPaused = useAppStore((state) => findPauseOn(habit, state.today) !== undefined);
  const timeList = times?.map((time) => formatTime(toMinuteOfDay(time))).join(' · ');
  return (
    <ListRow
      icon={getHabitIcon(habit)}
      iconColour={habit.colour}
      title={habit.name}
      subtitle={timeList ?? t('reminders.settings.addTime')}
      value={isPaused ? t('habit.progress.paused') : undefined}
      onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
    />
  );
}

/** Every habit that is not archived, with its reminder times. A row opens the editor. */
export function ReminderList(): ReactElement {
  const navigation = useNavigation();
  const { t, formatTime } = useLocalization();
  const summaries = useAppStore((state) => state.summaries);
  const timesByHabitId = useAppStore((state) => state.reminderTimesByHabitId);
  const habits = summaries.map(({ habit }) => habit).filter((habit) => !habit.archived);
  const [remindedHabits, otherHabits] = partition(habits, (habit) => timesByHabitId.has(habit.id));
  const renderRow = (habit: Habit) => <HabitRow key={habit.id} habit={habit} />;

  if (habits.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="bell-plus-outline" colour={SWATCHES.amber} size={64} />}
        title={t('reminders.settings.emptyTitle')}
        message={t('reminders.settings.emptyMessage', { count: LIMITS.reminderCount })}
      >
        <Button
          label={t('editor.newTitle')}
          onPress={() => navigation.navigate('HabitEditor', {})}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {remindedHabits.length > 0 && (
        <ListSection
          title={t('reminders.settings.listTitle')}
          footnote={t('reminders.settings.footer', { time: formatTime(RESCUE_MINUTE_OF_DAY) })}
        >
          {remindedHabits.map(renderRow)}
        </ListSection>
      )}
      {otherHabits.length > 0 && (
        <ListSection title={t('reminders.settings.withoutReminders')}>
          {otherHabits.map(renderRow)}
        </ListSection>
      )}
    </>
  );
}
