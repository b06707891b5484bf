import { TRACK_GAP_S } from '@oddtrack/shared';
import type { Finding } from '../events/finding';
import { pinOf, type Pin } from '../legs/leg';
import type { Fix } from '../track/fix';

/** One or two reports can be garbled. */
const REPORTS_RUNNING = 3;

/** An unbroken run of reports with an extreme reading, as the jet-stream and high-flyer rules both need. */
export interface PeakRun {
  since: number;
  lastAt: number;
  count: number;
  /** The reports running that meet the threshold in full. */
  fullCount: number;
  fullSince: number;
  peak: number;
  peakAltFt: number | null;
  pin: Pin;
}

export function extendRun(state: PeakRun | null, fix: Fix, reading: number, meetsInFull: boolean): PeakRun {
  const t = Math.floor(fix.t);
  const run =
    state && t - state.lastAt <= TRACK_GAP_S
      ? state
      : {
          since: t,
          lastAt: t,
          count: 0,
          fullCount: 0,
          fullSince: t,
          peak: 0,
          peakAltFt: null,
          pin: pinOf(fix),
        };
  run.lastAt = t;
  run.count += 1;
  run.fullCount = meetsInFull ? run.fullCount + 1 : 0;
  if (run.fullCount === 1) run.fullSince = t;
  if (reading > run.peak) {
    run.peak = reading;
    run.peakAltFt = fix.altFt;
    run.pin = pinOf(fix);
  }
  return run;
}

/** How a run adds to the leg's one event, which an earlier run may have begun. Null when it adds nothing. */
export function outcomeOf(run: PeakRun, known: Finding | undefined, knownPeak = 0) {
  const isMet = run.fullCount >= REPORTS_RUNNING;
  const earlier = known?.state === 'confirmed' ? known : null;
  if (run.count < REPORTS_RUNNING || (earlier && !isMet)) return null;
  const setsPeak = !earlier || run.peak > knownPeak;
  const pin = setsPeak ? run.pin : earlier.pin;
  const windowStart = Math.min(pin.t, earlier?.windowStart ?? (isMet ? run.fullSince : run.since));
  return { isMet, setsPeak, span: { occurrence: 0, pin, windowStart, windowEnd: run.lastAt } };
}
