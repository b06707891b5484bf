import { TICK_S, type Blip, type Flight, type LatLon } from '@oddtrack/shared';
import { groupBy } from '../lib/groupBy';
import type { Database } from '../store/database';
import { pageOf, planFlightWrites, type TrackChunk } from '../store/flights/flightWrites';
import { editionAfter, readManifest } from '../store/ticks/manifest';
import { TrackEncoder } from '../store/packing/trackCodec';
import { planSky } from '../store/flights/sky';
import { commitWrites } from './storedEvents';

/** Stores each flight with a point for every tick of it, flown west from London. */
export function storeFlights(db: Database, flights: Flight[]): Promise<void> {
  return commitWrites(db, planFlightWrites(flights, flights.flatMap(chunksOf)));
}

function chunksOf({ id, firstSeen, lastSeen }: Flight): TrackChunk[] {
  const times = Array.from(
    { length: (lastSeen - firstSeen) / TICK_S + 1 },
    (_, tick) => firstSeen + tick * TICK_S,
  );
  return [...groupBy(times, (t) => pageOf(id, t)).values()].map((page) => {
    const encoder = new TrackEncoder();
    for (const t of page) {
      const lon = (firstSeen - t) / 500;
      encoder.add({ t, lat: 51.5, lon, altFt: 9_000, gsKt: 270, trackDeg: 270, vsFpm: 0, onGround: false });
    }
    return { flightId: id, firstT: page[0]!, lastT: page.at(-1)!, bytes: encoder.toBytes() };
  });
}

/** Leaves what a finished tick does: its sky and the ingest status. */
export async function storeTick(
  db: Database,
  nowS: number,
  { blips = [] as Blip[], firstDataAt = nowS, lastDataAt = nowS } = {},
): Promise<void> {
  const sky = planSky(editionAfter((await readManifest(db)).latest, nowS), blips);
  await commitWrites(db, sky.writes, { latest: sky.edition, firstDataAt, lastDataAt });
}

export function blipAt({ lat, lon }: LatLon, t: number, flightId: string): Blip {
  const identity = { callsign: 'BAW123', registration: 'G-ZBKF', typeCode: 'B789', squawk: '4521' };
  return {
    flightId,
    ...identity,
    silhouette: 'widebody',
    t,
    lat,
    lon,
    altFt: 9_000,
    gsKt: 270,
    trackDeg: 270,
    vsFpm: 0,
  };
}
