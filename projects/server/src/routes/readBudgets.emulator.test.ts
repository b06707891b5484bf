import { DAY_S } from '@oddtrack/shared';
import pMap from 'p-map';
import { expect, it } from 'vitest';
import { createEventPlanner, DIGEST_PAGE_ENTRIES } from '../store/events/eventWrites';
import { startApi } from '../test-utils/apiServer';
import { newEvent, NOW } from '../test-utils/records';
import { emulatorDatabase } from '../test-utils/emulatorDatabase';
import { randomEvents } from '../test-utils/eventWorld';
import { commitWrites } from '../test-utils/storedEvents';
import { blipAt, storeTick } from '../test-utils/storedFlights';
import { countUsage } from '../test-utils/usage';

const WORLD_EVENTS_PER_DAY = 30_000;
/** Events and pages shrink alike, which leaves as many pages as a month of the world has. */
const SHRINK = 500;

it('reads at most 60 documents cold for the plain feed and 300 for any filter, over a month of the world', async () => {
  const db = emulatorDatabase();
  const count = (30 * WORLD_EVENTS_PER_DAY) / SHRINK;
  const world = randomEvents({ seed: 3, count, fromS: NOW - 30 * DAY_S, toS: NOW, routineShare: 0.9 });
  const southPole = { lat: -90, lon: 0 };
  const rare = Array.from({ length: 50 }, (_, index) => newEvent('hold', NOW - index * 50_000, southPole));
  await commitWrites(
    db,
    await createEventPlanner(db, DIGEST_PAGE_ENTRIES / SHRINK).plan([...world, ...rare], NOW),
  );

  const usage = countUsage(db);
  async function coldReads(filter) {
    const { pro } = await startApi({ db });
    usage.reset();
    expect((await pro.ask('feed', { filter })).events).toHaveLength(50);
    return usage.reads;
  }
  expect(await coldReads({})).toBeLessThanOrEqual(60);
  const area = { kind: 'circle', ...southPole, radiusKm: 50 };
  expect(await coldReads({ area, includeRoutine: true })).toBeLessThanOrEqual(300);
});

it('reads no more for 500 clients on the feed and radar than for one', async () => {
  const { db, store, free } = await startApi();
  const centre = { lat: 51.5, lon: -0.5 };
  await store(Array.from({ length: 5 }, () => newEvent('hold', NOW)));
  await storeTick(db, NOW, { blips: [blipAt(centre, NOW, 'overhead')] });

  const usage = countUsage(db);
  await Promise.all([free.ask('feed'), free.ask('radar', centre)]);
  const readsForOne = usage.reads;

  const crowd = (await startApi({ db })).free;
  usage.reset();
  const startedMs = performance.now();
  await pMap(Array(500).keys(), () => Promise.all([crowd.ask('feed'), crowd.ask('radar', centre)]), {
    concurrency: 100,
  });
  // Two small documents say what is new, and are read again as time passes: under twice a second between them.
  const readsForTime = Math.ceil((2 * (performance.now() - startedMs)) / 1000);
  expect(usage.reads).toBeLessThanOrEqual(readsForOne + readsForTime);
});
