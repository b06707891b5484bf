/** Repeated approaches: one flight goes around twice or more at one airport. One event, whose count grows. */
import { THRESHOLDS } from '@oddtrack/shared';
import { findingOf, findingsOf } from '../events/ledger';
import type { Rule } from './rule';

const { minGoArounds } = THRESHOLDS.repeated_approaches;

export const repeatedApproaches: Rule = {
  id: 'repeated_approaches',
  onConfirmed({ ruleId, airport, windowEnd }, ledger) {
    if (ruleId !== 'go_around' || !airport) return;
    const goArounds = findingsOf(ledger.leg, 'go_around').filter(
      (goAround) => goAround.state === 'confirmed' && goAround.airport?.icao === airport.icao,
    );
    const [first] = goArounds;
    const deciding = goArounds[minGoArounds - 1];
    if (!first || !deciding) return;

    const growth = { windowEnd, facts: { goAroundCount: goArounds.length } };
    const known = findingOf(ledger.leg, 'repeated_approaches', airport.icao);
    if (known) return ledger.revise<'repeated_approaches'>(known, growth);
    ledger.confirm({
      ruleId: 'repeated_approaches',
      occurrence: airport.icao,
      pin: deciding.pin,
      windowStart: first.windowStart,
      airport,
      ...growth,
    });
  },
};
