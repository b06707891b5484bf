import {
  RULE_FAMILY,
  RULE_IDS,
  selectionOf,
  type EventFilter,
  type Family,
  type FlightEvent,
  type LatLon,
  type RuleId,
} from '@oddtrack/shared';
import type { FilterPrefs } from '../store/filters';

export function rulesOf(family: Family): RuleId[] {
  return RULE_IDS.filter((ruleId) => RULE_FAMILY[ruleId] === family);
}

export function includesAll<T>(list: T[], items: T[]): boolean {
  return items.every((item) => list.includes(item));
}

/** Takes the items out if all of them are in, and otherwise puts them all in. */
export function toggled<T>(list: T[], ...items: T[]): T[] {
  const rest = list.filter((item) => !items.includes(item));
  return includesAll(list, items) ? rest : [...rest, ...items];
}

/** The filter to send. Null while a circle still lacks its centre. */
export function eventFilterOf(prefs: FilterPrefs, centre: LatLon | null): EventFilter | null {
  const { ruleIds, categories, includeRoutine } = prefs;
  const area = areaOf(prefs, centre);
  return area && { ruleIds, categories, includeRoutine, area };
}

function areaOf(
  { locationMode, radiusKm, continents, countries }: FilterPrefs,
  centre: LatLon | null,
): EventFilter['area'] | null {
  if (locationMode === 'near_me' || locationMode === 'home') {
    return centre && { kind: 'circle', lat: centre.lat, lon: centre.lon, radiusKm };
  }
  if (locationMode === 'continents' && continents.length > 0) return { kind: 'continents', continents };
  if (locationMode === 'countries' && countries.length > 0) return { kind: 'countries', countries };
  return { kind: 'anywhere' };
}

export function isNarrowed({ ruleIds, categories, area }: EventFilter): boolean {
  return ruleIds.length > 0 || categories.length > 0 || area.kind !== 'anywhere';
}

export function eventsPassing(filter: EventFilter, events: FlightEvent[]): FlightEvent[] {
  const { acceptsTraits, acceptsPlace } = selectionOf(filter);
  return events.filter(
    (event) =>
      (filter.includeRoutine || event.routineReason === null) &&
      acceptsTraits({ ...event, categories: event.flight ? [event.flight.aircraft.category] : [] }) &&
      acceptsPlace(event.lat, event.lon),
  );
}
