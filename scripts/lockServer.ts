import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

// A deploy leaves the workspace's lock file behind, and would install versions that no test has seen.
// Given that lock file and the server's package.json, npm prunes it to the server's part.
const scratch = mkdtempSync(join(tmpdir(), 'oddtrack-lock-'));
cpSync('package-lock.json', join(scratch, 'package-lock.json'));
cpSync('projects/server/package.json', join(scratch, 'package.json'));
await execa({ cwd: scratch })`npm install --package-lock-only --prefer-offline --loglevel error`;
cpSync(join(scratch, 'package-lock.json'), 'projects/server/package-lock.json');
rmSync(scratch, { recursive: true });
