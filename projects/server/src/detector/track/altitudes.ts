import { MINUTE_S, TICK_S, TRACK_GAP_S } from '@oddtrack/shared';
import type { Report } from '../report';
import { feetClimbed, fpmOver } from './units';

/** Encoders step by 100 ft, and a reading is not as old as the position that it comes with. */
const NOISE_FT = 200;
/** Between two readings, the rate of climb changes by less than this unless the aircraft is thrown about. */
const RATE_CHANGE_FPM = 2_000;
/** Readings far apart leave time for more: a go-around swings from glide path to full climb in under half a minute. */
const PULL_UP = { fpmPerS: 150, maxFpm: 4_000 };
/** The steepest sudden climb or dive that is believed from two readings alone. */
const MAX_SUDDEN_FPM = 12_000;
/** Its second step is within this factor of its first. */
const SAME_PACE_FACTOR = 2.5;
/** Rejected readings that agree with each other win after this long, or once they outlast the accepted ones. */
const TAKEOVER_S = 2 * MINUTE_S;
/** Almost nothing flies this high and many garbled readings do, so they must hold out for longer. */
const RARE_ALT_FT = 48_000;
const RARE_TAKEOVER_S = 15 * MINUTE_S;
/** At this rate a reading that stays the same to the foot is an old one, served again. */
const MOVING_FPM = 1_000;
/** How far the reported rate may lie from the measured one, which lags behind it. */
const RATE_AGREES_FPM = 1_500;

interface Reading {
  t: number;
  altFt: number;
  /** Null until a second reading follows. */
  rateFpm: number | null;
  /** When the unbroken run of readings began. */
  since: number;
}

/** The last good altitude, and the run of rejected ones that may prove to be the truth. */
export interface AltitudeFilter extends Reading {
  geometric: boolean;
  reportedFpm: number;
  rival: Reading | null;
}

export type AltitudeVerdict = 'good' | 'taken_over' | 'rejected';

export function startAltitudeFilter({ t, altIsGeometric }: Report, altFt: number): AltitudeFilter {
  return { t, altFt, rateFpm: null, since: t, geometric: altIsGeometric, reportedFpm: 0, rival: null };
}

/** How far a reading lies outside where the rate so far, the reported rate or levelling off would have led. */
function surpriseFt(from: Reading, { t, vsFpm }: Report, altFt: number): number {
  const lowestFt = from.altFt + feetClimbed(Math.min(0, from.rateFpm ?? 0, vsFpm ?? 0), t - from.t);
  const highestFt = from.altFt + feetClimbed(Math.max(0, from.rateFpm ?? 0, vsFpm ?? 0), t - from.t);
  return Math.max(0, lowestFt - altFt, altFt - highestFt);
}

function follows(from: Reading, report: Report, altFt: number): boolean {
  const elapsedS = report.t - from.t;
  const pullUpFpm = elapsedS > TRACK_GAP_S ? 0 : Math.min(PULL_UP.maxFpm, PULL_UP.fpmPerS * elapsedS);
  return (
    surpriseFt(from, report, altFt) <= NOISE_FT + feetClimbed(Math.max(RATE_CHANGE_FPM, pullUpFpm), elapsedS)
  );
}

function advance(run: Reading, t: number, altFt: number): void {
  const elapsedS = t - run.t;
  const stepFpm = fpmOver(altFt - run.altFt, elapsedS);
  const beforeFpm = run.rateFpm ?? 0;
  const rateFpm = beforeFpm + (stepFpm - beforeFpm) * Math.min(1, elapsedS / TICK_S);
  // Across a gap nearly any value follows, so the run has to earn its trust again.
  if (elapsedS > TRACK_GAP_S && Math.abs(altFt - run.altFt) > NOISE_FT) run.since = t;
  run.rateFpm = elapsedS > TRACK_GAP_S ? null : Math.round(rateFpm);
  run.t = t;
  run.altFt = altFt;
}

function isStale(filter: AltitudeFilter, { t, vsFpm }: Report, altFt: number): boolean {
  if (altFt !== filter.altFt || Math.abs(filter.reportedFpm) < MOVING_FPM) return false;
  const wasMoving = (filter.rateFpm ?? 0) * Math.sign(filter.reportedFpm) >= MOVING_FPM / 2;
  // A rate that keeps coming may be the frozen one of the two.
  return wasMoving && (vsFpm === null || t - filter.t <= TRACK_GAP_S);
}

/** A wrong value steps away and stays or returns. A real dive or zoom steps away and keeps going. */
function keepsGoing(filter: Reading, rival: Reading, t: number, altFt: number): boolean {
  const firstFpm = fpmOver(rival.altFt - filter.altFt, rival.t - filter.t);
  const ratio = fpmOver(altFt - rival.altFt, t - rival.t) / firstFpm;
  return Math.abs(firstFpm) <= MAX_SUDDEN_FPM && ratio >= 1 / SAME_PACE_FACTOR && ratio <= SAME_PACE_FACTOR;
}

function hasOutlasted(rival: Reading, filter: Reading): boolean {
  const patienceS = rival.altFt > RARE_ALT_FT ? RARE_TAKEOVER_S : TAKEOVER_S;
  return rival.t - rival.since >= Math.min(patienceS, filter.t - filter.since);
}

export function judgeAltitude(filter: AltitudeFilter, report: Report, altFt: number): AltitudeVerdict {
  const { t } = report;
  const { rival } = filter;
  if (t <= (rival ?? filter).t) return 'rejected';
  if (report.altIsGeometric !== filter.geometric) {
    // The two kinds differ by hundreds of feet, so a track keeps to pressure altitude while it comes.
    if (report.altIsGeometric && t - filter.t <= TRACK_GAP_S) return 'rejected';
    Object.assign(filter, startAltitudeFilter(report, altFt));
    return 'taken_over';
  }
  filter.reportedFpm = report.vsFpm ?? filter.reportedFpm;
  if (isStale(filter, report, altFt)) return 'rejected';

  const fits = follows(filter, report, altFt);
  if (rival && keepsGoing(filter, rival, t, altFt)) {
    advance(filter, rival.t, rival.altFt);
  } else if (rival && follows(rival, report, altFt) && surpriseFt(filter, report, altFt) > 2 * NOISE_FT) {
    advance(rival, t, altFt);
    if (!fits && !hasOutlasted(rival, filter)) return 'rejected';
    Object.assign(filter, rival, { since: t, rival: null });
    return 'taken_over';
  } else if (!fits) {
    filter.rival = { t, altFt, rateFpm: null, since: t };
    return 'rejected';
  }
  advance(filter, t, altFt);
  filter.rival = null;
  return 'good';
}

/** The reported rate where the altitudes allow it, else theirs. */
export function checkedRateFpm({ rateFpm }: AltitudeFilter, reportedFpm: number | null): number | null {
  if (reportedFpm === null || rateFpm === null) return reportedFpm ?? rateFpm;
  return Math.abs(reportedFpm - rateFpm) <= RATE_AGREES_FPM + Math.abs(rateFpm) / 4 ? reportedFpm : rateFpm;
}
