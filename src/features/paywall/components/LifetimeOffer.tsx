import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { SPACING } from '../../../theme/tokens';
import { useCatalog } from '../hooks/useCatalog';
import { usePurchase } from '../hooks/usePurchase';
import { useStoreName } from '../hooks/useStoreName';
import { findOffering } from '../offers';
import { PurchaseButton } from './PurchaseButton';
import { StoreStatus } from './StoreStatus';

/** Offers Lifetime to a subscriber. */
export function LifetimeOffer(): ReactElement | null {
  const { t } = useLocalization();
  const store = useStoreName();
  const hasRenewingSubscription = useAppStore((state) => state.hasRenewingSubscription);
  const { catalog, isUnavailable, retry } = useCatalog();
  const purchase = usePurchase();
  if (!catalog) return <StoreStatus isUnavailable={isUnavailable} onRetry={retry} />;

  const offering = findOffering(catalog.offerings, 'lifetime');
  if (!offering) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {t('paywall.plan.upgradeTitle')}
      </Text>
      {hasRenewingSubscription && (
        <Text variant="caption" tone="secondaryText">
          {t('paywall.plan.upgradeMessage', { store })}
        </Text>
      )}
      <PurchaseButton purchase={purchase} offering={offering} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
