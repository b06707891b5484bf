import { createHash } from 'node:crypto';
import { DAY_S, MINUTE_S } from '@oddtrack/shared';
import type { Purchase, Standing } from '../services/receipts/types';
import type { Draft } from '../store/pro/draft';
import type { Seat, Subscription } from './types';

const FIRST_RECHECK_AFTER_END_S = 5 * MINUTE_S;
/** Both stores go on trying a failed payment for up to this long. */
const RECOVERY_S = 60 * DAY_S;

export function isPaid<T extends { paidUntil: number | null }>(
  record: T | null,
  nowS: number,
): record is T & { paidUntil: number } {
  return (record?.paidUntil ?? 0) > nowS;
}

/** Keeps what the store said, and passes it on to every install that the purchase serves. */
export async function recordStanding(
  draft: Draft,
  purchase: Purchase,
  { plan, paidUntil, replaces }: Standing,
  nowS: number,
): Promise<Subscription> {
  const id = subscriptionIdOf(purchase);
  const known = await draft.get('subscriptions', id);
  if (known?.replaced) return known;

  const inherited =
    replaces && paidUntil !== null ? await retire(draft, { purchase: replaces, plan }, nowS) : null;
  const seats = inherited ?? known?.seats ?? [];
  const endedAt = paidUntil === null ? (known?.endedAt ?? nowS) : null;
  const recheckAt = nextRecheckAt({ paidUntil, endedAt }, nowS);
  const subscription = { id, purchase, plan, paidUntil, endedAt, replaced: false, seats, recheckAt };
  draft.put('subscriptions', subscription);

  const installIds = seats.map((seat) => seat.installId);
  for (const install of await draft.getAll('installs', installIds)) {
    if (install && (install.subscriptionId !== id || install.paidUntil !== paidUntil)) {
      draft.put('installs', { ...install, subscriptionId: id, paidUntil });
    }
  }
  return subscription;
}

/** Daily and at expiry. After an end, soon and then ever less often, because a renewal can be a little late. */
function nextRecheckAt({ paidUntil, endedAt }: Pick<Subscription, 'paidUntil' | 'endedAt'>, nowS: number) {
  if (paidUntil !== null) return Math.min(paidUntil, nowS + DAY_S);
  const endedForS = nowS - (endedAt ?? nowS);
  return endedForS > RECOVERY_S
    ? null
    : nowS + Math.min(Math.max(endedForS, FIRST_RECHECK_AFTER_END_S), DAY_S);
}

/** Gives the seats of the retired purchase, or null when it was retired before. */
async function retire(
  draft: Draft,
  old: Pick<Subscription, 'purchase' | 'plan'>,
  nowS: number,
): Promise<Seat[] | null> {
  const id = subscriptionIdOf(old.purchase);
  const known = await draft.get('subscriptions', id);
  if (known?.replaced) return null;
  draft.put('subscriptions', {
    ...old,
    id,
    paidUntil: null,
    endedAt: nowS,
    replaced: true,
    seats: [],
    recheckAt: null,
  });
  return known?.seats ?? null;
}

function subscriptionIdOf(purchase: Purchase): string {
  const name =
    purchase.store === 'play'
      ? purchase.purchaseToken
      : `${purchase.environment}:${purchase.originalTransactionId}`;
  return createHash('sha256').update(`${purchase.store}:${name}`).digest('hex');
}
