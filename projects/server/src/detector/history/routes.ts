import { distanceKm, MINUTE_S, type Airport } from '@oddtrack/shared';
import { UNSEEN_APPROACH_KM } from '../legs/arrival';
import { airportOf, type Leg } from '../legs/leg';
import type { History } from './history';

const MIN_USUAL_LEGS = 3;
const MIN_USUAL_SHARE = 0.8;
/** A month of a daily flight. */
const KEPT_LEGS = 30;
/** Anything shorter is an abandoned take-off or a stray report. */
const MIN_LANDED_LEG_S = 2 * MINUTE_S;

export interface ExpectedDestination {
  airport: Airport;
  usualLegs: number;
  knownLegs: number;
}

/** A registration or a business jet's callsign goes wherever the airframe does, and so names no route. */
function routeKey({ profile: { callsign, aircraft }, originIcao }: Leg): string | null {
  const namesRoute =
    callsign !== null &&
    callsign !== aircraft.registration?.replace('-', '') &&
    aircraft.category !== 'bizjet';
  return namesRoute && originIcao !== null ? ['route', callsign, originIcao].join(' ') : null;
}

/** A lost leg says nothing of the route, unless it was coming down far from everywhere that the route has ended. */
function cameDownElsewhere(history: History, key: string, { vanished, firstSeen }: Leg): boolean {
  if (!vanished?.arriving) return false;
  const known = history.before(key, firstSeen).flatMap(({ value }) => airportOf(value) ?? []);
  return known.length > 0 && known.every((airport) => distanceKm(airport, vanished) > UNSEEN_APPROACH_KM);
}

export function learnRoute(history: History, leg: Leg): void {
  const key = routeKey(leg);
  if (key === null) return;
  const { landing, firstSeen } = leg;
  const counts = landing ? landing.t - firstSeen >= MIN_LANDED_LEG_S : cameDownElsewhere(history, key, leg);
  if (counts) history.record(key, firstSeen, landing?.airportIcao ?? '', KEPT_LEGS);
}

export function expectedDestination(history: History, leg: Leg): ExpectedDestination | null {
  const key = routeKey(leg);
  const endings = key === null ? [] : history.before(key, leg.firstSeen).map(({ value }) => value);
  for (const icao of new Set(endings)) {
    const usualLegs = endings.filter((ending) => ending === icao).length;
    const airport = airportOf(icao);
    if (airport && usualLegs >= MIN_USUAL_LEGS && usualLegs / endings.length >= MIN_USUAL_SHARE) {
      return { airport, usualLegs, knownLegs: endings.length };
    }
  }
  return null;
}
