/**
 * Rare type: fewer than 5 legs of this type were seen in the 30 days before. Silent until 30 days have been counted,
 * and for the airlines' workhorses, whose low count shows only that the feeds hear little.
 */
import { THRESHOLDS } from '@oddtrack/shared';
import { isWorkhorse } from '@oddtrack/shared/reference/aircraftTypes';
import { findingOf } from '../events/ledger';
import { countLeg, priorLegsOfType } from '../history/typeCounts';
import { pinOf } from '../legs/leg';
import type { Rule } from './rule';

/** A garbled address can conjure up a rare airframe for a report or two, but not for this long. */
const REAL_FLIGHT_S = 30;

export const rareType: Rule<'counted'> = {
  id: 'rare_type',
  onSample(state, sample, ledger) {
    if (state) return state;
    const { leg, history } = ledger;
    const { typeCode, icao24 } = leg.profile;
    if (typeCode === null || sample.afterGap || sample.t - leg.firstSeen < REAL_FLIGHT_S) return null;

    countLeg(history, typeCode, icao24, leg.firstSeen);
    const priorLegs = isWorkhorse(typeCode) ? null : priorLegsOfType(history, typeCode, leg.firstSeen);
    if (
      priorLegs !== null &&
      priorLegs < THRESHOLDS.rare_type.fewerThanLegs &&
      !findingOf(leg, 'rare_type', 0)
    ) {
      const pin = pinOf(sample);
      ledger.confirm({
        ruleId: 'rare_type',
        occurrence: 0,
        pin,
        windowStart: leg.firstSeen,
        windowEnd: pin.t,
        facts: { priorLegs },
      });
    }
    return 'counted';
  },
};
