import type { Palette } from './colors';

/** Where each colour of `Palette.altitude` begins. */
export const ALTITUDE_BAND_FLOORS_FT = [0, 2_000, 10_000, 20_000, 30_000, 40_000];

export function altitudeColor(colors: Palette, altFt: number | null): string {
  if (altFt === null) return colors.muted;
  const bandsBelow = ALTITUDE_BAND_FLOORS_FT.filter((floorFt) => floorFt > 0 && floorFt <= altFt).length;
  return colors.altitude[bandsBelow] ?? colors.muted;
}
