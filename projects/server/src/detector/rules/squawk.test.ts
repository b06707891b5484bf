import { describe, expect, it } from 'vitest';
import { confirmedOf, detect, statesOf } from '../test-utils/detect';
import { cruising, departing, START_S } from '../test-utils/pilot';

const code = (squawk: string | null) => ({ says: { squawk } });

describe('squawk', () => {
  it.each(['7700', '7600', '7500'])('confirms %s at the second report', (squawk) => {
    expect(confirmedOf('squawk', cruising().fly(60).fly(20, code(squawk)).fly(60))).toMatchObject([
      {
        headline: `Squawked ${squawk} over the North Atlantic`,
        eventTime: START_S + 70,
        confirmedAt: START_S + 80,
        facts: { code: squawk, reportCount: 2, heldS: 10, altFt: 35_000 },
      },
    ]);
  });

  it('lists one report as provisional, then withdraws it', () => {
    expect(statesOf('squawk', cruising().fly(10, code('7700')).fly(60))).toEqual([
      'provisional',
      'withdrawn',
    ]);
  });

  it('needs the two reports to run on, which a missing code does not prevent', () => {
    const between = (squawk: string | null) =>
      cruising().fly(10, code('7700')).fly(20, code(squawk)).fly(10, code('7700'));
    expect(confirmedOf('squawk', between('2000'))).toEqual([]);
    expect(confirmedOf('squawk', between(null))).toHaveLength(1);
  });

  it('does not count one report served over several polls, or by two feeds', () => {
    const { reports } = cruising().fly(60).fly(10, code('7700'));
    const once = reports.at(-1);
    const repeats = [10, 20, 30].map((ageS) => ({ ...once, t: once.t + 0.1, heardAt: once.t + ageS }));
    expect(
      confirmedOf('squawk', reports, repeats, [
        { ...once, t: once.t + 1, heardAt: once.t + 1, sourceId: 'other' },
      ]),
    ).toEqual([]);
  });

  it('keeps one event for a code that drops out and returns, and counts no gap as held', () => {
    const pilot = cruising()
      .fly(30, code('7700'))
      .fly(60)
      .fly(20, code('7700'))
      .fly(300, { unheard: true })
      .fly(20, code('7700'));
    expect(confirmedOf('squawk', pilot)).toMatchObject([
      { eventTime: START_S + 10, facts: { reportCount: 7, heldS: 40 } },
    ]);
  });

  it('gives each code its own event, which names the other', () => {
    const events = confirmedOf('squawk', cruising().fly(30, code('7700')).fly(30, code('7600')));
    expect(events.map(({ facts }) => facts.code)).toEqual(['7700', '7600']);
    expect(events.map(({ otherRuleIds }) => otherRuleIds)).toEqual([['squawk'], ['squawk']]);
  });

  it('places a report without a position at the last known one', () => {
    const pilot = cruising().fly(60);
    const { lat, lon } = pilot.now;
    expect(
      confirmedOf('squawk', pilot.fly(20, { says: { squawk: '7700', lat: null, lon: null } })),
    ).toMatchObject([{ lat, lon }]);
  });

  it('ignores a code on the ground', () => {
    const reports = departing('EGLL').reports.map((report) => ({
      ...report,
      squawk: report.onGround ? '7700' : '2000',
    }));
    expect(detect(reports).events).toEqual([]);
  });

  it('publishes the very report that makes 90 s', () => {
    const { published } = detect(cruising().fly(200, code('7500')));
    expect(published.map(({ facts }) => facts.heldS)).toContain(90);
  });
});
