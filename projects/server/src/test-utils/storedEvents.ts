import { collectionOf } from '../store/database';
import { createEventPlanner } from '../store/eventWrites';
import { Lease } from '../store/lease';
import { readStories } from '../store/storyDocuments';

/** Every event in the store, in any state, by id. */
export async function storedEvents(db) {
  const documents = await collectionOf(db, 'events').listDocuments();
  const stories = await readStories(
    db,
    documents.map(({ id }) => id),
  );
  return [...stories.values()].flatMap(({ events }) => events).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Commits as ingest does, and so takes its lease. */
export async function commitWrites(db, writes, manifestChanges = {}) {
  const lease = new Lease(db);
  await lease.take();
  await lease.commit(writes, { ...lease.manifest, ...manifestChanges });
}

export async function storeEvents(db, events, nowS) {
  await commitWrites(db, await createEventPlanner(db).plan(events, nowS));
}
