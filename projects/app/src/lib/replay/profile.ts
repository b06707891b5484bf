import { TRACK_GAP_S, type TrackPoint } from '@oddtrack/shared';
import { scaleLinear } from 'd3-scale';
import simplify from 'simplify-js';
import { pointsAcross, type Stretch } from './stretch';

type Reading = 'altFt' | 'gsKt' | 'vsFpm';
type Plotted = { x: number; y: number };

/** A narrower scale would blow noise up into mountains. */
const MIN_RANGE = { altFt: 2_000, gsKt: 120, vsFpm: 3_000 };
/** The share of the plot that stays filled under the lowest altitude. */
const PLINTH_SHARE = 0.15;
const THINNING_PX = 0.3;
const EDGE_PX = 3;

export interface ProfileSize {
  width: number;
  /** Altitude and speed share the upper plot. */
  mainHeight: number;
  rateHeight: number;
}

/** SVG paths for a stretch's altitude, speed and vertical rate. They break wherever nothing was measured. */
export function profileOf(
  track: TrackPoint[],
  stretch: Stretch,
  { width, mainHeight, rateHeight }: ProfileSize,
) {
  const points = pointsAcross(track, stretch);
  const xOf = scaleLinear([stretch.startS, stretch.endS], [0, width]);

  const altitude = extentOf(points, 'altFt');
  const altitudeRangeFt = Math.max(MIN_RANGE.altFt, altitude.most - altitude.least) * (1 + PLINTH_SHARE);
  const floorFt = Math.max(Math.min(0, altitude.least), altitude.most - altitudeRangeFt);
  const ceilingFt = Math.max(altitude.most, floorFt + MIN_RANGE.altFt);
  const yOfAltitude = scaleLinear([floorFt, ceilingFt], [mainHeight, EDGE_PX]);

  const speed = extentOf(points, 'gsKt');
  const spareKt = Math.max(0, MIN_RANGE.gsKt - (speed.most - speed.least)) / 2;
  // Kept below the top, where a cruising altitude runs.
  const yOfSpeed = scaleLinear(
    [speed.least - spareKt, speed.most + spareKt],
    [mainHeight - EDGE_PX, mainHeight / 4],
  );

  const rate = extentOf(points, 'vsFpm');
  const reachFpm = Math.max(MIN_RANGE.vsFpm / 2, rate.most, -rate.least);
  const yOfRate = scaleLinear([-reachFpm, reachFpm], [mainHeight + rateHeight, mainHeight + EDGE_PX]);

  const altitudeRuns = plot(points, 'altFt', xOf, yOfAltitude);
  return {
    altitudeLine: lineThrough(altitudeRuns),
    altitudeArea: areaUnder(altitudeRuns, mainHeight),
    gapLine: lineThrough(
      altitudeRuns
        .slice(1)
        .map((run, index) => [altitudeRuns[index]?.slice(-1) ?? [], run.slice(0, 1)].flat()),
    ),
    speedLine: lineThrough(plot(points, 'gsKt', xOf, yOfSpeed)),
    rateArea: areaUnder(plot(points, 'vsFpm', xOf, yOfRate), yOfRate(0)),
    levelY: yOfRate(0),
    yOfAltitude,
  };
}

type Scale = (value: number) => number;

function extentOf(points: TrackPoint[], reading: Reading): { least: number; most: number } {
  let [least, most] = [Infinity, -Infinity];
  for (const point of points) {
    least = Math.min(least, point[reading] ?? least);
    most = Math.max(most, point[reading] ?? most);
  }
  return least > most ? { least: 0, most: 0 } : { least, most };
}

function plot(points: TrackPoint[], reading: Reading, xOf: Scale, yOf: Scale): Plotted[][] {
  const runs: Plotted[][] = [];
  let measuredAt = -Infinity;
  for (const point of points) {
    const value = point[reading];
    if (value === null) continue;
    if (point.t - measuredAt > TRACK_GAP_S) runs.push([]);
    runs.at(-1)?.push({ x: xOf(point.t), y: yOf(value) });
    measuredAt = point.t;
  }
  return runs.map((run) => simplify(run, THINNING_PX));
}

const corners = (run: Plotted[]) => run.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L');

/** The step of no length makes a lone point show as a dot. */
const lineThrough = (runs: Plotted[][]) => runs.map((run) => `M${corners(run)}h0`).join('');

const areaUnder = (runs: Plotted[][], baseY: number) =>
  runs.map((run) => `M${corners(run)}V${baseY}H${run[0]?.x.toFixed(1)}Z`).join('');
