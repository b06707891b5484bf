import { ENDPOINTS, errorBodySchema, ERROR_STATUS } from '@oddtrack/shared';
import supertest from 'supertest';
import { expect } from 'vitest';
import { createApi } from '../app';
import { createEventPlanner } from '../store/events/eventWrites';
import { emulatorDatabase } from './emulatorDatabase';
import { newInstall, proHeaders } from './installs';
import { NOW } from './records';
import { serve } from './serve';
import { commitWrites } from './storedEvents';

export const CREDIT = { name: 'Sample Network', url: 'https://network.example/', licence: 'ODbL 1.0' };
const SIGNING_KEY = 'a signing key for these tests alone';

/** The API with cold caches and a clock that stands still at `time.nowS`. `host` wraps it as a runtime would. */
export async function startApi({
  db = emulatorDatabase(),
  pageEntries,
  host = (api) => api,
  ...overrides
} = {}) {
  const time = { nowS: NOW };
  const services = {
    db,
    clock: { nowS: async () => time.nowS },
    feeds: [{ id: 'sample', urls: [], headers: { 'x-key': 'private' }, credit: CREDIT }],
    photoSiteUrl: null,
    userAgent: 'Oddtrack/1.0 (+https://oddtrack.example/)',
    signingKey: SIGNING_KEY,
    ...overrides,
  };
  const url = await serve(host(createApi(services)));
  const http = supertest(url);
  const planner = createEventPlanner(db, pageEntries);

  return {
    db,
    time,
    url,
    http,
    free: clientOf(http, async () => newInstall().headers),
    pro: clientOf(http, () => proHeaders(SIGNING_KEY, time.nowS)),
    store: async (events) => commitWrites(db, await planner.plan(events, time.nowS)),
  };
}

/** Checks every answer against the shared contract. */
function clientOf(http, headersOf) {
  async function send(name, input) {
    const { method, path } = ENDPOINTS[name];
    const headers = await headersOf();
    const request = http[method](path.replace(/:(\w+)/, (_, field) => input[field])).set(headers);
    return method === 'get' ? request.query(input) : request.send(input);
  }
  async function ask(name, input = {}) {
    const { status, body } = await send(name, input);
    expect(status, body.error?.message).toBe(200);
    return ENDPOINTS[name].response.parse(body);
  }
  async function refusal(name, input = {}) {
    const { status, body } = await send(name, input);
    const { code } = errorBodySchema.parse(body).error;
    expect(status).toBe(ERROR_STATUS[code]);
    return code;
  }
  async function feedPages(filter = {}, cursor = null) {
    const page = await ask('feed', { filter, cursor });
    return [page.events, ...(page.nextCursor ? await feedPages(filter, page.nextCursor) : [])];
  }
  return { ask, refusal, feedPages };
}
