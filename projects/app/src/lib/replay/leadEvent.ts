import { RULE_IDS, type FlightEvent } from '@oddtrack/shared';

const standingOf = ({ state, routineReason }: FlightEvent) =>
  routineReason !== null ? 2 : state === 'confirmed' ? 0 : 1;

/** The event that best sums up a flight: confirmed before provisional before routine, then emergencies first. */
export function leadEventOf(events: FlightEvent[]): FlightEvent | undefined {
  return [...events].sort(
    (a, b) => standingOf(a) - standingOf(b) || RULE_IDS.indexOf(a.ruleId) - RULE_IDS.indexOf(b.ruleId),
  )[0];
}
