import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPauseOn, resumeHabit } from '../../../domain/pauses';
import { describePause } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppStore, useHabitSummary } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';

export function PausedHeader({ habitIds }: { habitIds: string[] }): ReactElement {
  const { t } = useLocalization();
  const runCommand = useAppStore((state) => state.runCommand);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" tone="secondaryText">
        {t('today.paused')} · {habitIds.length}
      </Text>
      {habitIds.length > 1 && (
        <Button
          label={t('today.resumeAll')}
          variant="link"
          isCompact
          onPress={() => void runCommand(changeHabits(habitIds, resumeHabit))}
        />
      )}
    </View>
  );
}

export function PausedHabitCard({ habitId }: { habitId: string }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const summary = useHabitSummary(habitId);
  const runCommand = useAppStore((state) => state.runCommand);
  if (summary === undefined) return null;

  const { habit, timeline } = summary;
  const endDate = findPauseOn(habit, timeline.today)?.endDate ?? null;
  return (
    <Card style={[styles.row, styles.card]}>
      <Touchable
        onPress={() => navigation.navigate('HabitDetail', { habitId })}
        style={[styles.row, styles.fill]}
      >
        <IconTile icon={getHabitIcon(habit)} colour={habit.colour} />
        <View style={styles.fill}>
          <Text variant="title" numberOfLines={2}>
            {habit.name}
          </Text>
          <Text variant="caption" tone="secondaryText">
            {describePause(localization, endDate)}
          </Text>
        </View>
      </Touchable>
      <Button
        label={t('today.resume')}
        accessibilityLabel={t('today.resumeHabit', { name: habit.name })}
        variant="secondary"
        isCompact
        onPress={() => void runCommand(changeHabits([habitId], resumeHabit))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  card: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
