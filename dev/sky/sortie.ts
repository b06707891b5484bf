import type { Report } from '@oddtrack/server/detector/report';
import type { Airframe } from './airframes';
import type { Fix, Path } from './flight/path';

export const SIMULATED_SOURCE_ID = 'simulated';

const STANDARD_PRESSURE_HPA = 1013.2;
const MLAT_WOBBLE_DEG = 0.002;

/** One aircraft flying one path. */
export interface Sortie {
  airframe: Airframe;
  callsign: string;
  path: Path;
  /** When the path begins, in epoch seconds. */
  startS: number;
  /** When receivers first hear it, which may be well into the flight. */
  heardFromS: number;
}

const rounded = (value: number, perUnit: number) => Math.round(value * perUnit) / perUnit;

/** What a receiver makes of the fix, at the resolution of ADS-B. */
export function reportOf(
  { airframe, callsign, startS }: Omit<Sortie, 'path' | 'heardFromS'>,
  fix: Fix,
): Report {
  const t = rounded(startS + fix.atS, 10);
  const wobbleDeg = fix.reception === 'mlat' ? MLAT_WOBBLE_DEG * Math.sin(fix.atS * 12.9) : 0;
  return {
    icao24: airframe.icao24,
    t,
    heardAt: t,
    lat: rounded(fix.lat + wobbleDeg, 1e6),
    lon: rounded(fix.lon, 1e6),
    altFt: fix.onGround ? null : 25 * Math.round(fix.altFt / 25),
    altIsGeometric: false,
    onGround: fix.onGround,
    gsKt: rounded(fix.gsKt, 10),
    trackDeg: rounded(fix.trackDeg, 100) % 360,
    vsFpm: fix.onGround ? null : 64 * Math.round(fix.vsFpm / 64) + 0,
    qnhHpa: STANDARD_PRESSURE_HPA,
    squawk: fix.emergencyCode ?? airframe.squawk,
    callsign,
    emitter: airframe.fleet.performance.emitter,
    positionSource: fix.reception === 'mlat' ? 'mlat' : 'adsb',
    gpsLost: false,
    registration: airframe.registration,
    typeCode: airframe.fleet.typeCode,
    flaggedMilitary: airframe.fleet.isMilitary,
    sourceId: SIMULATED_SOURCE_ID,
  };
}
