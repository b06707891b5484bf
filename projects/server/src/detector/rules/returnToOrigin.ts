/** Return to origin: after more than 20 min in the air, the flight lands within 10 km of the airport it was seen to leave. */
import { distanceKm, THRESHOLDS } from '@oddtrack/shared';
import { airportOf } from '../legs/leg';
import { toTenths } from '../track/units';
import { wholeLeg, type Rule } from './rule';

const { maxDistanceKm, minAirborneS } = THRESHOLDS.return_to_origin;

export const returnToOrigin: Rule = {
  id: 'return_to_origin',
  onLanding(_state, landing, ledger) {
    const { leg } = ledger;
    const origin = airportOf(leg.originIcao);
    if (!origin) return;
    const airborneS = landing.t - leg.firstSeen;
    const awayKm = distanceKm(origin, airportOf(landing.airportIcao) ?? landing);
    if (airborneS <= minAirborneS || awayKm > maxDistanceKm) return;
    ledger.confirm({
      ruleId: 'return_to_origin',
      ...wholeLeg(leg, landing, origin),
      facts: { airborneS, distanceKm: toTenths(awayKm), farthestKm: leg.farthestKm },
    });
  },
};
