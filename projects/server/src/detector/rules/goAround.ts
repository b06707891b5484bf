/**
 * Go-around: an aeroplane descends towards a runway to below 1,500 ft above it and within 10 km of its threshold,
 * then climbs 800 ft, with no landing and no gap in between.
 */
import { distanceKm, MINUTE_S, THRESHOLDS, type Facts, type LatLon } from '@oddtrack/shared';
import type { Ledger } from '../events/ledger';
import { pinOf, type Pin } from '../legs/leg';
import { ABOVE_ALL_AIRFIELDS_FT } from '../track/airfields';
import type { Sample } from '../track/sample';
import { floorToHundreds, toTenths } from '../track/units';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { maxHeightFt, maxThresholdKm, minClimbFt } = THRESHOLDS.go_around;
/** Less is the altimeter's dip at lift-off, or turbulence. */
const MIN_DESCENT_FT = 200;
/** A climb that takes longer to come, or to finish, is a flight going on its way. */
const CLIMB_WITHIN_S = 4 * MINUTE_S;
/** The climb is over when it has gained nothing for this long. */
const TOPPED_OUT_S = 30;
/** A real climb shows in several samples. A wrong altitude makes one step. */
const MIN_CLIMB_STEPS = 3;
/** Parallel runways can lie closer than twice this, so one is named only from its very centre line. */
const ON_CENTRE_LINE_KM = 0.15;
/** No height is known more closely than this, and one that reads below the runway is told as one step above. */
const HEIGHT_STEP_FT = 50;
/** The standard pressure setting, which says nothing of the day's weather, is sent to within this. */
const STANDARD_SETTING_FT = 15;

/** The lowest point of an approach, and the climb since. */
interface Low extends Omit<Facts<'go_around'>, 'climbFt'> {
  beganAt: number;
  airportIcao: string;
  threshold: LatLon;
  pin: Pin;
  altFt: number;
  peakFt: number;
  peakAt: number;
  climbSteps: number;
}

interface Approach {
  /** The highest point since the track began, broke, or last went around. */
  topFt: number;
  low: Low | null;
}

function lowOnFinal(sample: Sample, altFt: number, before: Low | null): Low | null {
  const { approach } = sample;
  if (!approach || approach.heightFt >= maxHeightFt || approach.thresholdKm > maxThresholdKm) return null;
  const { airport, runway, asideKm } = approach;
  // An aircraft that turns away is not approaching whatever then lies ahead.
  if (before && asideKm === null) return null;
  return {
    beganAt: before?.airportIcao === airport.icao ? before.beganAt : sample.t,
    airportIcao: airport.icao,
    threshold: { lat: runway.lat, lon: runway.lon },
    runway: asideKm !== null && asideKm <= ON_CENTRE_LINE_KM ? runway.ident : null,
    lowestHeightFt: approach.heightFt,
    thresholdKm: approach.thresholdKm,
    pin: pinOf(sample),
    altFt,
    peakFt: altFt,
    peakAt: sample.t,
    climbSteps: 0,
  };
}

/** An aircraft that has turned off the centre line, or passed the runway, can still be sinking. */
function lowOffFinal(sample: Sample, altFt: number, before: Low): Low | null {
  const thresholdKm = distanceKm(before.threshold, sample);
  if (thresholdKm > maxThresholdKm || !sample.reliable) return null;
  if (altFt === before.altFt) return before;
  const lowestHeightFt = before.lowestHeightFt + altFt - before.altFt;
  return {
    ...before,
    thresholdKm,
    lowestHeightFt,
    pin: pinOf(sample),
    altFt,
    peakFt: altFt,
    peakAt: sample.t,
    climbSteps: 0,
  };
}

function hasGoneAround(low: Low): boolean {
  return low.peakFt - low.altFt >= minClimbFt && low.climbSteps >= MIN_CLIMB_STEPS;
}

function followClimb(low: Low, sample: Sample, altFt: number, ledger: Ledger): void {
  low.peakFt = altFt;
  low.peakAt = sample.t;
  low.climbSteps += 1;
  const climbFt = altFt - low.altFt;
  if (climbFt < PROVISIONAL_SHARE * minClimbFt || low.climbSteps < PROVISIONAL_SHARE * MIN_CLIMB_STEPS)
    return;
  ledger[hasGoneAround(low) ? 'confirm' : 'suspect']({
    ruleId: 'go_around',
    occurrence: low.beganAt - ledger.leg.firstSeen,
    pin: low.pin,
    windowStart: low.beganAt,
    windowEnd: sample.t,
    airport: { icao: low.airportIcao, certainty: 'sure' },
    lacksQnh: Math.abs(sample.qnhCorrectionFt) <= STANDARD_SETTING_FT,
    facts: {
      lowestHeightFt: Math.max(1, Math.floor(low.lowestHeightFt / HEIGHT_STEP_FT)) * HEIGHT_STEP_FT,
      thresholdKm: toTenths(low.thresholdKm),
      climbFt: floorToHundreds(climbFt),
      runway: low.runway,
    },
  });
}

export const goAround: Rule<Approach> = {
  id: 'go_around',
  onSample(state, sample, ledger) {
    const { altFt, climbFt } = sample;
    if (altFt === null || altFt > ABOVE_ALL_AIRFIELDS_FT || ledger.leg.profile.canLinger) return null;
    if (!state || climbFt === null) return { topFt: altFt, low: null };

    if (
      state.low &&
      hasGoneAround(state.low) &&
      (climbFt < 0 || sample.t - state.low.peakAt > TOPPED_OUT_S)
    ) {
      return { topFt: state.low.peakFt, low: null };
    }
    if (state.low && sample.t - state.low.pin.t > CLIMB_WITHIN_S)
      return { topFt: state.low.peakFt, low: null };

    const { low } = state;
    state.topFt = Math.max(state.topFt, altFt);
    if (!low) {
      if (climbFt < 0 && state.topFt - altFt >= MIN_DESCENT_FT) state.low = lowOnFinal(sample, altFt, null);
    } else if (altFt <= low.altFt)
      state.low = lowOnFinal(sample, altFt, low) ?? lowOffFinal(sample, altFt, low);
    else if (altFt > low.peakFt) followClimb(low, sample, altFt, ledger);
    return state;
  },
};
