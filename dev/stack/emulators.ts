import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import baseConfig from '../../firebase.dev.json';
import type { DevSettings } from '../server/settings';
import { buildFunctionsSource } from './functionsSource';
import { Lifetime } from './lifetime';
import { projectPath } from './paths';
import { freePort, LOOPBACK } from './ports';
import { requireEmulatorTools } from './prerequisites';
import { startTool } from './tool';

export const PROJECT_ID = 'demo-oddtrack';
const ROUTINE_LINE =
  /^[i✔┌│├└] ?|^ +(Emulator Hub|Other reserved)|^Issues\?|Java version < 21|"severity":"INFO"/;

interface EmulatorOptions {
  /** Without them only Firestore starts. */
  functionSettings?: DevSettings;
  onLine?: (line: string) => void;
}

export interface Emulators {
  firestoreHost: string;
  /** Each function is served under its name below this address. */
  functionsUrl: string;
  ready: Promise<void>;
}

/** Each launch has its own folder and ports, so that several can run side by side. */
export async function launchEmulators(
  lifetime: Lifetime,
  { functionSettings, onLine }: EmulatorOptions = {},
): Promise<Emulators> {
  const folder = lifetime.temporaryFolder();

  const address = async () => ({ host: LOOPBACK, port: await freePort() });
  const emulators = {
    ...baseConfig.emulators,
    firestore: { ...(await address()), websocketPort: await freePort() },
    functions: await address(),
    hub: await address(),
    logging: await address(),
    eventarc: await address(),
    tasks: await address(),
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ ...baseConfig, emulators }));
  copyFileSync(projectPath(baseConfig.firestore.rules), join(folder, baseConfig.firestore.rules));
  if (functionSettings)
    await buildFunctionsSource(join(folder, baseConfig.functions.source), functionSettings);

  const only = functionSettings ? 'firestore,functions' : 'firestore';
  const ready = startTool(lifetime, {
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', '--only', only, '--project', PROJECT_ID, '--non-interactive'],
    cwd: folder,
    env: {
      TMPDIR: folder,
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
    },
    readyLine: /All emulators ready/,
    routineLine: ROUTINE_LINE,
    fatalLine: /Emulator has exited/,
    onLine,
  });
  return {
    firestoreHost: `${LOOPBACK}:${emulators.firestore.port}`,
    functionsUrl: `http://${LOOPBACK}:${emulators.functions.port}/${PROJECT_ID}/us-central1`,
    ready,
  };
}

/** An empty Firestore emulator for tests and benchmarks. `host` is the value for FIRESTORE_EMULATOR_HOST. */
export async function startFirestore(): Promise<{ host: string; stop: () => Promise<void> }> {
  await requireEmulatorTools();
  const lifetime = new Lifetime();
  const { firestoreHost, ready } = await lifetime.guard(launchEmulators(lifetime));
  await lifetime.guard(ready);
  return { host: firestoreHost, stop: lifetime.stop };
}
