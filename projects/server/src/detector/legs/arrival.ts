import { distanceKm, MINUTE_S, TRACK_GAP_S } from '@oddtrack/shared';
import { airfieldAt } from '../track/airfields';
import type { Fix } from '../track/fix';
import type { Sample } from '../track/sample';
import { kmFlown } from '../track/units';
import { pinOf, type Landing, type Leg, type LiveTrack, type Pin } from './leg';

/** A touch-and-go is off the ground again sooner. Away from airports, a ground flag needs longer to be believed. */
const ROLL_OUT_S = 30;
const OFF_AIRPORT_S = MINUTE_S;
/** After this much silence on final, a go-around would have climbed back into reception. */
const SILENCE_ON_FINAL_S = 5 * MINUTE_S;
const SILENCE_ON_GROUND_S = 2 * MINUTE_S;

/** A flight lost on its way down lands within this distance. */
export const UNSEEN_APPROACH_KM = 60;

/** Low, slow, descending and close. A glide path is at 1,700 ft this far out. */
const FINAL_HEIGHT_FT = 2_000;
const FINAL_KM = 10;
const FINAL_KT = 210;
const STILL_DESCENDING_S = MINUTE_S;
const DESCENT_STEP_FT = 25;
const CLIMB_STEP_FT = 75;
/** Small aircraft turn on to final at the last moment, and helicopters fly none. */
const CIRCUIT_HEIGHT_FT = 800;
const CIRCUIT_KT = 120;

/** An aircraft first heard again while taxiing has been down for a while, and that is no time in the air. */
function landingAt(ground: Fix, lastAloft: Pin): Landing {
  const reachedAt = lastAloft.t + TRACK_GAP_S + distanceKm(lastAloft, ground) / kmFlown(CIRCUIT_KT, 1);
  const pin = pinOf({ ...ground, t: Math.min(ground.t, reachedAt) });
  return { ...pin, airportIcao: airfieldAt(ground)?.airport.icao ?? null, inferred: false };
}

/** The landing of a leg that was lost on its way down, and has now turned up on the ground close by. */
export function landingOfLost({ vanished, lastSeen }: Leg, ground: Fix): Landing | null {
  if (!vanished?.arriving || distanceKm(vanished, ground) > UNSEEN_APPROACH_KM) return null;
  return { ...landingAt(ground, { ...vanished, t: lastSeen }), t: lastSeen, inferred: true };
}

/** Follows the wheels, before the fix is resampled. Returns the landing once the aircraft has stayed down. */
export function followTouchdown(live: LiveTrack, fix: Fix): Landing | null {
  if (!fix.onGround) {
    if (live.arrival && !live.arrival.inferred) live.arrival = null;
    return null;
  }
  if (!live.arrival || live.arrival.inferred) {
    live.arrival = landingAt(fix, live.resampler.last);
  }
  const neededS = live.arrival.airportIcao === null ? OFF_AIRPORT_S : ROLL_OUT_S;
  return fix.t - live.arrival.t >= neededS ? live.arrival : null;
}

/** Keeps note of where the aircraft will have landed if this sample proves to be its last. */
export function followFinal(leg: Leg, live: LiveTrack, sample: Sample): void {
  const climbFt = sample.climbFt ?? 0;
  if (climbFt <= -DESCENT_STEP_FT) live.descendedAt = sample.t;
  else if (climbFt >= CLIMB_STEP_FT) live.descendedAt = 0;
  if (live.arrival?.inferred === false) return;

  const descending = sample.reliable && sample.t - live.descendedAt <= STILL_DESCENDING_S;
  const airportIcao = descending ? airportJustAhead(leg, sample) : null;
  if (airportIcao !== null)
    live.arrival = { t: sample.t, lat: sample.lat, lon: sample.lon, airportIcao, inferred: true };
  else if (live.arrival) {
    // The last reports before touchdown are often patchy, so only a climb or flying on takes an arrival back.
    const hasFlownOn = sample.located && airportJustBelow(sample) !== live.arrival.airportIcao;
    if (live.descendedAt === 0 || hasFlownOn) live.arrival = null;
  }
}

function airportJustAhead(leg: Leg, sample: Sample): string | null {
  const { approach, altFt, gsKt } = sample;
  if (altFt === null || gsKt === null || gsKt > FINAL_KT) return null;
  if (approach && approach.heightFt <= FINAL_HEIGHT_FT && approach.thresholdKm <= FINAL_KM) {
    return approach.airport.icao;
  }
  return gsKt <= CIRCUIT_KT && !leg.profile.isJet ? airportJustBelow(sample) : null;
}

function airportJustBelow(sample: Sample): string | null {
  const airport = airfieldAt(sample)?.airport;
  if (!airport) return null;
  const heightFt = sample.altFt === null ? 0 : sample.altFt + sample.qnhCorrectionFt - airport.elevationFt;
  return heightFt <= CIRCUIT_HEIGHT_FT ? airport.icao : null;
}

/** When silence turns the leg's arrival into its landing. */
export function landingDueAt(leg: Leg): number {
  const arrival = leg.live?.arrival;
  return arrival ? leg.lastSeen + (arrival.inferred ? SILENCE_ON_FINAL_S : SILENCE_ON_GROUND_S) : Infinity;
}
