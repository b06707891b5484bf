import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { expect, test, vi } from 'vitest';
import { readFlight } from '../store/flights/flightReader';
import { readManifest } from '../store/ticks/manifest';
import { emulatorDatabase } from '../test-utils/emulatorDatabase';
import { startFeedServer } from '../test-utils/feedServer';
import { interceptWrites } from '../test-utils/interceptRequests';
import { storedEvents } from '../test-utils/storedEvents';
import { cruising, heardBetween, holding, landing, snapshotAt, squawking } from '../test-utils/traffic';
import { countUsage } from '../test-utils/usage';
import { ingestFunction } from '../triggers/ingest';

vi.mock('firebase-functions/logger');

const beats = (fromS, toS) =>
  Array.from({ length: (toS - fromS) / 10 + 1 }, (_, index) => fromS + index * 10);

async function startWorld(traffic, feedIds = ['world']) {
  const server = await startFeedServer(traffic);
  const db = emulatorDatabase();
  const { clock } = server;
  const flightOf = async (hex) => {
    const { docs } = await db.collection('flights').select().get();
    const ids = docs.map(({ id }) => id).filter((id) => id.startsWith(hex));
    expect(ids).toHaveLength(1);
    const { flight, track } = await readFlight(db, ids[0]);
    return { ...flight, times: track.map(({ t }) => t - SAMPLE_TIME) };
  };
  const startInstance = () => {
    const services = {
      db: emulatorDatabase(db.projectId),
      clock,
      feeds: feedIds.map((id) => server.feed(id)),
      userAgent: 'test',
    };
    const scheduled = ingestFunction({ services: () => services, secrets: [] });
    return { db: services.db, run: () => scheduled.run({}) };
  };
  return { server, db, flightOf, startInstance, elapsedS: () => clock.timeS - SAMPLE_TIME };
}

async function runMinutes(instance, count) {
  for (let minute = 0; minute < count; minute++) await instance.run();
}

test('runs that start early or late serve every beat once, and a warm one reloads nothing', async () => {
  const { server, flightOf, startInstance } = await startWorld([cruising('400001')]);
  const instance = startInstance();
  await instance.run();
  const usage = countUsage(instance.db);
  await instance.run();
  server.clock.timeS = SAMPLE_TIME + 124;
  await instance.run();

  expect(server.callTimes('world')).toEqual([...beats(0, 110), 124, ...beats(130, 170)]);
  expect((await flightOf('400001')).times).toEqual(beats(0, 170));
  expect(usage.reads).toBe(2);
});

test('two instances that take turns never tick from stale memory, and find the hold that spans them', async () => {
  const { db, flightOf, startInstance } = await startWorld([holding('400001')]);
  const instances = [startInstance(), startInstance()];
  for (let minute = 0; minute < 8; minute++) await instances[minute % 2].run();

  expect((await flightOf('400001')).times).toEqual(beats(0, 470));
  expect(await storedEvents(db)).toMatchObject([{ ruleId: 'hold', state: 'confirmed' }]);
});

test.each(['another', 'the same'])(
  'a run that overlaps on %s instance takes over, and nothing is lost or doubled',
  async (where) => {
    const { db, flightOf, startInstance, elapsedS } = await startWorld([squawking('400001', 20)]);
    const first = startInstance();
    let overlapped = false;
    interceptWrites(first.db, async (_, send) => {
      if (elapsedS() === 30 && !overlapped) {
        overlapped = true;
        await (where === 'another' ? startInstance() : first).run();
      }
      return send();
    });
    await runMinutes(first, 2);

    expect(overlapped).toBe(true);
    expect((await flightOf('400001')).times).toEqual(beats(0, 110));
    expect(await storedEvents(db)).toMatchObject([{ ruleId: 'squawk', state: 'confirmed' }]);
    expect((await db.collection('alertJobs').get()).size).toBe(1);
  },
);

test('a write that fails and then works loses nothing', async () => {
  const { db, flightOf, startInstance, elapsedS } = await startWorld([squawking('400001', 20)]);
  const instance = startInstance();
  let failures = 0;
  interceptWrites(instance.db, (_, send) =>
    elapsedS() === 30 && failures++ < 2 ? Promise.reject(new Error('Unavailable')) : send(),
  );
  await instance.run();

  expect((await flightOf('400001')).times).toEqual(beats(0, 50));
  expect(await storedEvents(db)).toMatchObject([{ ruleId: 'squawk', confirmedAt: SAMPLE_TIME + 30 }]);
});

