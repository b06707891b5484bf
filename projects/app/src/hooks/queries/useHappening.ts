import { TICK_S, type EventFilter } from '@oddtrack/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApiQuery } from './useApiQuery';

export function useHappening(filter: EventFilter | null, inView: boolean) {
  const queryClient = useQueryClient();
  const query = useApiQuery('happening', filter && { filter }, { pollEveryS: inView ? TICK_S : undefined });
  const events = query.data?.events;
  const listedIds = useRef<string[]>([]);

  // An event that leaves the list may have been confirmed, and then belongs in the feed at once.
  useEffect(() => {
    if (!events) return;
    const ids = events.map(({ id }) => id);
    if (inView && listedIds.current.some((id) => !ids.includes(id)))
      void queryClient.invalidateQueries({ queryKey: ['feed'] });
    listedIds.current = ids;
  }, [events, inView, queryClient]);

  return query;
}
