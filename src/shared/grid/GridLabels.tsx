import { range as listIntegers } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, getWeekday, listWeekdays, toDateParts } from '../../domain/calendar';
import type { GridRange } from '../../domain/gridRange';
import { useLocalization } from '../../i18n/LocalizationContext';
import { FIXED_SIZE_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../components/Text';
import { MONTH_LABELS_HEIGHT } from './explorerLayout';
import { GRID_PITCH, SQUARE_SIDE } from './gridPaths';

const MONTH_LABEL_WIDTH = 30;

interface LabelsProps {
  range: GridRange;
  pitch: number;
}

/** Names each month above the column that holds its first day. */
export const MonthLabels = memo(function MonthLabels({ range, pitch }: LabelsProps): ReactElement {
  const { formatDay } = useLocalization();
  const maxLeft = range.columnCount * pitch - MONTH_LABEL_WIDTH;
  const labels = listIntegers(range.columnCount).flatMap((column) => {
    const firstDay = Math.max(range.originDay + column * DAYS_PER_WEEK, range.firstDay);
    const lastDay = Math.min(range.originDay + (column + 1) * DAYS_PER_WEEK - 1, range.lastDay);
    const hasMonthStart = toDateParts(lastDay).dayOfMonth <= lastDay - firstDay + 1;
    return hasMonthStart ? [{ day: lastDay, left: Math.min(column * pitch, maxLeft) }] : [];
  });
  return (
    <View style={styles.months}>
      {labels.map(({ day, left }) => (
        <Text
          key={day}
          variant="small"
          tone="secondaryText"
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
          numberOfLines={1}
          style={[styles.month, { left }]}
        >
          {formatDay(day, 'month')}
        </Text>
      ))}
    </View>
  );
});

/** Names the rows of a grid, inside a parent that is as high as the grid. */
export const WeekdayLabels = memo(function WeekdayLabels({
  range,
  pitch,
}: LabelsProps): ReactElement {
  const { formatWeekday } = useLocalization();
  const height = (pitch * SQUARE_SIDE) / GRID_PITCH;
  return (
    <View testID="weekday-labels" style={styles.weekdays}>
      {listWeekdays(getWeekday(range.originDay)).map((weekday) => (
        <View key={weekday} style={[styles.weekday, { height }]}>
          <Text variant="small" tone="secondaryText" maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
            {formatWeekday(weekday, 'narrow')}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  months: { height: MONTH_LABELS_HEIGHT },
  month: { position: 'absolute' },
  weekdays: { flex: 1, justifyContent: 'space-between' },
  weekday: { justifyContent: 'center' },
});
