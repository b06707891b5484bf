import { FEED_PAGE_SIZE, selectionOf, type FlightEvent } from '@oddtrack/shared';
import { requireNearWindow, windowStartOf } from '../events/access';
import { formatCursor, parseCursor } from '../events/cursor';
import type { EventList } from '../events/digestEntry';
import { freshnessOf } from '../lib/freshness';
import type { DigestQuery } from '../store/events/digestPage';
import type { EventReader } from '../store/events/eventReader';
import { route, type RouteFactory } from './route';

export const feedRoute: RouteFactory = (services, readers) =>
  route(services, 'feed', async ({ filter, cursor }, caller) => {
    const before = cursor ? parseCursor(cursor) : undefined;
    if (before) requireNearWindow(before.listedAt, caller, 'page');

    const lists: EventList[] = filter.includeRoutine ? ['notable', 'routine'] : ['notable'];
    const query = { selection: selectionOf(filter), fromS: windowStartOf(caller), before };
    const [page, manifest] = await Promise.all([
      readPage(readers.events, lists, query, caller.nowS),
      readers.manifest(caller.nowS),
    ]);
    return { ...page, freshness: freshnessOf(manifest, caller.nowS) };
  });

async function readPage(reader: EventReader, lists: EventList[], query: DigestQuery, nowS: number) {
  const events: FlightEvent[] = [];
  let { before } = query;
  // A second round fills the places of events that changed between the digest's read and their own.
  do {
    const wanted = FEED_PAGE_SIZE - events.length;
    const entries = await reader.entries(lists, { ...query, before }, nowS, wanted + 1);
    events.push(...(await reader.eventsOf(lists, entries.slice(0, wanted))));
    before = entries.length > wanted ? entries[wanted - 1] : undefined;
  } while (before && events.length < FEED_PAGE_SIZE);
  return { events, nextCursor: before ? formatCursor(before) : null };
}
