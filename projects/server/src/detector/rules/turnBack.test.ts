import { describe, expect, it } from 'vitest';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { cruising } from '../test-utils/pilot';

const turning = (turnDeg: number, heldS: number, altFt = 35_000) =>
  cruising({ altFt }).fly(600).fly(150, { turnDeg }).fly(heldS);

describe('turn-back', () => {
  it('reports the turn, either way round', () => {
    for (const turnDeg of [180, -180]) {
      const [event] = confirmedOf('turn_back', turning(turnDeg, 600));
      expect(event).toMatchObject({
        headline: 'Turned back at 35,000 ft over the North Atlantic',
        routineReason: null,
      });
      expect(event.facts.turnDeg).toBeCloseTo(180, -1);
    }
  });

  it.each([
    ['152°', 152, 400, 35_000, 1],
    ['148°', 148, 400, 35_000, 0],
    ['just over 5 min on the new course', 180, 320, 35_000, 1],
    ['just under 5 min', 180, 290, 35_000, 0],
    ['above FL200', 180, 400, 20_100, 1],
    ['at FL200', 180, 400, 20_000, 0],
    ['a full orbit', 360, 400, 35_000, 0],
  ])('%s', (_name, turnDeg, heldS, altFt, count) => {
    expect(confirmedOf('turn_back', turning(turnDeg, heldS, altFt))).toHaveLength(count);
  });

  it('is provisional after 3 min on the new course', () => {
    expect(statesOf('turn_back', turning(180, 200))).toEqual(['provisional', 'withdrawn']);
    expect(statesOf('turn_back', turning(180, 170))).toEqual([]);
  });

  it('allows a descent on the new course, and a turn in two stages', () => {
    expect(confirmedOf('turn_back', turning(180, 0, 22_000).fly(400, { toFt: 10_000 }))).toHaveLength(1);
    expect(confirmedOf('turn_back', turning(90, 150).fly(90, { turnDeg: 90 }).fly(400))).toHaveLength(1);
  });

  it('sees none in a hold at height, whichever way the aircraft leaves it', () => {
    expect(statesOf('turn_back', cruising().fly(600).racetrack(6, 90).fly(600))).toEqual([]);
    expect(statesOf('turn_back', cruising().fly(600).racetrack(7, 90).fly(600))).toEqual([]);
  });

  it('sees none across a gap', () => {
    expect(
      statesOf('turn_back', cruising().fly(600).fly(150, { turnDeg: 180, unheard: true }).fly(600)),
    ).toEqual([]);
  });
});
