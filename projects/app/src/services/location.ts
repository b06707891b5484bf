import { MINUTE_S, type LatLon } from '@oddtrack/shared';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';

export type Whereabouts =
  | { status: 'found'; position: LatLon }
  | { status: 'not_asked' | 'denied' | 'unavailable'; position?: undefined };

const FRESH_FIX: LocationOptions & { maximumAge: number } = { accuracy: Accuracy.Balanced, maximumAge: 0 };
/** Indoors a phone can search for half a minute, while the feed and the radar wait. */
const FIX_WITHIN_MS = 10_000;
const RECENT_FIX = { maxAge: 15 * MINUTE_S * 1000 };

function freshFix(mayAsk: boolean): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const deadline = setTimeout(() => resolve(null), FIX_WITHIN_MS);
    // Android's offer to switch location on would otherwise come back each time it is declined.
    void getCurrentPositionAsync({ ...FRESH_FIX, mayShowUserSettingsDialog: mayAsk })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(deadline));
  });
}

export async function locateUser({ mayAsk }: { mayAsk: boolean }): Promise<Whereabouts> {
  try {
    const permission = await (mayAsk ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!permission.granted)
      return { status: mayAsk || permission.status === PermissionStatus.DENIED ? 'denied' : 'not_asked' };
    const fix = (await freshFix(mayAsk)) ?? (await getLastKnownPositionAsync(RECENT_FIX));
    if (!fix) return { status: 'unavailable' };
    return { status: 'found', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export type LocationProblem = 'denied' | 'unavailable';

export function problemWith({ status }: Whereabouts): LocationProblem | null {
  if (status === 'found') return null;
  return status === 'unavailable' ? status : 'denied';
}

/** Rounds to 0.1°, about 11 km. No position of the user's leaves the phone any finer. */
export function coarsen({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}
