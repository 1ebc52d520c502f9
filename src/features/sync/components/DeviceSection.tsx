import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useServices } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import { useAccountName } from '../hooks/useAccountName';

export function DeviceSection(): ReactElement {
  const { t } = useLocalization();
  const { platform } = useServices();
  const account = useAccountName();
  return (
    <ListSection title={t('sync.devices.title')}>
      <ListRow
        icon="cellphone-link"
        iconColour={SWATCHES.blue}
        title={t(`sync.devices.${platform}`)}
        subtitle={t('sync.devices.included', { account })}
      />
      <ListRow
        icon="cellphone-link-off"
        title={t(`sync.devices.${platform === 'ios' ? 'android' : 'ios'}`)}
        subtitle={t('sync.devices.excluded')}
      />
    </ListSection>
  );
}
