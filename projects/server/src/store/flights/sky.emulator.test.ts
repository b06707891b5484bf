import { distanceKm, travel } from '@oddtrack/shared';
import { beforeAll, expect, test } from 'vitest';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { countUsage } from '../../test-utils/usage';
import { Lease } from '../ticks/lease';
import { editionAfter, readManifest } from '../ticks/manifest';
import { createSkyReader, planSky } from './sky';

const CENTRES = {
  London: { lat: 51.5, lon: -0.5 },
  'the equator': { lat: 0, lon: 32 },
  '180° from the west': { lat: -17, lon: 179.9 },
  '180° from the east': { lat: 52, lon: -180 },
  'the North Pole': { lat: 90, lon: 0 },
  'the far side of the South Pole': { lat: -89.7, lon: 100 },
};

const BLIPS = Object.values(CENTRES)
  .flatMap((centre) =>
    Array.from({ length: 2_200 }, (_, index) => travel(centre, index * 137.5, (index + 0.5) / 5)),
  )
  .map((position, index) => ({ flightId: `flight${index}`, ...position }));

async function publish(db, blips) {
  const lease = new Lease(db);
  await lease.take();
  const { edition, writes } = planSky(editionAfter(lease.manifest.latest, 1_800_000_000), blips);
  await lease.commit(writes, { ...lease.manifest, latest: edition });
}

const idsOf = (blips) => blips.map(({ flightId }) => flightId).sort();
const world = emulatorDatabase();
beforeAll(() => publish(world, BLIPS));

test.each(Object.entries(CENTRES))(
  'a circle around %s holds exactly the aircraft in reach',
  async (_, centre) => {
    const expected = BLIPS.filter((blip) => distanceKm(centre, blip) <= 100);
    expect(expected).toHaveLength(500);
    expect(idsOf(await createSkyReader(world)(await readManifest(world), centre, 100))).toEqual(
      idsOf(expected),
    );
  },
);

test('500 clients all over the world cost the manifest and each band once', async () => {
  const usage = countUsage(world);
  const readSky = createSkyReader(world);
  const manifest = await readManifest(world);
  await Promise.all(Array.from({ length: 500 }, (_, index) => readSky(manifest, BLIPS[index * 26], 10)));
  expect(usage.reads).toBe(1 + 7);
});

test('a reader starts with an empty sky and follows the ticks', async () => {
  const db = emulatorDatabase();
  const readSky = createSkyReader(db);
  expect(await readSky(await readManifest(db), CENTRES.London, 100)).toEqual([]);

  await publish(db, [BLIPS[0]]);
  expect(await readSky(await readManifest(db), CENTRES.London, 100)).toEqual([BLIPS[0]]);
});
