import { MINUTE_S, TRACK_GAP_S, type LatLon } from '@oddtrack/shared';
import type { Profile } from '../profile';
import type { Report } from '../report';
import { checkedRateFpm, judgeAltitude, startAltitudeFilter, type AltitudeFilter } from './altitudes';
import type { Fix } from './fix';
import { isGroundFlagCredible, isOnGroundUnflagged, isTooSlowToBeUpThere } from './ground';
import {
  checkedSpeedKt,
  checkedTrackDeg,
  followMotion,
  proveSpeed,
  startMotion,
  type Motion,
} from './motion';
import { judgePosition, startPositionFilter, type PositionFilter } from './positions';

/** Feeds round a fix's age, so one fix served twice differs in time by up to this. */
const SAME_TIME_S = 0.25;
/** Two feeds' clocks can put one fix this far apart. */
const SAME_FIX_S = 3;
/** Above this speed a position that stays exactly the same is frozen. */
const MOVING_KT = 40;
/** While the track itself is this fresh, a far-off report is another aircraft on the same address. */
const TRACK_ALIVE_S = 45;
const CRUISE_HEIGHT_FT = 20_000;
/** Spoofing comes and goes, and its gentler drifts pass every test, so trust returns slowly. */
const DISTRUST_AFTER_SPOOFING_S = 5 * MINUTE_S;
/** One badly timed position can look like creeping, and spoofing that goes on renews the distrust. */
const DISTRUST_AFTER_CREEPING_S = 30;
/** One stray position makes two corners that cannot be flown. A third, this soon after, is a zigzag. */
const ZIGZAG_CORNERS = 3;
const ZIGZAG_S = 90;
/** Fewer rejected positions in a row are a glitch, not spoofing. */
const SPOOFING_REPORTS = 3;

const STANDARD_HPA = 1013.25;
const FT_PER_HPA = 27;
/** Sea-level pressure outside this range is a mis-set or garbled altimeter. */
const MIN_QNH_HPA = 940;
const MAX_QNH_HPA = 1065;

/** What cleaning remembers about one address. */
export interface Cleaner {
  /** The latest new report, and the latest that came with a position. */
  reportAt: number;
  positionAt: number;
  position: PositionFilter;
  motion: Motion;
  altitude: AltitudeFilter | null;
  rejectedInRow: number;
  corners: number;
  corneredAt: number;
  distrustUntil: number;
  qnhCorrectionFt: number;
  onGround: boolean;
}

export function hasPosition(report: Report): report is Report & LatLon {
  return report.lat !== null && report.lon !== null;
}

export function startCleaner(report: Report & LatLon): Cleaner {
  return {
    reportAt: 0,
    positionAt: 0,
    position: startPositionFilter(report),
    motion: startMotion(),
    altitude: null,
    rejectedInRow: 0,
    corners: 0,
    corneredAt: 0,
    distrustUntil: 0,
    qnhCorrectionFt: 0,
    onGround: false,
  };
}

/** Fills `fix` from a report. False when the report is a repeat, or comes from another aircraft. */
export function clean(cleaner: Cleaner, report: Report, profile: Profile, fix: Fix): boolean {
  fix.t = report.t;
  fix.position = 'missing';
  fix.positionJumped = false;
  const silentS = report.t - cleaner.position.t;
  const isNews = hasPosition(report)
    ? cleanPosition(cleaner, report, profile, fix)
    : report.t > cleaner.reportAt + SAME_FIX_S;
  if (!isNews) return false;
  cleaner.reportAt = Math.max(cleaner.reportAt, report.heardAt);

  cleanMotion(cleaner, report, silentS, fix);
  fix.squawk = report.squawk;
  cleanAltitude(cleaner, report, fix);
  cleanGround(cleaner, report, profile, silentS, fix);
  return true;
}

function isCoarse({ positionSource }: Report): boolean {
  return positionSource === 'mlat' || positionSource === 'tisb';
}

function distrust(cleaner: Cleaner, untilS: number): void {
  cleaner.distrustUntil = Math.max(cleaner.distrustUntil, Math.ceil(untilS));
}

