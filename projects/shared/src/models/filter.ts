import { z } from 'zod';
import { distanceKm, KM_PER_DEG } from '../lib/geo';
import { AIRCRAFT_CATEGORIES, type AircraftCategory } from './aircraft';
import { CONTINENTS, countryCode, latitude, longitude, type Continent } from './primitives';
import { RULE_IDS, type RuleId } from './rules';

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

interface FilteredTraits {
  ruleId: RuleId;
  categories: AircraftCategory[];
  continent: Continent;
  countryCode: string | null;
}

/** What a filter lets through, on the server and among the cards saved on a phone. */
export function selectionOf({ ruleIds, categories, area }: EventFilter) {
  const countries = new Set<string | null>(area.kind === 'countries' ? area.countries : []);
  return {
    acceptsTraits: (traits: FilteredTraits) =>
      (ruleIds.length === 0 || ruleIds.includes(traits.ruleId)) &&
      (categories.length === 0 || traits.categories.some((category) => categories.includes(category))) &&
      (area.kind !== 'continents' || area.continents.includes(traits.continent)) &&
      (area.kind !== 'countries' || countries.has(traits.countryCode)),
    acceptsPlace: (lat: number, lon: number) =>
      area.kind !== 'circle' ||
      // The latitude alone rules out most of the world, without trigonometry.
      (Math.abs(lat - area.lat) * KM_PER_DEG <= area.radiusKm &&
        distanceKm(area, { lat, lon }) <= area.radiusKm),
  };
}
