import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type DayIndex, getWeekday } from '../../../domain/calendar';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { announceOnIos } from '../../../shared/announcements';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { TabHeader, useIsNarrow } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { FIXED_WIDTH_FONT_SCALE, SPACING } from '../../../theme/tokens';
import { DayRing } from './DayRing';

interface TodayHeaderProps {
  day: DayIndex;
  hasHabits: boolean;
  onChangeDay(day: DayIndex): void;
}

export function TodayHeader({ day, hasHabits, onChangeDay }: TodayHeaderProps): ReactElement {
  const { t, formatDay, formatWeekday } = useLocalization();
  const colours = useColours();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const today = useAppStore((state) => state.today);
  const isToday = day === today;
  const relativeTitle = [t('common.today'), t('common.yesterday')].at(today - day);
  const title = relativeTitle ?? upperFirst(formatWeekday(getWeekday(day), 'wide'));

  function renderDayButton(direction: 'left' | 'right', label: string, targetDay: DayIndex) {
    return (
      <IconButton
        icon={`chevron-${direction}`}
        label={label}
        colour={colours.secondaryText}
        backgroundColour={colours.subtleFill}
        onPress={() => {
          onChangeDay(targetDay);
          announceOnIos(formatDay(targetDay, 'long'));
        }}
      />
    );
  }

  const date = (
    <Text
      variant="caption"
      tone="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
      aria-live="polite"
    >
      {formatDay(day, relativeTitle === undefined ? 'date' : 'long')}
    </Text>
  );
  // On a narrow screen, the longer title of a past day needs the ring's room.
  const showsRing = hasHabits && (isToday || !isNarrow);
  const actions = (
    <>
      {showsRing && <DayRing day={day} />}
      {hasHabits && renderDayButton('left', t('common.calendar.previousDay'), day - 1)}
      {isToday ? (
        <IconButton
          icon="plus"
          label={t('today.addHabit')}
          colour={colours.onPrimary}
          backgroundColour={colours.primary}
          onPress={() => navigation.navigate('HabitEditor', {})}
        />
      ) : (
        renderDayButton('right', t('common.calendar.nextDay'), day + 1)
      )}
    </>
  );

  return (
    <>
      <TabHeader title={title} overline={date} actions={actions} />
      {!isToday && (
        <Button
          label={t('today.backToToday')}
          icon="calendar-today"
          variant="secondary"
          isCompact
          onPress={() => onChangeDay(today)}
          style={styles.backButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
