import {
  bearingDeg,
  distanceKm,
  EMERGENCY_SQUAWKS,
  KM_PER_NM,
  parseRecordId,
  RADAR_RANGE_NM,
  type Blip,
  type LatLon,
} from '@oddtrack/shared';

/** An aircraft as seen from the radar's centre. */
export interface Contact extends Blip {
  name: string;
  distanceKm: number;
  bearingDeg: number;
  /** Where its silhouette points. A balloon is drawn from the side, and stays upright. */
  noseDeg: number | null;
  emergency: boolean;
}

/** Nearest first. The server knows only the rounded centre, so range and order are settled here, from the exact one. */
export function contactsAround(centre: LatLon, blips: Blip[]): Contact[] {
  const contacts = blips.map((blip) => ({
    ...blip,
    name: nameOf(blip),
    distanceKm: distanceKm(centre, blip),
    bearingDeg: bearingDeg(centre, blip),
    noseDeg: blip.silhouette === 'balloon' ? 0 : blip.trackDeg,
    emergency: EMERGENCY_SQUAWKS.some((code) => code === blip.squawk),
  }));
  return within(RADAR_RANGE_NM, contacts).sort((a, b) => a.distanceKm - b.distanceKm);
}

export function within(rangeNm: number, contacts: Contact[]): Contact[] {
  return contacts.filter((contact) => contact.distanceKm <= rangeNm * KM_PER_NM);
}

function nameOf({ callsign, registration, flightId }: Blip): string {
  return callsign ?? registration ?? (parseRecordId(flightId)?.subject ?? flightId).toUpperCase();
}
