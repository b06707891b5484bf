import type { LatLon } from '@oddtrack/shared';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationOptions,
} from 'expo-location';

export type Whereabouts =
  | { status: 'found'; position: LatLon }
  | { status: 'not_asked' | 'denied' | 'unavailable'; position?: undefined };

const FRESH_FIX: LocationOptions & { maximumAge: number } = { accuracy: Accuracy.Balanced, maximumAge: 0 };

export async function locateUser({ mayAsk }: { mayAsk: boolean }): Promise<Whereabouts> {
  try {
    const permission = await (mayAsk ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!permission.granted)
      return { status: mayAsk || permission.status === PermissionStatus.DENIED ? 'denied' : 'not_asked' };
    const { coords } = await getCurrentPositionAsync(FRESH_FIX);
    return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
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
