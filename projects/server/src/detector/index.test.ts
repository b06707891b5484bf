import { describe, expect, it } from 'vitest';
import { blipSchema, DAY_S, flightSchema, travel } from '@oddtrack/shared';
import fc from 'fast-check';
import { pack, unpack } from 'msgpackr';
import { createDetector } from '.';
import { batchesOf } from '../feed/recordings';
import { detect, detectBatches, outcomeOf, reportsOf } from './test-utils/detect';
import { cruising, departing, descendingTo, goingAround, START_S } from './test-utils/pilot';

const SEEDED = { seed: 20_270_107, numRuns: 15 };
const everything = () => true;
const as = (index: number, afterS = 0) => ({
  icao24: `400b0${index.toString(16)}`,
  callsign: `BAW${index}`,
  t: START_S + afterS,
});

const traffic = reportsOf(
  cruising(as(0))
    .fly(400)
    .fly(150, { turnDeg: 180 })
    .set({ squawk: '7700' })
    .fly(400, { toFt: 10_000, toKt: 300 })
    .fly(300),
  cruising({ ...as(1), gsKt: 600 })
    .fly(300, { toKt: 680 })
    .fly(1_500, { unheard: true })
    .fly(100),
  cruising({ ...as(2), typeCode: 'U2', altFt: 60_000 })
    .fly(60)
    .racetrack(8, 360),
  cruising({ ...as(3), altFt: 15_000 })
    .fly(2_300)
    .fly(10, { says: { squawk: '7600' } }),
  ...[4, 5, 6].map((index) =>
    cruising({ ...as(index, index * 60), lat: 51.72, lon: -0.55, altFt: 9_000, gsKt: 220 })
      .fly(30)
      .racetrack(5)
      .landAt('EGLL'),
  ),
  goingAround('EGLL', as(7)).approach('EGLL', 400).fly(60, { toFt: 3_000 }).approach('EGLL', 500),
  departing('EGCC', as(8)).fly(400).approach('EGCC', 500),
  ...['EGLL', 'EGLL', 'EGLL', 'EGSS'].map((icao, sector) =>
    departing('EGKK', { ...as(9, sector * 3_000), typeCode: 'B772' }).landAt(icao),
  ),
  descendingTo('EGCC', 3_000, as(10)),
);
const ticks = [...batchesOf(traffic)];

function finalRecords({ events, flights }: ReturnType<typeof outcomeOf>) {
  return Object.fromEntries([...events, ...flights].map((record) => [record.id, record]));
}
const expected = detect(traffic);

function restoredCopyOf(detector) {
  const copy = createDetector();
  copy.restoreHistory(unpack(pack(detector.saveHistory(everything))));
  for (const half of [true, false])
    copy.restoreAircraft(unpack(pack(detector.saveAircraft((icao24) => icao24 < '400b05' === half))));
  copy.restoreCommon(unpack(pack(detector.saveCommon())));
  return copy;
}

describe('the same events and flights come out', () => {
  it('of traffic that meets every rule but the one that needs a month', () => {
    expect(new Set(expected.confirmed.map(({ ruleId }) => ruleId)).size).toBe(14);
  });

  it('whatever the batch sizes', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 }), (sizes) => {
        const rest = [...traffic];
        const batches = [];
        while (rest.length > 0) {
          const reports = rest.splice(0, sizes[batches.length % sizes.length]);
          batches.push({ nowS: reports.at(-1).heardAt, reports });
        }
        expect(finalRecords(detectBatches(batches))).toEqual(finalRecords(expected));
      }),
      { ...SEEDED, examples: [[[1]], [[traffic.length]]] },
    );
  });

  it('with reports repeated', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 7 }), fc.integer({ min: 0, max: 60 }), (every, laterS) => {
        const repeats = traffic
          .filter((_, index) => index % every === 0)
          .map((report) => ({ ...report, heardAt: report.t + laterS }));
        const outcome = detect(traffic, repeats);
        expect(finalRecords(outcome)).toEqual(finalRecords(expected));
        expect(outcome.points).toHaveLength(expected.points.length);
      }),
      SEEDED,
    );
  });

  it('across a checkpoint and restore at every tick', () => {
    let detector = createDetector();
    const steps = ticks.map((batch) => (detector = restoredCopyOf(detector)).step(batch));
    const { published, flights } = outcomeOf([...steps, detector.finish()]);
    expect(published).toEqual(expected.published);
    expect(flights).toEqual(expected.flights);
  });

  it('when played again over the history that they made', () => {
    const [first, second] = [createDetector(), createDetector()];
    const play = (detector) => outcomeOf(ticks.map((batch) => detector.step(batch)));
    const before = play(first);
    second.restoreHistory(first.saveHistory(everything));
    expect(finalRecords(play(second))).toEqual(finalRecords(before));
    expect(second.saveHistory(everything)).toEqual(first.saveHistory(everything));
  });
});

