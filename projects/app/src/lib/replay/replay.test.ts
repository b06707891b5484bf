import { distanceKm, travel } from '@oddtrack/shared';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { englishWording } from '@oddtrack/shared/wording/index';
import fc from 'fast-check';
import { straightTrack } from '../../test-utils/tracks';
import { chaptersOf } from './chapters';
import { leadEventOf } from './leadEvent';
import { momentAt } from './moment';
import { createPlayback } from './playback';
import { profileOf } from './profile';
import { eventStretch, wholeStretch } from './stretch';
import { subjectOf } from './subject';

fc.configureGlobal({ seed: 11, numRuns: 150 });

const withGap = straightTrack().filter(({ t }) => t <= 100 || t >= 400);

describe('momentAt', () => {
  it('moves evenly along the track, also across 180° and a pole', () => {
    const starts = fc.constantFrom({ lat: 51, lon: -1 }, { lat: 40, lon: 179.9 }, { lat: 89.8, lon: 10 });
    fc.assert(
      fc.property(starts, fc.nat(359), fc.nat(590), (from, courseDeg, timeS) => {
        expect(distanceKm(from, momentAt(straightTrack({ from, courseDeg }), timeS))).toBeCloseTo(
          timeS / 5,
          2,
        );
      }),
    );
  });

  it('blends readings, and turns the short way through north', () => {
    const ends = [
      { altFt: 1_000, trackDeg: 350, gsKt: null },
      { altFt: 1_200, trackDeg: 20, gsKt: 150 },
    ];
    const moment = momentAt(straightTrack({ points: 2, shape: (index) => ends[index] }), 5);
    expect(moment).toMatchObject({ altFt: 1_100, headingDeg: 5, gsKt: 150, inGap: false });
  });

  it('points along the track where no course was reported', () => {
    expect(momentAt(straightTrack({ courseDeg: 180 }), 590).headingDeg).toBeCloseTo(180);
  });

  it('has no readings inside a gap, but has them at its edges', () => {
    expect(momentAt(withGap, 101)).toMatchObject({ inGap: true, altFt: null, gsKt: null, vsFpm: null });
    expect([100, 400].map((timeS) => momentAt(withGap, timeS).altFt)).toEqual([35_000, 35_000]);
  });
});

describe('eventStretch', () => {
  const tenHours = straightTrack({ points: 3_601 });
  const eventAt = (timeS) => ({ eventTime: timeS, windowStart: timeS - 60, windowEnd: timeS + 60 });

  it('picks a few minutes out of a long flight', () => {
    expect(eventStretch(eventAt(30_000), tenHours)).toEqual({ startS: 29_760, endS: 30_240 });
  });

  it('leads into a hold more briefly than into a cruise of the same length', () => {
    const circling = straightTrack({
      points: 400,
      shape: (index) => travel({ lat: 51, lon: -1 }, index * 12, 6),
    });
    const halfAnHour = { eventTime: 1_000, windowStart: 1_000, windowEnd: 2_800 };
    expect([circling, tenHours].map((track) => eventStretch(halfAnHour, track).startS)).toEqual([820, 400]);
  });

  it('shows the last minutes of track for an event after the last position', () => {
    expect(eventStretch(eventAt(36_500), tenHours)).toEqual({ startS: 35_820, endS: 36_000 });
  });
});

describe('profileOf', () => {
  const size = { width: 328, mainHeight: 40, rateHeight: 16 };

  it('breaks its lines at a gap, and bridges it with a line of its own', () => {
    const { altitudeLine, gapLine } = profileOf(withGap, wholeStretch(withGap), size);
    expect(altitudeLine).toBe('M0.0,3.0L55.6,3.0h0M222.4,3.0L328.0,3.0h0');
    expect(gapLine).toBe('M55.6,3.0L222.4,3.0h0');
  });

  it('stays inside the graph, whatever was measured', () => {
    const reading = (min, max) => fc.option(fc.integer({ min, max }));
    const readings = fc.record({
      altFt: reading(-1_000, 70_000),
      gsKt: reading(0, 900),
      vsFpm: reading(-20_000, 9_000),
    });
    fc.assert(
      fc.property(fc.array(readings, { minLength: 1 }), (rows) => {
        const track = straightTrack({ points: rows.length, shape: (index) => rows[index] });
        const { altitudeArea, speedLine, rateArea } = profileOf(track, wholeStretch(track), size);
        const paths = altitudeArea + speedLine + rateArea;
        expect(paths).not.toMatch(/NaN|Infinity|-/);
        expect(Math.max(...[...paths.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y)))).toBeLessThanOrEqual(
          56,
        );
      }),
    );
  });
});

