import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import { useCloudRequest } from '../hooks/useCloudRequest';

export function DeletionSection(): ReactElement {
  const { t } = useLocalization();
  const { sync, platform } = useServices();
  const showMessage = useAppStore((state) => state.showMessage);
  const isGrandfathered = useAppStore((state) => state.entitlement.status === 'grandfathered');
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
        {platform === 'android' && isGrandfathered ? (
          <Notice
            kind="warning"
            title={t('sync.deletion.grandfatheredTitle')}
            message={t('sync.deletion.grandfatheredMessage')}
          />
        ) : (
          <Notice
            kind="warning"
            title={t('sync.deletion.billingTitle')}
            message={t('sync.deletion.billingMessage', {
              store: t(`paywall.storeName.${platform}`),
            })}
          />
        )}
        {deletion.failureMessage !== null && (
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
