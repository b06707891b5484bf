import { createBriefCache } from '../lib/briefCache';
import type { Database } from './database';
import { createEventReader } from './events/eventReader';
import { readFlight } from './flights/flightReader';
import { readManifest, type Manifest } from './ticks/manifest';

export type Readers = ReturnType<typeof createReaders>;

/** The reads that several routes share, cached so that their number does not grow with the clients'. */
export function createReaders(db: Database) {
  const manifests = createBriefCache<Manifest>({ lifeS: 2, maxKeys: 2 });
  // An alert sends thousands of phones to one flight in the same moment.
  const flights = createBriefCache<Awaited<ReturnType<typeof readFlight>>>({ lifeS: 2, maxKeys: 100 });
  return {
    events: createEventReader(db),
    manifest: (nowS: number) => manifests('', nowS, () => readManifest(db)),
    flight: (flightId: string, after: number | undefined, nowS: number) =>
      flights(`${flightId} ${after}`, nowS, () => readFlight(db, flightId, after)),
  };
}
