import { TICK_S, type ResponseOf } from '@oddtrack/shared';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { refusalOf } from '../../lib/linkRefusal';
import type { ApiClient } from '../../services/api/client';
import { useKeepSaved, useSavedFlight } from '../useSavedFlight';
import { useTier } from '../useTier';
import { pollIntervalMs } from './useApiQuery';
import { useIsUnreachable } from './useIsUnreachable';

export type FlightRecord = ResponseOf<'flight'>;

function pollEveryS({ flight: { status }, events }: FlightRecord): number | undefined {
  if (status === 'airborne') return TICK_S;
  // A lost flight can be heard again, and a partial match is settled even after a landing.
  const mayChange = status === 'lost' || events.some(({ state }) => state === 'provisional');
  return mayChange ? 3 * TICK_S : undefined;
}

async function fetchNewPoints(api: ApiClient, flightId: string, known?: FlightRecord): Promise<FlightRecord> {
  const knownTrack = known?.track ?? [];
  const latest = await api('flight', { flightId, after: knownTrack.at(-1)?.[0] });
  return { ...latest, track: [...knownTrack, ...latest.track] };
}

/** A flight with its events and track, kept up to date while it flies. The saved copy stands in until the server answers. */
export function useFlight(flightId: string | null) {
  const { api } = useServices();
  const tier = useTier();
  const query = useQuery<FlightRecord>({
    queryKey: ['flight', tier, flightId],
    queryFn:
      flightId === null
        ? skipToken
        : ({ client, queryKey }) => fetchNewPoints(api, flightId, client.getQueryData(queryKey)),
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data, error } }) => pollIntervalMs(error, data && pollEveryS(data)),
  });
  const refusal = refusalOf(query.error);
  const fresh = refusal ? undefined : query.data;

  useKeepSaved(fresh, refusal && flightId);
  const saved = useSavedFlight(fresh || refusal ? null : flightId);

  return {
    record: fresh ?? saved,
    origin: fresh ? ('server' as const) : ('saved' as const),
    refusal,
    unreachable: useIsUnreachable(query) && !refusal,
  };
}
