import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { isPermanentError, type SyncOffReason } from '../../../services/sync/syncState';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow, SwitchRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';
import { DeletionSection } from '../components/DeletionSection';
import { DeviceSection } from '../components/DeviceSection';
import { StatusCard } from '../components/StatusCard';
import { useAccountName } from '../hooks/useAccountName';
import { useCloudRequest } from '../hooks/useCloudRequest';

/** Turning sync on from these uploads the habits to an account that does not hold them. */
const CONSENT_REASONS: SyncOffReason[] = ['accountChanged', 'cloudDataDeleted', 'sessionEnded'];

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useLocalization();
  const { sync, platform } = useServices();
  const account = useAccountName();
  const status = useAppStore((state) => state.sync.status);
  const isEntitled = useAppStore((state) => state.isEntitled);
  const reportSaveFailure = useAppStore((state) => state.reportSaveFailure);
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  const offReason = status.kind === 'off' ? status.reason : null;
  const isConfigured = offReason !== 'notConfigured';
  const isAvailable = isConfigured && isEntitled;
  // While signed out the switch stays on, since sync resumes by itself after signing in.
  const isSwitchOn = offReason === null || offReason === 'signedOut';
  const needsConsent = offReason !== null && CONSENT_REASONS.includes(offReason);
  const activation = useCloudRequest(needsConsent || isSwitchOn ? sync.linkAccount : sync.enable);

  function turnOnSync() {
    if (needsConsent) setIsAskingConsent(true);
    else activation.start();
  }

  function turnOffSync() {
    activation.clearFailure();
    void reportSaveFailure(sync.disable());
  }

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <StatusCard>
        {activation.failureMessage !== null && (
          <Notice kind="error" title={t('sync.enableFailed')} message={activation.failureMessage} />
        )}
        {isPermanentError(status) && (
          <Button
            label={t('sync.export')}
            icon="tray-arrow-up"
            variant="secondary"
            onPress={() => navigation.navigate('Export')}
          />
        )}
        {status.kind === 'error' && !isPermanentError(status) && (
          <Button label={t('common.retry')} icon="refresh" onPress={sync.synchronize} />
        )}
        {isAvailable && !isSwitchOn && (
          <Button label={t('sync.turnOn')} isBusy={activation.isPending} onPress={turnOnSync} />
        )}
      </StatusCard>
      {isAvailable && (
        <ListSection>
          <SwitchRow
            icon="sync"
            iconColour={SWATCHES.green}
            title={t('sync.switchTitle')}
            subtitle={t('sync.switchSubtitle', { account })}
            isOn={isSwitchOn}
            isDisabled={activation.isPending}
            onChange={(isOn) => (isOn ? turnOnSync() : turnOffSync())}
          />
          {platform === 'android' && isSwitchOn && (
            <ListRow
              icon="account-switch-outline"
              iconColour={SWATCHES.violet}
              title={t('sync.changeAccount')}
              isBusy={activation.isPending}
              onPress={() => setIsAskingConsent(true)}
            />
          )}
        </ListSection>
      )}
      <DeviceSection />
      {isConfigured && <DeletionSection />}
      <ConfirmDialog
        isVisible={isAskingConsent}
        title={t('sync.consent.title')}
        message={t(`sync.consent.message.${platform}`)}
        confirmLabel={t('sync.consent.confirm')}
        onConfirm={() => {
          setIsAskingConsent(false);
          activation.start();
        }}
        onCancel={() => setIsAskingConsent(false)}
      />
    </Screen>
  );
}
