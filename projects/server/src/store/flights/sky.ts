import { distanceKm, KM_PER_DEG, type Blip, type LatLon } from '@oddtrack/shared';
import type { Database, PlannedWrite } from '../database';
import type { Manifest, SkyEdition } from '../ticks/manifest';
import { createListReader, planBlobWrites, type BlobAddress, type Edition } from '../packing/blobs';

// The sky is cut into bands of latitude with equally many aircraft. A band has no seam at 180° or at a pole.
const MAX_BANDS = 8;
const MIN_BLIPS_PER_BAND = 2_000;

function addressOf(edition: Edition, band: number): BlobAddress {
  return { collection: 'sky', edition, name: `band${band}` };
}

export function planSky(tick: Edition, blips: Blip[]): { edition: SkyEdition; writes: PlannedWrite[] } {
  const northwards = blips.toSorted((a, b) => a.lat - b.lat);
  const bandSize = Math.max(MIN_BLIPS_PER_BAND, Math.ceil(blips.length / MAX_BANDS));
  const bands = Array.from({ length: Math.ceil(blips.length / bandSize) }, (_, index) =>
    northwards.slice(index * bandSize, (index + 1) * bandSize),
  );
  return {
    edition: { ...tick, bands: bands.map((band) => ({ south: band[0]!.lat, north: band.at(-1)!.lat })) },
    writes: bands.flatMap((band, index) => planBlobWrites(addressOf(tick, index), band)),
  };
}

/** Gives the aircraft within a circle as of a manifest's last tick. However many ask, each band is read once a tick. */
export function createSkyReader(db: Database) {
  const readBand = createListReader(db, 2 * MAX_BANDS);

  return async ({ latest }: Manifest, centre: LatLon, radiusKm: number): Promise<Blip[]> => {
    const reachDeg = radiusKm / KM_PER_DEG;
    const reads = latest?.bands.flatMap(({ south, north }, index) =>
      south <= centre.lat + reachDeg && north >= centre.lat - reachDeg
        ? [readBand<Blip>(addressOf(latest, index))]
        : [],
    );
    const isInside = (blip: Blip) =>
      Math.abs(blip.lat - centre.lat) <= reachDeg && distanceKm(centre, blip) <= radiusKm;
    return (await Promise.all(reads ?? [])).flatMap((band) => band.filter(isInside));
  };
}
