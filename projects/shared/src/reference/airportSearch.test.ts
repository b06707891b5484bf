import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allAirports } from './airports';
import { searchAirports } from './airportSearch';

const codesFor = (query, limit) => searchAirports(query, limit).map(({ iata }) => iata);

it.each([
  ['lhr', 'LHR'],
  [' EGLL ', 'LHR'],
  ['heath', 'LHR'],
  ['heatrow', 'LHR'],
  ['frankfrut', 'FRA'],
  ['London Heathrow Airp', 'LHR'],
  ['london uk', 'LHR'],
  ['sao paulo', 'GRU'],
  ['São Paulo', 'GRU'],
  ['tromso', 'TOS'],
  ['lodz', 'LCJ'],
  ['O’Hare', 'ORD'],
  ['o hare', 'ORD'],
  ['saint louis', 'STL'],
  ['munchen', 'MUC'],
  ['charles de gaulle', 'CDG'],
  ['sydney', 'SYD'],
  ['san', 'SAN'],
  ['san f', 'SFO'],
])('gives %j %s first', (query, iata) => {
  expect(codesFor(query, 1)).toEqual([iata]);
});

it('lists a city’s own airports before its namesakes', () => {
  expect(codesFor('london', 5)).toEqual(['LHR', 'LGW', 'STN', 'LTN', 'LCY']);
  expect(codesFor('new york', 3)).toEqual(['JFK', 'EWR', 'LGA']);
});

it.each(['', '  ', '.*', 'qqqqzzzz', 'x'.repeat(100_000)])('finds nothing for junk (%#)', (query) => {
  expect(searchAirports(query)).toEqual([]);
});

it('stops at twenty by default', () => {
  expect(searchAirports('s')).toHaveLength(20);
});

it('finds any airport first by its IATA code', () => {
  fc.assert(
    fc.property(fc.constantFrom(...allAirports().filter(({ iata }) => iata)), (airport) => {
      expect(searchAirports(airport.iata)[0]).toBe(airport);
    }),
    { seed: 4 },
  );
});

it('takes any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (a, b) => searchAirports(a + b, 5).length <= 5),
    { seed: 5 },
  );
});
