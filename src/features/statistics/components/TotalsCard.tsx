import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTES_PER_HOUR } from '../../../domain/calendar';
import type { Habit } from '../../../domain/records';
import type { HabitSummary } from '../../../domain/summary';
import { computeTotals } from '../../../domain/totals';
import { describeStreak } from '../../../i18n/habitText';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Metrics } from '../../../shared/components/Metrics';
import { Text } from '../../../shared/components/Text';
import { SPACING } from '../../../theme/tokens';

/** A shorter total is shown in minutes, where whole hours would hide too much of it. */
const MIN_TOTAL_HOURS = 10;

function describeValueTotal({ t, formatNumber }: Localization, habit: Habit, total: number) {
  if (habit.goalType !== 'minutes') {
    const isSlipCount = habit.goalType === 'once';
    return {
      label: t(`statistics.totals.${isSlipCount ? 'slips' : 'count'}`),
      value: formatNumber(total),
    };
  }
  const hours = Math.floor(total / MINUTES_PER_HOUR);
  return {
    label: t('statistics.totals.time'),
    value:
      hours < MIN_TOTAL_HOURS
        ? t('statistics.totals.minutes', { minutes: total })
        : t('statistics.totals.hours', { hours }),
  };
}

export function TotalsCard({ summary }: { summary: HabitSummary }): ReactElement {
  const { habit, timeline, streaks } = summary;
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const totals = computeTotals(timeline);
  const isQuit = habit.mode === 'quit';
  const metDays = {
    label: t(isQuit ? 'statistics.totals.cleanDays' : 'statistics.totals.daysMet'),
    value: formatNumber(totals.metDayCount),
  };
  const valueTotal = describeValueTotal(localization, habit, totals.valueTotal);
  const bestStreak = {
    label: t('habitDetail.bestStreak'),
    value: describeStreak(localization, habit, streaks.best),
  };
  const rescues = {
    label: t('statistics.totals.rescues'),
    value: formatNumber(totals.rescuedDayCount),
  };
  const buildItems = [metDays, habit.goalType === 'once' ? bestStreak : valueTotal, rescues];
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {t('statistics.totals.title')}
      </Text>
      <Metrics items={isQuit ? [metDays, valueTotal, bestStreak] : buildItems} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
