import type { FlightEvent } from '@oddtrack/shared';
import { LRUCache } from 'lru-cache';
import { digestEntryOf, listOf, positionOf } from '../../events/digestEntry';
import { storyIdOf } from '../../events/storyId';
import { groupBy } from '../../lib/groupBy';
import type { Database, PlannedWrite } from '../database';
import { readDigestIndex, type DigestIndex } from './digestDocuments';
import { createDigestPlanner, type DigestChange } from './digestWrites';
import { readStories, storyWrite, type Story } from './storyDocuments';

/** A month of the world is then about 115 pages, and a page stays under 1 MiB even if every id is as long as ids can be. */
export const DIGEST_PAGE_ENTRIES = 8_000;
const REMEMBERED_STORIES = 2_000;
const NO_STORY: Story = { events: [], writtenAt: 0 };

/**
 * Turns the detector's events into writes: a story document for each flight, and the digest that lists them.
 * It remembers what it planned, so commit all of its writes, in order, or else make a new planner.
 */
export function createEventPlanner(db: Database, pageEntries = DIGEST_PAGE_ENTRIES) {
  const planDigest = createDigestPlanner(db, pageEntries);
  const remembered = new LRUCache<string, Story>({ max: REMEMBERED_STORIES });
  let index: DigestIndex | undefined;

  async function loadStories(eventIds: string[]): Promise<Map<string, Story>> {
    const known = [...new Set(eventIds.map(storyIdOf))].map((id) => ({ id, story: remembered.get(id) }));
    const read = await readStories(
      db,
      known.filter(({ story }) => !story).map(({ id }) => id),
    );
    return new Map(known.map(({ id, story }) => [id, story ?? read.get(id) ?? NO_STORY]));
  }

  async function plan(events: FlightEvent[], nowS: number): Promise<PlannedWrite[]> {
    const changedById = new Map(events.map((event) => [event.id, event]));
    const changed = [...changedById.values()];
    index ??= await readDigestIndex(db);
    const writtenAt = Math.max(Math.floor(nowS), index.writtenAt + 1);
    const stories = await loadStories(changed.flatMap((event) => [event.id, ...memberIdsOf(event)]));
    const stored = (id: string) => stories.get(storyIdOf(id))?.events.find((event) => event.id === id);

    const changedStories = new Map<string, Story>();
    for (const [storyId, ofStory] of groupBy(changed, ({ id }) => storyIdOf(id))) {
      const { events: before } = stories.get(storyId) ?? NO_STORY;
      const latest = new Map([...before, ...ofStory].map((event) => [event.id, event]));
      changedStories.set(storyId, { events: [...latest.values()], writtenAt });
    }

    const changes = changed.flatMap((event) => {
      const members = memberIdsOf(event).flatMap((id) => changedById.get(id) ?? stored(id) ?? []);
      return [...unlisting(stored(event.id)), ...listing(event, members, writtenAt)];
    });
    const digest = await planDigest(index, changes, writtenAt);

    index = digest.index;
    for (const [id, story] of [...stories, ...changedStories]) remembered.set(id, story);
    // Stories go last: until they are written, they tell a new planner where each event was listed before.
    return [...digest.writes, ...[...changedStories].map(([id, story]) => storyWrite(id, story))];
  }

  return { plan };
}

function memberIdsOf(event: FlightEvent): string[] {
  return event.ruleId === 'airport_cluster' ? event.facts.eventIds : [];
}

function unlisting(event: FlightEvent | undefined): DigestChange[] {
  const list = event && listOf(event);
  return event && list ? [{ list, position: positionOf(event), entry: null }] : [];
}

function listing(event: FlightEvent, members: FlightEvent[], writtenAt: number): DigestChange[] {
  const list = listOf(event);
  return list ? [{ list, position: positionOf(event), entry: digestEntryOf(event, members, writtenAt) }] : [];
}
