import { HOUR_S } from '@oddtrack/shared';
import { z } from 'zod';
import type { Report, ReportBatch } from '../detector/report';
import {
  feedTimeSchema,
  isRecord,
  numberWithin,
  parseEnvelope,
  readAddress,
  readAltFt,
  readCallsign,
  readEmitter,
  readGsKt,
  readLat,
  readLon,
  readMilitaryFlag,
  readPositionSource,
  readQnhHpa,
  readRegistration,
  readSquawk,
  readTrackDeg,
  readTypeCode,
  readVsFpm,
  rowsSchema,
  toTenths,
} from './fields';

/** Satellite fixes, the longest lived, are served for a little over half an hour. */
const MAX_AGE_S = HOUR_S;

const envelopeSchema = z
  .object(
    { now: feedTimeSchema, aircraft: rowsSchema.optional(), ac: rowsSchema.optional() },
    'it is not a JSON object',
  )
  .refine(({ aircraft, ac }) => aircraft ?? ac, 'it has no "aircraft" or "ac" list');

/** Reads `aircraft.json`, a re-api reply or a v2 reply. Malformed rows are counted and left out. */
export function parseSnapshot(json: unknown, sourceId: string): ReportBatch & { skippedRows: number } {
  const { now, ac = [], aircraft: rows = ac } = parseEnvelope(envelopeSchema, json, 'snapshot');
  const reports: Report[] = [];
  for (const row of rows) {
    const report = isRecord(row) ? readRow(row, now, sourceId) : null;
    if (report) reports.push(report);
  }
  return { nowS: toTenths(now), reports, skippedRows: rows.length - reports.length };
}

/** A row is malformed when its address, age or position is. Any other bad value is merely unknown. */
function readRow(row: Record<string, unknown>, nowS: number, sourceId: string): Report | null {
  const icao24 = readAddress(row.hex);
  const { lat: givenLat, lon: givenLon, seen, seen_pos: seenPos, alt_baro: altBaro } = row;
  const hasPosition = givenLat != null || givenLon != null;
  const lat = readLat(givenLat);
  const lon = readLon(givenLon);
  const heardAgeS = numberWithin(seen ?? seenPos ?? 0, 0, MAX_AGE_S);
  const ageS = hasPosition ? numberWithin(seenPos ?? heardAgeS, 0, MAX_AGE_S) : heardAgeS;
  if (icao24 === null || heardAgeS === null || ageS === null) return null;
  if (hasPosition && (lat === null || lon === null)) return null;

  const onGround = altBaro === 'ground' || row.ground === true;
  const pressureAltFt = onGround ? null : readAltFt(altBaro);
  const geometricAltFt = onGround || pressureAltFt !== null ? null : readAltFt(row.alt_geom);
  return {
    icao24,
    t: toTenths(nowS - ageS),
    heardAt: toTenths(nowS - Math.min(ageS, heardAgeS)),
    lat,
    lon,
    altFt: pressureAltFt ?? geometricAltFt,
    altIsGeometric: geometricAltFt !== null,
    onGround,
    gsKt: readGsKt(row.gs),
    trackDeg: readTrackDeg(row.track ?? (onGround ? row.true_heading : row.calc_track)),
    vsFpm: readVsFpm(row.baro_rate) ?? readVsFpm(row.geom_rate),
    qnhHpa: readQnhHpa(row.nav_qnh),
    squawk: readSquawk(row.squawk),
    callsign: readCallsign(row.flight),
    emitter: readEmitter(row.category),
    positionSource: positionSourceOf(row),
    gpsLost: typeof row.gpsOkBefore === 'number',
    registration: readRegistration(row.r),
    typeCode: readTypeCode(row.t),
    flaggedMilitary: readMilitaryFlag(row.dbFlags),
    sourceId,
  };
}

/** `type` names the best source of any field, so the lists of derived fields come first. */
function positionSourceOf({ mlat, tisb, type }: Record<string, unknown>): Report['positionSource'] {
  if (Array.isArray(mlat) && mlat.includes('lat')) return 'mlat';
  if (Array.isArray(tisb) && tisb.includes('lat')) return 'tisb';
  return readPositionSource(type);
}
