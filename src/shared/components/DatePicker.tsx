import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type DayIndex,
  DAYS_PER_WEEK,
  fromDateParts,
  MAX_DATE,
  MIN_DATE,
  toDateParts,
  toDayIndex,
  type Weekday,
} from '../../domain/calendar';
import { useLocalization } from '../../i18n/LocalizationContext';
import { FIXED_SIZE_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useIosAnnouncement } from '../announcements';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { MonthCalendar } from './MonthCalendar';
import { Text } from './Text';

interface DatePickerProps {
  title: string;
  day: DayIndex;
  minDay?: DayIndex;
  maxDay?: DayIndex;
  firstWeekday: Weekday;
  onConfirm(day: DayIndex): void;
  onDismiss(): void;
}

const DIALOG_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * SPACING.xs;

const STEPS = {
  previousYear: { icon: 'chevron-double-left', monthCount: -12 },
  previousMonth: { icon: 'chevron-left', monthCount: -1 },
  nextMonth: { icon: 'chevron-right', monthCount: 1 },
  nextYear: { icon: 'chevron-double-right', monthCount: 12 },
} as const;

function getMonthStartDay(day: DayIndex, monthOffset = 0): DayIndex {
  const { year, month } = toDateParts(day);
  return fromDateParts({ year, month: month + monthOffset, dayOfMonth: 1 });
}

/** A month's calendar in a dialog. A tap on a day confirms it. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { title, day, firstWeekday, onConfirm, onDismiss } = props;
  const { minDay = toDayIndex(MIN_DATE), maxDay = toDayIndex(MAX_DATE) } = props;
  const { t, formatDay } = useLocalization();
  const [monthStartDay, setMonthStartDay] = useState(getMonthStartDay(day));
  const monthText = `${formatDay(monthStartDay, 'month')} ${toDateParts(monthStartDay).year}`;
  useIosAnnouncement(monthText);

  function renderStepButton(name: keyof typeof STEPS) {
    const { icon, monthCount } = STEPS[name];
    const targetDay = clamp(getMonthStartDay(monthStartDay, monthCount), minDay, maxDay);
    return (
      <IconButton
        icon={icon}
        label={t(`common.calendar.${name}`)}
        isDisabled={getMonthStartDay(targetDay) === monthStartDay}
        onPress={() => setMonthStartDay(getMonthStartDay(targetDay))}
      />
    );
  }

  return (
    <Dialog
      title={title}
      width={DIALOG_WIDTH}
      actions={[{ label: t('common.cancel'), variant: 'secondary', onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
        <View style={styles.steps}>
          {renderStepButton('previousYear')}
          {renderStepButton('previousMonth')}
          <Text
            variant="title"
            isCentred
            aria-live="polite"
            maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
            style={styles.month}
          >
            {monthText}
          </Text>
          {renderStepButton('nextMonth')}
          {renderStepButton('nextYear')}
        </View>
        <MonthCalendar
          monthStartDay={monthStartDay}
          selectedDay={day}
          selectableRange={{ firstDay: minDay, lastDay: maxDay }}
          firstWeekday={firstWeekday}
          onSelect={onConfirm}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Seven 44 dp columns fit a 320 dp screen only by reaching into the dialog's padding.
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.md },
  steps: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
