/**
 * On station: a tanker or surveillance type flies a racetrack or orbit for 45 min. It keeps reversing course, each
 * time near where it reversed before, with legs of up to 150 km between. One event a leg: its longest stay.
 */
import { distanceKm, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import { findingOf, type Ledger } from '../events/ledger';
import { pinOf, type Leg, type Pin } from '../legs/leg';
import { isAtRunway, isTurning, type Sample } from '../track/sample';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minDurationS } = THRESHOLDS.on_station;
const REVERSAL_DEG = 150;
/** The longest leg, with the turns at its ends. */
const MAX_SPAN_KM = 190;
/** A turn bulges this far past the point where it counts as a reversal. */
const TURN_KM = 8;
/** Turning points wander by this much from lap to lap. */
const SAME_END_KM = 50;
/** A turn is over after this long straight, since coarse positions show one in fits and starts. */
const ROLLED_OUT_S = 40;
/** An aircraft first heard about one leg or less before its first turn was already in the pattern. */
const ON_STATION_WITHIN_LAPS = 0.6;

/** A point of the track, with how much of the flight had been seen by then. */
interface Milestone {
  pin: Pin;
  seenS: number;
}

interface Patrol {
  seenS: number;
  straightS: number;
  /** The course from which the next reversal is measured, as `turnedDeg`. */
  courseDeg: number;
  rollingOut: boolean;
  turnStart: Milestone;
  /** The last two reversals, older first, each with the start of its turn. */
  ends: { at: Pin; start: Milestone }[];
  /** The start of the pattern, once it has closed. */
  start: Milestone | null;
  spanKm: number;
}

function startOfPattern(
  firstTurn: Milestone,
  { seenS }: Patrol,
  { start, firstSeen, originIcao }: Leg,
): Milestone {
  const wasOnStation =
    originIcao === null && firstTurn.pin.t - firstSeen <= (seenS - firstTurn.seenS) * ON_STATION_WITHIN_LAPS;
  return wasOnStation ? { pin: { ...start, t: firstSeen }, seenS: 0 } : firstTurn;
}

function reverse(patrol: Patrol, sample: Sample, leg: Leg): void {
  const [last, beforeLast] = patrol.ends.toReversed();
  if (beforeLast && distanceKm(beforeLast.at, sample) <= SAME_END_KM)
    patrol.start ??= startOfPattern(beforeLast.start, patrol, leg);
  const legKm = last ? distanceKm(last.at, sample) : 0;
  patrol.spanKm = patrol.start ? Math.max(patrol.spanKm, legKm) : legKm;
  patrol.ends = [...patrol.ends.slice(-1), { at: pinOf(sample), start: patrol.turnStart }];
  patrol.turnStart = { pin: pinOf(sample), seenS: patrol.seenS };
  patrol.courseDeg += 180 * Math.sign(sample.turnedDeg - patrol.courseDeg);
  patrol.rollingOut = true;
}

function followTurns(patrol: Patrol, sample: Sample, leg: Leg): void {
  if (isTurning(sample)) {
    if (patrol.straightS >= ROLLED_OUT_S) patrol.turnStart = { pin: pinOf(sample), seenS: patrol.seenS };
    patrol.straightS = 0;
  } else patrol.straightS += TICK_S;

  if (patrol.rollingOut && patrol.straightS >= ROLLED_OUT_S) {
    patrol.courseDeg = sample.turnedDeg;
    patrol.rollingOut = false;
  }
  if (Math.abs(sample.turnedDeg - patrol.courseDeg) >= REVERSAL_DEG) reverse(patrol, sample, leg);
}

function report(start: Milestone, patrol: Patrol, sample: Sample, ledger: Ledger): void {
  const role = ledger.leg.profile.stationRole;
  const known = findingOf(ledger.leg, 'on_station', 0);
  const durationS = patrol.seenS - start.seenS;
  if (!role || durationS < PROVISIONAL_SHARE * minDurationS) return;
  if (known?.state === 'confirmed' && durationS <= known.facts.durationS) return;
  ledger[patrol.start && durationS >= minDurationS ? 'confirm' : 'suspect']({
    ruleId: 'on_station',
    occurrence: 0,
    pin: start.pin,
    windowStart: start.pin.t,
    windowEnd: sample.t,
    facts: {
      role,
      durationS,
      altFt: (known?.pin.t === start.pin.t ? known.facts.altFt : null) ?? sample.altFt,
    },
  });
}

function startPatrol(sample: Sample): Patrol {
  const turnStart = { pin: pinOf(sample), seenS: 0 };
  return {
    seenS: 0,
    straightS: 0,
    courseDeg: sample.turnedDeg,
    rollingOut: false,
    turnStart,
    ends: [],
    start: null,
    spanKm: 0,
  };
}

export const onStation: Rule<Patrol> = {
  id: 'on_station',
  onSample(patrol, sample, ledger) {
    if (ledger.leg.profile.stationRole === null || isAtRunway(sample)) return null;
    if (!sample.reliable || sample.afterGap) return patrol;
    if (!patrol) return startPatrol(sample);
    patrol.seenS += TICK_S;
    followTurns(patrol, sample, ledger.leg);

    const [last, beforeLast] = patrol.ends.toReversed();
    if (!last) return patrol;
    if (distanceKm(patrol.start?.pin ?? last.at, sample) > MAX_SPAN_KM) return null;
    // Outside its pattern, the aircraft may be on its way home.
    const start = patrol.start ?? beforeLast?.start;
    const isInside = patrol.ends.every(({ at }) => distanceKm(at, sample) <= patrol.spanKm + TURN_KM);
    if (start && isInside) report(start, patrol, sample, ledger);
    return patrol;
  },
};
