import { distanceKm, TRACK_GAP_S, type Blip } from '@oddtrack/shared';
import type { Target } from './target';
import { kmFlown } from './track/units';

/** Rebroadcast radar puts an aircraft up to this far from where it reports itself. */
const DOUBLE_KM = 1.5;
const DOUBLE_FT = 500;
/** Wide enough for a double to lie in the same band of latitude as its original, or the next. */
const BAND_DEG = 0.1;

const rounded = (value: number | null) => (value === null ? null : Math.round(value) + 0);

function blipOf({ leg, profile }: Target, nowS: number): Blip | null {
  const last = leg?.live?.resampler.last;
  if (!leg || !last || last.position !== 'good' || last.onGround || nowS - last.t > TRACK_GAP_S) return null;
  return {
    flightId: leg.id,
    callsign: profile.callsign,
    registration: profile.aircraft.registration,
    typeCode: profile.aircraft.typeCode,
    silhouette: profile.aircraft.silhouette,
    squawk: last.squawk,
    t: Math.floor(last.t),
    lat: last.lat,
    lon: last.lon,
    altFt: rounded(last.altFt),
    gsKt: rounded(last.gsKt),
    trackDeg: last.trackDeg === null ? null : Math.round(last.trackDeg) % 360,
    vsFpm: rounded(last.vsFpm),
  };
}

function doubles(echo: Blip, real: Blip): boolean {
  if (echo.altFt !== null && real.altFt !== null && Math.abs(echo.altFt - real.altFt) > DOUBLE_FT)
    return false;
  return distanceKm(echo, real) <= DOUBLE_KM + kmFlown(real.gsKt ?? 0, Math.abs(echo.t - real.t));
}

/** The latest position of each airborne leg, less the `~` addresses that echo a real one. */
export function blipsOf(targets: Iterable<Target>, nowS: number): Blip[] {
  const blips: Blip[] = [];
  const nameless = new Set<Blip>();
  const namelessByBand = new Map<number, Blip[]>();
  for (const target of targets) {
    const blip = blipOf(target, nowS);
    if (blip && target.profile.isAirframe) blips.push(blip);
    else if (blip) nameless.add(blip);
  }
  for (const blip of nameless) {
    const band = Math.floor(blip.lat / BAND_DEG);
    for (const near of [band - 1, band, band + 1])
      namelessByBand.set(near, [...(namelessByBand.get(near) ?? []), blip]);
  }
  for (const real of blips) {
    const near = namelessByBand.get(Math.floor(real.lat / BAND_DEG));
    if (near) for (const blip of near) if (doubles(blip, real)) nameless.delete(blip);
  }
  return [...blips, ...nameless];
}
