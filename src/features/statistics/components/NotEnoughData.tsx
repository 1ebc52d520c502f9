import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Square } from '../../../domain/squares';
import { MIN_DUE_DAY_COUNT } from '../../../domain/statistics';
import type { HabitSummary } from '../../../domain/summary';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { DaySquare } from '../../../shared/grid/DaySquare';
import { SPACING } from '../../../theme/tokens';

export function NotEnoughData({ summary }: { summary: HabitSummary }): ReactElement {
  const { t } = useLocalization();
  const { colour } = summary.habit;
  const dueDayCount = summary.statistics.totalDueDayCount;
  const isNewHabit = dueDayCount < MIN_DUE_DAY_COUNT;
  return (
    <Card>
      <EmptyState
        picture={<IconTile icon="chart-timeline-variant" colour={colour} size={64} />}
        title={t('statistics.notEnoughData.title')}
        message={
          isNewHabit
            ? t('statistics.notEnoughData.progress', { required: MIN_DUE_DAY_COUNT, dueDayCount })
            : t('statistics.notEnoughData.nothingDue')
        }
      >
        {isNewHabit && (
          <View style={styles.progress}>
            {range(MIN_DUE_DAY_COUNT).map((index) => (
              <DaySquare
                key={index}
                state={index < dueDayCount ? Square.Level4 : Square.Skipped}
                colour={colour}
                size={14}
              />
            ))}
          </View>
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: SPACING.xs },
});
