import { once } from '../lib/once';
import type { LatLon } from '../models/primitives';
import townRows from './data/towns.json';
import { cellsOf } from './packedRows';

interface Town extends LatLon {
  name: string;
  countryCode: string;
  /** How far it lends its name, which grows with its population. */
  reachKm: number;
}

/** The towns by which people would describe a position, largest first. */
export const allTowns = once((): readonly Town[] =>
  townRows.map(cellsOf).map(([name = '', countryCode = '', lat, lon, reachKm]) => ({
    name,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    reachKm: Number(reachKm),
  })),
);
