import {
  bearingDeg,
  distanceKm,
  TRACK_GAP_S,
  travel,
  wrapDeg,
  type LatLon,
  type TrackPoint,
} from '@oddtrack/shared';
import simplify from 'simplify-js';
import { altitudeColor } from '../../theme/altitudeBands';
import type { Palette } from '../../theme/colors';
import type { MapLine } from './scene';

/** Level flight on a band's floor wobbles across it, and must not come out striped. */
const BAND_SLACK_FT = 200;
/** About 15 m, which no zoom that a flight is viewed at can show. */
const THINNING_DEG = 0.00015;
const GAP_STEP_KM = 100;

type Run = Omit<MapLine, 'id'>;

/** One line for each run of an altitude band, and a dashed great circle across each gap. */
export function trackLines(id: string, track: TrackPoint[], colors: Palette): MapLine[] {
  return runsOf(track, colors)
    .flatMap((run) => splitAtAntimeridian(run.points).map((points) => ({ ...run, points: thin(points) })))
    .map((line, index) => ({ ...line, id: `${id}-${index}` }));
}

function runsOf(track: TrackPoint[], colors: Palette): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  track.forEach((to, index) => {
    const from = track[index - 1];
    if (!from) return;
    const dashed = to.t - from.t > TRACK_GAP_S;
    const color = dashed ? colors.muted : bandColor(to, run?.color, colors);
    if (run?.color !== color || run.dashed !== dashed) {
      run = { color, dashed, points: [from] };
      runs.push(run);
    }
    if (dashed) run.points.push(...waypointsBetween(from, to));
    run.points.push(to);
  });
  return runs;
}

function bandColor({ altFt, onGround }: TrackPoint, colorSoFar: string | undefined, colors: Palette): string {
  if (altFt === null) return onGround ? altitudeColor(colors, 0) : colors.muted;
  return altitudeColor(colors, altFt + BAND_SLACK_FT) === colorSoFar
    ? colorSoFar
    : altitudeColor(colors, altFt);
}

function waypointsBetween(from: LatLon, to: LatLon): LatLon[] {
  const courseDeg = bearingDeg(from, to);
  return Array.from({ length: Math.floor(distanceKm(from, to) / GAP_STEP_KM) }, (_, step) =>
    travel(from, courseDeg, (step + 1) * GAP_STEP_KM),
  );
}

function splitAtAntimeridian(points: LatLon[]): LatLon[][] {
  let piece: LatLon[] = [];
  const pieces = [piece];
  points.forEach((to, index) => {
    const from = points[index - 1];
    if (from && Math.abs(to.lon - from.lon) > 180) {
      const edge = Math.sign(from.lon) * 180;
      const share = edge === from.lon ? 0 : (edge - from.lon) / wrapDeg(to.lon - from.lon);
      const lat = from.lat + share * (to.lat - from.lat);
      piece.push({ lat, lon: edge });
      piece = [{ lat, lon: -edge }];
      pieces.push(piece);
    }
    piece.push(to);
  });
  return pieces;
}

function thin(points: LatLon[]): LatLon[] {
  const plane = points.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(plane, THINNING_DEG).map(({ x, y }) => ({ lat: y, lon: x }));
}
