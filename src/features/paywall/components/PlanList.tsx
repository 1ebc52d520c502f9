import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../../domain/entitlement';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { Offering } from '../../../services/billing/billing';
import type { Catalog } from '../../../services/billing/entitlementService';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { createThemedStyles, useColours } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { getYearlySaving, hasTrial } from '../offers';

interface PlanListProps {
  catalog: Catalog;
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

function PlanOption({ offering, ...listProps }: PlanListProps & { offering: Offering }) {
  const { catalog, selectedPlan, isDisabled, onSelect } = listProps;
  const { plan, displayPrice } = offering;
  const styles = useStyles();
  const { accentText, secondaryText } = useColours();
  const { t, formatPercent } = useLocalization();
  const isSelected = plan === selectedPlan;
  const saving = plan === 'yearly' ? getYearlySaving(catalog.offerings) : null;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled && !isSelected}
      onPress={() => onSelect(plan)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        colour={isSelected ? accentText : secondaryText}
      />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="title">{t(`paywall.plans.${plan}.name`)}</Text>
          {hasTrial(catalog, plan) && (
            <View style={[styles.badge, styles.trialBadge]}>
              <Text variant="badge" tone="onPrimary">
                {t('paywall.trial.badge')}
              </Text>
            </View>
          )}
          {saving !== null && (
            <View style={styles.badge}>
              <Text variant="badge">{t('paywall.saving', { percent: formatPercent(saving) })}</Text>
            </View>
          )}
        </View>
        <Text variant="caption" tone="secondaryText">
          {t(`paywall.plans.${plan}.billing`)}
        </Text>
      </View>
      <Text variant="title" style={styles.price}>
        {displayPrice}
      </Text>
    </Touchable>
  );
}

export function PlanList(props: PlanListProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.list}>
      {props.catalog.offerings.map((offering) => (
        <PlanOption key={offering.plan} offering={offering} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  list: { gap: SPACING.sm },
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.sm - 1,
    borderColor: colours.primary,
    backgroundColor: colours.accentFill,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.subtleFill,
  },
  trialBadge: { backgroundColor: colours.primary },
  price: { maxWidth: '45%', textAlign: 'right' },
}));
