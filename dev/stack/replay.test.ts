import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { replayOf } from './replay';

const START_S = 1_800_000_000;
const YEAR_S = 365 * DAY_S;

const hourOf = (icao24, fromS) =>
  Array.from({ length: 360 }, (_, index) => ({
    icao24,
    t: fromS + index * 10,
    heardAt: fromS + index * 10 + 1,
  }));
const historyOf = (recorded) => [...replayOf(recorded, START_S).history()].flatMap(({ reports }) => reports);
const gapsOf = (reports) => reports.slice(1).map(({ t }, index) => t - reports[index].t);

test('flights that are years apart all fall in the last 48 hours, and an ocean gap keeps its length', () => {
  const history = historyOf([
    ...hourOf('a', 0),
    ...hourOf('a', 5 * HOUR_S),
    ...hourOf('b', YEAR_S),
    ...hourOf('c', 3 * YEAR_S),
  ]);
  expect(history[0].t).toBeGreaterThan(START_S - 2 * DAY_S);
  expect(gapsOf(history).filter((gapS) => gapS !== 10)).toEqual([
    4 * HOUR_S + 10,
    30 * MINUTE_S,
    30 * MINUTE_S,
  ]);
});

test('shorter silences close too, when that is what it takes to fit', () => {
  const history = historyOf(
    Array.from({ length: 12 }, (_, index) => hourOf(`${index}`, index * 10 * HOUR_S)).flat(),
  );
  expect(history[0].t).toBeGreaterThan(START_S - 2 * DAY_S);
});

test('the last minutes are served live, each aircraft once, and then the sky is empty', () => {
  const { batchAt } = replayOf(hourOf('a', 0), START_S);
  expect(batchAt(START_S + 305).reports).toEqual([{ icao24: 'a', t: START_S + 299, heardAt: START_S + 300 }]);
  expect(batchAt(START_S + 12 * MINUTE_S).reports).toEqual([]);
});

test('an empty recording is refused', () => {
  expect(() => replayOf([], START_S)).toThrow('no reports');
});
