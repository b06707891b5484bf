/**
 * Steep descent: some stretch of at most 4 min that starts at or above FL250 loses 8,000 ft at an average of
 * 3,000 fpm or more. One event for each descent. It is an ordinary arrival when it did not start from cruise or
 * the expected destination is near, unless it is marked: by an emergency code, by a far steeper rate, or by
 * going deep and then staying level at a height where people can breathe.
 */
import { distanceKm, MINUTE_S, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import type { Finding, Match } from '../events/finding';
import { findingOf, findingsOf, type Ledger } from '../events/ledger';
import { hasEmergencyCode } from '../events/routine';
import { expectedDestination } from '../history/routes';
import { pinOf } from '../legs/leg';
import type { Sample } from '../track/sample';
import { feetClimbed, floorToHundreds, fpmOver, toHundreds } from '../track/units';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minStartFt, minLossFt, maxDurationS, minAverageFpm } = THRESHOLDS.steep_descent;
const CRUISE_LEVEL_S = 5 * MINUTE_S;
const ARRIVAL_KM = 300;
const MARKED_FPM = 5_000;
const MARKED_BIZJET_FPM = 6_500;
const DEEP = { lossFt: 15_000, withinS: 6 * MINUTE_S };
const LEVEL_OFF = {
  minFt: 7_000,
  maxFt: 14_500,
  bandFt: 500,
  forS: 4 * MINUTE_S,
  beginsWithinS: 3 * MINUTE_S,
};
/** More than the wobble of level flight. */
const SINKING_STEP_FT = 50;
/** A descent is over once the aircraft has climbed this much, or cruises again. */
const CLIMBS_AGAIN_FT = 2_000;
/** The stretch shown takes in neighbouring samples only while they fall faster than this. */
const STEEP_PART_FPM = 2_000;

interface Descent {
  occurrence: number;
  /** The unbroken run of latest altitudes, a tick apart. */
  altitudesFt: number[];
  lowestFt: number;
  cruisedUntil: number;
  fromCruise: boolean;
  /** The last moment at which the descent was deep, and the level that it has kept since. */
  deepAt: number;
  levelFt: number;
  levelS: number;
}

type Stretch = Pick<Match<'steep_descent'>['facts'], 'fromFt' | 'lossFt' | 'durationS'>;

const weightOf = ({ lossFt, durationS }: Stretch) => lossFt - feetClimbed(STEEP_PART_FPM, durationS);

/** Every stretch that ends now, starts high enough and falls fast enough. */
function steepStretches(altitudesFt: number[], altFt: number): Stretch[] {
  const stretches: Stretch[] = [];
  let durationS = altitudesFt.length * TICK_S;
  for (const fromFt of altitudesFt) {
    const lossFt = floorToHundreds(fromFt - altFt);
    const isSteep = lossFt >= PROVISIONAL_SHARE * minLossFt && fpmOver(lossFt, durationS) >= minAverageFpm;
    if (isSteep && fromFt >= minStartFt) stretches.push({ fromFt: toHundreds(fromFt), lossFt, durationS });
    durationS -= TICK_S;
  }
  return stretches;
}

function mark(finding: Finding<'steep_descent'> | undefined, ledger: Ledger): void {
  if (finding?.state !== 'confirmed' || finding.facts.markedAt !== null) return;
  ledger.revise<'steep_descent'>(finding, {
    facts: { ...finding.facts, markedAt: ledger.nowS },
    excuse: null,
  });
}

