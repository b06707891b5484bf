import { COLLECTIONS, type Collection } from '@oddtrack/shared';
import { GrpcStatus } from 'firebase-admin/firestore';
import { collectionOf, type Database } from './database';

/** These hold no flight or alert data. */
const NEVER_PURGED: Collection[] = ['control', 'installs', 'subscriptions'];
const PAGE_SIZE = 1_000;

/** Deletes every document whose `purgeAt` has passed, and says how many. It keeps no state, so it can be cut short. */
export async function purgeExpired(db: Database, nowS: number): Promise<number> {
  const counts = await Promise.all(
    COLLECTIONS.filter((name) => !NEVER_PURGED.includes(name)).map((name) => purgeCollection(db, name, nowS)),
  );
  return counts.reduce((sum, count) => sum + count);
}

async function purgeCollection(db: Database, name: Collection, nowS: number): Promise<number> {
  const expired = collectionOf(db, name)
    .where('purgeAt', '<', nowS)
    .orderBy('purgeAt')
    .select('purgeAt')
    .limit(PAGE_SIZE);
  const writer = db.bulkWriter();
  let deleted = 0;
  let page = await expired.get();
  while (!page.empty) {
    const deletions = page.docs.map(({ ref, updateTime }) =>
      writer.delete(ref, { lastUpdateTime: updateTime }).then(
        () => deleted++,
        (error: Error & { code: GrpcStatus }) => {
          // Ingest has put something new under that id since the query.
          if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
        },
      ),
    );
    await Promise.all([writer.flush(), ...deletions]);
    page = await expired.startAfter(page.docs.at(-1)).get();
  }
  await writer.close();
  return deleted;
}
