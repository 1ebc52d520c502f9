import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  type DayIndex,
  type DayRange,
  DAYS_PER_WEEK,
  getWeekStartDay,
  listWeekdays,
  toDateParts,
  type Weekday,
} from '../../domain/calendar';
import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthCalendarProps {
  monthStartDay: DayIndex;
  selectedDay: DayIndex;
  selectableRange: DayRange;
  firstWeekday: Weekday;
  onSelect(day: DayIndex): void;
}

/** The most weeks that a month touches. Always drawing them keeps the height constant. */
const WEEK_COUNT = 6;

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { monthStartDay, selectedDay, selectableRange, firstWeekday, onSelect } = props;
  const styles = useStyles();
  const { formatDay, formatWeekday } = useLocalization();
  const originDay = getWeekStartDay(monthStartDay, firstWeekday);
  const weeks = chunk(range(originDay, originDay + WEEK_COUNT * DAYS_PER_WEEK), DAYS_PER_WEEK);

  function renderDay(day: DayIndex) {
    const { month, dayOfMonth } = toDateParts(day);
    if (month !== toDateParts(monthStartDay).month) return <View key={day} style={styles.cell} />;
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        aria-label={formatDay(day, 'longWithYear')}
        aria-selected={isSelected}
        disabled={day < selectableRange.firstDay || day > selectableRange.lastDay}
        onPress={() => onSelect(day)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Text
          variant="row"
          tone={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            tone="secondaryText"
            isCentred
            maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} testID="calendar-week" style={styles.row}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  selected: { backgroundColor: colours.primary },
}));
