import { THRESHOLDS, TICK_S, type TrackPoint } from '@oddtrack/shared';
import type { LineUp } from './lineUp';

/** Level flight stays this close to its mean altitude. */
const LEVEL_BAND_FT = 300;
/** It begins with a step smaller than this, so that the end of a climb does not skew the mean. */
const LEVEL_STEP_FT = 100;
/** A smaller change of course between two samples is noise or a correction, not a turn. */
const STRAIGHT_STEP_DEG = 2;
/** Even a slow aircraft on a glide path sinks this much between two samples. */
const GLIDE_STEP_FT = 50;

/** A point of the resampled track, with what several rules need to know about the way there. */
export interface Sample extends TrackPoint {
  /** False when `lat` and `lon` are merely the last known position. */
  located: boolean;
  /** Position-based rules may use it. */
  reliable: boolean;
  speedProven: boolean;
  /** Nothing is known about the time just before it. Otherwise the sample before is one tick old. */
  afterGap: boolean;
  qnhCorrectionFt: number;
  /** Since the sample before. Null when the altitude is unknown, or does not follow from that one. */
  climbFt: number | null;
  /** How long the aircraft has been seen level, and at what mean altitude. */
  levelS: number;
  levelFt: number;
  /** `levelS` of the sample before, which this one may have ended. */
  levelBeforeS: number;
  /** All turning seen so far, and the part of it since the sample before. Right turns are positive. */
  turnedDeg: number;
  turnDeg: number;
  beginsTurn: boolean;
  /** The runway ahead, if the aircraft is low and lined up with one. */
  approach: LineUp | null;
}

export function blankSample(): Sample {
  return {
    t: 0,
    lat: 0,
    lon: 0,
    altFt: null,
    gsKt: null,
    trackDeg: null,
    vsFpm: null,
    onGround: false,
    located: false,
    reliable: false,
    speedProven: false,
    afterGap: true,
    qnhCorrectionFt: 0,
    climbFt: null,
    levelS: 0,
    levelFt: 0,
    levelBeforeS: 0,
    turnedDeg: 0,
    turnDeg: 0,
    beginsTurn: false,
    approach: null,
  };
}

export function isTurning(sample: Sample): boolean {
  return Math.abs(sample.turnDeg) >= STRAIGHT_STEP_DEG;
}

/** On the ground, or coming down the last of a final approach. */
export function isAtRunway({ onGround, approach, climbFt }: Sample): boolean {
  if (approach === null) return onGround;
  const { maxHeightFt, maxThresholdKm } = THRESHOLDS.go_around;
  return (
    approach.heightFt < maxHeightFt &&
    approach.thresholdKm <= maxThresholdKm &&
    (climbFt ?? 0) <= -GLIDE_STEP_FT
  );
}

/** What the next sample is compared with. */
export interface Trend {
  altFt: number | null;
  turnedDeg: number;
  turning: boolean;
  levelS: number;
  levelFt: number;
}

export function startTrend(): Trend {
  return { altFt: null, turnedDeg: 0, turning: false, levelS: 0, levelFt: 0 };
}

/** Fills in how a sample differs from those before it. */
export function followTrend(trend: Trend, sample: Sample): void {
  const { altFt, afterGap } = sample;
  sample.climbFt = afterGap || altFt === null || trend.altFt === null ? null : altFt - trend.altFt;
  sample.turnDeg = afterGap ? 0 : sample.turnedDeg - trend.turnedDeg;
  sample.beginsTurn = isTurning(sample) && !trend.turning;
  trend.turning = isTurning(sample);
  trend.altFt = altFt;
  trend.turnedDeg = sample.turnedDeg;

  sample.levelBeforeS = trend.levelS;
  if (altFt !== null) {
    const offLevelFt = altFt - trend.levelFt;
    if (Math.abs(offLevelFt) > (trend.levelS === 0 ? LEVEL_STEP_FT : LEVEL_BAND_FT)) {
      trend.levelS = 0;
      trend.levelFt = altFt;
    } else if (sample.climbFt !== null) {
      trend.levelS += TICK_S;
      trend.levelFt += (offLevelFt * TICK_S) / trend.levelS;
    }
  }
  sample.levelS = trend.levelS;
  sample.levelFt = trend.levelFt;
}
