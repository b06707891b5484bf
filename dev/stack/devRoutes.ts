import type { Database } from '@oddtrack/server/store/database';
import { Router } from 'express';
import { createControlsRouter } from '../controls/router';
import { DEV_USER_AGENT, type DevSettings } from '../server/settings';
import { createPhotoSite } from '../sky/photos/site';
import { snapshotOf } from '../sky/readsb';
import { createFakeStoreRouter } from '../store/router';
import { createClockRouter, type FakeClock } from './fakeClock';
import { createOutboxRouter } from './outbox';
import { projectPath } from './paths';
import type { Traffic } from './traffic';

export interface DevParts {
  devServerUrl: string;
  db: Database;
  clock: FakeClock;
  /** Null when the functions poll a real feed. */
  traffic: Traffic | null;
}

/** Every outside service that the functions and the app meet in development. */
export function createDevRoutes(parts: DevParts): Router {
  const { clock, traffic } = parts;
  const routes = Router()
    .get('/info', (_request, response) => {
      response.json({ nowS: clock.nowS(), dataLabel: traffic?.dataLabel ?? null });
    })
    .get('/favicon.ico', (_request, response) =>
      response.sendFile('icon.png', { root: projectPath('projects/app/assets') }),
    )
    .use('/clock', createClockRouter(clock))
    .use('/push', createOutboxRouter())
    .use('/store', createFakeStoreRouter({ nowS: clock.nowS }))
    .use('/controls', createControlsRouter(parts));
  if (traffic) {
    routes.get('/feed/aircraft.json', (_request, response) => {
      response.json(snapshotOf(traffic.player.batchAt(clock.nowS())));
    });
  }
  if (traffic?.sky)
    routes.use('/photos', createPhotoSite(traffic.sky.dispatcher.hangar, `${parts.devServerUrl}/photos`));
  return routes;
}

/** The settings that point the functions' real clients at the routes above. */
export function sourcesOnDevServer(devServerUrl: string, traffic: Traffic): DevSettings['sources'] {
  const { sourceId: id, sourceName: name, sky } = traffic;
  return {
    feeds: [{ id, urls: [`${devServerUrl}/feed/aircraft.json`], credit: { name } }],
    photoSiteUrl: sky && `${devServerUrl}/photos`,
    userAgent: DEV_USER_AGENT,
  };
}