test('a tick that cannot be written is reported, and the next one brings its event and bridges the track', async () => {
  const { db, flightOf, startInstance, elapsedS } = await startWorld([squawking('400001', 20)]);
  const instance = startInstance();
  interceptWrites(instance.db, (_, send) =>
    elapsedS() === 30 ? Promise.reject(new Error('Unavailable')) : send(),
  );
  await expect(instance.run()).rejects.toThrow('tick');

  expect((await flightOf('400001')).times).toEqual(beats(0, 50));
  expect(await storedEvents(db)).toMatchObject([{ ruleId: 'squawk', confirmedAt: SAMPLE_TIME + 40 }]);
  expect((await db.collection('alertJobs').get()).size).toBe(1);
});

test('a run leaves no call under way, and a reply that missed its last tick joins the next run', async () => {
  const { server, flightOf, startInstance, elapsedS } = await startWorld(
    [cruising('400001')],
    ['world', 'slow'],
  );
  let answered = false;
  server.answers.slow = (response) => {
    const isLate = elapsedS() === 50;
    const reply = JSON.stringify(snapshotAt([heardBetween(0, 50, cruising('400002'))], server.clock.timeS));
    setTimeout(
      () => {
        answered = isLate;
        response.end(reply);
      },
      isLate ? 2_000 : 0,
    );
  };
  const instance = startInstance();
  await instance.run();
  expect(answered).toBe(true);

  await instance.run();
  expect((await flightOf('400002')).times).toEqual(beats(0, 50));
});

const LAST_HEARD_ON_FINAL = heardBetween(0, 110, landing('400002', 130));

test('silence on final while the feed works is a landing', async () => {
  const { flightOf, startInstance } = await startWorld([cruising('400001'), LAST_HEARD_ON_FINAL]);
  await runMinutes(startInstance(), 13);
  expect(await flightOf('400002')).toMatchObject({ status: 'landed', landingInferred: true });
});

test('downtime shows as a gap, and lands nothing', async () => {
  const { server, db, flightOf, startInstance } = await startWorld([cruising('400001'), LAST_HEARD_ON_FINAL]);
  await runMinutes(startInstance(), 2);
  server.clock.timeS = SAMPLE_TIME + 1_200;
  await startInstance().run();

  expect(await flightOf('400001')).toMatchObject({
    status: 'airborne',
    times: [...beats(0, 110), ...beats(1_200, 1_250)],
  });
  expect((await flightOf('400002')).status).not.toBe('landed');
  expect(await storedEvents(db)).toEqual([]);
});

test('an outage lands nothing, makes no event, and shows in the status', async () => {
  const { server, db, flightOf, startInstance } = await startWorld([cruising('400001'), LAST_HEARD_ON_FINAL]);
  const instance = startInstance();
  await runMinutes(instance, 2);
  server.answers.world = (response) => response.writeHead(403).end();
  await runMinutes(instance, 10);
  await startInstance().run();

  expect(server.callTimes('world')).toEqual(beats(0, 120));
  expect((await flightOf('400002')).status).not.toBe('landed');
  expect(await storedEvents(db)).toEqual([]);
  expect(await readManifest(db)).toMatchObject({
    lastDataAt: SAMPLE_TIME + 110,
    latest: { nowS: SAMPLE_TIME + 770 },
  });
});

test("one feed's outage lands nothing while another goes on", async () => {
  const { server, flightOf, startInstance } = await startWorld([LAST_HEARD_ON_FINAL], ['world', 'other']);
  server.answers.other = (response) =>
    response.end(JSON.stringify(snapshotAt([cruising('400001')], server.clock.timeS)));
  const instance = startInstance();
  await runMinutes(instance, 2);
  server.answers.world = (response) => response.writeHead(502).end();
  await runMinutes(instance, 11);

  expect((await flightOf('400001')).times).toEqual(beats(0, 770));
  expect((await flightOf('400002')).status).not.toBe('landed');
});
