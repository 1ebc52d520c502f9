import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

const LINKS = [
  { route: 'Terms', labelKey: 'legal.terms.title' },
  { route: 'Privacy', labelKey: 'legal.privacy.title' },
] as const;

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      {LINKS.map(({ route, labelKey }) => (
        <Touchable
          key={route}
          role="link"
          onPress={() => navigation.navigate(route)}
          style={styles.link}
        >
          <Text variant="caption" tone="secondaryText" style={styles.label}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without adding its height to the layout.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: SPACING.md },
  label: { textDecorationLine: 'underline' },
});
