import type { FlightEvent } from '@oddtrack/shared';

/** The time that an event is ordered by and dated with. */
export function listingTime({ confirmedAt, eventTime }: FlightEvent): number {
  return confirmedAt ?? eventTime;
}
