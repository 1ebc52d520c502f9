import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { DayIndex } from '../../../domain/calendar';
import { createPausePlan, reschedulePause, toPause } from '../../../domain/pausePlans';
import { addPause } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { MissingHabit } from '../../../shared/components/MissingHabit';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore, useDerivedState, useHabitSummary } from '../../../store/AppContext';
import { NoHabitsYet } from '../components/NoHabitsYet';
import { PauseList } from '../components/PauseList';
import { PausePlanFields } from '../components/PausePlanFields';
import { UnarchiveButton } from '../components/UnarchiveButton';
import { describePause } from '../pauseText';

interface PauseFormProps {
  title: string;
  habits: Habit[];
  applyPause: typeof reschedulePause;
  colour?: string;
}

function PauseForm({ title, habits, applyPause, colour }: PauseFormProps) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const today = useAppStore((state) => state.today);
  const runCommand = useAppStore((state) => state.runCommand);
  const showMessage = useAppStore((state) => state.showMessage);
  const [plan, setPlan] = useState(() => createPausePlan('untilResumed', today));
  const [isSaving, setIsSaving] = useState(false);

  async function handleSave() {
    setIsSaving(true);
    const habitIds = habits.map(({ id }) => id);
    const pauseHabit = (habit: Habit, day: DayIndex) => applyPause(habit, toPause(plan, day), day);
    if (!(await runCommand(changeHabits(habitIds, pauseHabit)))) return setIsSaving(false);
    const dates = describePause(localization, toPause(plan, today), today);
    showMessage({ text: t('manageHabits.pause.saved', { dates }) });
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t('manageHabits.pause.save', { count: habits.length })}
          colour={colour}
          isBusy={isSaving}
          onPress={handleSave}
        />
      }
    >
      <Text tone="secondaryText">{t('manageHabits.pause.intro')}</Text>
      <PausePlanFields plan={plan} onChange={setPlan} />
      <PauseList habits={habits} />
    </Screen>
  );
}

function PauseAllHabits() {
  const { t } = useLocalization();
  const habits = useDerivedState(({ summaries }) =>
    summaries.map(({ habit }) => habit).filter((habit) => !habit.archived),
  );
  const title = t('manageHabits.pause.allTitle');
  // `addPause` never shortens a pause, so a holiday does not end one habit's longer break.
  if (habits.length > 0) return <PauseForm title={title} habits={habits} applyPause={addPause} />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <NoHabitsYet
        title={t('manageHabits.pause.emptyTitle')}
        message={t('manageHabits.pause.emptyMessage')}
      />
    </Screen>
  );
}

function PauseOneHabit({ habitId }: { habitId: string }) {
  const { t } = useLocalization();
  const habit = useHabitSummary(habitId)?.habit;
  if (habit !== undefined && !habit.archived) {
    const title = t('manageHabits.pause.title', { name: habit.name });
    return (
      <PauseForm
        title={title}
        habits={[habit]}
        applyPause={reschedulePause}
        colour={habit.colour}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={habit?.name} />}>
      {habit === undefined ? (
        <MissingHabit />
      ) : (
        <EmptyState
          picture={<IconTile icon="archive-outline" colour={habit.colour} size={64} />}
          title={t('manageHabits.pause.archivedTitle')}
          message={t('manageHabits.pause.archivedMessage')}
        >
          <UnarchiveButton habit={habit} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function PauseScreen({ route }: ScreenProps<'Pause'>): ReactElement {
  const { habitId } = route.params;
  return habitId === undefined ? <PauseAllHabits /> : <PauseOneHabit habitId={habitId} />;
}
