import compression from 'compression';
import express, { type Express } from 'express';
import { readJsonBody } from './middleware/body';
import { answerWithError, refuseUnknownRoute } from './middleware/errors';
import { refuseFloods } from './middleware/floods';
import { forbidHttpCaching } from './middleware/noStore';
import { airportActivityRoute } from './routes/airportActivity';
import { entitlementRoute } from './routes/entitlement';
import { eventRoute } from './routes/event';
import { feedRoute } from './routes/feed';
import { findRoute } from './routes/find';
import { flightRoute } from './routes/flight';
import { happeningRoute } from './routes/happening';
import { healthRoute } from './routes/health';
import { highlightsRoute } from './routes/highlights';
import { photoRoute } from './routes/photo';
import { radarRoute } from './routes/radar';
import type { RouteFactory } from './routes/route';
import { settingsRoute } from './routes/settings';
import { sourcesRoute } from './routes/sources';
import type { ServerServices } from './services/types';
import { createReaders } from './store/readers';

const ROUTES: RouteFactory[] = [
  feedRoute,
  happeningRoute,
  highlightsRoute,
  eventRoute,
  flightRoute,
  photoRoute,
  findRoute,
  radarRoute,
  airportActivityRoute,
  settingsRoute,
  entitlementRoute,
  sourcesRoute,
  healthRoute,
];

/** Google's front end appends the address that it saw to X-Forwarded-For. Whatever comes before is the client's own word. */
const TRUSTED_PROXIES = 1;

export function createApi(services: ServerServices): Express {
  const readers = createReaders(services.db);
  const api = express().disable('x-powered-by').disable('etag').set('trust proxy', TRUSTED_PROXIES);
  api.use(forbidHttpCaching, refuseFloods(), readJsonBody, compression());
  for (const createRoute of ROUTES) api.use(createRoute(services, readers));
  api.use(refuseUnknownRoute, answerWithError);
  return api;
}
