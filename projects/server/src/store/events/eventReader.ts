import type { FlightEvent } from '@oddtrack/shared';
import {
  comparePositions,
  listOf,
  positionOf,
  type DigestEntry,
  type EventList,
} from '../../events/digestEntry';
import { storyIdOf } from '../../events/storyId';
import { createBriefCache } from '../../lib/briefCache';
import type { Database } from '../database';
import { readDigestIndex, readDigestPages, type DigestIndex, type PageRef } from './digestDocuments';
import { scanPage, type DigestQuery } from './digestPage';
import { createDocumentCache } from './documentCache';
import { readStories } from './storyDocuments';

/** A month of the world with room to spare, in about 100 MB. */
const CACHED_PAGES = 150;
const CACHED_STORIES = 5_000;
const MAX_PAGES_PER_READ = 16;

export type EventReader = ReturnType<typeof createEventReader>;

/** Caches documents, never answers, so nothing that it keeps depends on who asked. */
export function createEventReader(db: Database) {
  const indexes = createBriefCache<DigestIndex>({ lifeS: 1, maxKeys: 2 });
  const storiesById = createBriefCache<FlightEvent[]>({ lifeS: 2, maxKeys: 500 });
  const pagesOf = createDocumentCache(CACHED_PAGES, (ids) => readDigestPages(db, ids));
  const storiesOf = createDocumentCache(CACHED_STORIES, (ids) => readStories(db, ids));
  const indexAt = (nowS: number) => indexes('', nowS, () => readDigestIndex(db));

  async function scanList(refs: PageRef[], query: DigestQuery, limit: number): Promise<DigestEntry[]> {
    const unread = refs
      .filter((_, at) => (refs[at + 1]?.first.listedAt ?? Infinity) >= query.fromS)
      .filter(({ first }) => !query.before || comparePositions(first, query.before) < 0)
      .reverse();
    const matches: DigestEntry[] = [];
    // One page fills most requests. A rare filter reads ever more at a time, to keep the round trips few.
    for (let count = 1; unread.length > 0 && matches.length < limit; count *= 2) {
      for (const page of await pagesOf(unread.splice(0, Math.min(count, MAX_PAGES_PER_READ)))) {
        if (page) matches.push(...scanPage(page, query, limit - matches.length));
      }
    }
    return matches;
  }

  return {
    /** The lists' first `limit` matches, newest first. */
    async entries(
      lists: EventList[],
      query: DigestQuery,
      nowS: number,
      limit = Infinity,
    ): Promise<DigestEntry[]> {
      const index = await indexAt(nowS);
      const matches = await Promise.all(lists.map((list) => scanList(index.lists[list], query, limit)));
      return matches
        .flat()
        .sort((a, b) => comparePositions(b, a))
        .slice(0, limit);
    },

    /** The entries' events, less any that has moved or left `lists` since the digest was read. */
    async eventsOf(lists: EventList[], entries: DigestEntry[]): Promise<FlightEvent[]> {
      const stories = await storiesOf(entries.map(({ id, writtenAt }) => ({ id: storyIdOf(id), writtenAt })));
      return entries.flatMap((entry, at) => {
        const event = stories[at]?.events.find(({ id }) => id === entry.id);
        const isListed = event && lists.some((list) => list === listOf(event));
        return isListed && positionOf(event).listedAt === entry.listedAt ? [event] : [];
      });
    },

    /** Every event of a flight or cluster, in any state, and never older than what the lists show. */
    async story(eventOrFlightId: string, nowS: number): Promise<FlightEvent[]> {
      const id = storyIdOf(eventOrFlightId);
      const { writtenAt } = await indexAt(nowS);
      return storiesById(
        `${id} ${writtenAt}`,
        nowS,
        async () => (await readStories(db, [id])).get(id)?.events ?? [],
      );
    },

    /** Changes whenever any event does. */
    async writtenAt(nowS: number): Promise<number> {
      return (await indexAt(nowS)).writtenAt;
    },
  };
}
