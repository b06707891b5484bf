import { MINUTE_S, type FlightEvent } from '@oddtrack/shared';
import { MIN_7500_HELD_S } from '../detector/rules/squawk';

/** So that replaying an archive, or a long run of retries, wakes nobody. */
const MAX_DELAY_S = 15 * MINUTE_S;

export function isAlertDue(event: FlightEvent, nowS: number): boolean {
  if (event.state !== 'confirmed' || event.confirmedAt === null || event.routineReason !== null) return false;
  const earliestAt = earliestAlertAt(event);
  return earliestAt !== null && nowS - Math.max(event.confirmedAt, earliestAt) <= MAX_DELAY_S;
}

/** Two kinds of event need more than their confirmation. Null while that is lacking. */
function earliestAlertAt(event: FlightEvent): number | null {
  if (event.ruleId === 'steep_descent') return event.facts.markedAt;
  if (event.ruleId === 'squawk' && event.facts.code === '7500') {
    const surplusS = event.facts.heldS - MIN_7500_HELD_S;
    return surplusS >= 0 ? event.windowEnd - surplusS : null;
  }
  return event.confirmedAt;
}
