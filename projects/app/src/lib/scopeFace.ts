import { KM_PER_NM, RAD_PER_DEG, RADAR_RINGS_NM } from '@oddtrack/shared';
import type { Box, Point } from './boxes';

/** Room outside the outer ring for the bearing marks. */
const BEZEL = 18;
const RING_LABEL = { width: 40, height: 14 };
const SMALL_MARK = { width: 12, height: 12 };

/** The fixed parts of a square scope `size` points wide whose outer ring is `rangeNm`. */
export function scopeFace(size: number, rangeNm: number) {
  const middle = size / 2;
  const radius = middle - BEZEL;
  const pointAt = (bearingDeg: number, distance: number): Point => ({
    x: middle + distance * Math.sin(bearingDeg * RAD_PER_DEG),
    y: middle - distance * Math.cos(bearingDeg * RAD_PER_DEG),
  });
  const rings = RADAR_RINGS_NM.filter((ringNm) => ringNm <= rangeNm).map((ringNm) => {
    const ringRadius = (radius * ringNm) / rangeNm;
    return {
      distanceKm: ringNm * KM_PER_NM,
      radius: ringRadius,
      label: { ...pointAt(180, ringRadius), ...RING_LABEL },
    };
  });
  const north: Box = { ...pointAt(0, radius + BEZEL / 2), ...SMALL_MARK };
  const centre: Box = { ...pointAt(0, 0), ...SMALL_MARK };
  return {
    size,
    rangeNm,
    radius,
    pointsPerKm: radius / (rangeNm * KM_PER_NM),
    rings,
    north,
    centre,
    pointAt,
  };
}

export type ScopeFace = ReturnType<typeof scopeFace>;
