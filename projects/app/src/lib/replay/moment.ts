import { bearingDeg, distanceKm, TRACK_GAP_S, travel, wrapDeg, type TrackPoint } from '@oddtrack/shared';
import { indexAt } from './stretch';

/** The aircraft at one instant of a replay. */
export interface Moment extends Omit<TrackPoint, 't' | 'trackDeg'> {
  headingDeg: number;
  /** Nothing was heard: the position is a guess, and there are no readings. */
  inGap: boolean;
}

export function momentAt(track: TrackPoint[], timeS: number): Moment {
  const index = indexAt(track, timeS);
  const from = track[index];
  if (!from) throw new Error('A track without points has no moments.');
  const to = track[index + 1] ?? from;
  const share = to === from ? 0 : Math.max(0, (timeS - from.t) / (to.t - from.t));
  const position = travel(from, bearingDeg(from, to), share * distanceKm(from, to));

  if (share > 0 && to.t - from.t > TRACK_GAP_S) {
    const unheard = { altFt: null, gsKt: null, vsFpm: null, onGround: false };
    return { ...position, ...unheard, headingDeg: bearingDeg(position, to), inGap: true };
  }

  const nearer = share < 0.5 ? from : to;
  const blend = (reading: 'altFt' | 'gsKt' | 'vsFpm') => {
    const [before, after] = [from[reading], to[reading]];
    return before === null || after === null ? nearer[reading] : before + share * (after - before);
  };
  const courseDeg = courseAt(track, index, from);
  const turnDeg = wrapDeg(courseAt(track, index + 1, to) - courseDeg);
  return {
    ...position,
    altFt: blend('altFt'),
    gsKt: blend('gsKt'),
    vsFpm: nearer.onGround ? 0 : blend('vsFpm'),
    onGround: nearer.onGround,
    headingDeg: (courseDeg + share * turnDeg + 360) % 360,
    inGap: false,
  };
}

function courseAt(track: TrackPoint[], index: number, point: TrackPoint): number {
  return point.trackDeg ?? bearingDeg(track[index - 1] ?? point, track[index + 1] ?? point);
}
