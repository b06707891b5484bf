import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { assertReleaseSourcesOnly } from './bundleSources';

const FUNCTIONS = ['api', 'ingest', 'purge', 'recheckSubscriptions', 'sendAlerts'];

/** A deploy uploads the functions folder without the workspace, so `scratch` must lie outside it. */
export async function checkServerBundle(scratch: string): Promise<void> {
  await execa`npm run build:server`;
  assertReleaseSourcesOnly('projects/server/dist/index.cjs.map', 'services/messagingSender.ts');

  for (const part of ['package.json', 'package-lock.json', 'dist'])
    cpSync(join('projects/server', part), join(scratch, part), { recursive: true });
  const alone = execa({
    cwd: scratch,
    env: { GCLOUD_PROJECT: 'demo-oddtrack', METADATA_SERVER_DETECTION: 'none' },
  });
  await alone`npm ci --omit=dev --ignore-scripts --prefer-offline --loglevel error`;
  const listFunctions =
    "Object.entries(require('./')).filter(([, value]) => value.__endpoint).map(([name]) => name).sort().join()";
  assert.equal((await alone`node --print ${listFunctions}`).stdout, FUNCTIONS.join());
}
