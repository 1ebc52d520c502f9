import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationContext';
import { Button } from './Button';

interface TimerButtonProps {
  habitId: string;
  hasTimer: boolean;
  onStart(habitId: string): Promise<unknown>;
  /** Runs first. A result of false cancels the press. */
  onBeforeOpen?(): Promise<boolean>;
  style?: StyleProp<ViewStyle>;
}

/** Opens the habit's timer, and starts one if the habit has none. */
export function TimerButton(props: TimerButtonProps): ReactElement {
  const { habitId, hasTimer, onStart, onBeforeOpen, style } = props;
  const { t } = useLocalization();
  const navigation = useNavigation();

  async function openTimer() {
    if (onBeforeOpen && !(await onBeforeOpen())) return;
    navigation.navigate('Timer', { habitId });
    if (!hasTimer) await onStart(habitId);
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
