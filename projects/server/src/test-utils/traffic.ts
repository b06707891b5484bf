import { KM_PER_NM, TICK_S, travel } from '@oddtrack/shared';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { createDetector } from '../detector';
import { parseSnapshot } from '../feed/snapshot';

// Aircraft as a feed shows them. Each is a function from the seconds since SAMPLE_TIME to a readsb row, or to null.

const HEATHROW_27L = { lat: 51.4649, lon: -0.434 };
const kmFlown = (gsKt, elapsedS) => (gsKt * KM_PER_NM * elapsedS) / 3600;

function airliner(hex, fields) {
  const flight = `BAW${parseInt(hex.slice(-3), 16)}`;
  return {
    hex,
    type: 'adsb_icao',
    flight,
    t: 'A320',
    category: 'A3',
    squawk: '2201',
    seen: 0,
    baro_rate: 0,
    ...fields,
  };
}

export function cruising(hex, { from = { lat: 45, lon: 5 }, courseDeg = 0, ...fields } = {}) {
  return (elapsedS) =>
    airliner(hex, {
      ...travel(from, courseDeg, kmFlown(450, elapsedS)),
      alt_baro: 36_000,
      gs: 450,
      track: courseDeg,
      ...fields,
    });
}

export function squawking(hex, fromS) {
  const flying = cruising(hex, { from: { lat: 47, lon: 9 } });
  return (elapsedS) => ({ ...flying(elapsedS), squawk: elapsedS >= fromS ? '7700' : '2201' });
}

/** Circles south of London, once in 200 s. */
export function holding(hex) {
  return (elapsedS) => {
    const angleDeg = (360 * elapsedS) / 200;
    const position = travel({ lat: 51.3, lon: -0.45 }, angleDeg, kmFlown(220, 200) / (2 * Math.PI));
    return airliner(hex, { ...position, alt_baro: 9_000, gs: 220, track: (angleDeg + 90) % 360 });
  };
}

/** Follows the glide path to Heathrow and rolls out. */
export function landing(hex, touchdownS) {
  return (elapsedS) => {
    const rolledS = Math.min(elapsedS - touchdownS, 40);
    if (rolledS >= 0) {
      const position = travel(HEATHROW_27L, 269.7, kmFlown(140 - 1.75 * rolledS, rolledS));
      return airliner(hex, { ...position, alt_baro: 'ground', gs: 140 - 3.5 * rolledS, track: 270 });
    }
    const position = travel(HEATHROW_27L, 89.7, kmFlown(140, -rolledS));
    return airliner(hex, {
      ...position,
      alt_baro: 75 - 12.5 * rolledS,
      baro_rate: -768,
      gs: 140,
      track: 270,
    });
  };
}

export function heardBetween(fromS, toS, aircraft) {
  return (elapsedS) => (elapsedS >= fromS && elapsedS <= toS ? aircraft(elapsedS) : null);
}

/** Cruisers spread over the globe. */
export function crowd(count) {
  return Array.from({ length: count }, (_, index) =>
    cruising((0xa00001 + index).toString(16), {
      from: { lat: ((index * 7.3) % 120) - 60, lon: ((index * 0.61) % 360) - 180 },
    }),
  );
}

export function snapshotAt(traffic, nowS) {
  return { now: nowS, aircraft: traffic.flatMap((aircraft) => aircraft(nowS - SAMPLE_TIME) ?? []) };
}

export function batchesBetween(traffic, fromS, toS) {
  return Array.from({ length: (toS - fromS) / TICK_S + 1 }, (_, index) =>
    parseSnapshot(snapshotAt(traffic, SAMPLE_TIME + fromS + index * TICK_S), 'test'),
  );
}

/** What the store must give back: each flight's points, straight from a detector. */
export function tracksOf(batches) {
  const tracks = new Map();
  const detector = createDetector({
    onPoint: (flightId, point) =>
      (tracks.get(flightId) ?? tracks.set(flightId, []).get(flightId)).push({ ...point }),
  });
  for (const batch of batches) detector.step(batch);
  return tracks;
}
