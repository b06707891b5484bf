import { MINUTE_S, type Airport } from '@oddtrack/shared';
import { airportOf, type Leg } from '../legs/leg';
import type { History } from './history';

const MIN_USUAL_LEGS = 3;
const MIN_USUAL_SHARE = 0.8;
/** A month of a daily flight. */
const KEPT_LEGS = 30;
/** Anything shorter is an abandoned take-off or a stray report. */
const MIN_LANDED_LEG_S = 2 * MINUTE_S;
const FLIGHT_NUMBER = /^[A-Z]{3}\d/;

export interface ExpectedDestination {
  airport: Airport;
  usualLegs: number;
  /** Where each known leg ended, newest first. Empty for one that was lost. */
  endings: string[];
}

/** A registration or a business jet's callsign goes wherever the airframe does, and so names no route. */
function routeKey({ profile: { callsign, aircraft }, originIcao }: Leg): string | null {
  const namesRoute = callsign !== null && FLIGHT_NUMBER.test(callsign) && aircraft.category !== 'bizjet';
  return namesRoute && originIcao !== null ? ['route', callsign, originIcao].join(' ') : null;
}

/** A lost leg counts too: it may have been bound for somewhere that no receiver covers. */
export function learnRoute(history: History, leg: Leg): void {
  const key = routeKey(leg);
  if (key === null || (leg.landing && leg.landing.t - leg.firstSeen < MIN_LANDED_LEG_S)) return;
  history.record(key, leg.firstSeen, leg.landing?.airportIcao ?? '', KEPT_LEGS);
}

export function expectedDestination(history: History, leg: Leg): ExpectedDestination | null {
  const key = routeKey(leg);
  const endings = key === null ? [] : history.before(key, leg.firstSeen).map(({ value }) => value);
  for (const icao of new Set(endings)) {
    const usualLegs = endings.filter((ending) => ending === icao).length;
    const airport = airportOf(icao);
    if (airport && usualLegs >= MIN_USUAL_LEGS && usualLegs / endings.length >= MIN_USUAL_SHARE) {
      return { airport, usualLegs, endings };
    }
  }
  return null;
}
