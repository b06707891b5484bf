import { northingOf } from '@oddtrack/app/src/components/map/mercator';
import { KM_PER_DEG, RAD_PER_DEG, wrapDeg, type LatLon } from '@oddtrack/shared';
import type { Map as Leaflet } from 'leaflet';
import type { MapColors } from './mapColors';

/** The width of the whole world at zoom 0. */
export const WORLD_PX = 256;
const OFF_EDGE_PX = 150;

/** A cleared canvas that matches the map's view, with what it takes to place things on it. */
export function chartOf(map: Leaflet, pen: CanvasRenderingContext2D, colors: MapColors) {
  const { x: width, y: height } = map.getSize();
  const centre = map.getCenter();
  const pxPerDeg = (WORLD_PX * 2 ** map.getZoom()) / 360;
  const west = centre.lng - width / 2 / pxPerDeg;
  const north = northingOf(centre.lat) + height / 2 / pxPerDeg;

  pen.canvas.width = width * devicePixelRatio;
  pen.canvas.height = height * devicePixelRatio;
  pen.scale(devicePixelRatio, devicePixelRatio);

  const xOf = (lon: number) => width / 2 + wrapDeg(lon - centre.lng) * pxPerDeg;
  const yOf = (lat: number) => (north - northingOf(lat)) * pxPerDeg;
  const isAlong = (px: number, size: number) => px > -OFF_EDGE_PX && px < size + OFF_EDGE_PX;

  return {
    pen,
    colors,
    width,
    height,
    pxPerDeg,
    pxPerKm: pxPerDeg / KM_PER_DEG / Math.cos(centre.lat * RAD_PER_DEG),
    /** In degrees of longitude, unwrapped, and in northing. */
    edges: { west, east: west + width / pxPerDeg, north, south: north - height / pxPerDeg },
    xOf,
    yOf,
    isNear: ({ lat, lon }: LatLon) => isAlong(xOf(lon), width) && isAlong(yOf(lat), height),
  };
}
export type Chart = ReturnType<typeof chartOf>;
