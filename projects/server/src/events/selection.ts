import { distanceKm, KM_PER_DEG, type EventFilter } from '@oddtrack/shared';
import type { EventTraits } from './digestEntry';

/** A test of events in two halves, so that a scan asks the first once for thousands of them. */
export interface Selection {
  acceptsTraits: (traits: EventTraits) => boolean;
  acceptsPlace: (lat: number, lon: number) => boolean;
}

export const EVERY_EVENT: Selection = { acceptsTraits: () => true, acceptsPlace: () => true };

export function selectionOf({ ruleIds, categories, area }: EventFilter): Selection {
  const countries = new Set<string | null>(area.kind === 'countries' ? area.countries : []);
  return {
    acceptsTraits: (traits) =>
      (ruleIds.length === 0 || ruleIds.includes(traits.ruleId)) &&
      (categories.length === 0 || traits.categories.some((category) => categories.includes(category))) &&
      (area.kind !== 'continents' || area.continents.includes(traits.continent)) &&
      (area.kind !== 'countries' || countries.has(traits.countryCode)),
    acceptsPlace: (lat, lon) =>
      area.kind !== 'circle' ||
      // The latitude alone rules out most of the world, without trigonometry.
      (Math.abs(lat - area.lat) * KM_PER_DEG <= area.radiusKm &&
        distanceKm(area, { lat, lon }) <= area.radiusKm),
  };
}
