import type { FlightEvent, RuleId } from '@oddtrack/shared';
import type { Wording } from '@oddtrack/shared/wording/index';
import { statedAgeS } from './timeAgo';

/** The time that an event is ordered by and dated with. */
export function listingTime({ confirmedAt, eventTime }: FlightEvent): number {
  return confirmedAt ?? eventTime;
}

/** Their headlines already say where the flight ended. */
const LANDING_RULES: RuleId[] = ['diversion', 'return_to_origin', 'widebody_short_hop'];

/** A rule can be met long after its event, and a card of "5 min ago" must not say "Landed 40 min later". */
export function delayFitsAge(event: FlightEvent, nowS: number): boolean {
  return (
    event.flight !== null && event.flight.lastSeen - event.eventTime <= statedAgeS(listingTime(event), nowS)
  );
}

/** How the flight ended, unless it has not, or the headline says so. */
export function outcomeLine(
  { flight, ruleId, eventTime }: FlightEvent,
  withDelay: boolean,
  wording: Wording,
): string | null {
  if (!flight || (flight.status === 'landed' && LANDING_RULES.includes(ruleId))) return null;
  return wording.outcome(flight, withDelay ? eventTime : undefined);
}
