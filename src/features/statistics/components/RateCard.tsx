import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRate, type Trend } from '../../../domain/statistics';
import type { HabitSummary } from '../../../domain/summary';
import { describeRate, TREND_ARROWS } from '../../../i18n/historyText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { TrendChart } from './TrendChart';

function describeTrend({ t }: Localization, { direction, points }: Trend) {
  if (points === null) {
    const text = t('statistics.trend.unknown');
    return { text, spokenText: text };
  }
  const pointsText = t('statistics.trend.points', { count: Math.round(Math.abs(points)) });
  return {
    text: direction === 'flat' ? t('statistics.trend.steady') : pointsText,
    spokenText: t(`statistics.trend.${direction}`, { points: pointsText }),
  };
}

/** A falling rate is grey, never red. */
function TrendBadge({ trend }: { trend: Trend }) {
  const styles = useStyles();
  const { text, spokenText } = describeTrend(useLocalization(), trend);
  const isUp = trend.direction === 'up';
  return (
    <View accessible aria-label={spokenText} style={[styles.badge, isUp && styles.risingBadge]}>
      <Text variant="action" tone={isUp ? 'accentText' : 'secondaryText'}>
        {TREND_ARROWS[trend.direction]} {text}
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
        <TrendBadge trend={statistics.trend} />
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
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.subtleFill,
  },
  risingBadge: { backgroundColor: colours.accentFill },
}));
