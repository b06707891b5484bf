import { flightIdOf, type Airport, type Flight, type LatLon } from '@oddtrack/shared';
import { airportLabel, findAirport } from '@oddtrack/shared/reference/airports';
import type { Finding } from '../events/finding';
import type { Profile } from '../profile';
import type { Fix } from '../track/fix';
import { startResampler, type Resampler } from '../track/resampler';

/** A moment and a place on a track. */
export interface Pin extends LatLon {
  t: number;
}

export interface Landing extends Pin {
  /** Null at a helipad or strip that we do not know. */
  airportIcao: string | null;
  inferred: boolean;
}

/** What is needed only while the leg is being heard. */
export interface LiveTrack {
  resampler: Resampler;
  /** In the order of the list of rules. */
  ruleStates: unknown[];
  /** While a leg first seen low may still prove to be a departure. */
  climbOut: { fromFt: number; airportIcao: string | null } | null;
  descendedAt: number;
  /** The landing that this will be, unless the aircraft is seen to fly on. */
  arrival: Landing | null;
  /** When each of the leg's sources last served it. */
  servedAt: number[];
  /** When each weakness of the data was last seen. */
  mlatAt: number;
  unreliableAt: number;
  geometricAt: number;
}

/** How a lost leg was moving when it fell silent. */
export interface Vanishing extends LatLon {
  courseDeg: number | null;
  speedKt: number | null;
  /** It was on its way down to land. */
  arriving: boolean;
}

export interface Leg {
  id: string;
  profile: Profile;
  status: Flight['status'];
  firstSeen: number;
  lastSeen: number;
  lastAltFt: number | null;
  start: LatLon;
  /** From the start. */
  farthestKm: number;
  peakKt: number | null;
  originIcao: string | null;
  landing: Landing | null;
  sourceIds: string[];
  findings: Finding[];
  live: LiveTrack | null;
  vanished: Vanishing | null;
}

export function pinOf({ t, lat, lon }: Pin): Pin {
  return { t: Math.floor(t), lat, lon };
}

export function airportOf(icao: string | null | undefined): Airport | null {
  return (icao && findAirport(icao)) || null;
}

export function startLiveTrack(ruleStates: unknown[]): LiveTrack {
  return {
    resampler: startResampler(),
    ruleStates,
    climbOut: null,
    descendedAt: 0,
    arrival: null,
    servedAt: [],
    mlatAt: 0,
    unreliableAt: 0,
    geometricAt: 0,
  };
}

export function startLeg(profile: Profile, fix: Pick<Fix, 't' | 'lat' | 'lon'>): Leg {
  const firstSeen = Math.floor(fix.t);
  return {
    id: flightIdOf(profile.icao24, firstSeen),
    profile,
    status: 'airborne',
    firstSeen,
    lastSeen: firstSeen,
    lastAltFt: null,
    start: { lat: fix.lat, lon: fix.lon },
    farthestKm: 0,
    peakKt: null,
    originIcao: null,
    landing: null,
    sourceIds: [],
    findings: [],
    live: null,
    vanished: null,
  };
}

export function flightOf(leg: Leg): Flight {
  const { icao24, aircraft, callsign, flightNumber } = leg.profile;
  const origin = airportOf(leg.originIcao);
  const destination = airportOf(leg.landing?.airportIcao);
  return {
    id: leg.id,
    icao24,
    aircraft,
    callsign,
    flightNumber,
    origin: origin && airportLabel(origin),
    destination: destination && airportLabel(destination),
    landingInferred: leg.landing?.inferred ?? false,
    firstSeen: leg.firstSeen,
    lastSeen: leg.lastSeen,
    lastAltFt: leg.lastAltFt,
    status: leg.status,
    sourceIds: [...leg.sourceIds],
  };
}
