import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRate } from '../../../domain/statistics';
import type { HabitSummary } from '../../../domain/summary';
import { describeStreak } from '../../../i18n/habitText';
import { describeRate, TREND_ARROWS } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Metrics } from '../../../shared/components/Metrics';
import { useIsNarrow } from '../../../shared/components/Screen';
import { Touchable } from '../../../shared/components/Touchable';
import { useColours } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

/** The streaks and the 90-day rate. The whole card leads to Statistics. */
export const StreaksCard = memo(function StreaksCard(props: {
  summary: HabitSummary;
}): ReactElement {
  const { habit, streaks, statistics } = props.summary;
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { secondaryText } = useColours();
  const isNarrow = useIsNarrow();
  const { direction } = statistics.trend;
  // Without its word, as Statistics shows it, the sign of a flat trend reads as an equation.
  const trendText = direction === 'flat' ? '' : ` ${TREND_ARROWS[direction]}`;
  const rateText = statistics.hasEnoughData
    ? describeRate(localization, getRate(statistics)) + trendText
    : t('habitDetail.noRateYet');
  const items = [
    {
      label: t('habitDetail.currentStreak'),
      value: describeStreak(localization, habit, streaks.current),
    },
    {
      label: t('habitDetail.bestStreak'),
      value: describeStreak(localization, habit, streaks.best),
    },
    { label: t('statistics.title'), value: rateText },
  ];

  return (
    <Touchable
      aria-label={items.map(({ label, value }) => `${label}: ${value}`).join('. ')}
      onPress={() => navigation.navigate('Statistics', { habitId: habit.id })}
    >
      <Card
        importantForAccessibility="no-hide-descendants"
        style={[styles.card, isNarrow && styles.narrowCard]}
      >
        <Metrics items={items} />
        <Icon name="chevron-right" size={20} colour={secondaryText} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  // Puts the chevron on the last of the stacked lines, which names Statistics.
  narrowCard: { alignItems: 'flex-end', gap: SPACING.xs },
});
