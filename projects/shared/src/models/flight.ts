import { z } from 'zod';
import { aircraftSchema } from './aircraft';
import { airportLabelSchema } from './airport';
import { epochSeconds, recordId } from './primitives';
import { MINUTE_S } from '../lib/time';

/** One leg: from take-off or first sight to landing or silence. */
export const flightSchema = z.object({
  /** `<icao24>-<firstSeen>`. */
  id: recordId,
  icao24: z.string(),
  aircraft: aircraftSchema,
  callsign: z.string().nullable(),
  /** The ticket number, where the callsign reveals it. */
  flightNumber: z.string().nullable(),
  /** Set only when the departure was seen. */
  origin: airportLabelSchema.nullable(),
  /** Where it landed. */
  destination: airportLabelSchema.nullable(),
  /** The track ended on final approach; the touchdown itself was not seen. */
  landingInferred: z.boolean(),
  firstSeen: epochSeconds,
  lastSeen: epochSeconds,
  lastAltFt: z.number().nullable(),
  status: z.enum(['airborne', 'landed', 'lost']),
  /** Ids of the feeds that supplied its positions. */
  sourceIds: z.array(z.string()),
});
export type Flight = z.infer<typeof flightSchema>;

/** A flight without a position for this long is lost. */
export const LOST_AFTER_S = 10 * MINUTE_S;
