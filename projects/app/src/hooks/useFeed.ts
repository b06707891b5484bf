import { LOST_AFTER_S, type FlightEvent } from '@oddtrack/shared';
import { useMemo } from 'react';
import { listingTime } from '../lib/cardStory';
import { useFeedPages } from './queries/useFeedPages';
import type { FilterInForce } from './useEventFilter';
import { useFromClock } from './useFromClock';
import { useSavedFeed } from './useSavedFeed';
import { useWindowStartS } from './useTier';

/** After this long without news, a flight may well have landed. */
const LIVE_FOR_MS = LOST_AFTER_S * 1000;

/** The newest-first feed, or its saved first page until the server answers. */
export function useFeed(filters: FilterInForce, atTop: boolean) {
  const { pages, fetchedAtMs, ...paging } = useFeedPages(filters.filter, atTop);
  const saved = useSavedFeed(filters, pages?.[0]?.events, paging.unreachable);
  const windowStartS = useWindowStartS();
  const isOld = useFromClock(() => Date.now() - fetchedAtMs > LIVE_FOR_MS);

  const events = useMemo(() => {
    const known = pages ? withoutRepeats(pages.flatMap((page) => page.events)) : (saved ?? []);
    return known.filter((event) => listingTime(event) >= windowStartS);
  }, [pages, saved, windowStartS]);
  const freshness = pages?.[0]?.freshness;

  return {
    ...paging,
    events,
    freshness,
    answered: pages !== undefined,
    outdated: isOld || paging.unreachable || freshness?.stale,
  };
}

/** An event that moved up the feed can be on two of the loaded pages. */
function withoutRepeats(events: FlightEvent[]): FlightEvent[] {
  const seen = new Set<string>();
  return events.filter(({ id }) => !seen.has(id) && seen.add(id));
}
