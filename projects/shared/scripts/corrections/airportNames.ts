import { readFileSync } from 'node:fs';
import { rowsOf } from '../../src/reference/packedRows';

const [, ...rows] = rowsOf(readFileSync(new URL('airportNames.txt', import.meta.url), 'utf8'));

/** Names for the airports that no rule gets right. A city left out is the same as the short name. */
export const AIRPORT_NAMES = new Map(
  rows.map(([icao = '', shortName = '', city, otherNames]) => [
    icao,
    { shortName, city: city || shortName, otherNames },
  ]),
);
