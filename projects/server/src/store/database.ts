import { WINDOW_S, type Collection } from '@oddtrack/shared';
import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

export type Database = Firestore;

export function collectionOf(db: Database, name: Collection): CollectionReference {
  return db.collection(name);
}

/** A write that is decided in one place and committed, with the rest of its tick, in another. */
export type PlannedWrite = { collection: Collection; id: string } & (
  { kind: 'set' | 'merge'; data: DocumentData } | { kind: 'delete' }
);

/** The `purgeAt` of a document whose newest content dates from `epochS`. */
export function purgeTimeOf(epochS: number): number {
  return Math.floor(epochS) + WINDOW_S.pro;
}
