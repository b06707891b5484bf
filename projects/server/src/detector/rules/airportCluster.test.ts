import { describe, expect, it } from 'vitest';
import { MINUTE_S } from '@oddtrack/shared';
import { confirmedOf, detect } from '../test-utils/detect';
import { cruising, goingAround, START_S, type Setup } from '../test-utils/pilot';

const nth = (index: number, minute: number) => ({
  icao24: `400a0${index}`,
  callsign: `BAW${index}`,
  t: START_S + minute * MINUTE_S,
});
const clustersAt = (minutes: number[], setup: Setup = {}) =>
  confirmedOf(
    'airport_cluster',
    ...minutes.map((minute, index) => goingAround('EGCC', { ...nth(index, minute), ...setup })),
  );

function clustersOfHolds(place: Setup, landsAt: string) {
  const holds = [0, 1, 2].map((index) =>
    cruising({ ...nth(index, index), ...place, altFt: 9_000, gsKt: 220 })
      .fly(30)
      .racetrack(6)
      .landAt(landsAt),
  );
  return detect(...holds).events.filter(({ ruleId }) => ruleId === 'airport_cluster');
}

describe('airport cluster', () => {
  it('needs three aircraft within 30 min', () => {
    expect(clustersAt([0, 15, 30])).toMatchObject([
      {
        headline: '3 aircraft went around at Manchester',
        flight: null,
        facts: { aircraftCount: 3, goAroundCount: 3, holdCount: 0 },
      },
    ]);
    expect(clustersAt([0, 15, 31])).toEqual([]);
    expect(clustersAt([0, 15])).toEqual([]);
  });

  it('counts neither one aircraft thrice nor routine events', () => {
    expect(clustersAt([0, 15, 30], { icao24: '400abc' })).toEqual([]);
    expect(clustersAt([0, 5, 10], { typeCode: 'C172', callsign: null })).toEqual([]);
  });

  it('grows until 30 min pass with nothing new', () => {
    const counts = clustersAt([0, 5, 10, 39, 68, 101, 105, 110]).map(({ facts }) => facts.aircraftCount);
    expect(counts).toEqual([5, 3]);
  });

  it('moves with its holds when they land elsewhere', () => {
    expect(clustersOfHolds({ lat: 39.9, lon: -104.6 }, 'KCOS')).toMatchObject([
      { airportIcao: 'KDEN', state: 'withdrawn' },
      { airportIcao: 'KCOS', state: 'confirmed', facts: { holdCount: 3 } },
    ]);
  });

  it('does not guess between neighbouring airports', () => {
    expect(clustersOfHolds({ lat: 51.72, lon: -0.55 }, 'EGLL')).toMatchObject([
      { airportIcao: 'EGLL', state: 'confirmed' },
    ]);
  });

  it('waits for no landing when the holds are right over one airport', () => {
    const holds = [0, 1, 2].map((index) =>
      cruising({ ...nth(index, index), lat: 51.49, lon: -0.45, altFt: 9_000, gsKt: 220 })
        .fly(30)
        .racetrack(8),
    );
    const [{ confirmedAt, airportIcao }] = confirmedOf('airport_cluster', ...holds);
    expect(airportIcao).toBe('EGLL');
    expect(confirmedAt).toBeLessThan(holds[0].now.t);
  });
});