function report(descent: Descent, steep: Stretch[], sample: Sample, ledger: Ledger): void {
  const { leg, history } = ledger;
  const known = findingOf(leg, 'steep_descent', descent.occurrence);
  const inTime = steep.filter(({ durationS }) => durationS <= maxDurationS);
  const full = inTime.filter(({ lossFt }) => lossFt >= minLossFt);
  const isMet = full.length > 0;
  const stretches = isMet ? full : inTime;
  const [best] = stretches.sort((a, b) => weightOf(b) - weightOf(a));
  if (!best) return;

  const fromCruise =
    descent.fromCruise || stretches.some(({ durationS }) => sample.t - durationS <= descent.cruisedUntil);
  if (isMet) descent.fromCruise = fromCruise;
  const markedFpm = leg.profile.aircraft.category === 'bizjet' ? MARKED_BIZJET_FPM : MARKED_FPM;
  const isMarked = stretches.some(({ lossFt, durationS }) => fpmOver(lossFt, durationS) >= markedFpm);

  if (known?.state !== 'confirmed' || (isMet && weightOf(best) > weightOf(known.facts))) {
    const windowStart = sample.t - best.durationS;
    const pin = known && known.pin.t >= windowStart ? known.pin : pinOf(sample);
    const destination = expectedDestination(history, leg)?.airport;
    const isArrival =
      !fromCruise || (destination !== undefined && distanceKm(pin, destination) <= ARRIVAL_KM);
    const markedAt = known?.facts.markedAt ?? null;
    ledger[isMet ? 'confirm' : 'suspect']({
      ruleId: 'steep_descent',
      occurrence: descent.occurrence,
      pin,
      windowStart,
      windowEnd: sample.t,
      facts: { ...best, averageFpm: Math.round(fpmOver(best.lossFt, best.durationS)), markedAt },
      excuse: isArrival && !isMarked && markedAt === null ? 'ordinary_arrival' : null,
    });
  }
  if (isMet && isMarked) mark(findingOf(leg, 'steep_descent', descent.occurrence), ledger);
}

function hasLevelledOff(descent: Descent, sample: Sample, altFt: number): boolean {
  if (Math.abs(altFt - descent.levelFt) > (descent.levelS === 0 ? 2 * SINKING_STEP_FT : LEVEL_OFF.bandFt)) {
    if (sample.t - descent.deepAt > LEVEL_OFF.beginsWithinS) descent.deepAt = 0;
    descent.levelFt = altFt;
    descent.levelS = 0;
  } else if (sample.climbFt !== null) descent.levelS += TICK_S;
  return descent.levelS >= LEVEL_OFF.forS && altFt >= LEVEL_OFF.minFt && altFt <= LEVEL_OFF.maxFt;
}

function startDescent({ t, altFt, climbFt, levelBeforeS }: Sample, { leg }: Ledger): Descent | null {
  if (altFt === null || climbFt === null || climbFt > -SINKING_STEP_FT || altFt - climbFt < minStartFt)
    return null;
  return {
    occurrence: t - leg.firstSeen,
    altitudesFt: [altFt - climbFt],
    lowestFt: altFt,
    cruisedUntil: levelBeforeS >= CRUISE_LEVEL_S ? t - TICK_S : 0,
    fromCruise: false,
    deepAt: 0,
    levelFt: altFt,
    levelS: 0,
  };
}

export const steepDescent: Rule<Descent> = {
  id: 'steep_descent',
  onSample(state, sample, ledger) {
    const { altFt, climbFt } = sample;
    const descent = state ?? startDescent(sample, ledger);
    if (!descent || altFt === null) return descent;
    if (sample.levelS >= CRUISE_LEVEL_S) {
      if ((climbFt ?? 0) >= 0) return null;
      descent.cruisedUntil = sample.t;
    }
    if (altFt > descent.lowestFt + CLIMBS_AGAIN_FT) return null;
    descent.lowestFt = Math.min(descent.lowestFt, altFt);

    const { altitudesFt } = descent;
    if (climbFt === null) altitudesFt.length = 0;
    const steep = steepStretches(altitudesFt, altFt);
    if (steep.length > 0) report(descent, steep, sample, ledger);
    if (steep.some(({ lossFt }) => lossFt >= DEEP.lossFt)) descent.deepAt = sample.t;
    if (descent.deepAt > 0 && hasLevelledOff(descent, sample, altFt)) {
      mark(findingOf(ledger.leg, 'steep_descent', descent.occurrence), ledger);
    }

    if (altitudesFt.push(altFt) > DEEP.withinS / TICK_S) altitudesFt.shift();
    if (Math.max(altFt, altitudesFt[0] ?? 0) < minStartFt) altitudesFt.length = 0;
    return altitudesFt.length > 0 || descent.deepAt > 0 ? descent : null;
  },
  onConfirmed(_finding, ledger) {
    if (!hasEmergencyCode(ledger.leg)) return;
    for (const descent of findingsOf(ledger.leg, 'steep_descent')) mark(descent, ledger);
  },
};
