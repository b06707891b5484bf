import type { Flight } from '@oddtrack/shared';
import { i18n } from '../i18n';

/** As much of the route as was seen. */
export function routeLine(flight: Flight): string | null {
  const origin = flight.origin?.shortName;
  const destination = flight.destination?.shortName;
  if (!origin) return destination ? i18n.t('flight:route.destination', { destination }) : null;
  if (!destination) return i18n.t('flight:route.origin', { origin });
  if (flight.origin?.icao === flight.destination?.icao) return i18n.t('flight:route.roundTrip', { origin });
  return i18n.t('flight:route.both', { origin, destination });
}
