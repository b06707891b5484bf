import type { Airport } from '@oddtrack/shared';
import type { Finding, FlightRuleId } from '../events/finding';
import type { Ledger } from '../events/ledger';
import { pinOf, type Landing, type Leg } from '../legs/leg';
import type { Fix } from '../track/fix';
import type { Sample } from '../track/sample';

/** A partial match is listed once what accumulates has reached this share of its threshold. */
export const PROVISIONAL_SHARE = 0.6;

/**
 * A rule watches one leg and tells the ledger what it finds. It keeps a small state of plain data, updates it in
 * place and returns it; null means that there is nothing to remember. Fixes and samples are reused: copy what you keep.
 */
export interface Rule<State = unknown> {
  id: FlightRuleId;
  /** Each distinct cleaned report, for the rules that count reports. */
  onFix?(state: State | null, fix: Fix, ledger: Ledger): State | null;
  onSample?(state: State | null, sample: Sample, ledger: Ledger): State | null;
  onLanding?(state: State | null, landing: Landing, ledger: Ledger): void;
  /** Any event of the leg has just been confirmed. */
  onConfirmed?(finding: Finding, ledger: Ledger): void;
}

/** The shape of an event that a landing decides: pinned there, and spanning the flight. */
export function wholeLeg(leg: Leg, landing: Landing, { icao }: Airport) {
  const airport = { icao, certainty: 'sure' } as const;
  return { occurrence: 0, pin: pinOf(landing), windowStart: leg.firstSeen, windowEnd: landing.t, airport };
}
