import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DayIndex, MAX_DATE, MIN_DATE, toDateParts, toDayIndex } from '../../domain/calendar';
import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
import { useIosAnnouncement } from '../announcements';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DayHeaderProps {
  day: DayIndex;
  today: DayIndex;
  subtitle: string;
  onChangeDay(day: DayIndex): void;
}

/** The title of a sheet about one day, between arrows to the previous and the next day. */
export function DayHeader({ day, today, subtitle, onChangeDay }: DayHeaderProps): ReactElement {
  const { t, formatDay } = useLocalization();
  const isCurrentYear = toDateParts(day).year === toDateParts(today).year;
  const title = formatDay(day, isCurrentYear ? 'long' : 'shortWithYear');
  useIosAnnouncement(`${title}, ${subtitle}`);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.calendar.previousDay')}
        isDisabled={day <= toDayIndex(MIN_DATE)}
        onPress={() => onChangeDay(day - 1)}
      />
      <View aria-live="polite" style={styles.titles}>
        <Text role="heading" variant="header" isCentred>
          {title}
        </Text>
        <Text variant="caption" tone="secondaryText" isCentred>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('common.calendar.nextDay')}
        isDisabled={day >= toDayIndex(MAX_DATE)}
        onPress={() => onChangeDay(day + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  titles: { flex: 1 },
});
