import type { Entitlement, Plan, Receipt } from '@oddtrack/shared';

export interface PlanOffer {
  plan: Plan;
  /** As the store words it. Null when purchases are unavailable. */
  price: string | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'failed' | 'unavailable';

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
    };

export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Asks the server, and caches the answer. */
  getEntitlement(): Promise<Entitlement>;
}
