import { COLLECTIONS, DAY_S, HOUR_S } from '@oddtrack/shared';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { expect, test, vi } from 'vitest';
import { backfill } from '../ingest/backfill';
import { emulatorDatabase } from '../test-utils/emulatorDatabase';
import { ingestBatches } from '../test-utils/ingestBatches';
import { interceptWrites } from '../test-utils/interceptRequests';
import { batchesBetween, squawking } from '../test-utils/traffic';
import { purgeFunction } from '../triggers/purge';
import { purgeExpired } from './purge';

vi.mock('firebase-functions/logger');

const NOW_S = SAMPLE_TIME + 30 * DAY_S;

function runPurge(db, nowS) {
  return purgeFunction({ services: () => ({ db, clock: { nowS: async () => nowS } }), secrets: [] }).run({});
}

async function storedPaths(db) {
  const collections = await Promise.all(COLLECTIONS.map((name) => db.collection(name).select().get()));
  return collections.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

async function store(db, paths, purgeAt) {
  const batch = db.batch();
  for (const path of paths) batch.set(db.doc(path), { purgeAt });
  await batch.commit();
}

test('every collection of flight or alert data loses what has expired, and nothing newer', async () => {
  const db = emulatorDatabase();
  const purged = COLLECTIONS.filter((name) => !['control', 'installs', 'subscriptions'].includes(name));
  const kept = purged.map((name) => `${name}/kept`);
  await store(
    db,
    purged.map((name) => `${name}/expired`),
    NOW_S - 1,
  );
  await store(db, kept, NOW_S);

  await runPurge(db, NOW_S);
  expect(await storedPaths(db)).toEqual(kept);
});

test('all that ingest writes stays for 30 days and then goes, and ingest can start again', async () => {
  const db = emulatorDatabase();
  const endS = 8 * HOUR_S;
  const traffic = [squawking('400001', endS - 100)];
  await backfill(db, batchesBetween(traffic, 0, endS - 200));
  await ingestBatches(db, batchesBetween(traffic, endS - 190, endS));
  const written = await storedPaths(db);
  expect(new Set(written.map((path) => path.split('/')[0]))).toEqual(
    new Set(
      COLLECTIONS.filter((name) => !['photos', 'installs', 'subscriptions', 'alertLogs'].includes(name)),
    ),
  );

  await runPurge(db, NOW_S + endS - 2 * HOUR_S);
  expect(await storedPaths(db)).toEqual(written);
  await runPurge(db, NOW_S + endS + 60);
  expect(await storedPaths(db)).toEqual(['control/ingest']);

  await ingestBatches(db, batchesBetween(traffic, 31 * DAY_S, 31 * DAY_S + 60));
  expect((await db.collection('flights').get()).size).toBe(1);
});

test('a purge that is cut short is finished by the next', async () => {
  const db = emulatorDatabase();
  await store(
    db,
    Array.from({ length: 1_200 }, (_, index) => `flights/${index}`),
    NOW_S - 1,
  );
  const doomed = emulatorDatabase(db.projectId);
  await new Promise((kill) => {
    let requests = 0;
    interceptWrites(doomed, (_, send) => new Promise(() => ++requests === 1 && send().then(kill)));
    purgeExpired(doomed, NOW_S);
  });
  const left = (await storedPaths(db)).length;
  expect(left).toBeLessThan(1_200);
  expect(left).toBeGreaterThan(1_000);

  expect(await purgeExpired(db, NOW_S)).toBe(left);
  expect(await storedPaths(db)).toEqual([]);
});

test('a document that is renewed during the purge stays', async () => {
  const db = emulatorDatabase();
  await store(db, ['journal/renewed', 'journal/expired'], NOW_S - 1);
  const purging = emulatorDatabase(db.projectId);
  interceptWrites(purging, (_, send) => store(db, ['journal/renewed'], NOW_S + DAY_S).then(send));

  expect(await purgeExpired(purging, NOW_S)).toBe(1);
  expect(await storedPaths(db)).toEqual(['journal/renewed']);
});
