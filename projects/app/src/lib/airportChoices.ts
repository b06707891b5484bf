import { once, type Airport } from '@oddtrack/shared';
import type * as Airports from '@oddtrack/shared/reference/airports';
import type * as AirportSearch from '@oddtrack/shared/reference/airportSearch';

const MAJOR_AIRPORTS = [
  'EGLL',
  'KJFK',
  'KATL',
  'KLAX',
  'EDDF',
  'OMDB',
  'WSSS',
  'RJTT',
  'YSSY',
  'SBGR',
  'FAOR',
];

/* eslint-disable @typescript-eslint/no-require-imports -- an import would load the airport list at start-up */
const list = once(() => require('@oddtrack/shared/reference/airports') as typeof Airports);
const search = once(() => require('@oddtrack/shared/reference/airportSearch') as typeof AirportSearch);
/* eslint-enable @typescript-eslint/no-require-imports */

interface AirportChoices {
  key: 'matches' | 'home' | 'major';
  airports: Airport[];
}

/** What matches the text or, before there is any, the home airport and some large ones. No group is empty. */
export function airportChoices(text: string, homeIcao: string | undefined): AirportChoices[] {
  const lookUp = (icao: string) => list().findAirport(icao) ?? [];
  const groups: AirportChoices[] =
    text.trim() === ''
      ? [
          { key: 'home', airports: (homeIcao ? [homeIcao] : []).flatMap(lookUp) },
          { key: 'major', airports: MAJOR_AIRPORTS.filter((icao) => icao !== homeIcao).flatMap(lookUp) },
        ]
      : [{ key: 'matches', airports: search().searchAirports(text) }];
  return groups.filter(({ airports }) => airports.length > 0);
}
