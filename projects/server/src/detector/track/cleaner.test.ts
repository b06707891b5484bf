import { describe, expect, it } from 'vitest';
import { distanceKm, travel } from '@oddtrack/shared';
import { confirmedOf, detect } from '../test-utils/detect';
import { cruising, descendingTo, MID_ATLANTIC, START_S, type Pilot } from '../test-utils/pilot';
import { kmFlown } from './units';

const FAR_AWAY = { lat: 48, lon: -35 };

/** From the given report on, the positions run round a small circle somewhere else. */
const spoofed = ({ reports }: Pilot, fromIndex: number, centre = FAR_AWAY) =>
  reports.map((report, index) =>
    index < fromIndex ? report : { ...report, ...travel(centre, index * 15, 1), gsKt: 51 },
  );

describe('resampling', () => {
  it('puts uneven reports on a 10 s beat, and leaves a gap of over 60 s open', () => {
    const offsetsS = [0, 10, 40, 100, 170, 180];
    const { points } = detect(
      cruising()
        .fly(180, { toFt: 36_800 })
        .reports.filter(({ t }) => offsetsS.includes(t - START_S)),
    );
    expect(points.map(({ t }) => t - START_S)).toEqual([
      0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 170, 180,
    ]);
    expect(points.map(({ t, altFt }) => altFt - (t - START_S) * 10)).toEqual(points.map(() => 35_000));
  });
});

describe('altitudes', () => {
  it('bridges a spike', () => {
    const { points } = detect(
      cruising()
        .fly(100)
        .fly(10, { says: { altFt: 12_000 } })
        .fly(100),
    );
    expect(new Set(points.map(({ altFt }) => altFt))).toEqual(new Set([35_000]));
  });

  it.each([30, 120, 600])('makes no event of a wrong value that lasts %d s, and recovers', (durationS) => {
    const { events, points } = detect(
      cruising()
        .fly(600)
        .fly(durationS, { says: { altFt: 24_000 } })
        .fly(300),
    );
    expect(events).toEqual([]);
    expect(points.at(-1).altFt).toBe(35_000);
  });

  it('recovers at once from a wrong first value', () => {
    const [first, ...rest] = cruising().fly(60).reports;
    expect(detect([{ ...first, altFt: 3_000 }], rest).points[2].altFt).toBe(35_000);
  });

  it('makes no low cruise of an altitude that stuck in the climb', () => {
    const pilot = cruising({ altFt: 15_000 })
      .fly(120, { toFt: 19_000 })
      .fly(2_400, { toFt: 36_000, says: { altFt: 19_000, vsFpm: null } });
    expect(detect(pilot).events).toEqual([]);
  });

  it('makes no new flight of garbled altitudes after touchdown', () => {
    const pilot = descendingTo('EGLL', 0)
      .fly(40, { toKt: 15 })
      .fly(300, { says: { altFt: 36_000 } });
    expect(detect(pilot)).toMatchObject({
      events: [],
      flights: [{ status: 'landed', destination: { icao: 'EGLL' } }],
    });
  });
});

describe('ground flags', () => {
  it.each([35_000, 3_000])('are ignored in mid-air at %d ft', (altFt) => {
    const { flights, points } = detect(
      cruising({ altFt, gsKt: 190 })
        .fly(60)
        .fly(120, { says: { onGround: true, altFt: null } })
        .fly(60),
    );
    expect(flights).toMatchObject([{ status: 'lost' }]);
    expect(points.some(({ onGround }) => onGround)).toBe(false);
  });
});

describe('speed and track', () => {
  it.each([
    ['missing', { gsKt: null, trackDeg: null }],
    ['frozen', { gsKt: 700, trackDeg: 10 }],
  ])('come from the positions when they are %s', (_name, says) => {
    const { reports } = cruising({ altFt: 9_000, gsKt: 220 }).fly(60).racetrack(4);
    const { confirmed, points } = detect(reports.map((report) => ({ ...report, ...says })));
    expect(confirmed).toMatchObject([{ ruleId: 'hold' }]);
    expect(points.at(-1)).toMatchObject({ gsKt: expect.closeTo(220, -1), trackDeg: 90 });
  });
});