function cleanPosition(cleaner: Cleaner, report: Report & LatLon, profile: Profile, fix: Fix): boolean {
  const { position, motion, altitude } = cleaner;
  const last = position.rival ?? position;
  const unmoved = cleaner.positionAt > 0 && report.lat === last.lat && report.lon === last.lon;
  if (report.t <= cleaner.positionAt + (unmoved ? SAME_FIX_S : SAME_TIME_S)) return false;

  if (!unmoved || report.onGround || (motion.chordKt ?? report.gsKt ?? 0) < MOVING_KT) {
    const mustBeFast =
      profile.isFast && (altitude?.altFt ?? report.altFt ?? 0) > CRUISE_HEIGHT_FT && !cleaner.onGround;
    const verdict = judgePosition(position, report, isCoarse(report), mustBeFast && !report.onGround);
    if (verdict === 'unreachable' && isAnotherAircraft(cleaner, report, profile)) return false;
    const accepted = verdict === 'good' || verdict === 'taken_over';
    fix.position = accepted ? 'good' : 'rejected';
    fix.positionJumped = verdict === 'taken_over';
    cleaner.rejectedInRow = accepted ? 0 : cleaner.rejectedInRow + 1;
    if (fix.positionJumped || cleaner.rejectedInRow >= SPOOFING_REPORTS) {
      distrust(cleaner, report.t + DISTRUST_AFTER_SPOOFING_S);
    }
  }
  cleaner.positionAt = report.t;
  return true;
}

function isAnotherAircraft(cleaner: Cleaner, report: Report, { callsign }: Profile): boolean {
  const hasOtherCallsign = report.callsign !== null && callsign !== null && report.callsign !== callsign;
  return hasOtherCallsign || report.t - cleaner.position.t <= TRACK_ALIVE_S;
}

function cleanMotion(cleaner: Cleaner, report: Report, silentS: number, fix: Fix): void {
  const { motion, position } = cleaner;
  fix.lat = position.lat;
  fix.lon = position.lon;
  fix.trackDeg = report.trackDeg;
  const turnedBeforeDeg = motion.turnedDeg;
  if (fix.position === 'good' && !followMotion(motion, fix, silentS, isCoarse(report))) {
    cleaner.corners = fix.t - cleaner.corneredAt <= ZIGZAG_S ? cleaner.corners + 1 : 1;
    if (cleaner.corners >= ZIGZAG_CORNERS) distrust(cleaner, fix.t + ZIGZAG_S);
    cleaner.corneredAt = Math.floor(fix.t);
  }
  fix.reliable = fix.position === 'good' && !report.gpsLost && fix.t >= cleaner.distrustUntil;
  if (!fix.reliable) motion.turnedDeg = turnedBeforeDeg;
  fix.mlat = report.positionSource === 'mlat';
  fix.gsKt = checkedSpeedKt(motion, fix.position === 'rejected' ? null : report.gsKt);
  fix.trackDeg = checkedTrackDeg(motion, report.trackDeg);
  fix.speedProven =
    fix.reliable && proveSpeed(motion, report.gsKt, silentS, motion.turnedDeg - turnedBeforeDeg);
  fix.turnedDeg = motion.turnedDeg;
}

function cleanAltitude(cleaner: Cleaner, report: Report, fix: Fix): void {
  const { altFt, qnhHpa } = report;
  if (qnhHpa !== null && qnhHpa >= MIN_QNH_HPA && qnhHpa <= MAX_QNH_HPA) {
    cleaner.qnhCorrectionFt = Math.round((qnhHpa - STANDARD_HPA) * FT_PER_HPA);
  }
  fix.altFt = fix.vsFpm = null;
  fix.altJumped = false;
  if (altFt !== null) {
    const verdict = cleaner.altitude ? judgeAltitude(cleaner.altitude, report, altFt) : 'taken_over';
    cleaner.altitude ??= startAltitudeFilter(report, altFt);
    if (verdict !== 'rejected') {
      fix.altFt = altFt;
      fix.vsFpm = checkedRateFpm(cleaner.altitude, report.vsFpm);
      fix.altJumped = verdict === 'taken_over';
    }
  }
  fix.qnhCorrectionFt = cleaner.altitude?.geometric ? 0 : cleaner.qnhCorrectionFt;
}

function cleanGround(cleaner: Cleaner, report: Report, profile: Profile, silentS: number, fix: Fix): void {
  const wasOnGround = cleaner.onGround && silentS <= TRACK_GAP_S;
  if (fix.position === 'good') {
    cleaner.onGround = report.onGround
      ? wasOnGround || isGroundFlagCredible(fix, cleaner.altitude, profile)
      : isOnGroundUnflagged(fix, wasOnGround, profile);
  }
  fix.onGround = cleaner.onGround;
  if (isTooSlowToBeUpThere(fix, profile)) {
    distrust(cleaner, fix.t + DISTRUST_AFTER_CREEPING_S);
    fix.reliable = false;
  }
  if (!fix.onGround) return;
  fix.altFt = fix.vsFpm = null;
  if (report.onGround) cleaner.altitude = null;
}
