import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayProgress } from '../../../domain/dayProgress';
import type { Timeline } from '../../../domain/timeline';
import { describeGoal, describeSchedule } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { CheckInButton } from '../../../shared/components/CheckInButton';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { useIsNarrow } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TimerButton } from '../../../shared/components/TimerButton';
import { useAcceptedRescueTarget } from '../../../store/useAcceptedRescueTarget';
import { useAppStore } from '../../../store/AppContext';
import { useHabitTimer } from '../../../store/useHabitTimer';
import { SPACING } from '../../../theme/tokens';

/** The habit's name and goal, with the ways to record today. */
export const HabitHeading = memo(function HabitHeading(props: {
  timeline: Timeline;
}): ReactElement {
  const { habit, today } = props.timeline;
  const habitId = habit.id;
  const localization = useLocalization();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const checkIn = useAppStore((state) => state.checkIn);
  const startTimer = useAppStore((state) => state.startTimer);
  const hasTimer = useHabitTimer(habitId) !== undefined;
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const progress = getDayProgress(props.timeline, today);
  const rescueTarget = useAcceptedRescueTarget(habitId);
  const captionParts = [
    habit.goalType !== 'once' && describeGoal(localization, habit, habit),
    describeSchedule(localization, habit, firstWeekday),
    progress.week && localization.t('habit.progress.week', { ...progress.week }),
  ];

  return (
    <>
      <View style={styles.row}>
        <IconTile icon={getHabitIcon(habit)} colour={habit.colour} size={isNarrow ? 44 : 52} />
        <View style={styles.texts}>
          <Text role="heading" variant={isNarrow ? 'header' : 'metric'}>
            {habit.name}
          </Text>
          <Text variant="caption" tone="secondaryText">
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {!habit.archived && (
          <CheckInButton
            habit={habit}
            progress={progress}
            target={rescueTarget ?? undefined}
            onPress={() => void checkIn(habitId)}
            onLongPress={() =>
              navigation.navigate('DaySheet', { habitId, day: today, focusValue: true })
            }
          />
        )}
      </View>
      {habit.goalType === 'minutes' && !habit.archived && (
        <TimerButton habitId={habitId} hasTimer={hasTimer} onStart={startTimer} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
