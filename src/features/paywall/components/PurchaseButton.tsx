import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { Offering } from '../../../services/billing/billing';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/AppContext';
import type { Purchase } from '../hooks/usePurchase';

interface PurchaseButtonProps {
  purchase: Purchase;
  offering: Offering;
  hasTrial?: boolean;
}

/** Buys `offering`, and explains above the button why a purchase did not complete. */
export function PurchaseButton({
  purchase,
  offering,
  hasTrial,
}: PurchaseButtonProps): ReactElement {
  const { t } = useLocalization();
  const billingRequest = useAppStore((state) => state.billingRequest);
  const { outcome } = purchase;
  const isPurchasing = billingRequest === 'purchase';
  const price = offering.displayPrice;
  const label = hasTrial
    ? t('paywall.trial.buy', { price })
    : t(`paywall.plans.${offering.plan}.buy`, { price });

  return (
    <>
      {outcome !== null && (
        <Notice
          kind={outcome === 'pending' ? 'info' : 'error'}
          icon={outcome === 'pending' ? 'clock-outline' : undefined}
          title={t(`paywall.outcome.${outcome}.title`)}
          message={t(`paywall.outcome.${outcome}.message`)}
        />
      )}
      <Button
        label={isPurchasing ? t('paywall.purchasing') : label}
        isBusy={isPurchasing}
        isDisabled={billingRequest === 'restore'}
        onPress={() => purchase.start(offering.productId)}
      />
    </>
  );
}
