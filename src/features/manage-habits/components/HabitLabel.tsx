import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Habit } from '../../../domain/records';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

export function HabitLabel({ habit, detail }: { habit: Habit; detail: string }): ReactElement {
  return (
    <View style={styles.label}>
      <IconTile icon={getHabitIcon(habit)} colour={habit.colour} size={38} />
      <View style={styles.texts}>
        <Text variant="row">{habit.name}</Text>
        <Text variant="caption" tone="secondaryText">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
