import { createHash } from 'node:crypto';
import { AIRCRAFT_CATEGORIES, CONTINENTS, RULE_IDS } from '@oddtrack/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { comparePositions } from '../../events/digestEntry';
import { EVERY_EVENT } from '../../events/selection';
import { packPage, scanPage, unpackPage } from './digestPage';
import { DIGEST_PAGE_ENTRIES } from './eventWrites';

const time = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((steps) => steps / 1e5);
const entry = fc.record({
  listedAt: time,
  id: fc.stringMatching(/^[a-f0-9~][\w-]{0,20}$/),
  traits: fc.record({
    ruleId: fc.constantFrom(...RULE_IDS),
    categories: fc.subarray([...AIRCRAFT_CATEGORIES]),
    continent: fc.constantFrom(...CONTINENTS),
    countryCode: fc.option(fc.stringMatching(/^[A-Z]{2}$/)),
    airportIcao: fc.option(fc.stringMatching(/^[A-Z]{4}$/)),
  }),
  lat: degrees(90),
  lon: degrees(180),
  windowStart: time,
  windowEnd: time,
  margin: fc.nat(1e8).map((steps) => steps / 100),
  writtenAt: time,
});

it('gives back what was packed, newest first, within any bounds', () => {
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), fc.nat(), fc.nat(), (entries, from, before) => {
      entries.sort(comparePositions);
      const page = unpackPage(packPage(entries));
      expect(scanPage(page, { selection: EVERY_EVENT, fromS: 0 })).toEqual(entries.toReversed());

      const query = {
        selection: EVERY_EVENT,
        fromS: entries[from % entries.length].listedAt,
        before: entries[before % entries.length],
      };
      const within = entries.filter(
        (entry) => entry.listedAt >= query.fromS && comparePositions(entry, query.before) < 0,
      );
      expect(scanPage(page, query, 3)).toEqual(within.reverse().slice(0, 3));
    }),
    { seed: 1 },
  );
});

it('fits the fullest page into a document, with random ids of the greatest length', () => {
  const entries = fc
    .sample(fc.noBias(entry), { seed: 1, numRuns: Math.round(DIGEST_PAGE_ENTRIES * 1.1) })
    .map((entry, index) => ({ ...entry, id: createHash('sha384').update(`${index}`).digest('base64url') }));
  const { text, numbers } = packPage(entries);
  expect(entries[0].id).toHaveLength(64);
  expect(text.length + numbers.length).toBeLessThan(1_000_000);
});
