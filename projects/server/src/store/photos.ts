import { DAY_S, type Photo } from '@oddtrack/shared';
import { collectionOf, type Database } from './database';

/** The photo site's terms let an answer be kept this long and no longer. */
const KEEP_S = DAY_S;

/** What the photo site said, which can be that it has none. */
export interface PhotoAnswer {
  photo: Photo | null;
}

export async function readPhotoAnswer(
  db: Database,
  icao24: string,
  nowS: number,
): Promise<PhotoAnswer | null> {
  const snapshot = await collectionOf(db, 'photos').doc(icao24).get();
  const stored = snapshot.data() as (PhotoAnswer & { purgeAt: number }) | undefined;
  return stored && nowS < stored.purgeAt ? { photo: stored.photo } : null;
}

export async function savePhotoAnswer(
  db: Database,
  icao24: string,
  answer: PhotoAnswer,
  nowS: number,
): Promise<void> {
  await collectionOf(db, 'photos')
    .doc(icao24)
    .set({ ...answer, purgeAt: nowS + KEEP_S });
}
