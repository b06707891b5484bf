import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';

/** A refresh that the user asked for. Its spinner ends at the first failure, when the offline banner takes over. */
export function useRefresh(fetchAgain: () => Promise<unknown>) {
  const [waiting, setWaiting] = useState(0);
  const firstTries = useIsFetching({
    predicate: ({ state }) => waiting > 0 && state.fetchFailureCount === 0,
  });

  function refresh() {
    setWaiting((count) => count + 1);
    void fetchAgain().finally(() => setWaiting((count) => count - 1));
  }

  return { refreshing: firstTries > 0, refresh };
}
