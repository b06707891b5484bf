import { z } from 'zod';
import type { Continent, LatLon } from './primitives';

export interface Airport extends LatLon {
  icao: string;
  iata: string | null;
  name: string;
  /** What people call it in a sentence: "Heathrow", "Denver", "Chicago O'Hare". */
  shortName: string;
  city: string | null;
  size: 'large' | 'medium' | 'small';
  hasScheduledService: boolean;
  elevationFt: number;
  countryCode: string;
  continent: Continent;
  /** IANA name. */
  timeZone: string;
}

/** Enough to name an airport without loading the airport list. */
export const airportLabelSchema = z.object({
  icao: z.string(),
  iata: z.string().nullable(),
  shortName: z.string(),
});
export type AirportLabel = z.infer<typeof airportLabelSchema>;
