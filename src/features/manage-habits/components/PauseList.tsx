import type { ReactElement } from 'react';

import { getPauseStatus, groupPauses, type PauseGroup } from '../../../domain/pausePlans';
import { addPause, removePause, resumeHabit } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { ListSection } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { describePause } from '../pauseText';
import { ActionRow } from './ActionRow';

function PauseRow({ pause, habits, showsHabits }: PauseGroup & { showsHabits: boolean }) {
  const localization = useLocalization();
  const { t } = localization;
  const { secondaryText } = useColours();
  const today = useAppStore((state) => state.today);
  const runCommand = useAppStore((state) => state.runCommand);
  const showMessage = useAppStore((state) => state.showMessage);
  const habitIds = habits.map(({ id }) => id);
  const status = getPauseStatus(pause, today);
  const dates = describePause(localization, pause, today);
  const statusText = t(`manageHabits.pause.status.${status}`);
  const habitsText =
    habits.length === 1
      ? habits[0]?.name
      : t('manageHabits.pause.habitCount', { count: habits.length });

  async function handleRemove() {
    if (!(await runCommand(changeHabits(habitIds, (habit) => removePause(habit, pause))))) return;
    const undoRemove = changeHabits(habitIds, (habit) => addPause(habit, pause));
    showMessage({
      text: t('manageHabits.pause.removed'),
      action: { label: t('common.undo'), onPress: () => void runCommand(undoRemove) },
    });
  }

  const actions = (
    <>
      {status === 'running' && (
        <Button
          label={t('today.resume')}
          variant="secondary"
          isCompact
          onPress={() => void runCommand(changeHabits(habitIds, resumeHabit))}
        />
      )}
      <IconButton
        icon="delete-outline"
        label={t('manageHabits.pause.remove', { dates })}
        colour={secondaryText}
        onPress={handleRemove}
      />
    </>
  );
  return (
    <ActionRow actions={actions}>
      <Text variant="row">{dates}</Text>
      <Text variant="caption" tone={status === 'running' ? 'accentText' : 'secondaryText'}>
        {showsHabits ? `${statusText} · ${habitsText}` : statusText}
      </Text>
    </ActionRow>
  );
}

export function PauseList({ habits }: { habits: Habit[] }): ReactElement | null {
  const { t } = useLocalization();
  const groups = groupPauses(habits);
  if (groups.length === 0) return null;
  return (
    <ListSection
      title={t('manageHabits.pause.listTitle')}
      footnote={t('manageHabits.pause.listFootnote')}
    >
      {groups.map((group) => (
        <PauseRow
          key={`${group.pause.startDate}/${group.pause.endDate}`}
          {...group}
          showsHabits={habits.length > 1}
        />
      ))}
    </ListSection>
  );
}
