import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Chip } from '../../../shared/components/Chip';
import { useIsNarrow } from '../../../shared/components/Screen';
import { SPACING } from '../../../theme/tokens';
import type { DayControlProps } from './dayControlProps';

export function DayActions({ habit, progress, onEdit }: DayControlProps): ReactElement {
  const { t } = useLocalization();
  const { goal, value, isSkipped, isRescued } = progress;
  const showsIcons = !useIsNarrow();
  return (
    <View style={styles.chips}>
      {habit.mode === 'build' && goal.goalType !== 'once' && (
        <Chip
          icon={showsIcons ? 'check' : undefined}
          label={t('daySheet.markDone')}
          isDisabled={value >= goal.target && !isSkipped}
          onPress={() => onEdit({ type: 'setValue', value: Math.max(value, goal.target) })}
        />
      )}
      <Chip
        icon={showsIcons ? 'debug-step-over' : undefined}
        label={t(isSkipped ? 'daySheet.unskip' : 'daySheet.skip')}
        isSelected={isSkipped}
        onPress={() => onEdit({ type: 'setSkipped', isSkipped: !isSkipped })}
      />
      <Chip
        label={t('daySheet.clear')}
        isDisabled={value === 0 && !isSkipped && !isRescued}
        onPress={() => onEdit({ type: 'setValue', value: 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
