import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useStored } from '../store';
import { settingsChanged, type SavedAirport } from '../store/settings';
import { useWhereabouts } from './queries/useWhereabouts';

/** The saved airport, or else the user's position. Without either, `lacking` says why, once that is known. */
export function useRadarCentre() {
  const dispatch = useDispatch();
  const airport = useStored((state) => state.settings.radarAirport);
  const { whereabouts, ask } = useWhereabouts(airport === null);
  const [asking, setAsking] = useState(false);

  function centreOn(radarAirport: SavedAirport | null) {
    dispatch(settingsChanged({ radarAirport }));
    if (radarAirport !== null) return;
    setAsking(true);
    void ask().then(() => setAsking(false));
  }

  return {
    airport,
    centre: airport ?? whereabouts?.position,
    lacking: asking || whereabouts?.status === 'found' ? undefined : whereabouts?.status,
    centreOn,
  };
}
