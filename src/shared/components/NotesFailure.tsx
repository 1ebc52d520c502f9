import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationContext';
import { Notice } from './Notice';

/** Says that a habit's notes could not be read, and offers to try again. */
export function NotesFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Notice
      kind="error"
      title={t('habitDetail.notesFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
