import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SWATCHES } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

/** Replaces the content of a habit's screen when the habit was deleted, perhaps on another device. */
export function MissingHabit(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      picture={<IconTile icon="delete-clock-outline" colour={SWATCHES.slate} size={64} />}
      title={t('common.habitGone.title')}
      message={t('common.habitGone.message')}
    />
  );
}
