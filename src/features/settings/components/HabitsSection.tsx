import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { SWATCHES } from '../../../theme/tokens';

export function HabitsSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();

  return (
    <ListSection title={t('settings.sections.habits')}>
      <ListRow
        icon="format-list-bulleted"
        iconColour={SWATCHES.sky}
        title={t('manageHabits.title')}
        subtitle={t('settings.manageHabitsHint')}
        onPress={() => navigation.navigate('ManageHabits')}
      />
      <ListRow
        icon="pause-circle-outline"
        iconColour={SWATCHES.orange}
        title={t('manageHabits.pause.allTitle')}
        subtitle={t('settings.pauseAllHint')}
        onPress={() => navigation.navigate('Pause', {})}
      />
      <ListRow
        icon="delete-clock-outline"
        iconColour={SWATCHES.slate}
        title={t('manageHabits.deleted.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListSection>
  );
}
