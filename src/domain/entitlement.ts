import * as z from 'zod/mini';

import { timestampSchema } from './records';

export const PRODUCT_IDS = {
  monthly: 'yeartile.pro.monthly',
  yearly: 'yeartile.pro.yearly',
  lifetime: 'yeartile.pro.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;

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
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(timestampSchema),
  firstInstallVersion: z.string(),
  checkedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
