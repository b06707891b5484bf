import type { EventFilter } from '@oddtrack/shared';
import { eventFilterOf } from '../lib/filterPrefs';
import { coarsen, problemWith, type LocationProblem } from '../services/location';
import { useStored } from '../store';
import type { FilterPrefs } from '../store/filters';
import { useWhereabouts } from './queries/useWhereabouts';

export interface FilterInForce {
  /** The saved filters, less a location that can no longer be used. */
  prefs: FilterPrefs;
  /** Null while the user's position is being found. */
  filter: EventFilter | null;
  /** Names the filters without the user's position, so that it can be stored. */
  key: string;
  /** Why Near me has given way to Anywhere. */
  locationProblem: LocationProblem | null;
}

export function useEventFilter(): FilterInForce {
  const saved = useStored((state) => state.filters);
  const homeAirport = useStored((state) => state.settings.homeAirport);
  const { whereabouts } = useWhereabouts(saved.locationMode === 'near_me');

  const user = saved.locationMode === 'near_me' ? whereabouts : undefined;
  const home = saved.locationMode === 'home' ? homeAirport : undefined;
  const locationProblem = user ? problemWith(user) : null;
  const prefs: FilterPrefs =
    locationProblem || home === null ? { ...saved, locationMode: 'anywhere' } : saved;
  const centre = user?.position ? coarsen(user.position) : (home ?? null);

  return {
    prefs,
    filter: eventFilterOf(prefs, centre),
    key: JSON.stringify([prefs, home?.icao]),
    locationProblem,
  };
}
