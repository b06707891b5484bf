import { ENDPOINTS, HOUR_S, type Photo } from '@oddtrack/shared';
import { useApiQuery } from './useApiQuery';

/** Null while there is none to show, for whatever reason. The photo site's terms keep it out of stored state. */
export function usePhoto(icao24: string): Photo | null {
  const namesAnAirframe = ENDPOINTS.photo.request.safeParse({ icao24 }).success;
  return (
    useApiQuery('photo', namesAnAirframe ? { icao24 } : null, { staleTime: HOUR_S * 1000 }).data?.photo ??
    null
  );
}
