import type { LatLon } from '../models/primitives';

const EARTH_RADIUS_KM = 6371;
export const KM_PER_NM = 1.852;
export const RAD_PER_DEG = Math.PI / 180;
export const KM_PER_DEG = EARTH_RADIUS_KM * RAD_PER_DEG;

/** Brings a longitude, or a difference between two angles, into [-180, 180). */
export function wrapDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

export function distanceKm(from: LatLon, to: LatLon): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const haversine =
    sinLat * sinLat + Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The great circle's true course as it leaves `from`, in [0, 360). */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const lonStep = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RAD_PER_DEG + 360) % 360;
}

/** The point reached along a great circle. */
export function travel(from: LatLon, courseDeg: number, lengthKm: number): LatLon {
  const arc = lengthKm / EARTH_RADIUS_KM;
  const course = courseDeg * RAD_PER_DEG;
  const lat = from.lat * RAD_PER_DEG;
  const up = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const out = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * Math.sin(arc) * Math.cos(course);
  const east = Math.sin(arc) * Math.sin(course);
  return {
    lat: Math.atan2(up, Math.hypot(out, east)) / RAD_PER_DEG,
    lon: wrapDeg(from.lon + Math.atan2(east, out) / RAD_PER_DEG),
  };
}
