import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { useAppStore } from '../../../store/AppContext';

export interface Purchase {
  /** Why the last purchase has not completed, unless the user cancelled it. */
  outcome: 'refused' | 'failed' | 'pending' | null;
  start(productId: string): Promise<void>;
}

export function usePurchase(): Purchase {
  const { t } = useLocalization();
  const hasPendingPurchase = useAppStore((state) => state.pendingProductId !== null);
  const purchaseProduct = useAppStore((state) => state.purchaseProduct);
  const showMessage = useAppStore((state) => state.showMessage);
  const [failure, setFailure] = useState<'refused' | 'failed' | null>(null);

  return {
    outcome: failure ?? (hasPendingPurchase ? 'pending' : null),
    async start(productId) {
      setFailure(null);
      const outcome = await purchaseProduct(productId);
      if (outcome === 'refused' || outcome === 'failed') setFailure(outcome);
      if (outcome === 'cancelled') showMessage({ text: t('paywall.cancelled') });
      // Only an error notice announces itself.
      if (outcome === 'pending') {
        AccessibilityInfo.announceForAccessibility(t('paywall.outcome.pending.title'));
      }
    },
  };
}
