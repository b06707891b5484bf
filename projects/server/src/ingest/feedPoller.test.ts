import { gzipSync } from 'node:zlib';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, test, vi } from 'vitest';
import * as downloads from '../services/download';
import { startFeedServer } from '../test-utils/feedServer';
import { cruising, snapshotAt } from '../test-utils/traffic';
import { FeedPoller } from './feedPoller';

vi.mock('firebase-functions/logger');

const TRAFFIC = [cruising('400001')];
const json = (body) => (response) => response.end(JSON.stringify(body));
const status = (code, headers) => (response) => response.writeHead(code, headers).end('<h1>No</h1>');
const sourcesOf = (batch) => batch.reports.map(({ sourceId }) => sourceId);
const loggedCauses = () => logger.warn.mock.calls.map(([, { cause }]) => cause);

let server;
beforeEach(async () => {
  vi.clearAllMocks();
  server = await startFeedServer(TRAFFIC);
});

function pollerOf(feeds, pauses = {}) {
  return new FeedPoller({ feeds, clock: server.clock, userAgent: 'Oddtrack (ops@example.org)' }, pauses);
}

async function pollBetween(poller, fromS, toS = fromS) {
  let batch;
  for (let beat = SAMPLE_TIME + fromS; beat <= SAMPLE_TIME + toS; beat += 10) {
    await server.clock.sleepUntil(beat);
    batch = await poller.poll(beat);
  }
  return batch;
}

test("a call names the app and carries the feed's own headers", async () => {
  await pollBetween(pollerOf([{ ...server.feed('a'), headers: { 'API-Key': 'secret' } }]), 0);
  expect(server.requests[0].headers).toMatchObject({
    'user-agent': 'Oddtrack (ops@example.org)',
    'api-key': 'secret',
  });
});

test("several feeds' reports come in time order", async () => {
  server.answers.late = (response) => setTimeout(json(snapshotAt(TRAFFIC, SAMPLE_TIME - 5)), 20, response);
  const batch = await pollBetween(pollerOf([server.feed('a'), server.feed('late')]), 0);
  expect(sourcesOf(batch)).toEqual(['late', 'a']);
});

test.each([
  ['a 500', status(500), 'HTTP 500'],
  ['a 429', status(429), 'HTTP 429'],
  ['a 403', status(403), 'HTTP 403'],
  ['a redirect', status(302, { location: '/good' }), 'HTTP 302'],
  ['HTML', status(200), 'not valid JSON'],
  ['other JSON', json({ error: 'Try later' }), 'Not a readsb snapshot'],
  ['half a body', (response) => response.end('{"now":1800000000,"aircraft":[{"hex":"4'), 'JSON'],
  ['a dropped connection', (response) => response.write('{"now":', () => response.destroy()), 'terminated'],
  ['a stale time', json(snapshotAt(TRAFFIC, SAMPLE_TIME - 61)), '61 s old'],
  ['a time to come', json(snapshotAt(TRAFFIC, SAMPLE_TIME + 61)), '61 s ahead'],
])('%s is logged with its cause, and the other feed goes on', async (_, answer, cause) => {
  server.answers.bad = answer;
  expect(sourcesOf(await pollBetween(pollerOf([server.feed('bad'), server.feed('good')]), 0))).toEqual([
    'good',
  ]);
  expect(loggedCauses()).toEqual([expect.stringContaining(cause)]);
});

