import { RAD_PER_DEG } from '@oddtrack/shared';

/** Where the square world of every map ends. */
const MAX_LAT_DEG = 85.0511;

/** How far north of the equator a latitude is drawn, in the width of a degree of longitude. */
export function northingOf(lat: number): number {
  const drawnLat = Math.max(-MAX_LAT_DEG, Math.min(MAX_LAT_DEG, lat));
  return Math.asinh(Math.tan(drawnLat * RAD_PER_DEG)) / RAD_PER_DEG;
}

export function latAt(northing: number): number {
  return Math.atan(Math.sinh(northing * RAD_PER_DEG)) / RAD_PER_DEG;
}
