import type { Install } from '../../pro/types';
import { collectionOf, type Database } from '../database';

/** Pages in order of id. */
export async function* installsListeningTo(db: Database, topics: string[], pageSize: number) {
  const query = collectionOf(db, 'installs')
    .where('alertTopics', 'array-contains-any', topics)
    .limit(pageSize);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs.map((document) => document.data() as Install);
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
