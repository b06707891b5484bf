import { WINDOW_S, type FlightEvent } from '@oddtrack/shared';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useStored } from '../../store';
import { feedPageSaved } from '../../store/savedFeed';
import type { FilterInForce } from '../useEventFilter';
import { useTier } from '../useTier';
import { pollIntervalMs } from './useApiQuery';
import { useIsUnreachable } from './useIsUnreachable';

const POLL_EVERY_S = 30;

/**
 * The newest-first feed, or its saved first page until the server answers.
 * It updates by itself only `atTop`, so that cards never move under someone who is reading further down.
 */
export function useFeed({ filter, key }: FilterInForce, atTop: boolean) {
  const { api, nowS } = useServices();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const tier = useTier();
  const queryKey = ['feed', tier, filter];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: filter ? ({ pageParam }) => api('feed', { filter, cursor: pageParam }) : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => pollIntervalMs(state.error, atTop ? POLL_EVERY_S : undefined),
    ...(!atTop && { staleTime: Infinity }),
  });
  const pages = query.data?.pages;
  const newest = pages?.[0]?.events;

  useEffect(() => {
    if (newest) dispatch(feedPageSaved({ filterKey: key, savedAt: nowS(), events: newest }));
  }, [dispatch, key, newest, nowS]);

  const saved = useStored(({ savedFeed: { page } }) => (page?.filterKey === key ? page : null));
  const fetched = useMemo(() => pages && withoutRepeats(pages.flatMap((page) => page.events)), [pages]);

  function dropLaterPages() {
    if (!pages || pages.length < 2) return;
    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      { pages: pages.slice(0, 1), pageParams: [null] },
      { updatedAt: query.dataUpdatedAt },
    );
  }

  return {
    // A page saved under Pro shrinks to the free window when Pro ends.
    events:
      fetched ??
      saved?.events.filter(({ confirmedAt }) => saved.savedAt - (confirmedAt ?? 0) <= WINDOW_S[tier]),
    freshness: pages?.[0]?.freshness,
    isSaved: !fetched,
    unreachable: useIsUnreachable(query),
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    dropLaterPages,
    refresh: () => {
      dropLaterPages();
      return queryClient.invalidateQueries({ queryKey });
    },
  };
}

/** An event that moved up the feed can be on two of the loaded pages. */
function withoutRepeats(events: FlightEvent[]): FlightEvent[] {
  const seen = new Set<string>();
  return events.filter(({ id }) => !seen.has(id) && seen.add(id));
}
