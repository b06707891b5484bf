import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { LatLon } from '../models/primitives';

/** Gives a function that lists the points within a radius, nearest first. */
export function indexPoints<T extends LatLon>(points: readonly T[]) {
  const tree = new KDBush(points.length, 16);
  for (const { lon, lat } of points) tree.add(lon, lat);
  tree.finish();
  const pointAt = (index: number) => points[index] as T;
  return ({ lat, lon }: LatLon, radiusKm: number, accept?: (point: T) => boolean, limit?: number): T[] =>
    around(tree, lon, lat, limit, radiusKm, accept && ((index) => accept(pointAt(index)))).map(pointAt);
}
