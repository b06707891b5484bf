import { describe, expect, it } from 'vitest';
import { DAY_S } from '@oddtrack/shared';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { cruising, departing, START_S, type Setup } from '../test-utils/pilot';

/** 10 km a minute. */
const low = (setup: Setup = {}) => cruising({ altFt: 15_000, gsKt: 324, trackDeg: 0, ...setup });
const thenClimbs = (pilot) => pilot.fly(300, { toFt: 30_000 }).fly(3_000);

describe('low cruise', () => {
  it('needs 20 min level', () => {
    expect(confirmedOf('low_cruise', thenClimbs(low().fly(1_200)))).toMatchObject([
      {
        headline: 'Cruised at only 15,000 ft for 20 min over the North Atlantic',
        windowStart: START_S,
        windowEnd: START_S + 1_200,
      },
    ]);
    expect(confirmedOf('low_cruise', thenClimbs(low().fly(1_190)))).toEqual([]);
  });

  it('must be below FL200', () => {
    expect(confirmedOf('low_cruise', low({ altFt: 19_900 }).fly(3_300))).toHaveLength(1);
    expect(confirmedOf('low_cruise', low({ altFt: 19_975 }).fly(3_300))).toEqual([]);
  });

  it('needs a sector of more than 500 km', () => {
    expect(confirmedOf('low_cruise', low().fly(3_030))).toMatchObject([
      { facts: { sectorKm: 505, levelS: 3_030 } },
    ]);
    expect(confirmedOf('low_cruise', low().fly(2_970))).toEqual([]);
  });

  it('takes the sector from the expected destination, and is provisional from 12 min', () => {
    const leg = (day: number) => departing('EGLL', { t: START_S + day * DAY_S });
    const usual = [0, 1, 2].map((day) => leg(day).landAt('EGPH', 30_000));
    const level = (durationS: number) =>
      statesOf('low_cruise', ...usual, leg(3).fly(200, { toFt: 10_000 }).fly(durationS));
    expect(level(1_250)).toEqual(['provisional', 'confirmed']);
    expect(level(730)).toEqual(['provisional', 'withdrawn']);
    expect(level(700)).toEqual([]);
  });

  it('is not for a turboprop, a long hold, or time out of reception', () => {
    expect(confirmedOf('low_cruise', low({ typeCode: 'AT76' }).fly(3_300))).toEqual([]);
    expect(confirmedOf('low_cruise', thenClimbs(low().racetrack(12)))).toEqual([]);
    expect(
      confirmedOf('low_cruise', thenClimbs(low().fly(500).fly(400, { unheard: true }).fly(500))),
    ).toEqual([]);
  });
});
