import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Habit } from '../../../domain/records';
import { isTimerRunning, type Timer } from '../../../domain/timer';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { useAppStore } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';

/** At font scale 1. The buttons stack when two of this width do not fit. */
const MIN_BUTTON_WIDTH = 136;

interface TimerControlsProps {
  habit: Habit;
  timer: Timer | undefined;
  /** Called once Finish has paused the timer. */
  onReview(): void;
}

export function TimerControls({ habit, timer, onReview }: TimerControlsProps): ReactElement {
  const { t } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const startTimer = useAppStore((state) => state.startTimer);
  const pauseTimer = useAppStore((state) => state.pauseTimer);

  async function handleFinish() {
    if (await pauseTimer(habit.id)) onReview();
  }

  if (timer === undefined) {
    return (
      <Button
        label={t('timer.start')}
        icon="play"
        colour={habit.colour}
        onPress={() => void startTimer(habit.id)}
      />
    );
  }
  const isRunning = isTimerRunning(timer);
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      <Button
        label={t(isRunning ? 'timer.pause' : 'timer.resume')}
        icon={isRunning ? 'pause' : 'play'}
        variant="secondary"
        onPress={() => void (isRunning ? pauseTimer : startTimer)(habit.id)}
        style={buttonStyle}
      />
      <Button
        label={t('timer.finish')}
        icon="check"
        colour={habit.colour}
        onPress={handleFinish}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
