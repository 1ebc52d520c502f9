import type { ReactElement } from 'react';

import { unarchiveHabit } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { useAppStore } from '../../../store/AppContext';

export function UnarchiveButton({ habit }: { habit: Habit }): ReactElement {
  const { t } = useLocalization();
  const runCommand = useAppStore((state) => state.runCommand);
  return (
    <Button
      label={t('manageHabits.unarchive')}
      accessibilityLabel={t('manageHabits.unarchiveHabit', { name: habit.name })}
      variant="secondary"
      isCompact
      onPress={() => void runCommand(changeHabits([habit.id], unarchiveHabit))}
    />
  );
}
