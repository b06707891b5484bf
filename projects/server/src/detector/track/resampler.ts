import { bearingDeg, distanceKm, TICK_S, TRACK_GAP_S, travel, wrapDeg } from '@oddtrack/shared';
import { blankFix, copyFix, type Fix } from './fix';
import { followTrend, startTrend, type Sample, type Trend } from './sample';

/** A fix that has lost its position or altitude is passed over while a whole one may still follow in time. */
const BRIDGE_S = 40;
/** Nearer to a pole, longitude changes too fast to be interpolated. */
const POLAR_LAT = 85;
const STEPS_PER_DEG = 1e5;

/** Turns a leg's fixes into samples one tick apart. The beat starts afresh after each gap. */
export interface Resampler {
  last: Fix;
  sampledAt: number;
  /** The wheels touched since the last sample. */
  touched: boolean;
  trend: Trend;
}

export function startResampler(): Resampler {
  return { last: blankFix(), sampledAt: 0, touched: false, trend: startTrend() };
}

function isWorthWaitingOut(last: Fix, fix: Fix): boolean {
  if (fix.t - last.t > BRIDGE_S) return false;
  const lostAltitude = fix.altFt === null && !fix.onGround && last.altFt !== null;
  return lostAltitude || (fix.position !== 'good' && last.position === 'good');
}

/** Fills `sample` with the next one due up to this fix. Call it with the same fix until it returns false. */
export function nextSample(resampler: Resampler, fix: Fix, sample: Sample): boolean {
  const { last, trend } = resampler;
  if (fix.altJumped && fix.t !== last.t) trend.altFt = last.altFt = null;
  if (fix.t <= last.t || isWorthWaitingOut(last, fix)) return false;

  sample.afterGap = fix.t - last.t > TRACK_GAP_S;
  sample.t = sample.afterGap ? Math.floor(fix.t) : resampler.sampledAt + TICK_S;
  if (sample.t > fix.t) {
    resampler.touched ||= fix.onGround;
    copyFix(last, fix);
    return false;
  }
  if (sample.afterGap) copyFix(last, fix);
  interpolate(last, fix, sample.afterGap ? 1 : (sample.t - last.t) / (fix.t - last.t), sample);
  sample.onGround = resampler.touched || (fix.onGround && sample.altFt === null);
  if (sample.onGround) sample.altFt = sample.vsFpm = null;
  followTrend(trend, sample);
  resampler.sampledAt = sample.t;
  resampler.touched = false;
  return true;
}

/** Whole units. Adding zero turns a negative zero into a plain one. */
function between(from: number | null, to: number | null, share: number): number | null {
  return to === null ? null : Math.round(from === null ? to : from + (to - from) * share) + 0;
}

function interpolate(from: Fix, to: Fix, share: number, sample: Sample): void {
  const continuous = from.position === 'good' && !to.positionJumped;
  placeBetween(from, to, continuous ? share : 1, sample);
  sample.located = to.position === 'good' && (continuous || to.t - sample.t < TICK_S);
  sample.reliable = from.reliable && to.reliable;
  sample.speedProven = from.speedProven && to.speedProven;
  sample.altFt = between(from.altFt, to.altFt, share);
  sample.vsFpm = between(from.vsFpm, to.vsFpm, share);
  sample.gsKt = between(from.gsKt, to.gsKt, share);
  sample.qnhCorrectionFt = to.qnhCorrectionFt;
  sample.turnedDeg = from.turnedDeg + (to.turnedDeg - from.turnedDeg) * share;
  sample.trackDeg =
    to.trackDeg === null
      ? null
      : Math.round(to.trackDeg + wrapDeg((from.trackDeg ?? to.trackDeg) - to.trackDeg) * (1 - share) + 360) %
        360;
}

function placeBetween(from: Fix, to: Fix, share: number, sample: Sample): void {
  let lat = from.lat + (to.lat - from.lat) * share;
  let lon = wrapDeg(from.lon + wrapDeg(to.lon - from.lon) * share);
  if (Math.abs(to.lat) > POLAR_LAT)
    ({ lat, lon } = travel(from, bearingDeg(from, to), distanceKm(from, to) * share));
  sample.lat = Math.round(lat * STEPS_PER_DEG) / STEPS_PER_DEG + 0;
  sample.lon = Math.round(lon * STEPS_PER_DEG) / STEPS_PER_DEG + 0;
}
