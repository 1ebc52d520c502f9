import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Habit } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../theme/tokens';

interface HabitLinkProps {
  habit: Habit;
  /** What a screen reader says after the name, in place of `children`. */
  spokenStatus: string;
  /** Shown under the name. */
  children: ReactNode;
}

/** A card's icon and name, which open Habit detail. */
export function HabitLink({ habit, spokenStatus, children }: HabitLinkProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${habit.name}, ${spokenStatus}`}
      accessibilityHint={t('today.openHabit')}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={styles.link}
    >
      <IconTile icon={getHabitIcon(habit)} colour={habit.colour} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {habit.name}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
