import { once } from 'node:events';
import { get as httpGet } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import express from 'express';
import pMap from 'p-map';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startApi } from './test-utils/apiServer';
import { newEvent, NOW } from './test-utils/records';
import { newInstall } from './test-utils/installs';
import { interceptReads } from './test-utils/interceptRequests';

vi.mock('firebase-functions/logger');

/** Cloud Functions reads the body itself, with a far higher limit, and then calls the app. */
function likeCloudFunctions(api) {
  const options = { limit: '32mb', verify: (request, _response, bytes) => void (request.rawBody = bytes) };
  return express().use(express.json(options), express.raw({ ...options, type: '*/*' }), (request, response) =>
    api(request, response),
  );
}

const errorOf = async (request) => {
  const { status, body } = await request;
  return { status, ...body.error };
};
const bodyOfBytes = (bytes) => `{}${' '.repeat(bytes - 2)}`;

describe.each([
  ['by itself', (api) => api],
  ['under Cloud Functions', likeCloudFunctions],
])('bodies, %s', (_name, host) => {
  it('takes 32 KB and refuses a byte more, however it is packed', async () => {
    const { http } = await startApi({ host });
    const post = () =>
      http
        .post('/feed')
        .type('json')
        .serialize((bytes) => bytes);
    const tooLarge = { status: 413, code: 'too_large', message: 'The body is over the limit of 32 KB.' };
    await post().send(bodyOfBytes(32_768)).expect(200);
    expect(await errorOf(post().send(bodyOfBytes(32_769)))).toEqual(tooLarge);
    expect(
      await errorOf(
        post()
          .set('content-encoding', 'gzip')
          .send(gzipSync(bodyOfBytes(1e6))),
      ),
    ).toEqual(tooLarge);

    const chunked = post();
    chunked.write(bodyOfBytes(32_769));
    expect(await errorOf(chunked)).toEqual(tooLarge);
  });

  it('refuses a body that is no JSON object, and takes none as the defaults', async () => {
    const { http } = await startApi({ host });
    expect(await errorOf(http.post('/feed').send([]))).toMatchObject({ code: 'invalid_request' });
    expect(await errorOf(http.post('/feed').type('form').send('{"filter":{}}'))).toMatchObject({
      code: 'invalid_request',
    });
    await http.post('/feed').expect(200);
  });
});

describe('errors', () => {
  it('name the field at fault', async () => {
    const { http } = await startApi();
    const feed = (filter) => http.post('/feed').send({ filter });
    const faults = {
      'filter.ruleIds.0': feed({ ruleIds: ['ufo'] }),
      'filter.ruleIds': feed({ ruleIds: Array(16).fill('hold') }),
      'filter.area.countries': feed({ area: { kind: 'countries', countries: Array(261).fill('GB') } }),
      'filter.area.radiusKm': feed({ area: { kind: 'circle', lat: 0, lon: 0, radiusKm: 20_000 } }),
      cursor: http.post('/feed').send({ cursor: 'page 2' }),
      lat: http.post('/radar').send({ lat: 91, lon: 0 }),
      query: http.post('/find').send({ query: 'x'.repeat(25), dayStart: NOW - 1, dayEnd: NOW }),
      eventId: http.get('/events/..%2Finstalls'),
      after: http.get('/flights/406f78-1800000000?after=noon'),
      icao24: http.get('/photos/~406f78'),
    };
    for (const [field, request] of Object.entries(faults)) {
      const { status, code, message } = await errorOf(request);
      expect([status, code, message.split(':')[0]]).toEqual([400, 'invalid_request', field]);
    }
  });

  it('are JSON for broken JSON, a broken path and an unknown route', async () => {
    const { http } = await startApi();
    expect(await errorOf(http.post('/feed').type('json').send('{"filter":'))).toMatchObject({
      code: 'invalid_request',
    });
    expect(await errorOf(http.get('/events/%E0%A4'))).toMatchObject({ code: 'invalid_request' });
    expect(await errorOf(http.get('/radar?lat=51.5&lon=-0.5'))).toEqual({
      status: 404,
      code: 'not_found',
      message: 'There is no GET /radar.',
    });
  });

  it('keep a database fault to themselves, and no cache keeps it', async () => {
    const { db, http, store, free } = await startApi();
    const event = newEvent('squawk', NOW);
    await store([event]);
    let failingPath;
    interceptReads(db, ({ documents }, send) =>
      documents[0].includes(failingPath) ? Promise.reject(new Error('an inner detail')) : send(),
    );

    for (failingPath of ['/eventDigests/index', '/eventDigests/notable', '/events/']) {
      expect(await errorOf(http.post('/feed'))).toEqual({
        status: 500,
        code: 'internal',
        message: 'The server failed. Try again.',
      });
    }
    failingPath = 'nothing';
    expect((await free.ask('feed')).events).toEqual([event]);
  });
});

it('compresses answers, and lets no HTTP cache keep them', async () => {
  const { http, store } = await startApi();
  await store([newEvent('squawk', NOW), newEvent('hold', NOW)]);
  await http.post('/feed').expect('content-encoding', 'gzip').expect('cache-control', 'no-store');
});

describe('floods', () => {
  /** The window stands still, however slow the machine. */
  async function startWithinOneWindow() {
    const { url } = await startApi();
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    // Node's own client keeps its connections, and so is several times quicker than supertest.
    return async (status, address, install = newInstall()) => {
      const request = httpGet(`${url}/sources`, {
        headers: { ...install.headers, 'x-forwarded-for': address },
      });
      const [response] = await once(request, 'response');
      expect(response.statusCode).toBe(status);
      return { headers: response.headers, body: await json(response) };
    };
  }
  const repeat = (count, send) => pMap(Array(count).keys(), send, { concurrency: 20 });

  it('stop one install at 200 requests, spare its neighbours, and end with the window', async () => {
    const expectStatus = await startWithinOneWindow();
    const runaway = newInstall();
    await repeat(200, () => expectStatus(200, '192.0.2.1', runaway));

    const { headers, body } = await expectStatus(429, '192.0.2.1', runaway);
    expect(headers['retry-after']).toBe('10');
    expect(body.error).toEqual({
      code: 'too_many_requests',
      message: expect.stringContaining('200 requests in 10 seconds'),
    });
    await expectStatus(200, '192.0.2.1');
    await expectStatus(200, '192.0.2.2', runaway);

    vi.advanceTimersByTime(10_000);
    await expectStatus(200, '192.0.2.1', runaway);
  });

  it('stop one address at 3,000 requests, whatever ids and earlier addresses it claims', async () => {
    const expectStatus = await startWithinOneWindow();
    await repeat(3_000, (index) => expectStatus(200, `198.51.100.${index % 256}, 2001:db8::${index}`));
    await expectStatus(429, '203.0.113.9, 2001:db8::ffff');
    await expectStatus(200, '192.0.2.2');
  });
});
