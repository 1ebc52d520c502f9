import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { SWATCHES } from '../../../theme/tokens';

export function NoHabitsYet({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={<IconTile icon="sprout" colour={SWATCHES.green} size={64} />}
      title={title}
      message={message}
    >
      <Button label={t('today.addHabit')} onPress={() => navigation.navigate('HabitEditor', {})} />
    </EmptyState>
  );
}
