import { MINUTE_S } from '@oddtrack/shared';
import pMap from 'p-map';
import { ApiError } from '../lib/apiError';
import type { ReceiptChecker, Standing } from '../services/receipts/types';
import type { ServerServices } from '../services/types';
import { changeRecords } from '../store/pro/draft';
import { postponeRecheck, subscriptionsDue } from '../store/pro/subscriptions';
import { recordStanding } from './subscriptions';
import type { Subscription } from './types';

const MAX_PER_RUN = 5_000;
/** Keeps a run below the stores' rate limits, of about 50 requests a second. */
const CONCURRENT_CHECKS = 6;
const RETRY_AFTER_S = 5 * MINUTE_S;

export type RecheckServices = Pick<ServerServices, 'db' | 'clock' | 'receipts'>;

/** Finds renewals, refunds and expiries of subscribers who do not open the app. */
export async function recheckDueSubscriptions(services: RecheckServices, dueByS: number): Promise<void> {
  await recheckSubscriptions(services, await subscriptionsDue(services.db, dueByS, MAX_PER_RUN));
}

/** A subscription whose store gives no answer stays as it is, and goes to the back of the queue. */
export async function recheckSubscriptions(
  { db, clock, receipts }: RecheckServices,
  subscriptions: Subscription[],
) {
  const recheck = async (subscription: Subscription) => {
    const nowS = Math.floor(await clock.nowS());
    try {
      const standing = await askStoreAgain(receipts, subscription, nowS);
      await changeRecords(db, (draft) => recordStanding(draft, subscription.purchase, standing, nowS));
    } catch (error) {
      await postponeRecheck(db, subscription.id, nowS + RETRY_AFTER_S);
      if (!(error instanceof ApiError)) throw error;
    }
  };
  await pMap(subscriptions, recheck, { concurrency: CONCURRENT_CHECKS, stopOnError: false });
}

/** A purchase that its store no longer stands behind has ended. */
export async function askStoreAgain(
  receipts: ReceiptChecker,
  { purchase, plan }: Subscription,
  nowS: number,
): Promise<Standing> {
  try {
    return await receipts.standingOf(purchase, nowS);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'receipt_refused')
      return { plan, paidUntil: null, replaces: null };
    throw error;
  }
}
