import { FEED_PAGE_SIZE, HOUR_S } from '@oddtrack/shared';
import { findAirport } from '@oddtrack/shared/reference/airports';
import { canSee } from '../events/access';
import {
  AIRPORT_LOG_SPAN_S,
  countAircraft,
  reachesInto,
  usualAircraft,
  type AirportLog,
} from '../events/airportLog';
import { EVERY_EVENT, type Selection } from '../events/selection';
import { ApiError } from '../lib/apiError';
import { createEventTrackReader } from '../store/eventTracks';
import { route, type RouteFactory } from './route';

const CHART_HOURS = 24;
/** More lines than this on one map cannot be told apart. */
const MAX_TRACKS = 20;

export const airportActivityRoute: RouteFactory = (services, readers) => {
  const trackAround = createEventTrackReader(services.db);

  return route(services, 'airportActivity', async (input, caller) => {
    const airport = findAirport(input.icao);
    if (!airport) throw new ApiError('not_found', `There is no airport ${input.icao}.`);
    const { icao, iata, shortName, name, countryCode, timeZone, lat, lon } = airport;

    const { nowS } = caller;
    const query = { selection: holdsAndGoAroundsAt(icao), fromS: nowS - AIRPORT_LOG_SPAN_S };
    const [entries, status] = await Promise.all([
      readers.events.entries(['notable'], query, nowS),
      readers.ingestStatus(nowS),
    ]);
    const log = { entries, firstDataAt: status?.firstDataAt ?? null };

    const lastHour = [nowS - HOUR_S, nowS + 1] as const;
    const recent = entries.filter((entry) => reachesInto(entry, ...lastHour)).slice(0, FEED_PAGE_SIZE);
    const events = (await readers.events.eventsOf(['notable'], recent)).filter((event) =>
      canSee(event, caller),
    );
    const tracks = await Promise.all(
      events
        .slice(0, MAX_TRACKS)
        .map(async (event) => ({ eventId: event.id, track: await trackAround(event, nowS) })),
    );
    return {
      airport: { icao, iata, shortName, name, countryCode, timeZone, lat, lon },
      events,
      tracks: tracks.filter(({ track }) => track.length > 0),
      lastHour: countAircraft(log, ...lastHour),
      usual: usualAircraft(log, ...lastHour),
      hours: chartHours(log, nowS),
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
