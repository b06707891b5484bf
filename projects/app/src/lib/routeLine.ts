import type { Flight } from '@oddtrack/shared';
import { i18n } from '../i18n';
import { airportCode } from './flightNames';

/** As much of the route as was seen. */
export function routeLine(flight: Flight): string | null {
  const origin = flight.origin?.shortName;
  const destination = flight.destination?.shortName;
  if (!origin) return destination ? i18n.t('flight:route.destination', { destination }) : null;
  if (!destination) return i18n.t('flight:route.origin', { origin });
  if (flight.origin?.icao === flight.destination?.icao) return i18n.t('flight:route.roundTrip', { origin });
  return i18n.t('flight:route.both', { origin, destination });
}

/** Null without a departure: "To MSQ" alone would read as where the flight meant to go. */
export function routeInCodes({ origin: from, destination: to }: Flight): string | null {
  if (!from) return null;
  const origin = airportCode(from);
  return to
    ? i18n.t('flight:route.codes', { origin, destination: airportCode(to) })
    : i18n.t('flight:route.origin', { origin });
}
