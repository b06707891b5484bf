import { distanceKm, type Airport, type LatLon } from '@oddtrack/shared';
import { airportsNear } from '@oddtrack/shared/reference/nearby';
import type { EventAirport, Finding } from '../events/finding';
import type { Ledger } from '../events/ledger';
import { expectedDestination } from '../history/routes';
import { airportOf } from '../legs/leg';
import type { Profile } from '../profile';

/** Outer holding fixes lie up to this far from their airport. */
const HOLDS_FOR_KM = 150;
/** Propeller aircraft on no operator's service also circle over their work, so only a hold this close is an airport's. */
const OVERHEAD_KM = 25;
/** A second large airport may as well be the one, unless it is this much farther off, or this many times as far. */
const RIVAL = { fartherKm: 40, timesAsFar: 3 };

const isHub = ({ size, hasScheduledService }: Airport) => size === 'large' && hasScheduledService;

function reachKm({ aircraft: { operator, typeCode }, isJet, isLight }: Profile): number {
  const isWorking = typeCode !== null && !isJet && operator === null;
  return isWorking || isLight ? OVERHEAD_KM : HOLDS_FOR_KM;
}

/** The airport that a hold seems to be for, while the flight is still in the air. */
export function airportAwaited(hold: LatLon, { history, leg }: Ledger): EventAirport | null {
  const expected = expectedDestination(history, leg)?.airport;
  if (expected && distanceKm(hold, expected) <= HOLDS_FOR_KM)
    return { icao: expected.icao, certainty: 'sure' };
  const [nearest, next] = airportsNear(hold, reachKm(leg.profile), isHub, 2);
  if (!nearest) return null;
  const nearestKm = distanceKm(hold, nearest);
  const rivalKm = Math.min(nearestKm + RIVAL.fartherKm, nearestKm * RIVAL.timesAsFar);
  const hasRival = next !== undefined && distanceKm(hold, next) < rivalKm;
  return { icao: nearest.icao, certainty: hasRival ? 'guess' : 'likely' };
}

/** A flight that holds for its destination and then goes elsewhere did not hold for the other airport. */
export function wasHoldingFor(landed: Airport, { pin, airport }: Finding, profile: Profile): boolean {
  const expected = airport?.certainty === 'sure' ? airportOf(airport.icao) : null;
  return distanceKm(pin, landed) <= (expected ? distanceKm(pin, expected) : reachKm(profile));
}
