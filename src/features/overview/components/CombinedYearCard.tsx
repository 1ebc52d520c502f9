import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import type { GridRange } from '../../../domain/gridRange';
import { computeOverviewSquares, countOverview } from '../../../domain/overview';
import type { Timeline } from '../../../domain/timeline';
import { computeOverviewTotals } from '../../../domain/totals';
import { describeRate } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card, CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { Metrics } from '../../../shared/components/Metrics';
import { useContentWidth } from '../../../shared/components/Screen';
import { YearExplorer } from '../../../shared/grid/YearExplorer';
import { SPACING, SWATCHES } from '../../../theme/tokens';

interface CombinedYearCardProps {
  timelines: readonly Timeline[];
  range: GridRange;
  today: DayIndex;
  yearText: string;
}

/** All habits in one grid, where a square's shade is the share of due habits that were met. */
export const CombinedYearCard = memo(function CombinedYearCard(
  props: CombinedYearCardProps,
): ReactElement {
  const { timelines, range, today, yearText } = props;
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const navigation = useNavigation();
  const width = useContentWidth() - CARD_HORIZONTAL_INSET;
  const counts = countOverview(timelines, range);
  const totals = computeOverviewTotals(timelines, counts, range);

  return (
    <Card style={styles.card}>
      <Metrics
        items={[
          { label: t('overview.goalsMet'), value: describeRate(localization, totals.rate) },
          { label: t('overview.completeDays'), value: formatNumber(totals.completeDayCount) },
          { label: t('overview.squares'), value: formatNumber(totals.metSquareCount) },
        ]}
      />
      <YearExplorer
        label={`${t('overview.allHabits')}, ${yearText}`}
        range={range}
        squares={computeOverviewSquares(counts, range, today)}
        colour={SWATCHES.green}
        width={width}
        today={today}
        onPressDay={(day) => navigation.navigate('OverviewDay', { day })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
