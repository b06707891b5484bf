import { once } from '../lib/once';
import type { Airport, AirportLabel } from '../models/airport';
import type { Continent } from '../models/primitives';
import airportRows from './data/airports.json';
import regionRows from './data/regions.json';
import { cellsOf, indexByFirstCell } from './packedRows';

const SIZES: Record<string, Airport['size']> = { L: 'large', M: 'medium' };

const unpacked = new Map<string, Airport>();

/** Unpacks each row once, so that airports can be compared by identity. */
function airportOf(row: string): Airport {
  const known = unpacked.get(row);
  if (known) return known;
  const [icao = '', iata, name = '', shortName = '', city, traits = '', lat, lon, elevationFt, region] =
    cellsOf(row);
  const [countryCode = '', continent, timeZone = ''] = cellsOf(regionRows[Number(region)] ?? '');
  const airport: Airport = {
    icao,
    iata: iata || null,
    name,
    shortName,
    city: city === '=' ? shortName : city || null,
    size: SIZES[traits.charAt(0)] ?? 'small',
    hasScheduledService: traits.endsWith('+'),
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: Number(elevationFt),
    countryCode,
    continent: continent as Continent,
    timeZone,
  };
  unpacked.set(row, airport);
  return airport;
}

const rowsByIcao = once(() => indexByFirstCell(airportRows));

/** The most important first. */
export const allAirports = once((): readonly Airport[] => airportRows.map(airportOf));

export function findAirport(icao: string): Airport | undefined {
  const row = rowsByIcao().get(icao);
  return row === undefined ? undefined : airportOf(row);
}

export function airportLabel({ icao, iata, shortName }: AirportLabel): AirportLabel {
  return { icao, iata, shortName };
}
