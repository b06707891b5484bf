import { bearingDeg, distanceKm, RAD_PER_DEG, TRACK_GAP_S, wrapDeg } from '@oddtrack/shared';
import type { Fix } from './fix';
import { MAX_SPEED_KT } from './positions';
import { knotsOver } from './units';

/** A chord must be long enough for the error at its ends not to matter, and speed is averaged over several. */
const PRECISE = { chordS: 5, chordKm: 0.06, averageS: 30 };
const COARSE = { chordS: 25, chordKm: 1, averageS: 90 };

/** One chord may bend from the last by this much, plus a brisk turn for as long as it lasted. */
const BEND_DEG = 50;
const BRISK_TURN_DEG_PER_S = 6;
/** Nearer to a full reversal, left cannot be told from right. */
const MAX_BEND_DEG = 160;
/** Slower craft really can turn on the spot. */
const NIMBLE_KT = 40;
/** Below this speed the wind swings a track about, so that it vouches for no corner. */
const STEADY_TRACK_KT = 150;

/** How far a reported value may lie from the measured one, which lags behind it. */
const SPEED_AGREES_KT = 30;
const SPEED_AGREES_SHARE = 0.2;
const TRACK_AGREES_DEG = 45;
const CORNER_AGREES_DEG = 10;
const SPEED_PROVEN_SHARE = 0.08;
/** Without a reported speed the positions vouch for themselves, and a slip of their clock must not pass. */
const SPEED_STEADY_SHARE = 0.02;

/** Above cruising speed, thrust and wind shear add this much at most, and a turn out of a gale this much more. */
const CRUISE_KT = 500;
const GAIN_KT_PER_S = 1;
const GAIN_KT_PER_DEG = 3;
const GUST_KT = 30;
/** The surge may have been our mistake, so a speed that lasts is believed in the end. */
const FORGIVEN_KT_PER_S = 0.05;

/** Speed, course and turning as the positions show them, measured over chords that begin at `t`, `lat`, `lon`. */
export interface Motion {
  t: number;
  lat: number;
  lon: number;
  chordKt: number | null;
  averageKt: number | null;
  /** The last speed that was reached in a way that can be flown. */
  attainedKt: number;
  courseDeg: number | null;
  cornered: boolean;
  turnedDeg: number;
}

export function startMotion(): Motion {
  return {
    t: 0,
    lat: 0,
    lon: 0,
    chordKt: null,
    averageKt: null,
    attainedKt: MAX_SPEED_KT,
    courseDeg: null,
    cornered: false,
    turnedDeg: 0,
  };
}

/** Takes in a good position with its reported track, `silentS` after the one before. False at a doubtful corner. */
export function followMotion(motion: Motion, fix: Fix, silentS: number, coarse: boolean): boolean {
  let flyable = true;
  if (motion.t === 0 || silentS > TRACK_GAP_S || fix.positionJumped) {
    motion.chordKt = motion.averageKt = motion.courseDeg = null;
  } else {
    const { chordS, chordKm, averageS } = coarse ? COARSE : PRECISE;
    const elapsedS = fix.t - motion.t;
    if (elapsedS < chordS) return true;
    const lengthKm = distanceKm(motion, fix);
    const speedKt = knotsOver(lengthKm, elapsedS);
    const averageKt = motion.averageKt ?? speedKt;
    motion.chordKt = Math.round(speedKt);
    motion.averageKt = Math.round(averageKt + (speedKt - averageKt) * Math.min(1, elapsedS / averageS));
    const ownTrackDeg = coarse || speedKt < STEADY_TRACK_KT ? null : fix.trackDeg;
    if (lengthKm < chordKm) motion.courseDeg = null;
    else flyable = followCourse(motion, fix, elapsedS, ownTrackDeg) || speedKt < NIMBLE_KT;
  }
  motion.t = fix.t;
  motion.lat = fix.lat;
  motion.lon = fix.lon;
  return flyable;
}

function followCourse(motion: Motion, fix: Fix, elapsedS: number, ownTrackDeg: number | null): boolean {
  const chordDeg = bearingDeg(motion, fix);
  const bendDeg = wrapDeg(chordDeg - (motion.courseDeg ?? chordDeg));
  const isCorner = Math.abs(bendDeg) > Math.min(MAX_BEND_DEG, BEND_DEG + BRISK_TURN_DEG_PER_S * elapsedS);
  // A stray or late position makes a corner too, but the aircraft's own track does not follow it round.
  if (isCorner && (ownTrackDeg === null || Math.abs(wrapDeg(ownTrackDeg - chordDeg)) > CORNER_AGREES_DEG)) {
    // When two chords running disagree with the course, the course was the mistake.
    if (motion.cornered) motion.courseDeg = null;
    motion.cornered = true;
    return false;
  }
  // Meridians converge, so a straight line changes its course: by 180° across a pole. That is no turn.
  const convergenceDeg = wrapDeg(fix.lon - motion.lon) * Math.sin(fix.lat * RAD_PER_DEG);
  motion.turnedDeg += bendDeg;
  motion.courseDeg = wrapDeg(chordDeg + convergenceDeg - 180) + 180;
  motion.cornered = false;
  return true;
}

function speedsAgree(reportedKt: number, measuredKt: number): boolean {
  return Math.abs(reportedKt - measuredKt) <= SPEED_AGREES_KT + SPEED_AGREES_SHARE * measuredKt;
}

/** The reported speed where the positions allow it, else theirs. */
export function checkedSpeedKt({ averageKt, chordKt }: Motion, reportedKt: number | null): number | null {
  if (reportedKt === null || reportedKt > MAX_SPEED_KT) return averageKt;
  if (averageKt === null || chordKt === null) return reportedKt;
  return speedsAgree(reportedKt, averageKt) || speedsAgree(reportedKt, chordKt) ? reportedKt : averageKt;
}

/** The reported track where the positions allow it, else the course flown. */
export function checkedTrackDeg({ courseDeg }: Motion, reportedDeg: number | null): number | null {
  if (reportedDeg === null || courseDeg === null) return reportedDeg ?? courseDeg;
  return Math.abs(wrapDeg(reportedDeg - courseDeg)) <= TRACK_AGREES_DEG ? reportedDeg : courseDeg;
}

/** Whether a speed is certain. After an impossible surge none is for a long while. */
export function proveSpeed(
  motion: Motion,
  reportedKt: number | null,
  elapsedS: number,
  turnDeg: number,
): boolean {
  const speedKt = reportedKt ?? motion.chordKt;
  if (speedKt === null) return false;
  const gainKt = GAIN_KT_PER_S * Math.min(elapsedS, TRACK_GAP_S) + GAIN_KT_PER_DEG * Math.abs(turnDeg);
  const reachableKt = Math.max(CRUISE_KT, motion.attainedKt) + gainKt;
  if (speedKt > reachableKt + GUST_KT) {
    motion.attainedKt += FORGIVEN_KT_PER_S * elapsedS;
    return false;
  }
  const { averageKt } = motion;
  const share = reportedKt === null ? SPEED_STEADY_SHARE : SPEED_PROVEN_SHARE;
  const isBorneOut = averageKt !== null && Math.abs(speedKt - averageKt) <= share * speedKt;
  // One wrong low reading must not make the true speed look like a surge.
  if (isBorneOut || speedKt > motion.attainedKt) motion.attainedKt = Math.min(speedKt, reachableKt);
  return isBorneOut;
}
