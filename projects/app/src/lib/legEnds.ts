import type { AirportLabel, Flight } from '@oddtrack/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';

export interface LegEnd {
  moment: 'departed' | 'first_heard' | 'landed' | 'inferred' | 'last_heard' | 'flying';
  airport: AirportLabel | null;
  time: Date | null;
  /** Local midnights since the leg began. */
  daysLater: number;
}

/** Both ends of a leg, each claiming no more than was seen. */
export function legEnds(flight: Flight): { start: LegEnd; end: LegEnd } {
  const first = fromUnixTime(flight.firstSeen);
  const last = flight.status === 'airborne' ? null : fromUnixTime(flight.lastSeen);
  const landing = flight.landingInferred ? 'inferred' : 'landed';
  const endings = { airborne: 'flying', lost: 'last_heard', landed: landing } as const;
  return {
    start: {
      moment: flight.origin ? 'departed' : 'first_heard',
      airport: flight.origin,
      time: first,
      daysLater: 0,
    },
    end: {
      moment: endings[flight.status],
      airport: flight.destination,
      time: last,
      daysLater: last ? differenceInCalendarDays(last, first) : 0,
    },
  };
}
