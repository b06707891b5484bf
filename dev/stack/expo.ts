import { availableParallelism } from 'node:os';
import express, { type RequestHandler } from 'express';
import getPort, { portNumbers } from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import ky from 'ky';
import type { Lifetime } from './lifetime';
import { projectPath } from './paths';
import { freePort, LOOPBACK } from './ports';
import { runTool, startTool, type Tool } from './tool';

const METRO_LINES = {
  readyLine: /Waiting on http/,
  // The resources are images in Leaflet's stylesheet, which the map never shows.
  routineLine: /local resources in CSS|^\|\s*$|^Logs for your project|^Web Bundled|% \( *\d+\/\d+\)$/,
};
const USUAL_METRO_PORT = 8081;
/** Left to itself, Metro would bundle on only one of two cores. */
const ALL_CORES = ['--max-workers', `${Math.min(availableParallelism(), 8)}`];

function expo(folder: string, args: string[], env?: Tool['env']): Tool {
  return {
    name: 'Expo',
    command: [process.execPath, projectPath('node_modules/expo/bin/cli'), ...args, ...ALL_CORES],
    cwd: projectPath(folder),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      ...env,
    },
  };
}

/** The browser app as Metro serves it, with edits shown live. Answers once the first bundle is built. */
export async function serveLiveApp(lifetime: Lifetime, onLine: Tool['onLine']): Promise<RequestHandler> {
  const port = await freePort();
  const metro = expo('dev', ['start', '--web', '--localhost', '--port', `${port}`], {
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  await startTool(lifetime, { ...metro, ...METRO_LINES, onLine });

  const target = `http://${LOOPBACK}:${port}`;
  // A bundle that fails is no reason to stop: Metro reports the error, and builds again once it is mended.
  const read = (path: string) => ky.get(target + path, { timeout: false, throwHttpErrors: false }).text();
  const [, bundlePath] = /<script src="(.+?)"/.exec(await read('/')) ?? [];
  if (bundlePath) await read(bundlePath);
  return createProxyMiddleware({ target, ws: true });
}

/** The browser app as an optimised build. */
export async function serveExportedApp(lifetime: Lifetime): Promise<RequestHandler> {
  const folder = lifetime.temporaryFolder();
  await runTool(lifetime, expo('dev', ['export', '--platform', 'web', '--output-dir', folder]));
  // Every screen has an address of its own, and all of them are the one page.
  return express
    .Router()
    .use(express.static(folder))
    .get('/*screen', (_request, response) => response.sendFile('index.html', { root: folder }));
}

/** Serves a phone's development build on the local network, and answers with the address to open in it. */
export async function servePhoneApp(
  lifetime: Lifetime,
  devServerUrl: string,
  onLine: Tool['onLine'],
): Promise<string> {
  const { hostname } = new URL(devServerUrl);
  const port = await getPort({ port: portNumbers(USUAL_METRO_PORT, USUAL_METRO_PORT + 100) });
  const metro = expo('dev/phone', ['start', '--dev-client', '--lan', '--port', `${port}`], {
    ODDTRACK_DEV_SERVER_URL: devServerUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
  });
  await startTool(lifetime, { ...metro, ...METRO_LINES, onLine });
  return `http://${hostname}:${port}`;
}
