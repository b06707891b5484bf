import { refreshEveryS } from '../../lib/activitySummary';
import { useApiQuery } from './useApiQuery';

export function useAirportActivity(icao: string, eventId: string | undefined) {
  return useApiQuery('airportActivity', { icao, eventId }, { pollEveryS: refreshEveryS });
}
