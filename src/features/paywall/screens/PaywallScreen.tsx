import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Plan } from '../../../domain/entitlement';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import type { AppState } from '../../../store/types';
import { FIXED_WIDTH_FONT_SCALE, SPACING } from '../../../theme/tokens';
import { Benefits } from '../components/Benefits';
import { DataLinks } from '../components/DataLinks';
import { FadingGrid } from '../components/FadingGrid';
import { LaunchCheck } from '../components/LaunchCheck';
import { LegalLinks } from '../components/LegalLinks';
import { PaywallHeader } from '../components/PaywallHeader';
import { PlanList } from '../components/PlanList';
import { PurchaseButton } from '../components/PurchaseButton';
import { StoreStatus } from '../components/StoreStatus';
import { useCatalog } from '../hooks/useCatalog';
import { usePurchase } from '../hooks/usePurchase';
import { useStoreName } from '../hooks/useStoreName';
import { findOffering, hasTrial } from '../offers';

// Window heights in dp, divided by the font scale.
/** In a lower window, a pinned purchase button would cover the plans. */
const MIN_HEIGHT_FOR_FOOTER = 620;
/** In a lower window, the plans need the illustration's space. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;
/** From this height, a pinned purchase button would be far from the plans. */
const MIN_HEIGHT_FOR_CENTRING = 1000;

/** Returns null for a new user. */
function selectLockReason({ entitlement, summaries }: AppState): 'expired' | 'unverified' | null {
  if (entitlement.status !== 'none') return 'unverified';
  return entitlement.productId !== null || summaries.length > 0 ? 'expired' : null;
}

interface RenewalTermsProps {
  plan: Plan;
  hasTrial: boolean;
  isNewUser: boolean;
}

function RenewalTerms({ plan, hasTrial, isNewUser }: RenewalTermsProps) {
  const { t } = useLocalization();
  const store = useStoreName();
  const renewal = t(hasTrial ? 'paywall.trial.renewal' : `paywall.plans.${plan}.renewal`, {
    store,
  });
  return (
    <Text variant="small" tone="secondaryText" isCentred>
      {isNewUser ? `${t('paywall.planRequired')} ${renewal}` : renewal}
    </Text>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useLocalization();
  const { height, fontScale } = useWindowDimensions();
  const lockReason = useAppStore(selectLockReason);
  const isBusy = useAppStore((state) => state.billingRequest !== null);
  const { catalog, isUnavailable, retry } = useCatalog();
  const purchase = usePurchase();
  const [chosenPlan, setChosenPlan] = useState<Plan>('monthly');

  const offering = catalog && (findOffering(catalog.offerings, chosenPlan) ?? catalog.offerings[0]);
  const isTrial = catalog && offering ? hasTrial(catalog, offering.plan) : false;
  const isNewUser = lockReason === null;
  const scaledHeight = height / fontScale;
  const isCentred = scaledHeight >= MIN_HEIGHT_FOR_CENTRING;
  const isFooterPinned = scaledHeight >= MIN_HEIGHT_FOR_FOOTER && !isCentred;
  const hasIllustration =
    isCentred || (scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && purchase.outcome === null);
  const footer = (
    <View style={styles.footer}>
      {offering && (
        <>
          <PurchaseButton purchase={purchase} offering={offering} hasTrial={isTrial} />
          <RenewalTerms plan={offering.plan} hasTrial={isTrial} isNewUser={isNewUser} />
        </>
      )}
      <LegalLinks />
    </View>
  );

  return (
    <LaunchCheck>
      <Screen header={<PaywallHeader />} footer={isFooterPinned && footer}>
        <View style={isCentred ? styles.centredContent : styles.content}>
          {hasIllustration && <FadingGrid isLarge={isCentred} />}
          <Text role="heading" variant="headline" maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
            {isNewUser ? t('paywall.headline') : t(`paywall.locked.${lockReason}.title`)}
          </Text>
          {isNewUser ? (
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
          {!isNewUser && <DataLinks />}
        </View>
      </Screen>
    </LaunchCheck>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  content: { gap: SPACING.md },
  centredContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
