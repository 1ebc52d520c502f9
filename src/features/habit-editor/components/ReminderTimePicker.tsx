import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import { MINUTES_PER_HOUR } from '../../../domain/calendar';
import { toMinuteOfDay, toTimeText } from '../../../domain/localTime';
import { useLocalization } from '../../../i18n/LocalizationContext';

interface ReminderTimePickerProps {
  /** `HH:mm`. */
  time: string;
  onConfirm(time: string): void;
  onDismiss(): void;
}

const HOURS_PER_DAY = 24;
const CLOCK_DIALOG_WIDTH = 328;

export function ReminderTimePicker(props: ReminderTimePickerProps): ReactElement {
  const { time, onConfirm, onDismiss } = props;
  const { t, language, deviceLocale } = useLocalization();
  const { width } = useWindowDimensions();
  const minuteOfDay = toMinuteOfDay(time);
  return (
    <TimePickerModal
      visible
      animationType="fade"
      locale={language}
      use24HourClock={deviceLocale.uses24HourClock}
      defaultInputType={width < CLOCK_DIALOG_WIDTH ? 'keyboard' : 'picker'}
      label={t('editor.reminders.pickerTitle')}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.done')}
      hours={Math.floor(minuteOfDay / MINUTES_PER_HOUR)}
      minutes={minuteOfDay % MINUTES_PER_HOUR}
      onDismiss={onDismiss}
      // The picker can report midnight as hour 24.
      onConfirm={({ hours, minutes }) =>
        onConfirm(toTimeText((hours % HOURS_PER_DAY) * MINUTES_PER_HOUR + minutes))
      }
    />
  );
}
