import { z } from 'zod';
import { DAY_S, HOUR_S } from '../lib/time';
import { epochSeconds } from './primitives';

export type Tier = 'free' | 'pro';

/** How far back each tier may look. */
export const WINDOW_S: Record<Tier, number> = { free: 48 * HOUR_S, pro: 30 * DAY_S };

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

/** The subscriptions' product ids, the same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'oddtrack.pro.monthly',
  yearly: 'oddtrack.pro.yearly',
};

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('app_store'), signedTransaction: z.string().min(1).max(16_000) }),
  z.object({ store: z.literal('play'), purchaseToken: z.string().min(1).max(4096) }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  /** The end of the paid period. */
  expiresAt: epochSeconds.nullable(),
  checkedAt: epochSeconds,
  /** Signed, short-lived and bound to the install. Null without Pro. */
  token: z.object({ jwt: z.string(), expiresAt: epochSeconds }).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
