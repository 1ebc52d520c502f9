import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPauseOn, resumeHabit } from '../../../domain/pauses';
import { describePause } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { changeHabits } from '../../../services/records/habitCommands';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { useIsNarrow } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore, useHabitSummary } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { HabitLink } from './HabitLink';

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
  const isNarrow = useIsNarrow();
  const { subtleFill } = useColours();
  const summary = useHabitSummary(habitId);
  const runCommand = useAppStore((state) => state.runCommand);
  if (summary === undefined) return null;

  const { habit, timeline } = summary;
  const pauseText = describePause(
    localization,
    findPauseOn(habit, timeline.today)?.endDate ?? null,
  );
  const resumeLabel = t('today.resumeHabit', { name: habit.name });
  const resume = () => void runCommand(changeHabits([habitId], resumeHabit));
  return (
    <Card style={styles.card}>
      <HabitLink habit={habit} spokenStatus={pauseText}>
        <Text variant="caption" tone="secondaryText">
          {pauseText}
        </Text>
      </HabitLink>
      {isNarrow ? (
        <IconButton
          icon="play"
          label={resumeLabel}
          backgroundColour={subtleFill}
          onPress={resume}
        />
      ) : (
        <Button
          label={t('today.resume')}
          accessibilityLabel={resumeLabel}
          variant="secondary"
          isCompact
          onPress={resume}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  card: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
