import { z } from 'zod';
import { AIRCRAFT_CATEGORIES } from './aircraft';
import { CONTINENTS, countryCode, latitude, longitude } from './primitives';
import { RULE_IDS } from './rules';

export const FILTER_RADII_KM = [50, 100, 250] as const;
const MAX_COUNTRIES = 260;

const areaSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('anywhere') }),
  /** Near the user or their home airport. */
  z.object({
    kind: z.literal('circle'),
    lat: latitude,
    lon: longitude,
    radiusKm: z.literal(FILTER_RADII_KM),
  }),
  z.object({
    kind: z.literal('continents'),
    continents: z.array(z.enum(CONTINENTS)).min(1).max(CONTINENTS.length),
  }),
  z.object({ kind: z.literal('countries'), countries: z.array(countryCode).min(1).max(MAX_COUNTRIES) }),
]);

/** An empty list leaves nothing out. */
export const eventFilterSchema = z.object({
  ruleIds: z.array(z.enum(RULE_IDS)).max(RULE_IDS.length).default([]),
  categories: z.array(z.enum(AIRCRAFT_CATEGORIES)).max(AIRCRAFT_CATEGORIES.length).default([]),
  area: areaSchema.default({ kind: 'anywhere' }),
  includeRoutine: z.boolean().default(false),
});
export type EventFilter = z.infer<typeof eventFilterSchema>;
