import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoCommits } from './commitSize';

const MEGABYTE = Buffer.alloc(1e6);
const writeOf = (size, index) => ({
  collection: 'sky',
  id: `${index}`,
  kind: 'set',
  data: { bytes: MEGABYTE.subarray(0, size) },
});

test('commits keep every write in order, and stay under 4 MiB', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e6), { maxLength: 60, size: 'max' }), (sizes) => {
      const writes = sizes.map(writeOf);
      const commits = splitIntoCommits(writes);
      expect(commits.flat().map(({ id }) => id)).toEqual(writes.map(({ id }) => id));
      for (const commit of commits) {
        expect(commit.reduce((sum, { data }) => sum + data.bytes.length, 0)).toBeLessThan(3.9 * 2 ** 20);
      }
    }),
    { seed: 1 },
  );
});

test('the last commit is the full one, with room for the manifest', () => {
  const commits = splitIntoCommits(new Array(1_000).fill(10).map(writeOf));
  expect(commits.map((commit) => commit.length)).toEqual([2, 499, 499]);
});

test('no writes still make a commit, for the manifest', () => {
  expect(splitIntoCommits([])).toEqual([[]]);
});
