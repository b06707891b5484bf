import { fromTrackRow, type TrackPoint, type TrackRow } from '@oddtrack/shared';
import pMap from 'p-map';
import type { Database, PlannedWrite } from '../database';
import type { TrackChunk } from './flightWrites';
import type { Manifest, PointsEdition } from '../ticks/manifest';
import { createListReader, planBlobWrites, readBlob, type BlobAddress, type Edition } from '../packing/blobs';
import { dealIntoShards, shardOf } from '../packing/shards';
import { decodeTrack, TrackEncoder, type EncoderState } from '../packing/trackCodec';

// Points that have not reached their flight's document yet: those up to the checkpoint, then each tick's tail.

const POINTS_PER_TAIL_SHARD = 3_000;
const BYTES_PER_OPEN_SHARD = 400_000;
const ENTRY_OVERHEAD_BYTES = 60;
const CACHED_SHARDS = 64;
const SHARDS_READ_AT_ONCE = 8;

export type FlightPoint = [flightId: string, row: TrackRow];

export interface OpenChunk extends Omit<TrackChunk, 'bytes'> {
  encoder: TrackEncoder;
}

interface StoredChunk extends Omit<TrackChunk, 'flightId'> {
  encoderState: EncoderState;
}

interface PlannedPoints {
  edition: PointsEdition;
  writes: PlannedWrite[];
}

function addressOf(collection: 'tails' | 'checkpoints', edition: Edition, shard: number): BlobAddress {
  return { collection, edition, name: `points${shard}` };
}

export function planTail(tick: Edition, points: FlightPoint[]): PlannedPoints {
  const shardCount = Math.ceil(points.length / POINTS_PER_TAIL_SHARD);
  const newestPointAt = points.reduce((newest, [, [t]]) => Math.max(newest, t), 0);
  const writes = dealIntoShards(points, ([flightId]) => flightId, shardCount).flatMap((shard, index) =>
    planBlobWrites(addressOf('tails', tick, index), shard),
  );
  return { edition: { ...tick, shardCount, newestPointAt }, writes };
}

function storedEntryOf({ flightId, firstT, lastT, encoder }: OpenChunk): [string, StoredChunk] {
  return [flightId, { firstT, lastT, bytes: encoder.toBytes(), encoderState: encoder.state() }];
}

function openChunkOf([flightId, { firstT, lastT, bytes, encoderState }]: [string, StoredChunk]): OpenChunk {
  return { flightId, firstT, lastT, encoder: TrackEncoder.resume(bytes, encoderState) };
}

/** Copies the chunks a shard at a time, so that they are never all in memory twice. */
export function planOpenChunks(checkpoint: Edition, chunks: OpenChunk[]): PlannedPoints {
  const totalBytes = chunks.reduce(
    (sum, { encoder }) => sum + encoder.byteLength() + ENTRY_OVERHEAD_BYTES,
    0,
  );
  const shardCount = Math.ceil(totalBytes / BYTES_PER_OPEN_SHARD);
  const newestPointAt = chunks.reduce((newest, { lastT }) => Math.max(newest, lastT), 0);
  const writes = dealIntoShards(chunks, ({ flightId }) => flightId, shardCount).flatMap((shard, index) =>
    planBlobWrites(addressOf('checkpoints', checkpoint, index), shard.map(storedEntryOf)),
  );
  return { edition: { ...checkpoint, shardCount, newestPointAt }, writes };
}

export async function readOpenChunks(db: Database, checkpoint: PointsEdition): Promise<OpenChunk[]> {
  const readShard = async (shard: number) => {
    const entries = await readBlob<[string, StoredChunk][]>(db, addressOf('checkpoints', checkpoint, shard));
    return entries?.map(openChunkOf) ?? [];
  };
  return (
    await pMap(Array(checkpoint.shardCount).keys(), readShard, { concurrency: SHARDS_READ_AT_ONCE })
  ).flat();
}

const shardReaders = new WeakMap<Database, ReturnType<typeof createListReader>>();

/** At least the flight's unflushed points from `fromS` on, oldest first. Some may have been flushed meanwhile. */
export async function readLivePoints(
  db: Database,
  { checkpoint, ticks }: Manifest,
  flightId: string,
  fromS: number,
): Promise<TrackPoint[]> {
  const readShard = shardReaders.get(db) ?? createListReader(db, CACHED_SHARDS);
  shardReaders.set(db, readShard);

  async function readEntries<Value>(collection: 'tails' | 'checkpoints', edition: PointsEdition | null) {
    if (!edition?.shardCount || edition.newestPointAt < fromS) return [];
    const address = addressOf(collection, edition, shardOf(flightId, edition.shardCount));
    const entries = await readShard<[string, Value]>(address);
    return entries.filter((entry) => entry[0] === flightId).map((entry) => entry[1]);
  }

  const [openChunks, tails] = await Promise.all([
    readEntries<StoredChunk>('checkpoints', checkpoint),
    Promise.all(ticks.map((tick) => readEntries<TrackRow>('tails', tick))),
  ]);
  return [...openChunks.flatMap(({ bytes }) => decodeTrack(bytes)), ...tails.flat().map(fromTrackRow)];
}
