import { describe, expect, it } from 'vitest';
import { HOUR_S, TICK_S } from '@oddtrack/shared';
import { detect, detectBatches, reportsOf } from './test-utils/detect';
import { cruising, departing, descendingTo, START_S, type Pilot } from './test-utils/pilot';

const flightsOf = (...tracks: Parameters<typeof detect>) => detect(...tracks).flights;

describe('a leg', () => {
  it('runs from take-off to landing', () => {
    const { flights, events, points } = detect(departing('EGLL').landAt('EGCC', 24_000));
    expect(events).toEqual([]);
    expect(flights).toMatchObject([
      {
        id: `400abc-${START_S + 70}`,
        flightNumber: 'BA123',
        origin: { icao: 'EGLL' },
        destination: { icao: 'EGCC' },
        status: 'landed',
        landingInferred: false,
      },
    ]);
    expect(points.at(-1)).toMatchObject({ onGround: true, t: flights[0].lastSeen });
  });

  it('does so too when the transponder never flags the ground', () => {
    const { reports } = departing('EGLL').landAt('EGKK').fly(120);
    const unflagged = reports.map((report) => ({
      ...report,
      onGround: false,
      altFt: report.altFt ?? (report.t < START_S + 100 ? 80 : 200),
    }));
    expect(flightsOf(unflagged)).toMatchObject([
      { origin: { icao: 'EGLL' }, destination: { icao: 'EGKK' }, landingInferred: false },
    ]);
  });

  it('has an origin if first seen climbing along a runway, but not if merely passing', () => {
    expect(flightsOf(departing('EGLL').reports.slice(9))).toMatchObject([{ origin: { icao: 'EGLL' } }]);
    const level = departing('EGLL')
      .reports.slice(9)
      .map((report) => ({ ...report, altFt: 1_500, vsFpm: 0 }));
    expect(flightsOf(level)).toMatchObject([{ origin: null }]);
  });

  it('takes a corrected callsign without breaking', () => {
    expect(flightsOf(cruising().fly(60).set({ callsign: 'BAW132' }).fly(60))).toMatchObject([
      { callsign: 'BAW132' },
    ]);
  });

  it('belongs to an address, even when two share a callsign', () => {
    expect(detect(cruising().fly(600), cruising({ icao24: '400def', trackDeg: 270 }).fly(600))).toMatchObject(
      { events: [], flights: [{}, {}] },
    );
  });
});

describe('silence', () => {
  it('on final is an inferred landing, at the airport whose runway the track follows', () => {
    expect(flightsOf(descendingTo('EGLL', 600))).toMatchObject([
      { status: 'landed', landingInferred: true, destination: { icao: 'EGLL' } },
    ]);
    expect(flightsOf(descendingTo('LFPB', 1_200))).toMatchObject([{ destination: { icao: 'LFPB' } }]);
  });

  it('anywhere else is a lost flight, even right above an airport', () => {
    expect(flightsOf(descendingTo('EGLL', 3_000))).toMatchObject([{ status: 'lost', destination: null }]);
    expect(flightsOf(cruising({ lat: 51.47, lon: -0.65 }).fly(60, { toFt: 34_000 }))).toMatchObject([
      { status: 'lost', lastAltFt: 34_000 },
    ]);
  });

  it('on the way down ends in a landing if the aircraft turns up at the gate', () => {
    const pilot = descendingTo('EGLL', 3_000)
      .fly(260, { toFt: 80, unheard: true })
      .set({ onGround: true, gsKt: 0 });
    expect(flightsOf(pilot.fly(600, { unheard: true }).fly(20))).toMatchObject([
      { status: 'landed', destination: { icao: 'EGLL' } },
    ]);
  });

  it('on final and a climb-out 45 min later are two legs, and no go-around', () => {
    const climbOut = departing('EGLL', { t: START_S + 2_700 }).reports.slice(9);
    for (const heightFt of [600, 2_500]) {
      expect(detect(descendingTo('EGLL', heightFt), climbOut)).toMatchObject({
        events: [],
        flights: [{}, { origin: { icao: 'EGLL' } }],
      });
    }
  });
});

describe('a lost flight', () => {
  const crossing = (hours: number) =>
    cruising({ lat: 0 })
      .fly(300)
      .fly(hours * HOUR_S, { unheard: true });

  it('resumes where flying on would have taken it, within 14 h', () => {
    expect(flightsOf(crossing(13.9).fly(60))).toHaveLength(1);
    expect(flightsOf(crossing(14.1).fly(60))).toHaveLength(2);
  });

  it('resumes only under its callsign, which may come a little after the position', () => {
    const callsLate = (callsign: string) =>
      crossing(2)
        .fly(20, { says: { callsign: null } })
        .set({ callsign })
        .fly(60);
    expect(flightsOf(callsLate('BAW123'))).toHaveLength(1);
    expect(flightsOf(callsLate('BAW124'))).toMatchObject([{ callsign: 'BAW123' }, { callsign: 'BAW124' }]);
  });

  it('is not revived by the flight back', () => {
    const out = departing('EGLL').fly(600, { toFt: 24_000, toKt: 400 });
    const back = cruising({
      ...out.now,
      t: out.now.t + 3 * HOUR_S,
      trackDeg: (out.now.trackDeg + 180) % 360,
    }).landAt('EGLL');
    expect(detect(out, back)).toMatchObject({
      events: [],
      flights: [{ status: 'lost' }, { origin: null, status: 'landed' }],
    });
  });
});

describe('an outage', () => {
  /** Polls for 20 min. The feed named `test` is out between the two moments. */
  function statusAfter(outFromS: number, outUntilS: number, bystander: Pilot) {
    const reports = reportsOf(descendingTo('EGLL', 600), bystander.fly(1_200)).filter(
      ({ t, sourceId }) => sourceId !== 'test' || t <= START_S + outFromS || t >= START_S + outUntilS,
    );
    const ticks = Array.from({ length: 121 }, (_, tick) => START_S + tick * TICK_S);
    const { flights } = detectBatches(
      ticks.map((nowS) => ({ nowS, reports: reports.filter(({ t }) => t === nowS) })),
    );
    return flights.find(({ icao24 }) => icao24 === '400abc').status;
  }
  const bystander = (sourceId = 'test') => cruising({ icao24: '400def', sourceId });

  it('lands nothing, while it lasts or when it ends', () => {
    expect(statusAfter(120, 2_000, bystander())).toBe('lost');
    expect(statusAfter(120, 300, bystander())).toBe('lost');
    expect(statusAfter(120, 500, bystander())).toBe('lost');
  });

  it("lands nothing when only the flight's own feed is out", () => {
    expect(statusAfter(120, 2_000, bystander('other'))).toBe('lost');
  });

  it('is more than a missed poll or two', () => {
    expect(statusAfter(150, 180, bystander())).toBe('landed');
  });
});
