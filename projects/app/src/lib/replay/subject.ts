import { HOUR_S, KM_PER_NM, MINUTE_S, travel, type LatLon, type TrackPoint } from '@oddtrack/shared';
import { momentAt } from './moment';
import { includes, timeAt, type Stretch } from './stretch';

/** A great circle across a gap bulges beyond the points at its ends, so the stretch is also sampled evenly. */
const EVEN_STEPS = 24;
/** New points never move the map, so it leaves them room. */
const ROOM_AHEAD_S = 3 * MINUTE_S;

/** The positions that the map has to show for a stretch. */
export function subjectOf(track: TrackPoint[], stretch: Stretch, endsLive: boolean): LatLon[] {
  if (track.length === 0) return [];
  const end = momentAt(track, stretch.endS);
  const aheadKm = endsLive ? ((end.gsKt ?? 0) * KM_PER_NM * ROOM_AHEAD_S) / HOUR_S : 0;
  return [
    ...track.filter(({ t }) => includes(stretch, t)),
    ...Array.from({ length: EVEN_STEPS }, (_, step) => momentAt(track, timeAt(stretch, step / EVEN_STEPS))),
    travel(end, end.headingDeg, aheadKm),
  ];
}
