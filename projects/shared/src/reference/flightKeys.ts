import type { Flight } from '../models/flight';
import { allAirlines, type Airline } from './airlines';
import { compactCode, parseFlightNumber } from './flightNumbers';

const MAX_QUERY_KEYS = 10;
const MAX_CODE_LENGTH = 16;

/** Callsigns and registrations share one kind of key, since private flights use one as the other. */
const keyOfCode = (code: string) => compactCode(code).replace(/^([A-Z]{3})0+(?=\d)/, '$1');
/** Marked, or the address aca123 would answer for flight AC123. */
const keyOfAddress = (icao24: string) => `#${icao24.toLowerCase()}`;

/** A query finds a flight when their keys share one. */
export function searchKeysOfFlight({ icao24, callsign, aircraft }: Flight): string[] {
  const keys = [keyOfCode(callsign ?? ''), keyOfCode(aircraft.registration ?? ''), keyOfAddress(icao24)];
  return [...new Set(keys)].filter(Boolean);
}

/** Reads a query as a callsign, a registration, an address and a flight number, wherever it could be one. */
export function searchKeysOfQuery(query: string): string[] {
  const code = compactCode(query);
  if (code === '' || code.length > MAX_CODE_LENGTH) return [];
  const keys = [keyOfCode(code)];
  if (/^[0-9A-F]{6}$/.test(code)) keys.push(keyOfAddress(code));
  const flightNumber = parseFlightNumber(code);
  if (flightNumber) {
    const operators = allAirlines().filter((airline) =>
      mayOperate(airline, flightNumber.iata, flightNumber.number),
    );
    keys.push(...operators.map(({ icao }) => icao + flightNumber.number));
  }
  return keys.slice(0, MAX_QUERY_KEYS);
}

function mayOperate({ iata: ownCode, ticketCodes }: Airline, iata: string, number: string): boolean {
  // A regional that flies for several brands gets only four-digit numbers from them.
  return ownCode === iata || (ticketCodes.includes(iata) && (ticketCodes.length === 1 || number.length >= 4));
}
