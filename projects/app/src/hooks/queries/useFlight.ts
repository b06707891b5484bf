import { TICK_S, type Flight, type ResponseOf } from '@oddtrack/shared';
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

/** A lost flight can be heard again. */
const POLL_EVERY_S: Partial<Record<Flight['status'], number>> = { airborne: TICK_S, lost: 3 * TICK_S };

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
    refetchInterval: ({ state: { data, error } }) =>
      pollIntervalMs(error, data && POLL_EVERY_S[data.flight.status]),
  });
  const refusal = refusalOf(query.error);
  const fresh = refusal ? undefined : query.data;

  useKeepSaved(fresh, refusal && flightId);
  const saved = useSavedFlight(fresh || refusal ? null : flightId);

  return {
    record: fresh ?? saved,
    isFromServer: fresh !== undefined,
    refusal,
    unreachable: useIsUnreachable(query) && !refusal,
  };
}
