import { describe, expect, it } from 'vitest';
import { distanceKm } from '../lib/geo';
import { airportCode, CONTINENTS, latLonSchema } from '../models/primitives';
import { airportLabel, allAirports, findAirport } from './airports';
import { countryName } from './countries';
import { airportsNear } from './nearby';
import { runwayEndsOf } from './runways';

describe('airports', () => {
  it.each([
    [
      'EGLL',
      {
        iata: 'LHR',
        shortName: 'Heathrow',
        city: 'London',
        size: 'large',
        hasScheduledService: true,
        countryCode: 'GB',
        timeZone: 'Europe/London',
      },
    ],
    ['KDEN', { shortName: 'Denver', elevationFt: 5431 }],
    ['YSSY', { city: 'Sydney', continent: 'OC' }],
    ['SPJC', { shortName: 'Lima' }],
    ['KMSN', { shortName: 'Madison' }],
    ['LFPO', { shortName: 'Paris Orly', city: 'Paris' }],
    ['EGUL', { shortName: 'RAF Lakenheath', hasScheduledService: false }],
    ['EGLM', { shortName: 'White Waltham', iata: null, size: 'small' }],
    ['ZGOW', { iata: 'SWA', hasScheduledService: true }],
    ['UUEE', { continent: 'EU' }],
    ['UHWW', { continent: 'AS' }],
    ['OBBI', { timeZone: 'Asia/Bahrain' }],
    ['ZWWW', { timeZone: 'Asia/Shanghai' }],
  ])('knows %s', (icao, expected) => {
    expect(findAirport(icao)).toMatchObject(expected);
  });

  it('finds nothing under an unknown code', () => {
    expect(['', 'EGL', 'constructor'].map(findAirport)).toEqual([undefined, undefined, undefined]);
  });

  it('labels an airport', () => {
    expect(airportLabel(findAirport('EINN'))).toEqual({ icao: 'EINN', iata: 'SNN', shortName: 'Shannon' });
  });

  it('holds only sound, distinct rows', () => {
    const isSound = (airport) =>
      findAirport(airport.icao) === airport &&
      airportCode.safeParse(airport.icao).success &&
      latLonSchema.safeParse(airport).success &&
      airport.shortName.length > 1 &&
      Number.isFinite(airport.elevationFt) &&
      CONTINENTS.includes(airport.continent) &&
      countryName(airport.countryCode) !== airport.countryCode;
    expect(allAirports().filter((airport) => !isSound(airport))).toEqual([]);
    for (const timeZone of new Set(allAirports().map((airport) => airport.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });
});

describe('airportsNear', () => {
  it.each([
    { lat: 51.5, lon: -0.1 },
    { lat: -17, lon: 179.9 },
  ])('agrees with a search of every airport around %j', (point) => {
    const expected = allAirports()
      .filter((airport) => distanceKm(point, airport) <= 200)
      .sort((a, b) => distanceKm(point, a) - distanceKm(point, b));
    expect(expected.length).toBeGreaterThan(3);
    expect(airportsNear(point, 200)).toEqual(expected);
  });

  it('filters before it limits', () => {
    const found = airportsNear(findAirport('EGLM'), 100, ({ size }) => size === 'large', 1);
    expect(found).toEqual([findAirport('EGLL')]);
  });
});

describe('runwayEndsOf', () => {
  it('puts a displaced threshold down the runway', () => {
    const ends = Object.fromEntries(runwayEndsOf(findAirport('EGLL')).map((end) => [end.ident, end]));
    expect(Object.keys(ends).sort()).toEqual(['09L', '09R', '27L', '27R']);
    expect(ends['09L'].headingDeg).toBeCloseTo(89.7, 0);
    expect(ends['27R'].lengthKm).toBeCloseTo(3.9, 1);
    expect(distanceKm(ends['09L'], ends['27R'])).toBeCloseTo(3.6, 1);
  });

  it('is empty where runways are unknown', () => {
    expect(runwayEndsOf(findAirport('ZUTF'))).toEqual([]);
  });

  it('keeps every end at its airport', () => {
    const strays = allAirports().flatMap((airport) =>
      runwayEndsOf(airport).filter(
        (end) =>
          !(
            distanceKm(end, airport) < 11 &&
            Math.abs(end.elevationFt - airport.elevationFt) <= 300 &&
            end.headingDeg >= 0 &&
            end.headingDeg < 360 &&
            end.lengthKm > 0
          ),
      ),
    );
    expect(strays).toEqual([]);
  });
});
