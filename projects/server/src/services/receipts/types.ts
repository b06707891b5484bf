import type { Plan, Receipt } from '@oddtrack/shared';

/** Names one subscription at its store, across renewals. */
export type Purchase =
  | { store: 'app_store'; originalTransactionId: string; environment: 'Production' | 'Sandbox' }
  | { store: 'play'; purchaseToken: string };

/** What a store says about a subscription now. */
export interface Standing {
  plan: Plan;
  /** The end of the paid period, or of the store's grace period. Null when it grants nothing now. */
  paidUntil: number | null;
  /** The purchase that a change of plan turned into this one. */
  replaces: Purchase | null;
}

export type StoreName = Receipt['store'];

/** Both methods reject with `receipt_refused`, or with `upstream_unavailable` when the store gives no answer. */
export interface ReceiptChecker<S extends StoreName = StoreName> {
  /** A receipt is a snapshot that outlives a refund, so it only names its purchase and grants nothing. */
  purchaseOf(receipt: Extract<Receipt, { store: S }>): Promise<Purchase>;
  standingOf(purchase: Extract<Purchase, { store: S }>, nowS: number): Promise<Standing>;
}