describe('positions', () => {
  it('drops a jump, and recovers from a wrong first position', () => {
    const { reports } = cruising().fly(300);
    const withStray = (strayIndex: number) =>
      detect(reports.map((report, index) => (index === strayIndex ? { ...report, ...FAR_AWAY } : report)))
        .points;
    expect(withStray(10).map(({ lat }) => Math.round(lat))).toEqual(reports.map(() => 45));
    expect(withStray(0).at(-1).lat).toBeCloseTo(45);
  });

  it('makes no event of MLAT zigzags', () => {
    const { reports } = cruising({ altFt: 22_000, gsKt: 300, positionSource: 'mlat' }).fly(2_400);
    const zigzag = reports.map((report, index) => ({
      ...report,
      ...travel(report, index * 137, 3),
      gsKt: null,
    }));
    expect(detect(zigzag)).toMatchObject({ events: [], flights: [{}] });
  });

  it.each([24_000, 9_000])('makes no hold of spoofed circles at %d ft', (altFt) => {
    expect(detect(spoofed(cruising({ altFt }).fly(2_400), 30))).toMatchObject({
      events: [],
      flights: [{ status: 'lost' }],
    });
  });

  it('lands nothing that is spoofed on to an airport', () => {
    const reports = spoofed(cruising({ lat: 34.5, lon: 33, altFt: 9_000 }).fly(1_500), 10, {
      lat: 33.82,
      lon: 35.49,
    });
    expect(detect(reports).flights).toMatchObject([{ status: 'lost' }]);
  });

  it('keeps the squawk and altitude rules going under spoofing', () => {
    const pilot = cruising().fly(900).set({ squawk: '7700' }).fly(150, { toFt: 25_000 });
    const { confirmed } = detect(spoofed(pilot, 10));
    expect(confirmed.map(({ ruleId }) => ruleId)).toEqual(['squawk', 'steep_descent']);
    for (const event of confirmed) {
      expect(event.caveats).toEqual(['unreliable_positions']);
      expect(distanceKm(event, MID_ATLANTIC)).toBeLessThan(30);
    }
  });

  it('pauses position rules while the feed says that GPS was lost', () => {
    expect(confirmedOf('hold', cruising({ altFt: 9_000, gsKt: 220, gpsLost: true }).racetrack(6))).toEqual(
      [],
    );
  });

  it.each(['DLH9', 'BAW123', null])(
    'keeps to one of two aircraft on an address, the other calling itself %s',
    (callsign) => {
      const other = cruising({ ...FAR_AWAY, altFt: 8_000, callsign, squawk: '7700' }).fly(590);
      const { events, points, flights } = detect(
        cruising().fly(600),
        other.reports.map((report) => ({ ...report, t: report.t + 5, heardAt: report.t + 5 })),
      );
      expect(events).toEqual([]);
      expect(flights).toMatchObject([{ callsign: 'BAW123' }]);
      expect(points.map(({ altFt }) => altFt)).toEqual(Array(61).fill(35_000));
    },
  );
});

describe('what is no aircraft', () => {
  it.each([{ emitter: 'C1' }, { typeCode: 'TWR' }, { typeCode: 'GND' }])('drops %o', (setup) => {
    expect(detect(cruising({ squawk: '7700', ...setup }).fly(60))).toMatchObject({ events: [], flights: [] });
  });
});

describe('the edges of the map and the day', () => {
  it('crosses 180° the short way, and finds a hold astride it', () => {
    const pilot = cruising({ lat: -20, lon: 179.9, altFt: 9_000, gsKt: 220 }).fly(100).racetrack(6);
    const { confirmed, points } = detect(pilot.reports.filter((_, index) => index % 2 === 0));
    expect(confirmed).toMatchObject([{ ruleId: 'hold', facts: { radiusKm: expect.closeTo(5.5, 0) } }]);
    expect(points.every(({ lon }) => Math.abs(lon) > 179.5)).toBe(true);
  });

  it('sees no turn in crossing the pole', () => {
    const reports = cruising()
      .fly(1_800)
      .reports.map((report) => ({
        ...report,
        ...travel({ lat: 88, lon: 10 }, 0.2, kmFlown(450, report.t - START_S)),
        trackDeg: null,
      }));
    const { events, points } = detect(reports);
    expect(events).toEqual([]);
    expect(points).toHaveLength(reports.length);
  });

  it('keeps one leg and one event across UTC midnight', () => {
    const pilot = cruising({ t: START_S + 43_000, squawk: '7700' }).fly(600);
    expect(detect(pilot)).toMatchObject({ flights: [{}], events: [{ facts: { heldS: 600 } }] });
  });
});
