import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import type { Dispatcher } from './dispatcher';
import { ordinaryFlight } from './flight/manoeuvres';
import { durationS, type Path } from './flight/path';
import { HUBS, NUMBERS_PER_ROUTE, WORLD_ROUTES } from './network';
import { ROTATION } from './programme';
import { inTurn } from './random';
import { bothWays, renumbered, returnLegOf, type Route } from './routes';
import type { ScenarioName } from './scenarios';
import type { Sortie } from './sortie';

/** Between a hub's landings, and between its take-offs. */
const RUNWAY_SPACING_S = 85;
const TURNAROUND_S = 5 * MINUTE_S;

/** Something that departs again and again. */
export interface Series {
  nextS: number;
  everyS: number;
  /** A departure longer ago than this is not worth flying. */
  spanS: number;
  depart: (atS: number) => Sortie[];
}

/** Ordinary traffic: a stream at each hub, and about one flight on every other route. */
export function ordinarySeries(dispatcher: Dispatcher, startS: number): Series[] {
  const fly = (route: Route) => ordinaryFlight(route, dispatcher.random);

  function repeat(route: Route, path: Path, everyS: number, slotS: number, numbers: number): Series {
    const spanS = durationS(path);
    let turn = 0;
    return {
      nextS: startS + slotS - everyS * Math.ceil((spanS + slotS) / everyS),
      everyS,
      spanS,
      depart: (atS) => [dispatcher.dispatch(renumbered(route, 2 * (turn++ % numbers)), path, atS)],
    };
  }

  function stream(route: Route, slot: number, { length }: Route[]): Series[] {
    const [everyS, slotS] = [length * RUNWAY_SPACING_S, ((slot * 5) % length) * RUNWAY_SPACING_S];
    const inbound = returnLegOf(route);
    const inboundPath = fly(inbound);
    return [
      repeat(route, fly(route), everyS, slotS, NUMBERS_PER_ROUTE / 2),
      repeat(inbound, inboundPath, everyS, slotS - durationS(inboundPath), NUMBERS_PER_ROUTE / 2),
    ];
  }

  function oneAtATime(route: Route): Series {
    const path = fly(route);
    const everyS = durationS(path) + TURNAROUND_S;
    return repeat(route, path, everyS, Math.round(dispatcher.random() * everyS), 1);
  }

  return [
    ...HUBS.flatMap(({ departures }) => departures.flatMap(stream)),
    ...HUBS.flatMap(({ local }) => local.flatMap(bothWays)).map(oneAtATime),
    ...WORLD_ROUTES.map(oneAtATime),
  ];
}

/** Scenarios that keep starting. The rotation's first emergency is over half an hour after the start. */
export function scenarioSeries(dispatcher: Dispatcher, startS: number): Series[] {
  function rotate(names: ScenarioName[], everyS: number): Series {
    let turn = 0;
    return {
      nextS: startS - HOUR_S,
      everyS,
      spanS: 2 * HOUR_S,
      depart: (atS) => dispatcher.stage(inTurn(names, turn++), 'takeOff', atS).sorties,
    };
  }
  return [rotate(ROTATION, 8 * MINUTE_S), rotate(['partial_hold'], 10 * MINUTE_S)];
}
