import { z } from 'zod';
import { airportActivitySchema } from '../models/activity';
import { photoSchema, sourceCreditSchema } from '../models/credits';
import { entitlementSchema, receiptSchema } from '../models/entitlement';
import { eventSchema } from '../models/event';
import { eventFilterSchema } from '../models/filter';
import { flightSchema } from '../models/flight';
import { highlightSchema } from '../models/highlight';
import { airportCode, epochSeconds, latLonSchema, recordId } from '../models/primitives';
import { blipSchema } from '../models/radar';
import { deviceSettingsSchema } from '../models/settings';
import { trackRowSchema } from '../models/track';

export const FEED_PAGE_SIZE = 50;
export const MAX_FIND_QUERY_LENGTH = 24;

/** Sent with every request. A Pro install adds its token as `Authorization: Bearer`. */
export const INSTALL_HEADERS = { id: 'x-install-id', secret: 'x-install-secret' } as const;
export const installSchema = z.object({
  id: z.uuid().toLowerCase(),
  secret: z.hex().length(64).toLowerCase(),
});

/**
 * Fields of the request that `path` names go in the path; the rest go in the query of a GET, or else in the body.
 * A request with coordinates is always a POST, which keeps them out of logs and crash reports.
 */
export interface Endpoint {
  method: 'get' | 'post' | 'put';
  path: string;
  request: z.ZodObject;
  response: z.ZodType;
}

const filter = eventFilterSchema.prefault({});
const sources = z.array(sourceCreditSchema);

/** When ingest last had positions, and whether that is too long ago to call live. */
const freshnessSchema = z.object({ lastDataAt: epochSeconds.nullable(), stale: z.boolean() });
export type Freshness = z.infer<typeof freshnessSchema>;

export const ENDPOINTS = {
  health: {
    method: 'get',
    path: '/health',
    request: z.object({}),
    response: freshnessSchema.extend({ lastTickAgeS: z.number().nullable() }),
  },
  sources: { method: 'get', path: '/sources', request: z.object({}), response: z.object({ sources }) },
  feed: {
    method: 'post',
    path: '/feed',
    request: z.object({ filter, cursor: z.string().max(200).nullish() }),
    response: z.object({
      events: z.array(eventSchema),
      nextCursor: z.string().nullable(),
      freshness: freshnessSchema,
    }),
  },
  happening: {
    method: 'post',
    path: '/happening',
    request: z.object({ filter }),
    response: z.object({ events: z.array(eventSchema) }),
  },
  highlights: {
    method: 'post',
    path: '/highlights',
    request: z.object({ filter }),
    response: z.object({ highlights: z.array(highlightSchema), freshness: freshnessSchema }),
  },
  event: {
    method: 'get',
    path: '/events/:eventId',
    request: z.object({ eventId: recordId }),
    response: z.object({ event: eventSchema }),
  },
  flight: {
    method: 'get',
    path: '/flights/:flightId',
    /** With `after`, the track holds only later points. */
    request: z.object({ flightId: recordId, after: z.coerce.number<number>().pipe(epochSeconds).optional() }),
    response: z.object({
      flight: flightSchema,
      events: z.array(eventSchema),
      track: z.array(trackRowSchema),
      sources,
    }),
  },
  photo: {
    method: 'get',
    path: '/photos/:icao24',
    request: z.object({
      icao24: z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{6}$/, 'Not six hex digits'),
    }),
    response: z.object({ photo: photoSchema.nullable() }),
  },
  find: {
    method: 'post',
    path: '/find',
    /** The day is the phone's local one. */
    request: z.object({
      query: z.string().trim().min(2).max(MAX_FIND_QUERY_LENGTH),
      dayStart: epochSeconds,
      dayEnd: epochSeconds,
    }),
    /** `dayCutShort` says that the day begins before the caller's window does. */
    response: z.object({ flights: z.array(flightSchema), dayCutShort: z.boolean() }),
  },
  radar: {
    method: 'post',
    path: '/radar',
    /** The centre arrives rounded to 0.1°, so the reply reaches that much past the outer ring. */
    request: latLonSchema,
    response: z.object({ blips: z.array(blipSchema), freshness: freshnessSchema, sources }),
  },
  airportActivity: {
    method: 'get',
    path: '/airports/:icao/activity',
    /** `eventId` names a cluster at this airport, which can be far older than the last hour. */
    request: z.object({ icao: z.string().toUpperCase().pipe(airportCode), eventId: recordId.optional() }),
    response: airportActivitySchema.extend({ freshness: freshnessSchema }),
  },
  saveSettings: {
    method: 'put',
    path: '/installs/:installId/settings',
    request: deviceSettingsSchema,
    response: deviceSettingsSchema,
  },
  entitlement: {
    method: 'post',
    path: '/entitlement',
    /** A receipt ties its purchase to the install. Without one, the install's standing is checked again. */
    request: z.strictObject({ receipt: receiptSchema.optional() }),
    response: entitlementSchema,
  },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
export type RequestOf<N extends EndpointName> = z.input<(typeof ENDPOINTS)[N]['request']>;
export type ResponseOf<N extends EndpointName> = z.output<(typeof ENDPOINTS)[N]['response']>;
