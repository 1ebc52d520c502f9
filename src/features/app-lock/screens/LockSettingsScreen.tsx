import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { subscribeToForeground } from '../../../services/core/platform';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow, SwitchRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAppStore, useServices } from '../../../store/AppContext';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import { useAppLockState } from '../hooks/useAppLockState';

export function LockSettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { appLock, lifecycle, platform, reportError } = useServices();
  const { hasPasscode, hasFailed, isAuthenticating } = useAppLockState();
  const isEnabled = useAppStore((state) => state.settings.isAppLockEnabled);
  const reportSaveFailure = useAppStore((state) => state.reportSaveFailure);
  const [hasToggled, setHasToggled] = useState(false);

  function handleToggle(isOn: boolean) {
    setHasToggled(true);
    void reportSaveFailure(appLock.setEnabled(isOn));
  }

  useEffect(() => {
    const refreshHasPasscode = () => void appLock.refreshHasPasscode().catch(reportError);
    refreshHasPasscode();
    return subscribeToForeground(lifecycle, refreshHasPasscode);
  }, [appLock, lifecycle, reportError]);

  return (
    <Screen header={<ScreenHeader title={t('appLock.title')} />}>
      <View style={styles.intro}>
        <IconTile icon="shield-lock-outline" colour={SWATCHES.green} size={64} />
        <Text role="heading" variant="metric" isCentred>
          {t('appLock.intro.title')}
        </Text>
        <Text tone="secondaryText" isCentred>
          {t(`appLock.intro.${platform}`)}
        </Text>
      </View>
      <ListSection>
        <SwitchRow
          title={t('appLock.toggle')}
          isOn={isEnabled}
          isDisabled={isAuthenticating || (!hasPasscode && !isEnabled)}
          onChange={handleToggle}
        />
      </ListSection>
      {!hasPasscode && (
        <Notice
          kind="warning"
          title={t('appLock.noPasscode.title')}
          message={t(isEnabled ? 'appLock.noPasscode.whileOn' : 'appLock.noPasscode.whileOff')}
        />
      )}
      {hasToggled && hasFailed && <Notice kind="error" title={t('appLock.failed')} />}
      <ListSection title={t('appLock.effects.title')}>
        <ListRow
          icon="eye-off-outline"
          iconColour={SWATCHES.indigo}
          title={t('appLock.effects.preview')}
          subtitle={t(`appLock.effects.previewDetail.${platform}`)}
        />
        <ListRow
          icon="bell-outline"
          iconColour={SWATCHES.amber}
          title={t('appLock.effects.notifications')}
          subtitle={t('appLock.effects.noNames')}
        />
        <ListRow
          icon="widgets-outline"
          iconColour={SWATCHES.sky}
          title={t('appLock.effects.widgets')}
          subtitle={t('appLock.effects.noNames')}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
