import { createServer } from 'node:http';
import { backfill } from '@oddtrack/server/ingest/backfill';
import express, { type Express } from 'express';
import { Firestore } from 'firebase-admin/firestore';
import type { DevSettings } from '../server/settings';
import { createApiProxy } from './apiProxy';
import { createDevRoutes, sourcesOnDevServer } from './devRoutes';
import { launchEmulators, PROJECT_ID } from './emulators';
import { serveExportedApp, serveLiveApp, servePhoneApp } from './expo';
import { FakeClock } from './fakeClock';
import { Lifetime } from './lifetime';
import { lanAddress, listenFrom, LOOPBACK } from './ports';
import { requireEmulatorTools } from './prerequisites';
import { runSchedules } from './scheduler';
import { batchesUntilHandover, replayedTraffic, simulatedTraffic, type Traffic } from './traffic';

export interface StackOptions {
  /** `none` runs the backend alone. */
  app: 'live' | 'exported' | 'phone' | 'none';
  /** The first port to try. Any free one by default. */
  port?: number;
  /** Recordings to play in place of the simulated sky. */
  replayFiles?: string[];
  /** Real feeds to poll in place of the simulated sky. */
  realSources?: DevSettings['sources'];
  /** Hears the start's progress, and then what the functions and Metro have to say. */
  log?: (line: string) => void;
}

export interface Stack {
  /** The dev server, which fronts everything else. */
  url: string;
  /** What to open in the browser, or in the phone's development build. */
  appUrl: string;
  stop: () => Promise<void>;
  /** Rejects if a part of the stack dies. The rest has been stopped by then. */
  failure: Promise<never>;
}

interface Setting extends StackOptions {
  lifetime: Lifetime;
  routes: Express;
  url: string;
  log: (line: string) => void;
}

/** Starts the whole product on this machine, and answers when it is ready for use. */
export async function startStack(options: StackOptions): Promise<Stack> {
  await requireEmulatorTools();
  const lifetime = new Lifetime();
  return lifetime.guard(start(lifetime, options));
}

async function start(lifetime: Lifetime, { log = () => {}, ...options }: StackOptions): Promise<Stack> {
  const routes = express();
  const server = createServer(routes);
  const isOnLan = options.app === 'phone';
  const port = await listenFrom(server, options.port ?? 0, isOnLan ? '0.0.0.0' : LOOPBACK);
  lifetime.onStop(() => server.close().closeAllConnections());
  const url = `http://${isOnLan ? lanAddress() : LOOPBACK}:${port}`;

  const setting = { ...options, lifetime, routes, url, log };
  const [{ appUrl, handler }] = await Promise.all([startApp(setting), startBackend(setting)]);
  if (handler) routes.use(handler);
  return { url, appUrl, stop: lifetime.stop, failure: lifetime.failure };
}

async function startApp({ app, lifetime, url, log }: Setting) {
  if (app === 'none') return { appUrl: url };
  if (app === 'phone') return { appUrl: await servePhoneApp(lifetime, url, log) };
  const handler = await (app === 'live' ? serveLiveApp(lifetime, log) : serveExportedApp(lifetime));
  log('Built the app');
  return { appUrl: url, handler };
}

async function startBackend({
  lifetime,
  routes,
  url,
  log,
  replayFiles,
  realSources,
}: Setting): Promise<void> {
  const clock = new FakeClock();
  let traffic: Traffic | null = null;
  let sources = realSources;
  if (replayFiles || !sources) {
    traffic = replayFiles ? await replayedTraffic(replayFiles, clock.nowS()) : simulatedTraffic(clock.nowS());
    sources = sourcesOnDevServer(url, traffic);
  }

  const { firestoreHost, functionsUrl, ready } = await launchEmulators(lifetime, {
    functionSettings: { devServerUrl: url, sources },
    onLine: log,
  });
  Object.assign(process.env, { FIRESTORE_EMULATOR_HOST: firestoreHost, METADATA_SERVER_DETECTION: 'none' });
  const db = new Firestore({ projectId: PROJECT_ID });
  routes.use(createDevRoutes({ devServerUrl: url, db, clock, traffic }));
  await ready;
  log('Started the emulators');

  const apiProxy = createApiProxy(functionsUrl);
  const stored = traffic && backfill(db, batchesUntilHandover(traffic, apiProxy, clock.nowS));
  await Promise.all([apiProxy, stored]);
  routes.use('/api', await apiProxy);
  if (traffic) log('Ran the detector over the history');

  void runSchedules({ functionsUrl, clock, signal: lifetime.signal, log });
  await clock.untilIdle();
}
