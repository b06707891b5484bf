import { z } from 'zod';
import { airportLabelSchema } from './airport';
import { epochSeconds } from './primitives';
import type { RuleId } from './rules';

export const EMERGENCY_SQUAWKS = ['7700', '7600', '7500'] as const;

const figure = z.number();

/** What each rule measured, in feet, knots, kilometres and seconds. */
export const FACT_SCHEMAS = {
  squawk: z.object({
    code: z.enum(EMERGENCY_SQUAWKS),
    reportCount: figure,
    heldS: figure,
    altFt: figure.nullable(),
  }),
  steep_descent: z.object({
    fromFt: figure,
    lossFt: figure,
    durationS: figure,
    /** Positive: feet lost a minute. */
    averageFpm: figure,
    /** When the descent became marked, and so worth an alert. */
    markedAt: epochSeconds.nullable(),
  }),
  diversion: z.object({
    origin: airportLabelSchema,
    expected: airportLabelSchema,
    landed: airportLabelSchema,
    distanceKm: figure,
    /** Of `knownLegs` earlier legs of this callsign from this origin, `usualLegs` ended at `expected`. */
    usualLegs: figure,
    knownLegs: figure,
  }),
  return_to_origin: z.object({ airborneS: figure, distanceKm: figure, farthestKm: figure }),
  turn_back: z.object({ turnDeg: figure, altFt: figure, heldS: figure }),
  go_around: z.object({
    lowestHeightFt: figure,
    thresholdKm: figure,
    climbFt: figure,
    runway: z.string().nullable(),
  }),
  hold: z.object({ turnedDeg: figure, durationS: figure, radiusKm: figure, altFt: figure }),
  repeated_approaches: z.object({ goAroundCount: figure }),
  airport_cluster: z.object({
    aircraftCount: figure,
    holdCount: figure,
    goAroundCount: figure,
    eventIds: z.array(z.string()),
  }),
  low_cruise: z.object({ altFt: figure, levelS: figure, sectorKm: figure }),
  jet_stream: z.object({ peakKt: figure, altFt: figure.nullable() }),
  widebody_short_hop: z.object({ origin: airportLabelSchema, landed: airportLabelSchema, sectorKm: figure }),
  on_station: z.object({
    role: z.enum(['tanker', 'surveillance']),
    durationS: figure,
    altFt: figure.nullable(),
  }),
  high_flyer: z.object({ peakFt: figure }),
  rare_type: z.object({ priorLegs: figure }),
} satisfies Record<RuleId, z.ZodObject>;

export type Facts<R extends RuleId = RuleId> = z.infer<(typeof FACT_SCHEMAS)[R]>;
