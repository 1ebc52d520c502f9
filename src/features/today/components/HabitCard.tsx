import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import { type DayProgress, getDayProgress } from '../../../domain/dayProgress';
import { getDayStatus } from '../../../domain/dayStatus';
import type { Timeline } from '../../../domain/timeline';
import { describeDayProgress, describeStreak } from '../../../i18n/habitText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { CheckInButton } from '../../../shared/components/CheckInButton';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useAcceptedRescueTarget } from '../../../store/useAcceptedRescueTarget';
import { useAppStore, useHabitSummary } from '../../../store/AppContext';
import { useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { HabitLink } from './HabitLink';
import { HabitYear } from './HabitYear';

interface HabitCardProps {
  habitId: string;
  /** Undefined for today. */
  pastDay: DayIndex | undefined;
}

function describeProgress(
  localization: Localization,
  timeline: Timeline,
  progress: DayProgress,
  { isToday, rescueTarget }: { isToday: boolean; rescueTarget: number | null },
): string {
  const { t } = localization;
  const { habit } = timeline;
  const { goal, week, isRescued, isSkipped } = progress;
  if (rescueTarget !== null) {
    const rescueProgress = { ...progress, goal: { ...goal, target: rescueTarget } };
    const text = describeDayProgress(localization, habit, rescueProgress, isToday);
    return t('today.rescue.progress', { progress: text });
  }
  const status = getDayStatus(timeline, progress.day);
  const isOffSchedule = week === null && (status === 'notDue' || status === 'beforeStart');
  if (isOffSchedule && progress.value === 0) return t(`daySheet.status.${status}`);
  const dayText = describeDayProgress(localization, habit, progress, isToday);
  if (isRescued) return `${dayText} · ${t('habit.progress.rescued')}`;
  if (week === null || isSkipped) return dayText;
  const weekText = t('habit.progress.week', { ...week });
  return habit.mode === 'build' && goal.goalType === 'once' ? weekText : `${dayText} · ${weekText}`;
}

export const HabitCard = memo(function HabitCard(props: HabitCardProps): ReactElement | null {
  const { habitId, pastDay } = props;
  const localization = useLocalization();
  const navigation = useNavigation();
  const summary = useHabitSummary(habitId);
  const checkIn = useAppStore((state) => state.checkIn);
  const isCompact = useAppStore((state) => state.settings.todayLayout === 'compact');
  const acceptedRescueTarget = useAcceptedRescueTarget(habitId);
  if (summary === undefined) return null;

  const { t } = localization;
  const { habit, timeline, streaks } = summary;
  const isToday = pastDay === undefined;
  const progress = getDayProgress(timeline, pastDay ?? timeline.today);
  const rescueTarget = isToday ? acceptedRescueTarget : null;
  const progressText = describeProgress(localization, timeline, progress, {
    isToday,
    rescueTarget,
  });
  const streakText = describeStreak(localization, habit, streaks.current);

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.row}>
        <HabitLink
          habit={habit}
          spokenStatus={`${progressText}, ${t('habit.currentStreak', { streak: streakText })}`}
        >
          <View style={styles.captions}>
            <Text variant="caption" tone="secondaryText" isTabular>
              {progressText}
            </Text>
            <Streak text={streakText} colour={habit.colour} isRunning={streaks.current > 0} />
          </View>
        </HabitLink>
        <CheckInButton
          habit={habit}
          progress={progress}
          target={rescueTarget ?? undefined}
          onPress={() => void checkIn(habitId, pastDay)}
          onLongPress={() =>
            navigation.navigate('DaySheet', { habitId, day: progress.day, focusValue: true })
          }
        />
      </View>
      {!isCompact && <HabitYear timeline={timeline} />}
    </Card>
  );
});

function Streak({ text, colour, isRunning }: { text: string; colour: string; isRunning: boolean }) {
  const { base } = useHabitPalette(colour);
  const { skippedOutline } = useColours();
  return (
    <View style={styles.streak}>
      <Icon name="fire" size={15} colour={isRunning ? base : skippedOutline} />
      <Text variant="caption" tone="secondaryText" isTabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.md + 2 },
  compactCard: { paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
