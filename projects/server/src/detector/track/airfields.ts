import { KM_PER_DEG, RAD_PER_DEG, wrapDeg, type Airport, type LatLon } from '@oddtrack/shared';
import { airportsNear } from '@oddtrack/shared/reference/nearby';
import { runwayEndsOf } from '@oddtrack/shared/reference/runways';

/** No airfield is high enough for an aircraft above this to be near its runway. */
export const ABOVE_ALL_AIRFIELDS_FT = 17_000;

/** Low aircraft ask at every sample, so the spatial index is asked only once for each cell of this size. */
const CELL_DEG = 0.25;
/** Stray positions would in time fill in the whole globe, which has a million cells. */
const MAX_CACHED_CELLS = 50_000;
/** Half a cell's diagonal, and a long final approach. */
const CELL_REACH_KM = 42;
/** Aprons lie up to this far from the nearest runway. */
const AIRFIELD_REACH_KM = 3;

/** One direction of a runway, from its threshold. */
export interface Runway extends LatLon {
  /** Null for the stand-in at an airport whose runways are not known. */
  ident: string | null;
  headingDeg: number;
  elevationFt: number;
  lengthKm: number;
}

interface Airfield {
  airport: Airport;
  runways: readonly Runway[];
}

const cells = new Map<number, Airfield[]>();
const NO_AIRFIELDS: Airfield[] = [];

export function airfieldsAround({ lat, lon }: LatLon): Airfield[] {
  const row = Math.round(lat / CELL_DEG);
  const column = Math.round(lon / CELL_DEG);
  const key = row * (720 / CELL_DEG) + column;
  let airfields = cells.get(key);
  if (!airfields) {
    const near = airportsNear({ lat: row * CELL_DEG, lon: column * CELL_DEG }, CELL_REACH_KM);
    airfields =
      near.length === 0 ? NO_AIRFIELDS : near.map((airport) => ({ airport, runways: runwayEndsOf(airport) }));
    if (cells.size >= MAX_CACHED_CELLS) cells.clear();
    cells.set(key, airfields);
  }
  return airfields;
}

/** Where a point lies: past the threshold (negative before it), and to either side of the centre line. */
export function offsetFrom(threshold: LatLon, headingDeg: number, point: LatLon) {
  const northKm = (point.lat - threshold.lat) * KM_PER_DEG;
  const eastKm = wrapDeg(point.lon - threshold.lon) * KM_PER_DEG * Math.cos(threshold.lat * RAD_PER_DEG);
  const sin = Math.sin(headingDeg * RAD_PER_DEG);
  const cos = Math.cos(headingDeg * RAD_PER_DEG);
  return { alongKm: eastKm * sin + northKm * cos, asideKm: Math.abs(eastKm * cos - northKm * sin) };
}

function distanceFromStripKm(threshold: LatLon, headingDeg: number, lengthKm: number, point: LatLon): number {
  const { alongKm, asideKm } = offsetFrom(threshold, headingDeg, point);
  const beyondKm = Math.max(0, -alongKm, alongKm - lengthKm);
  return Math.sqrt(beyondKm * beyondKm + asideKm * asideKm);
}

/** The airport on whose ground a point lies, with the distance to its nearest runway. */
export function airfieldAt(point: LatLon): { airport: Airport; runwayKm: number } | null {
  let nearest: Airport | null = null;
  let nearestKm = AIRFIELD_REACH_KM;
  for (const { airport, runways } of airfieldsAround(point)) {
    let runwayKm = distanceFromStripKm(airport, 0, 0, point);
    for (const runway of runways) {
      runwayKm = Math.min(runwayKm, distanceFromStripKm(runway, runway.headingDeg, runway.lengthKm, point));
    }
    if (runwayKm >= nearestKm) continue;
    nearest = airport;
    nearestKm = runwayKm;
  }
  return nearest && { airport: nearest, runwayKm: nearestKm };
}
