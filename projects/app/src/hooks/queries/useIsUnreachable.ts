import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const watchConnection = (onChange: () => void) => onlineManager.subscribe(onChange);

/** True while the phone is offline, or the query's last try timed out, failed or was refused. */
export function useIsUnreachable(query: {
  isError: boolean;
  failureCount: number;
  errorUpdatedAt: number;
  dataUpdatedAt: number;
}): boolean {
  const online = useSyncExternalStore(watchConnection, () => onlineManager.isOnline());
  // A query without data forgets its error at each new try; the times remember it.
  return !online || query.isError || query.failureCount > 0 || query.errorUpdatedAt > query.dataUpdatedAt;
}
