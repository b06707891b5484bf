import { crc32 } from 'node:zlib';

export function shardOf(key: string, shardCount: number): number {
  return crc32(key) % shardCount;
}

export function dealIntoShards<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  shardCount: number,
): Item[][] {
  const shards = Array.from({ length: shardCount }, (): Item[] => []);
  for (const item of items) shards[shardOf(keyOf(item), shardCount)]!.push(item);
  return shards;
}
