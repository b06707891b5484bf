import { distanceKm, MINUTE_S, THRESHOLDS } from '@oddtrack/shared';
import { runwayInUse } from '../flight/airfields';
import { cruiseFor, cruiseUntil, depart, settleInCruise } from '../flight/manoeuvres';
import { LEARNED_ROUTES } from '../network';
import { between, inTurn } from '../random';
import { anywhere, type Scenario } from './scenario';

/** At cruising speed and 25° of bank. */
const REVERSAL_S = 3 * MINUTE_S;

export const PLAN_CHANGES = {
  diversion: {
    title: 'Diversion',
    ruleIds: ['diversion'],
    cast: (showing) => [inTurn(LEARNED_ROUTES, showing).route],
    fly(route, random) {
      const { alternate } = LEARNED_ROUTES.find((learned) => learned.route === route)!;
      const pilot = depart(route, random);
      cruiseUntil(pilot, route.to, () => distanceKm(pilot.state, route.to) < 90);
      pilot.land(runwayInUse(alternate, 'arrival'));
      pilot.dueS = pilot.state.atS;
      return pilot;
    },
  },
  return_to_origin: {
    title: 'Return to the departure airport',
    ruleIds: ['return_to_origin'],
    cast: anywhere(['narrowbody', 'widebody', 'turboprop', 'bizjet'], 300, Infinity),
    fly(route, random) {
      const pilot = depart(route, random, 1000 * Math.round(route.from.elevationFt / 1000 + 9));
      const turnAtS = between(random, 10, 14) * MINUTE_S;
      cruiseUntil(pilot, route.to, () => pilot.state.atS >= turnAtS);
      pilot.land(route.from);
      pilot.dueS = pilot.state.atS;
      return pilot;
    },
  },
  turn_back: {
    title: 'Turn-back in the cruise',
    ruleIds: ['turn_back'],
    cast: anywhere(['narrowbody', 'widebody'], 1400, Infinity),
    fly(route, random) {
      const pilot = settleInCruise(route, random);
      pilot.cueS = pilot.state.atS - 5.5 * MINUTE_S;
      cruiseFor(pilot, route.from, REVERSAL_S + THRESHOLDS.turn_back.minHeldS);
      pilot.dueS = pilot.state.atS;
      pilot.land(route.from);
      return pilot;
    },
  },
} satisfies Record<string, Scenario>;
