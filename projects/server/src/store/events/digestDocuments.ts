import { MINUTE_S } from '@oddtrack/shared';
import type { DigestEntry, EventList, ListPosition } from '../../events/digestEntry';
import { collectionOf, purgeTimeOf, type Database, type PlannedWrite } from '../database';
import { packPage, unpackPage, type DigestPage, type PackedPage } from './digestPage';

const collection = 'eventDigests';
const INDEX_ID = 'index';
/** Far longer than any reader holds an index. */
const RETIRED_PAGE_KEPT_S = 10 * MINUTE_S;

/** A page holds its list's entries from `first` up to the next page's `first`. */
export interface PageRef {
  id: string;
  first: ListPosition;
  writtenAt: number;
}

/** Names every page of each list, oldest first. */
export interface DigestIndex {
  lists: Record<EventList, PageRef[]>;
  /** Rises with every change to any event. */
  writtenAt: number;
}

type StoredPage = DigestPage & { writtenAt: number };

export async function readDigestIndex(db: Database): Promise<DigestIndex> {
  const stored = (await collectionOf(db, collection).doc(INDEX_ID).get()).data() as DigestIndex | undefined;
  return stored ?? { lists: { notable: [], routine: [], provisional: [] }, writtenAt: 0 };
}

export async function readDigestPages(db: Database, pageIds: string[]): Promise<Map<string, StoredPage>> {
  const pages = new Map<string, StoredPage>();
  for (const snapshot of await db.getAll(...pageIds.map((id) => collectionOf(db, collection).doc(id)))) {
    const document = snapshot.data() as (PackedPage & { writtenAt: number }) | undefined;
    if (document) pages.set(snapshot.id, { ...unpackPage(document), writtenAt: document.writtenAt });
  }
  return pages;
}

export function indexWrite({ lists, writtenAt }: DigestIndex): PlannedWrite {
  const data = { format: 1, lists, writtenAt, purgeAt: purgeTimeOf(writtenAt) };
  return { kind: 'set', collection, id: INDEX_ID, data };
}

export function pageWrite({ id, first, writtenAt }: PageRef, entries: DigestEntry[]): PlannedWrite {
  const purgeAt = purgeTimeOf((entries.at(-1) ?? first).listedAt);
  return { kind: 'set', collection, id, data: { ...packPage(entries), writtenAt, purgeAt } };
}

/** For a page that was cut into new ones. Left alone, it would keep its oldest entries past their 30 days. */
export function pageRetirement(id: string, nowS: number): PlannedWrite {
  return { kind: 'merge', collection, id, data: { purgeAt: nowS + RETIRED_PAGE_KEPT_S } };
}

export function pageDeletion(id: string): PlannedWrite {
  return { kind: 'delete', collection, id };
}
