import { TICK_S, type EndpointName, type RequestOf, type ResponseOf } from '@oddtrack/shared';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { isFinalRefusal } from '../../services/api/queryClient';
import { useTier } from '../useTier';

/** A query that failed tries again every tick, so that a screen recovers by itself. */
export function pollIntervalMs(error: Error | null, everyS?: number): number | false {
  if (error) return !isFinalRefusal(error) && TICK_S * 1000;
  return everyS !== undefined && everyS * 1000;
}

interface QueryOptions<N extends EndpointName> {
  pollEveryS?: number | ((data?: ResponseOf<N>) => number);
  staleTime?: number;
}

/** Asks an endpoint while the screen is in view, and again when the tier changes. A null input waits. */
export function useApiQuery<N extends EndpointName>(
  name: N,
  input: RequestOf<N> | null,
  { pollEveryS, ...options }: QueryOptions<N> = {},
): UseQueryResult<ResponseOf<N>> {
  const { api } = useServices();
  return useQuery({
    queryKey: [name, useTier(), input],
    queryFn: input === null ? skipToken : () => api(name, input),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      pollIntervalMs(state.error, typeof pollEveryS === 'function' ? pollEveryS(state.data) : pollEveryS),
    ...options,
  });
}