describe('garbled reports', () => {
  const maybe = (min: number, max: number) => fc.option(fc.integer({ min, max }));
  const garble = fc.record(
    {
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      altFt: maybe(-1_000, 120_000),
      gsKt: maybe(0, 2_000),
      trackDeg: maybe(0, 359),
      vsFpm: maybe(-30_000, 30_000),
      onGround: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  const { reports } = departing('EGLL').landAt('EGPH', 33_000);

  it('make no card of an ordinary flight, and leave its track in order', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(reports.length - 1), garble), { maxLength: 30, size: 'max' }),
        (faults) => {
          const faultAt = new Map(faults);
          const { confirmed, flights, points } = detect(
            reports.map((report, index) => ({ ...report, ...faultAt.get(index) })),
          );
          expect(confirmed).toEqual([]);
          flights.forEach((flight) => flightSchema.parse(flight));
          expect(
            points.every(
              ({ t, lat, lon }, index) => t > (points[index - 1]?.t ?? 0) && Number.isFinite(lat + lon),
            ),
          ).toBe(true);
        },
      ),
      { ...SEEDED, numRuns: 200 },
    );
  });
});

describe('saved state', () => {
  it('holds nothing once everything has expired', () => {
    const [detector, unused] = [createDetector(), createDetector()];
    for (const batch of ticks) detector.step(batch);
    detector.step({ nowS: START_S + DAY_S, reports: [] });
    expect(detector.saveAircraft(everything)).toEqual(unused.saveAircraft(everything));
    expect(JSON.stringify(detector.saveCommon())).not.toContain('EGLL');
    detector.step({ nowS: START_S + 31 * DAY_S, reports: [] });
    expect(detector.saveHistory(everything)).toEqual(unused.saveHistory(everything));
  });

  it('of an unknown version is refused by name', () => {
    expect(() => createDetector().restoreAircraft({ version: 99 })).toThrow('version 99');
  });
});

describe('the live view', () => {
  function after(...tracks) {
    const detector = createDetector();
    for (const batch of batchesOf(reportsOf(...tracks))) detector.step(batch);
    return detector;
  }

  it('shows airborne aircraft heard in the last minute, each with a flight to open', () => {
    const detector = after(
      cruising(as(0)).fly(120),
      cruising(as(1)).fly(50),
      departing('EGLL', as(2, 80)).reports.slice(0, 5),
    );
    const blips = blipSchema.array().parse(detector.blips());
    expect(blips).toMatchObject([{ callsign: 'BAW0', t: START_S + 120, altFt: 35_000 }]);
    expect(detector.flight(blips[0].flightId)).toMatchObject({ status: 'airborne', lastSeen: START_S + 120 });
    expect(detector.flight(`400b00-${START_S - 1}`)).toBeNull();
  });

  it('shows a `~` address unless it doubles a real target, and tests no rule on it', () => {
    const { reports } = cruising().fly(60);
    const echo = (offKm: number) =>
      reports.map((report) => ({
        ...report,
        ...travel(report, 0, offKm),
        icao24: '~123456',
        positionSource: 'tisb',
        squawk: '7700',
      }));
    expect(after(reports, echo(0.5)).blips()).toHaveLength(1);
    expect(after(reports, echo(5)).blips()).toHaveLength(2);
    expect(detect(reports, echo(5)).events).toEqual([]);
  });
});
