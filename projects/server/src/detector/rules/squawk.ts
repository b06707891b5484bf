/**
 * Emergency squawk: an airborne aircraft sends 7700, 7600 or 7500 in two distinct reports, with no other code
 * between them. A report without a code cancels nothing. One event for each code on a leg.
 */
import { EMERGENCY_SQUAWKS, THRESHOLDS, TRACK_GAP_S, type Facts } from '@oddtrack/shared';
import { findingOf, type Ledger } from '../events/ledger';
import { pinOf, type Pin } from '../legs/leg';
import type { Fix } from '../track/fix';
import type { Rule } from './rule';

/** A feed repeats a garbled code for 60 s, so a 7500 alerts only after this. That moment is published at once. */
export const MIN_7500_HELD_S = 90;

type Code = Facts<'squawk'>['code'];

interface Run extends Facts<'squawk'> {
  pin: Pin;
  /** Zero when another code came in between. */
  lastAt: number;
}

function isEmergency(code: string): code is Code {
  return code[0] === '7' && (EMERGENCY_SQUAWKS as readonly string[]).includes(code);
}

/** A confirmed code that returns carries on its event. */
function startRun(code: Code, fix: Fix, { leg }: Ledger): Run {
  const known = findingOf(leg, 'squawk', code);
  if (known?.state === 'confirmed') return { ...known.facts, pin: known.pin, lastAt: 0 };
  return { code, reportCount: 0, heldS: 0, altFt: fix.altFt, pin: pinOf(fix), lastAt: 0 };
}

export const squawk: Rule<Run> = {
  id: 'squawk',
  onFix(state, fix, ledger) {
    const code = fix.squawk;
    if (code === null || fix.onGround) return state;
    if (!isEmergency(code)) return null;

    const run = state?.code === code ? state : startRun(code, fix, ledger);
    const t = Math.max(run.lastAt, Math.floor(fix.t));
    const heldBeforeS = run.heldS;
    if (t - run.lastAt <= TRACK_GAP_S) run.heldS += t - run.lastAt;
    run.lastAt = t;
    run.reportCount += 1;

    const { pin, lastAt, ...facts } = run;
    const match = {
      ruleId: 'squawk',
      occurrence: code,
      pin,
      windowStart: pin.t,
      windowEnd: lastAt,
      facts,
    } as const;
    if (run.reportCount >= THRESHOLDS.squawk.minReports) ledger.confirm(match);
    else ledger.suspect(match);

    const finding = findingOf(ledger.leg, 'squawk', code);
    if (finding && heldBeforeS < MIN_7500_HELD_S && run.heldS >= MIN_7500_HELD_S) ledger.revise(finding);
    return run;
  },
};
