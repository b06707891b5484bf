/**
 * Wide-body short hop: a wide-body flies between two different airports less than 300 km apart.
 * One that went farther than that before it came back flew no hop.
 */
import { distanceKm, THRESHOLDS } from '@oddtrack/shared';
import { airportLabel } from '@oddtrack/shared/reference/airports';
import { airportOf } from '../legs/leg';
import { wholeLeg, type Rule } from './rule';

const { maxSectorKm } = THRESHOLDS.widebody_short_hop;
/** An approach from the far side takes a flight this much beyond its destination. */
const APPROACH_KM = 60;

export const widebodyShortHop: Rule = {
  id: 'widebody_short_hop',
  onLanding(_state, landing, ledger) {
    const { leg } = ledger;
    const origin = airportOf(leg.originIcao);
    const landed = airportOf(landing.airportIcao);
    if (!leg.profile.isWidebody || !origin || !landed || origin.icao === landed.icao) return;
    const sectorKm = distanceKm(origin, landed);
    if (sectorKm >= maxSectorKm || leg.farthestKm > maxSectorKm + APPROACH_KM) return;
    ledger.confirm({
      ruleId: 'widebody_short_hop',
      ...wholeLeg(leg, landing, landed),
      facts: { origin: airportLabel(origin), landed: airportLabel(landed), sectorKm: Math.floor(sectorKm) },
    });
  },
};
