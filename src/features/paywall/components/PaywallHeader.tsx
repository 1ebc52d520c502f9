import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { FIXED_SIZE_FONT_SCALE, SPACING } from '../../../theme/tokens';

export function PaywallHeader(): ReactElement {
  const { t } = useLocalization();
  const billingRequest = useAppStore((state) => state.billingRequest);
  const restorePurchases = useAppStore((state) => state.restorePurchases);
  return (
    <View style={styles.header}>
      <AppLogo size={36} />
      <Text
        role="heading"
        variant="header"
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        style={styles.title}
      >
        {t('paywall.title')}
      </Text>
      <Button
        label={t('paywall.restore')}
        variant="link"
        isCompact
        isBusy={billingRequest === 'restore'}
        isDisabled={billingRequest === 'purchase'}
        onPress={restorePurchases}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
