import { once } from '../lib/once';
import { rowsOf } from './packedRows';
import { AFRICA_MIDDLE_EAST_AIRLINES } from './tables/africaMiddleEastAirlines';
import { AMERICAS_AIRLINES } from './tables/americasAirlines';
import { ASIA_PACIFIC_AIRLINES } from './tables/asiaPacificAirlines';
import { BUSINESS_OPERATORS } from './tables/businessOperators';
import { CARGO_AIRLINES } from './tables/cargoAirlines';
import { EUROPE_AIRLINES } from './tables/europeAirlines';
import { MILITARY_OPERATORS } from './tables/militaryOperators';
import { OTHER_OPERATORS } from './tables/otherOperators';

export interface Airline {
  icao: string;
  iata: string | null;
  name: string;
  countryCode: string;
  kind: 'passenger' | 'cargo' | 'business' | 'military' | 'other';
  /** The IATA codes on its tickets: its own, or those of the brands that it flies for. */
  ticketCodes: string[];
}

const TABLES: [Airline['kind'], string][] = [
  ['passenger', AMERICAS_AIRLINES],
  ['passenger', EUROPE_AIRLINES],
  ['passenger', AFRICA_MIDDLE_EAST_AIRLINES],
  ['passenger', ASIA_PACIFIC_AIRLINES],
  ['cargo', CARGO_AIRLINES],
  ['business', BUSINESS_OPERATORS],
  ['military', MILITARY_OPERATORS],
  ['other', OTHER_OPERATORS],
];

export const allAirlines = once((): readonly Airline[] =>
  TABLES.flatMap(([kind, table]) =>
    rowsOf(table).map(([icao = '', iata, name = '', countryCode = '', soldAs = iata]) => ({
      icao,
      iata: iata || null,
      name,
      countryCode,
      kind,
      ticketCodes: soldAs ? soldAs.split(' ') : [],
    })),
  ),
);

const airlinesByIcao = once(() => new Map(allAirlines().map((airline) => [airline.icao, airline])));

export function findAirline(icao: string): Airline | undefined {
  return airlinesByIcao().get(icao);
}
