import { flightSchema, once, type Flight, type TrackPoint } from '@oddtrack/shared';
import { collectionOf, type Database } from '../database';
import { pageAddress, pageOf, type FlightDocument, type TrackPage } from './flightWrites';
import { readLivePoints } from './livePoints';
import { controlDocument, manifestOf, readManifest, type Manifest } from '../ticks/manifest';
import { decodeTrack } from '../packing/trackCodec';

/** Several times what the busiest helicopter flies in a day. */
const MAX_FOUND_LEGS = 300;

const parseFlight = (json: string) => flightSchema.parse(JSON.parse(json));

/** A leg with its track up to the last finished tick, or with only the points later than `after`. */
export async function readFlight(
  db: Database,
  flightId: string,
  after = 0,
): Promise<{ flight: Flight; track: TrackPoint[] } | null> {
  // Read together, so that no point can move from the shared documents to the flight's in between.
  const [own, control] = await db.getAll(collectionOf(db, 'flights').doc(flightId), controlDocument(db));
  const document = own!.data() as FlightDocument | undefined;
  if (!document?.flight) return null;
  const flight = parseFlight(document.flight);

  const [stored, live] = await Promise.all([
    readStoredPoints(db, flightId, document, after),
    flight.status === 'airborne' ? readLatestPoints(db, manifestOf(control!), flight, after) : [],
  ]);
  const storedUntil = stored.at(-1)?.t ?? after;
  return {
    flight: asOf(flight, live.at(-1)),
    track: stored.concat(live.filter(({ t }) => t > storedUntil)),
  };
}

/** Legs under any of the keys that overlap the span, its end excluded. Oldest first. */
export async function findFlights(
  db: Database,
  keys: string[],
  fromS: number,
  toS: number,
): Promise<Flight[]> {
  if (keys.length === 0) return [];
  const found = await collectionOf(db, 'flights')
    .where('searchKeys', 'array-contains-any', keys)
    .where('firstSeen', '<', toS)
    .where('seenUntil', '>=', fromS)
    .orderBy('firstSeen')
    .orderBy('seenUntil')
    .select('flight')
    .limit(MAX_FOUND_LEGS)
    .get();
  const manifest = once(() => readManifest(db));
  const flights = await Promise.all(
    found.docs.map(async (document) => {
      const flight = parseFlight(document.get('flight') as string);
      if (flight.status !== 'airborne') return flight;
      return asOf(flight, (await readLatestPoints(db, await manifest(), flight, Infinity)).at(-1));
    }),
  );
  return flights.filter(({ lastSeen }) => lastSeen >= fromS);
}

async function readStoredPoints(
  db: Database,
  flightId: string,
  document: FlightDocument,
  after: number,
): Promise<TrackPoint[]> {
  const firstPage = Math.max(1, pageOf(flightId, after));
  const laterPages = await Promise.all(
    Array.from({ length: (document.lastPage ?? 0) - firstPage + 1 }, async (_, index) => {
      const { collection, id } = pageAddress(flightId, firstPage + index);
      return (await collectionOf(db, collection).doc(id).get()).data() as TrackPage | undefined;
    }),
  );
  const chunks = [document, ...laterPages]
    .flatMap((page) => Object.entries(page?.chunks ?? {}))
    .map(([firstT, bytes]) => ({ firstT: Number(firstT), bytes }))
    .sort((a, b) => a.firstT - b.firstT);
  return chunks
    .filter((_, index) => (chunks[index + 1]?.firstT ?? Infinity) > after)
    .flatMap(({ bytes }) => decodeTrack(bytes))
    .filter(({ t }) => t > after);
}

/** A live flight's unflushed points from `fromS` on, and its very last even if that is older. */
async function readLatestPoints(
  db: Database,
  manifest: Manifest,
  flight: Flight,
  fromS: number,
): Promise<TrackPoint[]> {
  const newestPointAt = (manifest.ticks.at(-1) ?? manifest.checkpoint)?.newestPointAt ?? 0;
  const recent = await readLivePoints(db, manifest, flight.id, Math.min(fromS, newestPointAt));
  return recent.length > 0 ? recent : readLivePoints(db, manifest, flight.id, flight.lastSeen);
}

function asOf(flight: Flight, last: TrackPoint | undefined): Flight {
  if (!last || last.t <= flight.lastSeen) return flight;
  return { ...flight, lastSeen: last.t, lastAltFt: last.altFt ?? flight.lastAltFt };
}
