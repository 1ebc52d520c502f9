import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Habit } from '../../../domain/records';
import { describeStreak } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListSection, Section } from '../../../shared/components/Section';
import { Touchable } from '../../../shared/components/Touchable';
import { useHabitSummary } from '../../../store/AppContext';
import { ActionRow } from './ActionRow';
import { HabitLabel } from './HabitLabel';
import { UnarchiveButton } from './UnarchiveButton';

function ArchivedHabitRow({ habit }: { habit: Habit }) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const streak = describeStreak(localization, habit, useHabitSummary(habit.id)?.streaks.best ?? 0);
  return (
    <ActionRow actions={<UnarchiveButton habit={habit} />}>
      <Touchable
        accessibilityHint={t('today.openHabit')}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      >
        <HabitLabel habit={habit} detail={t('manageHabits.bestStreak', { streak })} />
      </Touchable>
    </ActionRow>
  );
}

export function ArchivedHabits({ habits }: { habits: Habit[] }): ReactElement {
  const { t } = useLocalization();
  const footnote = t('manageHabits.archiveFootnote');
  if (habits.length === 0) return <Section footnote={footnote} />;
  return (
    <ListSection title={t('manageHabits.archived')} footnote={footnote}>
      {habits.map((habit) => (
        <ArchivedHabitRow key={habit.id} habit={habit} />
      ))}
    </ListSection>
  );
}
