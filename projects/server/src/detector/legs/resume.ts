import { bearingDeg, distanceKm, HOUR_S, MINUTE_S, wrapDeg } from '@oddtrack/shared';
import type { Fix } from '../track/fix';
import { findLineUp } from '../track/lineUp';
import { MAX_SPEED_KT } from '../track/positions';
import { knotsOver } from '../track/units';
import type { Leg, LiveTrack, Vanishing } from './leg';

/** The longest ocean crossing. */
const MAX_SILENCE_S = 14 * HOUR_S;
/** A light aircraft down low has landed long before that, and there are too many of them to keep. */
const MAX_LIGHT_SILENCE_S = 2 * HOUR_S;
/** Too short for anything but a light aircraft to come down, land, leave and climb back. */
const NO_TIME_TO_LAND_S = 25 * MINUTE_S;
const LOW_FT = 10_000;
const ARRIVING_S = 2 * MINUTE_S;

/** Flying on makes good this share of the aircraft's speed, even with a dog-leg and a change of wind. */
const MIN_SHARE_OF_SPEED = 0.7;
const CRUISE_KT = 450;
const MAX_OFF_COURSE_DEG = 75;

export function vanishingOf(leg: Leg, live: LiveTrack): Vanishing {
  const { lat, lon, trackDeg, gsKt } = live.resampler.last;
  const descending = leg.lastSeen - live.descendedAt <= ARRIVING_S;
  return {
    lat,
    lon,
    courseDeg: trackDeg && Math.round(trackDeg),
    speedKt: gsKt && Math.round(gsKt),
    arriving: live.arrival !== null || (descending && isLow(leg.lastAltFt)),
  };
}

function isLow(altFt: number | null): boolean {
  return (altFt ?? 0) < LOW_FT;
}

export function resumableUntil({ lastSeen, lastAltFt, profile, vanished }: Leg): number {
  if (vanished?.arriving || !profile.isAirframe) return lastSeen + NO_TIME_TO_LAND_S;
  return lastSeen + (profile.isLight && isLow(lastAltFt) ? MAX_LIGHT_SILENCE_S : MAX_SILENCE_S);
}

function isClimbingOut(leg: Leg, fix: Fix): boolean {
  return (
    (fix.vsFpm ?? 1) > 0 &&
    findLineUp(fix, 'out', leg.profile) !== null &&
    !findLineUp(fix, 'in', leg.profile)
  );
}

/** Whether an aircraft has reappeared about where flying on would have taken it. */
export function hasFlownOn(leg: Leg, vanished: Vanishing, fix: Fix): boolean {
  const silentS = fix.t - leg.lastSeen;
  const madeGoodKt = knotsOver(distanceKm(vanished, fix), silentS);
  // A spoofed position says nothing either way, so the callsign decides.
  if (fix.position !== 'good') return true;
  if (madeGoodKt > MAX_SPEED_KT || isClimbingOut(leg, fix)) return false;
  if (silentS <= NO_TIME_TO_LAND_S && !leg.profile.isLight && !vanished.arriving) return true;

  const slowerKt = Math.min(vanished.speedKt ?? CRUISE_KT, fix.gsKt ?? CRUISE_KT, CRUISE_KT);
  return madeGoodKt >= MIN_SHARE_OF_SPEED * slowerKt && liesAhead(leg, vanished, fix);
}

function liesAhead(leg: Leg, vanished: Vanishing, fix: Fix): boolean {
  // Near an airport a course is a vector, and tells nothing of where the flight is bound.
  if (vanished.courseDeg === null || isLow(leg.lastAltFt)) return true;
  // The last positions are the worst received, so the way that the whole leg has come counts too.
  return [vanished.courseDeg, bearingDeg(vanished, leg.start) + 180].some(
    (courseDeg) => Math.abs(wrapDeg(courseDeg - bearingDeg(vanished, fix))) <= MAX_OFF_COURSE_DEG,
  );
}
