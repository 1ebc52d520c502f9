import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Habit } from '../../../domain/records';
import { isTimerRunning, type Timer } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { formatElapsedTime } from '../../../i18n/timerText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppStore, useDerivedState } from '../../../store/AppContext';
import type { AppState } from '../../../store/types';
import { useElapsedSeconds } from '../../../store/useElapsedSeconds';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

function listHabitTimers({ timers, summariesById }: AppState) {
  return timers.flatMap((timer) => {
    const habit = summariesById.get(timer.habitId)?.habit;
    return habit === undefined ? [] : [{ timer, habit }];
  });
}

function ElapsedTime({ timer, colour }: { timer: Timer; colour: string }) {
  const elapsedSeconds = useElapsedSeconds(timer);
  return (
    <Text variant="metric" isTabular style={{ color: colour }}>
      {formatElapsedTime(elapsedSeconds)}
    </Text>
  );
}

function TimerCard({ timer, habit }: { timer: Timer; habit: Habit }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const palette = useHabitPalette(habit.colour);
  const isRunning = isTimerRunning(timer);
  const toggleTimer = useAppStore((state) => (isRunning ? state.pauseTimer : state.startTimer));

  return (
    <Card style={[styles.card, { backgroundColor: palette.tint, borderColor: palette.progress }]}>
      <Touchable
        accessibilityHint={t('timer.banner.openHint')}
        onPress={() => navigation.navigate('Timer', { habitId: habit.id })}
        style={styles.summary}
      >
        <Icon name="timer-outline" colour={palette.text} />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={1}>
            {habit.name}
          </Text>
          <Text variant="caption" tone="secondaryText">
            {t(isRunning ? 'timer.running' : 'timer.paused')}
          </Text>
        </View>
        <ElapsedTime timer={timer} colour={palette.text} />
      </Touchable>
      <IconButton
        icon={isRunning ? 'pause' : 'play'}
        label={t(isRunning ? 'timer.banner.pause' : 'timer.banner.resume', { name: habit.name })}
        colour={palette.onFill}
        backgroundColour={palette.solid}
        onPress={() => void toggleTimer(habit.id)}
      />
    </Card>
  );
}

export function TimerBanner(): ReactElement[] {
  return useDerivedState(listHabitTimers).map(({ timer, habit }) => (
    <TimerCard key={habit.id} timer={timer} habit={habit} />
  ));
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
