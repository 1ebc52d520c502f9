import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayProgress } from '../../../domain/dayProgress';
import type { Habit } from '../../../domain/records';
import { isTimerRunning, SECONDS_PER_MINUTE, type Timer } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { formatElapsedTime } from '../../../i18n/timerText';
import { getHabitIcon, Icon } from '../../../shared/components/Icon';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { Text } from '../../../shared/components/Text';
import { useElapsedSeconds } from '../../../store/useElapsedSeconds';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, SPACING } from '../../../theme/tokens';

const SIZE = 256;
const STROKE_WIDTH = 14;

interface TimerDialProps {
  habit: Habit;
  timer: Timer | undefined;
  /** The day that receives the timer's minutes. */
  progress: DayProgress;
}

/** Shows the elapsed time inside a ring of the day's recorded and timed minutes. */
export function TimerDial({ habit, timer, progress }: TimerDialProps): ReactElement {
  const { t } = useLocalization();
  const palette = useHabitPalette(habit.colour);
  const elapsedSeconds = useElapsedSeconds(timer);
  const { target } = progress.goal;
  const totalMinutes = progress.value + elapsedSeconds / SECONDS_PER_MINUTE;
  const amounts = { minutes: Math.floor(totalMinutes), target };
  const isGoalReached = habit.mode === 'build' && totalMinutes >= target;
  const statusKey = timer && isTimerRunning(timer) ? 'timer.running' : 'timer.paused';

  return (
    <View style={styles.container}>
      <View accessible role="timer" style={styles.dial}>
        <ProgressRing
          size={SIZE}
          strokeWidth={STROKE_WIDTH}
          share={totalMinutes / target}
          colour={palette.base}
          trackColour={palette.tint}
        />
        <Icon name={getHabitIcon(habit)} size={28} colour={palette.base} />
        <Text variant="display" isTabular maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          {formatElapsedTime(elapsedSeconds)}
        </Text>
        <Text variant="label" tone="secondaryText" maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          {t(timer ? statusKey : 'timer.ready')}
        </Text>
      </View>
      <Text variant="header" isCentred isTabular>
        {t(isGoalReached ? 'timer.progress.reached' : `timer.progress.${habit.mode}`, amounts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xl },
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
