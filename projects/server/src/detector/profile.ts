import type { Aircraft } from '@oddtrack/shared';
import { identifyAircraft } from '@oddtrack/shared/reference/identify';
import type { Report } from './report';

/** What the feeds have said about who this is. */
export type Identity = Pick<
  Report,
  'icao24' | 'callsign' | 'registration' | 'typeCode' | 'emitter' | 'flaggedMilitary'
>;

/** An identity, and what follows from it for cleaning and the rules. */
export interface Profile extends Identity {
  aircraft: Aircraft;
  flightNumber: string | null;
  /** False for a `~` address, which gets a track but no rules. */
  isAirframe: boolean;
  isJet: boolean;
  /** Never slow at cruise height. */
  isFast: boolean;
  /** A helicopter, glider or balloon, for which circling and creeping are plain flying. */
  canLinger: boolean;
  /** Null when neither type nor emitter category tells. */
  isLight: boolean | null;
  isWidebody: boolean;
  isMilitary: boolean;
  stationRole: 'tanker' | 'surveillance' | null;
}

const LINGERING_AIRFRAMES = ['helicopter', 'glider', 'balloon'];
/** Rotorcraft, glider, balloon and parachutist. */
const LINGERING_EMITTERS = ['A7', 'B1', 'B2', 'B3'];
/** Under 15,500 lb, and ultralight. */
const LIGHT_EMITTERS = ['A1', 'B4'];
const AIRLINER_SIZED_EMITTERS = ['A3', 'A4', 'A5'];
const HEAVIER_EMITTERS = ['A2', ...AIRLINER_SIZED_EMITTERS, 'A6'];

/** Radar stations test themselves against a fixed transponder with this code. Interceptors use it too, at speed. */
const TEST_BEACON = { squawk: '7777', maxKt: 60 };

export function isVehicleOrBeacon({ emitter, typeCode, squawk, gsKt }: Report): boolean {
  if (squawk === TEST_BEACON.squawk && (gsKt ?? 0) < TEST_BEACON.maxKt) return true;
  return emitter?.[0] === 'C' || typeCode === 'TWR' || typeCode === 'GND';
}

export function identityOf({
  icao24,
  callsign,
  registration,
  typeCode,
  emitter,
  flaggedMilitary,
}: Identity): Identity {
  return { icao24, callsign, registration, typeCode, emitter, flaggedMilitary };
}

export function profileOf(identity: Identity): Profile {
  const { icao24, callsign, registration, typeCode, emitter, flaggedMilitary } = identity;
  const { aircraft, flightNumber, type, military, onAirlineService } = identifyAircraft(identity);
  const emits = (categories: string[]) => emitter !== null && categories.includes(emitter);
  const canLinger = type ? LINGERING_AIRFRAMES.includes(type.airframe) : emits(LINGERING_EMITTERS);
  const isSmall = type
    ? type.light && type.engine !== 'jet'
    : emits(LIGHT_EMITTERS) || (emits(HEAVIER_EMITTERS) ? false : null);
  const isJet = type?.engine === 'jet' && !canLinger;
  return {
    icao24,
    callsign,
    registration,
    typeCode,
    emitter,
    flaggedMilitary,
    aircraft,
    flightNumber,
    isAirframe: !icao24.startsWith('~'),
    isJet,
    isFast: type ? isJet : emits(AIRLINER_SIZED_EMITTERS) || (emitter === null && onAirlineService),
    canLinger,
    isLight: canLinger || (!onAirlineService && isSmall),
    isWidebody: type?.widebody ?? false,
    isMilitary: military,
    stationRole: type?.tanker ? 'tanker' : type?.surveillance ? 'surveillance' : null,
  };
}

/** The same profile unless the report says something new. What a report leaves out still holds. */
export function updatedProfile(known: Profile, report: Report): Profile {
  const callsign = report.callsign ?? known.callsign;
  const registration = report.registration ?? known.registration;
  const typeCode = report.typeCode ?? known.typeCode;
  const emitter = report.emitter ?? known.emitter;
  const flaggedMilitary = report.flaggedMilitary || known.flaggedMilitary;
  const isSame =
    callsign === known.callsign &&
    registration === known.registration &&
    typeCode === known.typeCode &&
    emitter === known.emitter &&
    flaggedMilitary === known.flaggedMilitary;
  return isSame
    ? known
    : profileOf({ icao24: known.icao24, callsign, registration, typeCode, emitter, flaggedMilitary });
}
