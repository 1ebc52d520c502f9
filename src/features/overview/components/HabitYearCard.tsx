import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridRange } from '../../../domain/gridRange';
import { computeSquares } from '../../../domain/squares';
import { getRate, tallyPeriods } from '../../../domain/statistics';
import type { Timeline } from '../../../domain/timeline';
import { describeRate } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card, CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { getHabitIcon, Icon } from '../../../shared/components/Icon';
import { useContentWidth } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { YearGrid } from '../../../shared/grid/YearGrid';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

interface HabitYearCardProps {
  timeline: Timeline;
  range: GridRange;
}

export const HabitYearCard = memo(function HabitYearCard(props: HabitYearCardProps): ReactElement {
  const { timeline, range } = props;
  const { habit } = timeline;
  const localization = useLocalization();
  const navigation = useNavigation();
  const { base } = useHabitPalette(habit.colour);
  const width = useContentWidth() - CARD_HORIZONTAL_INSET;
  const rateText = describeRate(localization, getRate(tallyPeriods(timeline, range)));
  const archivedText = habit.archived && localization.t('habitDetail.archived.title');

  return (
    <Touchable
      aria-label={[habit.name, archivedText, rateText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Icon name={getHabitIcon(habit)} size={20} colour={base} />
          <View style={styles.name}>
            <Text variant="title" numberOfLines={2}>
              {habit.name}
            </Text>
            {archivedText && (
              <Text variant="caption" tone="secondaryText">
                {archivedText}
              </Text>
            )}
          </View>
          <Text variant="caption" tone="secondaryText" isTabular>
            {rateText}
          </Text>
        </View>
        <YearGrid
          range={range}
          squares={computeSquares(timeline, range)}
          colour={habit.colour}
          width={width}
        />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchable: { marginBottom: SPACING.md },
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
