import { z } from 'zod';

export const AIRCRAFT_CATEGORIES = [
  'airliner',
  'bizjet',
  'military',
  'cargo',
  'helicopter',
  'general',
  'other',
] as const;
export type AircraftCategory = (typeof AIRCRAFT_CATEGORIES)[number];

export const SILHOUETTES = [
  'narrowbody',
  'widebody',
  'quadjet',
  'rear_engined',
  'bizjet',
  'turboprop',
  'quadprop',
  'light',
  'fighter',
  'helicopter',
  'glider',
  'balloon',
  'drone',
] as const;
export type Silhouette = (typeof SILHOUETTES)[number];

export const aircraftSchema = z.object({
  /** Six hex digits. A leading `~` marks an address that names no airframe. */
  icao24: z.string(),
  registration: z.string().nullable(),
  typeCode: z.string().nullable(),
  typeName: z.string().nullable(),
  category: z.enum(AIRCRAFT_CATEGORIES),
  silhouette: z.enum(SILHOUETTES),
  operator: z.string().nullable(),
  /** ISO 3166 alpha-2. */
  countryOfRegistry: z.string().nullable(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;
