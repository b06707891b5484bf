import { distanceKm, MINUTE_S, type FlightEvent, type TrackPoint } from '@oddtrack/shared';

/** A span of a flight's time. */
export interface Stretch {
  startS: number;
  endS: number;
}

/** An event is shown with up to half its length on either side, within these limits. */
const LEAD_IN_S = { least: 3 * MINUTE_S, most: 10 * MINUTE_S };

export function clampTo({ startS, endS }: Stretch, timeS: number): number {
  return Math.max(startS, Math.min(endS, timeS));
}

export function includes({ startS, endS }: Stretch, timeS: number): boolean {
  return timeS >= startS && timeS <= endS;
}

/** How far along the stretch a moment lies, from 0 to 1. */
export function shareOf(stretch: Stretch, timeS: number): number {
  return (clampTo(stretch, timeS) - stretch.startS) / Math.max(1, stretch.endS - stretch.startS);
}

export function timeAt({ startS, endS }: Stretch, share: number): number {
  return startS + share * (endS - startS);
}

export function wholeStretch(track: TrackPoint[]): Stretch {
  return { startS: track[0]?.t ?? 0, endS: track.at(-1)?.t ?? 0 };
}

export function eventStretch(
  { windowStart, windowEnd, eventTime }: FlightEvent,
  track: TrackPoint[],
): Stretch {
  const whole = wholeStretch(track);
  // A squawk can be heard after the last position, so the window is first brought onto the track.
  const firstS = clampTo(whole, Math.min(windowStart, eventTime));
  const lastS = clampTo(whole, Math.max(windowEnd, eventTime));
  // A hold lasts long but goes nowhere, and a long lead-in would dwarf it on the map.
  const straightness = straightnessOf(pointsAcross(track, { startS: firstS, endS: lastS }));
  const wantedS = Math.round(((lastS - firstS) / 2) * straightness);
  const leadInS = Math.max(LEAD_IN_S.least, Math.min(LEAD_IN_S.most, wantedS));
  return { startS: clampTo(whole, firstS - leadInS), endS: clampTo(whole, lastS + leadInS) };
}

/** 1 for a straight line, and 0 for a track that ends where it began. */
export function straightnessOf(points: TrackPoint[]): number {
  const [first, last] = [points[0], points.at(-1)];
  const flownKm = points.reduce(
    (sum, point, index) => sum + distanceKm(points[index - 1] ?? point, point),
    0,
  );
  return first && last && flownKm > 0 ? distanceKm(first, last) / flownKm : 0;
}

/** The last point at or before a moment, or else the first. */
export function indexAt(track: TrackPoint[], timeS: number): number {
  let [low, high] = [0, track.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((track[middle]?.t ?? Infinity) <= timeS) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The points of a stretch, and the one beyond each end. */
export function pointsAcross(track: TrackPoint[], { startS, endS }: Stretch): TrackPoint[] {
  return track.slice(indexAt(track, startS), indexAt(track, endS) + 2);
}
