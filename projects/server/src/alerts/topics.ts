import {
  distanceKm,
  KM_PER_DEG,
  RAD_PER_DEG,
  wrapDeg,
  type FlightEvent,
  type LatLon,
} from '@oddtrack/shared';
import type { Install } from '../pro/types';

const HOME_RADIUS_KM = 100;

/** An event's topics find its audience in one query. A home topic is a 1° cell, so `wantsEvent` has the last word. */
export function topicsOfEvent(event: FlightEvent): string[] {
  return [
    ...(event.family === 'emergency' ? ['emergency'] : []),
    ...(isMilitary(event) ? ['military'] : []),
    homeTopic(event),
  ];
}

/** Empty for an install that can get no alert, so that it costs no read. */
export function topicsOfInstall({ settings, home, paidUntil }: Install): string[] {
  if (!settings?.pushToken || paidUntil === null) return [];
  return [
    ...(settings.alertEmergency ? ['emergency'] : []),
    ...(settings.alertMilitary ? ['military'] : []),
    ...(settings.alertHome && home ? homeTopicsAround(home) : []),
  ];
}

export function wantsEvent({ settings, home }: Install, event: FlightEvent): boolean {
  if (!settings) return false;
  return (
    (settings.alertEmergency && event.family === 'emergency') ||
    (settings.alertMilitary && isMilitary(event)) ||
    (settings.alertHome && home !== null && distanceKm(home, event) <= HOME_RADIUS_KM)
  );
}

/** The family alone is not enough: it also holds business jets above FL510 and rare civil types. */
function isMilitary(event: FlightEvent): boolean {
  return event.family === 'military' && event.flight?.aircraft.category === 'military';
}

function homeTopic({ lat, lon }: LatLon): string {
  return `home:${Math.floor(lat)}:${wrapDeg(Math.floor(lon))}`;
}

function homeTopicsAround(home: LatLon): Set<string> {
  const latReachDeg = HOME_RADIUS_KM / KM_PER_DEG;
  const polewardLat = Math.min(90, Math.abs(home.lat) + latReachDeg);
  const lonReachDeg = Math.min(180, latReachDeg / Math.cos(polewardLat * RAD_PER_DEG));

  const topics = new Set<string>();
  for (let lat = Math.floor(home.lat - latReachDeg); lat <= home.lat + latReachDeg; lat++) {
    for (let lon = Math.floor(home.lon - lonReachDeg); lon <= home.lon + lonReachDeg; lon++) {
      topics.add(homeTopic({ lat, lon }));
    }
  }
  return topics;
}
