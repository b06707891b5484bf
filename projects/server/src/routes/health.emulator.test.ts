import { expect, it } from 'vitest';
import { CREDIT, startApi } from '../test-utils/apiServer';
import { NOW } from '../test-utils/records';
import { storeTick } from '../test-utils/storedFlights';

it('calls a store stale before its first tick', async () => {
  const { http } = await startApi();
  await http.get('/health').expect(200, { lastDataAt: null, stale: true, lastTickAgeS: null });
});

it('gives the age of the last tick, and tells the feed’s readers after two minutes without data', async () => {
  const { db, free, time } = await startApi();
  await storeTick(db, NOW);
  time.nowS += 120;
  expect(await free.ask('health')).toEqual({ lastDataAt: NOW, stale: false, lastTickAgeS: 120 });
  time.nowS += 1;
  expect((await free.ask('feed')).freshness).toEqual({ lastDataAt: NOW, stale: true });
});

it('calls the data stale while ingest ticks on over silent feeds', async () => {
  const { db, free } = await startApi();
  await storeTick(db, NOW - 4, { lastDataAt: NOW - 600 });
  expect(await free.ask('health')).toEqual({ lastDataAt: NOW - 600, stale: true, lastTickAgeS: 4 });
});

it('names the sources without their addresses or keys', async () => {
  const { http } = await startApi();
  await http.get('/sources').expect(200, { sources: [CREDIT] });
});
