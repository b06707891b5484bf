import { randomInt } from 'node:crypto';
import { APP_STORE_STATUS } from '@oddtrack/server/services/receipts/appStore';
import { DAY_S, PRODUCT_IDS, type Plan } from '@oddtrack/shared';

export const DEV_BUNDLE_ID = 'test.oddtrack.store';

const PERIOD_S: Record<Plan, number> = { monthly: 30 * DAY_S, yearly: 365 * DAY_S };

type Ending = 'expired' | 'revoked';

/** A subscription that the fake store sold. It renews at the end of each period until it is ended. */
export interface Sale {
  id: string;
  account: string;
  plan: Plan;
  soldAt: number;
  end?: { at: number; as: Ending };
}

export function createLedger() {
  const sales: Sale[] = [];
  return {
    sell(account: string, plan: Plan, nowS: number): Sale {
      // Random, so that a restarted store reuses no id that the database still holds.
      const sale = { id: String(randomInt(1e13, 1e14)), account, plan, soldAt: nowS };
      sales.push(sale);
      return sale;
    },
    find: (id: string) => sales.find((sale) => sale.id === id),
    runningFor: (account: string) => sales.findLast((sale) => sale.account === account && !sale.end),
    /** Ends one account's subscriptions, or everyone's. */
    end(account: string | undefined, as: Ending, nowS: number): number {
      const running = sales.filter(
        (sale) => !sale.end && (account === undefined || sale.account === account),
      );
      for (const sale of running) sale.end = { at: nowS, as };
      return running.length;
    },
  };
}

export const statusOf = (sale: Sale) => APP_STORE_STATUS[sale.end?.as ?? 'active'];

/** The sale's latest transaction, with the App Store's field names. */
export function transactionOf({ id, plan, soldAt, end }: Sale, nowS: number) {
  const renewals = Math.floor(((end?.at ?? nowS) - soldAt) / PERIOD_S[plan]);
  const periodStart = soldAt + renewals * PERIOD_S[plan];
  return {
    originalTransactionId: id,
    transactionId: String(Number(id) + renewals),
    bundleId: DEV_BUNDLE_ID,
    productId: PRODUCT_IDS[plan],
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Sandbox',
    originalPurchaseDate: soldAt * 1000,
    purchaseDate: periodStart * 1000,
    expiresDate: (end?.as === 'expired' ? end.at : periodStart + PERIOD_S[plan]) * 1000,
    signedDate: nowS * 1000,
    ...(end?.as === 'revoked' && { revocationDate: end.at * 1000, revocationReason: 0 }),
  };
}

export function renewalOf({ id, plan, end }: Sale, nowS: number) {
  return {
    originalTransactionId: id,
    productId: PRODUCT_IDS[plan],
    autoRenewStatus: end ? 0 : 1,
    environment: 'Sandbox',
    signedDate: nowS * 1000,
  };
}
