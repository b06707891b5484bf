import { HOUR_S, KM_PER_NM, MINUTE_S, travel, type LatLon, type TrackPoint } from '@oddtrack/shared';
import { momentAt } from './moment';
import { includes, pointsAcross, straightnessOf, timeAt, type Stretch } from './stretch';

/** A great circle across a gap bulges beyond the points at its ends, so the stretch is also sampled evenly. */
const EVEN_STEPS = 24;
/** New points never move the map, so it leaves them room. */
const ROOM_AHEAD_S = 3 * MINUTE_S;
/** A minute of cruise would otherwise fill the map, with no coast or town to place it by. */
const SURROUNDINGS_KM_PER_FT = 0.002;
const SURROUNDINGS_WITHOUT_TRACK_KM = 50;

const eastAndWestOf = (point: LatLon, km: number) => [travel(point, 90, km), travel(point, 270, km)];

/** The positions that the map has to show for a stretch and its event. */
export function subjectOf(
  track: TrackPoint[],
  stretch: Stretch,
  endsLive: boolean,
  event?: LatLon,
): LatLon[] {
  if (track.length === 0) return event ? eastAndWestOf(event, SURROUNDINGS_WITHOUT_TRACK_KM) : [];
  const samples = Array.from({ length: EVEN_STEPS }, (_, step) =>
    momentAt(track, timeAt(stretch, step / EVEN_STEPS)),
  );
  // An aircraft that circles needs neither kind of room, and its pattern would be lost in it.
  const straightness = stretch.endS > stretch.startS ? straightnessOf(pointsAcross(track, stretch)) : 1;
  const lowestFt = Math.min(...samples.map(({ altFt }) => altFt ?? 0));
  const end = momentAt(track, stretch.endS);
  const aheadKm = endsLive ? ((end.gsKt ?? 0) * KM_PER_NM * ROOM_AHEAD_S) / HOUR_S : 0;
  return [
    ...track.filter(({ t }) => includes(stretch, t)),
    ...samples,
    ...eastAndWestOf(momentAt(track, timeAt(stretch, 0.5)), straightness * lowestFt * SURROUNDINGS_KM_PER_FT),
    ...(event ? [event] : []),
    travel(end, end.headingDeg, straightness * aheadKm),
  ];
}
