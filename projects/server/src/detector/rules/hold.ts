/**
 * Hold: below FL250, an aeroplane flies two closed turns, 660° the same way, inside a circle of 15 km radius.
 * One event for each stay, which lasts from the first point that the aircraft came back to until the last time
 * that it came back. Circuits to a runway are no hold, and neither is the orbit of an aircraft on station.
 */
import { distanceKm, THRESHOLDS, type LatLon } from '@oddtrack/shared';
import type { EventAirport, Match } from '../events/finding';
import { findingsOf, type Ledger } from '../events/ledger';
import { airportOf, pinOf, type Leg, type Pin } from '../legs/leg';
import { circleAround, closesLoop, markTurns, type Mark } from '../track/loops';
import { isAtRunway, type Sample } from '../track/sample';
import { HALF_FLIGHT_LEVEL_FT, toHundreds, toTenths } from '../track/units';
import { airportAwaited, wasHoldingFor } from './holdAirport';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minTurns, closedTurnDeg, maxRadiusKm, maxAltFt } = THRESHOLDS.hold;
const MIN_TURNED_DEG = minTurns * closedTurnDeg;

interface Stay {
  pin: Pin;
  startDeg: number;
  centre: LatLon;
  radiusKm: number;
  turnedDeg: number;
  altSumFt: number;
  altCount: number;
  airport: EventAirport | null;
}

interface Circling {
  marks: Mark[];
  stay: Stay | null;
}

function findStay(marks: Mark[], sample: Sample, ledger: Ledger): Stay | null {
  for (const first of marks) {
    if (Math.abs(sample.turnedDeg - first.turnedDeg) < PROVISIONAL_SHARE * MIN_TURNED_DEG) continue;
    const pattern = marks.slice(marks.indexOf(first));
    if (!pattern.some((later) => closesLoop(first, later))) continue;
    const { centre, radiusKm } = circleAround(first, [...pattern, sample]);
    if (radiusKm > maxRadiusKm) continue;
    return {
      pin: pinOf(first),
      startDeg: first.turnedDeg,
      centre,
      radiusKm,
      turnedDeg: 0,
      altSumFt: pattern.reduce((sum, { altFt }) => sum + altFt, 0),
      altCount: pattern.length,
      airport: airportAwaited(centre, ledger),
    };
  }
  return null;
}

/** Fits the circle to the pattern as it grows. False once the aircraft has left it. */
function staysInside(stay: Stay, marks: Mark[], sample: Sample): boolean {
  if (distanceKm(stay.centre, sample) <= stay.radiusKm) return true;
  return patternCircle(stay, marks, sample).radiusKm <= maxRadiusKm;
}

function patternCircle({ pin }: Stay, marks: Mark[], sample: Sample) {
  return circleAround(pin, [pin, sample, ...marks.filter(({ t }) => t >= pin.t)]);
}

function isOnStation(leg: Leg, hold: Pick<Match, 'windowStart' | 'windowEnd'>): boolean {
  return findingsOf(leg, 'on_station').some(
    ({ state, windowStart, windowEnd }) =>
      state === 'confirmed' && hold.windowStart <= windowEnd && hold.windowEnd >= windowStart,
  );
}

function extend(stay: Stay, marks: Mark[], sample: Sample, altFt: number, ledger: Ledger): void {
  if (distanceKm(stay.centre, sample) > stay.radiusKm)
    Object.assign(stay, patternCircle(stay, marks, sample));
  stay.turnedDeg = Math.max(stay.turnedDeg, Math.round(Math.abs(sample.turnedDeg - stay.startDeg)));
  stay.altSumFt += altFt;
  stay.altCount += 1;
  const { pin, turnedDeg, airport } = stay;
  const window = { windowStart: pin.t, windowEnd: sample.t };
  if (isOnStation(ledger.leg, window)) return;
  ledger[turnedDeg >= MIN_TURNED_DEG ? 'confirm' : 'suspect']({
    ruleId: 'hold',
    occurrence: pin.t - ledger.leg.firstSeen,
    pin,
    airport,
    facts: {
      turnedDeg,
      durationS: sample.t - pin.t,
      radiusKm: toTenths(stay.radiusKm),
      altFt: toHundreds(stay.altSumFt / stay.altCount),
    },
    ...window,
  });
}

export const hold: Rule<Circling> = {
  id: 'hold',
  onSample(state, sample, ledger) {
    const altFt = sample.altFt ?? ledger.leg.lastAltFt;
    if (
      altFt === null ||
      altFt >= maxAltFt - HALF_FLIGHT_LEVEL_FT ||
      isAtRunway(sample) ||
      ledger.leg.profile.canLinger
    )
      return null;
    // Turns made of scattered positions must not add up between the bad patches.
    if (!sample.reliable) return state?.stay ? state : null;
    const marks = markTurns(state?.marks ?? null, sample, altFt, 2 * maxRadiusKm);
    if (!marks) return null;

    const circling = state?.marks === marks ? state : { marks, stay: null };
    if (circling.stay && !staysInside(circling.stay, marks, sample)) {
      if (circling.stay.turnedDeg >= MIN_TURNED_DEG) return null;
      // A wide entry may be all that does not fit.
      circling.stay = null;
    }
    circling.stay ??= findStay(marks, sample, ledger);
    const { stay } = circling;
    if (stay && marks.some((mark) => mark.t >= stay.pin.t && closesLoop(mark, sample))) {
      extend(stay, marks, sample, altFt, ledger);
    }
    return circling;
  },
  onLanding(_state, landing, ledger) {
    const landed = airportOf(landing.airportIcao);
    for (const finding of findingsOf(ledger.leg, 'hold')) {
      if (!landed || finding.state !== 'confirmed' || !wasHoldingFor(landed, finding, ledger.leg.profile))
        continue;
      ledger.revise(finding, { airport: { icao: landed.icao, certainty: 'sure' } });
    }
  },
  onConfirmed({ ruleId }, ledger) {
    if (ruleId !== 'on_station') return;
    for (const finding of findingsOf(ledger.leg, 'hold')) {
      if (finding.state !== 'withdrawn' && isOnStation(ledger.leg, finding)) ledger.withdraw(finding);
    }
  },
};
