import { useApiQuery } from './useApiQuery';
import { useIsUnreachable } from './useIsUnreachable';

export function useSources() {
  const query = useApiQuery('sources', {}, { staleTime: Infinity });
  return { sources: query.data?.sources, unreachable: useIsUnreachable(query) };
}
