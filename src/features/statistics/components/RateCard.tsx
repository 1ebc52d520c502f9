import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRate, type Trend } from '../../../domain/statistics';
import type { HabitSummary } from '../../../domain/summary';
import { describeRate, TREND_ARROWS } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { TrendChart } from './TrendChart';

/** A falling rate is grey, never red. */
function TrendBadge({ direction, points }: Trend) {
  const styles = useStyles();
  const { t } = useLocalization();
  const pointsText = t('statistics.trend.points', { count: Math.round(Math.abs(points ?? 0)) });
  const isUp = direction === 'up';
  return (
    <View
      accessible
      aria-label={t(`statistics.trend.${direction}`, { points: pointsText })}
      style={[styles.badge, isUp && styles.risingBadge]}
    >
      <Text variant="action" tone={isUp ? 'accentText' : 'secondaryText'}>
        {TREND_ARROWS[direction]} {direction === 'flat' ? t('statistics.trend.steady') : pointsText}
      </Text>
    </View>
  );
}

export function RateCard({ summary }: { summary: HabitSummary }): ReactElement {
  const { statistics, timeline } = summary;
  const { metDayCount, dueDayCount } = statistics;
  const styles = useStyles();
  const localization = useLocalization();
  const { t } = localization;
  return (
    <Card>
      <Text role="heading" variant="caption" tone="secondaryText">
        {t('statistics.rate')}
      </Text>
      <View style={styles.row}>
        <Text variant="display">{describeRate(localization, getRate(statistics))}</Text>
        <TrendBadge {...statistics.trend} />
      </View>
      <Text variant="caption" tone="secondaryText">
        {t('statistics.dueDays', { metDayCount, count: dueDayCount })}
      </Text>
      <TrendChart timeline={timeline} />
      <Text variant="small" tone="secondaryText">
        {t('statistics.trend.footnote')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.subtleFill,
  },
  risingBadge: { backgroundColor: colours.accentFill },
}));
