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
} from './fields';
import { toTenths } from '../detector/track/units';

/** Satellite fixes, the longest lived, are served for a little over half an hour. */
const MAX_AGE_S = HOUR_S;

const envelopeSchema = z
  .object(
    { now: feedTimeSchema, aircraft: rowsSchema.optional(), ac: rowsSchema.optional() },
    'it is not a JSON object',
  )
  .refine(({ aircraft, ac }) => aircraft ?? ac, 'it has no "aircraft" or "ac" list');

/** Rows come in thousands of shapes, which overflow V8's caches for `row.key`. This takes a third of the time. */
const field: (row: object, key: string) => unknown = Reflect.get;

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
function readRow(row: object, nowS: number, sourceId: string): Report | null {
  const icao24 = readAddress(field(row, 'hex'));
  const givenLat = field(row, 'lat');
  const givenLon = field(row, 'lon');
  const seenPos = field(row, 'seen_pos');
  const hasPosition = givenLat != null || givenLon != null;
  const lat = readLat(givenLat);
  const lon = readLon(givenLon);
  const heardAgeS = numberWithin(field(row, 'seen') ?? seenPos ?? 0, 0, MAX_AGE_S);
  const ageS = hasPosition ? numberWithin(seenPos ?? heardAgeS, 0, MAX_AGE_S) : heardAgeS;
  if (icao24 === null || heardAgeS === null || ageS === null) return null;
  if (hasPosition && (lat === null || lon === null)) return null;

  const altBaro = field(row, 'alt_baro');
  const onGround = altBaro === 'ground' || field(row, 'ground') === true;
  const pressureAltFt = onGround ? null : readAltFt(altBaro);
  const geometricAltFt = onGround || pressureAltFt !== null ? null : readAltFt(field(row, 'alt_geom'));
  return {
    icao24,
    t: toTenths(nowS - ageS),
    heardAt: toTenths(nowS - Math.min(ageS, heardAgeS)),
    lat,
    lon,
    altFt: pressureAltFt ?? geometricAltFt,
    altIsGeometric: geometricAltFt !== null,
    onGround,
    gsKt: readGsKt(field(row, 'gs')),
    trackDeg: readTrackDeg(
      field(row, 'track') ?? (onGround ? field(row, 'true_heading') : field(row, 'calc_track')),
    ),
    vsFpm: readVsFpm(field(row, 'baro_rate')) ?? readVsFpm(field(row, 'geom_rate')),
    qnhHpa: readQnhHpa(field(row, 'nav_qnh')),
    squawk: readSquawk(field(row, 'squawk')),
    callsign: readCallsign(field(row, 'flight')),
    emitter: readEmitter(field(row, 'category')),
    positionSource: positionSourceOf(row),
    gpsLost: typeof field(row, 'gpsOkBefore') === 'number',
    registration: readRegistration(field(row, 'r')),
    typeCode: readTypeCode(field(row, 't')),
    flaggedMilitary: readMilitaryFlag(field(row, 'dbFlags')),
    sourceId,
  };
}

/** `type` names the best source of any field, so the lists of derived fields come first. */
function positionSourceOf(row: object): Report['positionSource'] {
  if (listsPosition(field(row, 'mlat'))) return 'mlat';
  return listsPosition(field(row, 'tisb')) ? 'tisb' : readPositionSource(field(row, 'type'));
}

const listsPosition = (fields: unknown) =>
  Array.isArray(fields) && fields.length > 0 && fields.includes('lat');
