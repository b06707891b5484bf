import { TICK_S, travel } from '@oddtrack/shared';

/** A straight flight with a point every tick. `shape` may change each point by its index. */
export function straightTrack({
  from = { lat: 51, lon: -1 },
  courseDeg = 90,
  startS = 0,
  points = 60,
  shape = (_index) => ({}),
} = {}) {
  return Array.from({ length: points }, (_, index) => ({
    t: startS + index * TICK_S,
    ...travel(from, courseDeg, index * 2),
    altFt: 35_000,
    gsKt: 389,
    trackDeg: null,
    vsFpm: 0,
    onGround: false,
    ...shape(index),
  }));
}
