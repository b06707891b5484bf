import type { Aircraft, AirportLabel, Flight } from '@oddtrack/shared';

/** Callsign and registration, without saying the same thing twice. The address stands in when there is neither. */
export function identityLine({ callsign, aircraft: { registration }, icao24 }: Flight): string {
  const fliesAsRegistration = callsign === registration?.replaceAll('-', '');
  return (
    [fliesAsRegistration ? null : callsign, registration].filter(Boolean).join(' · ') || icao24.toUpperCase()
  );
}

/** Empty when neither is known. */
export function operatorAndType({ aircraft }: Flight): string {
  return [aircraft.operator, typeOf(aircraft)].filter(Boolean).join(' · ');
}

export function typeOf({ typeName, typeCode }: Aircraft): string | null {
  return typeName ?? typeCode;
}

/** The code that travellers know, where there is one. */
export function airportCode({ iata, icao }: Pick<AirportLabel, 'iata' | 'icao'>): string {
  return iata ?? icao;
}
