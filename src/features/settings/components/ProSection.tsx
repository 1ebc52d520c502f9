import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore, useDerivedState } from '../../../store/AppContext';
import { selectHasSubscription, selectPlanSummary } from '../../../store/slices/entitlementSlice';
import { SWATCHES } from '../../../theme/tokens';

export function ProSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const plan = useDerivedState(selectPlanSummary);
  const hasSubscription = useAppStore(selectHasSubscription);
  const isRestoring = useAppStore((state) => state.billingRequest === 'restore');
  const restorePurchases = useAppStore((state) => state.restorePurchases);
  return (
    <ListSection title={t('paywall.title')}>
      <ListRow
        icon="star-outline"
        iconColour={SWATCHES.green}
        title={t(hasSubscription ? 'paywall.plan.manage' : 'paywall.plan.title')}
        subtitle={`${plan.name}\n${plan.detail}`}
        onPress={() => navigation.navigate('Plan')}
      />
      <ListRow
        icon="restore"
        iconColour={SWATCHES.teal}
        title={t('paywall.restore')}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}
