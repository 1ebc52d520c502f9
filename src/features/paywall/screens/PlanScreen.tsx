import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSubscriptionStatus } from '../../../domain/entitlement';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection, Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAppStore, useDerivedState } from '../../../store/AppContext';
import { selectHasSubscription, selectPlanSummary } from '../../../store/slices/entitlementSlice';
import { SPACING, SWATCHES } from '../../../theme/tokens';
import { Benefits } from '../components/Benefits';
import { LegalLinks } from '../components/LegalLinks';
import { LifetimeOffer } from '../components/LifetimeOffer';
import { useStoreName } from '../hooks/useStoreName';

export function PlanScreen(): ReactElement {
  const { t } = useLocalization();
  const store = useStoreName();
  const { name, detail } = useDerivedState(selectPlanSummary);
  const status = useAppStore((state) => state.entitlement.status);
  const hasRenewingSubscription = useAppStore((state) => state.hasRenewingSubscription);
  const hasSubscription = useAppStore(selectHasSubscription);
  const isRestoring = useAppStore((state) => state.billingRequest === 'restore');
  const manageSubscription = useAppStore((state) => state.manageSubscription);
  const restorePurchases = useAppStore((state) => state.restorePurchases);
  const isSubscriber = isSubscriptionStatus(status);

  return (
    <Screen header={<ScreenHeader title={t('paywall.plan.title')} />}>
      <Card style={styles.summary}>
        <AppLogo size={56} />
        <View style={styles.texts}>
          <Text variant="metric">{name}</Text>
          <Text variant="caption" tone="secondaryText">
            {detail}
          </Text>
        </View>
      </Card>
      {!isSubscriber && hasRenewingSubscription && (
        <Notice
          kind="warning"
          title={t('paywall.plan.cancelReminder.title')}
          message={t('paywall.plan.cancelReminder.message')}
        />
      )}
      <ListSection>
        {hasSubscription && (
          <ListRow
            icon="credit-card-outline"
            iconColour={SWATCHES.violet}
            title={t('paywall.plan.manage')}
            subtitle={t('paywall.plan.manageHint', { store })}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon="restore"
          iconColour={SWATCHES.sky}
          title={t('paywall.restore')}
          subtitle={t('paywall.plan.restoreHint')}
          trailing={null}
          isBusy={isRestoring}
          onPress={restorePurchases}
        />
      </ListSection>
      {isSubscriber && <LifetimeOffer />}
      <Section title={t('paywall.plan.included')}>
        <Card>
          <Benefits />
        </Card>
      </Section>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
