import type { EventFilter } from '@oddtrack/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';
import { useIsUnreachable } from './useIsUnreachable';

/** Long enough that the ranking holds still while the user opens one story after another. */
const FRESH_FOR_MS = 120_000;

export function useHighlights(filter: EventFilter | null) {
  const queryClient = useQueryClient();
  const query = useApiQuery('highlights', filter && { filter }, { staleTime: FRESH_FOR_MS });
  return {
    highlights: query.data?.highlights,
    freshness: query.data?.freshness,
    unreachable: useIsUnreachable(query),
    refresh: () => queryClient.invalidateQueries({ queryKey: ['highlights'] }),
  };
}
