import { TICK_S } from '@oddtrack/shared';
import { useApiQuery } from './useApiQuery';

/** A lap of a hold takes minutes, and each reply carries many tracks. */
const REFRESH_S = 3 * TICK_S;

export function useAirportActivity(icao: string, eventId: string | undefined) {
  return useApiQuery('airportActivity', { icao, eventId }, { pollEveryS: REFRESH_S });
}
