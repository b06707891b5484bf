import type { BillingOutcome } from './types';

export function grantsPro(outcome: BillingOutcome): boolean {
  return outcome === 'purchased' || outcome === 'restored';
}

/** The last checkout's outcome, for as long as it is still true. */
export function outcomeToShow(
  last: BillingOutcome | undefined,
  { hasPro, hasUnsentReceipt }: { hasPro: boolean; hasUnsentReceipt: boolean },
): BillingOutcome | undefined {
  if (hasUnsentReceipt && !hasPro) return 'unconfirmed';
  const outcome = last === 'unconfirmed' ? 'purchased' : last;
  return outcome && grantsPro(outcome) && !hasPro ? undefined : outcome;
}
