import { selectionOf, TICK_S } from '@oddtrack/shared';
import { AIRPORT_LOG_SPAN_S } from '../events/airportLog';
import { pickHighlights, rankEvents } from '../events/highlights';
import { EVERY_EVENT } from '../events/selection';
import { createBriefCache } from '../lib/briefCache';
import { freshnessOf } from '../lib/freshness';
import { route, type RouteFactory } from './route';

export const highlightsRoute: RouteFactory = (services, readers) => {
  // The last 24 hours lie inside both tiers' windows, so one ranking serves everyone.
  const rankings = createBriefCache<ReturnType<typeof rankEvents>>({ lifeS: TICK_S, maxKeys: 2 });

  async function rankWorld(nowS: number) {
    const [entries, manifest] = await Promise.all([
      readers.events.entries(['notable'], { selection: EVERY_EVENT, fromS: nowS - AIRPORT_LOG_SPAN_S }, nowS),
      readers.manifest(nowS),
    ]);
    return rankEvents(entries, nowS, manifest.firstDataAt);
  }

  return route(services, 'highlights', async ({ filter }, { nowS }) => {
    const ranking = await rankings(`${await readers.events.writtenAt(nowS)}`, nowS, () => rankWorld(nowS));
    const picks = pickHighlights(ranking, selectionOf(filter));
    const events = await readers.events.eventsOf(
      ['notable'],
      picks.map(({ entry }) => entry),
    );
    return {
      freshness: freshnessOf(await readers.manifest(nowS), nowS),
      highlights: picks.flatMap(({ entry, reason }) => {
        const event = events.find(({ id }) => id === entry.id);
        return event ? [{ event, reason }] : [];
      }),
    };
  });
};
