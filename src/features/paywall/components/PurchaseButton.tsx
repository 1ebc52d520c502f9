import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { Offering } from '../../../services/billing/billing';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/AppContext';

const NOTICE_KINDS = {
  cancelled: 'info',
  refused: 'error',
  failed: 'error',
  pending: 'info',
} as const;

interface PurchaseButtonProps {
  offering: Offering;
  hasTrial?: boolean;
}

/** Buys `offering`, and explains above the button why a purchase did not complete. */
export function PurchaseButton({ offering, hasTrial }: PurchaseButtonProps): ReactElement {
  const { t } = useLocalization();
  const billingRequest = useAppStore((state) => state.billingRequest);
  const hasPendingPurchase = useAppStore((state) => state.pendingProductId !== null);
  const purchaseProduct = useAppStore((state) => state.purchaseProduct);
  const [lastOutcome, setLastOutcome] = useState<keyof typeof NOTICE_KINDS | null>(null);

  async function startPurchase() {
    setLastOutcome(null);
    const outcome = await purchaseProduct(offering.productId);
    if (outcome === null || outcome === 'purchased') return;
    setLastOutcome(outcome);
    AccessibilityInfo.announceForAccessibility(t(`paywall.outcome.${outcome}`));
  }

  const shownOutcome = lastOutcome ?? (hasPendingPurchase ? 'pending' : null);
  const isPurchasing = billingRequest === 'purchase';
  const price = offering.displayPrice;
  const label = hasTrial
    ? t('paywall.trial.buy', { price })
    : t(`paywall.plans.${offering.plan}.buy`, { price });

  return (
    <>
      {shownOutcome !== null && (
        <Notice
          kind={NOTICE_KINDS[shownOutcome]}
          icon={shownOutcome === 'pending' ? 'clock-outline' : undefined}
          title={t(`paywall.outcome.${shownOutcome}`)}
        />
      )}
      <Button
        label={isPurchasing ? t('paywall.purchasing') : label}
        isBusy={isPurchasing}
        isDisabled={billingRequest === 'restore'}
        onPress={startPurchase}
      />
    </>
  );
}
