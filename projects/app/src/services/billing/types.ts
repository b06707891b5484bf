import type { Entitlement, Plan, Receipt } from '@oddtrack/shared';

export interface PlanOffer {
  plan: Plan;
  /** As the store words it. Null when purchases are unavailable. */
  price: string | null;
}

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'failed'
  | 'nothing_to_restore'
  /** The store gave a receipt that has not reached the server yet. It is kept and sent again. */
  | 'unconfirmed'
  | 'refused'
  | 'unavailable';

/** The narrow way to a store. It only ever yields receipts: Pro comes from the server. */
export type StorePort =
  | { available: false }
  | {
      available: true;
      getPlans(): Promise<PlanOffer[]>;
      /** Null when the user cancels. Rejects when the purchase fails. */
      purchase(plan: Plan): Promise<Receipt | null>;
      /** The store account's latest receipt, if it has one. */
      restore(): Promise<Receipt | null>;
      /** Hears of each renewal, expiry and refund while the app runs. Returns the way to stop. */
      onChange(handler: () => void): () => void;
    };

export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Asks the server, and caches the answer. */
  getEntitlement(): Promise<Entitlement>;
}
