import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { SYNC_STATUS_TILES } from '../../../shared/syncStatusTiles';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';

export function DataSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const syncTile = useAppStore((state) => SYNC_STATUS_TILES[state.sync.status.kind]);
  const syncStatusText = useAppStore((state) => state.describeSyncStatus());
  return (
    <ListSection title={t('settings.sections.data')}>
      <ListRow
        icon={syncTile.icon}
        iconColour={syncTile.colour}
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
