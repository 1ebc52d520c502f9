import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK } from '../../../domain/calendar';
import type { GridRange } from '../../../domain/gridRange';
import { computeSquares } from '../../../domain/squares';
import { getRate, tallyPeriods } from '../../../domain/statistics';
import type { Timeline } from '../../../domain/timeline';
import { computeTotals, getBestStreakIn } from '../../../domain/totals';
import { describeStreak } from '../../../i18n/habitText';
import { describeRate } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Card, CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { getHabitIcon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Metrics } from '../../../shared/components/Metrics';
import { Text } from '../../../shared/components/Text';
import { MonthLabels } from '../../../shared/grid/GridLabels';
import { getPitch } from '../../../shared/grid/gridPaths';
import type { YearSelection } from '../../../shared/grid/useYearSelection';
import { YearGrid } from '../../../shared/grid/YearGrid';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

const MARGIN = SPACING.lg;

interface ShareCardProps {
  timeline: Timeline;
  selection: YearSelection;
  width: number;
}

/** Splits `range` into two of equal width, which doubles the size of their squares. */
function splitRange(range: GridRange): GridRange[] {
  const columnCount = Math.ceil(range.columnCount / 2);
  const middleDay = range.originDay + columnCount * DAYS_PER_WEEK;
  return [
    { ...range, columnCount, lastDay: middleDay - 1 },
    { ...range, columnCount, originDay: middleDay, firstDay: middleDay },
  ];
}

/** The picture of a habit's year that is shared. It shows no notes. */
export function ShareCard({ timeline, selection, width }: ShareCardProps): ReactElement {
  const { habit } = timeline;
  const { range, year } = selection;
  const localization = useLocalization();
  const { t, formatDay, formatNumber } = localization;
  const palette = useHabitPalette(habit.colour);
  const gridWidth = width - 2 * MARGIN - CARD_HORIZONTAL_INSET;
  const metrics = [
    {
      label: t(habit.mode === 'quit' ? 'statistics.totals.cleanDays' : 'statistics.totals.daysMet'),
      value: formatNumber(computeTotals(timeline, range).metDayCount),
    },
    {
      label: t('habitDetail.bestStreak'),
      value: describeStreak(localization, habit, getBestStreakIn(timeline, range)),
    },
    {
      label: t('habitDetail.share.rate'),
      value: describeRate(localization, getRate(tallyPeriods(timeline, range))),
    },
  ];

  return (
    <View style={[styles.background, { width, backgroundColor: palette.fill }]}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon={getHabitIcon(habit)} colour={habit.colour} />
          <View style={styles.titles}>
            <Text variant="header">{habit.name}</Text>
            <Text variant="caption" tone="secondaryText">
              {year ?? t('habitDetail.share.yearTo', { date: formatDay(range.lastDay, 'date') })}
            </Text>
          </View>
        </View>
        {splitRange(range).map((half) => (
          <View key={half.originDay} aria-hidden>
            <MonthLabels range={half} pitch={getPitch(half.columnCount, gridWidth)} />
            <YearGrid
              range={half}
              squares={computeSquares(timeline, half)}
              colour={habit.colour}
              width={gridWidth}
            />
          </View>
        ))}
        <Metrics items={metrics} />
      </Card>
      <View style={styles.brand}>
        <AppLogo size={22} />
        <Text variant="action" style={{ color: palette.onFill }}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { gap: SPACING.md, padding: MARGIN },
  card: { gap: SPACING.md, borderColor: 'transparent' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
