import { describe, expect, it } from 'vitest';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { cruising } from '../test-utils/pilot';

const reaching = (toFt: number) => cruising({ typeCode: 'U2', altFt: 45_000 }).fly(600, { toFt });

describe('high flyer', () => {
  it.each([
    [51_100, ['provisional', 'confirmed']],
    [51_025, ['provisional', 'withdrawn']],
    [48_600, ['provisional', 'withdrawn']],
    [48_500, []],
  ])('%d ft', (altFt, states) => {
    expect(statesOf('high_flyer', reaching(altFt).fly(60))).toEqual(states);
  });

  it('needs three reports running', () => {
    const bump = (durationS: number) =>
      reaching(51_000)
        .fly(durationS, { says: { altFt: 51_200 } })
        .fly(60);
    expect(confirmedOf('high_flyer', bump(30))).toHaveLength(1);
    expect(confirmedOf('high_flyer', bump(20))).toEqual([]);
  });

  it('is one event a leg, with the peak', () => {
    const pilot = reaching(60_000).fly(600, { toFt: 45_000 }).fly(600, { toFt: 55_000 });
    expect(confirmedOf('high_flyer', pilot)).toMatchObject([
      { headline: 'Flew at 60,000 ft over the North Atlantic' },
    ]);
  });

  it('refuses minutes of a garbled altitude', () => {
    expect(
      statesOf(
        'high_flyer',
        cruising()
          .fly(900)
          .fly(300, { says: { altFt: 101_300 } })
          .fly(60),
      ),
    ).toEqual([]);
  });

  it.each([
    ['an airliner above any ceiling', { altFt: 101_300 }],
    ['a jet at approach speed', { altFt: 60_900, gsKt: 130 }],
    ["a radar's test beacon", { altFt: 55_900, gsKt: 5, typeCode: null, callsign: null, squawk: '7777' }],
  ])('refuses, from first sight, %s', (_name, setup) => {
    expect(statesOf('high_flyer', cruising(setup).fly(300))).toEqual([]);
  });
});
