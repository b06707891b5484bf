import { KM_PER_DEG, RAD_PER_DEG, wrapDeg, type LatLon } from '@oddtrack/shared';
import type { Size } from '../../lib/boxes';
import { latAt, northingOf } from './mercator';
import type { MapFrame } from './scene';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Any closer, and a lone point would have no surroundings. */
const MIN_WIDTH_KM = 14;
/** A native map reads a whole turn as no width at all. */
const MAX_WIDTH_DEG = 355;
/** The room that is kept when insets would use up the view. */
const MIN_ROOM = 40;

/** The closest frame that shows every point clear of the insets, the short way round the world. */
export function frameAround(points: LatLon[], view: Size, insets: Insets): MapFrame {
  if (points.length === 0) return frameCentredOn({ lat: 0, lon: 0 }, MAX_WIDTH_DEG, view, insets);
  const { west, widthDeg } = narrowestLonRange(points);
  const north = northingOf(points.reduce((most, { lat }) => Math.max(most, lat), -90));
  const south = northingOf(points.reduce((least, { lat }) => Math.min(least, lat), 90));
  const middle = { lat: latAt((north + south) / 2), lon: west + widthDeg / 2 };
  const degPerPoint = Math.max(
    widthDeg / Math.max(MIN_ROOM, view.width - insets.left - insets.right),
    (north - south) / Math.max(MIN_ROOM, view.height - insets.top - insets.bottom),
  );
  const minWidthDeg = MIN_WIDTH_KM / KM_PER_DEG / Math.cos(middle.lat * RAD_PER_DEG);
  const lonSpanDeg = Math.min(MAX_WIDTH_DEG, Math.max(minWidthDeg, degPerPoint * view.width));
  return frameCentredOn(middle, lonSpanDeg, view, insets);
}

/** The frame of a given width that has `point` midway between the insets. */
export function frameCentredOn(point: LatLon, lonSpanDeg: number, view: Size, insets: Insets): MapFrame {
  const degPerPoint = lonSpanDeg / Math.max(1, view.width);
  const northing = northingOf(point.lat) + ((insets.top - insets.bottom) / 2) * degPerPoint;
  const halfHeight = (view.height / 2) * degPerPoint;
  return {
    centre: {
      lat: latAt(northing),
      lon: wrapDeg(point.lon + ((insets.right - insets.left) / 2) * degPerPoint),
    },
    latSpanDeg: latAt(northing + halfHeight) - latAt(northing - halfHeight),
    lonSpanDeg,
  };
}

export function isInFrame(point: LatLon, frame: MapFrame, view: Size, insets: Insets): boolean {
  const pointsPerDeg = view.width / frame.lonSpanDeg;
  const x = view.width / 2 + wrapDeg(point.lon - frame.centre.lon) * pointsPerDeg;
  const y = view.height / 2 - (northingOf(point.lat) - northingOf(frame.centre.lat)) * pointsPerDeg;
  return (
    x >= insets.left && x <= view.width - insets.right && y >= insets.top && y <= view.height - insets.bottom
  );
}

/** The points' longitudes leave one widest stretch of the world empty. The range is all the rest. */
function narrowestLonRange(points: LatLon[]): { west: number; widthDeg: number } {
  const lons = Float64Array.from(points, ({ lon }) => lon).sort();
  let previous = (lons[lons.length - 1] ?? 0) - 360;
  let range = { west: 0, widthDeg: Infinity };
  for (const lon of lons) {
    const widthDeg = 360 - (lon - previous);
    if (widthDeg < range.widthDeg) range = { west: lon, widthDeg };
    previous = lon;
  }
  return range;
}
