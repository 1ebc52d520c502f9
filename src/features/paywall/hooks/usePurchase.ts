import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { useAppStore } from '../../../store/AppContext';
import type { PurchaseOutcome } from '../../../store/slices/entitlementSlice';

export const NOTICE_KINDS = {
  cancelled: 'info',
  refused: 'error',
  failed: 'error',
  pending: 'info',
} as const;

export interface Purchase {
  /** Why the last purchase has not completed. */
  outcome: Exclude<PurchaseOutcome, 'purchased'> | null;
  start(productId: string): Promise<void>;
}

export function usePurchase(): Purchase {
  const { t } = useLocalization();
  const hasPendingPurchase = useAppStore((state) => state.pendingProductId !== null);
  const purchaseProduct = useAppStore((state) => state.purchaseProduct);
  const [lastOutcome, setLastOutcome] = useState<Purchase['outcome']>(null);

  return {
    outcome: lastOutcome ?? (hasPendingPurchase ? 'pending' : null),
    async start(productId) {
      setLastOutcome(null);
      const outcome = await purchaseProduct(productId);
      if (outcome === null || outcome === 'purchased') return;
      setLastOutcome(outcome);
      // An error notice announces itself.
      if (NOTICE_KINDS[outcome] === 'error') return;
      AccessibilityInfo.announceForAccessibility(t(`paywall.outcome.${outcome}`));
    },
  };
}
