import { isNotNil } from 'es-toolkit';
import type { ReactElement } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { toDateParts } from '../../../domain/calendar';
import { computeTrendLine } from '../../../domain/statistics';
import type { Timeline } from '../../../domain/timeline';
import { describeRate } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { useContentWidth } from '../../../shared/components/Screen';
import { useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { TYPOGRAPHY } from '../../../theme/tokens';

const HEIGHT = 170;
/** The chart leaves this much blank space at its right edge, which the card's padding absorbs. */
const RIGHT_MARGIN = 12;
/** The y axis starts here, or at 0 if any rate is lower. A fitted axis would magnify noise. */
const DEFAULT_AXIS_MINIMUM = 0.4;

/** The 30-day rate that ends on each of the last 90 days. */
export function TrendChart({ timeline }: { timeline: Timeline }): ReactElement {
  const localization = useLocalization();
  const { t, formatDay, formatPercent } = localization;
  const colours = useColours();
  const { base } = useHabitPalette(timeline.habit.colour);
  const width = useContentWidth() - CARD_HORIZONTAL_INSET + RIGHT_MARGIN;
  // The chart's data type needs an index signature, which the `TrendPoint` interface lacks.
  const points = computeTrendLine(timeline).map(({ day, rate }) => ({ day, rate }));
  const rates = points.map(({ rate }) => rate).filter(isNotNil);
  const axisMinimum = rates.some((rate) => rate < DEFAULT_AXIS_MINIMUM) ? 0 : DEFAULT_AXIS_MINIMUM;

  function formatMonthLabel(day: number) {
    return toDateParts(day).dayOfMonth === 1 ? formatDay(day, 'month') : '';
  }

  return (
    <LineChart
      accessibilityLabel={t('statistics.trend.summary', {
        first: describeRate(localization, rates.at(0) ?? null),
        last: describeRate(localization, rates.at(-1) ?? null),
      })}
      data={points}
      xKey="day"
      series={[{ yKey: 'rate', color: base, strokeWidth: 2.5 }]}
      width={width}
      height={HEIGHT}
      curve="monotone"
      area
      areaFill={{ fromOpacity: 0.22, toOpacity: 0.03 }}
      showDots={false}
      selectedIndex={points.length - 1}
      activeDot={{ radius: 4.5, fill: base, stroke: colours.card, strokeWidth: 2 }}
      showHorizontalGridLines
      legend={false}
      yDomain={[axisMinimum, 1]}
      labelStrategy="show"
      formatXLabel={(day) => formatMonthLabel(Number(day))}
      formatYLabel={formatPercent}
      theme={{
        background: colours.card,
        plotBackground: colours.card,
        grid: colours.border,
        axis: colours.border,
        text: colours.text,
        mutedText: colours.secondaryText,
        typography: {
          fontFamily: TYPOGRAPHY.small.fontFamily,
          axisLabelSize: TYPOGRAPHY.small.fontSize,
        },
      }}
    />
  );
}
