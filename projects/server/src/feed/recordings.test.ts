import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { batchesOf, readRecordings } from './recordings';

const START = 1_800_000_000;
const folder = mkdtempSync(join(tmpdir(), 'oddtrack-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const trace = (icao, ...offsets) =>
  JSON.stringify({ icao, timestamp: START, trace: offsets.map((offsetS) => [offsetS, 50, 8, 1000]) });
const snapshot = (offsetS) => ({
  now: START + offsetS,
  aircraft: [{ hex: 'dddddd', lat: 1, lon: 2, seen_pos: 0 }],
});

it('merges every form of file in time order', async () => {
  const reports = await readRecordings([
    file('lines.ndjson', `\uFEFF${trace('aaaaaa', 1, 6)}\r\n\r\n${trace('bbbbbb', 3)}\r\n`),
    file('gzipped.json', gzipSync(trace('cccccc', 2, 7))),
    file('indented.json', JSON.stringify(snapshot(5), null, 2)),
    file('snapshot.json.gz', gzipSync(JSON.stringify(snapshot(4)))),
  ]);
  expect(reports.map(({ icao24, t }) => `${icao24[0]}${t - START}`).join(' ')).toBe('a1 c2 b3 d4 d5 a6 c7');
});

it('says how many rows of each file it read and skipped', async () => {
  const onProgress = vi.fn();
  const path = file('flawed.json', trace('aaaaaa', 1, 'x', 3));
  await readRecordings([path], onProgress);
  expect(onProgress.mock.calls).toEqual([[{ path, reportCount: 2, skippedRows: 1 }]]);
});

it.each([
  ['empty', '\n', /empty: the file is empty/],
  ['text', 'invalid api key', /text: expected a readsb trace or snapshot/],
  ['other', '{"photos":[]}', /other: Not a readsb snapshot/],
  ['quoted', trace('aaaaaa', '1', '2'), /quoted: every row is malformed/],
  ['cut-line', `${trace('aaaaaa', 1)}\n{"icao":`, /cut-line: line 2: .*JSON/],
  ['cut-gzip', gzipSync(trace('aaaaaa', 1)).subarray(0, 30), /cut-gzip: unexpected end of file/],
])('names the file and the cause: %s', async (name, content, message) => {
  await expect(readRecordings([file(name, content)])).rejects.toThrow(message);
});

it('deals each report once, into the first tick that could have served it', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 1000 }), { size: 'medium' }), (tenths) => {
      const reports = tenths.sort((a, b) => a - b).map((tenth) => ({ heardAt: START + tenth / 10 }));
      const batches = [...batchesOf(reports)];
      expect(batches.flatMap((batch) => batch.reports)).toEqual(reports);
      expect(new Set(batches.map(({ nowS }) => nowS)).size).toBe(batches.length);
      for (const { nowS, reports: dealt } of batches) {
        expect(nowS % 10).toBe(0);
        expect(dealt.length > 0 && dealt.every(({ heardAt }) => heardAt <= nowS && heardAt > nowS - 10)).toBe(
          true,
        );
      }
    }),
    { seed: 3 },
  );
});
