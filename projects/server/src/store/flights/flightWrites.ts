import { DAY_S, HOUR_S, parseRecordId, type Flight } from '@oddtrack/shared';
import { searchKeysOfFlight } from '@oddtrack/shared/reference/flightKeys';
import { purgeTimeOf, type PlannedWrite } from '../database';

/**
 * The stretch of track that one document holds: the first page is in the flight's own, and the rest in `trackPages`.
 * At a point a second, the most there can be, it leaves 48 bytes for each.
 */
const PAGE_S = 6 * HOUR_S;

/** Encoded points of one flight, all on one page. */
export interface TrackChunk {
  flightId: string;
  firstT: number;
  lastT: number;
  bytes: Buffer;
}

export interface TrackPage {
  /** Keyed by their first point's time, so that writing one again changes nothing. */
  chunks?: Record<string, Buffer>;
  purgeAt: number;
}

export interface FlightDocument extends TrackPage {
  /** As JSON, which Firestore writes several times faster than as fields. */
  flight: string;
  searchKeys: string[];
  firstSeen: number;
  /** No earlier than the true `lastSeen`, which moves on between the writes of a live flight. */
  seenUntil: number;
  lastPage?: number;
}

const startOf = (flightId: string) => parseRecordId(flightId)!.startedAt;

export function pageOf(flightId: string, t: number): number {
  return Math.max(0, Math.floor((t - startOf(flightId)) / PAGE_S));
}

export function pageEndOf(flightId: string, t: number): number {
  return startOf(flightId) + (pageOf(flightId, t) + 1) * PAGE_S;
}

export function pageAddress(flightId: string, page: number): Pick<PlannedWrite, 'collection' | 'id'> {
  return page === 0
    ? { collection: 'flights', id: flightId }
    : { collection: 'trackPages', id: `${flightId}.${page}` };
}

/** One write for each document touched. A flight's chunks come oldest first. */
export function planFlightWrites(flights: Flight[], chunks: TrackChunk[]): PlannedWrite[] {
  const writes = new Map<string, PlannedWrite & { data: TrackPage }>();

  function fieldsOf(flightId: string, page: number, newestS: number): Partial<FlightDocument> {
    const address = pageAddress(flightId, page);
    const write = writes.get(address.id) ?? { ...address, kind: 'merge', data: { purgeAt: 0 } };
    writes.set(address.id, write);
    write.data.purgeAt = Math.max(write.data.purgeAt, purgeTimeOf(newestS));
    return write.data;
  }

  for (const flight of flights) {
    Object.assign(fieldsOf(flight.id, 0, flight.lastSeen), {
      flight: JSON.stringify(flight),
      searchKeys: searchKeysOfFlight(flight),
      firstSeen: flight.firstSeen,
      seenUntil: flight.lastSeen + (flight.status === 'airborne' ? DAY_S : 0),
    } satisfies Partial<FlightDocument>);
  }
  for (const { flightId, firstT, lastT, bytes } of chunks) {
    const page = pageOf(flightId, firstT);
    (fieldsOf(flightId, page, lastT).chunks ??= {})[firstT] = bytes;
    if (page > 0) fieldsOf(flightId, 0, lastT).lastPage = page;
  }
  return [...writes.values()];
}
