import { LRUCache } from 'lru-cache';

interface Written {
  writtenAt: number;
}

/**
 * Keeps documents for callers who know, from an index, when each was last written.
 * A document is read again only after it has changed, and once however many ask at the same time.
 */
export function createDocumentCache<T extends Written>(
  maxDocuments: number,
  readDocuments: (ids: string[]) => Promise<Map<string, T>>,
) {
  const cache = new LRUCache<string, Written & { document: Promise<T | undefined> }>({ max: maxDocuments });

  async function take(batch: Promise<Map<string, T>>, id: string, writtenAt: number): Promise<T | undefined> {
    let document: T | undefined;
    try {
      document = (await batch).get(id);
      return document;
    } finally {
      // Forget a read that failed, or that came before the write which it was after.
      if (!document || document.writtenAt < writtenAt) cache.delete(id);
    }
  }

  /** Answers in the order asked. Ask for no more than `maxDocuments` at once. */
  return (wanted: (Written & { id: string })[]): Promise<(T | undefined)[]> => {
    const outdated = new Map<string, number>();
    for (const { id, writtenAt } of wanted) {
      if (writtenAt > (outdated.get(id) ?? cache.get(id)?.writtenAt ?? 0)) outdated.set(id, writtenAt);
    }
    if (outdated.size > 0) {
      const batch = readDocuments([...outdated.keys()]);
      for (const [id, writtenAt] of outdated)
        cache.set(id, { writtenAt, document: take(batch, id, writtenAt) });
    }
    return Promise.all(wanted.map(async ({ id }) => cache.get(id)?.document));
  };
}
