import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

export function Benefits(): ReactElement {
  const { t } = useLocalization();
  const { platform } = useServices();
  const { accentText } = useColours();
  const benefits: [IconName, string][] = [
    ['infinity', t('paywall.benefits.habits')],
    ['widgets-outline', t('paywall.benefits.widgets')],
    ['cloud-sync-outline', t(`paywall.benefits.sync.${platform}`)],
    ['shield-check-outline', t('paywall.benefits.privacy')],
  ];
  return (
    <View style={styles.list}>
      {benefits.map(([icon, text]) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={20} colour={accentText} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
