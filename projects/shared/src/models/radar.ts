import { z } from 'zod';
import { SILHOUETTES } from './aircraft';
import { epochSeconds, latitude, longitude, recordId } from './primitives';

export const RADAR_RINGS_NM = [10, 25, 50] as const;
export const RADAR_RANGE_NM = RADAR_RINGS_NM[2];

/** An airborne aircraft's latest position. */
export const blipSchema = z.object({
  flightId: recordId,
  callsign: z.string().nullable(),
  registration: z.string().nullable(),
  typeCode: z.string().nullable(),
  silhouette: z.enum(SILHOUETTES),
  squawk: z.string().nullable(),
  t: epochSeconds,
  lat: latitude,
  lon: longitude,
  altFt: z.number().nullable(),
  gsKt: z.number().nullable(),
  trackDeg: z.number().nullable(),
  vsFpm: z.number().nullable(),
});
export type Blip = z.infer<typeof blipSchema>;
