import { type ComponentProps, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { en, es, registerTranslation, TimePicker } from 'react-native-paper-dates';

import { MINUTES_PER_HOUR } from '../../../domain/calendar';
import { toMinuteOfDay, toTimeText } from '../../../domain/localTime';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { PickerDialog } from '../../../shared/components/PickerDialog';
import { SPACING, TYPOGRAPHY } from '../../../theme/tokens';

registerTranslation('en', en);
registerTranslation('es', es);

interface ReminderTimePickerProps {
  /** `HH:mm`. */
  time: string;
  onConfirm(time: string): void;
  onDismiss(): void;
}

type PickerProps = ComponentProps<typeof TimePicker>;
type PickerChange = Parameters<PickerProps['onChange']>[0];

const NOON_HOUR = 12;
const HOURS_PER_DAY = 24;

/**
 * Returns the hour from 0 to 23 that the picker shows after `change`. The library reports a typed
 * 12 as noon even beside AM, which is why its own TimePickerModal is not used.
 */
function resolveHours(change: PickerChange, previousHours: number, is24Hour: boolean): number {
  const isPeriodSwitch = change.focused === 'hours';
  if (is24Hour || isPeriodSwitch) return change.hours % HOURS_PER_DAY;
  return (change.hours % NOON_HOUR) + (previousHours < NOON_HOUR ? 0 : NOON_HOUR);
}

export function ReminderTimePicker(props: ReminderTimePickerProps): ReactElement {
  const { time, onConfirm, onDismiss } = props;
  const { t, language, deviceLocale } = useLocalization();
  const [minuteOfDay, setMinuteOfDay] = useState(toMinuteOfDay(time));
  const [focusedPart, setFocusedPart] = useState<PickerProps['focused']>('hours');
  const [isTyping, setIsTyping] = useState(false);
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR);

  function handleChange(change: PickerChange) {
    const nextHours = resolveHours(change, hours, deviceLocale.uses24HourClock);
    setMinuteOfDay(Math.floor(nextHours * MINUTES_PER_HOUR + change.minutes));
    setFocusedPart(change.focused ?? focusedPart);
  }

  return (
    <PickerDialog
      title={t('editor.reminders.pickerTitle')}
      isTopAligned={isTyping}
      onDismiss={onDismiss}
    >
      <TimePicker
        locale={language}
        use24HourClock={deviceLocale.uses24HourClock}
        inputType={isTyping ? 'keyboard' : 'picker'}
        inputFontSize={TYPOGRAPHY.display.fontSize}
        hours={hours}
        minutes={minuteOfDay % MINUTES_PER_HOUR}
        focused={focusedPart}
        onFocusInput={setFocusedPart}
        onChange={handleChange}
      />
      <View style={styles.actions}>
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={t(isTyping ? 'editor.reminders.useClock' : 'editor.reminders.useKeyboard')}
          onPress={() => {
            Keyboard.dismiss();
            setIsTyping(!isTyping);
          }}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={onDismiss}
          style={styles.action}
        />
        <Button
          label={t('common.done')}
          isCompact
          onPress={() => onConfirm(toTimeText(minuteOfDay))}
          style={styles.action}
        />
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
