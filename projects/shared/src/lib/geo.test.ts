import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bearingDeg, distanceKm, travel, wrapDeg } from './geo';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-89.9, 89.9), lon: between(-180, 180) });
const check = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

it('measures Heathrow to Kennedy', () => {
  const [heathrow, kennedy] = [
    { lat: 51.4706, lon: -0.4619 },
    { lat: 40.6398, lon: -73.7789 },
  ];
  expect(Math.round(distanceKm(heathrow, kennedy))).toBe(5540);
  expect(Math.round(bearingDeg(heathrow, kennedy))).toBe(288);
});

it('takes the short way across 180° and across a pole', () => {
  expect(distanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
  expect(bearingDeg({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(90);
  expect(distanceKm({ lat: 89.5, lon: 10 }, { lat: 89.5, lon: -170 })).toBeCloseTo(111.2, 1);
});

it('finds again the course and length that were travelled', () => {
  check(
    fc.property(anywhere, between(0, 360), between(0.1, 15_000), (from, courseDeg, lengthKm) => {
      const to = travel(from, courseDeg, lengthKm);
      expect(distanceKm(from, to)).toBeCloseTo(lengthKm, 3);
      expect(wrapDeg(bearingDeg(from, to) - courseDeg)).toBeCloseTo(0, 3);
      expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
    }),
  );
});
