import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CONTINENTS } from '../models/primitives';
import { countryName } from './countries';
import { locate } from './places';

it.each([
  [43.2, -89.6, 'near Madison', 'US'],
  [40.6, -73.8, 'near New York', 'US'],
  [52.7, -8.9, 'near Limerick', 'IE'],
  [22.3, 114.1, 'near Hong Kong', 'HK'],
  [28.1, -15.4, 'near Las Palmas', 'ES'],
  [45, 34, 'near Simferopol', 'UA'],
  [27, -13.2, 'near Laayoune', 'EH'],
  [35.2, 33.5, 'near Nicosia', 'CY'],
  [33.66, -95.55, 'near Paris, TX', 'US'],
  [39.6, -110.8, 'near Price, UT', 'US'],
  [30.5, 38.2, 'near Tubarjal', 'SA'],
  [-16.9, 133, 'over Australia', 'AU'],
  [-16.9, -20, 'over the South Atlantic', null],
  [65.7, 37, 'over the White Sea', null],
  [72, -40, 'over Greenland', 'GL'],
  [67.5, -150, 'over the United States', 'US'],
  [-89, 10, 'over Antarctica', 'AQ'],
  [50, -30, 'over the North Atlantic', null],
  [56, 3, 'over the North Sea', null],
  [43.5, 31, 'over the Black Sea', null],
  [26, -90, 'over the Gulf of Mexico', null],
  [60, -85, 'over Hudson Bay', null],
  [14, -75, 'over the Caribbean Sea', null],
  [11, -90, 'over the North Pacific', null],
  [40, 180, 'over the North Pacific', null],
  [40, -180, 'over the North Pacific', null],
  [-37, 162, 'over the Tasman Sea', null],
  [-20, 80, 'over the Indian Ocean', null],
  [90, 0, 'over the Arctic Ocean', null],
])('puts %d, %d %s', (lat, lon, words, code) => {
  const { place, countryCode } = locate({ lat, lon });
  expect([`${place.relation} ${place.name}`, countryCode]).toEqual([words, code]);
});

it('measures from a town where a country or an ocean is too vague, and not in a named sea', () => {
  expect(locate({ lat: -23.7, lon: 135.3 }).place.from).toEqual({
    town: 'Alice Springs',
    distanceKm: 140,
    bearingDeg: 90,
  });
  expect(locate({ lat: 38.7, lon: -12 }).place.from).toMatchObject({ town: 'Lisbon', distanceKm: 250 });
  expect(locate({ lat: 56, lon: 3 }).place.from).toBeUndefined();
});

it('has words and a continent for every point on Earth', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const { place, countryCode, continent } = locate({ lat, lon });
      expect(place.name).not.toBe('');
      expect(CONTINENTS).toContain(continent);
      if (countryCode) expect(countryName(countryCode)).not.toBe(countryCode);
      if (lon > -68 && lon < 120) expect(place.name).not.toContain('Pacific');
    }),
    { seed: 6, numRuns: 2000 },
  );
});
