import type { Aircraft, AircraftCategory, Silhouette } from '../models/aircraft';
import { countryOfRegistry, isMilitaryAddress } from './addresses';
import { findAircraftType, type AircraftType } from './aircraftTypes';
import { findAirline, type Airline } from './airlines';

interface Sighting {
  icao24: string;
  registration: string | null;
  typeCode: string | null;
  callsign: string | null;
  emitter: string | null;
  flaggedMilitary: boolean;
}

export interface Identity {
  aircraft: Aircraft;
  flightNumber: string | null;
  /** Its `tanker` and `surveillance` hold for this airframe. */
  type: AircraftType | undefined;
  military: boolean;
  /** Flying under the callsign of a known passenger or cargo airline. */
  onAirlineService: boolean;
}

/** An operator's three letters and a flight's number. RP-C is the Philippine register. */
const OPERATOR_CALLSIGN = /^(?!RPC)([A-Z]{3})(\d[A-Z0-9]{0,4})$/;

/** What an ADS-B emitter category tells of an aircraft of unknown type. */
const BY_EMITTER: Record<string, { category: AircraftCategory; silhouette: Silhouette }> = {
  A1: { category: 'general', silhouette: 'light' },
  A2: { category: 'other', silhouette: 'bizjet' },
  A5: { category: 'other', silhouette: 'widebody' },
  A6: { category: 'other', silhouette: 'fighter' },
  A7: { category: 'helicopter', silhouette: 'helicopter' },
  B1: { category: 'other', silhouette: 'glider' },
  B2: { category: 'other', silhouette: 'balloon' },
  B4: { category: 'general', silhouette: 'light' },
  B6: { category: 'other', silhouette: 'drone' },
};
const UNKNOWN = { category: 'other', silhouette: 'narrowbody' } as const;

/** Names an aircraft and its operator. What the tables lack stays a code. */
export function identifyAircraft(sighting: Sighting): Identity {
  const { icao24, registration, typeCode, callsign, emitter } = sighting;
  const country = countryOfRegistry(icao24, registration);
  const civilType = findAircraftType(typeCode);
  const { category, silhouette } = civilType ?? BY_EMITTER[emitter ?? ''] ?? UNKNOWN;
  const military = sighting.flaggedMilitary || isMilitaryAddress(icao24) || category === 'military';

  const isRegistration = callsign === registration?.replace('-', '');
  const [, operatorCode, number = ''] =
    (callsign && !isRegistration && OPERATOR_CALLSIGN.exec(callsign)) || [];
  const listed = operatorCode ? findAirline(operatorCode) : undefined;
  const airline = listed && couldOperate(listed, { country, category, military }) ? listed : undefined;
  // Three letters on a military flight are as often a tactical callsign as a code.
  const unknownOperator = listed || military ? null : (operatorCode ?? null);

  return {
    aircraft: {
      icao24,
      registration,
      typeCode,
      typeName: civilType?.name ?? typeCode,
      category: military ? 'military' : categoryInService(category, airline),
      silhouette,
      operator: airline?.name ?? unknownOperator,
      countryOfRegistry: country,
    },
    flightNumber:
      airline?.ticketCodes.length === 1 && /^\d{1,4}$/.test(number)
        ? `${airline.ticketCodes[0]}${Number(number)}`
        : null,
    type: findAircraftType(typeCode, military),
    military,
    onAirlineService: airline?.kind === 'passenger' || airline?.kind === 'cargo',
  };
}

/** Air forces, schools and helicopter crews make up callsigns, and some collide with a code used elsewhere. */
function couldOperate(
  airline: Airline,
  { country, category, military }: { country: string | null; category: AircraftCategory; military: boolean },
): boolean {
  const atHome = airline.countryCode === country;
  if (airline.kind === 'military') return atHome && (military || category !== 'general');
  if (military || category === 'helicopter') return atHome && airline.kind === 'other';
  return atHome || category !== 'general';
}

function categoryInService(category: AircraftCategory, airline: Airline | undefined): AircraftCategory {
  if (airline?.kind === 'cargo') return 'cargo';
  if (airline?.kind === 'passenger' && (category === 'general' || category === 'other')) return 'airliner';
  return airline?.kind === 'business' && category === 'other' ? 'bizjet' : category;
}
