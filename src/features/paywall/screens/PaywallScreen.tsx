import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Plan } from '../../../domain/entitlement';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { Offering } from '../../../services/billing/billing';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import type { AppState } from '../../../store/types';
import { Benefits } from '../components/Benefits';
import { DataLinks } from '../components/DataLinks';
import { FadingGrid } from '../components/FadingGrid';
import { LegalLinks } from '../components/LegalLinks';
import { PaywallHeader } from '../components/PaywallHeader';
import { PlanList } from '../components/PlanList';
import { PurchaseButton } from '../components/PurchaseButton';
import { StoreStatus } from '../components/StoreStatus';
import { useCatalog } from '../hooks/useCatalog';
import { useStoreName } from '../hooks/useStoreName';
import { findOffering, hasTrial } from '../offers';

/** Below this window height, divided by the font scale, the plans need the picture's space. */
const MIN_HEIGHT_FOR_PICTURE = 760;
/** Below this one, a pinned purchase button would cover the plans. */
const MIN_HEIGHT_FOR_FOOTER = 620;

/** Returns null for a new user. */
function selectLockReason({ entitlement, summaries }: AppState): 'expired' | 'unverified' | null {
  if (entitlement.status !== 'none') return 'unverified';
  return entitlement.productId !== null || summaries.length > 0 ? 'expired' : null;
}

function Checkout({ offering, hasTrial }: { offering: Offering; hasTrial: boolean }) {
  const { t } = useLocalization();
  const store = useStoreName();
  const renewal = hasTrial
    ? t('paywall.trial.renewal', { store })
    : t(`paywall.plans.${offering.plan}.renewal`, { store });
  return (
    <>
      <PurchaseButton offering={offering} hasTrial={hasTrial} />
      <Text variant="small" tone="secondaryText" isCentred>
        {`${t('paywall.planRequired')} ${renewal}`}
      </Text>
    </>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useLocalization();
  const { height, fontScale } = useWindowDimensions();
  const lockReason = useAppStore(selectLockReason);
  const isBusy = useAppStore((state) => state.billingRequest !== null);
  const { catalog, isUnavailable, retry } = useCatalog();
  const [chosenPlan, setChosenPlan] = useState<Plan>('monthly');

  const offering = catalog && (findOffering(catalog.offerings, chosenPlan) ?? catalog.offerings[0]);
  const isFooterPinned = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const footer = (
    <>
      {catalog && offering && (
        <Checkout offering={offering} hasTrial={hasTrial(catalog, offering.plan)} />
      )}
      <LegalLinks />
    </>
  );

  return (
    <Screen header={<PaywallHeader />} footer={isFooterPinned && footer}>
      {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && <FadingGrid />}
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
        {lockReason === null ? t('paywall.headline') : t(`paywall.locked.${lockReason}.title`)}
      </Text>
      {lockReason === null ? (
        <Benefits />
      ) : (
        <Text tone="secondaryText">{t(`paywall.locked.${lockReason}.message`)}</Text>
      )}
      {catalog && offering ? (
        <PlanList
          catalog={catalog}
          selectedPlan={offering.plan}
          isDisabled={isBusy}
          onSelect={setChosenPlan}
        />
      ) : (
        <StoreStatus isUnavailable={isUnavailable} onRetry={retry} />
      )}
      {!isFooterPinned && footer}
      {lockReason !== null && <DataLinks />}
    </Screen>
  );
}
