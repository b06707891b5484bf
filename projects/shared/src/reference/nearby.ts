import { once } from '../lib/once';
import type { Airport } from '../models/airport';
import type { LatLon } from '../models/primitives';
import { allAirports } from './airports';
import { indexPoints } from './pointIndex';

const airportIndex = once(() => indexPoints(allAirports()));

/** Nearest first, measured to each airport's reference point. */
export function airportsNear(
  point: LatLon,
  radiusKm: number,
  accept?: (airport: Airport) => boolean,
  limit?: number,
): Airport[] {
  return airportIndex()(point, radiusKm, accept, limit);
}
