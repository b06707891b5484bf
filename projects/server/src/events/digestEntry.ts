import type { AircraftCategory, Continent, FlightEvent, LatLon, RuleId } from '@oddtrack/shared';
import { marginOf } from './margin';

export const EVENT_LISTS = ['notable', 'routine', 'provisional'] as const;
export type EventList = (typeof EVENT_LISTS)[number];

/** An event's place in its list, which is also what a feed cursor names. */
export interface ListPosition {
  listedAt: number;
  id: string;
}

/** What many events have in common. A filter is asked about each combination once. */
export interface EventTraits {
  ruleId: RuleId;
  /** The aircraft's category, or for a cluster those of its aircraft. */
  categories: AircraftCategory[];
  continent: Continent;
  countryCode: string | null;
  airportIcao: string | null;
}

/** Enough of an event to filter, rank and count it without reading its document. */
export interface DigestEntry extends ListPosition, LatLon {
  traits: EventTraits;
  windowStart: number;
  windowEnd: number;
  margin: number;
  /** When the event's document was last written. An older copy of it is out of date. */
  writtenAt: number;
}

export function listOf({ state, routineReason }: FlightEvent): EventList | null {
  if (state === 'confirmed') return routineReason === null ? 'notable' : 'routine';
  return state === 'provisional' && routineReason === null ? 'provisional' : null;
}

export function positionOf(event: FlightEvent): ListPosition {
  return { listedAt: Math.floor(event.confirmedAt ?? event.eventTime), id: event.id };
}

/** Oldest first, and by id within one second. */
export function comparePositions(a: ListPosition, b: ListPosition): number {
  return a.listedAt - b.listedAt || Number(a.id > b.id) - Number(a.id < b.id);
}

/** `members` are the events that a cluster is made of. */
export function digestEntryOf(event: FlightEvent, members: FlightEvent[], writtenAt: number): DigestEntry {
  const { ruleId, continent, countryCode, lat, lon } = event;
  const categories = new Set([event, ...members].flatMap(({ flight }) => flight?.aircraft.category ?? []));
  // Only notable events are ranked and counted, so the other nine in ten go without those figures.
  const counted = listOf(event) === 'notable' ? event : null;
  return {
    ...positionOf(event),
    traits: {
      ruleId,
      categories: [...categories].sort(),
      continent,
      countryCode,
      airportIcao: counted?.airportIcao ?? null,
    },
    lat,
    lon,
    windowStart: counted?.windowStart ?? 0,
    windowEnd: counted?.windowEnd ?? 0,
    margin: counted ? marginOf(counted) : 0,
    writtenAt,
  };
}
