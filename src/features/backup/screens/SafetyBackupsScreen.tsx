import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { toWallTime } from '../../../domain/localTime';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { BYTES_PER_MEGABYTE } from '../../../services/backup/fileLimits';
import { KEPT_BACKUP_COUNT, type SafetyBackup } from '../../../services/backup/safetyBackups';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import { Introduction } from '../components/Introduction';
import { StatusTile } from '../components/StatusTile';

const BYTES_PER_KILOBYTE = 1000;

const SECTIONS = [
  { kind: 'import', icon: 'tray-arrow-down', colour: SWATCHES.violet },
  { kind: 'daily', icon: 'history', colour: SWATCHES.green },
] as const;

function describeSize({ t, formatNumber }: Localization, byteCount: number): string {
  const megabytes = Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1));
  return megabytes >= 1
    ? t('backup.safety.megabytes', { size: formatNumber(megabytes) })
    : t('backup.safety.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) });
}

function describeBackup(localization: Localization, backup: SafetyBackup, timeZone: string) {
  const { t, formatDay, formatTime } = localization;
  const { day, minuteOfDay } = toWallTime(backup.createdAt, timeZone);
  const details = [
    formatTime(minuteOfDay),
    t('backup.counts.habits', { count: backup.habitCount }),
    describeSize(localization, backup.byteCount),
  ];
  return { title: formatDay(day, 'shortWithYear'), subtitle: details.join(' · ') };
}

interface BackupListProps {
  backups: SafetyBackup[];
  onOpen(name: string): void;
}

function BackupList({ backups, onOpen }: BackupListProps) {
  const localization = useLocalization();
  const timeZone = useServices().clock.getTimeZone();
  const { t } = localization;
  const sections = SECTIONS.filter(({ kind }) => backups.some((backup) => backup.kind === kind));
  return (
    <>
      <Introduction
        title={t('backup.safety.headline')}
        message={t('backup.safety.intro', { keptCount: KEPT_BACKUP_COUNT })}
      />
      {sections.map(({ kind, icon, colour }) => (
        <ListSection key={kind} title={t(`backup.safety.${kind}`)}>
          {backups
            .filter((backup) => backup.kind === kind)
            .map((backup) => (
              <ListRow
                key={backup.name}
                {...describeBackup(localization, backup, timeZone)}
                icon={icon}
                iconColour={colour}
                onPress={() => onOpen(backup.name)}
              />
            ))}
        </ListSection>
      ))}
      <Notice title={t('backup.safety.deviceOnly')} message={t('backup.safety.deviceOnlyHint')} />
    </>
  );
}

export function SafetyBackupsScreen({ navigation }: ScreenProps<'SafetyBackups'>): ReactElement {
  const { t } = useLocalization();
  const { backup } = useServices();
  const {
    data: backups,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['safetyBackups'],
    queryFn: backup.listSafetyBackups,
    // A restore adds a backup, so the list is read again on coming back.
    enabled: useIsFocused(),
    gcTime: 0,
    retry: false,
  });

  function renderContent() {
    if (isError) {
      return (
        <EmptyState
          picture={<StatusTile icon="alert-circle-outline" kind="error" />}
          title={t('backup.safety.loadFailed')}
          message={t('backup.safety.loadFailedHint')}
        >
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (backups === undefined) {
      return (
        <EmptyState picture={<ActivityIndicator size="large" />} title={t('common.loading')} />
      );
    }
    if (backups.length === 0) {
      return (
        <EmptyState
          picture={<StatusTile icon="history" kind="success" />}
          title={t('backup.safety.empty')}
          message={t('backup.safety.emptyHint')}
        />
      );
    }
    const openBackup = (name: string) => navigation.navigate('Import', { safetyBackupName: name });
    return <BackupList backups={backups} onOpen={openBackup} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('backup.safety.title')} />}>{renderContent()}</Screen>
  );
}
