import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import { useStoreName } from '../hooks/useStoreName';

interface StoreStatusProps {
  isUnavailable: boolean;
  onRetry(): void;
}

/** Replaces the plans until the store has returned them. */
export function StoreStatus({ isUnavailable, onRetry }: StoreStatusProps): ReactElement {
  const { t } = useLocalization();
  const store = useStoreName();
  return (
    <Card aria-live="polite" style={styles.card}>
      {isUnavailable ? (
        <>
          <IconTile icon="store-off-outline" colour={SWATCHES.slate} />
          <Text variant="title" isCentred>
            {t('paywall.unavailable')}
          </Text>
          <Text variant="caption" tone="secondaryText" isCentred>
            {t('paywall.unavailableHint', { store })}
          </Text>
          <Button label={t('common.retry')} onPress={onRetry} isCompact style={styles.retry} />
        </>
      ) : (
        <>
          <ActivityIndicator size={28} style={styles.spinner} />
          <Text variant="row" tone="secondaryText" isCentred>
            {t('paywall.connecting')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 208, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  spinner: { marginBottom: SPACING.sm },
  retry: { minWidth: 160, marginTop: SPACING.xs },
});
