import { describe, expect, it } from 'vitest';
import { DAY_S } from '@oddtrack/shared';
import { confirmedOf, detect, statesOf } from '../test-utils/detect';
import { cruising, departing, START_S, type Setup } from '../test-utils/pilot';
import { kmFlown } from '../track/units';

const arriving = (setup: Setup = {}) => cruising({ altFt: 9_000, gsKt: 220, ...setup }).fly(120);
const orbits = (turnDeg: number, radiusKm: number) =>
  arriving()
    .fly(Math.round((Math.abs(turnDeg) * Math.PI * radiusKm) / 180 / kmFlown(220, 1)), { turnDeg })
    .fly(300);
const NORTH_OF_LONDON = { lat: 51.72, lon: -0.7 };

describe('hold', () => {
  it('lasts as long as the aircraft stayed in the pattern', () => {
    const [event, ...others] = confirmedOf(
      'hold',
      arriving().fly(20, { turnDeg: 40 }).fly(150).racetrack(10).fly(600),
    );
    expect(others).toEqual([]);
    expect(event.windowStart - START_S).toBeCloseTo(290, -2);
    expect(event.facts).toMatchObject({
      durationS: expect.closeTo(1_200, -2),
      turnedDeg: expect.closeTo(1_800, -1),
      altFt: 9_000,
    });
  });

  it.each([
    ['665°', 665, 3, 1],
    ['665° to the left', -665, 3, 1],
    ['655°', 655, 3, 0],
    ['a radius of 14 km', 720, 14, 1],
    ['a radius of 15.5 km', 720, 15.5, 0],
  ])('%s', (_name, turnDeg, radiusKm, count) => {
    expect(confirmedOf('hold', orbits(turnDeg, radiusKm))).toHaveLength(count);
  });

  it('must be below FL250', () => {
    expect(confirmedOf('hold', arriving({ altFt: 24_900 }).racetrack(4))).toHaveLength(1);
    expect(confirmedOf('hold', arriving({ altFt: 25_000 }).racetrack(4))).toEqual([]);
  });

  it('is provisional from 396°', () => {
    expect(statesOf('hold', orbits(400, 3))).toEqual(['provisional', 'withdrawn']);
    expect(statesOf('hold', orbits(390, 3))).toEqual([]);
  });

  it('does not add up turns in opposite directions', () => {
    expect(statesOf('hold', arriving().fly(120, { turnDeg: 360 }).fly(120, { turnDeg: -360 }))).toEqual([]);
  });

  it('is one event across a short gap, and two for two stays', () => {
    expect(
      confirmedOf('hold', arriving().racetrack(4).racetrack(1, 60, { unheard: true }).racetrack(5)),
    ).toHaveLength(1);
    expect(confirmedOf('hold', arriving().racetrack(4).fly(600).racetrack(4))).toHaveLength(2);
  });

  it('names no airport until the landing shows which one it was for', () => {
    const { published } = detect(arriving(NORTH_OF_LONDON).racetrack(6).landAt('EGLL'));
    const firstConfirmed = published.find(({ state }) => state === 'confirmed');
    expect(firstConfirmed.airportIcao).toBe('EGGW');
    expect(firstConfirmed.headline).not.toContain('Heathrow');
    expect(published.at(-1)).toMatchObject({
      airportIcao: 'EGLL',
      headline: expect.stringMatching(/^Held for 1[23] min near Heathrow$/),
    });
  });

  it('belongs to the expected destination at once, and still does after a diversion', () => {
    const leg = (day: number) => departing('EGCC', { t: START_S + day * DAY_S });
    const usual = [0, 1, 2].map((day) => leg(day).landAt('EGLL'));
    const { published } = detect(...usual, leg(3).approach('EGLL', 3_400).racetrack(4).landAt('EGSS'));
    expect(
      new Set(published.filter(({ ruleId }) => ruleId === 'hold').map(({ place }) => place.name)),
    ).toEqual(new Set(['Heathrow']));
  });

  it("gives a flying school's circles to no distant airport", () => {
    const pilot = arriving({ lat: 40.5, lon: -104, icao24: 'a06b00', typeCode: 'P28A', callsign: 'CXK12' });
    expect(confirmedOf('hold', pilot.racetrack(6))).toMatchObject([{ airportIcao: null }]);
  });
});
