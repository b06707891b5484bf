import { DAY_S, HOUR_S, type Photo } from '@oddtrack/shared';
import { collectionOf, type Database } from './database';

/** The photo site's terms let an answer be kept this long and no longer. */
const KEEP_S = DAY_S;
/** The purge comes round hourly, so an answer falls due that much early. */
const PURGE_AFTER_S = KEEP_S - HOUR_S;

/** What the photo site said, which can be that it has none. */
export interface PhotoAnswer {
  photo: Photo | null;
}

interface PhotoDocument extends PhotoAnswer {
  askedAt: number;
  purgeAt: number;
}

export async function readPhotoAnswer(
  db: Database,
  icao24: string,
  nowS: number,
): Promise<PhotoAnswer | null> {
  const stored = (await collectionOf(db, 'photos').doc(icao24).get()).data() as PhotoDocument | undefined;
  return stored && nowS - stored.askedAt < KEEP_S ? { photo: stored.photo } : null;
}

export async function savePhotoAnswer(
  db: Database,
  icao24: string,
  answer: PhotoAnswer,
  nowS: number,
): Promise<void> {
  const document: PhotoDocument = { ...answer, askedAt: nowS, purgeAt: nowS + PURGE_AFTER_S };
  await collectionOf(db, 'photos').doc(icao24).set(document);
}
