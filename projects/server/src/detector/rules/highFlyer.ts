/** High flyer: three plausible reports running above FL510. One event a leg, with the peak. */
import { THRESHOLDS } from '@oddtrack/shared';
import { findingOf } from '../events/ledger';
import type { Profile } from '../profile';
import { HALF_FLIGHT_LEVEL_FT } from '../track/units';
import { extendRun, outcomeOf, type PeakRun } from './peak';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minAltFt } = THRESHOLDS.high_flyer;
const ORDINARY_FT = 45_000;
const PROVISIONAL_FT = ORDINARY_FT + PROVISIONAL_SHARE * (minAltFt - ORDINARY_FT);
/** No aeroplane stays up in thinner air than this, or up there at a lower speed. A stuck encoder says otherwise. */
const AEROPLANE = { ceilingFt: 85_000, minKt: 200 };

function isPlausible(altFt: number, gsKt: number | null, { typeCode, isFast, canLinger }: Profile): boolean {
  const isAeroplane = isFast || (typeCode !== null && !canLinger);
  return !isAeroplane || (altFt <= AEROPLANE.ceilingFt && (gsKt === null || gsKt >= AEROPLANE.minKt));
}

export const highFlyer: Rule<PeakRun> = {
  id: 'high_flyer',
  onFix(state, fix, ledger) {
    const { altFt } = fix;
    if (altFt === null) return state;
    if (altFt < PROVISIONAL_FT || !isPlausible(altFt, fix.gsKt, ledger.leg.profile)) return null;

    const run = extendRun(fix.altJumped ? null : state, fix, altFt, altFt >= minAltFt + HALF_FLIGHT_LEVEL_FT);
    const known = findingOf(ledger.leg, 'high_flyer', 0);
    const outcome = outcomeOf(run, known, known?.facts.peakFt);
    if (outcome) {
      const facts = known && !outcome.setsPeak ? known.facts : { peakFt: run.peak };
      ledger[outcome.isMet ? 'confirm' : 'suspect']({ ruleId: 'high_flyer', facts, ...outcome.span });
    }
    return run;
  },
};
