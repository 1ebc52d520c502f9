import * as z from 'zod/mini';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from './calendar';
import { timestampSchema } from './records';

export const PRODUCT_IDS = {
  monthly: 'yeartile.pro.monthly',
  yearly: 'yeartile.pro.yearly',
  lifetime: 'yeartile.pro.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;

export const PLANS = Object.keys(PRODUCT_IDS) as Plan[];

export const TRIAL_DAY_COUNT = 7;

/** The first build number that requires Pro. An install that began below it is grandfathered. */
export const FIRST_PRO_BUILD_NUMBER = 1;

const OUTAGE_GRACE_MILLISECONDS = 7 * MILLISECONDS_PER_DAY;
const MAX_CACHE_AGE_MILLISECONDS = 60 * MILLISECONDS_PER_MINUTE;

export const entitlementStatusSchema = z.enum([
  'none',
  'trial',
  'pro',
  'lifetime',
  'grandfathered',
]);

export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

export const entitlementSchema = z.object({
  status: entitlementStatusSchema,
  /** With status `none`, the product that has expired or been refunded, if any. */
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(timestampSchema),
  firstInstallVersion: z.string(),
  checkedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function findPlan(productId: string | null): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}

export function isSubscriptionStatus(status: EntitlementStatus): boolean {
  return status === 'trial' || status === 'pro';
}

/** Compares the leading integer of `firstBuildNumber`. A value without one never qualifies. */
export function isGrandfatheredBuild(
  firstBuildNumber: string,
  firstProBuildNumber: number,
): boolean {
  return Number.parseInt(firstBuildNumber, 10) < firstProBuildNumber;
}

/**
 * Returns when access ends without another answer from the store, in epoch milliseconds, or null
 * for never. `expiresAt` is not used: the subscription may renew while the store is unreachable.
 */
export function getAccessEnd({ status, checkedAt }: Entitlement): number | null {
  if (status === 'none') return 0;
  return isSubscriptionStatus(status) ? Date.parse(checkedAt) + OUTAGE_GRACE_MILLISECONDS : null;
}

export function hasAccess(entitlement: Entitlement, now: number): boolean {
  return now < (getAccessEnd(entitlement) ?? Infinity);
}

/** Returns whether a cached subscription may have ended. Neither store emits an event at expiry. */
export function isRefreshDue({ status, expiresAt, checkedAt }: Entitlement, now: number): boolean {
  if (!isSubscriptionStatus(status)) return false;
  const isPastExpiry = expiresAt !== null && now >= Date.parse(expiresAt);
  return isPastExpiry || now - Date.parse(checkedAt) >= MAX_CACHE_AGE_MILLISECONDS;
}
