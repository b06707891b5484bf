import { distanceKm, MINUTE_S } from '@oddtrack/shared';
import { ABOVE_ALL_AIRFIELDS_FT, airfieldAt } from '../track/airfields';
import type { Fix } from '../track/fix';
import { findLineUp } from '../track/lineUp';
import type { Sample } from '../track/sample';
import type { Leg, LiveTrack, Pin } from './leg';

/** Taxiing and the first of the climb are often out of reception. In longer, a whole other flight could hide. */
export const MAX_UNSEEN_TAKE_OFF_S = 25 * MINUTE_S;
const MAX_UNSEEN_TAKE_OFF_KM = 30;
/** A leg first seen low on a runway's line is a departure if it climbs this much, this soon. */
const CLIMB_OUT_FT = 300;
const CLIMB_OUT_S = 90;
/** Time enough for the positions to show a course. */
const FIRST_SIGHT_S = 20;
const MAX_CLIMB_OUT_KM = 12;
const DIP_FT = 100;

/** Sets the origin of a new leg that was just seen on the ground, or starts to watch for a climb-out. */
export function beginDeparture(leg: Leg, live: LiveTrack, fix: Fix, stood: Pin | null): void {
  if (stood && fix.t - stood.t <= MAX_UNSEEN_TAKE_OFF_S && distanceKm(stood, fix) <= MAX_UNSEEN_TAKE_OFF_KM) {
    leg.originIcao = airfieldAt(stood)?.airport.icao ?? null;
  } else if (fix.altFt !== null && fix.altFt < ABOVE_ALL_AIRFIELDS_FT) {
    live.climbOut = { fromFt: fix.altFt, airportIcao: null };
  }
}

/** True at the sample that reveals the origin. */
export function followClimbOut(leg: Leg, live: LiveTrack, sample: Sample): boolean {
  const { climbOut } = live;
  if (!climbOut || sample.altFt === null) return false;
  const ageS = sample.t - leg.firstSeen;
  if (climbOut.airportIcao === null && sample.reliable && ageS <= FIRST_SIGHT_S) {
    const lineUp = findLineUp(sample, 'out', leg.profile);
    if (lineUp && lineUp.thresholdKm <= MAX_CLIMB_OUT_KM) climbOut.airportIcao = lineUp.airport.icao;
  }

  const climbedFt = sample.altFt - climbOut.fromFt;
  if (ageS > CLIMB_OUT_S || climbedFt < -DIP_FT) live.climbOut = null;
  else if (climbedFt >= CLIMB_OUT_FT && climbOut.airportIcao !== null) {
    leg.originIcao = climbOut.airportIcao;
    live.climbOut = null;
    return true;
  }
  return false;
}
