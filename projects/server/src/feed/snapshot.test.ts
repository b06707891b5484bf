import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseSnapshot } from './snapshot';

const NOW = 1_800_000_000;
const ROW = {
  hex: '4007f2',
  type: 'adsb_icao',
  flight: 'BAW12   ',
  r: 'G-ABCD',
  t: 'B772',
  alt_baro: 35000,
  alt_geom: 35400,
  gs: 480.5,
  track: 271.2,
  baro_rate: -64,
  geom_rate: 128,
  squawk: '2041',
  category: 'A5',
  nav_qnh: 1013.6,
  lat: 51.5,
  lon: -0.25,
  seen_pos: 2.46,
  seen: 0.5,
  mlat: [],
  tisb: [],
};
const parseRows = (...aircraft) => parseSnapshot({ now: NOW, aircraft }, 'feed');
const reportOf = (changes) => parseRows({ ...ROW, ...changes }).reports[0];

describe('envelopes', () => {
  it.each([
    ['aircraft.json', { now: NOW + 0.5, messages: 1, aircraft: [ROW] }],
    ['re-api', { now: NOW + 0.501, resultCount: 1, ptime: 2, aircraft: [ROW] }],
    ['v2', { now: NOW * 1000 + 500, msg: 'No error', total: 1, ac: [ROW] }],
  ])('reads %s', (_, json) => {
    expect(parseSnapshot(json, 'feed')).toMatchObject({
      nowS: NOW + 0.5,
      reports: [{ t: NOW - 2 }],
      skippedRows: 0,
    });
  });

  it('accepts an empty sky', () => {
    expect(parseSnapshot({ now: NOW, ac: [] }, 'feed')).toEqual({ nowS: NOW, reports: [], skippedRows: 0 });
  });

  it.each([
    [null, 'not a JSON object'],
    ['<html>', 'not a JSON object'],
    [{ error: 'Access denied' }, '"now" is missing'],
    [{ now: 12, ac: [] }, '"now" is not a time'],
    [{ now: NOW }, 'no "aircraft" or "ac" list'],
    [{ now: NOW, ac: null }, '"ac" is missing or not a list'],
  ])('refuses %j', (json, cause) => {
    expect(() => parseSnapshot(json, 'feed')).toThrow(cause);
  });
});

describe('rows', () => {
  it('reads every field, and not the owner', () => {
    expect(reportOf({ ownOp: 'A private owner' })).toEqual({
      icao24: '4007f2',
      t: NOW - 2.5,
      heardAt: NOW - 0.5,
      lat: 51.5,
      lon: -0.25,
      altFt: 35000,
      altIsGeometric: false,
      onGround: false,
      gsKt: 480.5,
      trackDeg: 271.2,
      vsFpm: -64,
      qnhHpa: 1013.6,
      squawk: '2041',
      callsign: 'BAW12',
      emitter: 'A5',
      positionSource: 'adsb',
      gpsLost: false,
      registration: 'G-ABCD',
      typeCode: 'B772',
      flaggedMilitary: false,
      sourceId: 'feed',
    });
  });

  it.each([
    [
      { alt_baro: 'ground', track: undefined, true_heading: 90 },
      { onGround: true, altFt: null, trackDeg: 90 },
    ],
    [
      { alt_baro: 75, ground: true },
      { onGround: true, altFt: null, altIsGeometric: false },
    ],
    [
      { alt_baro: undefined, baro_rate: undefined },
      { altFt: 35400, altIsGeometric: true, vsFpm: 128 },
    ],
    [
      { alt_baro: 0, gs: 0, track: 0, lat: 0, lon: 0 },
      { altFt: 0, gsKt: 0, trackDeg: 0, lat: 0, lon: 0 },
    ],
    [{ track: undefined, calc_track: 12, true_heading: 90 }, { trackDeg: 12 }],
    [
      { seen: 0.1, seen_pos: 0 },
      { t: NOW, heardAt: NOW },
    ],
    [
      { type: 'adsc', seen_pos: 1900 },
      { t: NOW - 1900, positionSource: 'other' },
    ],
    [{ mlat: ['gs'] }, { positionSource: 'adsb' }],
    [{ mlat: ['lat', 'lon'] }, { positionSource: 'mlat' }],
    [
      { hex: '~2A00F1', type: 'tisb_trackfile' },
      { icao24: '~2a00f1', positionSource: 'tisb' },
    ],
    [
      { dbFlags: 9, gpsOkBefore: NOW - 60 },
      { flaggedMilitary: true, gpsLost: true },
    ],
    [
      { dbFlags: 8, r: '54+31', t: 'P8 ?' },
      { flaggedMilitary: false, registration: '54+31', typeCode: 'P8' },
    ],
    [
      { gs: -1, track: 400, squawk: '7800', r: 'X'.repeat(99) },
      { gsKt: null, trackDeg: null, squawk: null, registration: null },
    ],
  ])('reads %j', (changes, expected) => {
    expect(reportOf(changes)).toMatchObject(expected);
  });

  it.each(['@@@@@@@@', '        ', '00000000', 'N       ', 'FARTOOLONG', '<b>x</b>', 12])(
    'drops the callsign %j',
    (flight) => {
      expect(reportOf({ flight }).callsign).toBeNull();
    },
  );

  it('takes no expired or guessed position', () => {
    const row = {
      hex: 'abcdef',
      squawk: '7700',
      seen: 3,
      rr_lat: 50,
      rr_lon: 8,
      lastPosition: { lat: 50, lon: 8, seen_pos: 90 },
    };
    expect(parseRows(row).reports).toMatchObject([{ lat: null, lon: null, t: NOW - 3, squawk: '7700' }]);
  });

  it.each([
    { hex: 'xyz' },
    { hex: 123456 },
    { lat: 91 },
    { lon: '8' },
    { lon: undefined },
    { seen_pos: -5 },
    { seen_pos: 1e7 },
    { seen: 'now' },
  ])('skips a row with %j and keeps the rest', (changes) => {
    expect(parseRows({ ...ROW, ...changes }, null, ROW)).toMatchObject({
      reports: [reportOf({})],
      skippedRows: 2,
    });
  });

  it('gives only bounded values, whatever a row holds', () => {
    const changes = fc.dictionary(
      fc.constantFrom(...Object.keys(ROW)),
      fc.oneof(fc.jsonValue(), fc.double(), fc.string({ maxLength: 40 })),
      { maxKeys: 3 },
    );
    fc.assert(
      fc.property(fc.array(changes), (rows) => {
        const { reports, skippedRows } = parseRows(...rows.map((row) => ({ ...ROW, ...row })));
        expect(reports.length + skippedRows).toBe(rows.length);
        for (const report of reports) {
          expect(report.t <= report.heardAt && report.heardAt <= NOW).toBe(true);
          expect(report.lat === null).toBe(report.lon === null);
          const isSound = (value) =>
            value === null ||
            typeof value === 'boolean' ||
            Number.isFinite(value) ||
            (typeof value === 'string' && value.length <= 16);
          expect(Object.values(report).filter((value) => !isSound(value))).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
