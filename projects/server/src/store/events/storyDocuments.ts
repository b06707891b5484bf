import { deflateSync, inflateSync } from 'node:zlib';
import type { FlightEvent } from '@oddtrack/shared';
import { positionOf } from '../../events/digestEntry';
import { collectionOf, purgeTimeOf, type Database, type PlannedWrite } from '../database';

/** One document of `events`: a flight's events together, so that they cost one read and change in one write. */
export interface Story {
  events: FlightEvent[];
  writtenAt: number;
}

interface StoryDocument {
  format: 1;
  /** Deflated JSON. Each event repeats its flight, so a day of circuits still takes a few kilobytes. */
  events: Buffer;
  writtenAt: number;
  purgeAt: number;
}

export async function readStories(db: Database, storyIds: string[]): Promise<Map<string, Story>> {
  const stories = new Map<string, Story>();
  if (storyIds.length === 0) return stories;
  for (const snapshot of await db.getAll(...storyIds.map((id) => collectionOf(db, 'events').doc(id)))) {
    const document = snapshot.data() as StoryDocument | undefined;
    if (!document) continue;
    const events = JSON.parse(inflateSync(document.events).toString()) as FlightEvent[];
    stories.set(snapshot.id, { events, writtenAt: document.writtenAt });
  }
  return stories;
}

export function storyWrite(storyId: string, { events, writtenAt }: Story): PlannedWrite {
  const data: StoryDocument = {
    format: 1,
    events: deflateSync(JSON.stringify(events)),
    writtenAt,
    purgeAt: purgeTimeOf(Math.max(...events.map((event) => positionOf(event).listedAt))),
  };
  return { kind: 'set', collection: 'events', id: storyId, data };
}
