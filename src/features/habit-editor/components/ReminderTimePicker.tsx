import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Dialog } from '../../../shared/components/Dialog';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { FieldError } from '../../../shared/components/TextField';
import { FIXED_SIZE_FONT_SCALE } from '../../../theme/tokens';
import {
  createTimeInput,
  parseHour,
  parseMinute,
  parseTime,
  stepHour,
  stepMinute,
} from '../timeInput';
import { TimePartField } from './TimePartField';

interface ReminderTimePickerProps {
  /** `HH:mm`. */
  time: string;
  onConfirm(time: string): void;
  onDismiss(): void;
}

const DIALOG_WIDTH = 288;

export function ReminderTimePicker(props: ReminderTimePickerProps): ReactElement {
  const { time, onConfirm, onDismiss } = props;
  const { t, deviceLocale } = useLocalization();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [input, setInput] = useState(() => createTimeInput(time, deviceLocale.uses24HourClock));
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Errors wait for a second digit or for submission, since "0" is a prefix of the valid "07".
  const isHourInvalid = parseHour(input) === null && (isSubmitted || input.hourText.length > 1);
  const isMinuteInvalid =
    parseMinute(input) === null && (isSubmitted || input.minuteText.length > 1);
  const hourRange = input.period === null ? { first: 0, last: 23 } : { first: 1, last: 12 };

  function submitTime() {
    const parsedTime = parseTime(input);
    if (parsedTime === null) setIsSubmitted(true);
    else onConfirm(parsedTime);
  }

  return (
    <Dialog
      title={t('editor.reminders.pickerTitle')}
      width={DIALOG_WIDTH}
      isTopAligned={isKeyboardVisible}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onDismiss },
        { label: t('common.done'), onPress: submitTime },
      ]}
      onDismiss={onDismiss}
    >
      <View style={styles.fields}>
        <TimePartField
          label={t('editor.reminders.hour')}
          text={input.hourText}
          isInvalid={isHourInvalid}
          hasStepButtons={!isKeyboardVisible}
          onChangeText={(hourText) => setInput({ ...input, hourText })}
          onStep={(direction) => setInput(stepHour(input, direction))}
        />
        <Text aria-hidden variant="display" maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          :
        </Text>
        <TimePartField
          label={t('editor.reminders.minute')}
          text={input.minuteText}
          isInvalid={isMinuteInvalid}
          hasStepButtons={!isKeyboardVisible}
          onChangeText={(minuteText) => setInput({ ...input, minuteText })}
          onStep={(direction) => setInput(stepMinute(input, direction))}
        />
      </View>
      {isHourInvalid && <FieldError message={t('editor.reminders.hourError', hourRange)} />}
      {isMinuteInvalid && <FieldError message={t('editor.reminders.minuteError')} />}
      {input.period !== null && (
        <SegmentedControl
          label={t('editor.reminders.period')}
          options={[
            { value: 'am', label: t('editor.reminders.am') },
            { value: 'pm', label: t('editor.reminders.pm') },
          ]}
          value={input.period}
          onChange={(period) => setInput({ ...input, period })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
