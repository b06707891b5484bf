import type { FlightEvent } from '@oddtrack/shared';
import type { QueryClient } from '@tanstack/react-query';

const QUERY_KEY = ['tappedEvent'];

/** Hands a card's event to Flight detail, which shows it while the track loads. */
export function rememberTappedEvent(queryClient: QueryClient, event: FlightEvent): void {
  queryClient.setQueryData(QUERY_KEY, event);
}

export function recallTappedEvent(queryClient: QueryClient, eventId: string): FlightEvent | undefined {
  const event = queryClient.getQueryData<FlightEvent>(QUERY_KEY);
  return event?.id === eventId ? event : undefined;
}
