import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationContext';
import { useAppStore } from '../../store/AppContext';
import { Button } from './Button';

interface TimerButtonProps {
  habitId: string;
  /** Runs first. A result of false cancels the press. */
  onBeforeOpen?(): Promise<boolean>;
  style?: StyleProp<ViewStyle>;
}

/** Opens the habit's timer, and starts one if the habit has none. */
export function TimerButton({ habitId, onBeforeOpen, style }: TimerButtonProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const startTimer = useAppStore((state) => state.startTimer);
  const hasTimer = useAppStore(({ timers }) => timers.some((timer) => timer.habitId === habitId));

  async function openTimer() {
    if (onBeforeOpen && !(await onBeforeOpen())) return;
    navigation.navigate('Timer', { habitId });
    if (!hasTimer) await startTimer(habitId);
  }

  return (
    <Button
      label={t(hasTimer ? 'daySheet.openTimer' : 'daySheet.startTimer')}
      icon="timer-outline"
      variant="secondary"
      isCompact
      onPress={() => void openTimer()}
      style={style}
    />
  );
}
