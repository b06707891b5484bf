import { describe, expect, it } from 'vitest';
import { DAY_S } from '@oddtrack/shared';
import { confirmedOf } from '../test-utils/detect';
import { cruising, START_S } from '../test-utils/pilot';

const everyDay = (days: number) =>
  Array.from({ length: days + 1 }, (_, day) => cruising({ t: START_S + day * DAY_S }).fly(90));
const antonovOn = (day: number) =>
  cruising({ icao24: '508035', typeCode: 'A124', t: START_S + day * DAY_S + 600 }).fly(90);
const rareOn = (...days: number[]) =>
  confirmedOf('rare_type', ...everyDay(Math.max(...days)), ...days.map(antonovOn));

describe('rare type', () => {
  it('is silent until 30 days have been counted', () => {
    expect(rareOn(29)).toEqual([]);
    expect(rareOn(30)).toMatchObject([{ flight: { icao24: '508035' }, facts: { priorLegs: 0 } }]);
  });

  it('does not take a month of downtime for a month of counts', () => {
    expect(confirmedOf('rare_type', ...everyDay(3), antonovOn(31))).toEqual([]);
  });

  it('needs fewer than five legs in the 30 days before', () => {
    expect(rareOn(10, 11, 12, 13, 35)).toMatchObject([{ facts: { priorLegs: 4 } }]);
    expect(rareOn(9, 10, 11, 12, 13, 35)).toEqual([]);
    expect(rareOn(4, 10, 11, 12, 13, 35)).toHaveLength(1);
  });

  it('counts each aircraft of a formation', () => {
    const formation = [0, 1, 2, 3, 4].map((index) =>
      cruising({ icao24: `50800${index}`, typeCode: 'A124', t: START_S + 20 * DAY_S }).fly(90),
    );
    expect(confirmedOf('rare_type', ...everyDay(35), ...formation, antonovOn(35))).toEqual([]);
  });

  it('never calls a Boeing 737-800 rare, however few were heard', () => {
    const boeing = cruising({ icao24: '4ca001', typeCode: 'B738', t: START_S + 35 * DAY_S }).fly(90);
    expect(confirmedOf('rare_type', ...everyDay(35), boeing)).toEqual([]);
  });
});
