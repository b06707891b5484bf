import { wrapDeg, type LatLon } from '@oddtrack/shared';

export interface Fix extends LatLon {
  /** Seconds since the path began. */
  atS: number;
  altFt: number;
  onGround: boolean;
  gsKt: number;
  trackDeg: number;
  vsFpm: number;
  emergencyCode: string | null;
  reception: 'adsb' | 'mlat' | 'none';
}

/** A flight from its take-off roll to its taxi in: dense where it manoeuvres and sparse in the cruise. */
export type Path = Fix[];

export function durationS(path: Path): number {
  return path.at(-1)!.atS;
}

/** The state at any moment within the path. */
export function fixAt(path: Path, atS: number): Fix {
  let low = 0;
  let high = path.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (path[middle]!.atS <= atS) low = middle;
    else high = middle;
  }
  const from = path[low]!;
  const to = path[high]!;
  const share = (atS - from.atS) / (to.atS - from.atS);
  return {
    ...from,
    atS,
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapDeg(from.lon + wrapDeg(to.lon - from.lon) * share),
    altFt: from.altFt + (to.altFt - from.altFt) * share,
    gsKt: from.gsKt + (to.gsKt - from.gsKt) * share,
    trackDeg: (from.trackDeg + wrapDeg(to.trackDeg - from.trackDeg) * share + 360) % 360,
    vsFpm: from.vsFpm + (to.vsFpm - from.vsFpm) * share,
  };
}
