import { once } from '../lib/once';
import type { Airport } from '../models/airport';
import type { LatLon } from '../models/primitives';
import runwayRows from './data/runways.json';
import { cellsOf, indexByFirstCell } from './packedRows';

/** One direction of a runway, placed at its landing threshold. */
export interface RunwayEnd extends LatLon {
  ident: string;
  /** True, not magnetic. */
  headingDeg: number;
  elevationFt: number;
  /** From the threshold to the far end. */
  lengthKm: number;
}

const rowsByIcao = once(() => indexByFirstCell(runwayRows));
const unpacked = new Map<string, RunwayEnd[]>();

/** Empty when the airport's runways are unknown. */
export function runwayEndsOf({ icao }: Pick<Airport, 'icao'>): readonly RunwayEnd[] {
  let ends = unpacked.get(icao);
  if (!ends) {
    ends = cellsOf(rowsByIcao().get(icao) ?? '')
      .slice(1)
      .map(runwayEndOf);
    unpacked.set(icao, ends);
  }
  return ends;
}

function runwayEndOf(cell: string): RunwayEnd {
  const [ident = '', lat, lon, headingDeg, elevationFt, lengthKm] = cell.split(' ');
  return {
    ident,
    lat: Number(lat),
    lon: Number(lon),
    headingDeg: Number(headingDeg),
    elevationFt: Number(elevationFt),
    lengthKm: Number(lengthKm),
  };
}
