import { distanceKm, MINUTE_S, TICK_S, wrapDeg, type LatLon } from '@oddtrack/shared';
import { isTurning, type Sample } from './sample';

/** Marks this far apart outline a turn well enough, and two and a half laps of them are kept. */
const MARK_EVERY_DEG = 40;
const MAX_MARKS = 30;
/** No leg of a hold is this long. */
const MAX_STRAIGHT_S = 8 * MINUTE_S;
/** A loop is closed when the aircraft has turned this much and is back this close. Entries cut the corner. */
const CLOSES_AFTER_DEG = 250;
const CLOSES_WITHIN_KM = 4;

/** A point in a turn. */
export interface Mark extends LatLon {
  t: number;
  turnedDeg: number;
  altFt: number;
}

/** Leaves a trail of marks along the turns of a track. Null while it has flown straight for long. */
export function markTurns(
  marks: Mark[] | null,
  sample: Sample,
  altFt: number,
  reachKm: number,
): Mark[] | null {
  const last = marks?.[marks.length - 1];
  const trail =
    last && sample.t - last.t <= MAX_STRAIGHT_S && distanceKm(last, sample) <= reachKm ? marks : null;
  if (!isTurning(sample)) return trail;
  const { t, lat, lon } = sample;
  // A mark takes the course from before this sample's part of the turn, so that none of a turn is left out.
  const turnedDeg = Math.round(sample.turnedDeg - sample.turnDeg);
  if (!trail || !last) return [{ t: t - TICK_S, lat, lon, turnedDeg, altFt }];

  if (sample.beginsTurn || Math.abs(turnedDeg - last.turnedDeg) >= MARK_EVERY_DEG) {
    // A slight bend before a real turn is no part of it.
    if (Math.abs(turnedDeg - last.turnedDeg) < MARK_EVERY_DEG / 4 && trail.length === 1) trail.pop();
    trail.push({ t: t - TICK_S, lat, lon, turnedDeg, altFt });
    while (trail.length > MAX_MARKS || distanceKm(trail[0] ?? sample, sample) > reachKm) trail.shift();
  }
  return trail;
}

export function closesLoop(earlier: Mark, later: LatLon & { turnedDeg: number }): boolean {
  return (
    Math.abs(later.turnedDeg - earlier.turnedDeg) >= CLOSES_AFTER_DEG &&
    distanceKm(earlier, later) <= CLOSES_WITHIN_KM
  );
}

/** Racetracks and orbits are symmetric, so the middle of their bounding box is their centre. */
export function circleAround(first: LatLon, points: LatLon[]): { centre: LatLon; radiusKm: number } {
  const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middleOf(points.map(({ lat }) => lat)),
    lon: wrapDeg(first.lon + middleOf(points.map(({ lon }) => wrapDeg(lon - first.lon)))),
  };
  return { centre, radiusKm: Math.max(...points.map((point) => distanceKm(centre, point))) };
}
