import { existsSync } from 'node:fs';
import { setInterval } from 'node:timers';
import { parseCommandLine, USAGE } from './commandLine';
import { projectPath } from './paths';
import { startStack } from './startStack';

const SETTINGS_FILE = projectPath('dev/.env');

/** npm passes a SIGTERM only to the shell in which it runs a script, and that shell dies without passing it on. */
function stopWithParent(): void {
  const parentId = process.ppid;
  setInterval(() => process.ppid === parentId || process.kill(process.pid, 'SIGTERM'), 500).unref();
}

async function main(): Promise<void> {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const options = parseCommandLine(process.argv.slice(2), process.env);
  if (!options) return console.log(USAGE);

  if (process.env.npm_lifecycle_event) stopWithParent();
  const feedNames = options.realSources?.feeds.map(({ credit }) => credit.name).join(', ');
  console.log(
    `Starting Oddtrack on ${options.replayFiles ? 'a recording' : (feedNames ?? 'a simulated sky')}...`,
  );
  const { url, appUrl, failure } = await startStack({ ...options, log: (line) => console.log(`  ${line}`) });
  console.log(
    `\nOddtrack is running. Ctrl-C stops it.\n  App       ${appUrl}\n  Controls  ${url}/controls\n`,
  );
  await failure;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
