import { LRUCache } from 'lru-cache';

/**
 * Shares one load among everyone who asks for the same key within `lifeS`. A failure is not kept.
 * The server's clock is part of the key, so nothing outlives a jump in time.
 */
export function createBriefCache<T>({ lifeS, maxKeys }: { lifeS: number; maxKeys: number }) {
  const cache = new LRUCache<string, Promise<T>>({ max: maxKeys, ttl: lifeS * 1000, ttlAutopurge: true });
  return (key: string, nowS: number, load: () => Promise<T>): Promise<T> => {
    const timedKey = `${Math.floor(nowS / lifeS)} ${key}`;
    const cached = cache.get(timedKey);
    if (cached) return cached;
    const loading = load();
    cache.set(timedKey, loading);
    loading.catch(() => cache.delete(timedKey));
    return loading;
  };
}
