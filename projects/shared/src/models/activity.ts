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
  /** The stretch of track around each of those events. */
  tracks: z.array(z.object({ eventId: recordId, track: z.array(trackRowSchema) })),
  lastHour: activityCountsSchema,
  /** The same hour on earlier days. Null until there is a week of history. */
  usual: activityCountsSchema.nullable(),
  /** The last 24 clock hours, oldest first. */
  hours: z.array(activityCountsSchema.extend({ startsAt: epochSeconds })),
});
export type AirportActivity = z.infer<typeof airportActivitySchema>;
