import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { DayControlProps } from './dayControlProps';

const SIZE = 72;

/** The value of a once-a-day build habit. */
export function DoneToggle({ habit, progress, onEdit }: DayControlProps): ReactElement {
  const { t } = useLocalization();
  const palette = useHabitPalette(habit.colour);
  const isDone = progress.isMet && !progress.isSkipped;
  const colours = isDone
    ? { backgroundColor: palette.solid, borderColor: palette.solid }
    : { backgroundColor: palette.tint, borderColor: palette.border };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => onEdit({ type: 'setValue', value: isDone ? 0 : 1 })}
      style={styles.toggle}
    >
      <View style={[styles.box, colours]}>
        <Icon
          name={isDone ? 'check-bold' : 'check'}
          size={36}
          colour={isDone ? palette.onFill : palette.text}
        />
      </View>
      <Text variant="label" tone="secondaryText">
        {t(isDone ? 'habit.progress.done' : 'daySheet.markDone')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm },
  box: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
});
