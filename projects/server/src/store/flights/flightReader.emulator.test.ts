import { HOUR_S, toTrackRow } from '@oddtrack/shared';
import { searchKeysOfQuery } from '@oddtrack/shared/reference/flightKeys';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { beforeAll, describe, expect, test } from 'vitest';
import { backfill } from '../../ingest/backfill';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { ingestBatches } from '../../test-utils/ingestBatches';
import { batchesBetween, cruising, heardBetween, landing, tracksOf } from '../../test-utils/traffic';
import { countUsage } from '../../test-utils/usage';
import { findFlights, readFlight } from './flightReader';

async function readCold(db, read) {
  const cold = emulatorDatabase(db.projectId);
  const usage = countUsage(cold);
  return { result: await read(cold), reads: usage.reads };
}

test('an unknown flight is null', async () => {
  expect(await readFlight(emulatorDatabase(), 'nothing')).toBeNull();
});

test('a viewer who polls after every tick gets each point once, through checkpoints and the landing', async () => {
  const db = emulatorDatabase();
  const batches = batchesBetween([landing('400001', 320)], 0, 450);
  const [[flightId, wholeTrack]] = tracksOf(batches);
  const ingester = await ingestBatches(db, batches.slice(0, 5));

  const polled = [];
  for (let count = 6; count <= batches.length; count++) {
    await ingester.tick(batches[count - 1], {});
    const { flight, track } = await readFlight(db, flightId, polled.at(-1)?.t);
    polled.push(...track);
    expect(polled).toEqual(tracksOf(batches.slice(0, count)).get(flightId));
    if (flight.status === 'airborne') expect(flight.lastSeen).toBe(polled.at(-1).t);
  }

  const { flight, track } = await readFlight(db, flightId);
  expect(flight).toMatchObject({ status: 'landed', destination: { icao: 'EGLL' } });
  expect(track).toEqual(wholeTrack);
});

describe('a flight that is still in the air after 18 hours', () => {
  const db = emulatorDatabase();
  const alongTheEquator = cruising('400001', { from: { lat: 0.00001, lon: 100 }, courseDeg: 90 });
  const batches = batchesBetween([alongTheEquator], 0, 18 * HOUR_S + 600);
  const [[flightId, wholeTrack]] = tracksOf(batches);
  const lastSeen = wholeTrack.at(-1).t;

  beforeAll(async () => {
    await backfill(db, batches.slice(0, -15));
    await ingestBatches(db, batches.slice(-15));
  });

  test('is read whole in 25 documents', async () => {
    const { result, reads } = await readCold(db, (cold) => readFlight(cold, flightId));
    expect(JSON.stringify(result.track.map(toTrackRow))).toBe(JSON.stringify(wholeTrack.map(toTrackRow)));
    expect(reads).toBeLessThanOrEqual(25);
  });

  test('is polled in 4 documents', async () => {
    const { result, reads } = await readCold(db, (cold) => readFlight(cold, flightId, wholeTrack.at(-2).t));
    expect(result.track).toEqual(wholeTrack.slice(-1));
    expect(reads).toBeLessThanOrEqual(4);
  });

  test.each([0, 5.5, 6, 13, 18, 19])('gives the points after hour %d, and is current', async (hours) => {
    const after = SAMPLE_TIME + hours * HOUR_S;
    const { flight, track } = await readFlight(db, flightId, after);
    expect(track.map(({ t }) => t)).toEqual(wholeTrack.map(({ t }) => t).filter((t) => t > after));
    expect(flight).toMatchObject({ status: 'airborne', lastSeen });
  });

  test('is found in its last seconds, and not after them', async () => {
    const find = (fromS) => (cold) => findFlights(cold, searchKeysOfQuery('BA1'), fromS, fromS + HOUR_S);
    const { result, reads } = await readCold(db, find(lastSeen));
    expect(result).toMatchObject([{ id: flightId, lastSeen }]);
    expect(reads).toBe(3);
    expect(await find(lastSeen + 1)(db)).toEqual([]);
  });
});

test('Find gives the legs that overlap the span, oldest first', async () => {
  const db = emulatorDatabase();
  const leg = (hex, fromS, flight) => heardBetween(fromS, fromS + 600, cruising(hex, { flight }));
  const traffic = [
    leg('400003', 0, 'BAW7'),
    leg('400002', 2_000, 'BAW7'),
    leg('400001', 4_000, 'BAW7'),
    cruising('400009', { from: { lat: 10, lon: 10 } }),
  ];
  await backfill(db, batchesBetween(traffic, 0, 6_000));
  const find = async (fromS, toS) => {
    const legs = await findFlights(db, searchKeysOfQuery('ba 007'), SAMPLE_TIME + fromS, SAMPLE_TIME + toS);
    return legs.map(({ icao24 }) => icao24);
  };

  expect(await find(600, 4_001)).toEqual(['400003', '400002', '400001']);
  expect(await find(601, 4_000)).toEqual(['400002']);
  expect(await find(2_100, 2_200)).toEqual(['400002']);
  expect(await findFlights(db, [], 0, Infinity)).toEqual([]);

  const findAll = (cold) => findFlights(cold, searchKeysOfQuery('BA7'), SAMPLE_TIME, SAMPLE_TIME + 6_000);
  expect((await readCold(db, findAll)).reads).toBe(3);
});
