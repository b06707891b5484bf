/**
 * Jet-stream speed: three reports running with a ground speed of 650 kt or more, borne out by the positions and
 * reached by an acceleration that can be flown. One event a leg, with the peak.
 */
import { THRESHOLDS } from '@oddtrack/shared';
import { findingOf } from '../events/ledger';
import { extendRun, outcomeOf, type PeakRun } from './peak';
import { PROVISIONAL_SHARE, type Rule } from './rule';

const { minSpeedKt } = THRESHOLDS.jet_stream;
const ORDINARY_KT = 600;
const PROVISIONAL_KT = ORDINARY_KT + PROVISIONAL_SHARE * (minSpeedKt - ORDINARY_KT);

export const jetStream: Rule<PeakRun> = {
  id: 'jet_stream',
  onFix(state, fix, ledger) {
    const { gsKt } = fix;
    if (gsKt === null || gsKt < PROVISIONAL_KT || !fix.speedProven || fix.mlat) return null;

    const run = extendRun(state, fix, Math.round(gsKt), gsKt >= minSpeedKt);
    const known = findingOf(ledger.leg, 'jet_stream', 0);
    const outcome = outcomeOf(run, known, known?.facts.peakKt);
    if (outcome) {
      const facts = known && !outcome.setsPeak ? known.facts : { peakKt: run.peak, altFt: run.peakAltFt };
      ledger[outcome.isMet ? 'confirm' : 'suspect']({ ruleId: 'jet_stream', facts, ...outcome.span });
    }
    return run;
  },
};
