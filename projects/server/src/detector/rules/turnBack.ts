/**
 * Turn-back: a steady course, a change of 150° or more above FL200, then 5 min on the new course, which may descend.
 * Another reversal within 30 min, before or after, makes it routine: a hold at height, or survey lines.
 */
import { MINUTE_S, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import { findingOf, type Ledger } from '../events/ledger';
import { pinOf, type Pin } from '../legs/leg';
import { isTurning, type Sample } from '../track/sample';
import { HALF_FLIGHT_LEVEL_FT, toHundreds } from '../track/units';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minTurnDeg, minAltFt, minHeldS } = THRESHOLDS.turn_back;
/** A course is kept while it stays this close to where it began. */
const COURSE_BAND_DEG = 30;
/** Longer than a leg of nearly any hold. A course already being flown at first sight needs less. */
const STEADY_S = 5 * MINUTE_S;
const STEADY_FROM_FIRST_SIGHT_S = 2 * MINUTE_S;
/** Room for a turn in two stages, as flown to leave an oceanic track. */
const MAX_TURN_S = 10 * MINUTE_S;
const REVERSES_AGAIN_S = 30 * MINUTE_S;

interface Reversal {
  /** Where it passed 150°. */
  pin: Pin;
  altFt: number;
  beganAt: number;
  fromDeg: number;
  /** The farthest that it has swung from the old course. */
  toDeg: number;
  followsAnother: boolean;
  /** How long the new course has been kept. Null once the question is settled. */
  heldS: number | null;
}

interface Courses {
  /** The course being flown, as `turnedDeg`. */
  courseDeg: number;
  keptS: number;
  /** When the last steady course was last flown, and where it pointed. */
  steadyAt: number;
  steadyDeg: number;
  reversal: Reversal | null;
}

const isOpposite = (changeDeg: number) => Math.abs(Math.abs(changeDeg) - 180) <= 180 - minTurnDeg;

/** False when the aircraft has left its course. */
function keepsCourse(courses: Courses, sample: Sample): boolean {
  const stillTurning = courses.keptS === 0 && isTurning(sample);
  if (stillTurning || Math.abs(sample.turnedDeg - courses.courseDeg) > COURSE_BAND_DEG) {
    courses.courseDeg = sample.turnedDeg;
    courses.keptS = 0;
    return false;
  }
  courses.keptS += TICK_S;
  if (courses.keptS >= STEADY_S && !isTurning(sample)) {
    courses.steadyAt = sample.t;
    courses.steadyDeg = sample.turnedDeg;
  }
  return true;
}

function beginReversal(courses: Courses, sample: Sample, altFt: number): void {
  if (sample.t - courses.steadyAt > MAX_TURN_S || !isOpposite(sample.turnedDeg - courses.steadyDeg)) return;
  courses.reversal = {
    pin: pinOf(sample),
    altFt: toHundreds(altFt),
    beganAt: courses.steadyAt,
    fromDeg: courses.steadyDeg,
    toDeg: sample.turnedDeg,
    followsAnother: courses.reversal !== null,
    heldS: 0,
  };
  courses.steadyAt = 0;
}

/** A turn that has stopped short of a reversal may be its first stage, and shares its occurrence. */
function suspectPartTurn(courses: Courses, sample: Sample, altFt: number, ledger: Ledger): void {
  const { steadyAt, keptS: heldS } = courses;
  if (heldS < PROVISIONAL_SHARE * minHeldS || heldS >= minHeldS || sample.t - steadyAt > MAX_TURN_S) return;
  const turnDeg = Math.round(Math.abs(sample.turnedDeg - courses.steadyDeg));
  if (turnDeg < PROVISIONAL_SHARE * minTurnDeg || turnDeg > minTurnDeg) return;
  const occurrence = steadyAt - ledger.leg.firstSeen;
  ledger.suspect({
    ruleId: 'turn_back',
    occurrence,
    pin: findingOf(ledger.leg, 'turn_back', occurrence)?.pin ?? pinOf(sample),
    windowStart: steadyAt,
    windowEnd: sample.t,
    facts: { turnDeg, altFt: toHundreds(altFt), heldS },
    excuse: courses.reversal ? 'reversed_again' : null,
  });
}

function followNewCourse(reversal: Reversal, kept: boolean, sample: Sample, ledger: Ledger): void {
  if (reversal.heldS === null) return;
  const changeDeg = sample.turnedDeg - reversal.fromDeg;
  const heldS = kept && isOpposite(changeDeg) ? reversal.heldS + TICK_S : 0;
  const isSettled = heldS >= minHeldS || sample.t - heldS - reversal.beganAt > MAX_TURN_S;
  reversal.heldS = isSettled ? null : heldS;
  if (heldS > 0) reversal.toDeg = sample.turnedDeg;
  if (heldS < PROVISIONAL_SHARE * minHeldS) return;
  ledger[heldS >= minHeldS ? 'confirm' : 'suspect']({
    ruleId: 'turn_back',
    occurrence: reversal.beganAt - ledger.leg.firstSeen,
    pin: reversal.pin,
    windowStart: reversal.beganAt,
    windowEnd: sample.t,
    facts: { turnDeg: Math.round(Math.abs(changeDeg)), altFt: reversal.altFt, heldS },
    excuse: reversal.followsAnother ? 'reversed_again' : null,
  });
}

function noticeSecondReversal(reversal: Reversal, sample: Sample, ledger: Ledger): void {
  if (Math.abs(sample.turnedDeg - reversal.toDeg) < minTurnDeg) return;
  reversal.heldS = null;
  const finding = findingOf(ledger.leg, 'turn_back', reversal.beganAt - ledger.leg.firstSeen);
  if (finding && finding.state !== 'withdrawn' && !finding.excuse)
    ledger.revise(finding, { excuse: 'reversed_again' });
}

export const turnBack: Rule<Courses> = {
  id: 'turn_back',
  onSample(state, sample, ledger) {
    const { altFt } = sample;
    // No aircraft climbs from half the height within one steady course.
    if (!state && (altFt ?? 0) < minAltFt / 2) return null;
    const courses = state ?? { courseDeg: 0, keptS: 0, steadyAt: 0, steadyDeg: 0, reversal: null };
    if (courses.reversal && sample.t - courses.reversal.pin.t > REVERSES_AGAIN_S) courses.reversal = null;
    const { reversal } = courses;

    if (!state || sample.afterGap || !sample.reliable) {
      courses.courseDeg = sample.turnedDeg;
      courses.keptS = state || sample.afterGap ? STEADY_S - STEADY_FROM_FIRST_SIGHT_S : 0;
      courses.steadyAt = 0;
      if (reversal) reversal.heldS = null;
      return courses;
    }

    const kept = keepsCourse(courses, sample);
    if (reversal) followNewCourse(reversal, kept, sample, ledger);
    if (altFt === null) return courses;
    if (altFt < minAltFt + HALF_FLIGHT_LEVEL_FT) {
      // A departure swings round to its route as it climbs, so the whole turn must be flown at height.
      courses.steadyAt = 0;
      return courses;
    }
    if (reversal) noticeSecondReversal(reversal, sample, ledger);
    beginReversal(courses, sample, altFt);
    suspectPartTurn(courses, sample, altFt, ledger);
    return courses;
  },
};
