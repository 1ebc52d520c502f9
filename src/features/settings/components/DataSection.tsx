import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';

const SYNC_ICONS = {
  idle: { icon: 'cloud-check-outline', iconColour: SWATCHES.green },
  syncing: { icon: 'cloud-sync-outline', iconColour: SWATCHES.green },
  offline: { icon: 'cloud-clock-outline', iconColour: SWATCHES.slate },
  error: { icon: 'cloud-alert-outline', iconColour: SWATCHES.amber },
  off: { icon: 'cloud-off-outline', iconColour: SWATCHES.slate },
} as const;

export function DataSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const syncStatusKind = useAppStore((state) => state.sync.status.kind);
  const syncStatusText = useAppStore((state) => state.describeSyncStatus());
  return (
    <ListSection title={t('settings.sections.data')}>
      <ListRow
        {...SYNC_ICONS[syncStatusKind]}
        title={t('sync.title')}
        subtitle={syncStatusText}
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        icon="tray-arrow-up"
        iconColour={SWATCHES.blue}
        title={t('settings.export')}
        subtitle={t('settings.exportHint')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="tray-arrow-down"
        iconColour={SWATCHES.violet}
        title={t('settings.import')}
        subtitle={t('settings.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="backup-restore"
        iconColour={SWATCHES.teal}
        title={t('settings.safetyBackups')}
        subtitle={t('settings.safetyBackupsHint')}
        onPress={() => navigation.navigate('SafetyBackups')}
      />
    </ListSection>
  );
}
