import { describe, expect, it } from 'vitest';
import { countryOfRegistry, isMilitaryAddress } from './addresses';
import { allAirlines } from './airlines';
import { countryName } from './countries';
import { identifyAircraft } from './identify';

const identify = (known) =>
  identifyAircraft({
    icao24: 'a12345',
    registration: null,
    typeCode: null,
    callsign: null,
    emitter: null,
    flaggedMilitary: false,
    ...known,
  });

describe('identifyAircraft', () => {
  it('names an airline flight', () => {
    expect(
      identify({ icao24: '4007f2', registration: 'G-ABCD', typeCode: 'B772', callsign: 'BAW012' }),
    ).toMatchObject({
      aircraft: {
        typeName: 'Boeing 777-200',
        category: 'airliner',
        silhouette: 'widebody',
        operator: 'British Airways',
        countryOfRegistry: 'GB',
      },
      flightNumber: 'BA12',
      type: { engine: 'jet', airframe: 'plane', widebody: true, light: false },
      military: false,
      onAirlineService: true,
    });
  });

  it.each([
    ['DLH7YA', null],
    ['ENY3401', 'AA3401'],
    ['SKW5432', null],
    ['EJA123', null],
  ])('reads the flight number of %s as %s', (callsign, flightNumber) => {
    expect(identify({ callsign }).flightNumber).toBe(flightNumber);
  });

  it('falls back on codes', () => {
    expect(identify({ typeCode: 'ZZ99', callsign: 'QQQ12', emitter: 'A7' })).toMatchObject({
      aircraft: { typeName: 'ZZ99', operator: 'QQQ', category: 'helicopter' },
      type: undefined,
      onAirlineService: false,
    });
  });

  it.each([
    { callsign: 'N123AB', registration: 'N123AB' },
    { callsign: 'HZA12', registration: 'HZ-A12' },
    { callsign: 'RPC2673' },
    { callsign: 'SKY12', typeCode: 'B407' },
    { callsign: 'SKY12', typeCode: 'C172' },
    { callsign: 'ASH01', flaggedMilitary: true },
    { callsign: 'SAM12', icao24: '4007f2' },
  ])('names no operator for %j', (known) => {
    expect(identify(known)).toMatchObject({
      aircraft: { operator: null },
      flightNumber: null,
      onAirlineService: false,
    });
  });

  it.each([
    [{ typeCode: 'B763', callsign: 'FDX1' }, 'cargo'],
    [{ typeCode: 'C402', callsign: 'KAP1' }, 'airliner'],
    [{ typeCode: 'C402' }, 'general'],
    [{ typeCode: 'GLF6' }, 'bizjet'],
    [{ typeCode: 'H60' }, 'helicopter'],
    [{ typeCode: 'H60', icao24: 'ae1234' }, 'military'],
    [{ typeCode: 'F16' }, 'military'],
    [{}, 'other'],
  ])('files %j under %s', (known, category) => {
    expect(identify(known).aircraft.category).toBe(category);
  });

  it('takes an airliner type for a tanker only when it is military', () => {
    expect(identify({ typeCode: 'A332' }).type.tanker).toBe(false);
    expect(identify({ typeCode: 'A332', icao24: '43c6f3', callsign: 'RRR2301' })).toMatchObject({
      type: { tanker: true },
      aircraft: { operator: 'Royal Air Force' },
    });
  });
});

describe('addresses', () => {
  it.each([
    ['3c6444', null, 'DE'],
    ['899017', 'B-18000', 'TW'],
    ['780a11', 'B-KPA', 'HK'],
    ['780a11', 'B-1234', 'CN'],
    ['424b01', 'M-ABCD', 'IM'],
    ['424001', 'VP-CAA', 'KY'],
    ['44c1e5', 'G-10', 'BE'],
    ['f00001', '9XR-AA', 'RW'],
    ['f00001', 'ZK316', null],
    ['~a12345', null, null],
  ])('registers %s (%s) in %s', (icao24, registration, country) => {
    expect(countryOfRegistry(icao24, registration)).toBe(country);
  });

  it('knows where a military block begins', () => {
    expect(['adf7c7', 'adf7c8', '~ae0000'].map(isMilitaryAddress)).toEqual([false, true, false]);
  });
});

it('lists each operator once, with sound codes', () => {
  expect(new Set(allAirlines().map(({ icao }) => icao)).size).toBe(allAirlines().length);
  const isSound = ({ icao, iata, countryCode }) =>
    /^[A-Z]{3}([A-Z0-9]{2})?$/.test(icao + (iata ?? '')) && countryName(countryCode) !== countryCode;
  expect(allAirlines().filter((airline) => !isSound(airline))).toEqual([]);
});
