import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toWallTime } from '../../../domain/localTime';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { ImportPreview } from '../../../services/backup/importPreview';
import { describeAdjustment } from '../../../services/backup/importText';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';
import { SOURCE_ICONS } from '../sourceIcons';
import { AdjustmentList } from './AdjustmentList';
import { RecordMetrics } from './RecordMetrics';

/** "Thu, 14 Jan 2027 · 09:41". `instant` is in epoch milliseconds. */
function describeInstant(
  { formatDay, formatTime }: Localization,
  instant: number,
  timeZone: string,
): string {
  const { day, minuteOfDay } = toWallTime(instant, timeZone);
  return `${formatDay(day, 'shortWithYear')} · ${formatTime(minuteOfDay)}`;
}

interface FileSummaryCardProps {
  fileName: string;
  preview: ImportPreview;
}

export function FileSummaryCard({ fileName, preview }: FileSummaryCardProps): ReactElement {
  const localization = useLocalization();
  const { clock } = useServices();
  const { t } = localization;
  const { source, exportedAt, part, adjustments } = preview.file;
  const subtitle =
    exportedAt === null
      ? fileName
      : describeInstant(localization, Date.parse(exportedAt), clock.getTimeZone());
  const adjustmentLines = [
    ...(part ? [t('backup.preview.part', { number: part.number, total: part.count })] : []),
    ...adjustments.map((adjustment) => describeAdjustment(localization, adjustment)),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile {...SOURCE_ICONS[source]} />
        <View style={styles.fill}>
          <Text variant="title">{t(`backup.sources.${source}.name`)}</Text>
          <Text variant="caption" tone="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </View>
      <RecordMetrics counts={preview} />
      <AdjustmentList lines={adjustmentLines} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
