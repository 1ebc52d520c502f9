import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { SyncProgress, SyncStatus } from '../../../services/sync/syncState';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { SYNC_STATUS_TILES } from '../../../shared/syncStatusTiles';
import { useAppStore } from '../../../store/AppContext';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { FIXED_WIDTH_FONT_SCALE, RADIUS, SPACING } from '../../../theme/tokens';
import { useAccountName } from '../hooks/useAccountName';

function describeProgress(progress: SyncProgress | null, { t, formatNumber }: Localization) {
  if (progress === null) return t('sync.progress.starting');
  const completed = formatNumber(progress.completedCount);
  return progress.phase === 'download'
    ? t('sync.progress.download', { count: progress.completedCount, amount: completed })
    : t('sync.progress.upload', { completed, total: formatNumber(progress.totalCount) });
}

function describeStatus(status: SyncStatus, account: string, localization: Localization): string {
  const { t } = localization;
  switch (status.kind) {
    case 'idle':
      return t('sync.idleMessage');
    case 'syncing':
      return describeProgress(status.progress, localization);
    case 'offline':
      return t('sync.offlineMessage');
    case 'error':
      return t('sync.errorMessage', { cause: t(`sync.errorCause.${status.cause}`, { account }) });
    case 'off':
      return t(`sync.offReason.${status.reason}`, { account });
  }
}

function DetailRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.detailRow}>
      <Text tone="secondaryText">{label}</Text>
      <Text variant="row" isTabular>
        {value}
      </Text>
    </View>
  );
}

/** `children` holds what the user can do about the status. */
export function StatusCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const account = useAccountName();
  const { status, pendingCount } = useAppStore((state) => state.sync);
  const lastSync = useAppStore((state) => state.describeLastSync());
  const progress = status.kind === 'syncing' ? status.progress : null;
  // A download has no total, since counting the documents would cost reads.
  const share =
    progress?.phase === 'upload' ? progress.completedCount / progress.totalCount : undefined;
  const isOff = status.kind === 'off';

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile {...SYNC_STATUS_TILES[status.kind]} size={64} />
        <Text
          role="heading"
          aria-live="polite"
          variant="metric"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
          isCentred
          style={styles.title}
        >
          {t(`sync.status.${status.kind}`)}
        </Text>
        <Text tone="secondaryText" isCentred>
          {describeStatus(status, account, localization)}
        </Text>
      </View>
      {status.kind === 'syncing' && (
        <View>
          <ProgressBar
            aria-label={t('sync.status.syncing')}
            progress={share}
            indeterminate={share === undefined}
            color={SYNC_STATUS_TILES.syncing.colour}
            style={styles.progressBar}
          />
        </View>
      )}
      {children}
      {(!isOff || lastSync !== null) && (
        <View style={styles.details}>
          <DetailRow label={t('sync.lastSync')} value={lastSync ?? t('sync.never')} />
          {!isOff && (
            <DetailRow label={t('sync.changesWaiting')} value={formatNumber(pendingCount)} />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  title: { marginTop: SPACING.sm },
  progressBar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colours.subtleFill },
  details: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
