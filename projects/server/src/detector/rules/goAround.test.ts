import { describe, expect, it } from 'vitest';
import { travel } from '@oddtrack/shared';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { departing, descendingTo, goingAround, onFinal, type Pilot } from '../test-utils/pilot';

const climbing = (pilot: Pilot, says = {}) =>
  pilot.fly(60, { toFt: pilot.now.altFt + 2_000, ...says }).fly(30);

describe('go-around', () => {
  it('pins the lowest point and names the runway', () => {
    const pilot = goingAround('EGLL');
    expect(confirmedOf('go_around', pilot)).toMatchObject([
      {
        headline: 'Went around at Heathrow',
        airportIcao: 'EGLL',
        eventTime: pilot.reports[12].t,
        facts: {
          lowestHeightFt: 400,
          climbFt: 2_400,
          thresholdKm: 2.4,
          runway: expect.stringMatching(/^(09|27)[LR]$/),
        },
      },
    ]);
  });

  it.each([
    ['from 1,450 ft', 1_450, 2_000, 1],
    ['from 1,550 ft', 1_550, 2_000, 0],
    ['a climb of 800 ft', 400, 800, 1],
    ['a climb of 775 ft', 400, 775, 0],
  ])('%s', (_name, heightFt, climbFt, count) => {
    expect(confirmedOf('go_around', goingAround('EGLL', {}, heightFt, climbFt))).toHaveLength(count);
  });

  it.each([
    [9.8, 1],
    [10.2, 0],
  ])('%d km from the threshold', (outKm, count) => {
    const pilot = onFinal('EGCC', outKm + 4.32, 2_000);
    expect(confirmedOf('go_around', climbing(pilot.fly(60, { toFt: pilot.now.altFt - 900 })))).toHaveLength(
      count,
    );
  });

  it('is provisional from a climb of 480 ft', () => {
    expect(statesOf('go_around', goingAround('EGLL', {}, 400, 480))).toEqual(['provisional', 'withdrawn']);
    expect(statesOf('go_around', goingAround('EGLL', {}, 400, 450))).toEqual([]);
  });

  it('measures from the runway at a high airport', () => {
    expect(confirmedOf('go_around', goingAround('SLLP'))).toMatchObject([
      { airportIcao: 'SLLP', facts: { lowestHeightFt: 400 } },
    ]);
  });

  it.each([
    [970, 1_200, 1],
    [1_045, 1_600, 0],
  ])('corrects for a QNH of %d', (qnhHpa, heightFt, count) => {
    const { reports } = goingAround('EGCC', { qnhHpa }, heightFt);
    const asRead = reports.map((report) => ({
      ...report,
      altFt: Math.round(report.altFt - (qnhHpa - 1013.25) * 27),
    }));
    expect(confirmedOf('go_around', asRead)).toHaveLength(count);
  });

  it('sees none in a take-off, a touch-and-go, or across a gap', () => {
    expect(statesOf('go_around', departing('EGLL'))).toEqual([]);
    expect(
      statesOf(
        'go_around',
        climbing(descendingTo('EGLL', 0).set({ onGround: true }).fly(10).set({ onGround: false })),
      ),
    ).toEqual([]);
    expect(statesOf('go_around', climbing(descendingTo('EGLL', 400).fly(70, { unheard: true })))).toEqual([]);
  });

  it('sees none in a run of wrong altitudes on final', () => {
    for (const offFt of [900, 3_000, 30_000]) {
      const { reports } = descendingTo('EGLL', 0);
      const garbled = reports.map((report, index) =>
        index > 5 ? { ...report, altFt: reports[5].altFt + offFt } : report,
      );
      expect(statesOf('go_around', garbled)).toEqual([]);
    }
  });

  it('survives a false ground flag on final', () => {
    const reports = goingAround('EGLL').reports.map((report, index) =>
      index === 11 ? { ...report, onGround: true, altFt: null } : report,
    );
    expect(confirmedOf('go_around', reports)).toHaveLength(1);
  });

  it.each([{ typeCode: 'EC35' }, { typeCode: null, emitter: 'B1' }, { typeCode: null, emitter: 'B2' }])(
    'is not for %o',
    (setup) => {
      expect(confirmedOf('go_around', goingAround('EGLL', setup))).toEqual([]);
    },
  );

  it('finds a brisk one that levels off, from reports 30 s apart without a rate', () => {
    const pilot = descendingTo('EGLL', 500);
    const { reports } = pilot
      .fly(30, { toFt: pilot.now.altFt + 1_400 })
      .fly(120, { toFt: pilot.now.altFt + 400 });
    const sparse = reports.filter(({ t }) => t % 30 === 0).map((report) => ({ ...report, vsFpm: null }));
    expect(confirmedOf('go_around', sparse)).toHaveLength(1);
  });

  it.each([
    [600, [{ airportIcao: 'EGCC', facts: { runway: null } }]],
    [1_300, []],
  ])("off the runway's line, down to %d ft", (heightFt, events) => {
    const threshold = onFinal('EGCC', 0, 0).now;
    const start = { ...travel(threshold, 140, 11), trackDeg: 320 };
    const pilot = onFinal('EGCC', 0, heightFt + 1_500, start).fly(120, { toFt: threshold.altFt + heightFt });
    expect(confirmedOf('go_around', climbing(pilot))).toMatchObject(events);
  });

  it('places no jet airliner at a small airfield', () => {
    expect(confirmedOf('go_around', goingAround('KSPK', { typeCode: 'C56X' }))).toMatchObject([
      { airportIcao: 'KSPK' },
    ]);
    expect(confirmedOf('go_around', goingAround('KSPK'))).not.toMatchObject([{ airportIcao: 'KSPK' }]);
  });
});

describe('repeated approaches', () => {
  const again = (pilot: Pilot, icao = 'EGCC') => climbing(pilot.approach(icao, 400));

  it('needs two go-arounds at one airport', () => {
    expect(confirmedOf('repeated_approaches', goingAround('EGCC').landAt('EGCC'))).toEqual([]);
    expect(confirmedOf('repeated_approaches', again(goingAround('EGCC'), 'EGGP'))).toEqual([]);
    expect(confirmedOf('repeated_approaches', again(goingAround('EGCC')))).toMatchObject([
      { headline: 'Went around twice at Manchester' },
    ]);
  });

  it('is one event whose count grows, and its circuits are no hold', () => {
    const pilot = again(again(goingAround('EGCC')));
    expect(confirmedOf('repeated_approaches', pilot)).toMatchObject([{ facts: { goAroundCount: 3 } }]);
    expect(confirmedOf('hold', pilot)).toEqual([]);
  });
});
