import { TRACK_GAP_S } from '@oddtrack/shared';
import type { Profile } from '../profile';
import { ABOVE_ALL_AIRFIELDS_FT, airfieldAt } from './airfields';
import type { AltitudeFilter } from './altitudes';
import type { Fix } from './fix';
import { feetClimbed } from './units';

/** Without QNH, a day of extreme pressure puts a runway this far from its elevation. */
const PRESSURE_ERROR_FT = 1_200;
/** The fastest that an aircraft comes down to a runway while nobody hears it. */
const UNSEEN_DESCENT_FPM = 3_000;
/** Above this an aircraft on the ground is on a runway. */
const TAXI_KT = 60;
const MAX_ROLL_KT = 200;
const ON_RUNWAY_KM = 0.3;
/** Below these speeds an aeroplane is not flying, whatever the wind, and anything else is standing still. */
const MIN_JET_KT = 60;
const MIN_PROPELLER_KT = 25;
const MIN_MOVING_KT = 4;
/** Even the smallest jet, on final into a gale, makes good more than this. */
const MIN_ALOFT_JET_KT = 70;
const LIFT_OFF_FPM = 250;
/** The coarsest step of an altitude encoder. */
const TOUCHDOWN_FT = 100;

function minFlyingKt({ isJet, canLinger }: Profile): number {
  return isJet ? MIN_JET_KT : canLinger ? MIN_MOVING_KT : MIN_PROPELLER_KT;
}

/** The descent just seen leads down to the ground of this very airport. */
function hasTouchedDown(fix: Fix, { t, altFt, rateFpm }: AltitudeFilter): boolean {
  if (rateFpm === null || rateFpm > -LIFT_OFF_FPM || fix.t - t > TRACK_GAP_S) return false;
  const reachedFt = altFt + fix.qnhCorrectionFt + feetClimbed(rateFpm, fix.t - t);
  const airport = airfieldAt(fix)?.airport;
  return airport !== undefined && Math.abs(reachedFt - airport.elevationFt) <= TOUCHDOWN_FT;
}

/** A ground flag is believed where the aircraft can have come down, at a speed that suits the place. */
export function isGroundFlagCredible(fix: Fix, altitude: AltitudeFilter | null, profile: Profile): boolean {
  if (altitude && hasTouchedDown(fix, altitude)) return true;
  const speedKt = fix.gsKt ?? 0;
  if (speedKt > MAX_ROLL_KT) return false;
  if (!altitude) return true;

  const unseenS = fix.t - altitude.t;
  const lowestFt = altitude.altFt + fix.qnhCorrectionFt - feetClimbed(UNSEEN_DESCENT_FPM, unseenS);
  if (lowestFt > ABOVE_ALL_AIRFIELDS_FT) return false;
  const airfield = airfieldAt(fix);
  if (!airfield) return speedKt < TAXI_KT && (!profile.isJet || fix.gsKt !== null);
  if (lowestFt - airfield.airport.elevationFt > PRESSURE_ERROR_FT) return false;
  const climbing = unseenS <= TRACK_GAP_S && (altitude.rateFpm ?? 0) > 2 * LIFT_OFF_FPM;
  return speedKt < TAXI_KT || (airfield.runwayKm <= ON_RUNWAY_KM && !climbing);
}

/** Many transponders never flag the ground, or stop during the take-off roll. Place and speed give them away. */
export function isOnGroundUnflagged(fix: Fix, wasOnGround: boolean, profile: Profile): boolean {
  const tooSlow = fix.gsKt !== null && fix.gsKt < minFlyingKt(profile);
  if (!wasOnGround && !(tooSlow && fix.reliable)) return false;
  const climbing = (fix.vsFpm ?? 0) >= LIFT_OFF_FPM;
  const airfield = airfieldAt(fix);
  if (!airfield) return wasOnGround && tooSlow;
  if (tooSlow && wasOnGround && !profile.canLinger) return true;
  const heightFt = fix.altFt === null ? 0 : fix.altFt + fix.qnhCorrectionFt - airfield.airport.elevationFt;
  // A hover looks like standing, so a helicopter lands only by its flag or by falling silent.
  if (tooSlow) return heightFt < PRESSURE_ERROR_FT && (wasOnGround || !profile.canLinger);
  return (
    !climbing && (heightFt < PRESSURE_ERROR_FT || fix.vsFpm === null || airfield.runwayKm <= ON_RUNWAY_KM)
  );
}

/** A jet that creeps along while it is off the ground has spoofed positions. */
export function isTooSlowToBeUpThere(fix: Fix, { isFast }: Profile): boolean {
  if (!isFast || fix.onGround || fix.altFt === null || fix.gsKt === null || fix.gsKt >= MIN_ALOFT_JET_KT)
    return false;
  const airport = airfieldAt(fix)?.airport;
  return !airport || fix.altFt + fix.qnhCorrectionFt - airport.elevationFt > PRESSURE_ERROR_FT;
}

/** Enough to begin a leg: a transponder that stands still, short of the stratosphere, is parked or on a mast. */
export function isFlying(fix: Fix, profile: Profile): boolean {
  if (fix.onGround) return false;
  if (fix.gsKt !== null && fix.gsKt >= minFlyingKt(profile)) return fix.altFt !== null || !airfieldAt(fix);
  return fix.altFt !== null && fix.altFt > ABOVE_ALL_AIRFIELDS_FT && (!profile.isJet || !airfieldAt(fix));
}
