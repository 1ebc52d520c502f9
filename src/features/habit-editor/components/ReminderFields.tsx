import { union, without } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { toMinuteOfDay } from '../../../domain/localTime';
import { LIMITS } from '../../../domain/records';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { FieldError } from '../../../shared/components/TextField';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppStore } from '../../../store/AppContext';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimePicker } from './ReminderTimePicker';

interface ReminderFieldsProps {
  /** `HH:mm`, in order. */
  times: string[];
  hasTooMany: boolean;
  onChange(times: string[]): void;
  /** Called once the first reminder's permission prompt is answered, or was not needed. */
  onPermissionSettled(): void;
}

interface ReminderChipProps {
  time: string;
  onPress(): void;
  onRemove(): void;
}

/** The picker opens at the first of these that the habit does not have yet. */
const SUGGESTED_TIMES = ['09:00', '12:00', '15:00', '18:00', '21:00'];

function ReminderChip({ time, onPress, onRemove }: ReminderChipProps) {
  const styles = useStyles();
  const { t, formatTime } = useLocalization();
  const timeText = formatTime(toMinuteOfDay(time));
  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={t('editor.reminders.change', { time: timeText })}
        onPress={() => onPress()}
        style={styles.time}
      >
        <Text variant="label" isTabular>
          {timeText}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('editor.reminders.remove', { time: timeText })}
        hitSlop={{ right: SPACING.sm }}
        onPress={() => onRemove()}
        style={styles.remove}
      >
        <Icon name="close" size={18} />
      </Touchable>
    </View>
  );
}

export function ReminderFields(props: ReminderFieldsProps): ReactElement {
  const { times, hasTooMany, onChange, onPermissionSettled } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  const requestPermission = useAppStore((state) => state.requestNotificationPermission);
  const [pickerTime, setPickerTime] = useState<string | null>(null);

  function openPicker(time: string | undefined) {
    Keyboard.dismiss();
    setPickerTime(time ?? null);
  }

  // A suggested time is never among `times`, so the picker replaces only a chip that was tapped.
  function replaceTime(previousTime: string, time: string) {
    setPickerTime(null);
    onChange(union(without(times, previousTime), [time]).sort());
    if (times.length === 0) void requestPermission().then(onPermissionSettled);
  }

  return (
    <Section title={t('editor.reminders.title')}>
      <View style={styles.chips}>
        {times.map((time) => (
          <ReminderChip
            key={time}
            time={time}
            onPress={() => openPicker(time)}
            onRemove={() => onChange(without(times, time))}
          />
        ))}
        {times.length < LIMITS.reminderCount && (
          <Chip
            icon="plus"
            label={t('editor.reminders.add')}
            onPress={() => openPicker(without(SUGGESTED_TIMES, ...times)[0])}
          />
        )}
      </View>
      {hasTooMany && (
        <FieldError message={t('editor.errors.reminders', { count: LIMITS.reminderCount })} />
      )}
      {times.length > 0 && <PermissionNotice />}
      {pickerTime !== null && (
        <ReminderTimePicker
          time={pickerTime}
          onConfirm={(time) => replaceTime(pickerTime, time)}
          onDismiss={() => setPickerTime(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  time: { justifyContent: 'center', paddingLeft: SPACING.md },
  remove: { width: MIN_TOUCH_SIZE - SPACING.sm, alignItems: 'center', justifyContent: 'center' },
}));
