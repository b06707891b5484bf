import { describe, expect, it } from 'vitest';
import { confirmedOf, statesOf } from '../test-utils/detect';
import { cruising } from '../test-utils/pilot';

const reaching = (toKt: number) => cruising({ gsKt: 580 }).fly(60).fly(400, { toKt });

describe('jet-stream speed', () => {
  it.each([
    [650, ['provisional', 'confirmed']],
    [649, ['provisional', 'withdrawn']],
    [630, ['provisional', 'withdrawn']],
    [629, []],
  ])('%d kt', (speedKt, states) => {
    expect(statesOf('jet_stream', reaching(speedKt).fly(60))).toEqual(states);
  });

  it('needs three reports running', () => {
    const gust = (durationS: number) =>
      reaching(645)
        .fly(durationS, { says: { gsKt: 652 } })
        .fly(60);
    expect(confirmedOf('jet_stream', gust(30))).toHaveLength(1);
    expect(confirmedOf('jet_stream', gust(20))).toEqual([]);
  });

  it('is one event a leg, with the peak', () => {
    const pilot = reaching(660)
      .fly(300, { toKt: 600 })
      .fly(400, { toKt: 702 })
      .fly(400, { toKt: 600 })
      .fly(400, { toKt: 670 });
    expect(confirmedOf('jet_stream', pilot)).toMatchObject([{ facts: { peakKt: 702, altFt: 35_000 } }]);
  });

  it('is not put off by one wrong low reading', () => {
    const pilot = reaching(620)
      .fly(10, { says: { gsKt: 200 } })
      .fly(200, { toKt: 670 });
    expect(confirmedOf('jet_stream', pilot)).toHaveLength(1);
  });

  it('refuses a speed that the positions do not bear out', () => {
    expect(statesOf('jet_stream', reaching(590).fly(600, { says: { gsKt: 660 } }))).toEqual([]);
  });

  it('refuses a surge that cannot be flown, however long the positions agree', () => {
    expect(statesOf('jet_stream', cruising().fly(120).fly(40, { toKt: 778 }).fly(900))).toEqual([]);
  });

  it('takes a speed from the positions alone only while their clock is steady', () => {
    const unreported = (gsKt: number) => cruising({ gsKt }).fly(300, { says: { gsKt: null } }).reports;
    const slipping = unreported(640).map((report, index) => ({
      ...report,
      t: index > 10 ? report.t - 2 : report.t,
    }));
    expect(confirmedOf('jet_stream', unreported(660))).toHaveLength(1);
    expect(confirmedOf('jet_stream', slipping)).toEqual([]);
  });
});
