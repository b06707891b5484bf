import { brotliCompressSync, brotliDecompressSync, constants, crc32 } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { Packr } from 'msgpackr';
import { collectionOf, purgeTimeOf, type Database, type PlannedWrite } from '../database';
import { requireVersion } from './version';

const VERSION = 1;
/** Leaves room under the 1 MiB of a document for its name and other fields. */
const PART_BYTES = 1_000_000;

/** Editions take turns in this many slots, so that none in use is overwritten and none needs deleting. */
const SLOTS = { journal: 20, tails: 20, sky: 20, checkpoints: 2, history: 2 } as const;

/** One of a numbered series: a tick, a checkpoint or a copy of the history. */
export interface Edition {
  serial: number;
  nowS: number;
}

/** A blob is a value of any size, compressed and spread over as many documents as it needs. */
export interface BlobAddress {
  collection: keyof typeof SLOTS;
  edition: Edition;
  name: string;
}

interface BlobPart {
  version: number;
  serial: number;
  partCount: number;
  /** Of the whole blob. It tells apart the parts of two attempts at one edition. */
  checksum: number;
  bytes: Buffer;
  purgeAt: number;
}

const packr = new Packr({ moreTypes: true });
/** Used over and over, or each slice of a checkpoint would leave its uncompressed bytes behind as garbage. */
const arena = Buffer.allocUnsafeSlow(16e6);

function encode(value: unknown): Buffer {
  packr.useBuffer(arena);
  const packed = packr.pack(value);
  // Into one buffer: joining many small ones would double a checkpoint's memory.
  const chunkSize = constants.Z_MIN_CHUNK + Math.ceil(packed.length / 2);
  const compressed = brotliCompressSync(packed, {
    chunkSize,
    params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
  });
  // A copy of the exact size, since a checkpoint's blobs wait in memory for several ticks.
  return Buffer.from(compressed);
}

function partId({ collection, edition, name }: BlobAddress, index: number): string {
  return `${edition.serial % SLOTS[collection]}.${name}.${index}`;
}

export function planBlobWrites(address: BlobAddress, value: unknown): PlannedWrite[] {
  const whole = encode(value);
  const { serial, nowS } = address.edition;
  const partCount = Math.ceil(whole.length / PART_BYTES);
  const checksum = crc32(whole);
  return Array.from({ length: partCount }, (_, index) => {
    const bytes = whole.subarray(index * PART_BYTES, (index + 1) * PART_BYTES);
    const data: BlobPart = {
      version: VERSION,
      serial,
      partCount,
      checksum,
      bytes,
      purgeAt: purgeTimeOf(nowS),
    };
    return { collection: address.collection, id: partId(address, index), kind: 'set', data };
  });
}

/** Undefined unless the whole of that edition's blob is there. */
export async function readBlob<Value>(db: Database, address: BlobAddress): Promise<Value | undefined> {
  const readPart = async (index: number) => {
    const snapshot = await collectionOf(db, address.collection).doc(partId(address, index)).get();
    return snapshot.data() as BlobPart | undefined;
  };
  const first = await readPart(0);
  if (first?.serial !== address.edition.serial) return undefined;
  requireVersion(VERSION, first.version);
  const rest = await Promise.all(
    Array.from({ length: first.partCount - 1 }, (_, index) => readPart(index + 1)),
  );
  if (!rest.every((part): part is BlobPart => part?.checksum === first.checksum)) return undefined;
  const whole = Buffer.concat([first, ...rest].map((part) => part.bytes));
  return packr.unpack(brotliDecompressSync(whole)) as Value;
}

/** Reads blobs that hold a list. A published edition never changes, so the latest `max` are kept. */
export function createListReader(db: Database, max: number) {
  const cache = new LRUCache<string, unknown[], BlobAddress>({
    max,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => readBlob(db, context),
  });
  return async <Item>(address: BlobAddress): Promise<Item[]> => {
    const key = `${address.collection}/${address.edition.serial}/${address.name}`;
    return ((await cache.fetch(key, { context: address })) ?? []) as Item[];
  };
}
