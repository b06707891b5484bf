import { execa, type Options } from 'execa';
import { startFirestore } from '../dev/stack/emulators';
import { findChromium } from '../dev/stack/prerequisites';

/** A suite that hangs should fail, and let the others run. */
const SUITE_TIMEOUT_MS = 15 * 60_000;

const results: { suite: string; passed: boolean; seconds: number }[] = [];

async function runSuite(suite: string, [program, ...args]: [string, ...string[]], options?: Options) {
  console.log(`\n${suite}\n`);
  const run = await execa(program, args, {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    timeout: SUITE_TIMEOUT_MS,
    ...options,
  });
  results.push({ suite, passed: !run.failed, seconds: Math.round(run.durationMs / 1000) });
}

async function main(): Promise<void> {
  findChromium();
  const firestore = await startFirestore();
  await runSuite('Unit and emulator tests', ['vitest', 'run'], {
    env: { FIRESTORE_EMULATOR_HOST: firestore.host },
  });
  await firestore.stop();
  await runSuite('App tests', ['jest'], { cwd: 'projects/app' });
  await runSuite('Browser tests', ['playwright', 'test']);

  console.log();
  for (const { suite, passed, seconds } of results)
    console.log(`${passed ? 'ok  ' : 'FAIL'} ${suite} (${seconds} s)`);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
