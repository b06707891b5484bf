import { PLANS, PRODUCT_IDS, type Plan } from '@oddtrack/shared';
import { ApiError } from '../../lib/apiError';

export function refusal(reason: string): ApiError {
  return new ApiError('receipt_refused', reason);
}

export const testPurchaseRefusal = () => refusal('This server accepts no test purchases.');

export function planOf(productId: string | undefined): Plan {
  const plan = PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
  if (!plan) throw refusal('The receipt is for another product.');
  return plan;
}

/** Turns the end of a granting period, in epoch milliseconds, into `Standing.paidUntil`. */
export function paidUntilOf(endsAtMs: number | undefined, nowS: number): number | null {
  const endsAt = Math.floor((endsAtMs ?? 0) / 1000);
  return endsAt > nowS ? endsAt : null;
}
