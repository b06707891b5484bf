import { findingsDueAt } from './events/ledger';
import { landingDueAt } from './legs/arrival';
import { MAX_UNSEEN_TAKE_OFF_S } from './legs/departure';
import type { Leg, Pin } from './legs/leg';
import { resumableUntil } from './legs/resume';
import type { Profile } from './profile';
import type { Cleaner } from './track/cleaner';
import { LOST_AFTER_S } from '@oddtrack/shared';

/** Everything that the detector holds about one address. */
export interface Target {
  profile: Profile;
  /** Nothing needs doing before this moment, unless a report comes. */
  dueAt: number;
  cleaner: Cleaner | null;
  /** The leg that is open, or lost and may resume. */
  leg: Leg | null;
  /** Where it was last seen on the ground. */
  stood: Pin | null;
  /** When its last leg ended in a landing that nobody saw. */
  presumedLandedAt: number | null;
  /** When it came back from being lost, without yet giving its callsign. */
  reappearedAt: number | null;
}

export function startTarget(profile: Profile): Target {
  return {
    profile,
    dueAt: Infinity,
    cleaner: null,
    leg: null,
    stood: null,
    presumedLandedAt: null,
    reappearedAt: null,
  };
}

const cleanerExpiry = ({ cleaner }: Target) => (cleaner?.reportAt ?? Infinity) + LOST_AFTER_S;
const groundExpiry = ({ stood, presumedLandedAt }: Target) =>
  (stood?.t ?? presumedLandedAt ?? Infinity) + MAX_UNSEEN_TAKE_OFF_S;

export function forgetExpired(target: Target, nowS: number): void {
  if (cleanerExpiry(target) <= nowS) target.cleaner = target.reappearedAt = null;
  if (groundExpiry(target) <= nowS) target.stood = target.presumedLandedAt = null;
}

/** Infinite once nothing is left to remember. */
export function nextDueAt(target: Target): number {
  const { leg } = target;
  const memoryDueAt = Math.min(cleanerExpiry(target), groundExpiry(target));
  if (!leg) return memoryDueAt;
  const endsAt = leg.live ? Math.min(landingDueAt(leg), leg.lastSeen + LOST_AFTER_S) : resumableUntil(leg);
  return Math.min(memoryDueAt, endsAt, findingsDueAt(leg));
}
