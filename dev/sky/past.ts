import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';
import type { Dispatcher } from './dispatcher';
import { ordinaryFlight } from './flight/manoeuvres';
import { HEATHROW_ARRIVALS, HUBS, LEARNED_ROUTES, MILITARY_FERRIES, WORLD_ROUTES } from './network';
import { OPENING, ROTATION } from './programme';
import { between, inTurn } from './random';
import { sectorKm, type Route } from './routes';
import type { ScenarioName } from './scenarios';
import type { Sortie } from './sortie';

/** The rare-type rule is silent for its first 30 days, and should not be for the last two. */
const COUNTED_DAYS = 34;
const HOLDING_DAYS = 8;

function range(from: number, below: number, step: number): number[] {
  return Array.from({ length: Math.ceil((below - from) / step) }, (_, index) => from + index * step);
}

/** The shortest route of each type in ordinary service. */
function routePerType(): Route[] {
  const routes = [...WORLD_ROUTES, ...MILITARY_FERRIES, ...HUBS.flatMap(({ local }) => local)];
  const longestFirst = routes.sort((one, other) => sectorKm(other) - sectorKm(one));
  return [...new Map(longestFirst.map((route) => [route.fleet.typeCode, route])).values()];
}

/** Ordinary flights, just enough for the detector to learn some routes and to know the common types. */
export function pastServices(dispatcher: Dispatcher, startS: number): Sortie[] {
  const repeat = (route: Route, everyS: number) => {
    const path = ordinaryFlight(route, dispatcher.random);
    const latestAgeS = between(dispatcher.random, 12 * HOUR_S, everyS);
    return range(latestAgeS, COUNTED_DAYS * DAY_S, everyS).map((ageS) =>
      dispatcher.dispatch(route, path, Math.round(startS - ageS)),
    );
  };
  return [
    ...LEARNED_ROUTES.flatMap(({ route }) => repeat(route, 2 * DAY_S)),
    ...HEATHROW_ARRIVALS.flatMap((route) => repeat(route, 6 * DAY_S)),
    ...routePerType().flatMap((route) => repeat(route, 4 * DAY_S)),
  ];
}

/** Thirty days of scenarios, densest in the last 48 hours, up to those under way at the start. */
export function pastScenarios(dispatcher: Dispatcher, startS: number): Sortie[] {
  const stage = (name: ScenarioName, ageS: number) =>
    dispatcher.stage(name, 'due', Math.round(startS - ageS)).sorties;
  const rotationAgesS = [
    ...range(HOUR_S, 2 * DAY_S, 50 * MINUTE_S),
    ...range(2 * DAY_S, 30 * DAY_S, 9 * HOUR_S),
  ];
  // Heathrow holds daily in the hours after the start's time of day, which gives it a usual figure to show.
  const holdingAgesS = range(DAY_S, (HOLDING_DAYS + 1) * DAY_S, DAY_S).flatMap((dayS) =>
    range(dayS - 2 * HOUR_S, dayS + HOUR_S, 32 * MINUTE_S),
  );
  return [
    ...OPENING.flatMap(([name, minute]) => stage(name, -minute * MINUTE_S)),
    ...rotationAgesS.flatMap((ageS, turn) =>
      stage(inTurn(ROTATION, -turn - 1), ageS + between(dispatcher.random, 0, 30 * MINUTE_S)),
    ),
    ...holdingAgesS.flatMap((ageS) => stage('heathrow_hold', ageS)),
  ];
}
