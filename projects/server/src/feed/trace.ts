import { z } from 'zod';
import type { Report } from '../detector/report';
import {
  feedTimeSchema,
  parseEnvelope,
  readAddress,
  readAltFt,
  readGsKt,
  readLat,
  readLon,
  readMilitaryFlag,
  readPositionSource,
  readRegistration,
  readTimeS,
  readTrackDeg,
  readTypeCode,
  readVsFpm,
  rowsSchema,
} from './fields';
import { carryDetailsForward, readDetails } from './traceDetails';
import { toTenths } from '../detector/track/units';

const COLUMN = {
  offsetS: 0,
  lat: 1,
  lon: 2,
  alt: 3,
  gs: 4,
  track: 5,
  flags: 6,
  vs: 7,
  details: 8,
  source: 9,
  geometricAlt: 10,
  geometricVs: 11,
} as const;
const GEOMETRIC_ALTITUDE_FLAG = 8;

const headerSchema = z.object(
  {
    icao: z.unknown().optional().transform(readAddress).pipe(z.string('is not a six-digit hex address')),
    timestamp: feedTimeSchema,
    trace: rowsSchema,
    r: z.unknown().optional().transform(readRegistration),
    t: z.unknown().optional().transform(readTypeCode),
    dbFlags: z.unknown().optional().transform(readMilitaryFlag),
  },
  'it is not a JSON object',
);

/** Reads one aircraft's readsb trace, in time order. Rows without a sound time and position are left out. */
export function parseTrace(json: unknown, sourceId: string): Report[] {
  const header = parseEnvelope(headerSchema, json, 'trace');
  const reports: Report[] = [];
  for (const row of header.trace) {
    const report = Array.isArray(row) ? readRow(row, header, sourceId) : null;
    if (report) reports.push(report);
  }
  reports.sort((a, b) => a.t - b.t);
  carryDetailsForward(reports);
  return reports;
}

function readRow(row: unknown[], header: z.infer<typeof headerSchema>, sourceId: string): Report | null {
  const offsetS = row[COLUMN.offsetS];
  const t = typeof offsetS === 'number' ? readTimeS(toTenths(header.timestamp + offsetS)) : null;
  const lat = readLat(row[COLUMN.lat]);
  const lon = readLon(row[COLUMN.lon]);
  if (t === null || lat === null || lon === null) return null;

  const onGround = row[COLUMN.alt] === 'ground';
  const mainAltFt = readAltFt(row[COLUMN.alt]);
  const altFt = onGround ? null : (mainAltFt ?? readAltFt(row[COLUMN.geometricAlt]));
  const flags = row[COLUMN.flags];
  const flaggedGeometric = typeof flags === 'number' && (flags & GEOMETRIC_ALTITUDE_FLAG) !== 0;
  const details = readDetails(row[COLUMN.details]);
  return {
    icao24: header.icao,
    t,
    heardAt: t,
    lat,
    lon,
    altFt,
    altIsGeometric: altFt !== null && (flaggedGeometric || mainAltFt === null),
    onGround,
    gsKt: readGsKt(row[COLUMN.gs]),
    trackDeg: readTrackDeg(row[COLUMN.track]),
    vsFpm: readVsFpm(row[COLUMN.vs]) ?? readVsFpm(row[COLUMN.geometricVs]),
    qnhHpa: details.qnhHpa,
    squawk: details.squawk,
    callsign: details.callsign,
    emitter: details.emitter,
    positionSource: readPositionSource(row[COLUMN.source]),
    gpsLost: false,
    registration: header.r,
    typeCode: header.t,
    flaggedMilitary: header.dbFlags,
    sourceId,
  };
}
