import { FEED_PAGE_SIZE, HOUR_S, type FlightEvent } from '@oddtrack/shared';
import { findAirport } from '@oddtrack/shared/reference/airports';
import { canSee } from '../events/access';
import {
  AIRPORT_LOG_SPAN_S,
  countAircraft,
  reachesInto,
  usualAircraft,
  type AirportLog,
} from '../events/airportLog';
import type { DigestEntry } from '../events/digestEntry';
import { EVERY_EVENT, type Selection } from '../events/selection';
import { ApiError } from '../lib/apiError';
import { freshnessOf } from '../lib/freshness';
import type { Caller } from '../middleware/caller';
import { createEventTrackReader } from '../store/events/eventTracks';
import { route, type RouteFactory } from './route';

const CHART_HOURS = 24;
/** More lines than this on one map cannot be told apart. */
const MAX_TRACKS = 20;
/** Each is a document to read. */
const MAX_EPISODE_EVENTS = 150;

export const airportActivityRoute: RouteFactory = (services, readers) => {
  const trackAround = createEventTrackReader(services.db);

  async function visibleCluster(eventId: string, icao: string, caller: Caller) {
    const event = (await readers.events.story(eventId, caller.nowS)).find(({ id }) => id === eventId);
    return event?.ruleId === 'airport_cluster' && event.airportIcao === icao && canSee(event, caller)
      ? event
      : null;
  }

  async function visibleEvents(entries: DigestEntry[], limit: number, caller: Caller) {
    const events = await readers.events.eventsOf(['notable'], entries.slice(0, limit));
    return events.filter((event) => canSee(event, caller));
  }

  async function tracksOf(events: FlightEvent[], nowS: number) {
    const tracks = await Promise.all(
      events
        .slice(0, MAX_TRACKS)
        .map(async (event) => ({ eventId: event.id, track: await trackAround(event, nowS) })),
    );
    return tracks.filter(({ track }) => track.length > 0);
  }

  return route(services, 'airportActivity', async (input, caller) => {
    const airport = findAirport(input.icao);
    if (!airport) throw new ApiError('not_found', `There is no airport ${input.icao}.`);
    const { icao, iata, shortName, name, countryCode, timeZone, lat, lon } = airport;

    const { nowS } = caller;
    const cluster = input.eventId ? await visibleCluster(input.eventId, icao, caller) : null;
    const fromS = Math.min(nowS - AIRPORT_LOG_SPAN_S, cluster?.windowStart ?? nowS);
    const [entries, manifest] = await Promise.all([
      readers.events.entries(['notable'], { selection: holdsAndGoAroundsAt(icao), fromS }, nowS),
      readers.manifest(nowS),
    ]);
    const log = { entries, firstDataAt: manifest.firstDataAt };

    const lastHour = [nowS - HOUR_S, nowS + 1] as const;
    const recent = entries.filter((entry) => reachesInto(entry, ...lastHour));
    const memberIds = new Set(cluster?.facts.eventIds);
    const members = entries.filter(({ id }) => memberIds.has(id));
    // One after the other, so that an event in both is read once.
    const events = await visibleEvents(recent, FEED_PAGE_SIZE, caller);
    const episode = cluster && {
      event: cluster,
      events: await visibleEvents(members, MAX_EPISODE_EVENTS, caller),
    };
    return {
      airport: { icao, iata, shortName, name, countryCode, timeZone, lat, lon },
      events,
      episode,
      tracks: await tracksOf(episode?.events ?? events, nowS),
      lastHour: countAircraft(log, ...lastHour),
      usual: usualAircraft(log, ...lastHour),
      hours: chartHours(log, nowS),
      freshness: freshnessOf(manifest, nowS),
    };
  });
};

function holdsAndGoAroundsAt(icao: string): Selection {
  return {
    ...EVERY_EVENT,
    acceptsTraits: ({ airportIcao, ruleId }) =>
      airportIcao === icao && (ruleId === 'hold' || ruleId === 'go_around'),
  };
}

function chartHours(log: AirportLog, nowS: number) {
  const firstHour = Math.floor(nowS / HOUR_S) - CHART_HOURS + 1;
  return Array.from({ length: CHART_HOURS }, (_, hour) => {
    const startsAt = (firstHour + hour) * HOUR_S;
    return { startsAt, ...countAircraft(log, startsAt, startsAt + HOUR_S) };
  });
}
