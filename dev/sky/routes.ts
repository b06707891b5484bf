import { distanceKm } from '@oddtrack/shared';
import { fleetOf, type Fleet } from './fleets';
import { runwayInUse, type Runway } from './flight/airfields';

export interface Route {
  fleet: Fleet;
  /** Null for a private flight, whose callsign is its registration. */
  flightNumber: number | null;
  from: Runway;
  to: Runway;
}

/** Reads `BAW117 B77W EGLL KJFK`. */
export function parseRoute(text: string): Route {
  const [callsign = '', typeCode = '', origin = '', destination = ''] = text.trim().split(/\s+/);
  const [operator = '', digits] = callsign.split(/(\d+)/);
  return {
    fleet: fleetOf(operator, typeCode),
    flightNumber: digits ? Number(digits) : null,
    from: runwayInUse(origin, 'departure'),
    to: runwayInUse(destination, 'arrival'),
  };
}

export function parseRoutes(list: string): Route[] {
  return list.split(',').map(parseRoute);
}

export function renumbered(route: Route, step: number): Route {
  return { ...route, flightNumber: route.flightNumber === null ? null : route.flightNumber + step };
}

export function returnLegOf(route: Route): Route {
  return {
    ...renumbered(route, 1),
    from: runwayInUse(route.to.airportIcao, 'departure'),
    to: runwayInUse(route.from.airportIcao, 'arrival'),
  };
}

export function bothWays(route: Route): Route[] {
  return [route, returnLegOf(route)];
}

export function sectorKm({ from, to }: Route): number {
  return distanceKm(from, to);
}

export function callsignOf({ fleet, flightNumber }: Route, registration: string): string {
  return flightNumber === null ? registration.replace('-', '') : `${fleet.operator}${flightNumber}`;
}
