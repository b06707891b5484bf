import type { FlightEvent } from '@oddtrack/shared';
import { collectionOf, type Database, type PlannedWrite } from '../store/database';
import { createEventPlanner } from '../store/events/eventWrites';
import { Lease } from '../store/ticks/lease';
import type { Manifest } from '../store/ticks/manifest';
import { readStories } from '../store/events/storyDocuments';

/** Every event in the store, in any state, by id. */
export async function storedEvents(db: Database): Promise<FlightEvent[]> {
  const documents = await collectionOf(db, 'events').listDocuments();
  const stories = await readStories(
    db,
    documents.map(({ id }) => id),
  );
  return [...stories.values()].flatMap(({ events }) => events).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Commits as ingest does, and so takes its lease. */
export async function commitWrites(
  db: Database,
  writes: PlannedWrite[],
  manifestChanges: Partial<Manifest> = {},
) {
  const lease = new Lease(db);
  await lease.take();
  await lease.commit(writes, { ...lease.manifest, ...manifestChanges });
}

export async function storeEvents(db: Database, events: FlightEvent[], nowS: number) {
  await commitWrites(db, await createEventPlanner(db).plan(events, nowS));
}
