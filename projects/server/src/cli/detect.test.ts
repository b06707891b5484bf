import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, expect, it } from 'vitest';

const START = Date.UTC(2027, 0, 5, 12) / 1000;
const folder = mkdtempSync(join(tmpdir(), 'oddtrack-'));
afterAll(() => rmSync(folder, { recursive: true }));

const northboundOverMadison = Array.from({ length: 40 }, (_, step) => [
  step * 10,
  42.7 + step * 0.02,
  -89.4,
  35000,
  432,
  0,
  0,
  0,
  { flight: 'UAL12', category: 'A3', squawk: step < 20 ? '2041' : '7700' },
]);
writeFileSync(
  join(folder, 'trace.json'),
  JSON.stringify({ icao: 'a12345', t: 'B738', timestamp: START, trace: northboundOverMadison }),
);

const detect = (...args) =>
  execa('tsx', [join(import.meta.dirname, 'detect.ts'), ...args], {
    preferLocal: true,
    reject: false,
    env: { INIT_CWD: folder },
  });

it('prints nothing but one line an event with --json', async () => {
  const { stdout, stderr, exitCode } = await detect('--json', 'trace.json');
  expect(stderr).toContain('Read 40 reports');
  expect(exitCode).toBe(0);
  expect(stdout.split('\n').map((line) => JSON.parse(line))).toMatchObject([
    {
      ruleId: 'squawk',
      icao24: 'a12345',
      eventTime: START + 200,
      airportIcao: null,
      routine: false,
      headline: 'Squawked 7700 near Madison',
      facts: { code: '7700', reportCount: 20 },
    },
  ]);
});

it('prints a table by default', async () => {
  const { stdout } = await detect('trace.json');
  expect(stdout.split('\n')).toEqual([
    'Time (UTC)           Rule    Address  Flight  Type  Airport  Routine  Headline',
    '2027-01-05 12:03:20  squawk  a12345   UAL12   B738  -        -        Squawked 7700 near Madison',
  ]);
});

it('fails on an unreadable file with its name and the cause', async () => {
  expect(await detect('trace.json', 'missing.json')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/Cannot read .*missing\.json: .*no such file/),
  });
});
