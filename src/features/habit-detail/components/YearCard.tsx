import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import { computeSquares } from '../../../domain/squares';
import type { Timeline } from '../../../domain/timeline';
import { describeGridYear } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card, CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { useContentWidth } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import type { YearSelection } from '../../../shared/grid/useYearSelection';
import { YearExplorer } from '../../../shared/grid/YearExplorer';
import { YearSwitcher } from '../../../shared/grid/YearSwitcher';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

interface YearCardProps {
  timeline: Timeline;
  selection: YearSelection;
  noteDays: readonly DayIndex[] | undefined;
}

export const YearCard = memo(function YearCard(props: YearCardProps): ReactElement {
  const { timeline, selection, noteDays } = props;
  const { habit, today } = timeline;
  const { range, year } = selection;
  const navigation = useNavigation();
  const title = describeGridYear(useLocalization(), year);
  const width = useContentWidth() - CARD_HORIZONTAL_INSET;
  const squares = useMemo(() => computeSquares(timeline, range), [timeline, range]);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <YearSwitcher selection={selection} />
      </View>
      <YearExplorer
        label={`${habit.name}, ${title}`}
        range={range}
        squares={squares}
        colour={habit.colour}
        width={width}
        today={today}
        noteDays={noteDays}
        onPressDay={(day) => navigation.navigate('DaySheet', { habitId: habit.id, day })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  title: { flexShrink: 1 },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
