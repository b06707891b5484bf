import { parseSnapshot } from '@oddtrack/server/feed/snapshot';
import { DAY_S, distanceKm, FAMILIES, FEED_PAGE_SIZE, HOUR_S, KM_PER_NM, RULE_IDS } from '@oddtrack/shared';
import { countryOfRegistry } from '@oddtrack/shared/reference/addresses';
import { findAirport } from '@oddtrack/shared/reference/airports';
import { identifyAircraft } from '@oddtrack/shared/reference/identify';
import { describe, expect, test } from 'vitest';
import { airframeOf } from './airframes';
import { fleetOf } from './fleets';
import { snapshotOf } from './readsb';
import { Sky } from './sky';
import { START_S, watch } from './test-utils/watch';

const sky = new Sky({ startS: START_S });
const history = sky.history();
const reports = history.flatMap((batch) => batch.reports);
const live = sky.batchAt(START_S);
const watcher = watch(sky, history);
const events = watcher.events();
const notable = events
  .filter(({ state, routineReason }) => state === 'confirmed' && !routineReason)
  .sort((one, other) => other.confirmedAt - one.confirmedAt);
const within = (ageS) => notable.filter(({ confirmedAt }) => confirmedAt > START_S - ageS);

describe('at the start', () => {
  test('30 days of history stay under half a million positions', () => {
    expect(reports.length).toBeLessThan(500_000);
    expect(START_S - notable.at(-1).confirmedAt).toBeGreaterThan(28 * DAY_S);
  });

  test('the last 48 hours hold more than a page, with every rule', () => {
    expect(within(2 * DAY_S).length).toBeGreaterThan(FEED_PAGE_SIZE);
    expect(new Set(within(2 * DAY_S).map(({ ruleId }) => ruleId))).toEqual(new Set(RULE_IDS));
    expect(new Set(within(HOUR_S).map(({ family }) => family))).toEqual(new Set(FAMILIES));
  });

  test('there are routine and provisional events, and a cluster at Heathrow', () => {
    expect(events).toContainEqual(expect.objectContaining({ routineReason: 'light_aircraft' }));
    expect(events).toContainEqual(expect.objectContaining({ state: 'provisional' }));
    expect(within(HOUR_S)).toContainEqual(
      expect.objectContaining({ ruleId: 'airport_cluster', airportIcao: 'EGLL' }),
    );
  });

  test('only the rare fleets are rare', () => {
    const types = notable
      .filter(({ ruleId }) => ruleId === 'rare_type')
      .map(({ flight }) => flight.aircraft.typeCode);
    expect(['A124', 'A3ST', 'BLCF', 'IL96', 'AN12']).toEqual(expect.arrayContaining(types));
  });

  test('one flight lasted 18 hours, and another has crossed 180° after a gap', () => {
    const longest = watcher.flights().find(({ callsign }) => callsign === 'SIA21');
    expect((longest.lastSeen - longest.firstSeen) / HOUR_S).toBeCloseTo(18, 0);

    const crossing = reports.filter(({ callsign, t }) => callsign === 'ANA8' && t > START_S - 12 * HOUR_S);
    expect([crossing[0].lon > 0, crossing.at(-1).lon < 0]).toEqual([true, true]);
    expect(Math.max(...crossing.slice(1).map(({ t }, index) => t - crossing[index].t))).toBeGreaterThan(600);
  });

  test('addresses, registrations, types and operators agree', () => {
    for (const report of new Map(reports.map((each) => [each.icao24, each])).values()) {
      const { type, military } = identifyAircraft(report);
      expect(type, report.typeCode).toBeDefined();
      expect(military, report.registration).toBe(report.flaggedMilitary);
      if (!military)
        expect(countryOfRegistry(report.icao24, null)).toBe(countryOfRegistry('ffffff', report.registration));
    }
    const freighter = airframeOf(fleetOf('FDX', 'B763'), 4 * 9 + 2 * 81);
    expect(freighter).toMatchObject({ registration: 'N153FE', icao24: 'a0d5d6' });
  });

  test('the real parser reads back what the feed serves', () => {
    expect(parseSnapshot(JSON.parse(JSON.stringify(snapshotOf(live))), 'simulated').reports).toEqual(
      live.reports,
    );
  });
});

test('for the next hour hubs stay busy, new events come, and earlier ones stay live', () => {
  for (let nowS = START_S + 300; nowS <= START_S + HOUR_S; nowS += 300) {
    watcher.runUntil(nowS);
    const airborne = sky.batchAt(nowS).reports.filter(({ onGround }) => !onGround);
    expect(new Set(airborne.map(({ icao24 }) => icao24)).size).toBe(airborne.length);
    for (const icao of ['EGLL', 'KJFK', 'KLAX', 'RJTT']) {
      const inRange = airborne.filter((report) => distanceKm(report, findAirport(icao)) <= 50 * KM_PER_NM);
      expect(inRange.length, icao).toBeGreaterThanOrEqual(20);
    }
  }
  const confirmed = watcher.events().filter(({ state }) => state === 'confirmed');
  expect(confirmed.filter(({ confirmedAt }) => confirmedAt > START_S).length).toBeGreaterThanOrEqual(5);
  const stillLive = confirmed.filter(
    ({ confirmedAt, flight }) => confirmedAt < START_S && flight?.status === 'airborne',
  );
  expect(stillLive.length).toBeGreaterThanOrEqual(3);
});
