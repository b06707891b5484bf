import { z } from 'zod';
import { epochSeconds, latitude, longitude, type LatLon } from './primitives';

/** A longer step between two points is a gap: drawn dashed, and evidence for no rule. */
export const TRACK_GAP_S = 60;

/** A cleaned point of a flight's track. */
export interface TrackPoint extends LatLon {
  /** Whole epoch seconds. */
  t: number;
  altFt: number | null;
  gsKt: number | null;
  trackDeg: number | null;
  vsFpm: number | null;
  onGround: boolean;
}

const reading = z.number().nullable();

/** A point as it travels and is cached, a third the size of the object. */
export const trackRowSchema = z.tuple([
  epochSeconds,
  latitude,
  longitude,
  reading,
  reading,
  reading,
  reading,
  z.boolean(),
]);
export type TrackRow = z.infer<typeof trackRowSchema>;

export function toTrackRow(point: TrackPoint): TrackRow {
  return [
    point.t,
    point.lat,
    point.lon,
    point.altFt,
    point.gsKt,
    point.trackDeg,
    point.vsFpm,
    point.onGround,
  ];
}

export function fromTrackRow([t, lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround]: TrackRow): TrackPoint {
  return { t, lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround };
}
