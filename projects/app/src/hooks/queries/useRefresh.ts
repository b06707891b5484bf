import type { EndpointName } from '@oddtrack/shared';
import { useIsFetching, type QueryState } from '@tanstack/react-query';
import { useState } from 'react';

/** A spinner ends at the first failure, when the offline banner takes over. */
const isFirstTry = ({ fetchFailureCount }: QueryState) => fetchFailureCount === 0;

/** A refresh that the user asked for. */
export function useRefresh(fetchAgain: () => Promise<unknown>) {
  const [waiting, setWaiting] = useState(0);
  const firstTries = useIsFetching({
    predicate: ({ state }) => waiting > 0 && isFirstTry(state),
  });

  function refresh() {
    setWaiting((count) => count + 1);
    void fetchAgain().finally(() => setWaiting((count) => count - 1));
  }

  return { refreshing: firstTries > 0, refresh };
}

/** One of these endpoints is being asked for an answer that the screen lacks or knows to be old. */
export function useIsAwaited(names: EndpointName[]): boolean {
  const awaited = useIsFetching({
    type: 'active',
    predicate: ({ queryKey: [asked], state }) =>
      names.some((name) => name === asked) &&
      isFirstTry(state) &&
      (state.data === undefined || state.isInvalidated),
  });
  return awaited > 0;
}
