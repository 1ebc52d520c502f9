import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../../domain/entitlement';
import { useLocalization } from '../../../i18n/LocalizationContext';
import type { Offering } from '../../../services/billing/billing';
import type { Catalog } from '../../../services/billing/entitlementService';
import { Icon } from '../../../shared/components/Icon';
import { useIsNarrow } from '../../../shared/components/Screen';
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

function PlanBadge({ catalog, plan }: { catalog: Catalog; plan: Plan }) {
  const styles = useStyles();
  const { t, formatPercent } = useLocalization();
  if (hasTrial(catalog, plan)) {
    return (
      <View style={[styles.badge, styles.trialBadge]}>
        <Text variant="badge" tone="onPrimary">
          {t('paywall.trial.badge')}
        </Text>
      </View>
    );
  }

  const saving = plan === 'yearly' ? getYearlySaving(catalog.offerings) : null;
  if (saving === null) return null;
  return (
    <View style={styles.badge}>
      <Text variant="badge">{t('paywall.saving', { percent: formatPercent(saving) })}</Text>
    </View>
  );
}

function PlanOption({ offering, ...listProps }: PlanListProps & { offering: Offering }) {
  const { catalog, selectedPlan, isDisabled, onSelect } = listProps;
  const { plan, displayPrice } = offering;
  const styles = useStyles();
  const { accentText, secondaryText } = useColours();
  const { t } = useLocalization();
  const isNarrow = useIsNarrow();
  const isSelected = plan === selectedPlan;
  const badge = <PlanBadge catalog={catalog} plan={plan} />;
  const price = <Text variant="title">{displayPrice}</Text>;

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
        <View style={[styles.row, isNarrow && styles.spacedRow]}>
          <Text variant="title">{t(`paywall.plans.${plan}.name`)}</Text>
          {isNarrow ? price : badge}
        </View>
        <View style={styles.row}>
          <Text variant="caption" tone="secondaryText" style={styles.billing}>
            {t(`paywall.plans.${plan}.billing`)}
          </Text>
          {isNarrow && badge}
        </View>
      </View>
      {!isNarrow && price}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  spacedRow: { justifyContent: 'space-between' },
  billing: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.subtleFill,
  },
  trialBadge: { backgroundColor: colours.primary },
}));
