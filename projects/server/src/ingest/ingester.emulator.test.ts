import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { beforeAll, expect, test } from 'vitest';
import { readFlight } from '../store/flights/flightReader';
import { readManifest } from '../store/ticks/manifest';
import { createSkyReader } from '../store/flights/sky';
import { emulatorDatabase } from '../test-utils/emulatorDatabase';
import { ingestBatches } from '../test-utils/ingestBatches';
import { interceptWrites } from '../test-utils/interceptRequests';
import { storedEvents } from '../test-utils/storedEvents';
import {
  batchesBetween,
  crowd,
  heardBetween,
  holding,
  landing,
  squawking,
  tracksOf,
} from '../test-utils/traffic';
import { backfill } from './backfill';

const WATCHED = [holding('400001'), squawking('400002', 50), landing('400003', 200)];
// So many legs begin at once that their tick needs two commits.
const BATCHES = batchesBetween(
  [...WATCHED, ...crowd(510).map((aircraft) => heardBetween(50, 70, aircraft))],
  0,
  440,
);
const TRACKS = tracksOf(batchesBetween(WATCHED, 0, 440));

async function contentsOf(db) {
  const documentsOf = async (name) =>
    (await db.collection(name).get()).docs.map((document) => document.data());
  const { firstDataAt, lastDataAt, latest } = await readManifest(db);
  return {
    events: await storedEvents(db),
    flights: await documentsOf('flights'),
    alertJobs: await documentsOf('alertJobs'),
    tracks: await Promise.all([...TRACKS.keys()].map(async (id) => (await readFlight(db, id)).track)),
    sky: await createSkyReader(db)(await readManifest(db), { lat: 50, lon: 0 }, 2_000),
    status: { firstDataAt, lastDataAt, lastTickAt: latest.nowS },
  };
}

/**
 * Runs one instance until `commits` of its commits have landed, and kills it before it hears of the last.
 * Like a feed, `queue` never gives a batch again once anything has been committed for it.
 */
function runUntilKilled(projectId, queue, commits) {
  const db = emulatorDatabase(projectId);
  let inHand;
  return new Promise((end, fail) => {
    // The first write takes the lease.
    let landed = -1;
    interceptWrites(db, async (_, send) => {
      const answer = await send();
      if (queue[0] === inHand) queue.shift();
      return ++landed === commits ? new Promise(() => end('killed')) : answer;
    });
    ingestBatches(db, [])
      .then(async (ingester) => {
        while ((inHand = queue[0])) await ingester.tick(inHand, {});
        end('finished');
      })
      .catch(fail);
  });
}

let undisturbed;
beforeAll(async () => {
  const db = emulatorDatabase();
  let fullCommits = 0;
  interceptWrites(db, ({ writes }, send) => {
    if (writes.length === 500) fullCommits++;
    return send();
  });
  await ingestBatches(db, BATCHES);
  expect(fullCommits).toBeGreaterThan(0);
  undisturbed = await contentsOf(db);
});

test('ticks store every point, the events and one alert job for the emergency', () => {
  const { events, tracks, alertJobs, sky, status } = undisturbed;
  expect(tracks).toEqual([...TRACKS.values()]);
  expect(events.map(({ ruleId, state }) => `${state} ${ruleId}`).sort()).toEqual([
    'confirmed hold',
    'confirmed squawk',
  ]);
  expect(alertJobs.filter(({ event }) => JSON.parse(event).ruleId === 'squawk')).toHaveLength(1);
  expect(sky.map(({ callsign }) => callsign).sort()).toEqual(['BAW1', 'BAW2']);
  expect(status).toEqual({
    firstDataAt: SAMPLE_TIME,
    lastDataAt: SAMPLE_TIME + 440,
    lastTickAt: SAMPLE_TIME + 440,
  });
});

test.each([1, 6])('ingest that is killed after every %d commits stores the very same', async (commits) => {
  const db = emulatorDatabase();
  const queue = [...BATCHES];
  const progress = async () => JSON.stringify(await readManifest(db));
  // A life that is too short to finish anything is followed by a longer one, so each step is killed in turn.
  let allowed = commits;
  let before = await progress();
  while ((await runUntilKilled(db.projectId, queue, allowed)) === 'killed') {
    const after = await progress();
    allowed = after === before ? allowed + 1 : commits;
    before = after;
  }
  expect(await contentsOf(db)).toEqual(undisturbed);
});

test('a backfill stores the same without alerts, and ticks carry its flights on', async () => {
  const db = emulatorDatabase();
  await backfill(db, BATCHES.slice(0, 10));
  await backfill(db, BATCHES.slice(10, 30));
  expect((await db.collection('alertJobs').get()).size).toBe(0);
  expect(await createSkyReader(db)(await readManifest(db), { lat: 51.3, lon: -0.45 }, 10)).toMatchObject([
    { callsign: 'BAW1' },
  ]);

  await ingestBatches(db, BATCHES.slice(30));
  expect({ ...(await contentsOf(db)), alertJobs: [] }).toEqual({ ...undisturbed, alertJobs: [] });
  await expect(backfill(db, BATCHES)).rejects.toThrow('into a store that has reached');
});
