import { travel } from '@oddtrack/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { topicsOfEvent, topicsOfInstall, wantsEvent } from './topics';

const upTo = (limit) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
const livingAt = (home) => ({ home, paidUntil: 1, settings: { pushToken: 'token', alertHome: true } });

test('an event within 100 km of home is found anywhere on Earth, the poles and 180° included', () => {
  fc.assert(
    fc.property(upTo(90), upTo(180), upTo(180), upTo(99), (lat, lon, courseDeg, km) => {
      const install = livingAt({ lat, lon });
      for (const lengthKm of [km, 99.99]) {
        const event = travel(install.home, courseDeg, lengthKm);
        expect(topicsOfInstall(install)).toContain(topicsOfEvent(event)[0]);
        expect(wantsEvent(install, event)).toBe(true);
      }
      expect(wantsEvent(install, travel(install.home, courseDeg, 100.01))).toBe(false);
    }),
    { seed: 7700, numRuns: 1_000 },
  );
});

test('a home at ordinary latitudes listens to a dozen cells at most', () => {
  expect(topicsOfInstall(livingAt({ lat: 51.47, lon: -0.45 })).length).toBeLessThanOrEqual(12);
});
