import type { TrackPoint } from '@oddtrack/shared';

/** A report after cleaning. What it still says can be believed. */
export interface Fix extends TrackPoint {
  /** Unless it is `good`, `lat` and `lon` are those of the last good position. */
  position: 'good' | 'missing' | 'rejected';
  /** The track moved here by a jump that no aircraft could fly. */
  positionJumped: boolean;
  /** Position-based rules may use it. */
  reliable: boolean;
  mlat: boolean;
  /** The altitude does not follow from the one before. */
  altJumped: boolean;
  /** Add it to `altFt` for the height above sea level. */
  qnhCorrectionFt: number;
  /** The positions bear the speed out closely, and it was reached by an acceleration that can be flown. */
  speedProven: boolean;
  /** All turning seen so far, right turns positive. Only differences mean anything. */
  turnedDeg: number;
  squawk: string | null;
}

export function blankFix(): Fix {
  return {
    t: 0,
    lat: 0,
    lon: 0,
    altFt: null,
    gsKt: null,
    trackDeg: null,
    vsFpm: null,
    onGround: false,
    position: 'missing',
    positionJumped: false,
    reliable: false,
    mlat: false,
    altJumped: false,
    qnhCorrectionFt: 0,
    speedProven: false,
    turnedDeg: 0,
    squawk: null,
  };
}

/** Field by field, since `Object.assign` would cost more than all the cleaning. */
export function copyFix(to: Fix, from: Fix): void {
  to.t = from.t;
  to.lat = from.lat;
  to.lon = from.lon;
  to.altFt = from.altFt;
  to.gsKt = from.gsKt;
  to.trackDeg = from.trackDeg;
  to.vsFpm = from.vsFpm;
  to.onGround = from.onGround;
  to.position = from.position;
  to.positionJumped = from.positionJumped;
  to.reliable = from.reliable;
  to.mlat = from.mlat;
  to.altJumped = from.altJumped;
  to.qnhCorrectionFt = from.qnhCorrectionFt;
  to.speedProven = from.speedProven;
  to.turnedDeg = from.turnedDeg;
  to.squawk = from.squawk;
}
