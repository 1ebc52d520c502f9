import type { Plan } from '../../domain/entitlement';
import type { Offering } from '../../services/billing/billing';
import type { Catalog } from '../../services/billing/entitlementService';

const MONTHS_PER_YEAR = 12;

export function hasTrial({ isTrialEligible }: Catalog, plan: Plan): boolean {
  return isTrialEligible && plan === 'monthly';
}

export function findOffering(offerings: Offering[], plan: Plan): Offering | undefined {
  return offerings.find((offering) => offering.plan === plan);
}

/** Returns the share saved against twelve monthly payments, rounded down to 1%, or null for none. */
export function getYearlySaving(offerings: Offering[]): number | null {
  const monthly = findOffering(offerings, 'monthly');
  const yearly = findOffering(offerings, 'yearly');
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price));
  return percent > 0 ? percent / 100 : null;
}
