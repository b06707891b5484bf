import type { RuleId } from '@oddtrack/shared';
import type { Build } from '../fleets';
import type { Pilot } from '../flight/pilot';
import { NUMBERS_PER_ROUTE, WORLD_ROUTES } from '../network';
import { between, inTurn, pick, type Random } from '../random';
import { parseRoutes, renumbered, sectorKm, type Route } from '../routes';

export interface Scenario {
  title: string;
  /** What the detector confirms, even when it first hears the flight at the pilot's cue. */
  ruleIds: RuleId[];
  /** A route for each aircraft of the scenario's nth showing. */
  cast: (showing: number, random: Random) => Route[];
  /** Flies one aircraft from take-off to landing. `place` is its index in the cast. */
  fly: (route: Route, random: Random, place: number) => Pilot;
}

/** Casts these routes, one at each showing. */
export function eachOf(list: string): Scenario['cast'] {
  const routes = parseRoutes(list);
  return (showing) => [inTurn(routes, showing)];
}

/** Casts any route of the world's network that suits, under a flight number that its usual flights leave free. */
export function anywhere(builds: Build[], leastKm: number, mostKm: number): Scenario['cast'] {
  const routes = WORLD_ROUTES.filter(
    (route) => builds.includes(route.fleet.build) && sectorKm(route) >= leastKm && sectorKm(route) <= mostKm,
  );
  return (_showing, random) => [
    renumbered(pick(random, routes), 2 * Math.floor(between(random, 1, NUMBERS_PER_ROUTE / 2))),
  ];
}
