import { distanceKm, travel, wrapDeg, type Airport, type LatLon } from '@oddtrack/shared';
import type { Profile } from '../profile';
import { ABOVE_ALL_AIRFIELDS_FT, airfieldsAround, offsetFrom, type Runway } from './airfields';

/** Wider than any rule needs, so that a distant runway that fits well beats a near one that is merely overflown. */
const MAX_HEIGHT_FT = 3_500;
const MAX_OUT_KM = 20;
const MAX_OFF_COURSE_DEG = 30;
/** The funnel around the centre line: its half-width at the runway, and its growth with each km out. */
const FUNNEL_KM = 0.6;
const FUNNEL_SPREAD = 0.2;
/** A 3° glide path. */
const GLIDE_FT_PER_KM = 172;
/** Being this far off the glide path counts as much as being at the funnel's edge. */
const OFF_GLIDE_FT = 2_000;
/** A jet uses no shorter runway. */
const MIN_JET_RUNWAY_KM = 1.2;
/** No departure is higher than this for the distance it has come, even on a day of low pressure. */
const CLIMB_OUT = { atThresholdFt: 500, ftPerKm: 650 };
/** A threshold lies ahead within about 35° of the track. An aircraft any higher may merely be passing by. */
const AHEAD = { spread: 0.7, maxKm: 10, maxHeightFt: 1_100 };
const TYPICAL_RUNWAY_KM = 2;
const TYPICAL_STRIP_KM = 1;

export interface LineUp {
  airport: Airport;
  runway: Runway;
  heightFt: number;
  thresholdKm: number;
  /** Null for an aircraft that heads for the threshold from outside the runway's line. */
  asideKm: number | null;
}

interface Flying extends LatLon {
  altFt: number | null;
  qnhCorrectionFt: number;
  trackDeg: number | null;
}

const isStrip = ({ size, hasScheduledService }: Airport) => size === 'small' && !hasScheduledService;

function standInRunway(airport: Airport, headingDeg: number): Runway {
  const lengthKm = isStrip(airport) ? TYPICAL_STRIP_KM : TYPICAL_RUNWAY_KM;
  const { lat, lon } = travel(airport, headingDeg, -lengthKm / 2);
  return { ident: null, lat, lon, headingDeg, elevationFt: airport.elevationFt, lengthKm };
}

/** The runway whose line the aircraft follows best, on its way in or out. */
export function findLineUp(point: Flying, way: 'in' | 'out', { isJet, aircraft }: Profile): LineUp | null {
  const { altFt, trackDeg } = point;
  if (altFt === null || trackDeg === null || altFt > ABOVE_ALL_AIRFIELDS_FT) return null;
  const aboveSeaFt = altFt + point.qnhCorrectionFt;
  let best: LineUp | null = null;
  let bestMisfit = Infinity;
  for (const { airport, runways } of airfieldsAround(point)) {
    if (aboveSeaFt - airport.elevationFt > MAX_HEIGHT_FT) continue;
    // A jet airliner that points at a flying club's runway is turning in to the airport next door.
    if (isJet && aircraft.category === 'airliner' && isStrip(airport)) continue;
    for (const runway of runways.length > 0 ? runways : [standInRunway(airport, trackDeg)]) {
      // A stand-in points wherever the aircraft does, which says nothing in its favour.
      const offCourseDeg =
        runway.ident === null ? MAX_OFF_COURSE_DEG : Math.abs(wrapDeg(trackDeg - runway.headingDeg));
      if (offCourseDeg > MAX_OFF_COURSE_DEG || (isJet && runway.lengthKm < MIN_JET_RUNWAY_KM)) continue;
      const { alongKm, asideKm } = offsetFrom(runway, runway.headingDeg, point);
      if (way === 'in' ? alongKm > runway.lengthKm : alongKm < 0) continue;
      const outKm = Math.max(0, way === 'in' ? -alongKm : alongKm - runway.lengthKm);
      const funnelKm = FUNNEL_KM + FUNNEL_SPREAD * outKm;
      if (outKm > MAX_OUT_KM || asideKm > funnelKm) continue;

      const heightFt = aboveSeaFt - runway.elevationFt;
      if (way === 'out' && heightFt > CLIMB_OUT.atThresholdFt + CLIMB_OUT.ftPerKm * alongKm) continue;
      const offPath = way === 'in' ? Math.abs(heightFt - GLIDE_FT_PER_KM * outKm) / OFF_GLIDE_FT : 0;
      const misfit = asideKm / funnelKm + offCourseDeg / MAX_OFF_COURSE_DEG + outKm / MAX_OUT_KM + offPath;
      if (misfit >= bestMisfit) continue;
      bestMisfit = misfit;
      best = { airport, runway, heightFt, thresholdKm: distanceKm(runway, point), asideKm };
    }
  }
  return best;
}

/** A curved or circling approach joins the runway's line only at the last, but it heads for the threshold sooner. */
export function findThresholdAhead(point: Flying): LineUp | null {
  const { altFt, trackDeg } = point;
  if (altFt === null || trackDeg === null || altFt > ABOVE_ALL_AIRFIELDS_FT) return null;
  const aboveSeaFt = altFt + point.qnhCorrectionFt;
  let nearest: LineUp | null = null;
  for (const { airport, runways } of airfieldsAround(point)) {
    if (isStrip(airport) || aboveSeaFt - airport.elevationFt > AHEAD.maxHeightFt) continue;
    for (const runway of runways) {
      const { alongKm, asideKm } = offsetFrom(point, trackDeg, runway);
      if (asideKm > AHEAD.spread * alongKm) continue;
      const thresholdKm = distanceKm(runway, point);
      if (thresholdKm > (nearest?.thresholdKm ?? AHEAD.maxKm)) continue;
      nearest = { airport, runway, heightFt: aboveSeaFt - runway.elevationFt, thresholdKm, asideKm: null };
    }
  }
  return nearest;
}
