import { z } from 'zod';

export const epochSeconds = z.int().nonnegative();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latitude, lon: longitude });
export type LatLon = z.infer<typeof latLonSchema>;

/** An event or flight id. It fits a URL path, a Firestore id and an APNs collapse id. */
export const recordId = z.string().regex(/^[A-Za-z0-9~][\w~-]{0,63}$/, 'Not a valid id');
export const airportCode = z.string().regex(/^[A-Z0-9-]{3,8}$/, 'Not an airport code');
export const countryCode = z.string().regex(/^[A-Z]{2}$/, 'Not a country code');

export const CONTINENTS = ['AF', 'AN', 'AS', 'EU', 'NA', 'OC', 'SA'] as const;
export type Continent = (typeof CONTINENTS)[number];
