import { describe, expect, it } from 'vitest';
import { DAY_S } from '@oddtrack/shared';
import { confirmedOf } from '../test-utils/detect';
import { departing, START_S, type Setup } from '../test-utils/pilot';

/** One leg a day from Manchester. Null is a leg lost on the way. */
const daily = (destinations: (string | null)[], setup: Setup = {}) =>
  destinations.map((icao, day) => {
    const pilot = departing('EGCC', { t: START_S + day * DAY_S, ...setup });
    return icao ? pilot.landAt(icao, 21_000) : pilot;
  });
const diversions = (...destinations: (string | null)[]) => confirmedOf('diversion', ...daily(destinations));

describe('diversion', () => {
  it('names where the flight landed, and the legs that it is judged by', () => {
    expect(diversions('EGLL', 'EGLL', 'EGLL', 'EGBB')).toMatchObject([
      {
        headline: 'Landed at Birmingham instead of Heathrow',
        airportIcao: 'EGBB',
        facts: { usualLegs: 3, knownLegs: 3 },
      },
    ]);
  });

  it('needs more than 30 km: Farnborough is 31 km from Heathrow, and Biggin Hill 25 from Gatwick', () => {
    expect(diversions('EGLL', 'EGLL', 'EGLL', 'EGLF')).toHaveLength(1);
    expect(diversions('EGKK', 'EGKK', 'EGKK', 'EGKB')).toEqual([]);
  });

  it('needs three earlier legs', () => {
    expect(diversions('EGLL', 'EGLL', 'EGBB')).toEqual([]);
  });

  it('needs 80% of the legs to agree', () => {
    expect(diversions('EGNX', 'EGLL', 'EGLL', 'EGLL', 'EGLL', 'EGBB')).toMatchObject([
      { facts: { usualLegs: 4, knownLegs: 5 } },
    ]);
    expect(diversions('EGNX', 'EGLL', 'EGLL', 'EGLL', 'EGBB')).toEqual([]);
  });

  it('counts a lost leg against the route only if it was coming down somewhere else', () => {
    const usual = daily(['EGLL', 'EGLL', 'EGLL']);
    const on = (day: number) => departing('EGCC', { t: START_S + day * DAY_S });
    const after = (lost) => confirmedOf('diversion', ...usual, lost, on(4).landAt('EGBB'));
    expect(after(on(3))).toHaveLength(1);
    expect(after(on(3).approach('EGLL', 3_000))).toHaveLength(1);
    expect(after(on(3).approach('EGBB', 3_000))).toEqual([]);
  });

  it('forgets legs after 30 days', () => {
    const after = (days: number) => departing('EGCC', { t: START_S + days * DAY_S }).landAt('EGBB');
    expect(confirmedOf('diversion', ...daily(['EGLL', 'EGLL', 'EGLL']), after(29))).toHaveLength(1);
    expect(confirmedOf('diversion', ...daily(['EGLL', 'EGLL', 'EGLL']), after(31))).toEqual([]);
  });

  it('leaves a landing back at the origin to the return rule', () => {
    expect(diversions('EGLL', 'EGLL', 'EGLL', 'EGCC')).toEqual([]);
  });

  it('learns each sector of a callsign by itself', () => {
    const onward = [0, 1, 2, 3].map((day) =>
      departing('EGBB', { t: START_S + day * DAY_S + 7_200 }).landAt('EGLL'),
    );
    expect(confirmedOf('diversion', ...daily(['EGBB', 'EGBB', 'EGBB', 'EGBB']), ...onward)).toEqual([]);
  });

  it.each([
    [{ callsign: 'SHUTTLE1' }, 1],
    [{ callsign: 'GABCD', registration: 'G-ABCD' }, 0],
    [{ callsign: 'EJA123', typeCode: 'C56X' }, 0],
  ])('learns from any callsign that does not follow the airframe: %o', (setup, count) => {
    expect(confirmedOf('diversion', ...daily(['EGNX', 'EGNX', 'EGNX', 'EGBB'], setup))).toHaveLength(count);
  });
});
