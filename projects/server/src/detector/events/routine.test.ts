import { describe, expect, it } from 'vitest';
import { DAY_S } from '@oddtrack/shared';
import { confirmedOf, detect, statesOf } from '../test-utils/detect';
import { cruising, departing, goingAround, START_S } from '../test-utils/pilot';

const reasonsOf = (...args: Parameters<typeof confirmedOf>) =>
  confirmedOf(...args).map(({ routineReason }) => routineReason);
const PRIVATE = { callsign: 'GABCD' };

describe('the routine test', () => {
  it.each([
    ['a light type', { typeCode: 'C172', ...PRIVATE }, 'light_aircraft'],
    [
      'a light type, whatever its emitter category',
      { typeCode: 'C172', emitter: 'A3', ...PRIVATE },
      'light_aircraft',
    ],
    ["a light type on an airline's service", { typeCode: 'C208' }, null],
    ['a small jet', { typeCode: 'C510', emitter: 'A1', ...PRIVATE }, null],
    ['a light emitter category', { typeCode: null, emitter: 'A1', ...PRIVATE }, 'light_aircraft'],
    ['a heavy emitter category', { typeCode: null, emitter: 'A3', ...PRIVATE }, null],
    ['a track that stays slow', { typeCode: null, ...PRIVATE }, 'light_aircraft'],
    ['a military aircraft', { flaggedMilitary: true }, 'military_activity'],
  ])('judges %s', (_name, setup, reason) => {
    expect(reasonsOf('go_around', goingAround('EGCC', setup))).toEqual([reason]);
  });

  it('surfaces an event when its unknown aircraft reaches 200 kt', () => {
    const speedingUp = (toKt: number) =>
      goingAround('EGCC', { typeCode: null, ...PRIVATE })
        .fly(200, { toKt })
        .fly(60);
    expect(reasonsOf('go_around', speedingUp(199))).toEqual(['light_aircraft']);
    expect(confirmedOf('go_around', speedingUp(200))).toMatchObject([
      { routineReason: null, confirmedAt: START_S + 440 },
    ]);
  });

  it('keeps the military family notable for a light military aircraft, but not for a balloon', () => {
    const high = { altFt: 60_000, gsKt: 60, typeCode: null, callsign: null };
    expect(
      reasonsOf('high_flyer', cruising({ ...high, emitter: 'A1', flaggedMilitary: true }).fly(60)),
    ).toEqual([null]);
    expect(reasonsOf('high_flyer', cruising({ ...high, emitter: 'B2' }).fly(60))).toEqual(['light_aircraft']);
  });

  it('lets nothing be routine once the leg has an emergency code', () => {
    const pilot = goingAround('EGCC', { typeCode: 'C172', ...PRIVATE })
      .set({ squawk: '7700' })
      .fly(20);
    expect(detect(pilot).confirmed).toMatchObject([
      { ruleId: 'go_around', routineReason: null, confirmedAt: pilot.now.t, otherRuleIds: ['squawk'] },
      { ruleId: 'squawk', routineReason: null, otherRuleIds: ['go_around'] },
    ]);
  });

  it('does not list a partial match that would be routine', () => {
    expect(statesOf('go_around', goingAround('EGCC', { typeCode: 'C172', ...PRIVATE }))).toEqual([
      'confirmed',
    ]);
  });

  it('takes a descent that follows less than 5 min level for an arrival, unless it is marked', () => {
    const after = (levelS: number, durationS = 150) =>
      reasonsOf('steep_descent', cruising().fly(levelS).fly(durationS, { toFt: 26_000 }));
    expect(after(300)).toEqual([null]);
    expect(after(290)).toEqual(['ordinary_arrival']);
    expect(after(290, 100)).toEqual([null]);
  });

  it('takes a descent within 300 km of the expected destination for an arrival', () => {
    const leg = (day: number) => departing('EGLL', { t: START_S + day * DAY_S });
    const reasonsWhenBoundFor = (icao: string) =>
      reasonsOf(
        'steep_descent',
        ...[0, 1, 2].map((day) => leg(day).landAt(icao, 24_000)),
        leg(3)
          .fly(600, { toFt: 30_000, turnDeg: 360 })
          .fly(320, { turnDeg: 360 })
          .fly(150, { toFt: 21_000, turnDeg: 360 }),
      );
    expect(reasonsWhenBoundFor('EGNM')).toEqual(['ordinary_arrival']);
    expect(reasonsWhenBoundFor('EGHQ')).toEqual([null]);
  });

  it('takes a turn-back that is reversed within 30 min for a pattern', () => {
    const reversedAfter = (legS: number) => reasonsOf('turn_back', cruising().fly(600).racetrack(2, legS));
    expect(reversedAfter(1_700)).toEqual(['reversed_again', 'reversed_again']);
    expect(reversedAfter(1_800)).toEqual([null, null]);
  });

  it('takes what a callsign did on 3 of its last 5 legs for its habit', () => {
    const types = ['B772', 'B772', 'B772', 'B772', 'A320', 'A320', 'B772', 'A320', 'B772'];
    const hops = types.map((typeCode, day) =>
      departing('EGKK', { typeCode, t: START_S + day * DAY_S }).landAt('EGLL'),
    );
    expect(reasonsOf('widebody_short_hop', ...hops)).toEqual([
      null,
      null,
      null,
      'usual_for_callsign',
      'usual_for_callsign',
      null,
    ]);

    const cruises = [0, 1, 2, 3].map((day) =>
      cruising({ altFt: 15_000, t: START_S + day * DAY_S }).fly(2_400),
    );
    expect(reasonsOf('low_cruise', ...cruises)).toEqual([null, null, null, 'usual_for_callsign']);
  });

  it('takes an unknown aircraft in tight, sparsely heard circles for a light one', () => {
    const { reports } = cruising({ typeCode: null, callsign: null, altFt: 5_000, gsKt: 60 }).fly(600, {
      turnDeg: 2_400,
    });
    expect(
      reasonsOf(
        'hold',
        reports.filter(({ t }) => t % 30 === 0),
      ),
    ).toEqual(['light_aircraft']);
  });
});
