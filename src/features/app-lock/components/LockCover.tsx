import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useServices } from '../../../store/AppContext';
import { useAppLockState } from '../hooks/useAppLockState';

export function LockCover(): ReactElement {
  const { t } = useLocalization();
  const { appLock } = useServices();
  const { isLocked, isAuthenticating, hasFailed } = useAppLockState();
  const unlockControls = (
    <>
      {hasFailed && <Notice kind="error" title={t('appLock.failed')} />}
      <Button
        label={t('appLock.unlock')}
        icon="lock-open-outline"
        isBusy={isAuthenticating}
        onPress={appLock.unlock}
      />
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen footer={isLocked && unlockControls}>
        <EmptyState
          picture={<AppLogo size={88} />}
          title={t(isLocked ? 'appLock.locked' : 'common.appName')}
        />
      </Screen>
    </View>
  );
}
