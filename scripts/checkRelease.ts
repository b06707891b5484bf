import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkMissingSetting, checkNativeProjects, checkPhoneBundles } from './release/phoneApp';
import { checkServerBundle } from './release/serverBundle';

const CHECKS = {
  'The server bundle holds nothing from dev/, and loads with its own dependencies alone': checkServerBundle,
  'A missing app setting fails with its name': checkMissingSetting,
  'The native projects have their keys and entitlement, and only the permissions in use': checkNativeProjects,
  'The iOS and Android bundles build, and hold nothing from dev/': checkPhoneBundles,
};

for (const [claim, check] of Object.entries(CHECKS)) {
  const scratch = mkdtempSync(join(tmpdir(), 'oddtrack-release-'));
  try {
    await check(scratch);
    console.log(`ok   ${claim}`);
  } catch (error) {
    console.error(`FAIL ${claim}\n${(error as Error).message}`);
    process.exitCode = 1;
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}
