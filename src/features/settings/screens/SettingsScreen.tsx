import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Screen, TabHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { SPACING } from '../../../theme/tokens';
import { AboutSection } from '../components/AboutSection';
import { DataSection } from '../components/DataSection';
import { HabitsSection } from '../components/HabitsSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { ProSection } from '../components/ProSection';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <DataSection />
      <HabitsSection />
      <PreferencesSection />
      <ProSection />
      <AboutSection />
      <Text variant="caption" tone="secondaryText" isCentred selectable style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { paddingVertical: SPACING.sm },
});
