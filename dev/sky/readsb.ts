import type { Report, ReportBatch } from '@oddtrack/server/detector/report';

const SOURCE_TYPES = { adsb: 'adsb_icao', mlat: 'mlat', tisb: 'tisb_icao', other: 'other' } as const;
const POSITION_FIELDS = ['gs', 'track', 'lat', 'lon'];

/** Writes reports as readsb's `aircraft.json`. Unknown values are undefined, so that JSON leaves them out. */
export function snapshotOf({ nowS, reports }: ReportBatch) {
  return { now: nowS, aircraft: reports.map((report) => rowOf(report, nowS)) };
}

function rowOf(report: Report, nowS: number) {
  const ageS = (epochS: number) => Math.max(0, Math.round((nowS - epochS) * 10) / 10);
  const altFt = report.altFt ?? undefined;
  return {
    hex: report.icao24,
    type: SOURCE_TYPES[report.positionSource],
    flight: report.callsign?.padEnd(8),
    r: report.registration ?? undefined,
    t: report.typeCode ?? undefined,
    dbFlags: report.flaggedMilitary ? 1 : undefined,
    alt_baro: report.onGround ? 'ground' : report.altIsGeometric ? undefined : altFt,
    alt_geom: report.altIsGeometric ? altFt : undefined,
    gs: report.gsKt ?? undefined,
    track: report.trackDeg ?? undefined,
    baro_rate: report.vsFpm ?? undefined,
    squawk: report.squawk ?? undefined,
    category: report.emitter ?? undefined,
    nav_qnh: report.qnhHpa ?? undefined,
    lat: report.lat ?? undefined,
    lon: report.lon ?? undefined,
    seen_pos: report.lat === null ? undefined : ageS(report.t),
    gpsOkBefore: report.gpsLost ? Math.floor(report.t) : undefined,
    mlat: report.positionSource === 'mlat' ? POSITION_FIELDS : [],
    tisb: report.positionSource === 'tisb' ? POSITION_FIELDS : [],
    seen: ageS(report.heardAt),
  };
}