describe('playback', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest
      .spyOn(global, 'requestAnimationFrame')
      .mockImplementation((draw) => setTimeout(() => draw(Date.now()), 20));
    jest.spyOn(global, 'cancelAnimationFrame').mockImplementation(clearTimeout);
  });
  afterEach(() => jest.restoreAllMocks().useRealTimers());

  function startAt(timeS, endsLive = false) {
    const playback = createPlayback(timeS);
    playback.setStretch({ startS: 0, endS: 600 }, endsLive);
    return playback;
  }

  it.each([1, 4, 16])('plays at %i times real time until it is paused', (speed) => {
    const playback = startAt(100);
    playback.setSpeed(speed);
    playback.play();
    jest.advanceTimersByTime(2_020);
    playback.pause();
    jest.advanceTimersByTime(2_000);
    expect(playback.getState().timeS).toBeCloseTo(100 + 2 * speed);
  });

  it('stops at the end, and plays again from the start', () => {
    const playback = startAt(560);
    playback.play();
    jest.advanceTimersByTime(3_000);
    expect(playback.getState()).toMatchObject({ timeS: 600, playing: false });
    playback.play();
    expect(playback.getState()).toMatchObject({ timeS: 0, playing: true });
  });

  it('plays the whole flight for an event at its landing', () => {
    const playback = startAt(595);
    playback.play();
    expect(playback.getState().timeS).toBe(0);
  });

  it('follows new points only from the live end', () => {
    const playback = startAt('live', true);
    playback.setStretch({ startS: 0, endS: 610 }, true);
    expect(playback.getState().timeS).toBe(610);
    playback.seek(300);
    playback.setStretch({ startS: 0, endS: 620 }, true);
    expect(playback.getState().timeS).toBe(300);
  });
});

describe('a flight’s story', () => {
  const track = straightTrack({ startS: SAMPLE_TIME - 100 });
  const titlesOf = (flight, events) =>
    chaptersOf(flight, events, track, englishWording()).map(({ title }) => title);

  it('runs from the departure through each event to the landing', () => {
    const events = [sampleEvent('turn_back', { eventTime: SAMPLE_TIME + 60 }), sampleEvent('squawk')];
    expect(titlesOf(sampleFlight(), events)).toEqual([
      'Departed Heathrow',
      'Squawked 7700',
      'Turned back',
      'Landed at Shannon',
    ]);
  });

  it('claims no departure or landing that was not seen', () => {
    const flight = sampleFlight({ origin: null, destination: null, status: 'lost', lastAltFt: 12_000 });
    expect(titlesOf(flight, [])).toEqual(['First heard at 35,000 ft', 'Last heard at 12,000 ft']);
  });

  it('is led by its gravest confirmed event', () => {
    const events = [
      sampleEvent('hold'),
      sampleEvent('steep_descent', { routineReason: 'ordinary_arrival' }),
      sampleEvent('squawk', { state: 'provisional' }),
      sampleEvent('diversion'),
    ];
    expect(leadEventOf(events).ruleId).toBe('diversion');
  });
});

it('tells a rule’s routine events once, but for the one on show', () => {
  const turns = [0, 1, 2, 3].map((index) =>
    sampleEvent('turn_back', { id: `turn-${index}`, eventTime: index, routineReason: 'military_activity' }),
  );
  const chapters = chaptersOf(sampleFlight(), turns, [], englishWording(), 'turn-2');
  expect(chapters.map(({ id, title }) => `${id}: ${title}`)).toEqual([
    'turn-0: Turned back, and 2 more like it',
    'turn-2: Turned back',
  ]);
});

it('frames a circling aircraft on its circle, however high', () => {
  const centre = { lat: 51, lon: 0 };
  const circle = straightTrack({ points: 37, shape: (index) => travel(centre, index * 10, 5) });
  const reachKm = subjectOf(circle, wholeStretch(circle), true).map((point) => distanceKm(centre, point));
  expect(Math.max(...reachKm)).toBeLessThan(6);
});
