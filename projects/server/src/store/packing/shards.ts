import { crc32 } from 'node:zlib';

export function shardOf(key: string, shardCount: number): number {
  return crc32(key) % shardCount;
}

export function dealIntoShards<Entry extends [key: string, ...unknown[]]>(
  entries: Entry[],
  shardCount: number,
): Entry[][] {
  const shards = Array.from({ length: shardCount }, (): Entry[] => []);
  for (const entry of entries) shards[shardOf(entry[0], shardCount)]!.push(entry);
  return shards;
}
