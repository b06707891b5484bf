/**
 * Diversion: the flight lands at an airport more than 30 km from its expected destination.
 * A landing back at the origin is a return instead.
 */
import { distanceKm, THRESHOLDS } from '@oddtrack/shared';
import { airportLabel } from '@oddtrack/shared/reference/airports';
import { expectedDestination } from '../history/routes';
import { airportOf } from '../legs/leg';
import { wholeLeg, type Rule } from './rule';

export const diversion: Rule = {
  id: 'diversion',
  onLanding(_state, landing, ledger) {
    const origin = airportOf(ledger.leg.originIcao);
    const landed = airportOf(landing.airportIcao);
    const expected = expectedDestination(ledger.history, ledger.leg);
    if (!origin || !landed || !expected) return;
    if (distanceKm(landed, origin) <= THRESHOLDS.return_to_origin.maxDistanceKm) return;

    const awayKm = distanceKm(landed, expected.airport);
    if (awayKm <= THRESHOLDS.diversion.minDistanceKm) return;
    ledger.confirm({
      ruleId: 'diversion',
      ...wholeLeg(ledger.leg, landing, landed),
      facts: {
        origin: airportLabel(origin),
        expected: airportLabel(expected.airport),
        landed: airportLabel(landed),
        distanceKm: Math.ceil(awayKm),
        usualLegs: expected.usualLegs,
        knownLegs: expected.knownLegs,
      },
    });
  },
};
