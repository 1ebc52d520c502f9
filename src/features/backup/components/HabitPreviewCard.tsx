import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGoal, describeSchedule, describeStreak } from '../../../i18n/habitText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportMode } from '../../../services/backup/importPlan';
import type { HabitPreview } from '../../../services/backup/importPreview';
import { describeAdjustment } from '../../../services/backup/importText';
import { Card, CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { getHabitIcon, Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { useContentWidth } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { PastYearGrid } from '../../../shared/grid/PastYearGrid';
import { useAppStore } from '../../../store/AppContext';
import { useColours, useHabitPalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { AdjustmentList } from './AdjustmentList';

interface HabitPreviewCardProps {
  preview: HabitPreview;
  mode: ImportMode;
}

/** A habit as the import will leave it. */
export function HabitPreviewCard({ preview, mode }: HabitPreviewCardProps): ReactElement {
  const localization = useLocalization();
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const gridWidth = useContentWidth() - CARD_HORIZONTAL_INSET;
  const { habit, timeline, streaks } = preview.summaries[mode];
  const { base } = useHabitPalette(habit.colour);
  const { skippedOutline } = useColours();

  const { t } = localization;
  const captions = [
    describeGoal(localization, habit, habit),
    describeSchedule(localization, habit, firstWeekday),
    ...(habit.archived ? [t('backup.preview.archived')] : []),
    ...(preview.isStored && habit.deletedAt === null ? [t('backup.preview.alreadyHere')] : []),
  ];
  const adjustmentLines = [
    ...(habit.deletedAt === null ? [] : [t('backup.preview.staysDeleted')]),
    ...preview.adjustments.map((adjustment) => describeAdjustment(localization, adjustment)),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={getHabitIcon(habit)} colour={habit.colour} />
        <View style={styles.fill}>
          <Text variant="title">{habit.name}</Text>
          <Text variant="caption" tone="secondaryText">
            {captions.join(' · ')}
          </Text>
        </View>
      </View>
      <PastYearGrid timeline={timeline} firstWeekday={firstWeekday} width={gridWidth} />
      <View style={styles.streaks}>
        <Icon name="fire" size={16} colour={streaks.current > 0 ? base : skippedOutline} />
        <Text variant="label" style={styles.fill}>
          {t('backup.preview.streaks', {
            current: describeStreak(localization, habit, streaks.current),
            best: describeStreak(localization, habit, streaks.best),
          })}
        </Text>
      </View>
      <AdjustmentList lines={adjustmentLines} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  streaks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
