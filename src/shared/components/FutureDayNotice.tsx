import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SWATCHES } from '../../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

/** The read-only content of a sheet about a day after today. */
export function FutureDayNotice(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        picture={<IconTile icon="calendar-clock-outline" colour={SWATCHES.slate} size={64} />}
        title={t('daySheet.future.title')}
        message={t('daySheet.future.message')}
      />
      <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
    </>
  );
}