test('a reply that unpacks to a gigabyte is dropped at the limit', async () => {
  const bomb = Buffer.concat(new Array(1_000).fill(gzipSync(' '.repeat(1e6))));
  server.answers.bad = (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(bomb);
  await pollBetween(pollerOf([server.feed('bad')]), 0);
  await vi.waitFor(() => expect(loggedCauses()).toEqual([expect.stringContaining('over 100 MB')]), 30_000);
});

test('a malformed aircraft costs only its own row', async () => {
  const { now, aircraft } = snapshotAt(TRAFFIC, SAMPLE_TIME);
  server.answers.a = json({
    now,
    aircraft: [{ hex: 7 }, null, ...aircraft, { hex: '400002', lat: 'north' }],
  });
  expect((await pollBetween(pollerOf([server.feed('a')]), 0)).reports).toMatchObject([{ icao24: '400001' }]);
});

test('a reply of nothing but malformed aircraft is logged', async () => {
  server.answers.a = json({ now: SAMPLE_TIME, aircraft: [{ address: '400001' }] });
  await pollBetween(pollerOf([server.feed('a')]), 0);
  expect(logger.warn).toHaveBeenCalledWith('Feed a: most rows are malformed', { skippedRows: 1 });
});

test('an empty list is no fault', async () => {
  server.answers.a = json({ now: SAMPLE_TIME * 1000, ac: [] });
  expect(await pollBetween(pollerOf([server.feed('a')]), 0, 30)).toEqual({
    nowS: SAMPLE_TIME + 30,
    reports: [],
  });
  expect(server.callTimes('a')).toEqual([0, 10, 20, 30]);
});

test('a slow feed holds no tick up, is not called twice at once, and joins a later tick', async () => {
  let waiting;
  server.answers.slow = (response) => (waiting = response);
  const poller = pollerOf([server.feed('slow'), server.feed('good')]);
  expect(sourcesOf(await pollBetween(poller, 0, 10))).toEqual(['good']);
  expect(server.callTimes('slow')).toEqual([0]);

  server.answers.slow = json({ now: SAMPLE_TIME, aircraft: [] });
  json(snapshotAt(TRAFFIC, SAMPLE_TIME))(waiting);
  await vi.waitFor(
    async () => expect(sourcesOf(await pollBetween(poller, 20))).toEqual(['slow', 'good']),
    5_000,
  );
});

test('a feed that hangs, before or within its body, is given up and called again', async () => {
  const { download } = downloads;
  const hurried = vi.spyOn(downloads, 'download');
  hurried.mockImplementation((url, options) =>
    download(url, { ...options, timeoutMs: options.timeoutMs / 16 }),
  );
  server.answers.mute = () => {};
  server.answers.stalled = (response) => response.write('{"now":');
  const poller = pollerOf([server.feed('mute'), server.feed('stalled')]);
  expect((await pollBetween(poller, 0)).reports).toEqual([]);
  await vi.waitFor(
    () => expect(loggedCauses()).toEqual(new Array(2).fill(expect.stringContaining('Timeout'))),
    30_000,
  );

  hurried.mockRestore();
  server.answers.mute = server.answers.stalled = undefined;
  expect(sourcesOf(await pollBetween(poller, 10)).sort()).toEqual(['mute', 'stalled']);
});

test.each([
  ['a fault doubles the wait up to a minute', status(502), 200, [0, 10, 30, 70, 130, 190]],
  ['a 429 doubles the wait up to 5 min', status(429), 900, [0, 20, 60, 140, 300, 600, 900]],
  ['Retry-After in seconds is obeyed', status(429, { 'retry-after': '95' }), 200, [0, 100, 200]],
  [
    'Retry-After as a date is obeyed',
    status(503, { date: 'Fri, 15 Jan 2027 08:00:00 GMT', 'retry-after': 'Fri, 15 Jan 2027 08:02:00 GMT' }),
    200,
    [0, 120],
  ],
  ['a 403 stops the feed for an hour', status(403), 4_000, [0, 3_600]],
])('%s', async (_, answer, untilS, callTimes) => {
  server.answers.a = answer;
  await pollBetween(pollerOf([server.feed('a')]), 0, untilS);
  expect(server.callTimes('a')).toEqual(callTimes);
});

test('a good reply ends the back-off', async () => {
  const poller = pollerOf([server.feed('a')]);
  server.answers.a = status(429);
  await pollBetween(poller, 0, 50);
  server.answers.a = undefined;
  await pollBetween(poller, 60, 80);
  expect(server.callTimes('a')).toEqual([0, 20, 60, 70, 80]);
  expect(poller.pauses()).toEqual({});
});

test("one broken URL leaves the feed's others alone, and is called after them", async () => {
  server.answers.broken = status(404);
  await pollBetween(pollerOf([server.feed('a', ['broken', 'sound'])]), 0, 30);
  expect(server.callTimes('broken')).toEqual([0, 20]);
  expect(server.callTimes('sound')).toEqual([0, 10, 20, 30]);
  expect(server.requests.find(({ elapsedS }) => elapsedS === 20).path).toBe('sound');
});

test('a 429 pauses the whole feed, which then goes on with the URL that was refused', async () => {
  const poller = pollerOf([server.feed('a', ['first', 'second', 'third'])]);
  server.answers.second = status(429);
  await pollBetween(poller, 0, 10);
  server.answers.second = undefined;
  await pollBetween(poller, 20);
  expect(server.requests.map(({ path }) => path)).toEqual(['first', 'second', 'second', 'third', 'first']);
});

test('a pause outlasts a restart, but not a change of key', async () => {
  const feed = server.feed('a');
  const poller = pollerOf([feed]);
  server.answers.a = status(403);
  await pollBetween(poller, 0);
  await pollBetween(pollerOf([feed], poller.pauses()), 10);
  await pollBetween(pollerOf([{ ...feed, headers: { key: 'new' } }], poller.pauses()), 20);
  expect(server.callTimes('a')).toEqual([0, 20]);
});
