import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { collectionOf, type Database } from '../database';
import type { Edition } from '../packing/blobs';

/** An edition that holds points of live flights, dealt into shards by flight. */
export interface PointsEdition extends Edition {
  shardCount: number;
  newestPointAt: number;
}

export interface SkyEdition extends Edition {
  bands: { south: number; north: number }[];
}

/** The feeds and URLs that are being left alone after a fault. */
export type FeedPauses = Record<string, { failures: number; untilS: number }>;

/** What ingest has finished. Readers and restarts trust only the editions that it names. */
export interface Manifest {
  /** The last finished tick, with the sky that it left. */
  latest: SkyEdition | null;
  firstDataAt: number | null;
  lastDataAt: number | null;
  /** One edition for each slice. */
  history: Edition[];
  checkpoint: PointsEdition | null;
  /** The ticks since the checkpoint, oldest first. */
  ticks: PointsEdition[];
  feedPauses: FeedPauses;
}

export const EMPTY_MANIFEST: Manifest = {
  latest: null,
  firstDataAt: null,
  lastDataAt: null,
  history: [],
  checkpoint: null,
  ticks: [],
  feedPauses: {},
};

/** The one document that holds the manifest and the lease. */
export function controlDocument(db: Database): DocumentReference {
  return collectionOf(db, 'control').doc('ingest');
}

export function manifestOf(control: DocumentSnapshot): Manifest {
  return { ...EMPTY_MANIFEST, ...(control.get('manifest') as Manifest | undefined) };
}

export async function readManifest(db: Database): Promise<Manifest> {
  return manifestOf(await controlDocument(db).get());
}

export function editionAfter(previous: Edition | null, nowS: number): Edition {
  return { serial: (previous?.serial ?? 0) + 1, nowS };
}

export function withDataAt(manifest: Manifest, nowS: number): Manifest {
  const lastDataAt = Math.floor(nowS);
  return { ...manifest, firstDataAt: manifest.firstDataAt ?? lastDataAt, lastDataAt };
}
