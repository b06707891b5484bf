/**
 * Diversion: the flight lands at an airport more than 30 km from its expected destination.
 * A landing back at the origin is a return instead.
 */
import { distanceKm, THRESHOLDS } from '@oddtrack/shared';
import { airportLabel } from '@oddtrack/shared/reference/airports';
import { expectedDestination } from '../history/routes';
import { airportOf } from '../legs/leg';
import { wholeLeg, type Rule } from './rule';

/** A flight number that ends at the same other airport this many times running has been given a new route. */
const NEW_ROUTE_LEGS = 2;

export const diversion: Rule = {
  id: 'diversion',
  onLanding(_state, landing, ledger) {
    const origin = airportOf(ledger.leg.originIcao);
    const landed = airportOf(landing.airportIcao);
    const expected = expectedDestination(ledger.history, ledger.leg);
    if (!origin || !landed || !expected) return;
    if (distanceKm(landed, origin) <= THRESHOLDS.return_to_origin.maxDistanceKm) return;
    if (expected.endings.slice(0, NEW_ROUTE_LEGS).every((icao) => icao === landed.icao)) return;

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
        knownLegs: expected.endings.length,
      },
    });
  },
};
