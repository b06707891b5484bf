import type { TrackPoint } from '@oddtrack/shared';
import { BitReader, BitWriter, startCursor, type BitCursor } from './bitStream';
import { requireVersion } from './version';

const VERSION = 1;
const UNITS_PER_DEG = 1e5;
const USUAL_STEP_S = 10;
/** The steps in which transponders report. */
const ALT_STEP_FT = 25;
const VS_STEP_FPM = 64;

const CHANNEL = { shape: 0, t: 1, along: 2, across: 3, vs: 4, alt: 5, gs: 6, track: 7 } as const;
const CHANNEL_COUNT = Object.keys(CHANNEL).length;
const SHAPE = {
  fineVs: 1,
  fineAlt: 2,
  offBeat: 4,
  noVs: 8,
  noTrack: 16,
  noGs: 32,
  noAlt: 64,
  onGround: 128,
} as const;

/** Writes how far `actual` lies from the prediction, or reads that. Either way it returns the true value. */
type Code = (channel: number, predicted: number, actual: number) => number;

function shapeOf({ t, altFt, gsKt, trackDeg, vsFpm, onGround }: TrackPoint, previousT: number): number {
  return (
    (t - previousT === USUAL_STEP_S ? 0 : SHAPE.offBeat) |
    (vsFpm === null ? SHAPE.noVs : vsFpm % VS_STEP_FPM === 0 ? 0 : SHAPE.fineVs) |
    (altFt === null ? SHAPE.noAlt : altFt % ALT_STEP_FT === 0 ? 0 : SHAPE.fineAlt) |
    (gsKt === null ? SHAPE.noGs : 0) |
    (trackDeg === null ? SHAPE.noTrack : 0) |
    (onGround ? SHAPE.onGround : 0)
  );
}

/**
 * Predicts each point from those before, for writer and reader alike. It is part of the stored format, with the
 * names of its fields, and uses no trigonometry, whose last digit may differ between engines.
 */
class Predictor {
  private shape = 0;
  private t = 0;
  private lat = 0;
  private lon = 0;
  private vsFpm = 0;
  private altFt = 0;
  private gsKt = 0;
  private trackDeg = 0;
  private stepS = USUAL_STEP_S;
  private stepLat = 0;
  private stepLon = 0;

  advance(code: Code, point: TrackPoint): void {
    const shape = code(CHANNEL.shape, this.shape, shapeOf(point, this.t));
    const stepS = shape & SHAPE.offBeat ? code(CHANNEL.t, 0, point.t - this.t) : USUAL_STEP_S;
    const isFirst = this.t === 0;

    // The longer side of the step shows how far the aircraft got, and so predicts the shorter side.
    let stepLat = point.lat * UNITS_PER_DEG - this.lat;
    let stepLon = point.lon * UNITS_PER_DEG - this.lon;
    if (Math.abs(this.stepLat) > Math.abs(this.stepLon)) {
      stepLat = code(CHANNEL.along, (this.stepLat * stepS) / this.stepS, stepLat);
      stepLon = code(CHANNEL.across, (this.stepLon * stepLat) / this.stepLat, stepLon);
    } else {
      stepLon = code(CHANNEL.along, (this.stepLon * stepS) / this.stepS, stepLon);
      stepLat = code(CHANNEL.across, (this.stepLat * stepLon) / (this.stepLon || 1), stepLat);
    }

    let climbFt = 0;
    if (!(shape & SHAPE.noVs)) {
      const unit = shape & SHAPE.fineVs ? 1 : VS_STEP_FPM;
      const vsFpm = unit * code(CHANNEL.vs, this.vsFpm / unit, point.vsFpm! / unit);
      if (!isFirst) climbFt = ((this.vsFpm + vsFpm) * stepS) / 120;
      this.vsFpm = vsFpm;
    }
    if (!(shape & SHAPE.noAlt)) {
      const unit = shape & SHAPE.fineAlt ? 1 : ALT_STEP_FT;
      this.altFt = unit * code(CHANNEL.alt, (this.altFt + climbFt) / unit, point.altFt! / unit);
    }
    if (!(shape & SHAPE.noGs)) this.gsKt = code(CHANNEL.gs, this.gsKt, point.gsKt!);
    if (!(shape & SHAPE.noTrack)) this.trackDeg = code(CHANNEL.track, this.trackDeg, point.trackDeg!);

    this.shape = shape;
    this.t += stepS;
    this.lat += stepLat;
    this.lon += stepLon;
    if (isFirst) return;
    this.stepS = stepS || 1;
    this.stepLat = stepLat;
    this.stepLon = stepLon;
  }

  point(): TrackPoint {
    return {
      t: this.t,
      lat: this.lat / UNITS_PER_DEG,
      lon: this.lon / UNITS_PER_DEG,
      altFt: this.shape & SHAPE.noAlt ? null : this.altFt,
      gsKt: this.shape & SHAPE.noGs ? null : this.gsKt,
      trackDeg: this.shape & SHAPE.noTrack ? null : this.trackDeg,
      vsFpm: this.shape & SHAPE.noVs ? null : this.vsFpm,
      onGround: (this.shape & SHAPE.onGround) !== 0,
    };
  }
}

function codesOf(chunk: Uint8Array): Uint8Array {
  requireVersion(VERSION, chunk[0]);
  return chunk.subarray(1);
}

/** With the bytes so far, it lets an encoder go on without decoding them. */
export interface EncoderState {
  cursor: BitCursor;
  predictor: object;
}

/** Packs points as they come, so that an open track takes no more memory than a stored one. */
export class TrackEncoder {
  private bits = new BitWriter(Uint8Array.of(), startCursor(CHANNEL_COUNT));
  private readonly predictor = new Predictor();
  private readonly code: Code = (channel, predicted, actual) => {
    this.bits.write(channel, Math.round(actual) - Math.round(predicted));
    return Math.round(actual);
  };

  static resume(bytes: Uint8Array, { cursor, predictor }: EncoderState): TrackEncoder {
    const encoder = new TrackEncoder();
    encoder.bits = new BitWriter(codesOf(bytes), cursor);
    Object.assign(encoder.predictor, predictor);
    return encoder;
  }

  state(): EncoderState {
    return { cursor: this.bits.cursor(), predictor: { ...this.predictor } };
  }

  add(point: TrackPoint): void {
    this.predictor.advance(this.code, point);
  }

  byteLength(): number {
    return 1 + this.bits.written().length;
  }

  toBytes(): Buffer {
    return Buffer.concat([Uint8Array.of(VERSION), this.bits.written()]);
  }
}

export function decodeTrack(bytes: Uint8Array): TrackPoint[] {
  const bits = new BitReader(codesOf(bytes), startCursor(CHANNEL_COUNT));
  const code: Code = (channel, predicted) => Math.round(predicted) + bits.read(channel);
  const predictor = new Predictor();
  const unknown = predictor.point();
  const points: TrackPoint[] = [];
  while (bits.hasMore()) {
    predictor.advance(code, unknown);
    points.push(predictor.point());
  }
  return points;
}
