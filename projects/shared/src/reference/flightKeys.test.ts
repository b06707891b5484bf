import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allAirlines } from './airlines';
import { searchKeysOfFlight, searchKeysOfQuery } from './flightKeys';
import { looksLikeFlightNumber } from './flightNumbers';

function finds(query, { icao24 = '06a123', callsign = null, registration = null }) {
  const keys = searchKeysOfFlight({ icao24, callsign, aircraft: { registration } });
  return searchKeysOfQuery(query).some((key) => keys.includes(key));
}

it.each([
  [
    { callsign: 'BAW123' },
    ['ba 0123', 'BA123', 'BAW123', 'baw-123', 'ＢＡ１２３'],
    ['BA12', 'BA1230', '123'],
  ],
  [{ callsign: 'BAW0123' }, ['ba 0123', 'BA123', 'BAW123'], []],
  [{ registration: 'A7-BFS' }, ['A7-BFS', 'a7bfs', 'A7 BFS', 'A7–BFS'], ['A7-BF']],
  [{ callsign: 'GABCD' }, ['G-ABCD'], []],
  [{ callsign: 'EJU8001' }, ['U2 8001', 'EC8001'], ['EZY8001']],
  [{ callsign: 'GEC8160' }, ['LH8160'], []],
  [{ callsign: 'SKW5432' }, ['UA5432'], []],
  [{ callsign: 'SKW12' }, ['OO12'], ['UA12']],
  [{ icao24: 'aca123' }, ['ACA123', 'aca123'], ['AC123']],
])('finds %j by %j and not by %j', (flight, hits, misses) => {
  expect([...hits, ...misses].filter((query) => finds(query, flight))).toEqual(hits);
});

it('reaches every airline by each of its codes', () => {
  const missed = allAirlines().filter(({ icao, iata, ticketCodes }) =>
    [iata ?? icao, ...ticketCodes].some((code) => !finds(`${code} 1234`, { callsign: `${icao}1234` })),
  );
  expect(missed).toEqual([]);
});

it('gives at most ten short, distinct keys for any text', () => {
  expect(searchKeysOfQuery(' - ')).toEqual([]);
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^(AA|LA|U2) ?\d{1,6}$/)),
      (query) => {
        const keys = searchKeysOfQuery(query);
        expect(keys.length).toBeLessThanOrEqual(10);
        expect([...new Set(keys)].filter((key) => /^#?\w{1,16}$/.test(key))).toEqual(keys);
      },
    ),
    { seed: 7 },
  );
});

it('tells flight numbers from registrations', () => {
  const numbers = ['BA123', 'ba 0123', 'U2 8001', '6E204', 'BAW123'];
  expect(
    [...numbers, 'A7-BFS', 'G-ABCD', 'N12345', 'N123AB', 'HL8009', 'B-1234', '1234', ''].filter(
      looksLikeFlightNumber,
    ),
  ).toEqual(numbers);
});
