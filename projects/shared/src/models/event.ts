import { z } from 'zod';
import { FACT_SCHEMAS, type Facts } from './facts';
import { flightSchema } from './flight';
import { CONTINENTS, epochSeconds, latitude, longitude, recordId } from './primitives';
import { FAMILIES, RULE_IDS, type RuleId } from './rules';
import { MINUTE_S } from '../lib/time';

const routineReasonSchema = z.enum([
  'light_aircraft',
  'military_activity',
  'ordinary_arrival',
  'reversed_again',
  'usual_for_callsign',
]);
export type RoutineReason = z.infer<typeof routineReasonSchema>;

/** Where something happened, in words: at Denver, near Madison, over the North Atlantic. */
const placeSchema = z.object({
  relation: z.enum(['at', 'near', 'over']),
  name: z.string(),
  /** Said in place of a name that is too vague: 140 km west of Dubbo. The bearing is from the town. */
  from: z.object({ town: z.string(), distanceKm: z.number(), bearingDeg: z.number() }).optional(),
});
export type Place = z.infer<typeof placeSchema>;

const eventFieldsSchema = z.object({
  /** `<flightId>-<ruleId>-<occurrence>`; a cluster's is `<airport>-<windowStart>-airport_cluster-0`. */
  id: recordId,
  family: z.enum(FAMILIES),
  state: z.enum(['provisional', 'confirmed', 'withdrawn']),
  /** In English, feet and knots. The app words its own from the facts. */
  headline: z.string(),
  contextLine: z.string(),
  /** The pin's moment and position. */
  eventTime: epochSeconds,
  lat: latitude,
  lon: longitude,
  /** The stretch of track that met the rule. */
  windowStart: epochSeconds,
  windowEnd: epochSeconds,
  place: placeSchema,
  airportIcao: z.string().nullable(),
  /** Where it happened, not the registry. Null on the open sea. */
  countryCode: z.string().nullable(),
  continent: z.enum(CONTINENTS),
  /** Orders the feed. It moves on to the moment when an event stops being routine. */
  confirmedAt: epochSeconds.nullable(),
  /** Null when the event is not routine. */
  routineReason: routineReasonSchema.nullable(),
  /** Weaknesses of the data within the window. */
  caveats: z.array(z.enum(['mlat', 'unreliable_positions', 'geometric_altitude', 'uncorrected_height'])),
  /** The flight as of its last change of status. Null for an airport cluster. */
  flight: flightSchema.nullable(),
  /** Rules of the flight's other confirmed events, routine ones aside. */
  otherRuleIds: z.array(z.enum(RULE_IDS)),
});

export type EventOf<R extends RuleId> = z.infer<typeof eventFieldsSchema> & { ruleId: R; facts: Facts<R> };
export type FlightEvent = { [R in RuleId]: EventOf<R> }[RuleId];

const eventSchemaOf = (ruleId: RuleId) =>
  eventFieldsSchema.extend({ ruleId: z.literal(ruleId), facts: FACT_SCHEMAS[ruleId] });
type EventSchema = ReturnType<typeof eventSchemaOf>;

// The cast restores the tie between `ruleId` and `facts`, which `map` cannot express.
export const eventSchema = z.discriminatedUnion(
  'ruleId',
  RULE_IDS.map(eventSchemaOf) as [EventSchema, ...EventSchema[]],
) as z.ZodType<FlightEvent>;

/** A provisional event that is still unconfirmed after this long is withdrawn. */
export const WITHDRAW_AFTER_S = 15 * MINUTE_S;
