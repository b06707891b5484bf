// Readers for single readsb values. Each gives null for what is missing or impossible.
// They run a quarter of a million times a tick, which is why rows get no schema.
import { z } from 'zod';
import type { Report } from '../detector/report';

const ADDRESS = /^~?[0-9a-f]{6}$/;
const ADDRESS_IN_ANY_CASE = new RegExp(ADDRESS, 'i');
/** Up to 8 characters, padded with spaces. Unset transponders send zeros, `@` or one stray letter. */
const CALLSIGN = /^(?!0+ *$)[A-Z0-9][A-Z0-9 ]{0,6}[A-Z0-9] {0,8}$/;
const SQUAWK = /^[0-7]{4}$/;
const EMITTER = /^[A-D][0-7]$/;
/** Military serials bring the odd signs: 54+31, B.F21-5/63. */
const REGISTRATION = /^[A-Z0-9][A-Za-z0-9+./ -]{0,15}$/;
/** The aircraft database marks a doubtful type with a question mark. */
const TYPE_CODE = /^[A-Z0-9]{2,4}(?: ?\?)?$/;

const YEAR_2000_S = 946_684_800;
const YEAR_2100_S = 4_102_444_800;
const SURELY_MILLISECONDS = 1e11;

/** A moment given in epoch seconds or milliseconds, as seconds. */
export const feedTimeSchema = z
  .number('is missing or not a number')
  .transform((time) => (time > SURELY_MILLISECONDS ? time / 1000 : time))
  .refine((timeS) => timeS >= YEAR_2000_S && timeS <= YEAR_2100_S, 'is not a time in this century');

export const rowsSchema = z.custom<unknown[]>(Array.isArray, 'is missing or not a list');

export function parseEnvelope<T>(schema: z.ZodType<T>, json: unknown, kind: 'snapshot' | 'trace'): T {
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.map(({ path, message }) =>
    path.length > 0 ? `"${path.join('.')}" ${message}` : message,
  );
  throw new Error(`Not a readsb ${kind}: ${causes.join('; ')}`);
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function numberWithin(value: unknown, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

export const readTimeS = (value: unknown) => numberWithin(value, YEAR_2000_S, YEAR_2100_S);
export const readLat = (value: unknown) => numberWithin(value, -90, 90);
export const readLon = (value: unknown) => numberWithin(value, -180, 180);

// These ranges are what a transponder can encode. What an aircraft can fly is for the detector to judge.
export const readAltFt = (value: unknown) => numberWithin(value, -2_000, 126_750);
export const readGsKt = (value: unknown) => numberWithin(value, 0, 5_800);
export const readTrackDeg = (value: unknown) => numberWithin(value, 0, 360);
export const readVsFpm = (value: unknown) => numberWithin(value, -32_768, 32_768);
export const readQnhHpa = (value: unknown) => numberWithin(value, 800, 1_210);

function textMatching(value: unknown, pattern: RegExp): string | null {
  return typeof value === 'string' && pattern.test(value) ? value : null;
}

export const readAddress = (value: unknown) =>
  textMatching(value, ADDRESS) ?? textMatching(value, ADDRESS_IN_ANY_CASE)?.toLowerCase() ?? null;
export const readCallsign = (value: unknown) => textMatching(value, CALLSIGN)?.trimEnd() ?? null;
export const readSquawk = (value: unknown) => textMatching(value, SQUAWK);
export const readEmitter = (value: unknown) => textMatching(value, EMITTER);
export const readRegistration = (value: unknown) => textMatching(value, REGISTRATION);

export function readTypeCode(value: unknown): string | null {
  const code = textMatching(value, TYPE_CODE);
  return code?.endsWith('?') ? code.slice(0, -1).trimEnd() : code;
}

export const readMilitaryFlag = (dbFlags: unknown) => typeof dbFlags === 'number' && (dbFlags & 1) === 1;

/** Receivers that name no source decode nothing but ADS-B. */
export function readPositionSource(type: unknown): Report['positionSource'] {
  if (type === 'adsb_icao' || typeof type !== 'string') return 'adsb';
  if (type === 'mlat') return 'mlat';
  if (type.startsWith('tisb')) return 'tisb';
  return type.startsWith('adsb') || type.startsWith('adsr') ? 'adsb' : 'other';
}
