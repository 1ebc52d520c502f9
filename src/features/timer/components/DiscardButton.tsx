import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconButton } from '../../../shared/components/IconButton';
import { useAppStore } from '../../../store/AppContext';

export function DiscardButton({ habitId }: { habitId: string }): ReactElement {
  const { t } = useLocalization();
  const discardTimer = useAppStore((state) => state.discardTimer);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    void discardTimer(habitId);
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('timer.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('timer.discard.title')}
        message={t('timer.discard.message')}
        confirmLabel={t('timer.discard.confirm')}
        cancelLabel={t('timer.discard.keep')}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
