import { bearingDeg, travel, wrapDeg, type LatLon } from '@oddtrack/shared';
import type { Runway } from './airfields';

const THREE_DEGREES_FT_PER_KM = 172;
const DESCENT_FT_PER_KM = 150;
const GLIDE_SLOPE_KM = 20;
const THRESHOLD_CROSSING_FT = 50;

/** The height above the runway at which an arrival should be, with this far to fly. */
export function glidePathFt(toGoKm: number): number {
  const slopeKm = Math.min(toGoKm, GLIDE_SLOPE_KM);
  return THRESHOLD_CROSSING_FT + slopeKm * THREE_DEGREES_FT_PER_KM + (toGoKm - slopeKm) * DESCENT_FT_PER_KM;
}

/** About how far an ordinary descent from this height takes. */
export function descentKm(heightFt: number): number {
  return heightFt / DESCENT_FT_PER_KM;
}

/** The direction from the runway to the side of it on which `position` lies. */
export function abeamDeg(runway: Runway, position: LatLon): number {
  return runway.headingDeg + (wrapDeg(bearingDeg(runway, position) - runway.headingDeg) < 0 ? -90 : 90);
}

/** The way on to final: straight in, by a base leg, or by a downwind and a base leg. */
export function circuitFixes(from: LatLon, runway: Runway, finalKm: number): (LatLon & { toGoKm: number })[] {
  const fixAt = (outKm: number, asideKm: number, toGoKm: number) => ({
    ...travel(travel(runway, runway.headingDeg, -outKm), abeamDeg(runway, from), asideKm),
    toGoKm,
  });
  const widthKm = finalKm * 0.4;
  const offFinalDeg = 180 - Math.abs(wrapDeg(bearingDeg(runway, from) - runway.headingDeg));
  if (offFinalDeg < 30) return [fixAt(finalKm + widthKm, 0, finalKm + widthKm)];
  const base = fixAt(finalKm, widthKm, finalKm);
  return offFinalDeg < 100 ? [base] : [fixAt(0, widthKm, 2 * finalKm), base];
}
