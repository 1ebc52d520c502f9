import { sortBy, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekdays } from '../../../domain/calendar';
import { isPerWeek } from '../../../domain/goals';
import { getRate } from '../../../domain/statistics';
import type { HabitSummary } from '../../../domain/summary';
import { describeRate } from '../../../i18n/historyText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { useHabitPalette } from '../../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, SPACING } from '../../../theme/tokens';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 8;

function describeWeekdays({ t, formatWeekday }: Localization, { habit, statistics }: HabitSummary) {
  if (isPerWeek(habit))
    return t(`statistics.weekdays.${habit.mode === 'quit' ? 'cleanDays' : 'checkIns'}`);
  const { weakestWeekday } = statistics;
  return weakestWeekday === null
    ? t('statistics.weekdays.noWeakest')
    : t('statistics.weekdays.weakest', { weekday: formatWeekday(weakestWeekday, 'wide') });
}

/** A bar is the weekday's rate or, for a per-week habit, its check-ins relative to the most. */
function listBars(localization: Localization, { habit, statistics }: HabitSummary) {
  const tallies = statistics.weekdayTallies;
  const maxCount = Math.max(1, ...tallies.map((tally) => tally.metDayCount));
  return tallies.map((tally) => {
    const { weekday, metDayCount } = tally;
    if (isPerWeek(habit))
      return { weekday, share: metDayCount / maxCount, text: String(metDayCount) };
    const share = getRate(tally);
    return { weekday, share, text: describeRate(localization, share) };
  });
}

export function WeekdayCard({ summary }: { summary: HabitSummary }): ReactElement {
  const localization = useLocalization();
  const { t, formatWeekday } = localization;
  const palette = useHabitPalette(summary.habit.colour);
  const { weakestWeekday } = summary.statistics;
  const weekdays = listWeekdays(useAppStore((state) => state.firstWeekday));
  const bars = sortBy(listBars(localization, summary), [
    ({ weekday }) => weekdays.indexOf(weekday),
  ]);
  const spokenSummary = bars
    .map(
      ({ weekday, share, text }) =>
        `${formatWeekday(weekday, 'wide')} ${share === null ? t('statistics.weekdays.notDue') : text}`,
    )
    .join(', ');

  return (
    <Card>
      <Text role="heading" variant="title">
        {t('statistics.weekdays.title')}
      </Text>
      <Text variant="caption" tone="secondaryText">
        {describeWeekdays(localization, summary)}
      </Text>
      <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
        {bars.map(({ weekday, share, text }) => {
          const isWeakest = weekday === weakestWeekday;
          const labelProps = {
            variant: isWeakest ? 'badge' : 'small',
            tone: isWeakest ? 'text' : 'secondaryText',
            numberOfLines: 1,
            maxFontSizeMultiplier: FIXED_SIZE_FONT_SCALE,
            adjustsFontSizeToFit: true,
          } as const;
          const height = Math.max((share ?? 0) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
          const fill = isWeakest || weakestWeekday === null ? palette.base : palette.progress;
          return (
            <View key={weekday} style={styles.column}>
              <Text {...labelProps}>{text}</Text>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: share === null ? palette.tint : fill },
                ]}
              />
              <Text {...labelProps}>{upperFirst(formatWeekday(weekday, 'abbreviated'))}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '80%', borderRadius: BAR_RADIUS },
});
