import { once, type Plan, type Receipt } from '@oddtrack/shared';
import { createLedger, DEV_BUNDLE_ID, renewalOf, statusOf, transactionOf, type Sale } from './ledger';
import { createSigner } from './signer';

export const OUTCOMES = ['grant', 'cancel', 'fail'] as const;
type Outcome = (typeof OUTCOMES)[number];

export interface FakeStoreOptions {
  /** Epoch seconds on the dev clock. */
  nowS: () => number;
}

export type FakeStore = ReturnType<typeof createFakeStore>;

/** An `account` stands for a person's store account. A control without one applies to all. */
export function createFakeStore(options: FakeStoreOptions) {
  const ledger = createLedger();
  const signer = once(createSigner);
  const nextOutcomes = new Map<string | undefined, Outcome>();
  const nowS = () => Math.floor(options.nowS());

  const signed = async (describe: typeof transactionOf | typeof renewalOf, sale: Sale) =>
    (await signer()).sign(describe(sale, nowS()));
  const receiptOf = async (sale: Sale): Promise<Receipt> => ({
    store: 'app_store',
    signedTransaction: await signed(transactionOf, sale),
  });

  return {
    rootSha256: async () => (await signer()).rootSha256,

    /** Holds for one purchase. */
    setNextOutcome(account: string | undefined, outcome: Outcome) {
      nextOutcomes.set(account, outcome);
    },

    async purchase(account: string, plan: Plan) {
      const setFor = nextOutcomes.has(account) ? account : undefined;
      const outcome = nextOutcomes.get(setFor);
      nextOutcomes.delete(setFor);
      if (outcome === 'cancel') return { outcome: 'cancelled' };
      if (outcome === 'fail') return { outcome: 'failed' };
      return { outcome: 'purchased', receipt: await receiptOf(ledger.sell(account, plan, nowS())) };
    },

    async restore(account: string) {
      const sale = ledger.runningFor(account);
      return sale ? receiptOf(sale) : null;
    },

    expire: (account?: string) => ledger.end(account, 'expired', nowS()),
    refund: (account?: string) => ledger.end(account, 'revoked', nowS()),

    /** The reply of the App Store Server API's "Get All Subscription Statuses". */
    async statuses(originalTransactionId: string) {
      const sale = ledger.find(originalTransactionId);
      if (!sale) return null;
      const latest = {
        originalTransactionId,
        status: statusOf(sale),
        signedTransactionInfo: await signed(transactionOf, sale),
        signedRenewalInfo: await signed(renewalOf, sale),
      };
      return {
        environment: 'Sandbox',
        bundleId: DEV_BUNDLE_ID,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }],
      };
    },
  };
}
