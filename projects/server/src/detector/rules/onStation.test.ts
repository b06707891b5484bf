import { describe, expect, it } from 'vitest';
import { confirmedOf, detect, statesOf } from '../test-utils/detect';
import { cruising, START_S, type Setup } from '../test-utils/pilot';

const tanker = (setup: Setup = {}) =>
  cruising({ typeCode: 'K35R', callsign: null, altFt: 22_000, gsKt: 324, ...setup }).fly(600);
const orbiting = (minutes: number, setup?: Setup) =>
  tanker(setup).fly(minutes * 60, { turnDeg: minutes * 60 });

describe('on station', () => {
  it('needs 45 min', () => {
    expect(confirmedOf('on_station', orbiting(46))).toMatchObject([
      {
        headline: 'Tanker on station for 46 min over the North Atlantic',
        routineReason: null,
        eventTime: expect.closeTo(START_S + 600, -2),
      },
    ]);
    expect(confirmedOf('on_station', orbiting(44))).toEqual([]);
  });

  it('is listed at 27 min, withdrawn at 42 and confirmed at 45 under the same id', () => {
    expect(statesOf('on_station', orbiting(26))).toEqual([]);
    expect(statesOf('on_station', orbiting(50))).toEqual(['provisional', 'withdrawn', 'confirmed']);
    expect(detect(orbiting(50)).events.filter(({ ruleId }) => ruleId === 'on_station')).toHaveLength(1);
  });

  it('follows a racetrack with legs of 150 km, and stops counting when the aircraft leaves', () => {
    const [event] = confirmedOf(
      'on_station',
      tanker({ typeCode: 'E3TF' }).fly(900).racetrack(6, 900).fly(3_000),
    );
    expect(event.facts).toMatchObject({ role: 'surveillance', durationS: expect.closeTo(5_760, -2) });
  });

  it('is not for an airliner, or a tanker in transit', () => {
    expect(statesOf('on_station', orbiting(60, { typeCode: 'A320' }))).toEqual([]);
    expect(statesOf('on_station', tanker().racetrack(3, 1_800))).toEqual([]);
  });

  it('takes back the hold that its first orbits passed for', () => {
    expect(statesOf('hold', orbiting(60))).toEqual(['confirmed', 'withdrawn']);
  });

  it('counts from first sight for an aircraft already in its pattern', () => {
    expect(
      confirmedOf('on_station', tanker().racetrack(3, 600).fly(60, { turnDeg: 180 }).fly(120)),
    ).toMatchObject([{ eventTime: START_S, facts: { durationS: expect.closeTo(2_760, -2) } }]);
  });

  it('is not for a military King Air, which may be a trainer', () => {
    expect(statesOf('on_station', orbiting(60, { typeCode: 'B350', flaggedMilitary: true }))).toEqual([]);
  });
});
