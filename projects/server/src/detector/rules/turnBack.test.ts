import { describe, expect, it } from 'vitest';
import { confirmedOf, detect, statesOf } from '../test-utils/detect';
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

  it('is provisional from 90°, and the same event once the turn is finished', () => {
    expect(statesOf('turn_back', turning(92, 200))).toEqual(['provisional', 'withdrawn']);
    expect(statesOf('turn_back', turning(88, 200))).toEqual([]);
    const { published, events } = detect(turning(92, 200).fly(90, { turnDeg: 88 }).fly(400));
    expect([published[0], ...events]).toMatchObject([{ state: 'provisional' }, { state: 'confirmed' }]);
  });

  it('needs 2 min of the old course from first sight', () => {
    const heardFor = (steadyS: number) => cruising().fly(steadyS).fly(150, { turnDeg: 180 }).fly(400);
    expect(confirmedOf('turn_back', heardFor(120))).toHaveLength(1);
    expect(confirmedOf('turn_back', heardFor(100))).toEqual([]);
  });

  it('sees none in a departure that swings round to its route while climbing through FL200', () => {
    const pilot = cruising({ altFt: 10_000 }).fly(360, { toFt: 18_000 });
    expect(statesOf('turn_back', pilot.fly(180, { turnDeg: 170, toFt: 24_000 }).fly(600))).toEqual([]);
  });

  it("believes a sudden corner only if the aircraft's own track follows it", () => {
    const cornering = (says) => cruising().fly(600).set({ trackDeg: 265 }).fly(400, { says });
    expect(confirmedOf('turn_back', cornering({}))).toHaveLength(1);
    expect(confirmedOf('turn_back', cornering({ trackDeg: 90 }))).toEqual([]);
  });
});
