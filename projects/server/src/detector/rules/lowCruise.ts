/**
 * Low cruise: a jet stays level for 20 min below FL200 on a sector longer than 500 km. The sector runs from the
 * origin to the expected destination or the landing, and is at least the distance covered so far. One event a leg.
 */
import { distanceKm, THRESHOLDS, type LatLon } from '@oddtrack/shared';
import { findingOf, type Ledger } from '../events/ledger';
import { expectedDestination } from '../history/routes';
import { airportOf, pinOf, type Pin } from '../legs/leg';
import type { Sample } from '../track/sample';
import { HALF_FLIGHT_LEVEL_FT, toHundreds } from '../track/units';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minLevelS, maxAltFt, minSectorKm } = THRESHOLDS.low_cruise;
/** Level flight that gets no farther than this is a hold, not a cruise. */
const MIN_PROGRESS_KM = 40;
/** Most level stretches of a climb or an arrival end sooner, and need no watching. */
const WATCH_AFTER_S = minLevelS / 10;

interface Stretch {
  pin: Pin;
  endT: number;
  altFt: number;
  levelS: number;
}

interface Cruise {
  /** Where the level stretch now being flown came under watch, and whether it has left there. */
  watched: Pin | null;
  underWay: boolean;
  longest: Stretch | null;
  /** The sector as last reported. */
  sectorKm: number;
}

function followLevel(cruise: Cruise, sample: Sample): void {
  const pin = (cruise.watched ??= pinOf(sample));
  cruise.underWay ||= sample.reliable && distanceKm(pin, sample) > MIN_PROGRESS_KM;
  const { levelS } = sample;
  if (!cruise.underWay || levelS < PROVISIONAL_SHARE * minLevelS || levelS <= (cruise.longest?.levelS ?? 0))
    return;
  cruise.longest = { pin, endT: sample.t, altFt: toHundreds(sample.levelFt), levelS };
}

function report(cruise: Cruise, destination: LatLon | undefined, ledger: Ledger): void {
  const { leg } = ledger;
  const known = findingOf(leg, 'low_cruise', 0);
  const plannedKm = destination ? distanceKm(airportOf(leg.originIcao) ?? leg.start, destination) : 0;
  cruise.sectorKm = Math.max(cruise.sectorKm, leg.farthestKm, Math.round(plannedKm));
  if (!cruise.longest || cruise.sectorKm <= minSectorKm) return;
  const { pin, endT, altFt, levelS } = cruise.longest;
  // A partial match is news only while it lasts, and a resumed leg may have flown a longer stretch before.
  if ((levelS < minLevelS && cruise.watched?.t !== pin.t) || levelS < (known?.facts.levelS ?? 0)) return;
  ledger[levelS >= minLevelS ? 'confirm' : 'suspect']({
    ruleId: 'low_cruise',
    occurrence: 0,
    pin,
    windowStart: pin.t - WATCH_AFTER_S,
    windowEnd: endT,
    facts: { altFt, levelS, sectorKm: cruise.sectorKm },
  });
}

export const lowCruise: Rule<Cruise> = {
  id: 'low_cruise',
  onSample(state, sample, ledger) {
    const { leg, history } = ledger;
    const isLow = sample.levelS >= WATCH_AFTER_S && sample.levelFt < maxAltFt - HALF_FLIGHT_LEVEL_FT;
    if (!(isLow || state?.longest) || !leg.profile.isJet) return null;

    const cruise = state ?? { watched: null, underWay: false, longest: null, sectorKm: 0 };
    if (isLow) followLevel(cruise, sample);
    else {
      cruise.watched = null;
      cruise.underWay = false;
    }
    const becameLong = cruise.sectorKm <= minSectorKm && leg.farthestKm > minSectorKm;
    if (cruise.longest?.endT === sample.t || becameLong)
      report(cruise, expectedDestination(history, leg)?.airport, ledger);
    return cruise;
  },
  onLanding(cruise, landing, ledger) {
    if (cruise) report(cruise, airportOf(landing.airportIcao) ?? landing, ledger);
  },
};
