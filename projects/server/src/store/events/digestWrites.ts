import { HOUR_S, WINDOW_S } from '@oddtrack/shared';
import { LRUCache } from 'lru-cache';
import {
  comparePositions,
  EVENT_LISTS,
  type DigestEntry,
  type EventList,
  type ListPosition,
} from '../../events/digestEntry';
import { EVERY_EVENT } from '../../events/selection';
import { groupBy } from '../../lib/groupBy';
import type { Database, PlannedWrite } from '../database';
import {
  indexWrite,
  pageDeletion,
  pageRetirement,
  pageWrite,
  readDigestPages,
  type DigestIndex,
  type PageRef,
} from './digestDocuments';
import { scanPage } from './digestPage';

/** A page is cut only once it is this much over its size, which leaves room in a full one for late entries. */
const PAGE_SLACK = 1.1;
/** Expired entries are left to gather this long, so that the oldest page is not rewritten at every tick. */
const TRIM_EVERY_S = HOUR_S;
/** Changes fall on the newest page or two of each list. */
const REMEMBERED_PAGES = 8;

/** Puts `entry` at a position, or clears the position. */
export interface DigestChange {
  list: EventList;
  position: ListPosition;
  entry: DigestEntry | null;
}

export function createDigestPlanner(db: Database, pageEntries: number) {
  const remembered = new LRUCache<string, DigestEntry[]>({ max: REMEMBERED_PAGES });

  async function entriesOf({ id }: PageRef): Promise<DigestEntry[]> {
    const known = remembered.get(id);
    if (known) return known;
    const page = (await readDigestPages(db, [id])).get(id);
    return page ? scanPage(page, { selection: EVERY_EVENT, fromS: 0 }).reverse() : [];
  }

  async function planList(list: EventList, refs: PageRef[], changes: DigestChange[], writtenAt: number) {
    const keepFromS = writtenAt - WINDOW_S.pro;
    const [oldest] = refs;
    const changesByPage = groupBy(
      changes,
      ({ position }) => refs.findLast(({ first }) => comparePositions(first, position) <= 0) ?? oldest,
    );
    if (oldest && oldest.first.listedAt < keepFromS - TRIM_EVERY_S && !changesByPage.has(oldest)) {
      changesByPage.set(oldest, []);
    }

    const pages: { ref: PageRef; entries: DigestEntry[] }[] = [];
    const removals: PlannedWrite[] = [];
    for (const [ref, pageChanges] of changesByPage) {
      const all = applyChanges(ref ? await entriesOf(ref) : [], pageChanges, keepFromS);
      if (ref && all.length === 0) removals.push(pageDeletion(ref.id));
      const isCut = all.length > pageEntries * PAGE_SLACK;
      if (ref && isCut) removals.push(pageRetirement(ref.id, writtenAt));
      for (let first = all[0]; first; first = all[0]) {
        // The parts of a cut page get new ids, which leaves it whole for readers who hold the index from before.
        const id = ref && !isCut ? ref.id : `${list}-${writtenAt}-${pages.length}`;
        pages.push({
          ref: { id, first: { listedAt: first.listedAt, id: first.id }, writtenAt },
          entries: all.splice(0, isCut ? pageEntries : all.length),
        });
      }
    }

    const nextRefs = [...refs.filter((ref) => !changesByPage.has(ref)), ...pages.map(({ ref }) => ref)];
    return { list, refs: nextRefs.sort((a, b) => comparePositions(a.first, b.first)), pages, removals };
  }

  /** The writes come in an order that can be cut anywhere: the index never names a page that is not there. */
  return async function planDigest(index: DigestIndex, changes: DigestChange[], writtenAt: number) {
    const changesByList = groupBy(changes, ({ list }) => list);
    const plans = await Promise.all(
      EVENT_LISTS.map((list) => planList(list, index.lists[list], changesByList.get(list) ?? [], writtenAt)),
    );
    const pages = plans.flatMap((plan) => plan.pages);
    const removals = plans.flatMap((plan) => plan.removals);
    if (pages.length === 0 && removals.length === 0) return { index, writes: [] };

    const next: DigestIndex = { lists: { ...index.lists }, writtenAt };
    for (const { list, refs } of plans) next.lists[list] = refs;
    for (const { ref, entries } of pages) remembered.set(ref.id, entries);
    const writes: PlannedWrite[] = [
      ...pages.map(({ ref, entries }) => pageWrite(ref, entries)),
      indexWrite(next),
      ...removals,
    ];
    return { index: next, writes };
  };
}

function applyChanges(entries: DigestEntry[], changes: DigestChange[], keepFromS: number): DigestEntry[] {
  const changedIds = new Set(changes.map(({ position }) => position.id));
  return entries
    .filter(({ id }) => !changedIds.has(id))
    .concat(changes.flatMap(({ entry }) => entry ?? []))
    .filter(({ listedAt }) => listedAt >= keepFromS)
    .sort(comparePositions);
}
