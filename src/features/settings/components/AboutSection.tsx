import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { SWATCHES } from '../../../theme/tokens';

export function AboutSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();

  return (
    <ListSection title={t('settings.sections.about')}>
      <ListRow
        icon="file-document-outline"
        iconColour={SWATCHES.slate}
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        icon="shield-account-outline"
        iconColour={SWATCHES.slate}
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListSection>
  );
}
