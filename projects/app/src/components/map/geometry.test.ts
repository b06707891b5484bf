import { distanceKm, SILHOUETTES, travel } from '@oddtrack/shared';
import fc from 'fast-check';
import { straightTrack } from '../../test-utils/tracks';
import { PALETTES } from '../../theme/colors';
import { SILHOUETTE_PATHS } from '../aircraft/silhouettePaths';
import { frameAround, isInFrame } from './framing';
import { trackLines } from './trackLines';

fc.configureGlobal({ seed: 7, numRuns: 150 });

const colors = PALETTES.light;
const VIEW = { width: 390, height: 420 };
const INSETS = { top: 110, right: 30, bottom: 20, left: 50 };
const widened = (by) => Object.fromEntries(Object.entries(INSETS).map(([side, size]) => [side, size + by]));

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-60, 60), lon: fc.oneof(between(-180, 180), between(178, 180)) });
const tracks = fc
  .record({ from: anywhere, courseDeg: between(0, 360), points: fc.integer({ min: 2, max: 200 }) })
  .map((flown) => straightTrack({ ...flown, shape: (index) => ({ altFt: index * 230 }) }));
const lengthKm = (points) =>
  points.slice(1).reduce((sum, to, index) => sum + distanceKm(points[index], to), 0);

describe('frameAround', () => {
  const scatters = fc
    .tuple(anywhere, fc.array(fc.tuple(between(0, 360), between(30, 1_500)), { minLength: 1, maxLength: 12 }))
    .map(([centre, steps]) => [centre, ...steps.map(([courseDeg, km]) => travel(centre, courseDeg, km))]);

  it('shows every point clear of the insets, and no smaller than it must', () => {
    fc.assert(
      fc.property(scatters, (points) => {
        const frame = frameAround(points, VIEW, INSETS);
        expect(points.every((point) => isInFrame(point, frame, VIEW, widened(-0.5)))).toBe(true);
        expect(points.every((point) => isInFrame(point, frame, VIEW, widened(0.5)))).toBe(false);
      }),
    );
  });

  it('frames a Pacific crossing the short way', () => {
    const tokyoAndSanFrancisco = [
      { lat: 35.5, lon: 140 },
      { lat: 37.6, lon: -122 },
    ];
    const frame = frameAround(tokyoAndSanFrancisco, VIEW, { top: 0, right: 0, bottom: 0, left: 0 });
    expect(frame.centre.lon).toBeCloseTo(-171);
    expect(frame.lonSpanDeg).toBeCloseTo(98);
  });

  it.each([
    ['no point', [], VIEW],
    ['a pole', [{ lat: 90, lon: 0 }], VIEW],
    ['a view that is not laid out yet', [{ lat: 51, lon: 0 }], { width: 0, height: 0 }],
  ])('gives a frame that a map accepts for %s', (_name, points, view) => {
    const { centre, latSpanDeg, lonSpanDeg } = frameAround(points, view, INSETS);
    expect([centre.lat, centre.lon, latSpanDeg].every(Number.isFinite)).toBe(true);
    expect(lonSpanDeg).toBeGreaterThan(0);
    expect(lonSpanDeg).toBeLessThan(360);
  });
});

describe('trackLines', () => {
  it('draws the whole track once, with no step across 180°', () => {
    fc.assert(
      fc.property(tracks, (track) => {
        const lines = trackLines('track', track, colors);
        const steps = lines.flatMap(({ points }) =>
          points.slice(1).map((to, index) => to.lon - points[index].lon),
        );
        expect(Math.max(...steps.map(Math.abs))).toBeLessThan(180);
        expect(lines.reduce((sum, line) => sum + lengthKm(line.points), 0)).toBeCloseTo(lengthKm(track), 1);
        expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
      }),
    );
  });

  it('gives a climb one line for each band, each beginning where the last ends', () => {
    const lines = trackLines('track', straightTrack({ shape: (index) => ({ altFt: index * 750 }) }), colors);
    expect(lines.map(({ color }) => color)).toEqual(colors.altitude);
    lines.slice(1).forEach((line, index) => expect(line.points[0]).toEqual(lines[index].points.at(-1)));
  });

  it('keeps one colour for level flight that wobbles on a band’s floor', () => {
    const track = straightTrack({ shape: (index) => ({ altFt: index % 2 ? 30_000 : 29_975 }) });
    expect(trackLines('track', track, colors)).toHaveLength(1);
  });

  it.each([
    [60, [false]],
    [61, [false, true, false]],
  ])('dashes a step of %i s only if it is over a minute', (stepS, dashes) => {
    const track = straightTrack({
      points: 4,
      shape: (index) => ({ t: [0, 10, 10 + stepS, 20 + stepS][index] }),
    });
    expect(trackLines('track', track, colors).map(({ dashed }) => dashed)).toEqual(dashes);
  });

  it('bridges an ocean gap along the great circle', () => {
    const ends = [
      { t: 0, lat: 35.5, lon: 140 },
      { t: 30_000, lat: 37.6, lon: -122 },
    ];
    const [west, east] = trackLines(
      'track',
      straightTrack({ points: 2, shape: (index) => ends[index] }),
      colors,
    );
    expect(west.points.at(-1)).toEqual({ lat: expect.closeTo(47.8, 0), lon: 180 });
    expect(east.points[0]).toEqual({ lat: west.points.at(-1).lat, lon: -180 });
  });
});

it.each(SILHOUETTES)('draws a %s as one closed outline within ±50', (silhouette) => {
  const path = SILHOUETTE_PATHS[silhouette];
  const corner = '-?[\\d.]+,-?[\\d.]+';
  expect(path).toMatch(new RegExp(`^M${corner}(L${corner}|Q${corner} ${corner})+Z$`));
  expect(Math.max(...path.match(/[\d.]+/g).map(Number))).toBeLessThanOrEqual(50);
});
