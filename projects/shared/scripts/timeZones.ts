import lookUpZone from '@photostructure/tz-lookup';
import { travel } from '../src/lib/geo';
import { TIME_ZONES } from './corrections/airports';
import type { SourceAirport } from './sources';

const STEPS_KM = [0, 10, 25, 50, 100];
const COURSES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const canonicalNames = new Map<string, string>();

function canonical(timeZone: string): string {
  const name =
    canonicalNames.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  canonicalNames.set(timeZone, name);
  return name;
}

function zonesOfCountry(region: string): string[] {
  // Later versions of Node turn the property into a method.
  const locale: Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] } = new Intl.Locale(
    'und',
    { region },
  );
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

/** The zone map is coarse at borders, so this takes the closest zone that belongs to the airport's country. */
export function timeZoneOf(airport: SourceAirport): string {
  const corrected = TIME_ZONES[airport.ident] ?? TIME_ZONES[airport.countryCode];
  if (corrected) return corrected;
  const ownZones = zonesOfCountry(airport.countryCode);
  for (const stepKm of STEPS_KM) {
    for (const courseDeg of COURSES_DEG) {
      const { lat, lon } = travel(airport, courseDeg, stepKm);
      const zone = lookUpZone(lat, lon);
      if (ownZones.includes(canonical(zone))) return zone;
    }
  }
  return (ownZones.length === 1 ? ownZones[0] : undefined) ?? lookUpZone(airport.lat, airport.lon);
}
