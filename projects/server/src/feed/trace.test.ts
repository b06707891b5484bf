import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseTrace } from './trace';

const START = 1_800_000_000;
const DAY = 86_400;
const parseRows = (...trace) => parseTrace({ icao: 'abc123', timestamp: START, trace }, 'archive');
const row = (offsetS, details = null) => [offsetS, 50, 8, 30000, 400, 90, 0, 0, details];
const column = (key, ...rows) => parseRows(...rows).map((report) => report[key]);

it('reads the header and every column', () => {
  const details = { flight: 'RCH12   ', squawk: '1234', category: 'A5', nav_qnh: 1002 };
  const trace = [[12.34, 50.5, -8.25, 9000, 250, 181, 0, -640, details, 'mlat', 9200, -700]];
  expect(
    parseTrace({ icao: 'AE07F1', r: '96-0001', t: 'C17', dbFlags: 1, timestamp: START, trace }, 'archive'),
  ).toEqual([
    {
      icao24: 'ae07f1',
      t: START + 12.3,
      heardAt: START + 12.3,
      lat: 50.5,
      lon: -8.25,
      altFt: 9000,
      altIsGeometric: false,
      onGround: false,
      gsKt: 250,
      trackDeg: 181,
      vsFpm: -640,
      qnhHpa: 1002,
      squawk: '1234',
      callsign: 'RCH12',
      emitter: 'A5',
      positionSource: 'mlat',
      gpsLost: false,
      registration: '96-0001',
      typeCode: 'C17',
      flaggedMilitary: true,
      sourceId: 'archive',
    },
  ]);
});

it('tells ground, geometric and missing altitudes apart', () => {
  expect(
    parseRows(
      [0, 1, 1, 'ground', 5, 0, 8],
      [1, 1, 1, 500, 5, 0, 9],
      [2, 1, 1, null, null, null, 0],
      [3, 1, 1, null, 5, 0, 0, null, null, null, 700],
    ),
  ).toMatchObject([
    { onGround: true, altFt: null, altIsGeometric: false },
    { altFt: 500, altIsGeometric: true },
    { onGround: false, altFt: null, gsKt: null },
    { altFt: 700, altIsGeometric: true },
  ]);
});

it('carries details forward until they change', () => {
  const reports = parseRows(
    row(0),
    row(5, { flight: 'AB1', squawk: '1000', category: 'A3', nav_qnh: 990 }),
    row(10),
    row(15, { squawk: '2000' }),
  );
  expect(reports).toMatchObject([
    { callsign: null },
    { callsign: 'AB1' },
    { callsign: 'AB1', squawk: '1000', emitter: 'A3', qnhHpa: 990 },
    { callsign: 'AB1', squawk: '2000' },
  ]);
});

it('never turns one report of an emergency code into two', () => {
  const emergency = { squawk: '7700' };
  expect(
    column('squawk', row(0, { squawk: '1000' }), row(5, emergency), row(10), row(15, emergency)),
  ).toEqual(['1000', '7700', null, '7700']);
});

it('opens the flight after a gap under its own callsign', () => {
  expect(column('callsign', row(0, { flight: 'OUT1' }), row(4000), row(4020, { flight: 'BACK2' }))).toEqual([
    'OUT1',
    'BACK2',
    'BACK2',
  ]);
});

it('keeps a callsign overnight but not for a year, and the crew’s settings for neither', () => {
  expect(
    parseRows(row(0, { flight: 'AB1', squawk: '1000', nav_qnh: 990 }), row(DAY), row(365 * DAY)).slice(1),
  ).toMatchObject([{ callsign: 'AB1', squawk: null, qnhHpa: null }, { callsign: null }]);
});

it('leaves out malformed rows and orders the rest', () => {
  expect(column('t', row(9), null, [], ['1', 2, 3], [1, 95, 3], row(1e15), row(2))).toEqual([
    START + 2,
    START + 9,
  ]);
});

it.each([
  [[], 'not a JSON object'],
  [{ timestamp: START, trace: [] }, '"icao" is not a six-digit hex address'],
  [{ icao: 'abc123', trace: [] }, '"timestamp" is missing'],
  [{ icao: 'abc123', timestamp: START }, '"trace" is missing'],
])('refuses %j', (json, cause) => {
  expect(() => parseTrace(json, 'archive')).toThrow(cause);
});

it('keeps every sound row in time order and invents no emergency, whatever lies between', () => {
  const details = fc.option(fc.record({ squawk: fc.constantFrom('7700', '1200'), flight: fc.string() }));
  const soundRows = fc.array(
    fc.tuple(fc.integer({ min: 0, max: DAY }), details).map(([offsetS, stated]) => row(offsetS, stated)),
  );
  const junk = fc.array(fc.jsonValue().filter((value) => typeof value?.[0] !== 'number'));
  fc.assert(
    fc.property(soundRows, junk, (rows, others) => {
      const reports = parseRows(...others, ...rows);
      expect(reports.map(({ t }) => t - START)).toEqual(
        rows.map(([offsetS]) => offsetS).sort((a, b) => a - b),
      );
      expect(reports.filter(({ squawk }) => squawk === '7700')).toHaveLength(
        rows.filter((cells) => cells[8]?.squawk === '7700').length,
      );
    }),
    { seed: 2 },
  );
});
