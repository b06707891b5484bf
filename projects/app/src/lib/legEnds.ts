import type { AirportLabel, Flight } from '@oddtrack/shared';
import { MINUTE_S } from '@oddtrack/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';

/** One end of a leg, claiming no more than was seen. */
export interface LegEnd {
  moment: 'departed' | 'first_heard' | 'landed' | 'inferred' | 'last_heard' | 'flying';
  airport: AirportLabel | null;
  epochS: number | null;
  /** Local midnights since the leg began. */
  daysLater: number;
}

export function startOfLeg({ origin, firstSeen }: Flight): LegEnd {
  return { moment: origin ? 'departed' : 'first_heard', airport: origin, epochS: firstSeen, daysLater: 0 };
}

export function endOfLeg({ status, destination, landingInferred, firstSeen, lastSeen }: Flight): LegEnd {
  if (status === 'airborne') return { moment: 'flying', airport: null, epochS: null, daysLater: 0 };
  const landing = landingInferred ? 'inferred' : 'landed';
  return {
    moment: status === 'lost' ? 'last_heard' : landing,
    airport: destination,
    epochS: lastSeen,
    daysLater: differenceInCalendarDays(fromUnixTime(lastSeen), fromUnixTime(firstSeen)),
  };
}

/** Between the two times as a clock shows them, so that the sum holds. Null unless the leg was seen whole. */
export function legDurationS({ origin, status, firstSeen, lastSeen }: Flight): number | null {
  if (origin === null || status !== 'landed') return null;
  return (Math.floor(lastSeen / MINUTE_S) - Math.floor(firstSeen / MINUTE_S)) * MINUTE_S;
}
