import { MINUTE_S } from '@oddtrack/shared';
import { daySpan } from '../../lib/findDays';
import { useApiQuery } from './useApiQuery';

/** Asks again each minute, since a leg may yet begin or land. */
export function useFoundFlights(query: string | null, day: Date) {
  return useApiQuery('find', query === null ? null : { query, ...daySpan(day) }, { pollEveryS: MINUTE_S });
}
