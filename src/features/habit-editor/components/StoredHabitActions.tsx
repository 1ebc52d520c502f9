import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { archiveHabit, findPauseOn, unarchiveHabit } from '../../../domain/pauses';
import { DELETION_RETENTION_DAYS, type Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits, deleteHabit } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import type { EditorExit } from '../hooks/useEditorExit';

interface StoredHabitProps {
  habit: Habit;
  writeAndLeave: EditorExit['writeAndLeave'];
}

export function PauseAndArchiveRows(
  props: StoredHabitProps & { hasChanges: boolean },
): ReactElement {
  const { habit, writeAndLeave, hasChanges } = props;
  const navigation = useNavigation();
  const { t } = useLocalization();
  const today = useAppStore((state) => state.today);
  const runCommand = useAppStore((state) => state.runCommand);
  const [isConfirming, setIsConfirming] = useState(false);

  if (habit.archived) {
    return (
      <ListRow
        icon="archive-arrow-up-outline"
        title={t('editor.archive.unarchive')}
        subtitle={t('editor.archive.unarchiveHint')}
        onPress={() => void runCommand(changeHabits([habit.id], unarchiveHabit))}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="pause"
        iconColour={SWATCHES.indigo}
        title={t('editor.pause.title')}
        subtitle={t(findPauseOn(habit, today) ? 'editor.pause.active' : 'editor.pause.hint')}
        onPress={() => navigation.navigate('Pause', { habitId: habit.id })}
      />
      <ListRow
        icon="archive-outline"
        title={t('editor.archive.title')}
        subtitle={t('editor.archive.hint')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('editor.archive.confirmTitle', { name: habit.name })}
        message={t('editor.archive.confirmMessage')}
        confirmLabel={t('editor.archive.title')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          void writeAndLeave(changeHabits([habit.id], archiveHabit), StackActions.popToTop());
        }}
      >
        {hasChanges && <Notice kind="warning" title={t('editor.archive.unsavedChanges')} />}
      </ConfirmDialog>
    </>
  );
}

export function DeleteButton({ habit, writeAndLeave }: StoredHabitProps): ReactElement {
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('editor.delete.action')}
        icon="trash-can-outline"
        variant="danger"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('editor.delete.title', { name: habit.name })}
        message={t('editor.delete.message', { count: DELETION_RETENTION_DAYS })}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          // The habit's own screens may lie under the editor, and have nothing left to show.
          void writeAndLeave(deleteHabit(habit.id), StackActions.popToTop());
        }}
      />
    </>
  );
}
