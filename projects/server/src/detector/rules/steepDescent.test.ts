import { describe, expect, it } from 'vitest';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { cruising, type Setup } from '../test-utils/pilot';

const descent = (fromFt: number, lossFt: number, durationS: number, setup: Setup = {}) =>
  cruising({ altFt: fromFt, ...setup })
    .fly(400)
    .fly(durationS, { toFt: fromFt - lossFt });
const isMarked = (pilot) => confirmedOf('steep_descent', pilot).map(({ facts }) => facts.markedAt !== null);

describe('steep descent', () => {
  it('reports the steep stretch and no more', () => {
    const [event] = confirmedOf('steep_descent', descent(37_000, 12_000, 180).fly(200));
    expect(event).toMatchObject({
      headline: 'Descended 12,000 ft in 3 min over the North Atlantic',
      routineReason: null,
      facts: { fromFt: 37_000, lossFt: 12_000, durationS: 180, averageFpm: 4_000, markedAt: null },
    });
    expect(event.windowEnd - event.windowStart).toBe(180);
  });

  it.each([
    ['from FL250', 25_000, 9_000, 150, 1],
    ['from just under FL250', 24_900, 9_000, 150, 0],
    ['8,000 ft', 35_000, 8_000, 120, 1],
    ['7,900 ft', 35_000, 7_900, 120, 0],
    ['3,000 fpm for 4 min', 35_000, 12_000, 240, 1],
    ['2,950 fpm for 4 min', 35_000, 11_800, 240, 0],
    ['8,000 ft in over 4 min', 35_000, 8_000, 250, 0],
  ])('%s', (_name, fromFt, lossFt, durationS, count) => {
    expect(confirmedOf('steep_descent', descent(fromFt, lossFt, durationS).fly(60))).toHaveLength(count);
  });

  it('is provisional from 4,800 ft', () => {
    expect(statesOf('steep_descent', descent(35_000, 4_800, 80))).toEqual(['provisional', 'withdrawn']);
    expect(statesOf('steep_descent', descent(35_000, 4_700, 80))).toEqual([]);
  });

  it('makes one event of a long descent, and two of descents with a cruise between', () => {
    expect(confirmedOf('steep_descent', descent(41_000, 28_000, 420))).toMatchObject([
      { facts: { durationS: 240 } },
    ]);
    expect(
      confirmedOf('steep_descent', descent(41_000, 9_000, 150).fly(400).fly(150, { toFt: 23_000 })),
    ).toHaveLength(2);
  });

  it('counts no height lost in a gap', () => {
    expect(
      confirmedOf(
        'steep_descent',
        descent(35_000, 3_000, 40).fly(80, { toFt: 26_000, unheard: true }).fly(60),
      ),
    ).toEqual([]);
  });

  it('follows a sudden dive that comes with no reported rate', () => {
    const reports = descent(35_000, 9_000, 60)
      .fly(60)
      .reports.map((report) => ({ ...report, vsFpm: null }));
    expect(isMarked(reports)).toEqual([true]);
  });

  it('is marked at 5,000 fpm, or 6,500 for a business jet', () => {
    expect(isMarked(descent(35_000, 10_000, 120))).toEqual([true]);
    expect(isMarked(descent(35_000, 9_800, 120))).toEqual([false]);
    expect(isMarked(descent(41_000, 13_000, 120, { typeCode: 'C56X' }))).toEqual([true]);
    expect(isMarked(descent(41_000, 12_800, 120, { typeCode: 'C56X' }))).toEqual([false]);
  });

  it('is marked by going deep and then staying level for 4 min at a breathable height', () => {
    expect(isMarked(descent(35_000, 25_000, 420).fly(250))).toEqual([true]);
    expect(isMarked(descent(35_000, 25_000, 420).fly(200).fly(120, { toFt: 6_000 }))).toEqual([false]);
    expect(isMarked(descent(35_000, 20_000, 340).fly(400))).toEqual([false]);
    expect(isMarked(descent(26_000, 14_500, 240).fly(400))).toEqual([false]);
  });

  it('is marked by an emergency code, before or after', () => {
    expect(isMarked(descent(35_000, 9_000, 150, { squawk: '7700' }))).toEqual([true]);
    expect(isMarked(descent(35_000, 9_000, 150).fly(600).set({ squawk: '7700' }).fly(30))).toEqual([true]);
  });
});
