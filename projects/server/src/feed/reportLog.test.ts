import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ReportLog } from './reportLog';
import { parseSnapshot } from './snapshot';

const START = 1_800_000_000;
const [BLANK] = parseSnapshot({ now: START, ac: [{ hex: 'abc123' }] }, 'feed').reports;

it('gives back every value of every report, in a stable time order', () => {
  const keys = Object.keys(BLANK).filter((key) => key !== 'heardAt');
  const change = fc.tuple(
    fc.constantFrom(...keys),
    fc.constantFrom(0, -1.5, 7),
    fc.integer({ min: 0, max: 60 }),
  );
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const reports = changes.flatMap(([key, value, halves]) => [
        BLANK,
        { ...BLANK, [key]: value, heardAt: START + halves / 2 },
      ]);
      const log = new ReportLog();
      reports.forEach((report) => log.add(report));
      expect([...log]).toEqual(reports.toSorted((a, b) => a.heardAt - b.heardAt));
      expect(log.size).toBe(reports.length);
    }),
    { seed: 8 },
  );
});

it("deals reports into minutes, with each aircraft's together and in time order", () => {
  const log = new ReportLog();
  for (const [icao24, afterS] of [
    ['bbbbbb', 60],
    ['aaaaaa', 61],
    ['aaaaaa', 30],
    ['bbbbbb', 5],
    ['aaaaaa', 10],
  ]) {
    log.add({ ...BLANK, icao24, heardAt: START + afterS });
  }
  const batches = Array.from(log.batchesByAircraft(), ({ nowS, reports }) => [
    nowS - START,
    ...reports.map(({ heardAt }) => heardAt - START),
  ]);
  expect(batches).toEqual([
    [60, 10, 30, 5, 60],
    [120, 61],
  ]);
});
