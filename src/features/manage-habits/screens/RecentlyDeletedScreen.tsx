import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { MILLISECONDS_PER_DAY } from '../../../domain/calendar';
import { DELETION_RETENTION_DAYS } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { restoreHabit } from '../../../services/records/habitCommands';
import { type DeletedHabit, listDeletedHabits } from '../../../services/records/queries';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore, useServices } from '../../../store/AppContext';
import { useRecordsQuery } from '../../../store/useRecordsQuery';
import { SWATCHES } from '../../../theme/tokens';
import { ActionRow } from '../components/ActionRow';
import { HabitLabel } from '../components/HabitLabel';

function DeletedHabitRow({ habit, purgeAt }: DeletedHabit) {
  const { t } = useLocalization();
  const { clock } = useServices();
  const runCommand = useAppStore((state) => state.runCommand);
  const showMessage = useAppStore((state) => state.showMessage);
  const remainingDays = Math.ceil((purgeAt - clock.getNow()) / MILLISECONDS_PER_DAY);
  const { name } = habit;

  async function handleRestore() {
    if (await runCommand(restoreHabit(habit.id))) {
      showMessage({ text: t('manageHabits.deleted.restored', { name }) });
    }
  }

  return (
    <ActionRow
      actions={
        <Button
          label={t('manageHabits.deleted.restore')}
          accessibilityLabel={t('manageHabits.deleted.restoreHabit', { name })}
          variant="secondary"
          isCompact
          onPress={handleRestore}
        />
      }
    >
      <HabitLabel
        habit={habit}
        detail={t('manageHabits.deleted.daysLeft', {
          count: clamp(remainingDays, 1, DELETION_RETENTION_DAYS),
        })}
      />
    </ActionRow>
  );
}

function DeletedHabits() {
  const { t } = useLocalization();
  const {
    data: deletedHabits,
    isError,
    refetch,
  } = useRecordsQuery({
    queryKey: ['deletedHabits'],
    query: listDeletedHabits,
    isAffectedBy: ({ saved, removedHabitIds }) => saved.habits.length + removedHabitIds.length > 0,
  });
  const retentionText = t('manageHabits.deleted.retention', { dayCount: DELETION_RETENTION_DAYS });

  if (isError) {
    return (
      <EmptyState
        picture={<IconTile icon="alert-circle-outline" colour={SWATCHES.amber} size={64} />}
        title={t('manageHabits.deleted.errorTitle')}
        message={t('manageHabits.deleted.errorMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (deletedHabits === undefined) return <ActivityIndicator aria-label={t('common.loading')} />;
  if (deletedHabits.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="delete-clock-outline" colour={SWATCHES.slate} size={64} />}
        title={t('manageHabits.deleted.emptyTitle')}
        message={retentionText}
      />
    );
  }
  return (
    <ListSection footnote={retentionText}>
      {deletedHabits.map((deletedHabit) => (
        <DeletedHabitRow key={deletedHabit.habit.id} {...deletedHabit} />
      ))}
    </ListSection>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen header={<ScreenHeader title={t('manageHabits.deleted.title')} />}>
      <DeletedHabits />
    </Screen>
  );
}
