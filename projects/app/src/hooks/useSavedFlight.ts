import { MINUTE_S, type ResponseOf } from '@oddtrack/shared';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useStored } from '../store';
import { isOpenTo } from '../store/entitlement';
import { flightForgotten, flightSaved, readSavedFlight } from '../store/savedFlights';
import { useTier, useWindowStartS } from './useTier';

/** Saves a flight for use offline, and forgets one that the server no longer shows. */
export function useKeepSaved(record: ResponseOf<'flight'> | undefined, refusedId: string | null): void {
  const dispatch = useDispatch();
  const save = useEffectEvent(() => record && dispatch(flightSaved(record)));
  // Each save rewrites the whole store, so a growing track is saved once a minute.
  const edition =
    record &&
    [
      Math.floor(record.flight.lastSeen / MINUTE_S),
      record.flight.status,
      ...record.events.map(({ state }) => state),
    ].join();

  useEffect(() => void save(), [edition]);
  useEffect(() => {
    if (refusedId !== null) dispatch(flightForgotten(refusedId));
  }, [dispatch, refusedId]);
}

export function useSavedFlight(wantedId: string | null): ResponseOf<'flight'> | undefined {
  const tier = useTier();
  const windowStartS = useWindowStartS();
  const json = useStored(
    (state) => state.savedFlights.recent.find(({ flightId }) => flightId === wantedId)?.json,
  );
  return useMemo(() => {
    const saved = json === undefined ? undefined : readSavedFlight(json);
    if (!saved || saved.flight.lastSeen < windowStartS) return undefined;
    return { ...saved, events: saved.events.filter((event) => isOpenTo(tier, event)) };
  }, [json, tier, windowStartS]);
}
