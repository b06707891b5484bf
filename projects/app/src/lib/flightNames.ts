import type { Flight } from '@oddtrack/shared';

/** Callsign and registration, without saying the same thing twice. The address stands in when there is neither. */
export function identityLine({ callsign, aircraft: { registration }, icao24 }: Flight): string {
  const fliesAsRegistration = callsign === registration?.replaceAll('-', '');
  return (
    [fliesAsRegistration ? null : callsign, registration].filter(Boolean).join(' · ') || icao24.toUpperCase()
  );
}

/** Empty when neither is known. */
export function operatorAndType({ aircraft: { operator, typeName, typeCode } }: Flight): string {
  return [operator, typeName ?? typeCode].filter(Boolean).join(' · ');
}
