import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { SWATCHES } from '../../../theme/tokens';

/** What a user can do with their data without a plan. */
export function DataLinks(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <ListSection>
      <ListRow
        icon="tray-arrow-up"
        iconColour={SWATCHES.sky}
        title={t('paywall.locked.export')}
        subtitle={t('paywall.locked.exportHint')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="cloud-off-outline"
        title={t('paywall.locked.deleteCloudData')}
        subtitle={t('paywall.locked.deleteCloudDataHint')}
        onPress={() => navigation.navigate('Sync')}
      />
    </ListSection>
  );
}
