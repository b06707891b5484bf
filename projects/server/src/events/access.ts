import { HOUR_S, parseRecordId, WINDOW_S, type FlightEvent } from '@oddtrack/shared';
import { ApiError } from '../lib/apiError';
import type { Caller } from '../middleware/caller';
import { listOf, positionOf } from './digestEntry';

/** An honest request can miss the window by this much: a cursor ages on screen, and a local day can last 25 hours. */
const NEAR_MISS_S = HOUR_S;

/** The earliest moment that the caller may see. */
export function windowStartOf({ nowS, tier }: Caller): number {
  return nowS - WINDOW_S[tier];
}

function requireKept(time: number, { nowS }: Caller, what: string): void {
  if (time < nowS - WINDOW_S.pro) {
    throw new ApiError('expired', `This ${what} is more than 30 days old, and nothing is kept for longer.`);
  }
}

export function requireInWindow(time: number, caller: Caller, what: string): void {
  requireKept(time, caller, what);
  if (time < windowStartOf(caller)) {
    throw new ApiError('pro_required', `This ${what} is more than 48 hours old. Pro reaches back 30 days.`);
  }
}

/** For a list that ends at `time`. A near miss is let through, and finds nothing. */
export function requireNearWindow(time: number, caller: Caller, what: string): void {
  requireInWindow(time + NEAR_MISS_S, caller, what);
}

/** An id tells its age, so a link to a purged record can still explain itself. */
export function refuseMissing(id: string, caller: Caller, what: string): never {
  requireKept(parseRecordId(id)?.startedAt ?? caller.nowS, caller, what);
  throw new ApiError('not_found', `There is no ${what} ${id}.`);
}

export function canSee(event: FlightEvent, caller: Caller): boolean {
  const list = listOf(event);
  return (
    list !== null &&
    (list !== 'provisional' || caller.tier === 'pro') &&
    positionOf(event).listedAt >= windowStartOf(caller)
  );
}

export function requireVisible(event: FlightEvent, caller: Caller): void {
  if (canSee(event, caller)) return;
  if (listOf(event) === null)
    throw new ApiError('expired', 'This event was withdrawn: the track did not bear it out.');
  requireInWindow(positionOf(event).listedAt, caller, 'event');
  throw new ApiError('pro_required', 'This event is not yet confirmed. Pro shows events while they unfold.');
}
