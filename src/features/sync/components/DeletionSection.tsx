import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import { useCloudRequest } from '../hooks/useCloudRequest';

function DeletionWarning() {
  const { t } = useLocalization();
  const { platform } = useServices();
  const isGrandfathered = useAppStore((state) => state.entitlement.status === 'grandfathered');
  const warning = platform === 'android' && isGrandfathered ? 'grandfathered' : 'billing';
  const store = t(`paywall.storeName.${platform}`);
  return (
    <Notice
      kind="warning"
      title={t(`sync.deletion.${warning}Title`)}
      message={t(`sync.deletion.${warning}Message`, { store })}
    />
  );
}

export function DeletionSection(): ReactElement {
  const { t } = useLocalization();
  const { sync } = useServices();
  const showMessage = useAppStore((state) => state.showMessage);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useCloudRequest(async () => {
    if (await sync.deleteCloudData()) showMessage({ text: t('sync.deletion.done') });
    setIsConfirming(false);
  });

  function openDialog() {
    deletion.clearFailure();
    setIsConfirming(true);
  }

  return (
    <>
      <ListSection footnote={t('sync.deletion.footnote')}>
        <ListRow
          icon="cloud-remove-outline"
          iconColour={SWATCHES.red}
          title={t('sync.deletion.title')}
          onPress={openDialog}
        />
      </ListSection>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('sync.deletion.confirmTitle')}
        message={t('sync.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deletion.start}
        onCancel={() => setIsConfirming(false)}
      >
        {deletion.failureMessage === null ? (
          <DeletionWarning />
        ) : (
          <Notice
            kind="error"
            title={t('sync.deletion.failed')}
            message={deletion.failureMessage}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
