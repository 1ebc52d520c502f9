import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DayIndex, getWeekday } from '../../../domain/calendar';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { TabHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppStore } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { DayRing } from './DayRing';

interface TodayHeaderProps {
  day: DayIndex;
  hasHabits: boolean;
  onChangeDay(day: DayIndex): void;
}

interface DayArrowProps {
  direction: 'left' | 'right';
  label: string;
  onPress(): void;
}

const ARROW_SIZE = 20;

function DayArrow({ direction, label, onPress }: DayArrowProps) {
  const { secondaryText } = useColours();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.arrow}>
      <Icon name={`chevron-${direction}`} size={ARROW_SIZE} colour={secondaryText} />
    </Touchable>
  );
}

export function TodayHeader({ day, hasHabits, onChangeDay }: TodayHeaderProps): ReactElement {
  const { t, formatDay, formatWeekday } = useLocalization();
  const colours = useColours();
  const navigation = useNavigation();
  const today = useAppStore((state) => state.today);
  const isToday = day === today;
  const titles = [t('common.today'), t('common.yesterday')];

  const dateRow = (
    <View style={[styles.dateRow, hasHabits && styles.steppingDateRow]}>
      {hasHabits && (
        <DayArrow
          direction="left"
          label={t('today.previousDay')}
          onPress={() => onChangeDay(day - 1)}
        />
      )}
      <Text variant="caption" tone="secondaryText" numberOfLines={1} style={styles.date}>
        {formatDay(day, today - day < titles.length ? 'long' : 'date')}
      </Text>
      {!isToday && (
        <DayArrow
          direction="right"
          label={t('today.nextDay')}
          onPress={() => onChangeDay(day + 1)}
        />
      )}
    </View>
  );
  const actions = (
    <>
      {hasHabits && <DayRing day={day} />}
      {isToday ? (
        <IconButton
          icon="plus"
          label={t('today.addHabit')}
          colour={colours.onPrimary}
          backgroundColour={colours.primary}
          onPress={() => navigation.navigate('HabitEditor', {})}
        />
      ) : (
        <Button
          label={t('common.today')}
          accessibilityLabel={t('today.backToToday')}
          isCompact
          onPress={() => onChangeDay(today)}
        />
      )}
    </>
  );
  const title = titles[today - day] ?? upperFirst(formatWeekday(getWeekday(day), 'wide'));
  return <TabHeader title={title} overline={dateRow} actions={actions} />;
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  steppingDateRow: { marginLeft: -6 },
  date: { flexShrink: 1, pointerEvents: 'none' },
  // A full-size target that takes only the icon's room in the row.
  arrow: {
    padding: (MIN_TOUCH_SIZE - ARROW_SIZE) / 2,
    margin: -SPACING.md,
    marginVertical: -SPACING.md - 1,
  },
});
