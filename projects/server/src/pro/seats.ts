import { DAY_S } from '@oddtrack/shared';
import { ApiError } from '../lib/apiError';
import type { Draft } from '../store/pro/draft';
import type { Install, Subscription } from './types';

const INSTALLS_PER_PURCHASE = 5;
/** An old phone makes room by itself, yet a shared receipt cannot be passed round faster than this. */
const IDLE_SEAT_S = DAY_S;

export async function subscriptionHeldBy(draft: Draft, { subscriptionId }: Install) {
  return subscriptionId ? draft.get('subscriptions', subscriptionId) : null;
}

export async function takeSeat(draft: Draft, subscription: Subscription, install: Install, nowS: number) {
  if (install.subscriptionId !== subscription.id) await leaveSeat(draft, install);

  const others = seatsWithout(subscription, install).sort((a, b) => b.seenAt - a.seenAt);
  const seats = [{ installId: install.id, seenAt: nowS }, ...others];
  for (const { installId, seenAt } of seats.splice(INSTALLS_PER_PURCHASE)) {
    if (nowS - seenAt < IDLE_SEAT_S) {
      throw new ApiError(
        'receipt_refused',
        `This subscription is in use on ${INSTALLS_PER_PURCHASE} devices. Leave one unused for a day, then restore it here.`,
      );
    }
    const idle = await draft.get('installs', installId);
    if (idle) draft.put('installs', { ...idle, subscriptionId: null, paidUntil: null });
  }

  draft.put('subscriptions', { ...subscription, seats });
  draft.put('installs', { ...install, subscriptionId: subscription.id, paidUntil: subscription.paidUntil });
}

async function leaveSeat(draft: Draft, install: Install) {
  const former = await subscriptionHeldBy(draft, install);
  if (former) draft.put('subscriptions', { ...former, seats: seatsWithout(former, install) });
}

function seatsWithout({ seats }: Subscription, install: Install) {
  return seats.filter((seat) => seat.installId !== install.id);
}
