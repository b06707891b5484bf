import type { EventFilter } from '@oddtrack/shared';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTier } from '../useTier';
import { pollIntervalMs } from './useApiQuery';
import { useIsUnreachable } from './useIsUnreachable';

const POLL_EVERY_S = 30;

/** The feed's pages. They update by themselves only `atTop`, so that cards never move under someone reading further down. */
export function useFeedPages(filter: EventFilter | null, atTop: boolean) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['feed', filter];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: filter ? ({ pageParam }) => api('feed', { filter, cursor: pageParam }) : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => pollIntervalMs(state.error, atTop ? POLL_EVERY_S : undefined),
    ...(!atTop && { staleTime: Infinity }),
  });
  const { data, dataUpdatedAt, hasNextPage, isFetching, fetchNextPage } = query;
  const unreachable = useIsUnreachable(query);
  const pageCount = data?.pages.length ?? 0;
  useRefetchOnTierChange();

  // The wish for a page outlasts a refresh or an outage that stands in its way.
  const [wantedCount, setWantedCount] = useState(1);
  const isPageDue = pageCount < wantedCount && hasNextPage && !isFetching && !unreachable;
  useEffect(() => {
    if (isPageDue) void fetchNextPage({ cancelRefetch: false });
  }, [isPageDue, pageCount, fetchNextPage]);

  function dropLaterPages() {
    // Offline, they could not be had again.
    if (!data || unreachable) return;
    setWantedCount(1);
    const firstPage = { pages: data.pages.slice(0, 1), pageParams: [null] };
    queryClient.setQueryData(queryKey, firstPage, { updatedAt: dataUpdatedAt });
  }

  return {
    pages: data?.pages,
    fetchedAtMs: dataUpdatedAt,
    unreachable,
    hasMore: hasNextPage,
    loadMore: () => setWantedCount(pageCount + 1),
    dropLaterPages,
    refresh: () => {
      dropLaterPages();
      return queryClient.invalidateQueries({ queryKey });
    },
  };
}

/** The tier is no part of the key, so that someone who buys Pro at the end of the feed reads on from there. */
function useRefetchOnTierChange(): void {
  const queryClient = useQueryClient();
  const tier = useTier();
  const fetchedAs = useRef(tier);

  useEffect(() => {
    if (fetchedAs.current !== tier) void queryClient.invalidateQueries({ queryKey: ['feed'] });
    fetchedAs.current = tier;
  }, [queryClient, tier]);
}
