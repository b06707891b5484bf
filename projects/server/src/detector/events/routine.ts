import { RULE_FAMILY, type RoutineReason, type RuleId } from '@oddtrack/shared';
import { isUsualForCallsign } from '../history/habits';
import type { History } from '../history/history';
import type { Leg } from '../legs/leg';
import type { Match } from './finding';

/** An aircraft of unknown type and size that never reaches this speed is taken for a light one. */
export const LIGHT_AIRCRAFT_KT = 200;

/** Training and patrols end where they began. */
const USUAL_FOR_MILITARY: RuleId[] = [
  'steep_descent',
  'return_to_origin',
  'turn_back',
  'go_around',
  'hold',
  'repeated_approaches',
  'low_cruise',
  'jet_stream',
  'widebody_short_hop',
];

export function hasEmergencyCode(leg: Leg): boolean {
  return leg.findings.some(({ ruleId, state }) => ruleId === 'squawk' && state === 'confirmed');
}

/** Why an event is everyday flying, or null when it deserves a card. */
export function routineReasonOf({ ruleId, excuse }: Match, leg: Leg, history: History): RoutineReason | null {
  if (ruleId === 'squawk' || hasEmergencyCode(leg)) return null;
  const { isMilitary } = leg.profile;
  const isLight = leg.profile.isLight ?? (leg.peakKt !== null && leg.peakKt < LIGHT_AIRCRAFT_KT);
  if (isLight && !(isMilitary && RULE_FAMILY[ruleId] === 'military')) return 'light_aircraft';
  if (isMilitary && USUAL_FOR_MILITARY.includes(ruleId)) return 'military_activity';
  return excuse ?? (isUsualForCallsign(history, leg, ruleId) ? 'usual_for_callsign' : null);
}
