import { flightIdOf, parseRecordId } from '@oddtrack/shared';

/** A story is all the events of one flight, and goes by that flight's id. A cluster is a story by itself. */
export function storyIdOf(eventOrFlightId: string): string {
  const parts = parseRecordId(eventOrFlightId);
  return parts ? flightIdOf(parts.subject, parts.startedAt) : eventOrFlightId;
}
