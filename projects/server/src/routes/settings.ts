import type { LatLon } from '@oddtrack/shared';
import { findAirport } from '@oddtrack/shared/reference/airports';
import { ApiError } from '../lib/apiError';
import { requireInstall } from '../middleware/caller';
import { ownInstall } from '../pro/ownership';
import type { ServerServices } from '../services/types';
import { changeRecords } from '../store/pro/draft';
import { route } from './route';

export function settingsRoute(services: ServerServices) {
  return route(services, 'saveSettings', async (input, caller) => {
    const proof = requireInstall(caller);
    if (input.installId.toLowerCase() !== proof.id) {
      throw new ApiError('not_owner', 'An install can write only its own settings.');
    }
    const settings = { ...input, installId: proof.id };
    const home = settings.homeAirportIcao ? positionOf(settings.homeAirportIcao) : null;
    await changeRecords(services.db, async (draft) => {
      draft.put('installs', { ...(await ownInstall(draft, proof)), settings, home });
    });
    return settings;
  });
}

function positionOf(icao: string): LatLon {
  const airport = findAirport(icao);
  if (!airport) throw new ApiError('invalid_request', `homeAirportIcao: There is no airport ${icao}`);
  return { lat: airport.lat, lon: airport.lon };
}
