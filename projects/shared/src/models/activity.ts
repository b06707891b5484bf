import { z } from 'zod';
import { airportLabelSchema } from './airport';
import { eventSchema } from './event';
import { epochSeconds, latitude, longitude, recordId } from './primitives';
import { trackRowSchema } from './track';

/** Distinct aircraft, routine events aside. */
const activityCountsSchema = z.object({ holds: z.number(), goArounds: z.number() });

export const airportActivitySchema = z.object({
  airport: airportLabelSchema.extend({
    name: z.string(),
    countryCode: z.string(),
    timeZone: z.string(),
    lat: latitude,
    lon: longitude,
  }),
  /** Holds and go-arounds that reach into the last hour, newest first. */
  events: z.array(eventSchema),
  /** The cluster that was asked for, with its holds and go-arounds, newest first. Null unless the caller may see it. */
  episode: z.object({ event: eventSchema, events: z.array(eventSchema) }).nullable(),
  /** The stretch of track around the newest events of the episode or, without one, of the last hour. */
  tracks: z.array(z.object({ eventId: recordId, track: z.array(trackRowSchema) })),
  lastHour: activityCountsSchema,
  /** The same hour on earlier days. Null until there is a week of history. */
  usual: activityCountsSchema.nullable(),
  /** The last 24 clock hours, oldest first. */
  hours: z.array(activityCountsSchema.extend({ startsAt: epochSeconds })),
});
export type AirportActivity = z.infer<typeof airportActivitySchema>;

/** Counts swing from day to day by up to this factor, and small ones by up to this many aircraft. */
const ORDINARY_SWING = { factor: 2, aircraft: 2 };

export function exceedsSwing(count: number, usualCount: number): boolean {
  return count > Math.max(usualCount * ORDINARY_SWING.factor, usualCount + ORDINARY_SWING.aircraft);
}
